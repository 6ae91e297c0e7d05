import * as fc from 'fast-check';

import type { RecognizedPage } from '@/platform/types';
import { toAmount } from '@/utils/money';

import { createReceiptPage, formatReceiptRow, rotatePage } from '../../dev/testing/recognizedPages';

import { getSubtotalDifference, parseReceipt, parseTag, type ReceiptDraft } from '.';

const OPTIONS = { seed: 1, numRuns: 100, endOnFailure: true };
const HEADER = ['            Lakeview #1234', 'K7 Member 111222333444'];

const itemArbitrary = fc.record({
  itemNumber: fc
    .oneof(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: 10_000, max: 9_999_999 }))
    .map(String),
  description: fc.constantFrom(
    'ORG OAT BAR',
    'BATH TOWEL',
    '3 LB SLAW',
    '2% MILK',
    'B/S THIGHS',
    'GIN',
    'TEA 100CT',
  ),
  price: fc.integer({ min: 600, max: 99_999 }),
  savings: fc.constantFrom(0, 0, 0, 250, 400),
  quantity: fc.constantFrom(1, 1, 1, 2, 3),
  hasQuantityRow: fc.boolean(),
  taxCode: fc.constantFrom('A', 'E', ' '),
});
const itemsArbitrary = fc.uniqueArray(itemArbitrary, {
  minLength: 2,
  maxLength: 25,
  size: 'max',
  selector: (item) => item.itemNumber,
});

type Item = typeof itemArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function formatItemRows({
  itemNumber,
  description,
  price,
  savings,
  quantity,
  hasQuantityRow,
  taxCode,
}: Item) {
  const formatUnits = (count: number) => [
    ...(count > 1 ? [` ${count} @ ${toAmount(price)}`] : []),
    formatReceiptRow(itemNumber, description, `${toAmount(price * count)} ${taxCode}`),
    ...(savings > 0
      ? [formatReceiptRow('0000123456', `/${itemNumber}`, `${toAmount(savings * count)}-${taxCode}`)]
      : []),
  ];
  return hasQuantityRow
    ? formatUnits(quantity)
    : Array.from({ length: quantity }, () => formatUnits(1)).flat();
}

function formatFooterRows(items: Item[]) {
  const subtotal = items.reduce((sum, item) => sum + (item.price - item.savings) * item.quantity, 0);
  return [
    formatReceiptRow('', 'SUBTOTAL', `${toAmount(subtotal)}  `),
    formatReceiptRow('', 'TAX', '1.10  '),
    formatReceiptRow('****', 'TOTAL', `${toAmount(subtotal + 110)}  `),
    '03/14/2026 12:29 1234 4 181 62',
  ];
}

function expectItems(draft: ReceiptDraft, items: Item[]) {
  expect(draft).toMatchObject({
    warehouseNumber: 1234,
    purchaseDate: '2026-03-14',
    lines: items.map(({ itemNumber, description, price, savings, quantity }) => ({
      itemNumber,
      description,
      paidPrice: toAmount(price - savings),
      quantity,
    })),
  });
  expect(getSubtotalDifference(draft)).toBe(0);
}

function shuffleLines(page: RecognizedPage, seed: number): RecognizedPage {
  const [lines] = fc.sample(fc.shuffledSubarray(page.lines, { minLength: page.lines.length }), {
    seed,
    numRuns: 1,
  });
  return { ...page, lines };
}

test('a receipt parses back at any angle and in any line order', () => {
  fc.assert(
    fc.property(itemsArbitrary, fc.integer({ min: -180, max: 180 }), fc.integer(), (items, degrees, seed) => {
      const page = createReceiptPage([
        ...HEADER,
        ...items.flatMap(formatItemRows),
        ...formatFooterRows(items),
      ]);

      expectItems(parseReceipt([shuffleLines(rotatePage(page, degrees), seed)]), items);
    }),
    OPTIONS,
  );
});

