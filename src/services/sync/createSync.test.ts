import { AppState } from 'react-native';

import { buildAlert, buildShoppingItem, WAREHOUSE_ID } from '../../../dev/testing/builders';
import { createTestPlatform, TEST_DEVICE_ID } from '../../../dev/testing/createTestPlatform';
import { openSession } from '../../../dev/testing/renderService';
import { runBackgroundSync } from '../backgroundSync';

import { ALERT_BURST_WINDOW_MS, RETRY_INTERVAL_MS } from './createSync';

const WRITE = { type: 'updateDevice', recordId: 'device', body: { pushEnabled: false } };

async function startSync(options?) {
  const platform = createTestPlatform(options);
  const session = await openSession(platform);
  jest.useFakeTimers();
  session.sync.start();
  await jest.advanceTimersByTimeAsync(0);
  return { platform, api: platform.api, session };
}

async function startSyncWithFailedWrite() {
  const { platform, api, session } = await startSync();
  api.isOffline = true;
  await session.outbox.enqueue(WRITE);
  await session.outbox.flush();
  api.isOffline = false;
  return { platform, api, session };
}

afterEach(() => jest.useRealTimers());

test.each([
  ['the network returns', (platform) => platform.setOffline(false), 0],
  ['the app returns to the foreground', (platform) => platform.setAppState('active'), 0],
  ['no event arrives', () => undefined, RETRY_INTERVAL_MS],
])('a failed write is sent when %s', async (_name, emitEvent, elapsedMs) => {
  const { platform, api } = await startSyncWithFailedWrite();

  emitEvent(platform);
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(api.records.device.pushEnabled).toBe(false);
});

test('the inbox catches up after an outage that had no event', async () => {
  const { api, session } = await startSyncWithFailedWrite();
  api.records.alerts.push(buildAlert());

  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS + 1);

  expect(session.queryClient.getQueryData(['alerts']).pages[0].items).toHaveLength(1);
});

test('one unreachable route does not cause a request loop', async () => {
  const { platform, api } = await startSync();
  api.addFault('GET /shopping', { status: 503 }, 100);

  platform.setAppState('active');
  await jest.advanceTimersByTimeAsync(3 * RETRY_INTERVAL_MS);

  expect(api.getRequests('GET /shopping').length).toBeLessThan(12);
});

test('a write that the background task sent is not sent again on foreground', async () => {
  const { platform, api } = await startSyncWithFailedWrite();
  await runBackgroundSync(platform);
  const requestCount = api.getRequests('PUT /me').length;

  platform.setAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(api.getRequests('PUT /me')).toHaveLength(requestCount);
});

test('lists that no screen has shown are cached for an offline start', async () => {
  const { platform, session } = await startSync({ records: { shoppingItems: [buildShoppingItem()] } });
  await session.close();
  platform.setOffline(true);

  const { queryClient } = await openSession(platform);

  expect(queryClient.getQueryData(['shopping'])).toHaveLength(1);
});

test('a burst of pushed alerts becomes one notification', async () => {
  const { platform } = await startSync({ permissions: { notifications: 'granted' } });
  await jest.advanceTimersByTimeAsync(ALERT_BURST_WINDOW_MS);

  [buildAlert(), buildAlert()].forEach(platform.pushAlert);
  await jest.advanceTimersByTimeAsync(3 * ALERT_BURST_WINDOW_MS);

  expect(platform.notifications.showNotification.mock.calls).toMatchObject([[{ title: '2 new alerts' }]]);
});

test('starting registers for alerts, feed events and background runs', async () => {
  const { platform } = await startSync();

  expect(platform.pushGateway.register).toHaveBeenCalledWith(TEST_DEVICE_ID);
  expect(platform.liveConnection.viewWarehouse).toHaveBeenCalledWith(WAREHOUSE_ID);
  expect(platform.backgroundTask.registerTask).toHaveBeenCalled();
});

test('the socket follows a change of home warehouse', async () => {
  const { platform, session } = await startSync();

  session.stores.preferences.setState({ homeWarehouseId: 'other' });

  expect(platform.liveConnection.viewWarehouse).toHaveBeenLastCalledWith('other');
});

test('no request is made after sync stops', async () => {
  const { platform, api, session } = await startSyncWithFailedWrite();
  await session.sync.stop();
  const requestCount = api.getRequests().length;

  platform.setAppState('active');
  await jest.advanceTimersByTimeAsync(10 * RETRY_INTERVAL_MS);

  expect(api.getRequests()).toHaveLength(requestCount);
});

test('an alert received in the background is shown without waiting for a timer', async () => {
  const { platform } = await startSync({ permissions: { notifications: 'granted' } });
  const originalState = AppState.currentState;
  AppState.currentState = 'background';

  platform.pushAlert(buildAlert());
  await jest.advanceTimersByTimeAsync(0);
  AppState.currentState = originalState;

  expect(platform.notifications.showNotification).toHaveBeenCalledTimes(1);
});
