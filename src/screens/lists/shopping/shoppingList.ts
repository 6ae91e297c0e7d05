import type { ShoppingItem } from '@/api/generated';
import { type Cents, toCents } from '@/utils/money';

export interface SectionHeader {
  id: string;
  /** Null for the section of items without a deal. */
  warehouseId: string | null;
}

export interface ShoppingTotals {
  checkedTotal: Cents;
  /** Excludes sold-out items, unless the shopper found and checked them. */
  total: Cents;
}

export function isSectionHeader(row: SectionHeader | ShoppingItem): row is SectionHeader {
  return 'warehouseId' in row;
}

export function isSoldOut({ deal }: ShoppingItem): boolean {
  return deal !== null && deal.status !== 'active';
}

/**
 * A header, then its items in their given order, for each section. Items without a deal come first, next to
 * the field that adds them; then the home warehouse; then the others, by their first item.
 */
export function groupByWarehouse<Item extends ShoppingItem>(
  items: Item[],
  homeWarehouseId: string | null,
): (SectionHeader | Item)[] {
  const getWarehouseId = (item: Item): string | null => item.deal?.warehouseId ?? null;
  const warehouseIds = new Set([null, homeWarehouseId, ...items.map(getWarehouseId)]);
  return [...warehouseIds].flatMap((warehouseId) => {
    const sectionItems = items.filter((item) => getWarehouseId(item) === warehouseId);
    return sectionItems.length === 0 ? [] : [{ id: `section:${warehouseId}`, warehouseId }, ...sectionItems];
  });
}

function sumPrices(items: ShoppingItem[]): Cents {
  return items.reduce((sum, { deal }) => sum + (deal ? toCents(deal.price) : 0), 0);
}

export function getShoppingTotals(items: ShoppingItem[]): ShoppingTotals {
  return {
    checkedTotal: sumPrices(items.filter((item) => item.checked)),
    total: sumPrices(items.filter((item) => item.checked || !isSoldOut(item))),
  };
}