test('three overlapping photos merge into the whole receipt', () => {
  const cutArbitrary = fc.record({
    percent: fc.integer({ min: 0, max: 100 }),
    overlap: fc.integer({ min: 0, max: 5 }),
  });
  fc.assert(
    fc.property(itemsArbitrary, cutArbitrary, cutArbitrary, (items, firstCut, secondCut) => {
      const rows = items.flatMap(formatItemRows);
      const [firstIndex, secondIndex] = [firstCut, secondCut]
        .map(({ percent }) => Math.floor((percent / 100) * rows.length))
        .sort((a, b) => a - b);
      const pages = [
        [...HEADER, ...rows.slice(0, firstIndex + firstCut.overlap)],
        rows.slice(firstIndex, secondIndex + secondCut.overlap),
        [...rows.slice(secondIndex), ...formatFooterRows(items)],
      ];

      expectItems(parseReceipt(pages.map((pageRows) => rotatePage(createReceiptPage(pageRows), 4))), items);
    }),
    OPTIONS,
  );
});

test('no part of a member number reaches a draft', () => {
  const memberRowArbitrary = fc.record({
    label: fc.constantFrom('K7 Member ', '26 Member ', 'Member', 'K7 Mernber ', 'K7 M#mb?r ', 'Member\n', ''),
    number: fc.constantFrom(
      '111987654321',
      '111 987 654 321',
      '111987 654321',
      '1119876S4321',
      'l11987654321',
    ),
    suffix: fc.constantFrom('', '     8.49', ' E'),
    rowIndex: fc.integer({ min: 0, max: 3 }),
  });
  fc.assert(
    fc.property(memberRowArbitrary, ({ label, number, suffix, rowIndex }) => {
      const rows = ['   6100 SLAW      2.99', ' 700456 TOWEL    12.97', 'SUBTOTAL         15.96'];
      rows.splice(rowIndex, 0, ...(label + number + suffix).split('\n'));
      const page = createReceiptPage(rows);

      const drafts = [parseReceipt([page]), parseReceipt([rows.join('\n')]), parseTag(page)];

      expect(JSON.stringify(drafts)).not.toMatch(/987|654|321/);
    }),
    { ...OPTIONS, numRuns: 300 },
  );
});

describe('arbitrary input', () => {
  const tokenArbitrary = fc.oneof(
    fc.constantFrom(
      'VOID',
      'SUBTOTAL',
      'TAX',
      'TOTAL',
      'Member',
      '@',
      '/',
      '*',
      'TOWEL',
      '0000123456',
      '0',
      '2',
      '6100',
      '/6100',
    ),
    fc.constantFrom('0.00', '2.00-', '2.99', '9,999.99', '2.99-', '99/99/9999', '#0'),
    fc.string({ unit: 'binary' }),
  );
  const textArbitrary = fc.array(tokenArbitrary, { maxLength: 4 }).map((tokens) => tokens.join(' '));
  const rowsArbitrary = fc.array(textArbitrary, { maxLength: 30, size: 'max' });
  const coordinateArbitrary = fc.oneof(fc.integer({ min: 0, max: 300 }), fc.double());
  const pointArbitrary = fc.tuple(coordinateArbitrary, coordinateArbitrary);
  const pageArbitrary = fc.oneof(
    rowsArbitrary.map(createReceiptPage),
    fc.record({
      width: coordinateArbitrary,
      height: coordinateArbitrary,
      lines: fc.array(
        fc.record({
          text: textArbitrary,
          corners: fc.tuple(pointArbitrary, pointArbitrary, pointArbitrary, pointArbitrary),
        }),
      ),
    }),
  );

  test('yields a receipt draft whose fields are valid or null', () => {
    const pagesArbitrary = fc.array(
      fc.oneof(
        pageArbitrary,
        rowsArbitrary.map((rows) => rows.join('\n')),
      ),
      { maxLength: 3 },
    );
    fc.assert(
      fc.property(pagesArbitrary, (pages) => {
        const draft = parseReceipt(pages);

        expect(draft.feeTotal).toMatch(/^-?\d+\.\d\d$/);
        for (const { itemNumber, paidPrice, quantity } of draft.lines) {
          expect(`${itemNumber} ${paidPrice} ${quantity}`).toMatch(
            /^(\d{1,7}|null) (\d{1,4}\.\d\d|null) [1-9]\d*$/,
          );
        }
      }),
      { ...OPTIONS, numRuns: 300 },
    );
  });

  test('yields a tag draft whose fields are valid or null', () => {
    fc.assert(
      fc.property(pageArbitrary, (page) => {
        const { itemNumber, price } = parseTag(page);

        expect(`${itemNumber} ${price}`).toMatch(/^(\d{2,8}|null) (\d{1,4}\.\d\d|null)$/);
      }),
      { ...OPTIONS, numRuns: 300 },
    );
  });
});
