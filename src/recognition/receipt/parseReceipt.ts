import type { RecognizedPage } from '@/platform/types';
import { type Cents, toAmount } from '@/utils/money';

import { getSum } from '../collections';
import type { ReceiptDraft } from '../types';

import { createDraftLines, getRoundingRemainder } from './draftLines';
import { findPurchaseDate, findWarehouseNumber } from './header';
import { mergePages } from './mergePages';
import { normalizeEntries } from './normalizeEntries';
import { readPhotoRows } from './photoRows';
import { buildPurchases } from './purchases';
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
  // The edge of a photo can cut the label off a subtotal that the next photo shows in full.
  const isCutSubtotal = (row: Row, index: number) =>
    index > 0 && row.text === '' && subtotals.includes(row.amount ?? -1);
  const merges = mergePages(
    pages.map((page) => ({
      ...page,
      entries: page.entries.filter((row, index) => !isCutSubtotal(row, index)),
    })),
  );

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
  if (isRefundReceipt(rows)) {
    return { ...header, subtotal: null, feeTotal: '0.00', isRefund: true, lines: [] };
  }

  const { entries, subtotal } = resolveEntries(pageRows.map(splitSections));
  const purchases = buildPurchases(entries, subtotal !== null && subtotal !== getEntryTotal(entries));
  const fees = entries.filter((row) => row.kind === 'fee');
  return {
    ...header,
    subtotal: subtotal === null ? null : toAmount(subtotal),
    feeTotal: toAmount(getEntryTotal(fees) + getSum(purchases.map(getRoundingRemainder))),
    isRefund: false,
    lines: createDraftLines(purchases),
  };
}
