import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { Api } from '@/api/client';
import type { Outbox } from '@/outbox/outbox';
import type { PlatformAdapters, SqlDatabase } from '@/platform/types';
import type { FeedFilters } from '@/stores/feedFilters';
import type { Preferences } from '@/stores/preferences';
import type { StoredReceiptDraft } from '@/stores/receiptDraft';

import type { CachePersistence } from '../cache/persistence';

export interface SessionStores {
  /** `isOffline` is true without a network, and from a request that got no answer until one that does. */
  connection: StoreApi<{ isOffline: boolean }>;
  feedFilters: StoreApi<FeedFilters>;
  lastScan: StoreApi<{ warehouseId: string; homeWarehouseId: string | null; savedAt: number } | null>;
  offlineMedia: StoreApi<{ fileNames: string[] }>;
  preferences: StoreApi<Preferences>;
  receiptDraft: StoreApi<StoredReceiptDraft>;
}

export interface SessionCore {
  api: Api;
  cachePersistence: CachePersistence;
  database: SqlDatabase;
  deviceId: string;
  outbox: Outbox;
  platform: PlatformAdapters;
  queryClient: QueryClient;
  stores: SessionStores;
}

export interface Sync {
  /** Does nothing when sync is running. */
  start(): void;
  /** Resolves when the work in progress has ended. */
  stop(): Promise<void>;
}

/** All state that belongs to one device id. */
export interface Session extends SessionCore {
  sync: Sync;
  /** Stops sync, the outbox, requests and cache persistence, and empties the query cache in memory. */
  close(): Promise<void>;
}
