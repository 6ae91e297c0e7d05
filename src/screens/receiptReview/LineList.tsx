import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createId } from '@/api/ids';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ReceiptLineSheet } from '@/components/ReceiptLineSheet';
import { RowGroup } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';
import type { ReceiptDraftLine } from '@/recognition';
import { spacing } from '@/theme';

import { LineRow } from './LineRow';
import { getLineErrors, type ReceiptSource } from './receiptSource';
import { isIncompleteLine, setLineEdit, type ReviewLine } from './receiptValues';
import { useLineRemoval } from './useLineRemoval';

/** The lines that need a correction come first. */
export function LineList({ source, lines }: { source: ReceiptSource; lines: ReviewLine[] }): ReactElement {
  const { t } = useTranslation('receiptReview');
  const [editor, setEditor] = useState<{ key: string; line: ReviewLine | null } | null>(null);
  const removeLine = useLineRemoval(source);
  const lineErrors = getLineErrors(source);
  const flaggedLines = lines.filter((line) => isIncompleteLine(line) || line.key in lineErrors);
  const validLines = lines.filter((line) => !flaggedLines.includes(line));

  const editLine = (line: ReviewLine): void => setEditor({ key: line.key, line });
  const addLine = (): void => setEditor({ key: createId(), line: null });

  function saveLine(key: string, line: ReceiptDraftLine): void {
    source.setValues(setLineEdit(source.values, key, line));
    setEditor(null);
  }

  function renderEditor({ key, line }: NonNullable<typeof editor>): ReactElement {
    const removeEditedLine =
      line &&
      (() => {
        removeLine(line);
        setEditor(null);
      });
    return (
      <ReceiptLineSheet
        line={line}
        serverErrors={lineErrors[key]}
        onSave={(fields) => saveLine(key, fields)}
        onRemove={removeEditedLine ?? undefined}
        onClose={() => setEditor(null)}
      />
    );
  }

  return (
    <>
      {flaggedLines.length > 0 && (
        <View style={styles.flaggedLines}>
          <SectionTitle title={t('lines.incomplete', { count: flaggedLines.length })} />
          {flaggedLines.map((line) => (
            <LineRow
              key={line.key}
              line={line}
              serverError={Object.values(lineErrors[line.key] ?? {})[0]}
              onPress={editLine}
            />
          ))}
        </View>
      )}
      {lines.length === 0 ? (
        <EmptyState
          icon="receipt-outline"
          tone="warning"
          title={t('lines.emptyTitle')}
          message={t('lines.emptyMessage')}
        >
          <Button label={t('lines.add')} icon="add" variant="secondary" onPress={addLine} />
        </EmptyState>
      ) : (
        <View style={styles.heading}>
          <SectionTitle
            title={t('lines.count', { count: validLines.length })}
            trailing={<Button label={t('lines.add')} icon="add" variant="text" isCompact onPress={addLine} />}
          />
        </View>
      )}
      {validLines.length > 0 && (
        <RowGroup>
          {validLines.map((line) => (
            <LineRow key={line.key} line={line} onPress={editLine} />
          ))}
        </RowGroup>
      )}
      {editor && renderEditor(editor)}
    </>
  );
}

const styles = StyleSheet.create({
  flaggedLines: { gap: spacing.sm },
  // Offsets the padding of the text button.
  heading: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
