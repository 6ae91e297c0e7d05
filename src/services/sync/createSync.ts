import { InfiniteQueryObserver, type Query, QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getHealth } from '@/api/generated';
import { zAlert } from '@/api/generated/zod.gen';
import type { Unsubscribe } from '@/platform/types';
import { createSerialQueue } from '@/stores/serialQueue';

import { syncReceiptMedia } from '../cache/offlineMedia';
import {
  getAlertsQuery,
  getDeviceQuery,
  getReceiptsQuery,
  getShoppingQuery,
  getWarehousesQuery,
  getWatchesQuery,
} from '../cache/queries';
import { updateQuery } from '../cache/updateQuery';
import { addAlertToInbox } from '../overlays/alerts';
import type { SessionCore, Sync } from '../session/types';

import { notifyNewAlerts } from './alertNotifications';
import { applyFeedChanges } from './feedChanges';

export const RETRY_INTERVAL_MS = 5_000;
export const ALERT_BURST_WINDOW_MS = 1_000;
export const FEED_CHANGE_WINDOW_MS = 300;

/** One run of sync, from `start` to `stop`. */
interface SyncRun {
  session: SessionCore;
  signal: AbortSignal;
  /** Starts `task`, logs its failure, and lets `stop` wait for it. */
  startTask(name: string, task: () => Promise<unknown>): void;
}

/** Calls `callback` once, `delayMs` after the first of any number of `schedule` calls. */
function createBatchTimer(delayMs: number, callback: () => void): { schedule(): void; cancel: Unsubscribe } {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule() {
      timer ??= setTimeout(() => {
        timer = undefined;
        callback();
      }, delayMs);
    },
    cancel: () => clearTimeout(timer),
  };
}

/** Keeps the shopper's records cached for offline use, whether or not a screen shows them. */
function observeRecords({ session, signal, startTask }: SyncRun): Unsubscribe[] {
  const { api, queryClient, stores } = session;
  const runSerially = createSerialQueue();
  const onChange = (): void => undefined;
  return [
    new QueryObserver(queryClient, getWarehousesQuery(api)).subscribe(onChange),
    new QueryObserver(queryClient, getShoppingQuery(api)).subscribe(onChange),
    new QueryObserver(queryClient, getWatchesQuery(api)).subscribe(onChange),
    new QueryObserver(queryClient, getDeviceQuery(api)).subscribe(({ data }) => {
      if (data?.homeWarehouseId && stores.preferences.getState().homeWarehouseId === null) {
        stores.preferences.setState({ homeWarehouseId: data.homeWarehouseId });
      }
    }),
    new QueryObserver(queryClient, getReceiptsQuery(api)).subscribe(({ isSuccess, isFetching }) => {
      if (!isSuccess || isFetching) return;
      startTask('Storing receipt photos', () => runSerially(() => syncReceiptMedia(session, signal)));
    }),
  ];
}

function receiveAlerts({ session, startTask }: SyncRun): Unsubscribe[] {
  const { api, queryClient, platform } = session;
  const alertsQuery = getAlertsQuery(api);
  const showNotification = (): void => startTask('Showing a notification', () => notifyNewAlerts(session));
  const burstTimer = createBatchTimer(ALERT_BURST_WINDOW_MS, showNotification);
  return [
    burstTimer.cancel,
    new InfiniteQueryObserver(queryClient, alertsQuery).subscribe(() => {
      // Android stops timers in the background, while the socket still delivers alerts.
      if (AppState.currentState === 'background') showNotification();
      else burstTimer.schedule();
    }),
    platform.pushGateway.onReceive((payload) => {
      const alert = zAlert.safeParse(payload).data;
      // An invalid payload still signals that the server has a new alert.
      if (!alert) return void queryClient.invalidateQueries({ queryKey: alertsQuery.queryKey });
      updateQuery(queryClient, alertsQuery.queryKey, (inbox) => addAlertToInbox(inbox, alert));
      if (alert.type === 'new_deal') return;
      void queryClient.invalidateQueries({
        queryKey: [alert.refType === 'receipt' ? 'receipts' : 'watches'],
      });
    }),
  ];
}

