import { act, waitFor } from '@testing-library/react-native';

import {
  buildAlert,
  buildDroppedLine,
  buildReceipt,
  getTimestampMinutesAgo,
} from '../../dev/testing/builders';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { renderService } from '../../dev/testing/renderService';

import { useAlertActions, useAlerts, useUnreadAlertCount } from './alerts';
import { getRefundTotals, useReceipts } from './receipts';

async function renderInbox(alerts) {
  const platform = createTestPlatform({ records: { alerts } });
  const { result, session } = await renderService(platform, () => ({
    inbox: useAlerts(),
    unreadCount: useUnreadAlertCount(),
    totals: getRefundTotals(useReceipts().data?.flatMap(({ lines }) => lines) ?? []),
    ...useAlertActions(),
  }));
  await waitFor(() => expect(result.current.inbox.status).toBe('ready'));
  return { platform, result, session };
}

const buildAlerts = (length) => Array.from({ length }, () => buildAlert());

test('a pushed alert lands in the inbox once, also when it is delivered twice', async () => {
  const { platform, result } = await renderInbox([]);
  const alert = buildAlert();

  await act(() => [alert, alert].forEach(platform.pushAlert));

  await waitFor(() => expect(result.current).toMatchObject({ inbox: { data: [alert] }, unreadCount: 1 }));
});

test('a price drop alert refreshes the receipts', async () => {
  const { platform, result } = await renderInbox([]);
  platform.api.records.receipts.push(buildReceipt({ lines: [buildDroppedLine()] }));

  await act(() => platform.pushAlert(buildAlert({ type: 'price_drop', refType: 'receipt' })));

  await waitFor(() => expect(result.current.totals.claimableTotal).toBe(303));
});

test.each([
  ['the socket reconnects', (platform) => platform.emitSocketConnect()],
  ['the app returns to the foreground', (platform) => platform.setAppState('active')],
  ['the network returns', (platform) => platform.setOffline(false)],
])('the inbox catches up when %s', async (_name, emitEvent) => {
  const { platform, result } = await renderInbox([]);
  platform.api.records.alerts.push(buildAlert());

  await act(() => emitEvent(platform));

  await waitFor(() => expect(result.current.inbox.data).toHaveLength(1));
});

test('reading an alert lowers the unread count by one, before and after it is sent', async () => {
  const { platform, result, session } = await renderInbox(buildAlerts(30));
  platform.api.addFault('PATCH /alerts/:id', 'stall');

  await act(() => result.current.markAlertRead(result.current.inbox.data[0].id));
  const pendingCount = result.current.unreadCount;
  platform.api.clearFaults();
  await act(() => session.outbox.flush());

  expect([pendingCount, result.current.unreadCount]).toEqual([29, 29]);
});

test('marking all read offline includes pages that are not loaded', async () => {
  const { platform, result } = await renderInbox(buildAlerts(30));
  await act(() => platform.setOffline(true));

  await act(() => result.current.markAllAlertsRead());

  expect(result.current.unreadCount).toBe(0);
});

test('marking all read offline leaves a later alert unread', async () => {
  const { platform, result, session } = await renderInbox(buildAlerts(2));
  await act(() => platform.setOffline(true));
  await act(() => result.current.markAllAlertsRead());
  platform.api.records.alerts.unshift(buildAlert({ createdAt: getTimestampMinutesAgo(0) }));

  await act(() => platform.setOffline(false));
  await act(() => session.outbox.flush());

  await waitFor(() =>
    expect(result.current.inbox.data.map((alert) => alert.read)).toEqual([false, true, true]),
  );
});
