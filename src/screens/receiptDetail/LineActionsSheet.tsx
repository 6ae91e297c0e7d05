import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReceiptLine } from '@/api/generated';
import { ChoiceRow } from '@/components/ChoiceRow';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { getLineName } from '@/components/receiptNames';
import { useClaimAction } from '@/components/useClaimAction';
import { useSaveAction } from '@/components/useSaveAction';
import { useReceiptActions } from '@/services/receipts';
import { formatMoney } from '@/utils/money';

interface LineActionsSheetProps {
  receiptId: string;
  /** Dropped or claimed. */
  line: ReceiptLine;
  onEdit(): void;
  onClose(): void;
}

export function LineActionsSheet({ receiptId, line, onEdit, onClose }: LineActionsSheetProps): ReactElement {
  const { t } = useTranslation(['receipts', 'common']);
  const navigation = useNavigation();
  const markAsClaimed = useClaimAction(receiptId);
  const { unclaimLine, restoreClaims } = useReceiptActions();
  const runSave = useSaveAction();
  const dealId = line.evidence?.dealId;

  function claimLine(): void {
    onClose();
    void markAsClaimed([line]);
  }

  function undoClaim(): void {
    onClose();
    void runSave(unclaimLine(receiptId, line.id), {
      message: t('line.unclaimed'),
      action: { label: t('common:undo'), onPress: () => void runSave(restoreClaims(receiptId, [line])) },
    });
  }

  return (
    <Sheet title={getLineName(line)} onClose={onClose}>
      <RowGroup>
        {dealId ? (
          <ChoiceRow
            icon="pricetag-outline"
            title={t('line.openDeal')}
            onPress={() => {
              onClose();
              navigation.navigate('DealDetail', { dealId });
            }}
          />
        ) : null}
        {line.refundAmount !== null && (
          <ChoiceRow
            icon="checkmark-circle-outline"
            title={t('claim.confirm', { amount: formatMoney(line.refundAmount) })}
            onPress={claimLine}
          />
        )}
        {line.claimedAmount !== null && (
          <ChoiceRow
            icon="arrow-undo-outline"
            title={t('line.unclaim', { amount: formatMoney(line.claimedAmount) })}
            onPress={undoClaim}
          />
        )}
        <ChoiceRow icon="create-outline" title={t('line.edit')} onPress={onEdit} />
      </RowGroup>
    </Sheet>
  );
}
