import { createItemNumber, expect, test } from './support';
import { listCardsInVisualOrder } from './support/feed';

test('a ZIP search without location leads to the empty feed of the chosen warehouse', async ({
  app,
  page,
}) => {
  await app.open({ promptResults: { location: 'denied' } });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByLabel('ZIP code or city').fill('98101');

  await page.getByRole('button', { name: /Mercer Island/ }).click();

  await expect(page.getByRole('button', { name: 'Mercer Island, switch warehouse' })).toBeVisible();
  await expect(page.getByText('No deals posted here yet — scan one.')).toBeVisible();
});

test('sorting by discount puts the largest first and an unknown one last', async ({
  app,
  page,
  warehouse,
  contributor,
}) => {
  await contributor.postDeal(warehouse, { description: 'Forty percent', price: '60.00', wasPrice: '100.00' });
  await contributor.postDeal(warehouse, { description: 'Ten percent', price: '90.00', wasPrice: '100.00' });
  await contributor.postDeal(warehouse, { description: 'Unknown discount', price: '50.00' });
  await app.open({ home: warehouse });

  await page.getByRole('button', { name: /^Filter and sort/ }).click();
  await page.getByRole('radio', { name: 'Biggest discount' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect
    .poll(() => listCardsInVisualOrder(page))
    .toEqual(['Forty percent', 'Ten percent', 'Unknown discount']);
});

test("another shopper's post appears without a refresh", async ({ app, page, warehouse, contributor }) => {
  await contributor.postDeal(warehouse, { description: 'Oak chair' });
  await app.open({ home: warehouse });
  await expect(page.getByText('Oak chair')).toBeVisible();

  await contributor.postDeal(warehouse, { description: 'Floor lamp' });

  await expect.poll(() => listCardsInVisualOrder(page)).toEqual(['Floor lamp', 'Oak chair']);
});

test('a cold start offline shows the cached feed under a banner', async ({
  app,
  page,
  warehouse,
  contributor,
}) => {
  await contributor.postDeal(warehouse, { description: 'Oak chair' });
  await app.open({ home: warehouse });
  await expect(page.getByText('Oak chair')).toBeVisible();
  await expect
    .poll(() => page.evaluate(async () => Boolean(await caches.match('/files/cache-feed.json'))))
    .toBe(true);
  await app.network.goOffline();

  await app.restart();

  await expect(page.getByText(/You're offline\. Last updated/)).toBeVisible();
  await expect(page.getByText('Oak chair')).toBeVisible();
});

test('a feed of 2,000 deals mounts a bounded number of cards', async ({
  app,
  page,
  warehouse,
  contributor,
}) => {
  const deal = await contributor.postDeal(warehouse, {});
  const firstItemNumber = Number(createItemNumber());
  const items = Array.from({ length: 2000 }, (_, index) => ({
    ...deal,
    id: crypto.randomUUID(),
    itemNumber: String(firstItemNumber + index),
    description: `Deal ${index}`,
  }));
  await app.network.stubResponses('GET /deals', { items, nextCursor: null });
  await app.open({ home: warehouse });
  await expect(page.getByText('Deal 0', { exact: true })).toBeVisible();

  await expect(async () => {
    await page.getByTestId('feed').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('Deal 1999')).toBeVisible({ timeout: 500 });
  }).toPass();

  expect(await page.getByTestId('deal-card').count()).toBeLessThan(40);
});
