/** A calendar date as YYYY-MM-DD, with no time zone. */
export type CalendarDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;

const shortDateFormat = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric', timeZone: 'UTC' });
const longDateFormat = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  year: 'numeric',
  timeZone: 'UTC',
});

// Creating a format is slow, and lists need one for each row.
const numericFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createNumericFormat(timeZone?: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', { year: 'numeric', month: '2-digit', day: '2-digit', timeZone });
}

/** The device's time zone can change while the app runs, so its format is not cached. */
function getNumericFormat(timeZone?: string): Intl.DateTimeFormat {
  if (timeZone === undefined) return createNumericFormat();
  const format = numericFormatsByTimeZone.get(timeZone) ?? createNumericFormat(timeZone);
  numericFormatsByTimeZone.set(timeZone, format);
  return format;
}

/** The date at `instant` in `timeZone`, or in the device's time zone when that is omitted. */
export function getCalendarDate(instant: Date | number, timeZone?: string): CalendarDate {
  const [month, day, year] = getNumericFormat(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

/** "Jan 16" */
export function formatShortDate(date: CalendarDate): string {
  return shortDateFormat.format(Date.parse(date));
}

/** "Jan 16, 2027" */
export function formatLongDate(date: CalendarDate): string {
  return longDateFormat.format(Date.parse(date));
}

export interface Age {
  unit: 'now' | 'minutes' | 'hours' | 'days';
  count: number;
}

/** The time since `instant`, rounded down to its largest unit. */
export function getAge(instant: string | number, now: number): Age {
  const minutes = Math.floor((now - new Date(instant).getTime()) / 60_000);
  if (minutes < 1) return { unit: 'now', count: 0 };
  if (minutes < 60) return { unit: 'minutes', count: minutes };
  if (minutes < 24 * 60) return { unit: 'hours', count: Math.floor(minutes / 60) };
  return { unit: 'days', count: Math.floor(minutes / (24 * 60)) };
}
