import type { RecognizedPage } from '@/platform/types';
import { type Cents, toAmount } from '@/utils/money';

import type { ReceiptDraft } from '../types';

import { findPurchaseDate, findWarehouseNumber } from './header';
import { mergePages } from './mergePages';
import { normalizeEntries } from './normalizeEntries';
import { readPhotoRows } from './photoRows';
import { buildLines } from './purchases';
import { getEntryTotal, reconcileAmounts } from './reconcile';
import type { Row } from './rows';
import { type ReceiptSections, splitSections } from './sections';
import { readTextRows } from './textRows';

function isRefundReceipt(rows: Row[]): boolean {
  const amounts = rows
    .filter((row) => row.kind === 'item' && row.description !== null)
    .map((row) => row.amount);
  const negativeCount = amounts.filter((amount) => amount !== null && amount < 0).length;
  const positiveCount = amounts.filter((amount) => amount !== null && amount > 0).length;
  const negativeTotalCount = rows.filter(
    (row) => (row.kind === 'subtotal' || row.kind === 'total') && (row.amount ?? 0) < 0,
  ).length;
  const hasRefundLabel = rows.some((row) => /APPROVED\W*REFUND/.test(row.text));
  return hasRefundLabel || negativeCount + negativeTotalCount > positiveCount;
}

/** Chooses the most likely merge of the pages that sums to a printed subtotal, or else the most likely one. */
function resolveEntries(pages: ReceiptSections[]): { entries: Row[]; subtotal: Cents | null } {
  const subtotals = pages.flatMap((page) => page.subtotals).filter((amount) => amount >= 0);
  const fragments = pages.flatMap((page) => page.fragments);
  const merges = mergePages(pages);

  for (const merge of merges) {
    const entries = normalizeEntries(merge);
    const total = getEntryTotal(entries);
    if (subtotals.includes(total)) return { entries, subtotal: total };
  }
  const entries = normalizeEntries(merges[0] ?? []);
  const [subtotal = null] = subtotals;
  return { entries: subtotal === null ? entries : reconcileAmounts(entries, subtotal, fragments), subtotal };
}

/** Parses the photos of one receipt, which can overlap. A string is plain text with one row per line. */
export function parseReceipt(pages: (RecognizedPage | string)[]): ReceiptDraft {
  const pageRows = pages.map((page) => (typeof page === 'string' ? readTextRows(page) : readPhotoRows(page)));
  const rows = pageRows.flat();
  const header = { warehouseNumber: findWarehouseNumber(rows), purchaseDate: findPurchaseDate(rows) };
  if (isRefundReceipt(rows))
    return { ...header, subtotal: null, feeTotal: '0.00', isRefund: true, lines: [] };

  const { entries, subtotal } = resolveEntries(pageRows.map(splitSections));
  const { lines, feeTotal } = buildLines(entries);
  return {
    ...header,
    subtotal: subtotal === null ? null : toAmount(subtotal),
    feeTotal: toAmount(feeTotal),
    isRefund: false,
    lines,
  };
}
