import type { Receipt } from '@/api/generated';

import { expect, getDateDaysAgo, test } from './support';
import { openReceiptScanner, pressButton, scanReceipt } from './support/scanning';

test('a scanned receipt is saved with its lines, quantities and savings', async ({
  app,
  page,
  server,
  warehouse,
}) => {
  const seattle = await server.getSampleWarehouse('seattle');
  await app.open({ home: warehouse });
  await scanReceipt(page);

  await pressButton(page, 'Save and track prices');

  await expect
    .poll(() => app.api.listItems<Receipt>('/receipts'))
    .toMatchObject([
      {
        warehouseId: seattle.id,
        purchaseDate: getDateDaysAgo(5),
        hasSubtotalMismatch: false,
        imageUrl: expect.any(String),
        lines: [
          { itemNumber: '1200345', paidPrice: '9.49' },
          { itemNumber: '700456', description: 'Bath Towel', paidPrice: '19.99' },
          { itemNumber: '800123', paidPrice: '4.99', quantity: 2 },
          { itemNumber: '31842', paidPrice: '21.43', isSoldByWeight: true },
          { itemNumber: '1533906', paidPrice: '59.99' },
          { itemNumber: '512599', paidPrice: '23.49' },
        ],
      },
    ]);
});

test('two overlapping photos of a long receipt yield each line once', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse, samplePhoto: 'long-receipt-top', showPhotoChooser: true });
  await openReceiptScanner(page);
  await pressButton(page, 'Take photo');
  await expect(page.getByText('Now the next part')).toBeVisible();

  await page.getByLabel('Sample photo').selectOption('long-receipt-bottom');
  await pressButton(page, 'Take photo');

  await expect(page.getByRole('heading', { name: '24 items' })).toBeVisible();
  await expect(page.getByText(/^Adds up to/)).toBeVisible();
});

test('an edited draft survives a restart', async ({ app, page, warehouse }) => {
  await app.open({ home: warehouse });
  await scanReceipt(page);
  await pressButton(page, /Bath Towel/);
  await page.getByLabel('Description').fill('Beach towel');
  await pressButton(page, 'Save item');
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.restart();
  await openReceiptScanner(page);
  await pressButton(page, 'Finish it');

  await expect(page.getByText('Beach towel')).toBeVisible();
});
