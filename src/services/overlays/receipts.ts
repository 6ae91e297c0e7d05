import type { Receipt, ReceiptLine, ReceiptLineUpdate } from '@/api/generated';
import type { OutboxEntry } from '@/outbox/entries';
import type { ReceiptBody } from '@/outbox/operations';
import type { FileStorage } from '@/platform/types';
import { addDays, type CalendarDate } from '@/utils/dates';
import { type Cents, toAmount, toCents } from '@/utils/money';

import { normalizeItemNumber } from './records';

export function createLine(body: ReceiptBody['lines'][number], claimableUntil: CalendarDate): ReceiptLine {
  return {
    id: body.id,
    itemNumber: normalizeItemNumber(body.itemNumber),
    description: body.description,
    paidPrice: body.paidPrice,
    quantity: body.quantity ?? 1,
    isSoldByWeight: body.isSoldByWeight ?? false,
    lowestSeenPrice: body.paidPrice,
    lastSeenAt: null,
    claimableUntil,
    status: 'tracking',
    refundAmount: null,
    claimedPrice: null,
    claimedAmount: null,
    evidence: null,
  };
}

/** Predicts the server's line, so that an offline edit or claim shows the right amounts at once. */
export function applyLineChanges(previousLine: ReceiptLine, changes: ReceiptLineUpdate): ReceiptLine {
  const line = { ...previousLine, ...changes };
  const itemNumber = normalizeItemNumber(line.itemNumber);
  const isComparable = itemNumber === previousLine.itemNumber && !line.isSoldByWeight;
  const paidPrice = toCents(line.paidPrice);
  const hasLowerPrice = isComparable && toCents(line.lowestSeenPrice) < toCents(previousLine.paidPrice);
  const lowestPrice = hasLowerPrice ? Math.min(toCents(line.lowestSeenPrice), paidPrice) : paidPrice;
  const claimedPrice = line.claimedPrice === null ? null : toCents(line.claimedPrice);
  const refund = (Math.min(claimedPrice ?? paidPrice, paidPrice) - lowestPrice) * line.quantity;

  return {
    ...line,
    itemNumber,
    lowestSeenPrice: toAmount(lowestPrice),
    lastSeenAt: isComparable ? line.lastSeenAt : null,
    evidence: lowestPrice < paidPrice ? line.evidence : null,
    status: refund > 0 ? 'dropped' : claimedPrice === null ? 'tracking' : 'claimed',
    refundAmount: refund > 0 ? toAmount(refund) : null,
    claimedAmount:
      claimedPrice === null ? null : toAmount(Math.max(paidPrice - claimedPrice, 0) * line.quantity),
  };
}

export function applyReceiptEntry(
  receipts: Receipt[],
  { operation, photos, createdAt }: OutboxEntry,
  { claimWindowDays, files }: { claimWindowDays: number; files: FileStorage },
): Receipt[] {
  const id = operation.recordId;
  switch (operation.type) {
    case 'createReceipt': {
      if (receipts.some((receipt) => receipt.id === id)) return receipts;
      const { warehouseId, purchaseDate, hasSubtotalMismatch = false } = operation.body;
      const claimableUntil = addDays(purchaseDate, claimWindowDays);
      const [imageUrl = null, ...additionalImageUrls] = photos.map((photo) => files.getUri(photo.fileName));
      const lines = operation.body.lines.map((line) => createLine(line, claimableUntil));
      const receipt = {
        id,
        warehouseId,
        purchaseDate,
        claimableUntil,
        hasSubtotalMismatch,
        createdAt,
        lines,
      };
      return [{ ...receipt, imageUrl, additionalImageUrls }, ...receipts];
    }
    case 'updateReceiptLine': {
      const updateLine = (line: ReceiptLine): ReceiptLine =>
        line.id === operation.lineId ? applyLineChanges(line, operation.body) : line;
      return receipts.map((receipt) =>
        receipt.id === id ? { ...receipt, lines: receipt.lines.map(updateLine) } : receipt,
      );
    }
    case 'deleteReceipt':
      return receipts.filter((receipt) => receipt.id !== id);
    default:
      return receipts;
  }
}

/** A cached line can outlast its claim window. `today` is the date at the receipt's warehouse. */
export function expireLine(line: ReceiptLine, today: CalendarDate): ReceiptLine {
  if (today <= line.claimableUntil) return line;
  return { ...line, status: line.claimedPrice === null ? 'expired' : 'claimed', refundAmount: null };
}

export interface RefundTotals {
  /** The sum of the refunds of dropped lines. */
  claimableTotal: Cents;
  claimedTotal: Cents;
  droppedLineCount: number;
  /** The earliest end of a claim window among the dropped lines. */
  nextDeadline: CalendarDate | null;
}

export function getRefundTotals(lines: ReceiptLine[]): RefundTotals {
  const sumAmounts = (amounts: (string | null)[]): Cents =>
    amounts.reduce((total, amount) => total + (amount === null ? 0 : toCents(amount)), 0);
  const droppedLines = lines.filter((line) => line.status === 'dropped');
  return {
    claimableTotal: sumAmounts(droppedLines.map((line) => line.refundAmount)),
    claimedTotal: sumAmounts(lines.map((line) => line.claimedAmount)),
    droppedLineCount: droppedLines.length,
    nextDeadline: droppedLines.map((line) => line.claimableUntil).sort()[0] ?? null,
  };
}
