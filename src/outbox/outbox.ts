import type { Api } from '@/api/client';
import { ApiError, toApiError } from '@/api/errors';
import { createId } from '@/api/ids';
import type { FileStorage, SqlDatabase } from '@/platform/types';
import { createSerialQueue } from '@/stores/serialQueue';

import { getBackoffMs, getUnblockedEntries, type OutboxEntry, UNSENT_STATE } from './entries';
import { type AddEntryOptions, createEntryRepository, type EntryRepository } from './entryRepository';
import { isCreation, type Operation } from './operations';
import { sendOperation, type WriteResult } from './sendOperation';

/** The durable queue through which every write reaches the server. */
export interface Outbox extends Pick<
  EntryRepository,
  'store' | 'reloadEntries' | 'discardEntry' | 'deleteOrphanedPhotos'
> {
  /** Resolves once the write is stored on the device, and starts a flush. */
  enqueue(operation: Operation, options?: AddEntryOptions): Promise<void>;
  /** The id for a new record: that of the record in `replacedEntryId`, or else a random one. */
  allocateRecordId(replacedEntryId?: string): string;
  /** Clears the entry's rejection and backoff, and starts a flush. */
  retryEntry(entryId: string): Promise<void>;
  /** Sends the entries that are due. Flushes run one at a time and never reject. */
  flush(options?: { ignoreBackoff: boolean }): Promise<void>;
  /** Stops sending, and resolves when the request in flight has ended. */
  pause(): Promise<void>;
  resume(): void;
}

export interface OutboxDependencies {
  api: Api;
  database: SqlDatabase;
  files: FileStorage;
  /** Runs before a sent entry is removed, so that its record is never absent from both cache and outbox. */
  onSent(entry: OutboxEntry, result: WriteResult): Promise<void>;
}

export async function loadOutbox({ api, database, files, onSent }: OutboxDependencies): Promise<Outbox> {
  const repository = createEntryRepository(database, files);
  const runSerially = createSerialQueue();
  let isPaused = false;

  function getEntry(entryId: string | undefined): OutboxEntry | undefined {
    return repository.store.getState().entries.find(({ id }) => id === entryId);
  }

  /** Stores each URL as it arrives, so that a later attempt does not repeat the upload. */
  async function uploadPhotos(entry: OutboxEntry): Promise<void> {
    const photos = [...entry.photos];
    for (const [index, photo] of entry.photos.entries()) {
      if (photo.url !== null || isPaused) continue;
      if (!(await files.hasFile(photo.fileName))) {
        throw new ApiError('rejected', `${photo.fileName} does not exist.`, { code: 'photo_missing' });
      }
      const { url } = await api.uploadPhoto(files.getUri(photo.fileName), photo.uploadKey);
      photos[index] = { ...photo, url };
      await repository.updateEntry(entry.id, { photos });
    }
  }

  async function sendEntry(queuedEntry: OutboxEntry): Promise<void> {
    await uploadPhotos(queuedEntry);
    // The shopper can discard the entry during an upload.
    const entry = getEntry(queuedEntry.id);
    if (!entry || isPaused) return;

    const result = await sendOperation(api.client, entry).catch((error: unknown): WriteResult => {
      // A change to a record that no longer exists has nothing left to do.
      if (toApiError(error).isRecordMissing && !isCreation(entry.operation)) return {};
      throw error;
    });
    await onSent(entry, result);
    await repository.completeEntry(entry, (result.deal ?? result.watch)?.id ?? entry.operation.recordId);
  }

  async function sendEntryWithPhotos(entry: OutboxEntry): Promise<void> {
    try {
      await sendEntry(entry);
    } catch (error) {
      if (toApiError(error).code !== 'photo_not_found') throw error;
      // The server deletes a photo that stays unused, which happens when an entry waits for days.
      const photos = entry.photos.map(({ fileName }) => ({ fileName, uploadKey: createId(), url: null }));
      await repository.updateEntry(entry.id, { photos });
      await sendEntry({ ...entry, photos });
    }
  }

  function recordFailure(entry: OutboxEntry, error: ApiError): Promise<void> {
    if (error.kind === 'rejected') {
      const rejection = { code: error.code, detail: error.message, fieldErrors: error.fieldErrors };
      return repository.updateEntry(entry.id, { rejection });
    }
    const failureCount = entry.failureCount + 1;
    return repository.updateEntry(entry.id, {
      failureCount,
      retryAt: Date.now() + (error.retryAfterMs ?? getBackoffMs(failureCount)),
      isRateLimited: error.kind === 'rateLimited',
    });
  }

  async function sendDueEntries(ignoreBackoff: boolean): Promise<void> {
    const attemptedIds = new Set<string>();
    const isDue = (entry: OutboxEntry): boolean =>
      !attemptedIds.has(entry.id) && (entry.retryAt <= Date.now() || (ignoreBackoff && !entry.isRateLimited));

    while (!isPaused) {
      const entry = getUnblockedEntries(repository.store.getState().entries).find(isDue);
      if (!entry) return;
      attemptedIds.add(entry.id);
      try {
        await sendEntryWithPhotos(entry);
      } catch (error) {
        await recordFailure(entry, toApiError(error));
      }
    }
  }

  function flush({ ignoreBackoff } = { ignoreBackoff: false }): Promise<void> {
    return runSerially(() => sendDueEntries(ignoreBackoff)).catch((error: unknown) => {
      console.warn('The outbox could not record a failed attempt; the entry stays queued.', error);
    });
  }

  await repository.reloadEntries();

  return {
    store: repository.store,
    reloadEntries: repository.reloadEntries,
    discardEntry: repository.discardEntry,
    deleteOrphanedPhotos: repository.deleteOrphanedPhotos,
    flush,
    allocateRecordId: (replacedEntryId) => getEntry(replacedEntryId)?.operation.recordId ?? createId(),
    async enqueue(operation, options) {
      await repository.addEntry(operation, options);
      void flush();
    },
    async retryEntry(entryId) {
      await repository.updateEntry(entryId, UNSENT_STATE);
      void flush();
    },
    pause() {
      isPaused = true;
      return flush();
    },
    resume() {
      isPaused = false;
    },
  };
}