function receiveFeedChanges({ session, startTask }: SyncRun): Unsubscribe[] {
  const { liveConnection } = session.platform;
  const { preferences } = session.stores;
  const changedDealIds = new Set<string>();
  const batchTimer = createBatchTimer(FEED_CHANGE_WINDOW_MS, () => {
    const dealIds = [...changedDealIds];
    changedDealIds.clear();
    startTask('Updating the feed', () => applyFeedChanges(session, dealIds));
  });

  const { homeWarehouseId } = preferences.getState();
  if (homeWarehouseId) liveConnection.viewWarehouse(homeWarehouseId);
  return [
    batchTimer.cancel,
    preferences.subscribe((state, previousState) => {
      if (state.homeWarehouseId && state.homeWarehouseId !== previousState.homeWarehouseId) {
        liveConnection.viewWarehouse(state.homeWarehouseId);
      }
    }),
    liveConnection.onFeedChange(({ dealId }) => {
      changedDealIds.add(dealId);
      batchTimer.schedule();
    }),
  ];
}

/** Sends queued writes and refetches after each event that suggests the server is reachable again. */
function recoverFromOutages({ session, signal, startTask }: SyncRun): Unsubscribe[] {
  const { api, cachePersistence, outbox, platform, queryClient, stores } = session;

  // The list of all warehouses is large and changes slowly.
  const mayBeOutdated = (query: Query): boolean => query.queryKey[0] !== 'warehouses' || query.isStale();

  function syncWithServer(predicate = mayBeOutdated): void {
    void outbox.flush({ ignoreBackoff: true });
    void queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
  }

  async function resumeFromBackground(): Promise<void> {
    if (outbox.store.getState().entries.length > 0) {
      // The background task may have sent these entries and stored their records.
      await cachePersistence.restore();
      await outbox.reloadEntries();
    }
    syncWithServer();
  }

  // The system can miss a reconnect, and says nothing when the server comes back.
  const retryTimer = setInterval(() => {
    if (!stores.connection.getState().isOffline) return void outbox.flush();
    // A failed probe leaves `isOffline` set, so the next interval probes again.
    getHealth({ client: api.client, signal, timeout: RETRY_INTERVAL_MS }).then(
      () => syncWithServer(),
      () => undefined,
    );
  }, RETRY_INTERVAL_MS);

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') startTask('Resuming from the background', resumeFromBackground);
  });

  return [
    () => clearInterval(retryTimer),
    () => appStateSubscription.remove(),
    platform.network.onChange((isOnline) => {
      if (isOnline) syncWithServer();
      else stores.connection.setState({ isOffline: true });
    }),
    // Events sent while the socket was down are not replayed.
    platform.liveConnection.onConnect(() => syncWithServer()),
    stores.connection.subscribe(({ isOffline }, previousState) => {
      // Refetching successful queries too would loop while one route is unreachable and another is not.
      if (previousState.isOffline && !isOffline) syncWithServer((query) => query.state.status === 'error');
    }),
  ];
}

function startRun(session: SessionCore): () => Promise<void> {
  const { deviceId, outbox, platform } = session;
  const abortController = new AbortController();
  const runningTasks = new Set<Promise<unknown>>();

  function startTask(name: string, task: () => Promise<unknown>): void {
    const promise = task()
      .catch((error: unknown) => console.warn(`${name} failed.`, error))
      .finally(() => runningTasks.delete(promise));
    runningTasks.add(promise);
  }

  const run = { session, signal: abortController.signal, startTask };
  const subscriptions = [observeRecords, receiveAlerts, receiveFeedChanges, recoverFromOutages].flatMap(
    (subscribe) => subscribe(run),
  );
  platform.liveConnection.connect(deviceId);
  startTask('Registering for alerts', () => platform.pushGateway.register(deviceId));
  startTask('Registering the background task', () => platform.backgroundTask.registerTask());
  startTask('Deleting orphaned photos', outbox.deleteOrphanedPhotos);
  void outbox.flush({ ignoreBackoff: true });

  return async () => {
    abortController.abort();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    platform.liveConnection.disconnect();
    await Promise.all(runningTasks);
  };
}

export function createSync(session: SessionCore): Sync {
  let stopRun: (() => Promise<void>) | null = null;
  return {
    start() {
      stopRun ??= startRun(session);
    },
    async stop() {
      const stopped = stopRun?.();
      stopRun = null;
      await stopped;
    },
  };
}
