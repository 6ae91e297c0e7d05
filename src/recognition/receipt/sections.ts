import type { Cents } from '@/utils/money';

import type { Row, RowKind } from './rows';

export interface ReceiptSections {
  /** The item, savings, fee, quantity and void rows. */
  entries: Row[];
  /** Numbers without a label, which can be what remains of an unread amount. */
  fragments: string[];
  hasHeader: boolean;
  hasFooter: boolean;
  /** The printed subtotal and the total minus the tax, where they were read. */
  subtotals: Cents[];
}

const ENTRY_KINDS: RowKind[] = ['item', 'savings', 'fee', 'quantity', 'void'];
const FOOTER_KINDS: RowKind[] = ['tax', 'total', 'footer'];
const ADDRESS =
  /\b(?:ROAD|RD|STREET|ST|AVE|AVENUE|BLVD|BOULEVARD|DRIVE|DR|WAY|PKWY|PARKWAY|HWY|HIGHWAY|LANE|LN)\.?(?: [NSEW]\w*)?$|, ?[A-Z]{2} \d{5}/;

function isPricedItem(row: Row): boolean {
  return row.kind === 'item' && row.numberText !== '' && row.amount !== null;
}

/** Finds a subtotal whose label was not read: it precedes the tax, or is the sum of the rows above it. */
function restoreSubtotalRow(rows: Row[]): Row[] {
  if (rows.some((row) => row.kind === 'subtotal')) return rows;
  let total = 0;
  let amountCount = 0;
  const subtotalRow = rows.find((row, index) => {
    if (row.amount === null || row.kind === 'quantity') return false;
    const isSubtotal = rows[index + 1]?.kind === 'tax' || (amountCount > 1 && row.amount === total);
    total += row.amount;
    amountCount += 1;
    return isSubtotal && row.kind === 'item' && row.numberText === '';
  });
  return rows.map((row) => (row === subtotalRow ? { ...row, kind: 'subtotal' } : row));
}

/** A cashier can print a subtotal and then scan more items. */
function removeInterimSubtotals(rows: Row[]): Row[] {
  const items = rows.filter(
    (row) => isPricedItem(row) && row.numberText.length > 3 && row.description !== null && !row.isLowerCase,
  );
  // One such row can be a misread payment row.
  const secondLastItemIndex = rows.findIndex((row) => row === items.at(-2));
  return rows.filter((row, index) => row.kind !== 'subtotal' || index > secondLastItemIndex);
}

/** The asterisks of "**** TOTAL" can be read as letters that resemble SUB. Only the total follows the tax. */
function restoreTotalRow(rows: Row[]): Row[] {
  return rows.map((row, index) => {
    const followsTax = rows[index - 1]?.kind === 'tax' && rows[index - 2]?.kind === 'subtotal';
    return row.kind === 'subtotal' && followsTax ? { ...row, kind: 'total' } : row;
  });
}

function findEndIndex(rows: Row[]): number {
  const subtotalIndex = rows.findLastIndex((row) => row.kind === 'subtotal');
  if (subtotalIndex >= 0) return subtotalIndex;
  const lastItemIndex = rows.findLastIndex((row) => isPricedItem(row) && row.numberText.length > 2);
  const footerIndex = rows.findIndex(
    (row, index) => index > lastItemIndex && FOOTER_KINDS.includes(row.kind),
  );
  if (footerIndex < 0) return rows.length;
  return lastItemIndex < 0 && rows[footerIndex]?.kind === 'footer' ? 0 : footerIndex;
}

function findStartIndex(rows: Row[]): number {
  const firstItemIndex = rows.findIndex(isPricedItem);
  const headerRows = firstItemIndex < 0 ? rows : rows.slice(0, firstItemIndex);
  const memberIndex = headerRows.findLastIndex((row) => row.kind === 'member');
  if (memberIndex >= 0) return memberIndex + 1;
  return headerRows.findLastIndex((row) => row.amount === null && ADDRESS.test(row.text)) + 1;
}

/** A digital receipt wraps a long description onto the rows above and below its number. */
function joinWrappedDescriptions(rows: Row[]): Row[] {
  return rows.map((row, index) => {
    if (row.kind !== 'item' || row.numberText === '' || row.description !== null) return row;
    const neighbors = [rows[index - 1], rows[index + 1]].flatMap((neighbor) =>
      neighbor?.amount === null && neighbor.numberText === '' ? neighbor : [],
    );
    if (neighbors.some((neighbor) => neighbor.kind === 'fee')) return { ...row, kind: 'fee' };
    return {
      ...row,
      description: neighbors.flatMap((neighbor) => neighbor.description ?? []).join(' ') || null,
    };
  });
}

function isEntry(row: Row): boolean {
  if (row.kind !== 'item') return ENTRY_KINDS.includes(row.kind);
  return row.amount !== null || (row.numberText !== '' && row.description !== null && !row.isLowerCase);
}

function findSubtotals(footerRows: Row[]): Cents[] {
  const [subtotal, tax, total] = (['subtotal', 'tax', 'total'] as const).map(
    (kind) => footerRows.find((row) => row.kind === kind)?.amount ?? null,
  );
  const untaxedTotal = typeof total === 'number' && typeof tax === 'number' ? total - tax : null;
  return [subtotal, untaxedTotal].filter((amount) => typeof amount === 'number');
}

/** Separates the purchases of one page from its header and footer. */
export function splitSections(pageRows: Row[]): ReceiptSections {
  const rows = restoreSubtotalRow(removeInterimSubtotals(restoreTotalRow(pageRows)));
  const endIndex = findEndIndex(rows);
  const startIndex = findStartIndex(rows.slice(0, endIndex));
  const bodyRows = rows.slice(startIndex, endIndex);
  return {
    entries: joinWrappedDescriptions(bodyRows).filter(isEntry),
    fragments: bodyRows.flatMap((row) => /(?:^|[ .])(\d{2,6})(?: ?[A-Z])?$/.exec(row.text)?.[1] ?? []),
    hasHeader: startIndex > 0,
    hasFooter: endIndex < rows.length,
    subtotals: findSubtotals(rows.slice(endIndex)),
  };
}
