import { parseReceipt } from './parseReceipt';

const HEADER = 'K7 Member 111222333444';
const OATS = '1200345 OAT BAR 8.49';
const TOWEL = '700456 TOWEL 12.97';
const SLAW = '6100 SLAW 2.99';
const EGGS = '800123 EGGS 4.99';
const MILK = '7 MILK 2.79';

function getLines(...pages: string[][]) {
  const { lines } = parseReceipt(pages.map((rows) => rows.join('\n')));
  return lines.map((line) => `${line.quantity} ${line.description} ${line.paidPrice}`);
}

const EXPECTED = ['1 OAT BAR 8.49', '1 TOWEL 12.97', '1 SLAW 2.99', '1 EGGS 4.99', '1 MILK 2.79'];

test.each([
  [
    'overlap',
    [
      [OATS, TOWEL, SLAW],
      [TOWEL, SLAW, EGGS, MILK],
    ],
  ],
  [
    'do not overlap',
    [
      [OATS, TOWEL],
      [SLAW, EGGS, MILK],
    ],
  ],
  [
    'are the same',
    [
      [OATS, TOWEL, SLAW, EGGS, MILK],
      [OATS, TOWEL, SLAW, EGGS, MILK],
    ],
  ],
  [
    'contain one another',
    [
      [OATS, TOWEL, SLAW, EGGS, MILK],
      [TOWEL, SLAW],
    ],
  ],
  [
    'are in reverse order',
    [
      [SLAW, EGGS, MILK, 'SUBTOTAL 32.23'],
      [HEADER, OATS, TOWEL, SLAW],
    ],
  ],
  [
    'are in reverse order without a header or footer',
    [
      [SLAW, EGGS, MILK],
      [OATS, TOWEL, SLAW],
    ],
  ],
  [
    'are shuffled',
    [
      [SLAW, EGGS],
      [EGGS, MILK, 'SUBTOTAL 32.23'],
      [HEADER, OATS, TOWEL],
      [TOWEL, SLAW],
    ],
  ],
  [
    'cut through a row',
    [
      [OATS, TOWEL, SLAW, '8#01?3 E6GS'],
      ['70#4 TOWFL 12.97', SLAW, EGGS, MILK],
    ],
  ],
  [
    'lack a shared row',
    [
      [OATS, TOWEL, EGGS],
      [OATS, TOWEL, SLAW, EGGS, MILK],
    ],
  ],
  [
    'lack the first row of their overlap',
    [
      [OATS, SLAW, EGGS],
      [TOWEL, SLAW, EGGS, MILK, 'SUBTOTAL 32.23'],
    ],
  ],
  [
    'each lack a field',
    [
      [OATS, '700456 TOWEL', 'SLAW 2.99'],
      [TOWEL, SLAW, EGGS, MILK],
    ],
  ],
  [
    'end with one of the payment',
    [
      [OATS, TOWEL, SLAW, EGGS, MILK],
      ['Visa 33.10', 'CHANGE 0.00'],
    ],
  ],
])('merges photos that %s', (_, pages) => {
  expect(getLines(...pages)).toEqual(EXPECTED);
});

test('keeps a repeated line outside the overlap', () => {
  expect(getLines([SLAW, OATS, TOWEL], [TOWEL, SLAW])).toEqual([
    '2 SLAW 2.99',
    '1 OAT BAR 8.49',
    '1 TOWEL 12.97',
  ]);
});

test.each([
  ['27.44', 2],
  ['30.43', 3],
  ['33.42', 4],
])('uses a subtotal of %s to count %s repeated lines across the overlap', (subtotal, quantity) => {
  const lines = getLines([OATS, SLAW, SLAW], [SLAW, SLAW, TOWEL, `SUBTOTAL ${subtotal}`]);

  expect(lines[1]).toBe(`${quantity} SLAW 2.99`);
});

test('applies savings once when both photos show them', () => {
  const savings = '0000123456 /1200345 2.00-';

  expect(getLines([OATS, savings], [savings, TOWEL])).toEqual(['1 OAT BAR 6.49', '1 TOWEL 12.97']);
});

test('applies a quantity row to an item in the next photo', () => {
  expect(getLines([OATS, '2 @ 4.99'], ['800123 EGGS 9.98'])).toEqual(['1 OAT BAR 8.49', '2 EGGS 4.99']);
});

test('takes the date from a photo without items', () => {
  expect(parseReceipt([OATS, '03/14/2026 12:29 1234 4 181 62']).purchaseDate).toBe('2026-03-14');
});
