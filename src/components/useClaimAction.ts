import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import type { ReceiptLine } from '@/api/generated';
import { getRefundTotals, useReceiptActions } from '@/services/receipts';
import { formatMoney } from '@/utils/money';

import { useSaveAction } from './useSaveAction';

/** Returns markAsClaimed, which claims dropped `lines`, offers Undo and resolves to whether that was stored. */
export function useClaimAction(receiptId: string): (lines: ReceiptLine[]) => Promise<boolean> {
  const { t } = useTranslation(['receipts', 'common']);
  const { claimLines, restoreClaims } = useReceiptActions();
  const runSave = useSaveAction();
  return async (lines) => {
    const isSaved = await runSave(claimLines(receiptId, lines), {
      message: t('claim.done', { amount: formatMoney(getRefundTotals(lines).claimableTotal) }),
      action: { label: t('common:undo'), onPress: () => void runSave(restoreClaims(receiptId, lines)) },
    });
    if (isSaved) void notificationAsync(NotificationFeedbackType.Success);
    return isSaved;
  };
}
