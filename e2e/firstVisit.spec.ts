import { expect, test } from './support';
import { pressButton, scanReceipt, scanTag } from './support/scanning';

test('a new shopper gets from first launch to a claimed refund without a dead end', async ({
  app,
  page,
  warehouse,
}) => {
  await app.open({ position: { lat: warehouse.lat, lng: warehouse.lng } });

  await test.step('choose the nearest warehouse', async () => {
    await pressButton(page, 'Use my location');
    await pressButton(page, new RegExp(`#${warehouse.number}`));
  });

  await test.step('publish a tag', async () => {
    await pressButton(page, 'Scan a tag');
    await pressButton(page, 'Continue');
    await scanTag(page);
    await pressButton(page, 'Publish to Lakeview');
  });

  await test.step('watch the deal', async () => {
    await pressButton(page, /^Cast Iron Skillet.*just now$/);
    await pressButton(page, 'Watch');
    await pressButton(page, 'Allow notifications');
    await pressButton(page, 'Back');
  });

  await test.step('save a receipt and claim its drop', async () => {
    await scanReceipt(page);
    await pressButton(page, 'Save and track prices');
    await pressButton(page, 'Show at the returns desk');
    await pressButton(page, 'Mark as claimed');
  });

  await expect
    .poll(async () => (await app.api.listItems('/receipts'))[0].lines)
    .toContainEqual(expect.objectContaining({ status: 'claimed', claimedAmount: '20.02' }));
});
