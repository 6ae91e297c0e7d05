import { randomUUID } from 'node:crypto';

import { buildAlert, getTimestampMinutesAgo } from '../../dev/testing/builders';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { openSession } from '../../dev/testing/renderService';

import { runBackgroundSync } from './backgroundSync';

function createPlatform(alerts, { device = {}, permission = 'granted' } = {}) {
  return createTestPlatform({ records: { alerts, device }, permissions: { notifications: permission } });
}

const getNotifications = (platform) => platform.notifications.showNotification.mock.calls.flat();
const REF_ID = randomUUID();

test.each([
  ['deal', `tagdrop://deal/${REF_ID}`],
  ['receipt', `tagdrop://receipt/${REF_ID}`],
  ['watch', 'tagdrop://lists/watch'],
])('the notification of a %s alert links to %s', async (refType, url) => {
  const alert = buildAlert({ refType, refId: REF_ID });
  const platform = createPlatform([alert]);

  await runBackgroundSync(platform);

  expect(getNotifications(platform)).toEqual([{ id: alert.id, title: alert.title, body: alert.body, url }]);
});

test.each([3, 45])('%i new alerts become one summary', async (length) => {
  const platform = createPlatform(Array.from({ length }, () => buildAlert()));

  await runBackgroundSync(platform);

  expect(getNotifications(platform)).toMatchObject([
    {
      title: `${length} new alerts`,
      body: `New deal at Seattle and ${length - 1} more`,
      url: 'tagdrop://alerts',
    },
  ]);
});

test('an alert is notified once across runs, also simultaneous ones', async () => {
  const platform = createPlatform([buildAlert()]);
  await openSession(platform);

  await Promise.all([runBackgroundSync(platform), runBackgroundSync(platform)]);
  await runBackgroundSync(platform);

  expect(getNotifications(platform)).toHaveLength(1);
});

test.each([
  ['is read', { read: true }, {}],
  ['is 8 days old', { createdAt: getTimestampMinutesAgo(8 * 24 * 60) }, {}],
  ['arrives without permission', {}, { permission: 'denied' }],
  ['arrives with pushEnabled off', {}, { device: { pushEnabled: false } }],
])('an alert that %s is not notified', async (_name, overrides, options) => {
  const platform = createPlatform([buildAlert(overrides)], options);

  await runBackgroundSync(platform);

  expect(getNotifications(platform)).toEqual([]);
});

test('granting permission does not replay earlier alerts', async () => {
  const platform = createPlatform([buildAlert()], { permission: 'denied' });
  await runBackgroundSync(platform);
  platform.permissions.notifications = 'granted';

  await runBackgroundSync(platform);

  expect(getNotifications(platform)).toEqual([]);
});

test('queued writes are sent', async () => {
  const platform = createPlatform([]);
  const session = await openSession(platform);
  platform.api.addFault('PUT /me', 'network', 1);
  await session.outbox.enqueue({ type: 'updateDevice', recordId: 'device', body: { pushEnabled: false } });
  await session.outbox.flush();

  await runBackgroundSync(platform);

  expect(platform.api.records.device.pushEnabled).toBe(false);
});

test('no device id is created before the first launch', async () => {
  const platform = createTestPlatform({ isFirstLaunch: true });

  await runBackgroundSync(platform);

  expect(await platform.secureStorage.getItem('deviceId')).toBeNull();
});

test('the task fails when the server is unreachable', async () => {
  const platform = createPlatform([]);
  platform.setOffline(true);

  await expect(runBackgroundSync(platform)).rejects.toMatchObject({ kind: 'network' });
});
