import { type Cents, toCents } from '@/utils/money';

import type { ReceiptDraft, ReceiptDraftLine } from '../types';

interface ReceiptAmounts extends Pick<ReceiptDraft, 'subtotal' | 'feeTotal'> {
  lines: Pick<ReceiptDraftLine, 'paidPrice' | 'quantity'>[];
}

/** The subtotal minus the lines and fees: 0 when they add up, null when subtotal is null. */
export function getSubtotalDifference({ subtotal, feeTotal, lines }: ReceiptAmounts): Cents | null {
  if (subtotal === null) return null;
  const lineTotal = lines.reduce((total, line) => total + toCents(line.paidPrice ?? '0') * line.quantity, 0);
  return toCents(subtotal) - toCents(feeTotal) - lineTotal;
}
