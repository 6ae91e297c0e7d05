import { expect, test } from './support';

test('the third report removes a post', async ({ app, page, server, warehouse, contributor }) => {
  const deal = await contributor.postDeal(warehouse);
  await server.createApiClient().sendRequest('POST', `/deals/${deal.id}/report`);
  await server.createApiClient().sendRequest('POST', `/deals/${deal.id}/report`);
  app.network.allowFailure('GET /deals/*');
  await app.open({ home: warehouse, path: `/deal/${deal.id}` });

  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('button', { name: 'Report post' }).click();

  await expect(page.getByText('This post was removed')).toBeVisible();
});

test('the poster removes a post from the feed', async ({ app, page, warehouse }) => {
  await app.api.postDeal(warehouse, { description: 'Touring kayak' });
  app.network.allowFailure('GET /deals/*');
  await app.open({ home: warehouse });
  await page.getByText('Touring kayak').click();

  await page.getByRole('button', { name: 'Remove my post' }).click();
  await page.getByRole('button', { name: 'Yes, remove it' }).click();

  await expect(page.getByText(/No deals posted here yet/)).toBeVisible();
  await expect.poll(() => app.api.listDeals(warehouse)).toEqual([]);
});

test('a superseded post leads to the latest price', async ({ app, page, warehouse, contributor }) => {
  const { id, itemNumber } = await contributor.postDeal(warehouse, { price: '29.97' });
  await contributor.postDeal(warehouse, { itemNumber, price: '19.97' });
  await app.open({ home: warehouse, path: `/deal/${id}` });

  await page.getByRole('button', { name: 'See the latest price' }).click();

  await expect(page.getByText('Save $10.00')).toBeVisible();
});

test('a photo zoomed by a double tap pans no further than its edge', async ({
  app,
  page,
  warehouse,
  contributor,
}) => {
  const deal = await contributor.postDeal(warehouse);
  await app.open({ home: warehouse, path: `/deal/${deal.id}` });
  await page.getByRole('button', { name: 'Enlarge the photo' }).click();
  const photo = page.getByRole('img', { name: /^Price tag of/ });
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await page.mouse.dblclick(100, 420);
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeCloseTo(390 * 2.5);

  await page.mouse.down();
  await page.mouse.move(380, 420, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await photo.boundingBox())?.x).toBeCloseTo(0);
});

test('spreading two fingers enlarges the photo', async ({ app, page, warehouse, contributor }) => {
  const deal = await contributor.postDeal(warehouse);
  await app.open({ home: warehouse, path: `/deal/${deal.id}` });
  await page.getByRole('button', { name: 'Enlarge the photo' }).click();
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  const session = await page.context().newCDPSession(page);

  for (let distance = 20; distance <= 160; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-distance, distance].map((offset, id) => ({ id, x: 195 + offset, y: 420 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeVisible();
  expect((await page.getByRole('img', { name: /^Price tag of/ }).boundingBox())?.width).toBeGreaterThan(
    2 * 390,
  );
});
