import type { Page } from '@playwright/test';

const SHEET_ANIMATION_MS = 1000;

/** Using a sheet that still moves makes the browser scroll its container, which shifts it in a screenshot. */
export async function waitForSheet(page: Page): Promise<void> {
  await page.getByRole('dialog').waitFor();
  await page.waitForTimeout(SHEET_ANIMATION_MS);
}
