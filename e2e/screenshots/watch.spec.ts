import type { Page } from '@playwright/test';

import { captureScreen, createItemNumber, expect, test } from '../support';
import { pressButton } from '../support/scanning';
import { waitForSheet } from '../support/sheets';

async function openForm(page: Page): Promise<void> {
  await pressButton(page, 'Add by item number');
  await waitForSheet(page);
}

async function submitWatch(page: Page, description: string): Promise<void> {
  await openForm(page);
  await page.getByLabel('Item number', { exact: true }).fill(createItemNumber());
  await page.getByLabel('Description').fill(description);
  await pressButton(page, 'Watch this item');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('watch list and its form', async ({ app, page }) => {
  await app.openAsSampleDevice({ path: '/lists/watch' });
  await expect(page.getByText('Watching').first()).toBeVisible();
  await captureScreen(page, 'watch');

  const [deal] = await app.api.listDeals(await app.api.getWarehouse(2101));
  await openForm(page);
  await page.getByLabel('Item number', { exact: true }).fill(deal.itemNumber);
  await expect(page.getByText('Found in the price history.')).toBeVisible();
  await captureScreen(page, 'watch-form');
});

test('watch list loading and empty, and form errors', async ({ app, page, warehouse }) => {
  const restore = await app.network.stallRequests('GET /watch');
  await app.open({ home: warehouse, path: '/lists/watch' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'watch-loading');

  await restore();
  await app.restart('/lists/watch');
  await expect(page.getByText('Nothing on watch')).toBeVisible();
  await captureScreen(page, 'watch-empty');

  await openForm(page);
  await page.getByLabel('Price now').fill('1.234');
  await pressButton(page, 'Watch this item');
  await expect(page.getByText('Enter up to 8 digits.')).toBeVisible();
  await captureScreen(page, 'watch-form-errors');
});

test('watch list error', async ({ app, page, warehouse }) => {
  await app.network.failRequests('GET /watch');
  await app.open({ home: warehouse, path: '/lists/watch' });
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'watch-error');
});

test('expired, rejected and pending watches', async ({ app, page, server, warehouse }) => {
  const watch = await app.api.watchItem(warehouse, {
    itemNumber: '87654321',
    description: 'Six-piece modular leather power reclining sectional with storage console, walnut',
    lastPrice: '9999.97',
  });
  await server.runSql(
    "UPDATE watches SET is_expired = true, created_at = now() - interval '95 days' WHERE id = $1",
    [watch.id],
  );
  await app.open({ home: warehouse, path: '/lists/watch' });
  await expect(page.getByText('Expired')).toBeVisible();
  await captureScreen(page, 'watch-expired');

  const restore = await app.network.rejectRequests('POST /watch', { errors: { description: ['Invalid.'] } });
  await submitWatch(page, 'Garden hose');
  await expect(page.getByText('Needs attention')).toBeVisible();
  await restore();
  await app.network.goOffline();
  await submitWatch(page, 'Camping stove');
  await expect(page.getByText('Added to your watch list')).toBeHidden();
  await captureScreen(page, 'watch-unsent');

  await pressButton(page, 'Edit');
  await expect(page.getByText("This wasn't accepted.")).toBeVisible();
  await captureScreen(page, 'watch-form-rejected');
});
