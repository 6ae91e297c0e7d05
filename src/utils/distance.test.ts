import { formatMiles, getDistanceMiles } from './distance';

test('one degree of latitude is 69.1 miles', () => {
  expect(getDistanceMiles({ lat: 47, lng: -122 }, { lat: 48, lng: -122 })).toBeCloseTo(69.1, 1);
});

test.each([
  [3.14, '3.1'],
  [9.96, '10'],
  [2412.4, '2,412'],
])('formatMiles(%d) is %s', (miles, expectedText) => {
  expect(formatMiles(miles)).toBe(expectedText);
});
