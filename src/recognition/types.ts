import type { CalendarDate } from '@/utils/dates';

/** A field that could not be read is null. Amounts are API strings, such as "14.97". */
export interface TagDraft {
  itemNumber: string | null;
  /** As printed, in upper case. */
  description: string | null;
  price: string | null;
  /** The regular price of a savings tag. */
  wasPrice: string | null;
  hasAsterisk: boolean;
  /** description then ends in PRICE PER POUND, so that a post says so. */
  isPerPound: boolean;
  /** The photo shows a receipt, which must not be published. All other fields are then null or false. */
  isReceipt: boolean;
}

export interface ReceiptDraftLine {
  itemNumber: string | null;
  /** As printed, in upper case. */
  description: string | null;
  /** Per unit, after savings. */
  paidPrice: string | null;
  quantity: number;
  isSoldByWeight: boolean;
}

/** A field that could not be read is null. Amounts are API strings, such as "14.97". */
export interface ReceiptDraft {
  warehouseNumber: number | null;
  purchaseDate: CalendarDate | null;
  subtotal: string | null;
  /**
   * The part of subtotal that belongs to no line: deposits, fees and the cents left over when savings are
   * divided by a quantity. It can be negative.
   */
  feeTotal: string;
  /** A refund receipt has no lines. */
  isRefund: boolean;
  lines: ReceiptDraftLine[];
}
