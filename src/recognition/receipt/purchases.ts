import { type Cents, MAX_PRICE_CENTS, toAmount } from '@/utils/money';

import { getSum, groupValues } from '../collections';
import { hasShelfPriceEnding } from '../text/amounts';
import { restoreDigits } from '../text/characters';
import { isSimilar } from '../text/similarity';
import type { ReceiptDraftLine } from '../types';

import type { Row } from './rows';

interface Purchase extends Pick<Row, 'itemNumber' | 'numberText' | 'description' | 'amount' | 'quantity'> {
  /** Positive. Null when a savings row applies whose amount was not read. */
  savings: Cents | null;
}

interface Basket {
  purchases: Purchase[];
  purchasesByNumber: Map<string | null, Purchase[]>;
}

function addPurchase(basket: Basket, row: Row): void {
  const purchase = { ...row, savings: 0 };
  basket.purchases.push(purchase);
  const twins = basket.purchasesByNumber.get(row.itemNumber) ?? [];
  twins.push(purchase);
  basket.purchasesByNumber.set(row.itemNumber, twins);
}

function findPurchases(basket: Basket, itemNumber: string | null): Purchase[] {
  if (itemNumber === null) return [];
  return (basket.purchasesByNumber.get(itemNumber) ?? []).filter((purchase) => purchase.quantity > 0);
}

/** Cancels row.quantity units. Returns false when no earlier purchase matches row. */
function voidPurchase(basket: Basket, row: Row): boolean {
  const hasSameUnitPrice = ({ amount, quantity }: Purchase) =>
    quantity > 0 && amount !== null && amount * row.quantity === -(row.amount ?? 0) * quantity;
  const twins = findPurchases(basket, row.itemNumber);
  const purchase =
    twins.findLast(hasSameUnitPrice) ?? twins.at(-1) ?? basket.purchases.findLast(hasSameUnitPrice);
  if (!purchase) return false;

  const remainingShare = Math.max(0, purchase.quantity - row.quantity) / purchase.quantity;
  purchase.quantity = Math.round(purchase.quantity * remainingShare);
  purchase.amount = purchase.amount && Math.round(purchase.amount * remainingShare);
  purchase.savings = purchase.savings && Math.round(purchase.savings * remainingShare);
  return true;
}

/** Whether a savings row's reference is the purchase's number with one error in either. */
function isMisreadReference(reference: string, purchase: Purchase): boolean {
  const number = restoreDigits(purchase.numberText);
  if (purchase.quantity === 0 || number.length < 3) return false;
  // A slash that is read as a digit attaches to the reference.
  return reference.endsWith(number) || isSimilar(reference, number, 1);
}

/** The purchases that a savings row can refer to, in printed order. */
function findSavingsTargets(basket: Basket, row: Row): Purchase[] {
  const previous = basket.purchases.findLast((purchase) => purchase.quantity > 0);
  const exactMatches = findPurchases(basket, row.itemNumber);
  const isPreviousUnnumbered = previous?.itemNumber === null && previous.savings === 0;
  if (exactMatches.some((purchase) => purchase.savings === 0)) return exactMatches;

  const reference = restoreDigits(row.numberText);
  const nearMatch = basket.purchases.findLast(
    (purchase) => purchase.savings === 0 && isMisreadReference(reference, purchase),
  );
  if (nearMatch && (exactMatches.length === 0 || nearMatch === previous)) return [nearMatch];
  if (exactMatches.length > 0 && !isPreviousUnnumbered) return exactMatches;
  // A reference that resembles no number belongs to an item outside the photo, unless it is a fragment.
  const isOtherItem = row.itemNumber !== null && row.itemNumber.length > 3 && !isPreviousUnnumbered;
  const isRelated = isSimilar(reference, previous?.itemNumber ?? '', 3);
  return previous && (!isOtherItem || isRelated) ? [previous] : [];
}

/** Returns false when row refers to no purchase. */
function applySavings(basket: Basket, row: Row): boolean {
  const targets = findSavingsTargets(basket, row);
  const undiscounted = targets.filter((purchase) => purchase.savings === 0);
  // "2 @ 4.00" savings can cover two separate rows of one unit.
  const isShared =
    undiscounted.length >= row.quantity && undiscounted.every(({ quantity }) => quantity === 1);
  const recipients = (undiscounted.length > 0 ? undiscounted : targets).slice(isShared ? -row.quantity : -1);

  for (const purchase of recipients) {
    const isKnown = row.amount !== null && purchase.savings !== null;
    purchase.savings = isKnown ? (purchase.savings ?? 0) - (row.amount ?? 0) / recipients.length : null;
    // Recognition loses digits more often than it adds them.
    const hasLostDigit = row.text.includes('/') && row.itemNumber?.slice(1) === purchase.itemNumber;
    if (purchase.itemNumber === null || (hasLostDigit && !/^[17]/.test(row.numberText))) {
      purchase.itemNumber = row.itemNumber;
    }
  }
  return recipients.length > 0;
}

function getPaidPrice({ amount, savings, quantity }: Purchase): Cents | null {
  if (amount === null || savings === null) return null;
  const paidPrice = Math.round((amount - savings) / quantity);
  return paidPrice >= 0 && paidPrice <= MAX_PRICE_CENTS ? paidPrice : null;
}

/** Purchases with the same item number and paid price become one line. */
function createLines(purchases: Purchase[]): ReceiptDraftLine[] {
  const groups = groupValues(purchases, (purchase) => {
    const paidPrice = getPaidPrice(purchase);
    return purchase.itemNumber === null || paidPrice === null
      ? purchase
      : `${purchase.itemNumber} ${paidPrice}`;
  });
  return [...groups.values()].flatMap((group) => {
    const [first] = group;
    if (!first) return [];
    const paidPrice = getPaidPrice(first);
    return {
      itemNumber: first.itemNumber,
      description: group.find((purchase) => purchase.description !== null)?.description ?? null,
      paidPrice: paidPrice === null ? null : toAmount(paidPrice),
      quantity: getSum(group.map((purchase) => purchase.quantity)),
      isSoldByWeight: first.amount !== null && !hasShelfPriceEnding(first.amount / first.quantity),
    };
  });
}

function getRoundingRemainder(purchase: Purchase): Cents {
  const paidPrice = getPaidPrice(purchase);
  if (paidPrice === null) return 0;
  return Math.round((purchase.amount ?? 0) - (purchase.savings ?? 0) - paidPrice * purchase.quantity);
}

/** Applies the savings and voids of normalized entries to their items. */
export function buildLines(entries: Row[]): { lines: ReceiptDraftLine[]; feeTotal: Cents } {
  const basket: Basket = { purchases: [], purchasesByNumber: new Map() };
  let feeTotal = 0;
  for (const row of entries) {
    const amount = row.amount ?? 0;
    if (row.kind === 'fee') feeTotal += amount;
    // Positive savings reverse those of a voided item, which voidPurchase has already removed.
    else if (row.kind === 'savings' && amount <= 0) applySavings(basket, row);
    else if (row.kind === 'item' && amount < 0) voidPurchase(basket, row);
    else if (row.kind === 'item') addPurchase(basket, row);
  }
  const purchases = basket.purchases.filter((purchase) => purchase.quantity > 0);
  return { lines: createLines(purchases), feeTotal: feeTotal + getSum(purchases.map(getRoundingRemainder)) };
}
