import { captureScreen, expect, test } from '../support';

const PATH = '/lists/shopping';

test('shopping list', async ({ app, page }) => {
  await app.openAsSampleDevice({ path: PATH });
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'shopping');
});

test('shopping list with extreme values', async ({ app, page, server, warehouse, contributor }) => {
  const description = 'Modular outdoor sectional sofa set with fire table and all-weather covers, 12 pc';
  const sofa = await contributor.postDeal(warehouse, { description, price: '9999.97' });
  const soldOutDeal = await contributor.postDeal(warehouse);
  const removedDeal = await contributor.postDeal(warehouse);
  await app.api.addShoppingItem(description, { dealId: sofa.id, checked: true });
  await app.api.addShoppingItem('Storage basket', { dealId: soldOutDeal.id });
  await app.api.addShoppingItem('Garden hose', { dealId: removedDeal.id });
  await server.runSql("UPDATE deals SET status = 'sold_out' WHERE id = $1", [soldOutDeal.id]);
  await contributor.sendRequest('DELETE', `/deals/${removedDeal.id}`);
  await app.open({ home: warehouse, path: PATH });
  await expect(page.getByText('Sold out')).toBeVisible();
  await captureScreen(page, 'shopping-extreme');
});

test('shopping list with unsent items', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, path: PATH });
  await expect(page.getByText('Your list is empty')).toBeVisible();
  await captureScreen(page, 'shopping-empty');

  const field = page.getByRole('textbox', { name: 'Add an item' });
  const restoreRequests = await app.network.rejectRequests('POST /shopping', {
    status: 422,
    errors: { title: ['Invalid.'] },
  });
  await field.fill('Paper towels');
  await field.press('Enter');
  await expect(page.getByText('Needs attention')).toBeVisible();
  await restoreRequests();
  await app.network.goOffline();
  await field.fill('Coffee beans');
  await field.press('Enter');
  await expect(page.getByText('Pending')).toBeVisible();
  await captureScreen(page, 'shopping-unsent');

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await captureScreen(page, 'shopping-edit');
});

test('shopping list that does not load', async ({ app, page, warehouse }) => {
  const restoreRequests = await app.network.stallRequests('GET /shopping');
  await app.open({ home: warehouse, path: PATH });
  await expect(page.getByRole('textbox', { name: 'Add an item' })).toBeVisible();
  await captureScreen(page, 'shopping-loading');

  await restoreRequests();
  await app.network.failRequests('GET /shopping', 500);
  await app.restart(PATH);
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'shopping-error');
});
