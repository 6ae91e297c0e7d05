import { getSubtotalDifference, parseReceipt, parseTag } from '@/recognition';
import { addDays, getCalendarDate } from '@/utils/dates';

import { LONG_RECEIPT_ITEMS } from './data/scannedReceipts';
import { SAMPLE_TIME_ZONE } from './data/warehouses';
import { SAMPLE_PHOTOS } from './photos';

function getPage(name: string) {
  return SAMPLE_PHOTOS.find((photo) => photo.name === name)!.getPage();
}

test.each([
  ['clearance-tag', '123456', '14.97', false],
  ['aisle-tag-1', '1648830', '19.97', false],
  ['aisle-tag-2', '1592217', '40.00', false],
  ['aisle-tag-3', '1703958', '29.97', false],
  ['regular-tag', '1481102', '14.99', false],
  ['asterisk-tag', '1766204', '29.99', true],
  ['asterisk-clearance-tag', '1766204', '24.97', true],
  ['unreadable-tag', null, '22.97', false],
])('the tag parser reads %s', (name, itemNumber, price, hasAsterisk) => {
  expect(parseTag(getPage(name))).toMatchObject({ itemNumber, price, hasAsterisk });
});

test('the default receipt is dated five days ago', () => {
  const expectedDate = addDays(getCalendarDate(Date.now(), SAMPLE_TIME_ZONE), -5);

  expect(parseReceipt([getPage('receipt')]).purchaseDate).toBe(expectedDate);
});

test('the default receipt adds up to its subtotal', () => {
  expect(getSubtotalDifference(parseReceipt([getPage('receipt')]))).toBe(0);
});

test('the two photos of the long receipt yield each item once', () => {
  const { lines } = parseReceipt([getPage('long-receipt-top'), getPage('long-receipt-bottom')]);

  expect(lines.map((line) => line.itemNumber)).toEqual(LONG_RECEIPT_ITEMS.map((item) => item.itemNumber));
});

test('the smudged receipt misses its subtotal by the unread lines', () => {
  const difference = getSubtotalDifference(parseReceipt([getPage('smudged-receipt')]));

  expect(Math.abs(difference!)).toBe(1149 + 1399);
});
