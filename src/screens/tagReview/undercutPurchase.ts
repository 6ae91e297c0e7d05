import type { Receipt, ReceiptLine } from '@/api/generated';
import { normalizeItemNumber } from '@/services/deals';
import type { CalendarDate } from '@/utils/dates';
import { toCents, type Cents } from '@/utils/money';

interface ScannedTag {
  warehouseId: string;
  itemNumber: string;
  price: Cents;
  capturedOn: CalendarDate;
}

export interface UndercutPurchase {
  receipt: Receipt;
  line: ReceiptLine;
  /** Zero for a purchase at another warehouse, to which the tag's price does not apply. */
  refund: Cents;
}

/** A claimed line can only get back the difference from its claimed price. */
function getNetPrice(line: ReceiptLine): Cents {
  return toCents(line.claimedPrice ?? line.paidPrice);
}

/** Of the purchases still in their claim window that cost more than `tag`, the one with the greatest refund. */
export function findUndercutPurchase(
  receipts: Receipt[],
  tag: ScannedTag,
  today: string,
): UndercutPurchase | undefined {
  // A price of 0.00 is never an observation, so it yields no refund.
  if (tag.price === 0) return undefined;
  const itemNumber = normalizeItemNumber(tag.itemNumber);
  return receipts
    .filter((receipt) => receipt.purchaseDate <= tag.capturedOn)
    .flatMap((receipt) => receipt.lines.map((line) => ({ receipt, line })))
    .filter(({ line }) => line.itemNumber === itemNumber && !line.isSoldByWeight)
    .filter(({ line }) => line.claimableUntil >= today && getNetPrice(line) > tag.price)
    .map(({ receipt, line }) => {
      const refund = (getNetPrice(line) - tag.price) * line.quantity;
      return { receipt, line, refund: receipt.warehouseId === tag.warehouseId ? refund : 0 };
    })
    .sort((left, right) => right.refund - left.refund)[0];
}
