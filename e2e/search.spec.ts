import { expect, test } from './support';

test('a search within 50 miles lists only warehouses in that radius, nearest first', async ({
  app,
  page,
  server,
}) => {
  await app.open({ home: await server.getSampleWarehouse('seattle'), path: '/search' });
  // The list mounts only the cards near the viewport.
  await page.setViewportSize({ width: 390, height: 2000 });

  await page.getByRole('radio', { name: '50 mi' }).click();
  await page.getByRole('textbox', { name: 'Search deals' }).fill('vacuum');

  await expect(page.getByTestId('search-result').getByRole('heading')).toHaveText([
    'Seattle',
    'Bellevue',
    'Renton',
    'Bothell',
    'Auburn',
    'Lakewood',
  ]);
});

test('widening an empty search finds a deal 35 miles from the home warehouse', async ({
  app,
  page,
  server,
  warehouse,
  contributor,
}) => {
  const distantWarehouse = await server.createWarehouse({
    city: 'Hillcrest',
    lat: warehouse.lat + 0.5,
    lng: warehouse.lng,
  });
  await contributor.postDeal(distantWarehouse, { description: 'Touring kayak' });
  await app.open({ home: warehouse, path: '/search', permissions: { location: 'denied' } });
  await page.getByRole('textbox', { name: 'Search deals' }).fill('kayak');

  await page.getByRole('button', { name: 'Search within 50 miles' }).click();

  await expect(page.getByTestId('search-result')).toContainText(/Hillcrest.*35 mi.*Touring kayak/);
});
