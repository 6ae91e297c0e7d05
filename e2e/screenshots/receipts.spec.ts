import type { Page } from '@playwright/test';

import { captureScreen, createItemNumber, expect, test } from '../support';
import { pressButton, scanReceipt } from '../support/scanning';

const LIST_PATH = '/lists/receipts';
const LONG_DESCRIPTION = 'Modular outdoor sectional sofa set with fire table and all-weather covers, 12 pc';

function buildLine(description: string, paidPrice: string, quantity = 1) {
  return { itemNumber: createItemNumber(), description, paidPrice, quantity };
}

function captureScrolledTo(page: Page, name: string, text: string): Promise<void> {
  const element = page.getByText(text, { exact: true }).last();
  return captureScreen(page, name, { prepare: () => element.evaluate((node) => node.scrollIntoView()) });
}

test('receipt with drops, from the list to the returns desk', async ({ app, page }) => {
  await app.openAsSampleDevice({ path: LIST_PATH });
  await expect(page.getByText('Ready to claim', { exact: true })).toBeVisible();
  await captureScreen(page, 'receipts');

  await pressButton(page, /2 price drops/);
  await expect(page.getByText('Price dropped')).toBeVisible();
  await captureScreen(page, 'receipt-detail');

  await pressButton(page, 'Photos and options');
  await captureScreen(page, 'receipt-options');
  await pressButton(page, 'Delete receipt');
  await captureScreen(page, 'receipt-deletion');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Show at the returns desk');
  await expect(page.getByText('Price adjustment request')).toBeVisible();
  await captureScreen(page, 'returns-desk');

  await pressButton(page, 'Receipt photo 1');
  await captureScreen(page, 'returns-desk-photo');
  await pressButton(page, 'Close');

  await pressButton(page, 'Mark as claimed');
  await page.getByRole('checkbox').last().click();
  await captureScreen(page, 'returns-desk-claim');
});

test('receipts without a refund', async ({ app, page }) => {
  await app.openAsSampleDevice({ path: LIST_PATH });
  const receipts = [
    ['receipt-tracking', /Air purifier/, 'No price drops yet'],
    ['receipt-claimed', /hiking boots.*3 items/, 'You claimed'],
    ['receipt-expired', /Trash bags/, 'Tracking has ended'],
  ] as const;
  for (const [name, rowName, text] of receipts) {
    await pressButton(page, rowName);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }
});

test('receipt of 60 lines with extreme values', async ({ app, page, server, warehouse, contributor }) => {
  const sofa = buildLine(LONG_DESCRIPTION, '9999.97', 2);
  const lamp = buildLine('Desk lamp', '39.99');
  const unnamedLine = buildLine('', '9.99', 6);
  const salmon = { ...buildLine('Salmon fillet', '28.16'), isSoldByWeight: true };
  const otherLines = Array.from({ length: 56 }, (_, index) => buildLine(`Pantry item ${index + 1}`, '12.49'));
  const lines = [sofa, lamp, unnamedLine, salmon, ...otherLines];
  const receipt = await app.api.saveReceipt(warehouse, { daysAgo: 30, lines, hasSubtotalMismatch: true });
  const sofaDeal = await contributor.postDeal(warehouse, { itemNumber: sofa.itemNumber, price: '4999.97' });
  await server.runSql("UPDATE deals SET status = 'sold_out' WHERE id = $1", [sofaDeal.id]);
  await contributor.postDeal(warehouse, { itemNumber: lamp.itemNumber, price: '19.97' });
  await contributor.saveReceipt(warehouse, { daysAgo: 2, lines: [{ ...unnamedLine, paidPrice: '7.97' }] });
  const lampPath = `/receipts/${receipt.id}/lines/${receipt.lines[1]?.id}`;
  await app.api.sendRequest('PATCH', lampPath, { claimedPrice: '29.97' });
  await app.network.failRequests('GET /media/*', 404);

  await app.open({ home: warehouse, path: `/receipt/${receipt.id}` });
  await expect(page.getByText('Last day', { exact: true })).toBeVisible();
  await captureScreen(page, 'receipt-extreme');
  await captureScrolledTo(page, 'receipt-weighed', 'Not tracked');

  await pressButton(page, /Desk lamp/);
  await captureScreen(page, 'receipt-line-actions');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await pressButton(page, 'Show at the returns desk');
  await captureScrolledTo(page, 'returns-desk-extreme', sofa.itemNumber);
  await captureScrolledTo(page, 'returns-desk-receipt-evidence', unnamedLine.itemNumber);
});

test('unsent receipt', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, path: LIST_PATH });
  await expect(page.getByText('Track what you paid')).toBeVisible();
  await captureScreen(page, 'receipts-empty');

  await scanReceipt(page);
  await app.network.goOffline();
  await pressButton(page, 'Save and track prices');
  await expect(page.getByText('Not sent yet')).toBeVisible();
  await captureScreen(page, 'receipt-pending');

  await app.network.rejectRequests('POST /receipts', { errors: { purchaseDate: ['Invalid.'] } });
  await app.network.goOnline();
  await expect(page.getByText(/isn't being tracked/)).toBeVisible();
  await captureScreen(page, 'receipt-rejected');

  await pressButton(page, 'Back');
  await captureScreen(page, 'receipts-rejected');
});

test('receipt that does not load', async ({ app, page, warehouse }) => {
  const path = `/receipt/${crypto.randomUUID()}`;
  const restoreRequests = await app.network.stallRequests('GET /receipts');
  await app.open({ home: warehouse, path });
  await expect(page.getByRole('heading', { name: 'Receipt', exact: true })).toBeVisible();
  await captureScreen(page, 'receipt-loading');

  await restoreRequests();
  await expect(page.getByText('This receipt is gone')).toBeVisible();
  await captureScreen(page, 'receipt-gone');
});
