import type { Page } from '@playwright/test';

import type { Receipt } from '@/api/generated';

import { createItemNumber, expect, getDateDaysAgo, test } from './support';
import { pressButton } from './support/scanning';

const THROW = { itemNumber: '555', description: 'Fleece throw', paidPrice: '20.00' };
// A post needs four digits. The server strips the leading zero.
const THROW_DEAL = { itemNumber: '0555', description: 'Fleece throw', price: '16.97' };

function countStoredPhotos(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const requests = await (await caches.open('tagdrop-files')).keys();
    return requests.filter(({ url }) => url.includes('/media-')).length;
  });
}

function getPhotoWidth(page: Page, name: string): Promise<number> {
  return page
    .getByRole('button', { name })
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.naturalWidth);
}

test('a lower price within the claim window drops the line and raises one alert', async ({
  app,
  page,
  server,
  warehouse,
  contributor,
}) => {
  const receipt = await app.api.saveReceipt(warehouse, { daysAgo: 5, lines: [THROW] });
  await contributor.postDeal(warehouse, THROW_DEAL);

  await server.trackReceipts();

  await app.open({ home: warehouse, path: `/receipt/${receipt.id}` });
  await expect(page.getByRole('heading', { name: 'Price dropped' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Fleece throw/ })).toContainText('+$3.03');
  expect(await app.api.listAlerts()).toMatchObject([
    { type: 'price_drop', refId: receipt.id, body: expect.stringContaining('$3.03') },
  ]);
});

test('a 31-day-old receipt is expired and raises no alert', async ({
  app,
  page,
  server,
  warehouse,
  contributor,
}) => {
  const receipt = await app.api.saveReceipt(warehouse, { daysAgo: 31, lines: [THROW] });
  // capturedAt is inside the claim window, so only the expiry prevents a refund.
  await contributor.postDeal(warehouse, { ...THROW_DEAL, capturedAt: `${getDateDaysAgo(3)}T20:00:00Z` });

  await server.trackReceipts();

  await app.open({ home: warehouse, path: `/receipt/${receipt.id}` });
  await expect(page.getByRole('button', { name: /Fleece throw/ })).toContainText('Expired');
  expect(await app.api.listAlerts()).toEqual([]);
});

test('a drop appears on an open receipt without a refresh', async ({ app, page, warehouse, contributor }) => {
  const receipt = await app.api.saveReceipt(warehouse, { lines: [THROW] });
  await app.open({ home: warehouse, path: `/receipt/${receipt.id}` });
  await expect(page.getByText('No price reported yet')).toBeVisible();

  await contributor.postDeal(warehouse, THROW_DEAL);

  await expect(page.getByRole('button', { name: /Fleece throw/ })).toContainText('+$3.03', {
    timeout: 30_000,
  });
});

test('only the lines that the store accepted are claimed', async ({ app, page, warehouse, contributor }) => {
  const lamp = { itemNumber: createItemNumber(), description: 'Desk lamp', paidPrice: '39.99' };
  await app.api.saveReceipt(warehouse, { lines: [THROW, lamp] });
  await contributor.postDeal(warehouse, THROW_DEAL);
  await contributor.postDeal(warehouse, { itemNumber: lamp.itemNumber, price: '29.97' });
  await app.open({ home: warehouse, path: '/lists/receipts' });
  await pressButton(page, /2 price drops/);
  await pressButton(page, 'Show at the returns desk');

  await pressButton(page, 'Mark as claimed');
  await page.getByRole('checkbox', { name: /Desk lamp/ }).click();
  await pressButton(page, 'Mark $3.03 as claimed');

  await expect(page.getByText('On top of $3.03 already claimed')).toBeVisible();
  await expect
    .poll(() => app.api.listItems<Receipt>('/receipts'))
    .toMatchObject([{ lines: [{ status: 'claimed', claimedAmount: '3.03' }, { status: 'dropped' }] }]);
});

test('the returns desk shows its photos after a cold start offline', async ({
  app,
  page,
  warehouse,
  contributor,
}) => {
  await app.api.saveReceipt(warehouse, { lines: [THROW], imageUrl: await app.api.uploadPhoto() });
  await contributor.postDeal(warehouse, THROW_DEAL);
  await app.open({ home: warehouse, path: '/lists/receipts' });
  await expect(page.getByText('1 price drop')).toBeVisible();
  await expect.poll(() => countStoredPhotos(page)).toBe(2);

  await app.network.goOffline();
  await app.restart('/lists/receipts');
  await pressButton(page, /1 price drop/);
  await pressButton(page, 'Show at the returns desk');

  await expect.poll(() => getPhotoWidth(page, 'Receipt photo 1')).toBeGreaterThan(0);
  await expect.poll(() => getPhotoWidth(page, 'Shelf tag of Fleece throw')).toBeGreaterThan(0);
});
