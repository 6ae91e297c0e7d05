import { captureScreen, expect, test } from '../support';

test('search', async ({ app, page }) => {
  await app.openAsSampleDevice({ path: '/search' });
  const field = page.getByRole('textbox', { name: 'Search deals' });
  await expect(page.getByText('Find it on clearance')).toBeVisible();
  await captureScreen(page, 'search-intro');

  for (const query of ['headphones', '1520884', 'vacuum']) {
    await field.fill(query);
    await field.press('Enter');
  }
  await expect(page.getByTestId('search-result').first()).toContainText(/vacuum/i);
  await captureScreen(page, 'search-results');

  await app.network.goOffline();
  await expect(page.getByText(/^You're offline\./).last()).toBeVisible();
  await captureScreen(page, 'search-offline');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await captureScreen(page, 'search-recent');
});

test('search without location', async ({ app, page, warehouse, contributor }) => {
  const description = 'Modular outdoor sectional sofa set with fire table and all-weather covers, 12 pc';
  await contributor.postDeal(warehouse, { description, price: '9999.97' });
  await app.open({ home: warehouse, path: '/search', permissions: { location: 'blocked' } });
  const field = page.getByRole('textbox', { name: 'Search deals' });
  await field.fill('sofa');
  await expect(page.getByTestId('search-result')).toBeVisible();
  await captureScreen(page, 'search-extreme');

  await field.fill('kayak');
  await expect(page.getByText('No deals for “kayak”')).toBeVisible();
  await captureScreen(page, 'search-empty');
});

test('search that does not load', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, path: '/search' });
  const field = page.getByRole('textbox', { name: 'Search deals' });
  const restoreRequests = await app.network.stallRequests('GET /search');
  await field.fill('sofa');
  await captureScreen(page, 'search-loading');

  await restoreRequests();
  await app.network.failRequests('GET /search', 500);
  await field.fill('kayak');
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'search-error');
});
