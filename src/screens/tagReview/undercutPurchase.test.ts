import { buildReceipt, buildReceiptLine, getDateDaysAgo, WAREHOUSE_ID } from '../../../dev/testing/builders';

import { findUndercutPurchase } from './undercutPurchase';

function getRefund(lineOverrides = {}, tagOverrides = {}) {
  const receipt = buildReceipt({
    lines: [buildReceiptLine({ itemNumber: '555', paidPrice: '20.00', ...lineOverrides })],
  });
  const tag = {
    warehouseId: WAREHOUSE_ID,
    itemNumber: '0555',
    price: 1697,
    capturedOn: getDateDaysAgo(0),
    ...tagOverrides,
  };
  return findUndercutPurchase([receipt], tag, getDateDaysAgo(0))?.refund;
}

it('matches an item number with leading zeros', () => {
  expect(getRefund()).toBe(303);
});

it('counts only the difference from a claimed price', () => {
  expect(getRefund({ claimedPrice: '17.97' })).toBe(100);
});

it('yields no refund at another warehouse', () => {
  expect(getRefund({}, { warehouseId: 'other' })).toBe(0);
});

it.each([
  ['a line sold by weight', { isSoldByWeight: true }, {}],
  ['a line past its claim window', { claimableUntil: getDateDaysAgo(1) }, {}],
  ['a photo from before the purchase', {}, { capturedOn: getDateDaysAgo(6) }],
  ['an equal price', {}, { price: 2000 }],
  ['a price of 0.00', {}, { price: 0 }],
])('ignores %s', (_name, lineOverrides, tagOverrides) => {
  expect(getRefund(lineOverrides, tagOverrides)).toBeUndefined();
});
