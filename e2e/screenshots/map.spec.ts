import { captureScreen, expect, test } from '../support';

test('map', async ({ app, page }) => {
  await app.openAsSampleDevice({ path: '/map' });
  await page.getByRole('button', { name: /^Renton/ }).waitFor();
  await captureScreen(page, 'map');

  await page.getByRole('button', { name: /^Renton/ }).click();
  await captureScreen(page, 'map-pin');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.mouse.wheel(0, 900);
  await page
    .getByRole('button', { name: /Zoom in$/ })
    .first()
    .waitFor();
  await captureScreen(page, 'map-clusters');
});

test('map as a list', async ({ app, page }) => {
  await app.openAsSampleDevice({ path: '/map' });
  await page.getByRole('radio', { name: 'List' }).click();
  await captureScreen(page, 'map-list');

  await app.network.goOffline();
  await expect(page.getByText(/^The map needs a connection/)).toBeVisible();
  await captureScreen(page, 'map-offline');

  await page.getByRole('button', { name: /Renton/ }).click();
  await captureScreen(page, 'map-list-sheet');
});

test('map without location', async ({ app, page }) => {
  await app.openAsSampleDevice({ path: '/map', permissions: { location: 'blocked' } });
  await page.getByRole('button', { name: 'Show my location' }).click();
  await captureScreen(page, 'map-location-denied');
});

test('map without warehouses', async ({ app, page, warehouse }) => {
  const restoreStall = await app.network.stallRequests('GET /warehouses');
  await app.open({ home: warehouse, path: '/map' });
  await expect(page.getByRole('heading', { name: 'Map' })).toBeVisible();
  await captureScreen(page, 'map-loading');

  await restoreStall();
  const restoreFailure = await app.network.failRequests('GET /warehouses', 500);
  await app.restart('/map');
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'map-error');

  await restoreFailure();
  await app.network.stubResponses('GET /warehouses', { items: [], nextCursor: null });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No warehouses yet')).toBeVisible();
  await captureScreen(page, 'map-empty');
});
