import { useStore } from 'zustand';

import type { OutboxEntry } from '@/outbox/entries';

import { useStableData } from './resource';
import { useSession } from './session/SessionProvider';

export type { OutboxEntry, Rejection } from '@/outbox/entries';
export type { Synced, SyncStatus } from './overlays/records';

/** Every write that has not reached the server, oldest first. */
export function useOutboxEntries(): OutboxEntry[] {
  return useStableData(useStore(useSession().outbox.store, (state) => state.entries));
}

/** An entry with the local URIs of its photos, from which a form can reopen. Null when it does not exist. */
export function useOutboxEntry(
  entryId: string | null | undefined,
): (OutboxEntry & { photoUris: string[] }) | null {
  const { files } = useSession().platform;
  const entry = useOutboxEntries().find(({ id }) => id === entryId);
  return entry ? { ...entry, photoUris: entry.photos.map((photo) => files.getUri(photo.fileName)) } : null;
}

export interface OutboxActions {
  retryEntry(entryId: string): Promise<void>;
  /** Discarding a new record also discards the queued changes to it. */
  discardEntry(entryId: string): Promise<void>;
  /** Sends the pending entries without waiting for their backoff. */
  sendPendingEntries(): Promise<void>;
}

export function useOutboxActions(): OutboxActions {
  const { outbox } = useSession();
  return {
    retryEntry: outbox.retryEntry,
    discardEntry: outbox.discardEntry,
    sendPendingEntries: () => outbox.flush({ ignoreBackoff: true }),
  };
}
