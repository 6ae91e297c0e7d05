import * as fc from 'fast-check';

import {
  formatMoney,
  getDiscountPct,
  isClearancePrice,
  MAX_PRICE_CENTS,
  parseMoneyInput,
  toAmount,
  toCents,
} from './money';

const price = fc.integer({ min: 0, max: MAX_PRICE_CENTS });
const options = { seed: 97, numRuns: 500 };

test.each([
  ['14.97', 1497],
  ['$14.97', 1497],
  [' $ 14.97 ', 1497],
  ['14,97', 1497],
  ['1,299.97', 129997],
  ['1.299,97', 129997],
  ['1,299', 129900],
  ['20', 2000],
  ['20.', 2000],
  ['14.9', 1490],
  ['.97', 97],
])('parseMoneyInput reads %j as %i cents', (text, expectedCents) => {
  expect(parseMoneyInput(text)).toBe(expectedCents);
});

test.each(['', '.', '$', '14.974', '0,974', '-14.97', '1,29.97', '14 97', '1e3', 'NaN'])(
  'parseMoneyInput rejects %j',
  (text) => {
    expect(parseMoneyInput(text)).toBeNull();
  },
);

test('an API amount converts back to the same cents', () => {
  fc.assert(
    fc.property(price, (cents) => expect(toCents(toAmount(cents))).toBe(cents)),
    options,
  );
});

test('a formatted price parses back to the same cents', () => {
  fc.assert(
    fc.property(price, (cents) => expect(parseMoneyInput(formatMoney(cents))).toBe(cents)),
    options,
  );
});

test('formatMoney groups thousands', () => {
  expect(formatMoney('9999.97')).toBe('$9,999.97');
});

test('formatMoney puts the minus sign before the currency symbol', () => {
  expect(formatMoney(-303)).toBe('−$3.03');
});

test.each([
  [1497, true],
  [2000, true],
  [0, true],
  [1499, false],
  [9701, false],
])('isClearancePrice(%i) is %s', (cents, expected) => {
  expect(isClearancePrice(cents)).toBe(expected);
});

test('getDiscountPct rounds half up', () => {
  expect(getDiscountPct(700, 800)).toBe(13);
});

test.each([null, 1497, 999])('getDiscountPct is null for price 1497 and wasPrice %s', (wasPrice) => {
  expect(getDiscountPct(1497, wasPrice)).toBeNull();
});
