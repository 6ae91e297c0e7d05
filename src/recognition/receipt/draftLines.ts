import { type Cents, MAX_PRICE_CENTS, toAmount } from '@/utils/money';

import { getSum, groupValues } from '../collections';
import { hasShelfPriceEnding } from '../text/amounts';
import type { ReceiptDraftLine } from '../types';

import type { Purchase } from './purchases';

function getPaidPrice({ amount, savings, quantity }: Purchase): Cents | null {
  if (amount === null || savings === null) return null;
  const paidPrice = Math.round((amount - savings) / quantity);
  return paidPrice >= 0 && paidPrice <= MAX_PRICE_CENTS ? paidPrice : null;
}

/** The cents that are lost when savings do not divide by the quantity. */
export function getRoundingRemainder(purchase: Purchase): Cents {
  const paidPrice = getPaidPrice(purchase);
  if (paidPrice === null) return 0;
  return Math.round((purchase.amount ?? 0) - (purchase.savings ?? 0) - paidPrice * purchase.quantity);
}

/** Purchases with the same item number and paid price become one line. */
export function createDraftLines(purchases: Purchase[]): ReceiptDraftLine[] {
  const groups = groupValues(purchases, (purchase) => {
    const paidPrice = getPaidPrice(purchase);
    return purchase.itemNumber === null || paidPrice === null
      ? purchase
      : `${purchase.itemNumber} ${paidPrice}`;
  });
  return [...groups.values()].map((group) => {
    const [first] = group;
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
