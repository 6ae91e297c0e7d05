import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Receipt, ReceiptLine } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { SectionTitle } from '@/components/SectionTitle';
import { useWarehouse } from '@/services/warehouses';
import { getCalendarDate } from '@/utils/dates';
import { useNow } from '@/utils/useNow';

import { EditLineSheet } from './EditLineSheet';
import { LineActionsSheet } from './LineActionsSheet';
import { LineCard } from './LineCard';
import { groupLines } from './receiptLines';

interface LineSectionsProps {
  receipt: Receipt;
  isUnsent: boolean;
  isEditable: boolean;
}

export function LineSections({ receipt, isUnsent, isEditable }: LineSectionsProps): ReactElement {
  const { t } = useTranslation('receipts');
  const timeZone = useWarehouse(receipt.warehouseId)?.timeZone;
  const today = getCalendarDate(useNow(), timeZone);
  const [sheet, setSheet] = useState<{ name: 'actions' | 'editor'; lineId: string } | null>(null);
  const selectedLine = receipt.lines.find(({ id }) => id === sheet?.lineId);
  const closeSheet = (): void => setSheet(null);

  function openLine({ id, status }: ReceiptLine): void {
    // Editing is the only action on a line without a refund.
    setSheet({ name: status === 'dropped' || status === 'claimed' ? 'actions' : 'editor', lineId: id });
  }

  return (
    <>
      {groupLines(receipt.lines, isUnsent).map(({ group, lines }) => (
        <Fragment key={group}>
          <SectionTitle
            title={t(`detail.sections.${group}`)}
            trailing={
              <AppText variant="caption" color="textSecondary">
                {t('itemCount', { count: lines.length })}
              </AppText>
            }
          />
          {group === 'weighed' && (
            <AppText variant="caption" color="textSecondary">
              {t('detail.weighedHint')}
            </AppText>
          )}
          {lines.map((line) => (
            <LineCard
              key={line.id}
              line={line}
              group={group}
              timeZone={timeZone}
              today={today}
              onPress={isEditable ? () => openLine(line) : undefined}
            />
          ))}
        </Fragment>
      ))}
      {selectedLine && sheet?.name === 'actions' && (
        <LineActionsSheet
          receiptId={receipt.id}
          line={selectedLine}
          onEdit={() => setSheet({ name: 'editor', lineId: selectedLine.id })}
          onClose={closeSheet}
        />
      )}
      {selectedLine && sheet?.name === 'editor' && (
        <EditLineSheet receiptId={receipt.id} line={selectedLine} onClose={closeSheet} />
      )}
    </>
  );
}
