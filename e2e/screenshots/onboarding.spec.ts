import { captureScreen, expect, test } from '../support';

test('onboarding with location', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('Live clearance finds')).toBeVisible();
  await captureScreen(page, 'onboarding');

  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Near you')).toBeVisible();
  await captureScreen(page, 'onboarding-nearest');
});

test('onboarding with location denied', async ({ app, page }) => {
  await app.open({ promptResults: { location: 'denied' } });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureScreen(page, 'onboarding-denied');

  await page.getByLabel('ZIP code or city').fill('Zzyzzx');
  await expect(page.getByText(/Nothing found/)).toBeVisible();
  await captureScreen(page, 'onboarding-no-match');
});

for (const { name, text, prepareNetwork } of [
  { name: 'offline', text: "You're offline", prepareNetwork: (network) => network.blockServer() },
  {
    name: 'no-warehouses',
    text: 'No warehouses yet',
    prepareNetwork: (network) => network.stubResponses('GET /warehouses', { items: [], nextCursor: null }),
  },
  {
    name: 'loading',
    text: 'Choose your warehouse',
    prepareNetwork: (network) => network.stallRequests('GET /warehouses'),
  },
]) {
  test(`onboarding ${name}`, async ({ app, page }) => {
    await prepareNetwork(app.network);
    await app.open();
    await page.getByRole('button', { name: 'Search by ZIP or city' }).click();
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `onboarding-${name}`);
  });
}
