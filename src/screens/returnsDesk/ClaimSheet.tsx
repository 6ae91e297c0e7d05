import { selectionAsync } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReceiptLine } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { getLineName } from '@/components/receiptNames';
import { getRefundTotals } from '@/services/receipts';
import { formatMoney } from '@/utils/money';

interface ClaimSheetProps {
  /** The dropped lines. */
  lines: ReceiptLine[];
  isSaving: boolean;
  onClaim(lines: ReceiptLine[]): void;
  onClose(): void;
}

/** Asks which lines the store accepted. All start checked. */
export function ClaimSheet({ lines, isSaving, onClaim, onClose }: ClaimSheetProps): ReactElement {
  const { t } = useTranslation(['receipts', 'common']);
  const [checkedIds, setCheckedIds] = useState(lines.map(({ id }) => id));
  const checkedLines = lines.filter(({ id }) => checkedIds.includes(id));
  const amount = formatMoney(getRefundTotals(checkedLines).claimableTotal);

  function toggleLine(lineId: string): void {
    void selectionAsync();
    setCheckedIds((ids) => (ids.includes(lineId) ? ids.filter((id) => id !== lineId) : [...ids, lineId]));
  }

  return (
    <Sheet title={t('claim.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('claim.hint')}</AppText>
      <RowGroup>
        {lines.map((line) => {
          const isChecked = checkedIds.includes(line.id);
          const color = isChecked ? 'accent' : 'textSecondary';
          return (
            <ListRow
              key={line.id}
              role="checkbox"
              aria-checked={isChecked}
              title={getLineName(line)}
              subtitle={t('common:itemNumber', { itemNumber: line.itemNumber })}
              leading={
                <Icon name={isChecked ? 'checkmark-circle' : 'ellipse-outline'} size={28} color={color} />
              }
              trailing={
                <AppText variant="priceSmall" color={color}>
                  {formatMoney(line.refundAmount ?? 0)}
                </AppText>
              }
              onPress={() => toggleLine(line.id)}
            />
          );
        })}
      </RowGroup>
      <Button
        label={checkedLines.length > 0 ? t('claim.confirm', { amount }) : t('claim.noSelection')}
        disabled={checkedLines.length === 0}
        isBusy={isSaving}
        onPress={() => onClaim(checkedLines)}
      />
    </Sheet>
  );
}
