import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Item } from '@/api/generated';
import type { DealBody } from '@/outbox/operations';
import { type Cents, toAmount } from '@/utils/money';

import { findListedDeal, removeDealFromLists } from './cache/dealCache';
import { type DealDetails, getDealQuery, getItemQuery } from './cache/queries';
import { useOutboxEntries } from './outbox';
import { applyDealEntry, getUnsentDeals, isBeingDeleted, toDealDetails } from './overlays/deals';
import { getEffectiveEntries, getSyncState, normalizeItemNumber, type Synced } from './overlays/records';
import { type Resource, useResource } from './resource';
import { useSession } from './session/SessionProvider';

export type { DealBody } from '@/outbox/operations';
export type { DealDetails } from './cache/queries';
export { normalizeItemNumber } from './overlays/records';

export const MIN_POSTED_ITEM_NUMBER_LENGTH = 4;

/**
 * The data is null for a removed deal. Until the detail has loaded, it is any cached copy of the deal, with
 * a null `priceHistory`. Its id differs from `requestedId` after the server merged a post into an existing deal.
 */
export function useDeal(requestedId: string): Resource<Synced<DealDetails> | null> {
  const { api, outbox, platform, queryClient } = useSession();
  const dealId = useStore(outbox.store, (state) => state.serverIds[requestedId] ?? requestedId);
  const entries = useOutboxEntries();
  const unsentDeal = getUnsentDeals(entries, platform.files).find(({ id }) => id === dealId);
  const query = useQuery({ ...getDealQuery(api, dealId), enabled: !unsentDeal });
  const listedCopy = query.data === undefined ? findListedDeal(queryClient, dealId) : undefined;

  const isRemovedOnServer = query.data === null && !unsentDeal;
  useEffect(() => {
    if (isRemovedOnServer) removeDealFromLists(queryClient, dealId);
  }, [isRemovedOnServer, queryClient, dealId]);

  const copy = unsentDeal ?? listedCopy?.deal;
  const details = query.data ?? (copy && toDealDetails(copy));
  const deal = details && {
    ...getEffectiveEntries(entries).reduce((result, entry) => applyDealEntry(result, entry), details),
    ...getSyncState(entries.filter(({ id }) => id === unsentDeal?.entryId)),
  };
  const resource = useResource(query, isRemovedOnServer || isBeingDeleted(dealId, entries) ? null : deal);
  return { ...resource, updatedAt: resource.updatedAt ?? listedCopy?.updatedAt ?? null };
}

/** What is known about an item, to prefill a form. Stays `loading` while `itemNumber` is not 1 to 8 digits. */
export function useItem(warehouseId: string, itemNumber: string, price: Cents | null = null): Resource<Item> {
  const parameters = { warehouseId, price: price === null ? undefined : toAmount(price) };
  const query = useQuery({
    ...getItemQuery(useSession().api, normalizeItemNumber(itemNumber), parameters),
    enabled: /^\d{1,8}$/.test(itemNumber),
  });
  return useResource(query, query.data);
}

export interface DealActions {
  /** Resolves to the deal's id. `replacedEntryId` is the rejected entry that this post corrects. */
  publishDeal(body: DealBody, photoUri: string, replacedEntryId?: string): Promise<string>;
  /** "Still here". */
  confirmDeal(dealId: string): Promise<void>;
  markDealSoldOut(dealId: string): Promise<void>;
  reportDeal(dealId: string): Promise<void>;
  /** "Remove my post". It also withdraws a post that is still pending. */
  deleteDeal(dealId: string): Promise<void>;
}

export function useDealActions(): DealActions {
  const { outbox } = useSession();
  return {
    async publishDeal(input, photoUri, replacedEntryId) {
      const recordId = outbox.allocateRecordId(replacedEntryId);
      const body = {
        ...input,
        itemNumber: input.itemNumber.padStart(MIN_POSTED_ITEM_NUMBER_LENGTH, '0'),
        capturedAt: input.capturedAt ?? new Date().toISOString(),
      };
      await outbox.enqueue(
        { type: 'createDeal', recordId, body },
        { photoUris: [photoUri], replacedEntryId },
      );
      return recordId;
    },
    confirmDeal: (recordId) =>
      outbox.enqueue({ type: 'confirmDeal', recordId, capturedAt: new Date().toISOString() }),
    markDealSoldOut: (recordId) => outbox.enqueue({ type: 'markDealSoldOut', recordId }),
    reportDeal: (recordId) => outbox.enqueue({ type: 'reportDeal', recordId }),
    deleteDeal: (recordId) => outbox.enqueue({ type: 'deleteDeal', recordId }),
  };
}
