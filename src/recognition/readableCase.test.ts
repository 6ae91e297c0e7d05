import * as fc from 'fast-check';

import { toReadableCase } from './readableCase';

test.each([
  ['ACME CAST IRON SKILLET', 'Acme Cast Iron Skillet'],
  ["MEN'S WOOL SOCKS", "Men's Wool Socks"],
  ['NON-SLIP HANGERS', 'Non-Slip Hangers'],
  ['THE BOOK OF SOUPS', 'The Book of Soups'],
  ['OAT BAR 2/16 OZ', 'Oat Bar 2/16 oz'],
  ['FOOD STORAGE 8PC', 'Food Storage 8pc'],
  ['LED LAMP WITH USB', 'LED Lamp with USB'],
  ['SPEAKER XR3500D', 'Speaker XR3500D'],
  ['VITAMIN A GUMMIES', 'Vitamin A Gummies'],
  ['CRÈME BRÛLÉE', 'Crème Brûlée'],
  ['CASE for iPad', 'Case for iPad'],
  ['', ''],
])('toReadableCase converts "%s" to "%s"', (description, expected) => {
  expect(toReadableCase(description)).toBe(expected);
});

test('toReadableCase changes nothing but letter case', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(toReadableCase(text).toUpperCase()).toBe(text.toUpperCase());
    }),
    { seed: 1 },
  );
});
