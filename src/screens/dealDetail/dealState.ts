import type { DealDetails } from '@/services/deals';
import type { Synced } from '@/services/outbox';

export type DealState = 'active' | 'pending' | 'rejected' | 'soldOut' | 'superseded';

/** `superseded` takes precedence over `soldOut`: the newer post says whether the item is still there. */
export function getDealState(deal: Synced<DealDetails>): DealState {
  if (deal.syncStatus !== 'synced') return deal.syncStatus;
  if (deal.currentDealId !== null) return 'superseded';
  return deal.status === 'active' ? 'active' : 'soldOut';
}
