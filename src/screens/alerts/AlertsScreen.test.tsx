import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAlert, buildDeal, buildReceipt, buildWatch } from '../../../dev/testing/builders';
import { createTestPlatform, type TestPlatformOptions } from '../../../dev/testing/createTestPlatform';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';

async function renderInbox(
  records: TestPlatformOptions['records'] = { alerts: [buildAlert()] },
  permissions: TestPlatformOptions['permissions'] = { notifications: 'granted' },
) {
  const platform = await renderApp(createTestPlatform({ records, permissions }), 'alerts');
  await screen.findByText(/unread|All caught up|No alerts yet/);
  return platform;
}

test('only an unread alert is marked', async () => {
  await renderInbox({ alerts: [buildAlert({ title: 'Newer' }), buildAlert({ title: 'Older', read: true })] });

  expect(screen.getByRole('button', { name: /^Unread\. Newer/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Older\./ })).toBeOnTheScreen();
});

test('Mark all read clears the unread count', async () => {
  const { api } = await renderInbox({ alerts: [buildAlert(), buildAlert()] });

  await pressButton('Mark all read');

  await screen.findByText('All caught up');
  await waitFor(() => expect(api.records.alerts).toMatchObject([{ read: true }, { read: true }]));
});

test('opening an alert marks only that alert read', async () => {
  const { api } = await renderInbox({ alerts: [buildAlert({ title: 'Opened' }), buildAlert()] });

  await pressButton(/Opened/);

  await waitFor(() => expect(api.records.alerts).toMatchObject([{ read: true }, { read: false }]));
});

test.each([
  ['deal', 'deals', buildDeal({ description: 'Oak chair' }), 'Oak chair'],
  ['receipt', 'receipts', buildReceipt(), 'Olive Oil'],
  ['watch', 'watches', buildWatch(), 'Stand Mixer'],
] as const)('an alert opens its %s', async (refType, collection, record, expectedText) => {
  await renderInbox({ [collection]: [record], alerts: [buildAlert({ refType, refId: record.id })] });

  await pressButton(/New deal at Seattle/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a notification tap opens its record through the adapter', async () => {
  const deal = buildDeal({ description: 'Oak chair' });
  const platform = await renderInbox({ deals: [deal] });

  await act(() => platform.openNotification(`tagdrop://deal/${deal.id}`));

  expect(await screen.findByRole('heading', { name: 'Oak chair' })).toBeOnTheScreen();
});

test('a pushed alert appears in the open inbox', async () => {
  const platform = await renderInbox();

  await act(() => platform.pushAlert(buildAlert({ title: 'Just posted' })));

  expect(await screen.findByText('Just posted')).toBeOnTheScreen();
});

test('reaching the end requests the next page', async () => {
  const { api } = await renderInbox({ alerts: Array.from({ length: 25 }, () => buildAlert()) });

  await fireEvent(screen.getByTestId('inbox'), 'endReached');

  await waitFor(() =>
    expect(api.getRequests('GET /alerts').some(({ query }) => query.has('cursor'))).toBe(true),
  );
});

test('the empty inbox leads to the subscriptions', async () => {
  await renderInbox({ alerts: [] });

  await pressButton('Choose warehouses');

  expect(await screen.findByText('New deal alerts')).toBeOnTheScreen();
});

test('Retry loads the inbox after an error', async () => {
  const platform = createTestPlatform({ records: { alerts: [buildAlert()] } });
  platform.api.addFault('GET /alerts', { status: 500 });
  await renderApp(platform, 'alerts');
  await screen.findByText("That didn't load");
  platform.api.clearFaults();

  await pressButton('Retry');

  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
});

test('offline, the cached alerts stay under a banner', async () => {
  const platform = await renderInbox();

  await act(() => platform.setOffline(true));

  expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
  expect(screen.getByText('New deal at Seattle')).toBeOnTheScreen();
});

describe('the notice that notifications are off', () => {
  test('goes away once the permission is granted', async () => {
    await renderInbox(undefined, { notifications: 'undetermined' });

    await pressButton('Turn on');

    await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
  });

  test('opens system settings for a blocked permission', async () => {
    const platform = await renderInbox(undefined, { notifications: 'blocked' });

    await pressButton('Open Settings');

    expect(platform.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('turns pushEnabled on', async () => {
    const { api } = await renderInbox({ device: { pushEnabled: false } });

    await pressButton('Turn on');

    await waitFor(() => expect(api.records.device.pushEnabled).toBe(true));
  });
});

test('opening a deal from a notification marks only its own alert as read', async () => {
  const deal = buildDeal();
  const alerts = [buildAlert({ refId: deal.id }), buildAlert()];

  const { api } = await renderApp(
    createTestPlatform({ records: { alerts, deals: [deal] } }),
    `deal/${deal.id}`,
  );

  await waitFor(() => expect(api.records.alerts.map(({ read }) => read)).toEqual([true, false]));
});
