import { expect, type Page } from '@playwright/test';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Opens the camera and photographs the current sample tag. */
export async function scanTag(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Scan' }).click();
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('heading', { name: 'Check the tag' })).toBeVisible();
}

export async function openReceiptScanner(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.getByRole('radio', { name: 'Receipt', exact: true }).click();
}

/** Opens the camera and photographs the current sample receipt, which must include its subtotal. */
export async function scanReceipt(page: Page): Promise<void> {
  await openReceiptScanner(page);
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('heading', { name: 'Check the receipt' })).toBeVisible();
}
