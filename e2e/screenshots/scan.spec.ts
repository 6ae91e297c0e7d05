import { captureScreen, expect, test } from '../support';
import { openReceiptScanner, pressButton, scanReceipt } from '../support/scanning';

test('tag camera', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, path: '/scan' });
  await expect(page.getByText('Frame the whole tag')).toBeVisible();
  await captureScreen(page, 'scan-tag');
});

test('long receipt', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, samplePhoto: 'long-receipt-top' });
  await openReceiptScanner(page);
  await pressButton(page, 'Take photo');
  await page.getByRole('switch', { name: 'Flashlight' }).click();
  await expect(page.getByText('Now the next part')).toBeVisible();
  await captureScreen(page, 'scan-receipt-next-part');
});

test('reading', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse });
  await openReceiptScanner(page);
  // Copying the photo into the draft then never finishes.
  await page.route(
    '**/samples/receipt.jpg',
    (route) => route.request().resourceType() !== 'fetch' && route.fallback(),
  );
  await pressButton(page, 'Take photo');
  await expect(page.getByText('Reading the receipt…')).toBeVisible();
  await captureScreen(page, 'scan-reading');
});

test('stored draft', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse });
  await scanReceipt(page);
  await pressButton(page, 'Back');
  await expect(page.getByText('You have an unsaved receipt')).toBeVisible();
  await captureScreen(page, 'scan-draft');
});

test('receipt photographed as a tag', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, path: '/scan', samplePhoto: 'receipt' });
  await pressButton(page, 'Take photo');
  await expect(page.getByText('That looks like a receipt')).toBeVisible();
  await captureScreen(page, 'scan-receipt-as-tag');
});

for (const camera of ['undetermined', 'blocked'] as const) {
  test(`camera permission ${camera}`, async ({ app, page, warehouse }) => {
    await app.open({ home: warehouse, path: '/scan', permissions: { camera } });
    await expect(page.getByText('Choose from photos')).toBeVisible();
    await captureScreen(page, `scan-permission-${camera}`);
  });
}

test('camera error', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, path: '/scan', hasCameraError: true });
  await expect(page.getByText("The camera didn't start")).toBeVisible();
  await captureScreen(page, 'scan-camera-error');
});
