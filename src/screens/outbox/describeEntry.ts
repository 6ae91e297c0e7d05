import type { IconName } from '@/components/Icon';
import { i18next } from '@/i18n';
import type { Operation, OperationType } from '@/outbox/operations';
import type { Rejection } from '@/services/outbox';
import { formatShortDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

const OPERATION_ICONS: Record<OperationType, IconName> = {
  createDeal: 'pricetag-outline',
  deleteDeal: 'pricetag-outline',
  reportDeal: 'flag-outline',
  markDealSoldOut: 'pricetag-outline',
  confirmDeal: 'pricetag-outline',
  createShoppingItem: 'cart-outline',
  updateShoppingItem: 'cart-outline',
  deleteShoppingItem: 'cart-outline',
  createWatchItem: 'eye-outline',
  deleteWatchItem: 'eye-off-outline',
  createReceipt: 'receipt-outline',
  updateReceiptLine: 'receipt-outline',
  deleteReceipt: 'receipt-outline',
  markAlertRead: 'notifications-outline',
  markAlertsRead: 'notifications-outline',
  updateDevice: 'settings-outline',
};

export function getOperationIcon({ type }: Operation): IconName {
  return OPERATION_ICONS[type];
}

/** Names the record that `operation` creates. Null for a change to an existing one. */
export function describeSubject(operation: Operation): string | null {
  switch (operation.type) {
    case 'createDeal':
      return `${operation.body.description}, ${formatMoney(operation.body.price)}`;
    case 'createShoppingItem':
      return operation.body.title;
    case 'createWatchItem':
      return operation.body.description;
    case 'createReceipt':
      return i18next.t('outbox:receiptSubject', {
        date: formatShortDate(operation.body.purchaseDate),
        count: operation.body.lines.length,
      });
    default:
      return null;
  }
}

export function describeRejection({ code, detail, fieldErrors }: Rejection): string {
  // The only code whose detail the server words for shoppers.
  if (code === 'record_limit_reached') return detail;
  if (code === 'photo_missing') return i18next.t('outbox:reasons.photoMissing');
  return i18next.t(Object.keys(fieldErrors).length > 0 ? 'outbox:reasons.invalid' : 'outbox:reasons.other');
}
