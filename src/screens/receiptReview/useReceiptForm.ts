import type { Receipt, Warehouse } from '@/api/generated';
import { getSubtotalDifference } from '@/recognition';
import { useDeviceSettings } from '@/services/device';
import { useReceipts, type ReceiptInput } from '@/services/receipts';
import { useWarehouses } from '@/services/warehouses';
import { addDays, getCalendarDate, type CalendarDate } from '@/utils/dates';
import type { Cents } from '@/utils/money';
import { useNow } from '@/utils/useNow';

import type { ReceiptSource } from './receiptSource';
import { findDuplicateReceipt, getReviewLines, toLineBodies, type ReviewLine } from './receiptValues';

export interface ReceiptForm {
  warehouse: Warehouse | undefined;
  purchaseDate: CalendarDate | null;
  /** In the warehouse's time zone. */
  today: CalendarDate;
  claimableUntil: CalendarDate | null;
  claimWindowDays: number;
  lines: ReviewLine[];
  subtotalDifference: Cents | null;
  duplicate: Receipt | undefined;
  /** Null until there is a warehouse, a purchase date up to today and a complete line. */
  input: ReceiptInput | null;
}

/** Derives everything that the review shows from the source's values. */
export function useReceiptForm({ values, rejected }: ReceiptSource): ReceiptForm {
  const { scan, chosenWarehouseId, chosenDate } = values;
  const { claimWindowDays } = useDeviceSettings();
  const otherReceipts = (useReceipts().data ?? []).filter(({ id }) => id !== rejected?.receiptId);
  const warehouse = useWarehouses().data?.find(({ id, number }) =>
    chosenWarehouseId === null ? number === scan.warehouseNumber : id === chosenWarehouseId,
  );
  const today = getCalendarDate(useNow(), warehouse?.timeZone);
  const purchaseDate = chosenDate ?? scan.purchaseDate;

  const lines = getReviewLines(values);
  const lineBodies = toLineBodies(lines);
  const subtotalDifference = getSubtotalDifference({ ...scan, lines });
  // Amounts that no subtotal confirms count as a mismatch, so that a misread never reaches other shoppers.
  const hasSubtotalMismatch = subtotalDifference !== 0;
  const isComplete = warehouse && purchaseDate !== null && purchaseDate <= today && lineBodies.length > 0;

  return {
    warehouse,
    purchaseDate,
    today,
    claimableUntil: purchaseDate && addDays(purchaseDate, claimWindowDays),
    claimWindowDays,
    lines,
    subtotalDifference,
    duplicate: findDuplicateReceipt(otherReceipts, { warehouseId: warehouse?.id, purchaseDate, lines }),
    input: isComplete
      ? { warehouseId: warehouse.id, purchaseDate, hasSubtotalMismatch, lines: lineBodies }
      : null,
  };
}
