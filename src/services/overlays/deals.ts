import type { Deal, DealSort } from '@/api/generated';
import type { OutboxEntry } from '@/outbox/entries';
import type { FileStorage } from '@/platform/types';
import type { FeedFilters } from '@/stores/feedFilters';
import { getDiscountPct, toCents } from '@/utils/money';

import type { DealDetails } from '../cache/queries';

import { getSyncState, normalizeItemNumber, type Synced } from './records';

/** The deals that are still in the outbox, newest first. Their photo URLs are local file URIs. */
export function getUnsentDeals(entries: OutboxEntry[], files: FileStorage): Synced<Deal>[] {
  return entries
    .flatMap((entry): Synced<Deal> | [] => {
      const { operation, createdAt } = entry;
      const [photo] = entry.photos;
      if (operation.type !== 'createDeal' || !photo) return [];
      const { body } = operation;
      const wasPrice = body.wasPrice ?? null;
      return {
        id: operation.recordId,
        warehouseId: body.warehouseId,
        itemNumber: normalizeItemNumber(body.itemNumber),
        description: body.description,
        price: body.price,
        wasPrice,
        discountPct: getDiscountPct(toCents(body.price), wasPrice === null ? null : toCents(wasPrice)),
        category: body.category ?? 'other',
        hasAsterisk: body.hasAsterisk ?? false,
        photoUrl: files.getUri(photo.fileName),
        thumbnailUrl: files.getUri(photo.fileName),
        blurHash: '',
        postedAt: body.capturedAt ?? createdAt,
        lastConfirmedAt: body.capturedAt ?? createdAt,
        status: 'active',
        isOwnedByDevice: true,
        ...getSyncState([entry]),
      };
    })
    .reverse();
}

export function matchesFeedFilters(deal: Deal, filters: FeedFilters): boolean {
  const price = toCents(deal.price);
  return (
    (filters.categories.length === 0 || filters.categories.includes(deal.category)) &&
    (filters.minPrice === null || price >= filters.minPrice) &&
    (filters.maxPrice === null || price <= filters.maxPrice) &&
    (filters.minDiscountPct === null || (deal.discountPct ?? -1) >= filters.minDiscountPct)
  );
}

/** Ascending keys in the server's order. The sort is stable, so ties keep the order of the response. */
const SORT_KEYS: Record<DealSort, (deal: Deal) => number> = {
  newest: (deal) => -Date.parse(deal.postedAt),
  discount: (deal) => -(deal.discountPct ?? -1),
  price_asc: (deal) => toCents(deal.price),
  price_desc: (deal) => -toCents(deal.price),
};

export function isBeingDeleted(dealId: string, entries: OutboxEntry[]): boolean {
  return entries.some(
    ({ operation, rejection }) =>
      operation.type === 'deleteDeal' && operation.recordId === dealId && !rejection,
  );
}

/** One card per item, in which a pending post replaces the server's. A rejected post replaces nothing. */
export function overlayFeed(
  serverDeals: Deal[],
  unsentDeals: Synced<Deal>[],
  entries: OutboxEntry[],
  filters: FeedFilters,
): Synced<Deal>[] {
  const cardsByKey = new Map<string, Synced<Deal>>();
  for (const deal of [...unsentDeals, ...serverDeals.map((deal) => ({ ...deal, ...getSyncState([]) }))]) {
    const key = deal.syncStatus === 'rejected' ? deal.id : deal.itemNumber;
    if (!cardsByKey.has(key) && !isBeingDeleted(deal.id, entries)) cardsByKey.set(key, deal);
  }
  const getSortKey = SORT_KEYS[filters.sort];
  return [...cardsByKey.values()]
    .filter((deal) => matchesFeedFilters(deal, filters))
    .sort((left, right) => getSortKey(left) - getSortKey(right));
}

export function toDealDetails(deal: Deal): DealDetails {
  return {
    priceHistory: null,
    currentDealId: null,
    hasReported: false,
    hasMarkedSoldOut: false,
    hasConfirmedToday: false,
    ...deal,
  };
}

export function applyDealEntry(deal: DealDetails, { operation }: OutboxEntry): DealDetails {
  if (operation.recordId !== deal.id) return deal;
  switch (operation.type) {
    case 'reportDeal':
      return { ...deal, hasReported: true };
    case 'markDealSoldOut':
      return { ...deal, hasMarkedSoldOut: true };
    case 'confirmDeal': {
      const isNewer = Date.parse(operation.capturedAt) > Date.parse(deal.lastConfirmedAt);
      const lastConfirmedAt = isNewer ? operation.capturedAt : deal.lastConfirmedAt;
      return { ...deal, hasConfirmedToday: true, lastConfirmedAt };
    }
    default:
      return deal;
  }
}
