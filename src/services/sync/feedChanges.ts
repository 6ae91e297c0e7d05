import { getDeal } from '@/api/generated';

import { addDealToFeeds, removeDealFromLists } from '../cache/dealCache';
import { getDealQuery } from '../cache/queries';
import type { SessionCore } from '../session/types';

const MAX_SEPARATE_FETCHES = 5;

/** Fetches only the changed deals, because a refetch of the feed requests every loaded page again. */
export async function applyFeedChanges({ api, queryClient }: SessionCore, dealIds: string[]): Promise<void> {
  const refetchFeed = (): void => void queryClient.invalidateQueries({ queryKey: ['feed'] });

  async function applyChange(dealId: string): Promise<void> {
    const { data: deal } = await getDeal({ client: api.client, path: { id: dealId } });
    if (deal.status === 'active' && deal.currentDealId === null) addDealToFeeds(queryClient, deal);
    else removeDealFromLists(queryClient, dealId);
  }

  for (const dealId of dealIds) {
    void queryClient.invalidateQueries({ queryKey: getDealQuery(api, dealId).queryKey });
  }
  void queryClient.invalidateQueries({ queryKey: ['warehouses'], refetchType: 'none' });
  if (dealIds.length > MAX_SEPARATE_FETCHES) return refetchFeed();
  // A removed deal is 404, and its removal can make an earlier deal of the item current again.
  await Promise.all(dealIds.map(applyChange)).catch(refetchFeed);
}
