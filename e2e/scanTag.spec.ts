import type { Page, Request } from '@playwright/test';

import type { Warehouse, WatchItem } from '@/api/generated';

import { expect, test } from './support';
import { listCardsInVisualOrder } from './support/feed';
import { pressButton, scanTag } from './support/scanning';
import type { ServerClient } from './support/serverClient';

const PUBLISH_LABEL = 'Publish to Lakeview';

test('a published scan tops the feed and raises the deal count by one', async ({
  app,
  page,
  warehouse,
  contributor,
}) => {
  await contributor.postDeal(warehouse, { description: 'Oak chair' });
  await app.open({ home: warehouse });
  await expect(page.getByText(/· 1 deal$/)).toBeVisible();
  await scanTag(page);

  await pressButton(page, PUBLISH_LABEL);

  await expect.poll(() => listCardsInVisualOrder(page)).toEqual(['Cast Iron Skillet 12 in', 'Oak chair']);
  await expect(page.getByText(/· 2 deals$/)).toBeVisible();
  await expect.poll(async () => (await contributor.getWarehouse(warehouse.number)).activeDealCount).toBe(2);
});

test('a price of 14.99 disables Publish and offers the watch list', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, samplePhoto: 'regular-tag' });

  await scanTag(page);

  await expect(page.getByLabel('Price', { exact: true })).toHaveValue('14.99');
  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Add to watch list' })).toBeEnabled();
});

test('a regular tag that is added to the watch list is watched for clearance', async ({
  app,
  page,
  warehouse,
}) => {
  await app.open({ home: warehouse, samplePhoto: 'asterisk-tag' });
  await scanTag(page);

  await pressButton(page, 'Add to watch list');

  await expect
    .poll(() => app.api.listItems<WatchItem>('/watch'))
    .toMatchObject([{ itemNumber: '1766204', kind: 'future_clearance', lastPrice: '29.99' }]);
});

function isDealPost(request: Request): boolean {
  return request.method() === 'POST' && request.url().endsWith('/deals');
}

/** The duplicate rule would merge a second post into the same deal, but that post would add an observation. */
async function expectSinglePost(page: Page, server: ServerClient, warehouse: Warehouse): Promise<void> {
  await expect(page.getByTestId('deal-card')).toHaveCount(1);
  await expect(page.getByTestId('deal-card')).not.toContainText('Pending');
  expect(
    await server.runSql('SELECT id FROM price_observations WHERE warehouse_id = $1', [warehouse.id]),
  ).toHaveLength(1);
  const selectPhotos =
    'SELECT photos.id FROM photos JOIN deals ON deals.posted_by = photos.device_id WHERE warehouse_id = $1';
  expect(await server.runSql(selectPhotos, [warehouse.id])).toHaveLength(1);
  const selectAlerts =
    'SELECT alerts.id FROM alerts JOIN deals ON deals.id = alerts.ref_id WHERE deals.warehouse_id = $1';
  await expect.poll(() => server.runSql(selectAlerts, [warehouse.id])).toHaveLength(1);
}

test.describe('exactly one deal, photo and subscriber alert exist', () => {
  test.beforeEach(async ({ app, page, warehouse, contributor }) => {
    await contributor.updateDevice({ subscribedWarehouseIds: [warehouse.id] });
    await app.open({ home: warehouse });
    await expect(page.getByText(/No deals posted here yet/)).toBeVisible();
  });

  test('when a scan that is pending in airplane mode reconnects', async ({
    app,
    page,
    server,
    warehouse,
  }) => {
    await app.network.goOffline();
    await scanTag(page);
    await pressButton(page, PUBLISH_LABEL);
    await expect(page.getByTestId('deal-card')).toContainText('Pending');

    await app.network.goOnline();

    await expectSinglePost(page, server, warehouse);
  });

  test('when the app restarts while the scan is pending', async ({ app, page, server, warehouse }) => {
    await app.network.goOffline();
    await scanTag(page);
    await pressButton(page, PUBLISH_LABEL);
    await expect(page.getByTestId('deal-card')).toContainText('Pending');

    await app.restart();
    await expect(page.getByTestId('deal-card')).toContainText('Pending');
    await app.network.goOnline();

    await expectSinglePost(page, server, warehouse);
  });

  test('when the response to the post is lost', async ({ app, page, server, warehouse }) => {
    const restoreResponses = await app.network.dropResponses('POST /deals');
    await scanTag(page);
    const failure = page.waitForEvent('requestfailed', isDealPost);
    await pressButton(page, PUBLISH_LABEL);
    await failure;
    expect(await app.api.listDeals(warehouse)).toHaveLength(1);

    const retry = page.waitForResponse((response) => isDealPost(response.request()));
    await restoreResponses();
    await retry;

    await expectSinglePost(page, server, warehouse);
  });

  test('when Publish is tapped twice', async ({ page, server, warehouse }) => {
    await scanTag(page);

    await page.getByRole('button', { name: PUBLISH_LABEL }).evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });

    await expectSinglePost(page, server, warehouse);
  });
});
