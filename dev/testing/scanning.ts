import type { RecognizedPage } from '@/platform/types';
import { screen, userEvent } from '@testing-library/react-native';

import { getDateDaysAgo } from './builders';
import type { TestPlatform } from './createTestPlatform';
import { pressButton } from './pressButton';
import { createPage, createReceiptPage, formatReceiptRow, type TextPlacement } from './recognizedPages';

/** An empty string leaves that text off the tag. */
export function buildTagPage({
  itemNumber = '123456',
  description = 'CAST IRON SKILLET',
  price = '14.97',
} = {}): RecognizedPage {
  const placements: TextPlacement[] = [
    [itemNumber, 60, 40, 44],
    [description, 60, 110, 36],
    [price, 380, 320, 120],
  ];
  return createPage(placements.filter(([text]) => text !== ''));
}

export type ReceiptItem = [itemNumber: string, description: string, amount: string];

export const RECEIPT_ITEMS: ReceiptItem[] = [
  ['700456', 'BATH TOWEL', '19.99'],
  ['71003', 'OLIVE OIL', '18.99'],
  ['964120', 'GREEK YOGURT', '6.79'],
];

interface ReceiptPageOptions {
  warehouseNumber?: number;
  items?: ReceiptItem[];
  /** Null ends the photo above the totals and the date. */
  subtotal?: string | null;
  daysAgo?: number | null;
}

export function buildReceiptPage({
  warehouseNumber = 1,
  items = RECEIPT_ITEMS,
  subtotal = '45.77',
  daysAgo = 5,
}: ReceiptPageOptions = {}): RecognizedPage {
  const rows = [
    `Seattle #${warehouseNumber}`,
    'K7 Member 111000000000',
    ...items.map((item) => formatReceiptRow(...item)),
  ];
  if (subtotal === null) return createReceiptPage(rows);
  rows.push(
    formatReceiptRow('', 'SUBTOTAL', subtotal),
    formatReceiptRow('', 'TAX', '0.00'),
    formatReceiptRow('', '**** TOTAL', subtotal),
  );
  if (daysAgo !== null) rows.push(`${getDateDaysAgo(daysAgo).replaceAll('-', '/')} 12:29`);
  return createReceiptPage(rows);
}

export async function replaceText(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Presses the shutter. `pages` are the recognition results of the draft's photos and then of the new one. */
export async function takePhoto(platform: TestPlatform, ...pages: RecognizedPage[]): Promise<void> {
  for (const page of pages) platform.textRecognizer.recognizeText.mockResolvedValueOnce(page);
  await pressButton('Take photo');
}
