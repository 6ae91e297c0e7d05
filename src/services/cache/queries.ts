import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { validate as isUuid } from 'uuid';
/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- queryOptions() infers the tagged key and data types. */

import type { Api } from '@/api/client';
import { toApiError } from '@/api/errors';
import * as sdk from '@/api/generated';
import type { FeedFilters } from '@/stores/feedFilters';
import type { Coordinates } from '@/utils/distance';
import { toAmount } from '@/utils/money';

const FIRST_PAGE = null as string | null;
const WAREHOUSES_STALE_TIME_MS = 5 * 60_000;

/** `priceHistory` is null when only a list's copy of the deal is known. */
export type DealDetails = Omit<sdk.DealDetail, 'priceHistory'> & { priceHistory: sdk.PricePoint[] | null };

export function getDeviceQuery({ client }: Api) {
  return queryOptions({
    queryKey: ['device'],
    queryFn: async ({ signal }) => (await sdk.getDevice({ client, signal })).data,
  });
}

export function getWarehousesQuery({ client }: Api) {
  return queryOptions({
    queryKey: ['warehouses'],
    queryFn: async ({ signal }) => (await sdk.listWarehouses({ client, signal })).data.items,
    staleTime: WAREHOUSES_STALE_TIME_MS,
  });
}

export function getWarehouseSearchQuery({ client }: Api, q: string) {
  return queryOptions({
    queryKey: ['warehouseSearch', q],
    queryFn: async ({ signal }) => (await sdk.listWarehouses({ client, signal, query: { q } })).data.items,
  });
}

export function getFeedQuery({ client }: Api, warehouseId: string, filters: FeedFilters) {
  return infiniteQueryOptions({
    queryKey: ['feed', warehouseId, filters],
    queryFn: async ({ signal, pageParam }) => {
      const query = {
        warehouseId,
        category: filters.categories,
        minPrice: filters.minPrice === null ? undefined : toAmount(filters.minPrice),
        maxPrice: filters.maxPrice === null ? undefined : toAmount(filters.maxPrice),
        minPct: filters.minDiscountPct ?? undefined,
        sort: filters.sort,
        cursor: pageParam ?? undefined,
      };
      return (await sdk.listDeals({ client, signal, query })).data;
    },
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** The data is null for a removed deal, so that the removal replaces the cached copy. */
export function getDealQuery({ client }: Api, dealId: string) {
  return queryOptions({
    queryKey: ['deal', dealId],
    queryFn: async ({ signal }): Promise<DealDetails | null> => {
      // A truncated link has no valid id.
      if (!isUuid(dealId)) return null;
      try {
        return (await sdk.getDeal({ client, signal, path: { id: dealId } })).data;
      } catch (error) {
        if (toApiError(error).isRecordMissing) return null;
        throw error;
      }
    },
    staleTime: 0,
  });
}

export function getItemQuery({ client }: Api, itemNumber: string, query: sdk.GetItemData['query']) {
  return queryOptions({
    queryKey: ['item', itemNumber, query],
    queryFn: async ({ signal }) => (await sdk.getItem({ client, signal, path: { itemNumber }, query })).data,
  });
}

export function getSearchQuery({ client }: Api, q: string, radius: number, origin: Coordinates | null) {
  return queryOptions({
    queryKey: ['search', q, radius, origin],
    queryFn: async ({ signal }) =>
      (await sdk.searchDeals({ client, signal, query: { q, radius, ...origin } })).data.items,
  });
}

export function getShoppingQuery({ client }: Api) {
  return queryOptions({
    queryKey: ['shopping'],
    queryFn: async ({ signal }) => (await sdk.listShoppingItems({ client, signal })).data.items,
  });
}

export function getWatchesQuery({ client }: Api) {
  return queryOptions({
    queryKey: ['watches'],
    queryFn: async ({ signal }) => (await sdk.listWatchItems({ client, signal })).data.items,
  });
}

export function getReceiptsQuery({ client }: Api) {
  return queryOptions({
    queryKey: ['receipts'],
    queryFn: async ({ signal }) => (await sdk.listReceipts({ client, signal })).data.items,
  });
}

export function getAlertsQuery({ client }: Api) {
  return infiniteQueryOptions({
    queryKey: ['alerts'],
    queryFn: async ({ signal, pageParam }) =>
      (await sdk.listAlerts({ client, signal, query: { cursor: pageParam ?? undefined } })).data,
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (page) => page.nextCursor,
  });
}
