import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOutboxActions } from '@/services/outbox';
import { spacing } from '@/theme';

import { Button } from './Button';
import { DiscardEntrySheet } from './DiscardEntrySheet';
import { useSaveAction } from './useSaveAction';

interface RejectedActionsProps {
  entryId: string;
  /** Opens the entry's form. Without it the entry can be retried instead. */
  onEdit?: () => void;
}

/** The buttons of an outbox entry that the server refused. They cannot be nested in another button. */
export function RejectedActions({ entryId, onEdit }: RejectedActionsProps): ReactElement {
  const { t } = useTranslation();
  const { retryEntry } = useOutboxActions();
  const runSave = useSaveAction();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.row}>
      <Button
        label={t(onEdit ? 'edit' : 'retry')}
        isCompact
        onPress={onEdit ?? (() => runSave(retryEntry(entryId)))}
        style={styles.button}
      />
      <Button
        label={t('discard')}
        variant="danger"
        isCompact
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && <DiscardEntrySheet entryId={entryId} onClose={() => setIsConfirming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
