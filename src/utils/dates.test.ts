import { addDays, countDaysBetween, formatShortDate, getAge, getCalendarDate } from './dates';

test('getCalendarDate uses the given time zone', () => {
  expect(getCalendarDate(Date.parse('2027-01-11T02:00:00Z'), 'America/Los_Angeles')).toBe('2027-01-10');
});

test('addDays crosses a year boundary', () => {
  expect(addDays('2026-12-17', 30)).toBe('2027-01-16');
});

test('countDaysBetween counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

test('formatShortDate keeps the calendar day', () => {
  expect(formatShortDate('2027-01-01')).toBe('Jan 1');
});

test.each([
  [-5, { unit: 'now', count: 0 }],
  [59, { unit: 'minutes', count: 59 }],
  [60, { unit: 'hours', count: 1 }],
  [49 * 60, { unit: 'days', count: 2 }],
])('getAge of %i minutes is %j', (minutes, expectedAge) => {
  expect(getAge(0, minutes * 60_000)).toEqual(expectedAge);
});
