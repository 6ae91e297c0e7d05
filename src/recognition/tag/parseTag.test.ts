import * as fc from 'fast-check';

import { toAmount } from '@/utils/money';

import {
  createPage,
  createReceiptPage,
  rotatePage,
  type TextPlacement,
  transformPage,
} from '../../../dev/testing/recognizedPages';

import { parseTag } from './parseTag';

const NUMBER: TextPlacement = ['1234567', 160, 90, 44];
const BRAND: TextPlacement = ['ACME', 140, 145, 28];
const PRODUCT: TextPlacement = ['CAST IRON SKILLET', 140, 178, 28];
const PRICE: TextPlacement = ['14.97', 400, 310, 86];
const TAG = [NUMBER, BRAND, PRODUCT, PRICE];
const SAVINGS_LABEL: TextPlacement = ['Instant Savings', 140, 255, 20];
const REGULAR_PRICE: TextPlacement = ['19.97', 570, 222, 26];
const SAVINGS: TextPlacement = ['-5.00', 580, 254, 22];

const EXPECTED = {
  itemNumber: '1234567',
  description: 'ACME CAST IRON SKILLET',
  price: '14.97',
  wasPrice: null,
  hasAsterisk: false,
  isPerPound: false,
  isReceipt: false,
};

function replaceText([, ...position]: TextPlacement, text: string): TextPlacement {
  return [text, ...position];
}

function parsePlacements(placements: TextPlacement[]) {
  return parseTag(createPage(placements));
}

test('reads a clearance tag', () => {
  expect(parsePlacements(TAG)).toEqual(EXPECTED);
});

test('reads any number and price at any angle, scale and line order', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1000, max: 9_999_999 }).map(String),
      fc.integer({ min: 100, max: 99_999 }).map(toAmount),
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: 1, max: 5 }),
      fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
      (itemNumber, price, degrees, scale, order) => {
        const placements = [replaceText(NUMBER, itemNumber), BRAND, PRODUCT, replaceText(PRICE, price)];
        const page = createPage(
          order.map((index) => placements[index]),
          800 * scale,
          500 * scale,
        );

        const draft = parseTag(
          rotatePage(
            transformPage(page, ([x, y]) => [x * scale, y * scale]),
            degrees,
          ),
        );

        expect(draft).toEqual({ ...EXPECTED, itemNumber, price });
      },
    ),
    { seed: 1 },
  );
});

test('returns an empty draft for a photo without text', () => {
  expect(parsePlacements([])).toEqual({ ...EXPECTED, itemNumber: null, description: null, price: null });
});

describe('item number', () => {
  test.each([
    ['12345O7', '1234507'],
    ['1B34567', '1834567'],
    ['123 4567', '1234567'],
    ['1234567 0 000012 345670', '1234567'],
    ['1234567 |||||||||', '1234567'],
    ['1234567 last one', '1234567'],
    ['12345670000012345670', '1234567'],
    ['1234567l', '1234567'],
    ['Fresh 1234567', '1234567'],
    ['875', '875'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parsePlacements([replaceText(NUMBER, text), BRAND, PRODUCT, PRICE]).itemNumber).toBe(expected);
  });

  test('joins overlapping boxes that repeat a digit', () => {
    const parts: TextPlacement[] = [
      ['1234', 160, 90, 44],
      ['4567', 240, 90, 44],
    ];

    expect(parsePlacements([...parts, BRAND, PRODUCT, PRICE]).itemNumber).toBe('1234567');
  });

  test.each<[string, TextPlacement]>([
    ["the barcode's digits", ['345670', 450, 110, 12]],
    ['a compatible item', ['Fits #123456', 140, 215, 16]],
    ['a year in the description', ['2024', 140, 211, 28]],
    ['the print date', ['260314', 620, 410, 12]],
  ])('does not take %s for an unread number', (_, placement) => {
    expect(parsePlacements([BRAND, PRODUCT, PRICE, placement]).itemNumber).toBeNull();
  });
});

