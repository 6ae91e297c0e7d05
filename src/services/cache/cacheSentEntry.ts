import type { Deal, Receipt } from '@/api/generated';
import type { OutboxEntry } from '@/outbox/entries';
import type { WriteResult } from '@/outbox/sendOperation';

import { applyAlertEntry } from '../overlays/alerts';
import { applyDealEntry, toDealDetails } from '../overlays/deals';
import { upsertRecord } from '../overlays/records';
import { applyShoppingEntry } from '../overlays/shopping';
import { replaceWatch } from '../overlays/watches';
import type { SessionCore } from '../session/types';

import { addDealToFeeds, removeDealFromLists } from './dealCache';
import { keepUploadedPhotos } from './offlineMedia';
import {
  getAlertsQuery,
  getDealQuery,
  getDeviceQuery,
  getReceiptsQuery,
  getShoppingQuery,
  getWatchesQuery,
} from './queries';
import { updateQuery } from './updateQuery';

type CacheContext = Pick<SessionCore, 'api' | 'queryClient' | 'platform' | 'stores'>;

/** `deal` is undefined when the deal was deleted, or no longer existed. */
function cacheDeal({ api, queryClient }: CacheContext, entry: OutboxEntry, deal: Deal | undefined): void {
  const { type, recordId } = entry.operation;
  const { queryKey } = getDealQuery(api, deal?.id ?? recordId);
  void queryClient.cancelQueries({ queryKey });

  if (deal && deal.status !== 'hidden') {
    const details = { ...(queryClient.getQueryData(queryKey) ?? toDealDetails(deal)), ...deal };
    queryClient.setQueryData(queryKey, applyDealEntry(details, entry));
  } else {
    queryClient.setQueryData(queryKey, null);
  }
  if (deal?.status !== 'active') removeDealFromLists(queryClient, deal?.id ?? recordId);
  else if (type === 'createDeal') addDealToFeeds(queryClient, deal);

  void queryClient.invalidateQueries({ queryKey });
  // Only the server knows which deal is current for an item, and the resulting counts and refunds.
  if (type === 'createDeal' || deal?.status !== 'active') {
    for (const scope of ['feed', 'search', 'item', 'warehouses', 'shopping', 'watches', 'receipts']) {
      void queryClient.invalidateQueries({ queryKey: [scope] });
    }
  }
}

function removeRecord<Item extends { id: string }>(records: Item[], recordId: string): Item[] {
  return records.filter(({ id }) => id !== recordId);
}

/** Moves the effect of a sent write from the outbox overlay into the query cache. */
export async function cacheSentEntry(
  context: CacheContext,
  entry: OutboxEntry,
  { deal, device, receipt, receiptLine, shoppingItem, watch }: WriteResult,
): Promise<void> {
  const { api, queryClient } = context;
  const { type, recordId } = entry.operation;

  switch (type) {
    case 'createDeal':
    case 'deleteDeal':
    case 'reportDeal':
    case 'markDealSoldOut':
    case 'confirmDeal':
      return cacheDeal(context, entry, deal);
    case 'createShoppingItem':
    case 'updateShoppingItem':
    case 'deleteShoppingItem':
      return updateQuery(queryClient, getShoppingQuery(api).queryKey, (items) =>
        shoppingItem
          ? upsertRecord(applyShoppingEntry(items, entry), shoppingItem)
          : removeRecord(items, recordId),
      );
    case 'createWatchItem':
    case 'deleteWatchItem':
      return updateQuery(queryClient, getWatchesQuery(api).queryKey, (watches) =>
        watch ? replaceWatch(watches, watch) : removeRecord(watches, recordId),
      );
    case 'createReceipt':
    case 'deleteReceipt':
      await keepUploadedPhotos(context, entry.photos);
      return updateQuery(queryClient, getReceiptsQuery(api).queryKey, (receipts) =>
        receipt ? upsertRecord(receipts, receipt) : removeRecord(receipts, recordId),
      );
    case 'updateReceiptLine':
      return updateQuery(queryClient, getReceiptsQuery(api).queryKey, (receipts: Receipt[]) =>
        receipts.map((cached) =>
          cached.id === recordId && receiptLine
            ? { ...cached, lines: upsertRecord(cached.lines, receiptLine) }
            : cached,
        ),
      );
    case 'markAlertRead':
    case 'markAlertsRead':
      return updateQuery(queryClient, getAlertsQuery(api).queryKey, (inbox) => applyAlertEntry(inbox, entry));
    case 'updateDevice':
      void queryClient.cancelQueries({ queryKey: getDeviceQuery(api).queryKey });
      queryClient.setQueryData(getDeviceQuery(api).queryKey, device);
  }
}
