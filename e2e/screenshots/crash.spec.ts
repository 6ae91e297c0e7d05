import { captureScreen, expect, test } from '../support';

const STORAGE_ERROR = 'Secure storage is locked.';

test('storage that cannot be opened', async ({ app, page }) => {
  await page.addInitScript((message) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('tagdrop.secure.')) throw new Error(message);
      return getItem.call(this, key);
    };
  }, STORAGE_ERROR);
  await app.open({ deviceId: undefined });
  await expect(page.getByRole('button', { name: 'Restart Tagdrop' })).toBeVisible();
  await captureScreen(page, 'crash');

  // React logs the error that a boundary catches. Taking it from the list keeps it from failing the test.
  expect(app.monitor.problems.splice(0)).toEqual([expect.stringContaining(STORAGE_ERROR)]);
});
