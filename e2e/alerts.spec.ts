import type { Page } from '@playwright/test';

import { createItemNumber, expect, test } from './support';
import { pressButton, scanTag } from './support/scanning';

/** Fills with the payloads that the fake push gateway or the fake notification adapter logs. */
function collectPayloads(page: Page, prefix: '[push]' | '[notification]'): Record<string, string>[] {
  const payloads = [];
  page.on('console', (message) => {
    if (message.text().startsWith(prefix)) payloads.push(JSON.parse(message.text().slice(prefix.length)));
  });
  return payloads;
}

/** The app sends view_warehouse once the server has accepted its socket. Call this before the app opens. */
async function waitForSocket(page: Page): Promise<void> {
  const socket = await page.waitForEvent('websocket', { timeout: 60_000 });
  await socket.waitForEvent('framesent', ({ payload }) => payload.includes('view_warehouse'));
}

test('a subscriber gets a push and an inbox alert for a deal that another device posts', async ({
  app,
  page,
  secondApp,
  warehouse,
}) => {
  const pushes = collectPayloads(page, '[push]');
  await Promise.all([waitForSocket(page), app.open({ home: warehouse })]);
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: /^Lakeview/ }).click();
  await expect
    .poll(() => app.api.sendRequest('GET', '/me'))
    .toMatchObject({ subscribedWarehouseIds: [warehouse.id] });
  await pressButton(page, 'Back');

  await secondApp.open({ home: warehouse });
  await scanTag(secondApp.page);
  await pressButton(secondApp.page, 'Publish to Lakeview');

  await expect
    .poll(() => pushes, { timeout: 60_000 })
    .toMatchObject([{ type: 'new_deal', title: 'New deal at Lakeview' }]);
  await pressButton(page, 'Alerts, 1 unread');
  await expect(page.getByRole('button', { name: /^Unread\. New deal at Lakeview.*\$14\.97/ })).toBeVisible();
});

test('a watched asterisk item is triggered and alerted when it is posted at a clearance price', async ({
  app,
  page,
  warehouse,
  contributor,
}) => {
  const itemNumber = createItemNumber();
  await app.open({ home: warehouse, path: '/lists/watch' });
  await expect(page.getByText('Nothing on watch')).toBeVisible();
  await pressButton(page, 'Add by item number');
  await page.getByLabel('Item number', { exact: true }).fill(itemNumber);
  await page.getByLabel('Price now').fill('29.99');
  await page.getByLabel('Description').fill('Wool blanket');
  await page.getByRole('radio', { name: 'Clearance price' }).click();
  await pressButton(page, 'Watch this item');
  await expect(page.getByText('Watching', { exact: true })).toBeVisible();

  await contributor.postDeal(warehouse, { itemNumber, price: '24.97', hasAsterisk: true });

  await expect(page.getByText('On clearance', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Wool blanket.*\$24\.97/ })).toBeVisible();
  await pressButton(page, 'Alerts, 1 unread');
  await expect(page.getByText('Wool blanket is now $24.97, down from $29.99.')).toBeVisible();
  expect(await app.api.listAlerts()).toMatchObject([{ type: 'clearance' }]);
});

test('a notification tap from a cold start opens its deal above the feed', async ({
  app,
  page,
  warehouse,
  contributor,
}) => {
  const notifications = collectPayloads(page, '[notification]');
  await app.api.updateDevice({ subscribedWarehouseIds: [warehouse.id] });
  await Promise.all([waitForSocket(page), app.open({ home: warehouse })]);
  await contributor.postDeal(warehouse, { description: 'Oak chair' });
  await expect.poll(() => notifications).toHaveLength(1);

  await app.updateSettings({ notificationUrl: notifications[0].url });
  await app.restart();

  await expect(page.getByRole('heading', { name: 'Oak chair' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
});

test('a notification tap in the open app opens its deal', async ({ app, page, warehouse, contributor }) => {
  await app.api.updateDevice({ subscribedWarehouseIds: [warehouse.id] });
  await Promise.all([waitForSocket(page), app.open({ home: warehouse, showControls: true })]);
  await contributor.postDeal(warehouse, { description: 'Oak chair' });

  await pressButton(page, 'Notification: New deal at Lakeview');

  await expect(page.getByRole('heading', { name: 'Oak chair' })).toBeVisible();
});

test('an alert for a removed post says that the post is gone', async ({
  app,
  page,
  warehouse,
  contributor,
}) => {
  await app.api.updateDevice({ subscribedWarehouseIds: [warehouse.id] });
  const deal = await contributor.postDeal(warehouse);
  await expect.poll(() => app.api.listAlerts()).toHaveLength(1);
  await contributor.sendRequest('DELETE', `/deals/${deal.id}`);
  app.network.allowFailure('GET /deals/*');
  await app.open({ home: warehouse, path: '/alerts' });

  await pressButton(page, /New deal at Lakeview/);

  await expect(page.getByText('This post was removed')).toBeVisible();
});
