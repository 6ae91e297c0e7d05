import { captureScreen, expect, test } from '../support';
import { pressButton } from '../support/scanning';
import { waitForSheet } from '../support/sheets';

test('settings, the tag guide and About', async ({ app, page }) => {
  await app.openAsSampleDevice({ path: '/settings' });
  await expect(page.getByRole('switch', { name: /^Seattle/, checked: true })).toBeVisible();
  await captureScreen(page, 'settings');

  await pressButton(page, /^How to read a tag/);
  await expect(page.getByText('What the codes mean')).toBeVisible();
  await captureScreen(page, 'tag-guide');

  await pressButton(page, 'Back');
  await pressButton(page, /^About Tagdrop/);
  await expect(page.getByRole('heading', { name: 'Data credits' })).toBeVisible();
  await captureScreen(page, 'about');
});

test('blocked notifications and Delete my data', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, path: '/settings', permissions: { notifications: 'blocked' } });
  await expect(page.getByText('Not allowed')).toBeVisible();
  await captureScreen(page, 'settings-blocked', {
    prepare: () => page.getByText('Not allowed').evaluate((row) => row.scrollIntoView({ block: 'center' })),
  });
  await captureScreen(page, 'settings-end', {
    prepare: () => page.getByText('Delete my data').evaluate((row) => row.scrollIntoView()),
  });

  await pressButton(page, /^Delete my data/);
  await expect(page.getByText('Deleted for good')).toBeVisible();
  await captureScreen(page, 'delete-data');
});

test('a running and a failed deletion', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, path: '/settings' });
  const restore = await app.network.stallRequests('DELETE /me');
  await pressButton(page, /^Delete my data/);
  await waitForSheet(page);
  await pressButton(page, 'Yes, delete my data');
  await expect(page.getByRole('button', { name: 'Deleting…', exact: true })).toBeVisible();
  await captureScreen(page, 'delete-data-busy');

  await app.network.goOffline();
  await restore();
  await expect(page.getByText("That didn't finish")).toBeVisible();
  await captureScreen(page, 'delete-data-failure');
});
