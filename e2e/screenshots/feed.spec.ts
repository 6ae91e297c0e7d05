import { captureScreen, expect, test } from '../support';

test('feed and its sheets', async ({ app, page }) => {
  await app.openAsSampleDevice();
  await expect(page.getByText(/ready to claim/)).toBeVisible();
  await captureScreen(page, 'feed');

  await page.getByRole('button', { name: /^Filter and sort/ }).click();
  await page.getByRole('radio', { name: 'Biggest discount' }).click();
  await captureScreen(page, 'feed-filters');
  await page.getByLabel('Min price').fill('9000');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByText('No deals match your filters')).toBeVisible();
  await captureScreen(page, 'feed-no-match');

  await page.getByRole('button', { name: /switch warehouse/ }).click();
  await captureScreen(page, 'warehouse-switcher');
  await page.getByRole('button', { name: 'Find another warehouse' }).click();
  await expect(page.getByText('Near you')).toBeVisible();
  await captureScreen(page, 'warehouse-picker');
});

test('empty feed and the notification prompt', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, permissions: { notifications: undefined } });
  await expect(page.getByText(/No deals posted here yet/)).toBeVisible();
  await captureScreen(page, 'feed-empty');

  await page.getByRole('button', { name: 'Alert me to new deals here' }).click();
  await expect(page.getByText('Hear about it first')).toBeVisible();
  await captureScreen(page, 'notification-prompt');
});

test('feed loading', async ({ app, page, warehouse }) => {
  await app.network.stallRequests('GET /deals');
  await app.open({ home: warehouse });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'feed-loading');
});

test('feed error', async ({ app, page, warehouse }) => {
  await app.network.failRequests('GET /deals', 500);
  await app.open({ home: warehouse });
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'feed-error');
});

test('feed offline with extreme values and missing photos', async ({ app, page, warehouse, contributor }) => {
  await contributor.postDeal(warehouse, { description: 'Pen', price: '0.97' });
  await contributor.postDeal(warehouse, {
    description: 'Six-piece modular leather power reclining sectional with storage console, walnut',
    itemNumber: '87654321',
    price: '9999.97',
    wasPrice: '9999.99',
  });
  await app.network.failRequests('GET /media/**', 404);
  await app.open({ home: warehouse });
  await expect(page.getByText('$9,999.97')).toBeVisible();
  await app.network.goOffline();
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await captureScreen(page, 'feed-offline');
});

test('feed with a new deal while scrolled', async ({ app, page, warehouse, contributor }) => {
  for (const icon of ['chair', 'teapot', 'backpack', 'gloves', 'tent', 'guitar', 'radio', 'coat']) {
    await contributor.postDeal(warehouse, { description: icon.toUpperCase(), icon });
  }
  await app.open({ home: warehouse });
  await page.getByText('CHAIR').scrollIntoViewIfNeeded();
  await contributor.postDeal(warehouse, {});
  await expect(page.getByRole('button', { name: '1 new deal' })).toBeVisible();
  await captureScreen(page, 'feed-new-deals');
});
