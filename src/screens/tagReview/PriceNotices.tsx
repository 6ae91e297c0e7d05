import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useReceipts } from '@/services/receipts';
import { useWarehouse } from '@/services/warehouses';
import { formatLongDate, formatShortDate, getCalendarDate } from '@/utils/dates';
import { formatMoney, isClearancePrice } from '@/utils/money';
import { useNow } from '@/utils/useNow';

import type { TagSource } from './tagSource';
import { findUndercutPurchase } from './undercutPurchase';
import type { TagForm } from './useTagForm';

/** What the tag's price means for this shopper. */
export function PriceNotices({ form, source }: { form: TagForm; source: TagSource }): ReactElement | null {
  const { t } = useTranslation('tagReview');
  const { price, values } = form;
  const receipts = useReceipts().data ?? [];
  const { capturedAt, isPerPound } = source;
  const timeZone = useWarehouse(values.warehouseId)?.timeZone;
  const today = getCalendarDate(useNow(), timeZone);
  const capturedOn = capturedAt === undefined ? today : getCalendarDate(Date.parse(capturedAt), timeZone);
  if (price === null) return null;

  const tag = { warehouseId: values.warehouseId, itemNumber: values.itemNumber.trim(), price, capturedOn };
  const purchase = isPerPound ? undefined : findUndercutPurchase(receipts, tag, today);
  return (
    <>
      {capturedOn < today && (
        <Notice
          icon="time-outline"
          tone="warning"
          message={t('oldPhoto', { date: formatLongDate(capturedOn) })}
        />
      )}
      {purchase && (
        <Notice
          icon="cash-outline"
          tone="accent"
          title={t('paid.title', {
            price: formatMoney(purchase.line.paidPrice),
            date: formatShortDate(purchase.receipt.purchaseDate),
          })}
          message={
            purchase.refund > 0
              ? t('paid.refund', {
                  amount: formatMoney(purchase.refund),
                  date: formatShortDate(purchase.line.claimableUntil),
                })
              : t('paid.elsewhere')
          }
        />
      )}
      {!isClearancePrice(price) && (
        <Notice icon="eye-outline" title={t('regularPrice.title')} message={t('regularPrice.message')} />
      )}
      {isPerPound && <Notice icon="scale-outline" message={t('perPound')} />}
    </>
  );
}
