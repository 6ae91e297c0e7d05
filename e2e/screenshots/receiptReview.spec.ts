import { captureScreen, expect, test } from '../support';
import { openReceiptScanner, pressButton, scanReceipt } from '../support/scanning';

test('recognized receipt', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse });
  await scanReceipt(page);
  await captureScreen(page, 'receipt-review');
});

test('unread lines', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, samplePhoto: 'smudged-receipt' });
  await scanReceipt(page);
  await captureScreen(page, 'receipt-review-unread');

  await page
    .getByRole('button', { name: /Add the/ })
    .first()
    .click();
  await expect(page.getByRole('dialog', { name: 'Edit item' })).toBeVisible();
  await captureScreen(page, 'receipt-review-line');
});

test('missing date', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, samplePhoto: 'long-receipt-top' });
  await openReceiptScanner(page);
  await pressButton(page, 'Take photo');
  await pressButton(page, /^Review \d+ items/);
  await captureScreen(page, 'receipt-review-partial');

  await pressButton(page, /Choose the date/);
  await expect(page.getByRole('dialog', { name: 'When did you shop?' })).toBeVisible();
  await captureScreen(page, 'receipt-review-date');
});

test('no items read', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, samplePhoto: 'unreadable-tag' });
  await scanReceipt(page);
  await captureScreen(page, 'receipt-review-unrecognized');

  for (const name of [/Price per Each/, /Unnamed item/]) {
    await pressButton(page, name);
    await pressButton(page, 'Remove');
  }
  await expect(page.getByText('Item removed')).toBeHidden();
  await captureScreen(page, 'receipt-review-empty');
});

test('already saved, with the longest values', async ({ app, page, server, warehouse }) => {
  const seattle = await server.getSampleWarehouse('seattle');
  // A receipt with a mismatch writes no observations, so the sample prices stay as they are.
  await app.api.saveReceipt(seattle, {
    hasSubtotalMismatch: true,
    lines: [{ itemNumber: '700456', paidPrice: '19.99' }],
  });
  await app.open({ home: warehouse });
  await scanReceipt(page);
  await pressButton(page, /Org Oat Bars/);
  await page
    .getByLabel('Description')
    .fill('Seven-piece outdoor sectional with fire table, cushions and an all-weather cover');
  await page.getByLabel('Price paid').fill('9,999.97');
  await pressButton(page, 'Save item');
  await expect(page.getByText('You already saved this receipt')).toBeVisible();
  await captureScreen(page, 'receipt-review-duplicate');
});

test('rejected receipt', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse });
  await app.network.rejectRequests('POST /receipts', {
    errors: { 'lines.1.description': ["This contains a character that can't be saved."] },
  });
  await scanReceipt(page);
  await pressButton(page, 'Save and track prices');
  await pressButton(page, 'Edit');
  await expect(page.getByRole('heading', { name: 'Check the receipt' })).toBeVisible();
  await captureScreen(page, 'receipt-review-rejected');
});
