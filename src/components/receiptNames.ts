import type { ReceiptLine, Warehouse } from '@/api/generated';
import { i18next } from '@/i18n';

/** "Seattle · Dec 17". `warehouse` is undefined until the warehouses have loaded once. */
export function getReceiptName(warehouse: Warehouse | undefined, formattedDate: string): string {
  return i18next.t('receipts:name', {
    warehouse: warehouse?.name ?? i18next.t('receipts:title'),
    date: formattedDate,
  });
}

/** A line's description can be empty. */
export function getLineName({ description, itemNumber }: ReceiptLine): string {
  return description || i18next.t('receipts:unnamedLine', { itemNumber });
}
