import type { Page } from '@playwright/test';

import type { Warehouse } from '@/api/generated';

import { createItemNumber, expect, test, type ApiClient, type AppDriver } from './support';
import { pressButton } from './support/scanning';
import { findStoredPhotoIds, findTablesContaining, findValuesOnDevice, getPhotoId } from './support/traces';

/** Creates one of each personal record, and returns the values that identify them and the device. */
async function createPersonalRecords(api: ApiClient, warehouse: Warehouse, contributor: ApiClient) {
  const title = `Birthday cake ${createItemNumber()}`;
  const description = `Reading glasses ${createItemNumber()}`;
  const imageUrl = await api.uploadPhoto();
  const unusedPhotoUrl = await api.uploadPhoto();
  await api.updateDevice({ subscribedWarehouseIds: [warehouse.id] });
  const shoppingItem = await api.addShoppingItem(title);
  const watch = await api.watchItem(warehouse, { itemNumber: createItemNumber() });
  const lines = [{ itemNumber: createItemNumber(), description, paidPrice: '19.99' }];
  const receipt = await api.saveReceipt(warehouse, { lines, imageUrl });
  const deal = await contributor.postDeal(warehouse);
  await api.sendRequest('POST', `/deals/${deal.id}/sold-out`);
  await expect.poll(() => api.listAlerts()).toHaveLength(1);
  const [alert] = await api.listAlerts();

  const photoIds = [imageUrl, unusedPhotoUrl].map(getPhotoId);
  const recordIds = [shoppingItem.id, watch.id, receipt.id, receipt.lines[0].id, alert.id];
  return { photoIds, values: [api.deviceId, title, description, photoIds[0], ...recordIds] };
}

async function confirmDeletion(page: Page): Promise<void> {
  await pressButton(page, /^Delete my data/);
  await pressButton(page, 'Yes, delete my data');
}

async function deleteMyData({ page }: AppDriver): Promise<void> {
  await confirmDeletion(page);
  await expect(page.getByRole('button', { name: 'Use my location' })).toBeVisible();
}

test('Delete my data leaves no trace of the device in any table or in the media directory', async ({
  app,
  server,
  warehouse,
  contributor,
}) => {
  const { values, photoIds } = await createPersonalRecords(app.api, warehouse, contributor);
  await app.api.postDeal(warehouse);
  await app.open({ home: warehouse, path: '/settings' });
  expect(await findTablesContaining(server, values)).toEqual(
    expect.arrayContaining(['alerts', 'deals', 'receipts', 'shopping_items', 'subscriptions', 'watches']),
  );
  expect(await findStoredPhotoIds(server, photoIds)).toEqual(photoIds);

  await deleteMyData(app);

  expect(await findTablesContaining(server, [...values, ...photoIds])).toEqual([]);
  expect(await findStoredPhotoIds(server, photoIds)).toEqual([]);
});

test("Delete my data leaves no trace in the device's storage", async ({
  app,
  page,
  warehouse,
  contributor,
}) => {
  const { values } = await createPersonalRecords(app.api, warehouse, contributor);
  await app.open({ home: warehouse, path: '/settings' });
  await expect.poll(() => findValuesOnDevice(page, values)).toEqual(values);

  await deleteMyData(app);

  expect(await findValuesOnDevice(page, values)).toEqual([]);
});

test('Delete my data keeps a posted deal and its photo, without the poster', async ({
  app,
  server,
  warehouse,
  contributor,
}) => {
  const deal = await app.api.postDeal(warehouse);
  await app.open({ home: warehouse, path: '/settings' });

  await deleteMyData(app);

  expect(await contributor.listDeals(warehouse)).toMatchObject([{ id: deal.id }]);
  expect((await fetch(server.apiUrl + deal.photoUrl)).status).toBe(200);
  expect(await server.runSql('SELECT posted_by FROM deals WHERE id = $1', [deal.id])).toEqual([
    { posted_by: null },
  ]);
});
