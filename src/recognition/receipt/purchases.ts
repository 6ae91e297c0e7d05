import type { Cents } from '@/utils/money';

import { restoreDigits } from '../text/characters';
import { isSimilar } from '../text/similarity';

import type { Row } from './rows';

/** An item row with the savings that refer to it. A voided purchase has a quantity of 0. */
export interface Purchase extends Pick<
  Row,
  'itemNumber' | 'numberText' | 'description' | 'amount' | 'quantity'
> {
  /** Positive. Null when a savings row applies whose amount was not read. */
  savings: Cents | null;
}

interface Basket {
  purchases: Purchase[];
  purchasesByNumber: Map<string | null, Purchase[]>;
}

function addPurchase(basket: Basket, row: Row): void {
  const purchase = { ...row, savings: 0 };
  const duplicates = basket.purchasesByNumber.get(row.itemNumber) ?? [];
  duplicates.push(purchase);
  basket.purchasesByNumber.set(row.itemNumber, duplicates);
  basket.purchases.push(purchase);
}

function findPurchases(basket: Basket, itemNumber: string | null): Purchase[] {
  if (itemNumber === null) return [];
  return (basket.purchasesByNumber.get(itemNumber) ?? []).filter((purchase) => purchase.quantity > 0);
}

/** Cancels one of the row.quantity units of a voided row, with its share of the savings. */
function voidUnit(basket: Basket, row: Row): void {
  const hasSameUnitPrice = ({ amount, quantity }: Purchase) =>
    quantity > 0 && amount !== null && amount * row.quantity === -(row.amount ?? 0) * quantity;
  const matches = findPurchases(basket, row.itemNumber);
  const purchase =
    matches.findLast(hasSameUnitPrice) ?? matches.at(-1) ?? basket.purchases.findLast(hasSameUnitPrice);
  if (!purchase) return;

  const remainingShare = (purchase.quantity - 1) / purchase.quantity;
  purchase.quantity -= 1;
  purchase.amount = purchase.amount && Math.round(purchase.amount * remainingShare);
  purchase.savings = purchase.savings && Math.round(purchase.savings * remainingShare);
}

/** Takes back savings that were voided without their item. */
function voidSavings(basket: Basket, row: Row): void {
  const hasSameSavings = (purchase: Purchase) => purchase.savings === row.amount;
  const purchase =
    findPurchases(basket, row.itemNumber).findLast(hasSameSavings) ??
    basket.purchases.findLast(hasSameSavings);
  if (purchase) purchase.savings = 0;
}

function isVoidedItem(row?: Row): boolean {
  return row?.kind === 'item' && (row.amount ?? 0) < 0;
}

function hasNoSavings(purchase: Purchase): boolean {
  return purchase.savings === 0;
}

function isUnnumberedItem(purchase: Purchase): boolean {
  return purchase.itemNumber === null && purchase.description !== null && hasNoSavings(purchase);
}

/** Whether a savings row's reference is the purchase's number with a recognition error in either. */
function isMisreadReference(row: Row, purchase: Purchase): boolean {
  const [reference, number] = [restoreDigits(row.numberText), restoreDigits(purchase.numberText)];
  if (purchase.quantity === 0 || number.length < 3 || reference.length < 3) return false;
  // A slash that is read as a digit attaches to the reference.
  if (reference.endsWith(number)) return true;
  // So do the digits of an unread amount.
  return (number.length >= 5 && reference.startsWith(number)) || isSimilar(reference, number, 1);
}

/** The purchases that a savings row can refer to, in printed order. */
function findSavingsTargets(basket: Basket, row: Row, canLackRows: boolean): Purchase[] {
  const exactMatches = findPurchases(basket, row.itemNumber);
  if (exactMatches.some(hasNoSavings)) return exactMatches;

  const previous = basket.purchases.findLast((purchase) => purchase.quantity > 0);
  if (!previous) return [];
  const isPreviousPossible =
    previous.itemNumber === null || row.numberText === '' || isMisreadReference(row, previous);
  if (isPreviousPossible && hasNoSavings(previous)) return [previous];
  if (exactMatches.length > 0) return canLackRows ? [] : exactMatches;

  const nearMatch = basket.purchases.findLast(
    (purchase) => hasNoSavings(purchase) && isMisreadReference(row, purchase),
  );
  if (nearMatch) return [nearMatch];
  const unnumbered = basket.purchases.filter(isUnnumberedItem);
  if (row.itemNumber !== null && unnumbered.length === 1) return unnumbered;
  const isOtherItem = row.itemNumber !== null && !previous.numberText.includes(row.itemNumber);
  return canLackRows && isOtherItem ? [] : [previous];
}

/** Whether the reference is a better reading than the purchase's own number, which lost a first digit. */
function isMoreComplete(row: Row, purchase: Purchase): boolean {
  const hasExtraDigit = row.itemNumber?.slice(1) === purchase.itemNumber && row.text.includes('/');
  return purchase.itemNumber === null || hasExtraDigit;
}

function applySavings(row: Row, targets: Purchase[]): void {
  const undiscounted = targets.filter(hasNoSavings);
  // "2 @ 4.00" savings can cover two separate rows of one unit.
  const isShared =
    undiscounted.length >= row.quantity && undiscounted.every(({ quantity }) => quantity === 1);
  const recipients = (undiscounted.length > 0 ? undiscounted : targets).slice(isShared ? -row.quantity : -1);

  for (const purchase of recipients) {
    purchase.savings =
      row.amount === null || purchase.savings === null
        ? null
        : purchase.savings - row.amount / recipients.length;
    if (isMoreComplete(row, purchase)) purchase.itemNumber = row.itemNumber;
  }
}

/**
 * Applies the savings and voids of normalized entries to their items. With canLackRows, savings that match
 * no item stand for an item whose row was not read, instead of applying to the preceding one.
 */
export function buildPurchases(entries: Row[], canLackRows: boolean): Purchase[] {
  const basket: Basket = { purchases: [], purchasesByNumber: new Map() };
  for (const [index, row] of entries.entries()) {
    if (isVoidedItem(row)) {
      for (let count = 0; count < row.quantity; count += 1) voidUnit(basket, row);
    } else if (row.kind === 'item') {
      addPurchase(basket, row);
    } else if (row.kind === 'savings' && (row.amount ?? 0) > 0) {
      // voidUnit removes the savings of a voided item.
      if (!isVoidedItem(entries[index - 1]) && !isVoidedItem(entries[index + 1])) voidSavings(basket, row);
    } else if (row.kind === 'savings') {
      const targets = findSavingsTargets(basket, row, canLackRows);
      if (targets.length > 0) applySavings(row, targets);
      else basket.purchases.push({ ...row, description: null, amount: null, savings: null });
    }
  }
  return basket.purchases.filter((purchase) => purchase.quantity > 0);
}
