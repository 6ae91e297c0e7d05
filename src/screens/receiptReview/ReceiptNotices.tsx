import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { formatMoney, type Cents } from '@/utils/money';

import type { ReceiptForm } from './useReceiptForm';

/** The reasons not to save a receipt. Neither prevents it. */
export function ReceiptWarnings({ form }: { form: ReceiptForm }): ReactElement {
  const { t } = useTranslation('receiptReview');
  const navigation = useNavigation();
  const { duplicate, claimableUntil, today, claimWindowDays } = form;
  return (
    <>
      {duplicate && (
        <Notice
          icon="copy-outline"
          tone="warning"
          title={t('duplicate.title')}
          message={t('duplicate.message')}
        >
          <Button
            label={t('duplicate.open')}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('ReceiptDetail', { receiptId: duplicate.id })}
          />
        </Notice>
      )}
      {claimableUntil !== null && claimableUntil < today && (
        <Notice
          icon="time-outline"
          tone="warning"
          title={t('expired.title', { count: claimWindowDays })}
          message={t('expired.message')}
        />
      )}
    </>
  );
}

export function SubtotalNotice({
  subtotal,
  difference,
}: {
  subtotal: string | null;
  difference: Cents | null;
}): ReactElement {
  const { t } = useTranslation('receiptReview');
  if (subtotal === null || difference === null) {
    return (
      <Notice icon="help-circle-outline" title={t('subtotal.unreadTitle')} message={t('subtotal.unread')} />
    );
  }
  const amounts = { subtotal: formatMoney(subtotal), difference: formatMoney(Math.abs(difference)) };
  if (difference === 0)
    return <Notice icon="checkmark-circle" tone="accent" message={t('subtotal.matchTitle', amounts)} />;
  return (
    <Notice
      icon="calculator-outline"
      tone="warning"
      title={t(difference > 0 ? 'subtotal.underTitle' : 'subtotal.overTitle', amounts)}
      message={t('subtotal.mismatch')}
    />
  );
}