describe('price', () => {
  test.each([
    ['14,97', '14.97'],
    ['14. 97', '14.97'],
    ['l4.97', '14.97'],
    ['3O.00', '30.00'],
    ['1B.97', '18.97'],
    ['$14.97', '14.97'],
    ['24 9.97', '249.97'],
    ['1497', '14.97'],
    ['1,299.97', '1299.97'],
    ['1.299.97', '1299.97'],
    ['.187 14.97', '14.97'],
    ['14.9', null],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parsePlacements([NUMBER, BRAND, PRODUCT, replaceText(PRICE, text)]).price).toBe(expected);
  });

  test('joins dollars and cents in separate boxes', () => {
    const parts: TextPlacement[] = [
      ['14.', 400, 310, 86],
      ['97', 560, 310, 86],
    ];

    expect(parsePlacements([NUMBER, BRAND, PRODUCT, ...parts]).price).toBe('14.97');
  });

  test('ignores a taller amount on packaging', () => {
    expect(parsePlacements([...TAG, ['2.50', 150, -150, 170]]).price).toBe('14.97');
  });

  test('ignores a taller number without a point below the tag', () => {
    expect(parsePlacements([...TAG, ['2400', 300, 410, 100]]).price).toBe('14.97');
  });

  test('does not take a large unit price for an unread price', () => {
    expect(parsePlacements([NUMBER, BRAND, PRODUCT, ['7.49', 140, 270, 50]]).price).toBeNull();
  });

  test('ignores large text that touches the price', () => {
    expect(parsePlacements([...TAG, ['SALE', 670, 310, 70]]).price).toBe('14.97');
  });

  test('ignores a greater unit price', () => {
    expect(parsePlacements([...TAG, ['59.88', 140, 340, 32]]).price).toBe('14.97');
  });

  test('does not take the regular price for an unread price', () => {
    const draft = parsePlacements([NUMBER, BRAND, PRODUCT, REGULAR_PRICE, SAVINGS_LABEL, SAVINGS]);

    expect(draft).toEqual({ ...EXPECTED, price: null });
  });

  test('does not take the unit price for an unread price', () => {
    expect(parsePlacements([NUMBER, BRAND, PRODUCT, ['7.49', 140, 340, 32]])).toEqual({
      ...EXPECTED,
      price: null,
    });
  });
});

describe('wasPrice', () => {
  test.each<[string, TextPlacement[]]>([
    ['both amounts', [SAVINGS_LABEL, REGULAR_PRICE, SAVINGS]],
    ['savings without a minus sign or a label', [REGULAR_PRICE, replaceText(SAVINGS, '5.00')]],
    ['unread savings', [replaceText(SAVINGS_LABEL, "Mfr's Instant Rebate"), REGULAR_PRICE]],
    ['an unread regular price', [SAVINGS_LABEL, SAVINGS]],
    [
      'savings in the box of their label',
      [REGULAR_PRICE, replaceText(SAVINGS_LABEL, 'Instant Savings      EXP. 03/29/26    -5.00')],
    ],
  ])('is the regular price of a tag with %s', (_, placements) => {
    expect(parsePlacements([...TAG, ...placements])).toEqual({ ...EXPECTED, wasPrice: '19.97' });
  });

  test('is null when the regular price and the savings disagree', () => {
    const placements = [...TAG, SAVINGS_LABEL, replaceText(REGULAR_PRICE, '79.97'), SAVINGS];

    expect(parsePlacements(placements).wasPrice).toBeNull();
  });

  test('is null for an amount without savings', () => {
    expect(parsePlacements([...TAG, REGULAR_PRICE]).wasPrice).toBeNull();
  });
});

