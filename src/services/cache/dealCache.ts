import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Deal, DealPage, SearchResult } from '@/api/generated';
import type { FeedFilters } from '@/stores/feedFilters';

import { matchesFeedFilters } from '../overlays/deals';

import { updateQuery } from './updateQuery';

export type FeedData = InfiniteData<DealPage>;

function mapFeedPages(feed: FeedData, map: (deals: Deal[], pageIndex: number) => Deal[]): FeedData {
  return { ...feed, pages: feed.pages.map((page, index) => ({ ...page, items: map(page.items, index) })) };
}

/** The feed is sorted when it is read, so a new deal can go on the first page. */
function upsertFeedDeal(feed: FeedData, deal: Deal): FeedData {
  const isCached = feed.pages.some((page) => page.items.some(({ id }) => id === deal.id));
  return mapFeedPages(feed, (deals, pageIndex) => {
    if (isCached) return deals.map((cached) => (cached.id === deal.id ? deal : cached));
    return pageIndex === 0 ? [deal, ...deals] : deals;
  });
}

/** Makes `deal` its item's card in each cached feed of its warehouse whose filters it matches. */
export function addDealToFeeds(queryClient: QueryClient, deal: Deal): void {
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: ['feed', deal.warehouseId] })) {
    const isMatch = matchesFeedFilters(deal, queryKey[2] as FeedFilters);
    const isKept = (cached: Deal): boolean =>
      cached.itemNumber !== deal.itemNumber || (isMatch && cached.id === deal.id);
    updateQuery<FeedData>(queryClient, queryKey, (feed) => {
      const remainingFeed = mapFeedPages(feed, (deals) => deals.filter(isKept));
      return isMatch ? upsertFeedDeal(remainingFeed, deal) : remainingFeed;
    });
  }
}

/** Removes the deal from the cached feeds and search results. */
export function removeDealFromLists(queryClient: QueryClient, dealId: string): void {
  const removeDeal = (deals: Deal[]): Deal[] => deals.filter(({ id }) => id !== dealId);
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: ['feed'] })) {
    updateQuery<FeedData>(queryClient, queryKey, (feed) => mapFeedPages(feed, removeDeal));
  }
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: ['search'] })) {
    updateQuery<SearchResult[]>(queryClient, queryKey, (results) =>
      results
        .map((result) => ({ ...result, deals: removeDeal(result.deals) }))
        .filter((result) => result.deals.length > 0),
    );
  }
}

/** The newest copy of the deal in a cached feed or search result, with the time it was fetched. */
export function findListedDeal(
  queryClient: QueryClient,
  dealId: string,
): { deal: Deal; updatedAt: number } | undefined {
  const feeds = queryClient
    .getQueriesData<FeedData>({ queryKey: ['feed'] })
    .map(([queryKey, feed]) => ({ queryKey, deals: feed?.pages.flatMap((page) => page.items) }));
  const searches = queryClient
    .getQueriesData<SearchResult[]>({ queryKey: ['search'] })
    .map(([queryKey, results]) => ({ queryKey, deals: results?.flatMap((result) => result.deals) }));

  return [...feeds, ...searches]
    .flatMap(({ queryKey, deals }) => {
      const deal = deals?.find(({ id }) => id === dealId);
      return deal ? { deal, updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0 } : [];
    })
    .sort((left, right) => right.updatedAt - left.updatedAt)[0];
}
