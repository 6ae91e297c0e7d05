import { useQuery } from '@tanstack/react-query';

import type { WatchItem } from '@/api/generated';
import type { WatchBody } from '@/outbox/operations';

import { getWatchesQuery } from './cache/queries';
import { useOutboxEntries } from './outbox';
import { overlayEntries, type Synced } from './overlays/records';
import { applyWatchEntry } from './overlays/watches';
import { getListData, type Resource, useResource } from './resource';
import { useSession } from './session/SessionProvider';

export type { WatchBody } from '@/outbox/operations';
export { findWatch } from './overlays/watches';

/** Newest first. */
export function useWatches(): Resource<Synced<WatchItem>[]> {
  const query = useQuery(getWatchesQuery(useSession().api));
  const watches = overlayEntries(query.data ?? [], useOutboxEntries(), applyWatchEntry).sort(
    (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
  );
  return useResource(query, getListData(query, watches));
}

export interface WatchActions {
  /** Watching an item again adds no second row. `replacedEntryId` is the rejected entry that it corrects. */
  addWatch(body: WatchBody, replacedEntryId?: string): Promise<void>;
  deleteWatch(watchId: string): Promise<void>;
}

export function useWatchActions(): WatchActions {
  const { outbox } = useSession();
  return {
    addWatch(body, replacedEntryId) {
      const recordId = outbox.allocateRecordId(replacedEntryId);
      return outbox.enqueue({ type: 'createWatchItem', recordId, body }, { replacedEntryId });
    },
    deleteWatch: (recordId) => outbox.enqueue({ type: 'deleteWatchItem', recordId }),
  };
}
