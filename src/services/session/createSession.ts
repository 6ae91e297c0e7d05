import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { createApi } from '@/api/client';
import { getDevice } from '@/api/generated';
import { loadOutbox } from '@/outbox/outbox';
import type { PlatformAdapters } from '@/platform/types';
import { createKeyValueStorage, type KeyValueStorage, migrateDatabase } from '@/stores/database';
import { loadDeviceId } from '@/stores/deviceId';
import { DEFAULT_FEED_FILTERS } from '@/stores/feedFilters';
import { loadPreferencesStore } from '@/stores/preferences';
import { loadReceiptDraftStore } from '@/stores/receiptDraft';

import { cacheSentEntry } from '../cache/cacheSentEntry';
import { listMediaFileNames } from '../cache/offlineMedia';
import { startCachePersistence } from '../cache/persistence';
import { createSync } from '../sync/createSync';

import type { Session, SessionCore, SessionStores } from './types';

const STALE_TIME_MS = 30_000;
// The splash screen stays up for this request.
const HOME_RECOVERY_TIMEOUT_MS = 3_000;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The network state can be wrong, so requests are always attempted. Sync repeats the failed ones.
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
        staleTime: STALE_TIME_MS,
      },
    },
  });
}

async function loadStores(platform: PlatformAdapters, storage: KeyValueStorage): Promise<SessionStores> {
  const [preferences, receiptDraft, fileNames, isOnline] = await Promise.all([
    loadPreferencesStore(storage),
    loadReceiptDraftStore(storage),
    listMediaFileNames(platform),
    platform.network.isOnline(),
  ]);
  return {
    connection: createStore(() => ({ isOffline: !isOnline })),
    feedFilters: createStore(() => DEFAULT_FEED_FILTERS),
    lastScan: createStore(() => null),
    offlineMedia: createStore(() => ({ fileNames })),
    preferences,
    receiptDraft,
  };
}

/** iOS keeps the device id across a reinstall, but not the preferences. Sync repeats a failed recovery. */
async function recoverHomeWarehouse({ api, stores }: SessionCore): Promise<void> {
  const response = await getDevice({ client: api.client, timeout: HOME_RECOVERY_TIMEOUT_MS }).catch(
    () => null,
  );
  if (response) stores.preferences.setState({ homeWarehouseId: response.data.homeWarehouseId });
}

/** Opens local storage and restores the caches. Rejects when storage cannot be read; calling again is safe. */
export async function createSession(platform: PlatformAdapters): Promise<Session> {
  const { deviceId, isNew } = await loadDeviceId(platform.secureStorage);
  const database = await platform.openDatabase();
  await migrateDatabase(database);

  const storage = createKeyValueStorage(database);
  const stores = await loadStores(platform, storage);
  const api = createApi(platform, deviceId, (isReachable) => {
    stores.connection.setState({ isOffline: !isReachable });
  });
  const queryClient = createQueryClient();
  const cachePersistence = startCachePersistence(queryClient, storage, platform.files);
  await cachePersistence.restore();

  const outbox = await loadOutbox({
    api,
    database,
    files: platform.files,
    async onSent(entry, result) {
      await cacheSentEntry({ api, platform, queryClient, stores }, entry, result);
      await cachePersistence.waitUntilSaved();
    },
  });

  const core = { api, cachePersistence, database, deviceId, outbox, platform, queryClient, stores };
  if (!isNew && stores.preferences.getState().homeWarehouseId === null) await recoverHomeWarehouse(core);

  const sync = createSync(core);
  return {
    ...core,
    sync,
    async close() {
      await Promise.all([sync.stop(), outbox.pause()]);
      // A screen that is still mounted would refetch, and a request recreates a deleted device.
      api.close();
      await cachePersistence.stop();
      queryClient.clear();
    },
  };
}