describe('description', () => {
  test.each<[string, TextPlacement]>([
    ['a mixed-case bullet', ['Oven safe to 500 degrees', 140, 212, 22]],
    ['a small upper-case bullet', ['MADE IN FRANCE', 140, 212, 16]],
    ['the unit price label', ['PRICE PER OUNCE', 140, 212, 22]],
  ])('leaves out %s', (_, placement) => {
    expect(parsePlacements([...TAG, placement]).description).toBe(EXPECTED.description);
  });

  test('includes a size in a separate box', () => {
    expect(parsePlacements([...TAG, ['12 IN', 500, 178, 28]]).description).toBe(
      'ACME CAST IRON SKILLET 12 IN',
    );
  });

  test('restores the letter O', () => {
    const product = replaceText(PRODUCT, 'CAST IR0N 160Z');

    expect(parsePlacements([NUMBER, BRAND, product, PRICE]).description).toBe('ACME CAST IRON 16OZ');
  });

  test('has no control characters', () => {
    expect(parsePlacements([NUMBER, replaceText(BRAND, 'ACME\u0000'), PRODUCT, PRICE])).toEqual(EXPECTED);
  });

  test('is read without the item number', () => {
    expect(parsePlacements([BRAND, PRODUCT, PRICE]).description).toBe(EXPECTED.description);
  });
});

describe('isPerPound', () => {
  test('is true for a PRICE PER POUND description line', () => {
    expect(parsePlacements([...TAG, ['PRICE PER POUND', 140, 211, 28]]).isPerPound).toBe(true);
  });

  test('is false for the small label of a unit price', () => {
    expect(parsePlacements([...TAG, ['PRICE PER POUND', 140, 260, 15]]).isPerPound).toBe(false);
  });
});

describe('hasAsterisk', () => {
  test.each(['*', '＊', '★'])('is true for %s in the top right corner', (text) => {
    expect(parsePlacements([...TAG, [text, 620, 95, 30]]).hasAsterisk).toBe(true);
  });

  test("is true in the item number's box", () => {
    expect(parsePlacements([replaceText(NUMBER, '1234567 *'), BRAND, PRODUCT, PRICE]).hasAsterisk).toBe(true);
  });

  test.each<[string, TextPlacement]>([
    ['a plus sign', ['+', 620, 95, 30]],
    ['text between asterisks', ['*MADE IN USA*', 450, 100, 26]],
    ['a bullet', ['*', 400, 240, 16]],
    ['the asterisk of the tag to the left', ['*', 20, 95, 30]],
  ])('is false for %s', (_, placement) => {
    expect(parsePlacements([...TAG, placement]).hasAsterisk).toBe(false);
  });
});

test.each([
  ['left', -620, 0],
  ['right', 620, 0],
  ['top', 0, -370],
  ['bottom', 0, 370],
])('ignores an equally large tag at the %s', (_, offsetX, offsetY) => {
  const neighbor = [
    replaceText(NUMBER, '7654321'),
    replaceText(BRAND, 'OTHER'),
    replaceText(PRICE, '89.99'),
  ].map(([text, left, top, height]): TextPlacement => [text, left + offsetX, top + offsetY, height]);
  const page = createPage([...TAG, ...neighbor], 2000, 1300);

  const draft = parseTag(transformPage(page, ([x, y]) => [x + 600, y + 400]));

  expect(draft).toEqual(EXPECTED);
});

test.each([
  ['header', ['Lakeview #1234', 'K7 Member 111222333444']],
  ['header with a misread label', ['Lakeview #1234', 'K7 Mernber 111222333444']],
  ['items', ['1200345 OAT BAR     8.49', ' 700456 TOWEL      12.97', ' 800123 EGGS        4.99']],
  ['totals', ['SUBTOTAL     26.45', 'TAX           1.10']],
  ['payment', ['APPROVED - Purchase', 'AMOUNT: $27.55']],
])("yields only isReceipt for a receipt's %s", (_, rows) => {
  const expected = { ...EXPECTED, itemNumber: null, description: null, price: null, isReceipt: true };

  expect(parseTag(createReceiptPage(rows))).toEqual(expected);
});

test('does not take a barcode on a tag for a member number', () => {
  expect(parsePlacements([...TAG, ['196633 123456', 900, 400, 14]])).toEqual(EXPECTED);
});
