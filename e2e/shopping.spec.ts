import type { ShoppingItem } from '@/api/generated';

import { expect, test } from './support';
import type { ApiClient } from './support/apiClient';

async function listTitles(api: ApiClient): Promise<string[]> {
  return (await api.listItems<ShoppingItem>('/shopping')).map(({ title }) => title).sort();
}

test('clearing checked items removes those two and keeps the others', async ({ app, page, warehouse }) => {
  for (const title of ['Batteries', 'Coffee', 'Eggs', 'Rice']) await app.api.addShoppingItem(title);
  await app.open({ home: warehouse, path: '/lists/shopping' });
  await page.getByRole('checkbox', { name: 'Batteries' }).click();
  await page.getByRole('checkbox', { name: 'Eggs' }).click();
  await expect(page.getByText('2 of 4 checked')).toBeVisible();

  await page.getByRole('button', { name: 'Clear checked' }).click();

  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await expect(page.getByRole('checkbox', { name: /Coffee|Rice/ })).toHaveCount(2);
  await expect.poll(() => listTitles(app.api)).toEqual(['Coffee', 'Rice']);
});

test('undo restores an item that a swipe deleted on the server', async ({ app, page, warehouse }) => {
  for (const title of ['Batteries', 'Coffee']) await app.api.addShoppingItem(title);
  await app.open({ home: warehouse, path: '/lists/shopping' });
  const row = page.getByRole('checkbox', { name: 'Coffee' });
  await row.hover({ position: { x: 280, y: 20 } });
  await page.mouse.down();
  await page.mouse.move(20, (await row.boundingBox())!.y + 20, { steps: 10 });
  await page.mouse.up();
  await expect.poll(() => listTitles(app.api), { intervals: [100] }).toEqual(['Batteries']);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(row).not.toBeChecked();
  await expect.poll(() => listTitles(app.api)).toEqual(['Batteries', 'Coffee']);
});

test('an item added offline survives a restart and syncs on reconnect', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, path: '/lists/shopping' });
  await expect(page.getByText('Your list is empty')).toBeVisible();
  await app.network.goOffline();
  await page.getByRole('textbox', { name: 'Add an item' }).fill('Coffee');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox', { name: /Coffee.*Pending/ })).toBeVisible();
  await app.restart('/lists/shopping');
  await expect(page.getByRole('checkbox', { name: /Coffee.*Pending/ })).toBeVisible();

  await app.network.goOnline();

  await expect.poll(() => listTitles(app.api)).toEqual(['Coffee']);
});
