import type { Cents } from '@/utils/money';

import { findMostFrequent, groupValues } from '../collections';
import { hasShelfPriceEnding } from '../text/amounts';
import { getLetterKey } from '../text/characters';

import { parseItemLabel, removeLeadingFlags, startsWithUnit, toItemNumber } from './itemLabel';
import type { Row } from './rows';

const MIN_ITEM_PRICE_CENTS = 300;

/**
 * A stray slash makes an item resemble savings, and a word such as DEPOSIT makes it resemble a fee.
 * Savings and fees are round or small amounts, so a shelf price tells them apart.
 */
function restoreItemRow(row: Row): Row {
  const amount = row.amount ?? 0;
  const isShelfPrice = amount % 5 !== 0 && hasShelfPriceEnding(amount);
  const canBeItem =
    row.kind === 'savings' ? amount > 0 : row.kind === 'fee' && amount >= MIN_ITEM_PRICE_CENTS;
  if (!isShelfPrice || !canBeItem) return row;
  const label = parseItemLabel(removeLeadingFlags(row.text.replace(/ ?[/\\] ?/, ' ')));
  return label.itemNumber !== null && label.description !== null ? { ...row, ...label, kind: 'item' } : row;
}

/** The quantity that a "2 @ 4.99" row gives to entry, or null when their amounts disagree. */
function getMatchingQuantity(quantityRow: Row, entry: Row): number | null {
  if (entry.amount === null) return quantityRow.quantity;
  const total = Math.abs(entry.amount);
  if (quantityRow.amount && total % quantityRow.amount === 0) return total / Math.abs(quantityRow.amount);
  // The unit price is misread or missing.
  return total % quantityRow.quantity === 0 ? quantityRow.quantity : null;
}

/** A quantity row whose @ was lost or misread resembles an item: "2 4.99", "204.99". */
function restoreQuantityRow(row: Row, nextRow?: Row): Row {
  if (row.kind !== 'item' || row.description !== null || !row.amount || !nextRow?.amount) return row;
  const digits = row.numberText + row.amount;
  for (const quantityLength of [1, 2]) {
    const quantity = Number(digits.slice(0, quantityLength));
    const unitPrice = Math.abs(nextRow.amount) / quantity;
    if (
      quantity > 1 &&
      Number.isInteger(unitPrice) &&
      new RegExp(`^${quantity}\\d?${unitPrice}$`).test(digits)
    ) {
      return { ...row, kind: 'quantity', quantity, amount: unitPrice };
    }
  }
  return row;
}

/** Moves each quantity row's count to the entry that follows it. */
function applyQuantities(entries: Row[]): Row[] {
  const rows = entries.map((row, index) => restoreQuantityRow(row, entries[index + 1]));
  return rows.flatMap((row, index) => {
    const quantityRow = rows[index - 1];
    if (row.kind === 'quantity') return [];
    if (quantityRow?.kind !== 'quantity') return row;
    const quantity = getMatchingQuantity(quantityRow, row);
    // Neither amount can be trusted when the total is not a multiple of the quantity.
    if (!quantity) return { ...row, quantity: quantityRow.quantity, amount: null };
    return { ...row, quantity, amount: row.amount ?? (quantityRow.amount && quantityRow.amount * quantity) };
  });
}

/** Uses the numbers on other rows to find where a number ends whose spaces were misread. */
function restoreNumberBoundaries(entries: Row[]): Row[] {
  const knownNumbers = new Set(entries.map((row) => row.itemNumber));
  return entries.map((row) => {
    if (row.kind === 'savings' && row.amount === null) {
      // "/12003454.00-" is a reference and an amount.
      const [, digits = '', cents] = /\/ ?(\d+)[.,](\d\d)/.exec(row.text) ?? [];
      const numberLength = [1, 2, 3]
        .map((count) => digits.length - count)
        .find((length) => knownNumbers.has(digits.slice(0, length)));
      if (numberLength === undefined) return row;
      const itemNumber = digits.slice(0, numberLength);
      return {
        ...row,
        itemNumber,
        numberText: itemNumber,
        amount: -Number(digits.slice(numberLength) + cents),
      };
    }
    // "120034 5 OATS" is item 1200345.
    const [, fragment, description = null] = /^(\d+) (.+)$/.exec(row.description ?? '') ?? [];
    const itemNumber = row.numberText + fragment;
    return fragment && !startsWithUnit(description ?? '') && knownNumbers.has(itemNumber)
      ? { ...row, itemNumber, numberText: itemNumber, description }
      : row;
  });
}

