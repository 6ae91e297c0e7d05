import type { OutboxEntry } from '@/outbox/entries';
import { isCreation } from '@/outbox/operations';

export type SyncStatus = 'synced' | 'pending' | 'rejected';

export interface SyncState {
  syncStatus: SyncStatus;
  /** The outbox entry behind a pending or rejected status. */
  entryId: string | null;
}

export type Synced<Item> = Item & SyncState;

/** A rejected creation still shows its record, so that it can be edited. A rejected change has no effect. */
export function getEffectiveEntries(entries: OutboxEntry[]): OutboxEntry[] {
  return entries.filter((entry) => entry.rejection === null || isCreation(entry.operation));
}

/** `entries` are those of one record. */
export function getSyncState(entries: OutboxEntry[]): SyncState {
  const entry = entries.find(({ rejection }) => rejection !== null) ?? entries[0];
  if (!entry) return { syncStatus: 'synced', entryId: null };
  return { syncStatus: entry.rejection ? 'rejected' : 'pending', entryId: entry.id };
}

/** Replaces the record that has the same id, or else prepends `record`. */
export function upsertRecord<Item extends { id: string }>(records: Item[], record: Item): Item[] {
  if (!records.some(({ id }) => id === record.id)) return [record, ...records];
  return records.map((existing) => (existing.id === record.id ? record : existing));
}

/**
 * Shows `records` as they will be once `entries` are sent. `applyEntry` must be idempotent: a write whose
 * response was lost is in both.
 */
export function overlayEntries<Item extends { id: string }>(
  records: Item[],
  entries: OutboxEntry[],
  applyEntry: (records: Item[], entry: OutboxEntry) => Item[],
): Synced<Item>[] {
  return getEffectiveEntries(entries)
    .reduce((result, entry) => applyEntry(result, entry), records)
    .map((record) => ({
      ...record,
      ...getSyncState(entries.filter(({ operation }) => operation.recordId === record.id)),
    }));
}

/** The server stores item numbers without leading zeros. */
export function normalizeItemNumber(itemNumber: string): string {
  return itemNumber.replace(/^0+(?=\d)/, '');
}
