import { createStore, type StoreApi } from 'zustand';

import { createId } from '@/api/ids';
import type { FileStorage, SqlDatabase } from '@/platform/types';
import { createSerialQueue } from '@/stores/serialQueue';

import { type OutboxEntry, type OutboxPhoto, UNSENT_STATE } from './entries';
import { isCreation, isDeletion, type Operation, replaceRecordId } from './operations';

const PHOTO_FILE_PREFIX = 'outbox-';

export interface OutboxState {
  /** Oldest first. */
  entries: OutboxEntry[];
  /** The server's id by the client's, for each creation that the server merged into an existing record. */
  serverIds: Record<string, string>;
}

export interface AddEntryOptions {
  /** The files are copied, so they may be temporary. */
  photoUris?: string[];
  /** A rejected entry whose position the new entry takes, under a new idempotency key. */
  replacedEntryId?: string;
}

/** The stored entries and their photo files. Each method resolves once `store` shows its effect. */
export interface EntryRepository {
  store: StoreApi<OutboxState>;
  reloadEntries(): Promise<void>;
  addEntry(operation: Operation, options?: AddEntryOptions): Promise<void>;
  /** Does nothing when the entry no longer exists. */
  updateEntry(entryId: string, changes: Partial<OutboxEntry>): Promise<void>;
  /** Removes a sent entry, and points later entries at `serverId`, the id that the server gave its record. */
  completeEntry(entry: OutboxEntry, serverId: string): Promise<void>;
  /** Discarding a creation also discards the later changes to its record. */
  discardEntry(entryId: string): Promise<void>;
  /** Deletes the files left by a process that was killed between a file operation and its row's. */
  deleteOrphanedPhotos(): Promise<void>;
}

export function createEntryRepository(database: SqlDatabase, files: FileStorage): EntryRepository {
  const store = createStore<OutboxState>(() => ({ entries: [], serverIds: {} }));
  const runSerially = createSerialQueue();

  async function readEntries(): Promise<OutboxEntry[]> {
    const sql = 'SELECT entry FROM outbox_entries ORDER BY sequence';
    const rows = await database.getAllAsync<{ entry: string }>(sql, []);
    return rows.map((row) => JSON.parse(row.entry) as OutboxEntry);
  }

  // The background task opens its own repository, so SQLite is the source of truth and `store` a copy.
  function changeEntries(change: (entries: OutboxEntry[]) => Promise<unknown>): Promise<void> {
    return runSerially(async () => {
      await change(await readEntries());
      store.setState({ entries: await readEntries() });
    });
  }

  function overwriteEntry(entryId: string, entry: OutboxEntry): Promise<unknown> {
    const sql = 'UPDATE outbox_entries SET id = ?, entry = ? WHERE id = ?';
    return database.runAsync(sql, [entry.id, JSON.stringify(entry), entryId]);
  }

  async function deletePhotos({ photos }: OutboxEntry): Promise<void> {
    // deleteOrphanedPhotos deletes a file that cannot be deleted now.
    await Promise.allSettled(photos.map((photo) => files.deleteFile(photo.fileName)));
  }

  async function deleteEntries(entries: OutboxEntry[]): Promise<void> {
    // Newest first: a change must not outlive the creation that it depends on.
    for (const entry of [...entries].reverse()) {
      await database.runAsync('DELETE FROM outbox_entries WHERE id = ?', [entry.id]);
      await deletePhotos(entry);
    }
  }

  async function copyPhoto(uri: string): Promise<OutboxPhoto> {
    const uploadKey = createId();
    const fileName = `${PHOTO_FILE_PREFIX}${uploadKey}.jpg`;
    await files.copyFile(uri, fileName);
    return { fileName, uploadKey, url: null };
  }

  function getRecordEntries(entries: OutboxEntry[], { recordId }: Operation): OutboxEntry[] {
    return entries.filter((entry) => entry.operation.recordId === recordId);
  }

  async function insertEntry(
    entries: OutboxEntry[],
    operation: Operation,
    { photoUris = [], replacedEntryId }: AddEntryOptions,
  ): Promise<void> {
    const photos = await Promise.all(photoUris.map(copyPhoto));
    const entry = { id: createId(), operation, photos, createdAt: new Date().toISOString(), ...UNSENT_STATE };
    const replacedEntry = entries.find(({ id }) => id === replacedEntryId);
    if (replacedEntry) {
      await overwriteEntry(replacedEntry.id, entry);
      await deletePhotos(replacedEntry);
      return;
    }
    const sql = 'INSERT INTO outbox_entries (id, entry) VALUES (?, ?)';
    await database.runAsync(sql, [entry.id, JSON.stringify(entry)]);
    // The deletion itself is still sent: a superseded creation may have landed without a response.
    if (isDeletion(operation)) await deleteEntries(getRecordEntries(entries, operation));
  }

  /** A screen can still hold the client's id of a record that the server has since merged. */
  function applyServerIds(operation: Operation): Operation {
    return Object.entries(store.getState().serverIds).reduce(
      (result, [clientId, serverId]) => replaceRecordId(result, clientId, serverId),
      operation,
    );
  }

  return {
    store,
    reloadEntries: () => runSerially(async () => store.setState({ entries: await readEntries() })),
    addEntry: (operation, options = {}) =>
      changeEntries((entries) => insertEntry(entries, applyServerIds(operation), options)),
    updateEntry: (entryId, changes) =>
      changeEntries(async (entries) => {
        const entry = entries.find(({ id }) => id === entryId);
        if (entry) await overwriteEntry(entryId, { ...entry, ...changes });
      }),
    completeEntry: (sentEntry, serverId) =>
      changeEntries(async (entries) => {
        const clientId = sentEntry.operation.recordId;
        if (serverId !== clientId && entries.some(({ id }) => id === sentEntry.id)) {
          for (const entry of entries.filter(({ id }) => id !== sentEntry.id)) {
            const operation = replaceRecordId(entry.operation, clientId, serverId);
            if (operation !== entry.operation) await overwriteEntry(entry.id, { ...entry, operation });
          }
          store.setState(({ serverIds }) => ({ serverIds: { ...serverIds, [clientId]: serverId } }));
        }
        await deleteEntries([sentEntry]);
      }),
    discardEntry: (entryId) =>
      changeEntries(async (entries) => {
        const entry = entries.find(({ id }) => id === entryId);
        if (!entry) return;
        const laterEntries = entries.slice(entries.indexOf(entry));
        const { operation } = entry;
        await deleteEntries(isCreation(operation) ? getRecordEntries(laterEntries, operation) : [entry]);
      }),
    deleteOrphanedPhotos: () =>
      changeEntries(async (entries) => {
        const usedNames = entries.flatMap((entry) => entry.photos.map((photo) => photo.fileName));
        for (const fileName of await files.listFileNames()) {
          if (fileName.startsWith(PHOTO_FILE_PREFIX) && !usedNames.includes(fileName)) {
            await files.deleteFile(fileName);
          }
        }
      }),
  };
}
