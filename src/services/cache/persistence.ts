import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import type { FileStorage } from '@/platform/types';
import type { KeyValueStorage } from '@/stores/database';
import { createSerialQueue } from '@/stores/serialQueue';

/** Raise this when the shape of a cached response changes. Caches of another version are discarded. */
const CACHE_VERSION = '1';
const MAX_PAGE_COUNT = 5;
const FILE_SCOPE = 'feed';

/**
 * How many queries are kept, most recently updated first, by the first element of the query key. Each of
 * these scopes is stored separately, so that a checked row does not rewrite every warehouse.
 */
const MAX_QUERY_COUNTS: Record<string, number> = {
  alerts: 1,
  deal: 100,
  device: 1,
  feed: 10,
  receipts: 1,
  search: 10,
  shopping: 1,
  warehouses: 1,
  watches: 1,
};

export interface CachePersistence {
  /** Loads the stored queries that are newer than those in memory, and marks them stale. */
  restore(): Promise<void>;
  /** Resolves when every change so far is stored. */
  waitUntilSaved(): Promise<void>;
  stop(): Promise<void>;
}

type StoredQuery = PersistedClient['clientState']['queries'][number];

function limitPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** Keeps the data of a query whose last refetch failed, without that error. */
function toStoredQuery({ state, ...query }: StoredQuery): StoredQuery {
  const data = query.queryType === 'infinite' ? limitPages(state.data as InfiniteData<unknown>) : state.data;
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  };
}

function createPersister(storage: KeyValueStorage, scope: string): Persister {
  const key = `cache-${scope}.json`;
  return {
    async persistClient({ clientState, ...client }) {
      const queries = clientState.queries
        .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
        .slice(0, MAX_QUERY_COUNTS[scope])
        .map(toStoredQuery);
      await storage.setItem(key, JSON.stringify({ ...client, clientState: { mutations: [], queries } }));
    },
    async restoreClient() {
      const text = await storage.getItem(key);
      return text === null ? undefined : (JSON.parse(text) as PersistedClient);
    },
    async removeClient() {
      await storage.removeItem(key);
    },
  };
}

/** Stores the feed in a file and the other scopes in SQLite, after every change to their data. */
export function startCachePersistence(
  queryClient: QueryClient,
  keyValueStorage: KeyValueStorage,
  files: FileStorage,
): CachePersistence {
  const fileStorage: KeyValueStorage = {
    getItem: (key) => files.readText(key),
    setItem: (key, value) => files.writeText(key, value),
    removeItem: (key) => files.deleteFile(key),
  };
  // Separate queues, so that the feed's file does not wait for the large write of all warehouses.
  const runFileWrite = createSerialQueue();
  const runDatabaseWrite = createSerialQueue();
  const unsavedScopes = new Set<string>();

  function getOptions(scope: string): { queryClient: QueryClient; persister: Persister; buster: string } {
    const persister = createPersister(scope === FILE_SCOPE ? fileStorage : keyValueStorage, scope);
    return { queryClient, persister, buster: CACHE_VERSION };
  }

  function saveScope(scope: string): Promise<void> {
    unsavedScopes.delete(scope);
    const shouldDehydrateQuery = (query: Query): boolean =>
      query.queryKey[0] === scope && query.state.data !== undefined;
    return persistQueryClientSave({ ...getOptions(scope), dehydrateOptions: { shouldDehydrateQuery } });
  }

  for (const scope of Object.keys(MAX_QUERY_COUNTS))
    queryClient.setQueryDefaults([scope], { gcTime: Infinity });

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const scope = String(event.query.queryKey[0]);
    if (!(scope in MAX_QUERY_COUNTS) || unsavedScopes.has(scope)) return;
    unsavedScopes.add(scope);
    const runWrite = scope === FILE_SCOPE ? runFileWrite : runDatabaseWrite;
    runWrite(() => saveScope(scope)).catch((error: unknown) => {
      console.warn(`The ${scope} cache could not be saved.`, error);
    });
  });

  async function waitUntilSaved(): Promise<void> {
    await Promise.all([runFileWrite, runDatabaseWrite].map((runWrite) => runWrite(() => Promise.resolve())));
  }

  return {
    async restore() {
      // persistQueryClientRestore logs and deletes an unreadable cache; the next fetch replaces it.
      await Promise.allSettled(
        Object.keys(MAX_QUERY_COUNTS).map((scope) =>
          persistQueryClientRestore({ ...getOptions(scope), maxAge: Infinity }),
        ),
      );
    },
    waitUntilSaved,
    stop() {
      unsubscribe();
      return waitUntilSaved();
    },
  };
}
