import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Receipt } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { ReceiptFacts } from '@/components/ReceiptFacts';
import { Sheet } from '@/components/Sheet';
import { useSaveAction } from '@/components/useSaveAction';
import { getRefundTotals, useReceiptActions } from '@/services/receipts';
import { formatMoney } from '@/utils/money';

/** The header button that leads to the receipt's photos and to its deletion. */
export function ReceiptOptions({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation('receipts');
  const navigation = useNavigation();
  const { deleteReceipt } = useReceiptActions();
  const runSave = useSaveAction();
  const [sheet, setSheet] = useState<'options' | 'deletion' | null>(null);
  const { claimableTotal } = getRefundTotals(receipt.lines);
  const closeSheet = (): void => setSheet(null);

  function confirmDeletion(): void {
    // Leaving first keeps the deleted state of this screen from showing.
    navigation.goBack();
    void runSave(deleteReceipt(receipt.id), { message: t('deletion.done') });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('detail.options')}
        onPress={() => setSheet('options')}
      />
      {sheet === 'options' && (
        <Sheet title={t('title')} onClose={closeSheet}>
          <Card>
            <ReceiptFacts receipt={receipt} onOpenPhoto={closeSheet} />
          </Card>
          <Button
            label={t('deletion.action')}
            icon="trash-outline"
            variant="danger"
            onPress={() => setSheet('deletion')}
          />
        </Sheet>
      )}
      {sheet === 'deletion' && (
        <ConfirmSheet
          title={t('deletion.title')}
          message={
            claimableTotal > 0
              ? t('deletion.refundMessage', { amount: formatMoney(claimableTotal) })
              : t('deletion.message')
          }
          confirmLabel={t('deletion.confirm')}
          isDestructive
          onConfirm={confirmDeletion}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
