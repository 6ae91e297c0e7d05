import type { Page } from '@playwright/test';

import { captureScreen, createItemNumber, expect, getDateDaysAgo, test } from '../support';
import { scanTag } from '../support/scanning';

const LONG_DESCRIPTION = 'Modular outdoor sectional sofa set with fire table and all-weather covers, 12 pc';

function scrollToText(page: Page, text: string): Promise<void> {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('deal', async ({ app, page, server, contributor }) => {
  const deals = await contributor.listDeals(await server.getSampleWarehouse('seattle'));
  const deal = deals.find(({ description }) => /vacuum/i.test(description))!;
  await app.openAsSampleDevice({ path: `/deal/${deal.id}` });
  await expect(page.getByRole('img', { name: /^Price history/ })).toBeVisible();
  await captureScreen(page, 'deal');
  await captureScreen(page, 'deal-history', { prepare: () => scrollToText(page, 'Price history') });

  await page.getByRole('button', { name: 'See all' }).click();
  await captureScreen(page, 'deal-history-list', { prepare: () => scrollToText(page, 'Price history') });
});

test('deal sheets and photo', async ({ app, page, warehouse, contributor }) => {
  const deal = await contributor.postDeal(warehouse);
  await app.open({ home: warehouse, path: `/deal/${deal.id}` });
  await page.getByRole('button', { name: 'Share' }).click();
  await captureScreen(page, 'deal-share');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await captureScreen(page, 'deal-report');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Enlarge the photo' }).click();
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await captureScreen(page, 'photo-viewer');
});

test('own deal with extreme values and a missing photo', async ({ app, page, warehouse }) => {
  const fields = { description: LONG_DESCRIPTION, price: '9999.97', wasPrice: '9999.99', hasAsterisk: true };
  const itemNumber = createItemNumber();
  for (const [index, price] of ['9999.00', '4999.97', '8999.97'].entries()) {
    await app.api.postDeal(warehouse, {
      itemNumber,
      price,
      capturedAt: `${getDateDaysAgo(30 - index * 10)}T20:00:00Z`,
    });
  }
  const deal = await app.api.postDeal(warehouse, { ...fields, itemNumber });
  await app.network.failRequests('GET /media/*', 404);
  await app.network.failRequests('GET /media/*/*', 404);
  await app.open({ home: warehouse, path: `/deal/${deal.id}` });
  await expect(page.getByRole('heading', { name: LONG_DESCRIPTION })).toBeVisible();
  await captureScreen(page, 'deal-missing-photo');

  await page.getByRole('button', { name: 'Still here' }).click();
  await expect(page.getByText(/^Thanks/)).toBeHidden();
  await captureScreen(page, 'deal-extreme', { prepare: () => scrollToText(page, 'Confirmed') });
  await captureScreen(page, 'deal-own', { prepare: () => scrollToText(page, 'Remove my post') });

  await page.getByRole('button', { name: 'Enlarge the photo' }).click();
  await expect(page.getByText("The photo didn't load")).toBeVisible();
  await captureScreen(page, 'photo-viewer-error');
});

test('deal that left the feed', async ({ app, page, server, warehouse, contributor }) => {
  const deal = await contributor.postDeal(warehouse, { wasPrice: '24.99' });
  const path = `/deal/${deal.id}`;
  await server.runSql("UPDATE deals SET status = 'sold_out' WHERE id = $1", [deal.id]);
  await app.open({ home: warehouse, path });
  await expect(page.getByText('This one looks gone')).toBeVisible();
  await captureScreen(page, 'deal-sold-out');

  await contributor.postDeal(warehouse, { itemNumber: deal.itemNumber, price: '9.97' });
  await app.restart(path);
  await expect(page.getByText("There's a newer post")).toBeVisible();
  await captureScreen(page, 'deal-superseded');

  app.network.allowFailure('GET /deals/*');
  await contributor.sendRequest('DELETE', `/deals/${deal.id}`);
  await app.restart(path);
  await expect(page.getByText('This post was removed')).toBeVisible();
  await captureScreen(page, 'deal-removed');
});

test('deal that does not load', async ({ app, page, server, warehouse, contributor }) => {
  const path = `/deal/${(await contributor.postDeal(await server.createWarehouse())).id}`;
  const restoreRequests = await app.network.stallRequests('GET /deals/*');
  await app.open({ home: warehouse, path });
  await expect(page.getByRole('heading', { name: 'Deal' })).toBeVisible();
  await captureScreen(page, 'deal-loading');

  await restoreRequests();
  await app.network.failRequests('GET /deals/*', 500);
  await app.restart(path);
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'deal-error');
});

test('deal offline', async ({ app, page, warehouse, contributor }) => {
  await contributor.postDeal(warehouse, { description: 'Storage basket' });
  await app.open({ home: warehouse });
  await expect(page.getByText('Storage basket')).toBeVisible();
  await app.network.goOffline();
  await page.getByText('Storage basket').click();
  await expect(page.getByText("The price history couldn't be loaded.")).toBeVisible();
  await captureScreen(page, 'deal-offline');
});

test('deal that has not been sent', async ({ app, page, warehouse }) => {
  const restoreRequests = await app.network.failRequests('POST /deals', 503);
  await app.open({ home: warehouse });
  await scanTag(page);
  await page.getByRole('button', { name: 'Publish to Lakeview' }).click();
  await page.getByTestId('deal-card').click();
  await expect(page.getByText('Waiting to be posted')).toBeVisible();
  await captureScreen(page, 'deal-pending');

  await app.network.goOffline();
  await restoreRequests();
  await app.network.rejectRequests('POST /deals', { status: 422, errors: { price: ['Invalid.'] } });
  await app.network.goOnline();
  await expect(page.getByText("This couldn't be posted")).toBeVisible();
  await captureScreen(page, 'deal-rejected');
});
