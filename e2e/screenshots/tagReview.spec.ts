import { captureScreen, expect, test } from '../support';
import { pressButton, scanTag } from '../support/scanning';

test('recognized tag', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse });
  await scanTag(page);
  await expect(page.getByText('Was · from history')).toBeVisible();
  await captureScreen(page, 'tag-review');
});

test('unread item number', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, samplePhoto: 'unreadable-tag' });
  await scanTag(page);
  await captureScreen(page, 'tag-review-unread');
});

test('regular price below the paid price', async ({ app, page, warehouse }) => {
  await app.api.saveReceipt(warehouse, { lines: [{ itemNumber: '1766204', paidPrice: '34.99' }] });
  await app.open({ home: warehouse, samplePhoto: 'asterisk-tag' });
  await scanTag(page);
  await expect(page.getByText(/You paid/)).toBeVisible();
  await captureScreen(page, 'tag-review-regular-price');
});

test('longest values and errors', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse });
  await scanTag(page);
  await page.getByLabel('Price', { exact: true }).fill('9,999.97');
  await page.getByLabel(/^Was/).fill('5');
  await page.getByLabel('Item number').fill('12');
  await page
    .getByLabel('Description')
    .fill('Seven-piece outdoor sectional with fire table, cushions and an all-weather cover');
  await page.getByLabel('Description').blur();
  await captureScreen(page, 'tag-review-errors');
});

test('rejected post', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse });
  await app.network.rejectRequests('POST /deals', {
    errors: { description: ["This contains a character that can't be saved."] },
  });
  await scanTag(page);
  await pressButton(page, 'Publish to Lakeview');
  await pressButton(page, 'Edit');
  await expect(page.getByText(/^Thanks!/)).toBeHidden();
  await captureScreen(page, 'tag-review-rejected');
});