function getDescriptionKey(row: Row): string {
  return `${getLetterKey(row.description ?? '')} ${Math.abs(row.amount ?? 0)}`;
}

/** Whether partialNumber can be what remains of itemNumber, as "200345" or a stray "3" of "1200345". */
function isPartialNumber(partialNumber: string | null, itemNumber: string | null): boolean {
  if (partialNumber === null) return true;
  if (itemNumber === null || itemNumber.length < 5 || partialNumber === itemNumber) return false;
  return partialNumber.length === 1 || itemNumber.includes(partialNumber);
}

/** Copies an unread item number or amount from another unit of the same item. */
function fillFromRepeatedLines(entries: Row[]): Row[] {
  const items = entries.filter((row) => row.kind === 'item');
  const itemsByDescription = groupValues(items, getDescriptionKey);
  const itemsByNumber = groupValues(items, (row) => row.itemNumber);

  return entries.map((row) => {
    if (row.kind !== 'item') return row;
    if (row.description !== null) {
      const numbers = (itemsByDescription.get(getDescriptionKey(row)) ?? []).map((item) => item.itemNumber);
      const itemNumber = findMostFrequent(
        numbers.filter((number) => isPartialNumber(row.itemNumber, number)),
      );
      if (itemNumber !== null) return { ...row, itemNumber };
    }
    if (row.itemNumber !== null && row.amount === null) {
      const duplicates = (itemsByNumber.get(row.itemNumber) ?? []).filter(
        (duplicate) => duplicate.quantity === row.quantity,
      );
      const amount = findMostFrequent(duplicates.map((duplicate) => duplicate.amount));
      return amount !== null && amount > 0 && hasShelfPriceEnding(amount) ? { ...row, amount } : row;
    }
    return row;
  });
}

/** Identifies a unit by its price together with its number or its description. */
function getUnitKeys(row: Row): string[] {
  const unitPrice = Math.abs(row.amount ?? 0) / row.quantity;
  return [row.itemNumber, row.description].flatMap((name) => (name === null ? [] : `${name} ${unitPrice}`));
}

/** A negative item row that cancels nothing is savings whose slash was lost, or has a stray minus sign. */
function reclassifyNegativeItem(row: Row, amount: Cents): Row {
  const isPrice = row.description !== null && amount % 5 !== 0;
  if (isPrice) return { ...row, amount: -amount };
  const reference = /\d{3,}$/.exec(row.text)?.[0] ?? '';
  return { ...row, kind: 'savings', numberText: reference, itemNumber: toItemNumber(reference) };
}

/**
 * Gives each amount the sign with which it counts in the subtotal, since a minus sign is easily lost.
 * Savings are negative, and a VOID reverses the item after it together with that item's savings.
 */
function applySigns(entries: Row[]): Row[] {
  const unitKeys = new Set<string>();
  let isAfterVoid = false;
  let isAfterVoidedItem = false;

  return entries.flatMap((row) => {
    if (row.kind === 'void') {
      isAfterVoid = true;
      return [];
    }
    const isNegative = (row.amount ?? 0) < 0;
    const isRepeat = getUnitKeys(row).some((key) => unitKeys.has(key));
    const isVoidedItem =
      row.kind === 'item' && (isAfterVoid ? isNegative || isRepeat : isNegative && isRepeat);
    const isVoidedSavings = row.kind === 'savings' && !isNegative && (isAfterVoid || isAfterVoidedItem);
    if (row.kind === 'item' && !isNegative) getUnitKeys(row).forEach((key) => unitKeys.add(key));
    [isAfterVoid, isAfterVoidedItem] = [false, isVoidedItem];

    if (row.amount === null || isVoidedSavings) return row;
    if (isVoidedItem || row.kind === 'savings') return { ...row, amount: -Math.abs(row.amount) };
    return row.kind === 'item' && isNegative ? reclassifyNegativeItem(row, row.amount) : row;
  });
}

/** Reduces entries to item, savings and fee rows whose amounts sum to the subtotal. */
export function normalizeEntries(entries: Row[]): Row[] {
  const restoredEntries = restoreNumberBoundaries(entries.map(restoreItemRow));
  return applySigns(fillFromRepeatedLines(applyQuantities(restoredEntries)));
}
