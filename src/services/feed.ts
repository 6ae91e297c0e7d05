import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { Deal } from '@/api/generated';
import { DEFAULT_FEED_FILTERS, type FeedFilters } from '@/stores/feedFilters';

import { getFeedQuery } from './cache/queries';
import { useOutboxEntries } from './outbox';
import { getUnsentDeals, overlayFeed } from './overlays/deals';
import type { Synced } from './overlays/records';
import { getListData, type PagedResource, usePagedResource } from './resource';
import { useSession } from './session/SessionProvider';

export { DEFAULT_FEED_FILTERS, type FeedFilters } from '@/stores/feedFilters';

/** The filters last until the app is closed. `setFilters` changes only the fields that it is given. */
export function useFeedFilters(): { filters: FeedFilters; setFilters(changes: Partial<FeedFilters>): void } {
  const { feedFilters } = useSession().stores;
  return { filters: useStore(feedFilters), setFilters: (changes) => feedFilters.setState(changes) };
}

/**
 * While `isHolding`, leaves out other shoppers' deals that would be inserted above a row already shown.
 * A change of `listKey` starts a new list.
 */
function useShownDeals(deals: Synced<Deal>[], listKey: string, isHolding: boolean): Synced<Deal>[] {
  const [shown, setShown] = useState({ listKey, ids: new Set<string>() });
  const lastShownIndex = deals.map((deal) => shown.ids.has(deal.id)).lastIndexOf(true);
  const shownDeals =
    isHolding && shown.listKey === listKey
      ? deals.filter(
          (deal, index) => index > lastShownIndex || shown.ids.has(deal.id) || deal.isOwnedByDevice,
        )
      : deals;

  const isUnchanged = shownDeals.length === shown.ids.size && shownDeals.every(({ id }) => shown.ids.has(id));
  if (!isUnchanged || shown.listKey !== listKey) {
    setShown({ listKey, ids: new Set(shownDeals.map(({ id }) => id)) });
  }
  return shownDeals;
}

export type Feed = PagedResource<Synced<Deal>[]> & {
  /** The number of deals held back by `holdNewDeals`. */
  newDealCount: number;
};

/** The warehouse's deals under the current filters. Set `holdNewDeals` while the list is scrolled down. */
export function useFeed(warehouseId: string, { holdNewDeals = false } = {}): Feed {
  const { api, platform, queryClient } = useSession();
  const { filters } = useFeedFilters();
  const entries = useOutboxEntries();
  const feedQuery = getFeedQuery(api, warehouseId, filters);
  const query = useInfiniteQuery(feedQuery);
  // Offline, filters that have no cache of their own are applied to the cached unfiltered feed.
  const unfilteredQuery = useInfiniteQuery({
    ...getFeedQuery(api, warehouseId, DEFAULT_FEED_FILTERS),
    enabled: false,
  });
  const source = query.data === undefined && query.errorUpdateCount > 0 ? unfilteredQuery : query;

  const serverDeals = source.data?.pages.flatMap((page) => page.items) ?? [];
  const unsentDeals = getUnsentDeals(entries, platform.files).filter(
    (deal) => deal.warehouseId === warehouseId,
  );
  const deals = overlayFeed(serverDeals, unsentDeals, entries, filters);
  const shownDeals = useShownDeals(deals, JSON.stringify(feedQuery.queryKey), holdNewDeals);
  const data = source.data ? shownDeals : getListData(query, shownDeals);
  // The query's own refetch would request every loaded page in turn.
  const fetchFirstPage = (): Promise<unknown> =>
    queryClient.infiniteQuery({ ...feedQuery, pages: 1, staleTime: 0 });

  return {
    ...usePagedResource(query, data, fetchFirstPage),
    updatedAt: source.dataUpdatedAt || null,
    newDealCount: deals.length - shownDeals.length,
  };
}
