import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { PROJECT_DIRECTORY } from '../../dev/scripts/stack/environment';

import { LARGE_DISPLAY, setDisplay, SMALL_DISPLAY, type Display } from './display';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const THEMES = ['light', 'dark'] as const;
const SHEET_GAP = 20;
const LAYOUT_DELAY_MS = 600;
const IMAGE_TIMEOUT_MS = 5000;

interface Capture {
  image: Buffer;
  display: Display;
}

interface CaptureOptions {
  /** Runs after each change of size or theme, for example to scroll. */
  prepare?(): Promise<void>;
}

/** Layout events and animations that run in JavaScript give no signal of their end, so this waits a fixed time. */
async function waitUntilRendered(page: Page): Promise<void> {
  await page.evaluate(async (timeoutMs) => {
    // A lazy image outside the viewport would never finish decoding.
    for (const image of document.images) image.loading = 'eager';
    const decodes = [...document.images].map((image) => image.decode());
    // A stalled photo is a state worth capturing.
    await Promise.race([
      Promise.allSettled(decodes),
      new Promise((resolve) => setTimeout(resolve, timeoutMs)),
    ]);
    await document.fonts.ready;
  }, IMAGE_TIMEOUT_MS);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

async function writeContactSheet(name: string, captures: Capture[]): Promise<void> {
  const layers = [];
  let left = SHEET_GAP;
  for (const { image, display } of captures) {
    layers.push({ input: await sharp(image).resize(display.width).toBuffer(), left, top: SHEET_GAP });
    left += display.width + SHEET_GAP;
  }
  const height = LARGE_DISPLAY.height + 2 * SHEET_GAP;
  await mkdir(path.join(OUTPUT_DIRECTORY, 'sheets'), { recursive: true });
  await sharp({ create: { width: left, height, channels: 3, background: '#878d95' } })
    .composite(layers)
    .toFile(path.join(OUTPUT_DIRECTORY, 'sheets', `${name}.png`));
}

/**
 * Writes the current screen in both themes and sizes, and a contact sheet of the four. A serious or critical
 * accessibility violation fails the test without stopping it. Leaves the page light and large.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { prepare }: CaptureOptions = {},
): Promise<void> {
  const captures: Capture[] = [];
  const violations = new Set<string>();
  for (const display of [LARGE_DISPLAY, SMALL_DISPLAY]) {
    await setDisplay(page, display);
    for (const theme of THEMES) {
      await page.emulateMedia({ colorScheme: theme });
      await waitUntilRendered(page);
      if (prepare) await prepare().then(() => waitUntilRendered(page));
      const fileName = `${name}.${theme}.${display.width}x${display.height}.png`;
      captures.push({
        image: await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) }),
        display,
      });
      if (display === LARGE_DISPLAY)
        (await findAccessibilityViolations(page)).forEach((item) => violations.add(item));
    }
  }
  await setDisplay(page, LARGE_DISPLAY);
  await page.emulateMedia({ colorScheme: 'light' });
  await writeContactSheet(name, captures);
  expect.soft([...violations], `Accessibility violations of ${name}`).toEqual([]);
}
