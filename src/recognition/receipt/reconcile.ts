import type { Cents } from '@/utils/money';

import { getSum, groupValues } from '../collections';
import { hasShelfPriceEnding } from '../text/amounts';
import { isSimilar } from '../text/similarity';

import type { Row } from './rows';

export function getEntryTotal(entries: Row[]): Cents {
  return getSum(entries.map((row) => row.amount ?? 0));
}

/** The difference could also come from a lost row, so it must look like this row's amount. */
function canFillAmount(row: Row, amount: Cents, fragments: string[]): boolean {
  if (row.kind === 'savings') return amount < 0 && amount % 10 === 0;
  if (amount <= 0 || amount % row.quantity !== 0) return false;
  if (row.kind === 'fee') return amount % 5 === 0;
  return (
    hasShelfPriceEnding(amount / row.quantity) || fragments.some((digits) => String(amount).endsWith(digits))
  );
}

/** Whether misreadAmount is amount with one digit of its dollars doubled, as 100.89 is for 10.89. */
function hasDoubledDigit(misreadAmount: Cents, amount: Cents): boolean {
  const digits = String(amount);
  return [...digits.slice(0, -2)].some(
    (_, index) => digits.slice(0, index + 1) + digits.slice(index) === String(misreadAmount),
  );
}

/** Whether row.amount is a likely misreading of amount. */
function canCorrectAmount(row: Row, amount: Cents, duplicates: Row[]): boolean {
  if (row.amount === null || Math.sign(amount) !== Math.sign(row.amount)) return false;
  if (!isSimilar(String(row.amount), String(amount), 1)) return false;
  if (row.itemNumber !== null && duplicates.some((duplicate) => duplicate.amount === amount)) return true;
  if (hasDoubledDigit(row.amount, amount)) return true;
  if (row.kind === 'savings') return row.amount % 5 !== 0 && amount % 10 === 0;
  return (
    row.kind === 'item' &&
    row.quantity === 1 &&
    !hasShelfPriceEnding(row.amount) &&
    hasShelfPriceEnding(amount)
  );
}

/** Repairs one unread or misread amount, when exactly one row can account for the difference from subtotal. */
export function reconcileAmounts(entries: Row[], subtotal: Cents, fragments: string[]): Row[] {
  const difference = subtotal - getEntryTotal(entries);
  if (difference === 0) return entries;

  const getKey = (row: Row) => `${row.kind} ${row.itemNumber}`;
  const rowsByKey = groupValues(entries, getKey);
  const unreadRows = entries.filter((row) => row.amount === null);
  if (unreadRows.length > 1) return entries;
  const repairableRows =
    unreadRows.length === 1
      ? unreadRows.filter((row) => canFillAmount(row, difference, fragments))
      : entries.filter((row) =>
          canCorrectAmount(row, (row.amount ?? 0) + difference, rowsByKey.get(getKey(row)) ?? []),
        );
  if (repairableRows.length !== 1) return entries;
  return entries.map((row) =>
    row === repairableRows[0] ? { ...row, amount: (row.amount ?? 0) + difference } : row,
  );
}
