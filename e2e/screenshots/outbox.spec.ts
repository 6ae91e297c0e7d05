import { captureScreen, expect, test } from '../support';
import { pressButton, scanTag } from '../support/scanning';

test('rejected and pending posts in the feed and the outbox', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, samplePhoto: 'aisle-tag-1' });
  const restore = await app.network.rejectRequests('POST /deals', { errors: { description: ['Invalid.'] } });
  await scanTag(page);
  await pressButton(page, 'Publish to Lakeview');
  await expect(page.getByText('Needs attention', { exact: true })).toBeVisible();
  await restore();

  await app.network.goOffline();
  await page.getByRole('tab', { name: 'Lists' }).click();
  await page.getByLabel('Add an item').fill('Paper towels');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox', { name: /Paper towels/ })).toBeVisible();
  await app.updateSettings({ samplePhoto: 'clearance-tag' });
  await scanTag(page);
  await pressButton(page, 'Publish to Lakeview');
  await expect(page.getByTestId('feed').getByText('Pending')).toBeVisible();
  await app.restart();
  await expect(page.getByText('Pending')).toBeVisible();
  await captureScreen(page, 'feed-unsent');

  await pressButton(page, /^1 change/);
  await expect(page.getByRole('button', { name: 'Send now' })).toBeVisible();
  await captureScreen(page, 'outbox');
});

test('empty outbox', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, path: '/settings' });
  await pressButton(page, /^Unsent changes/);
  await expect(page.getByRole('heading', { name: 'Everything is sent' })).toBeVisible();
  await captureScreen(page, 'outbox-empty');
});
