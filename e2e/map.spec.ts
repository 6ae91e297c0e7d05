import { expect, test } from './support';

test('setting the home warehouse from a pin opens its feed and reaches the server', async ({
  app,
  page,
  server,
  warehouse,
  contributor,
}) => {
  const neighbor = await server.createWarehouse({
    city: 'Hillcrest',
    lat: warehouse.lat + 0.1,
    lng: warehouse.lng + 0.1,
  });
  await contributor.postDeal(neighbor, { description: 'Touring kayak' });
  await app.open({ home: warehouse, path: '/map' });

  await page.getByRole('button', { name: 'Hillcrest, 1 deal' }).click();
  await page.getByRole('button', { name: 'Set as home' }).click();

  await expect(page.getByText('Touring kayak')).toBeVisible();
  await expect.poll(() => app.api.sendRequest('GET', '/me')).toMatchObject({ homeWarehouseId: neighbor.id });
});

test('tapping a cluster splits it into its warehouses', async ({ app, page, server, warehouse }) => {
  await server.createWarehouse({ city: 'Hillcrest', lat: warehouse.lat, lng: warehouse.lng + 0.02 });
  await app.open({ home: warehouse, path: '/map' });

  await page.getByRole('button', { name: /^2 warehouses/ }).click();

  await expect(page.getByRole('button', { name: /^Hillcrest/ })).toBeInViewport();
  await expect(page.getByRole('button', { name: /^Lakeview, your home/ })).toBeInViewport();
});
