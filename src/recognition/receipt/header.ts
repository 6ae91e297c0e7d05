import type { CalendarDate } from '@/utils/dates';

import { findMostFrequent } from '../collections';
import { DIGIT, parseDigits, restoreDigits } from '../text/characters';

import type { Row } from './rows';

const SLASH = ' ?[/.-] ?';
// These apply to text whose digits are restored. A slash can be read as 7 or 1.
const MONTH_FIRST_DATE = new RegExp(
  `(?:^|[^\\d/])(\\d\\d?)${SLASH}(\\d\\d?)${SLASH}(20\\d\\d|\\d\\d(?=$|\\D|\\d\\d:))`,
);
const YEAR_FIRST_DATE = new RegExp(`(?:^|\\D)(20\\d\\d)${SLASH}(\\d\\d)${SLASH}(\\d\\d)`);
const MISREAD_MONTH_FIRST_DATE = /(?:^|\D)(\d\d)[/71](\d\d)[/71](20\d\d|\d\d)(?= ?\d\d:|$| )/;
const MISREAD_YEAR_FIRST_DATE = /(?:^|\D)(20\d\d)[/71](\d\d)[/71](\d\d)(?= ?\d\d:|$| )/;
/** A receipt prints 24-hour times. A date with AM or PM is that of a browser's printout. */
const OTHER_DATE = /BIRTH|EXP|VALID|UNTIL|RENEW|:\d\d ?[AP]M\b/;
/** 21, warehouse, terminal, transaction, YYMMDD and HHMM. */
const BARCODE = /^21(\d{4})\d{7}(\d\d)(\d\d)(\d\d)\d{4}$/;
/** Time, warehouse, terminal, transaction and operator. */
const TRANSACTION = /\d\d ?: ?\d\d (\d{1,4}) \d{1,3} \d{1,4} \d{1,4}$/;
const WAREHOUSE_LABEL = new RegExp(`\\bW[HN]?[S5]E ?[:;.#]* ?(${DIGIT}{1,4})(?: |T|$)`);
const WAREHOUSE_NAME = new RegExp(`^([^#]*)# ?(${DIGIT}{1,5})$`);
const OTHER_NUMBER_LABEL =
  /\b(?:SE[QAG]|APP|[O0]P|ID|AUTH|REF\w*|LANE|REG\w*|SUITE|STE|UNIT|TRN|TRM|ORDER)\W*$/;

function toCalendarDate(year = '', month = '', day = ''): CalendarDate | null {
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const instant = new Date(Date.UTC(Number(date.slice(0, 4)), Number(month) - 1, Number(day)));
  return instant.toISOString().startsWith(date) ? date : null;
}

function matchBarcode(row: Row): RegExpExecArray | null {
  return BARCODE.exec(restoreDigits(row.text.replace(/ /g, '')));
}

function parseDate(row: Row): CalendarDate | null {
  const isDescription = row.kind === 'item' && row.itemNumber !== null && row.description !== null;
  if (isDescription || OTHER_DATE.test(row.text)) return null;
  const barcode = matchBarcode(row);
  if (barcode) return toCalendarDate(barcode[2], barcode[3], barcode[4]);

  const text = row.text
    .replace(/\S+/g, (word) => (/\d.*\d.*\d/.test(word) ? restoreDigits(word) : word))
    .replace(/\/20 (?=\d\d(?: \d\d:|$))/, '/20');
  // Digits alone, such as an item number, are a date only beside a time.
  const canBeMisread = /\d\/\d|\d:\d\d/.test(text) && (row.kind === 'marker' || row.amount === null);
  const yearFirst = YEAR_FIRST_DATE.exec(text) ?? (canBeMisread ? MISREAD_YEAR_FIRST_DATE.exec(text) : null);
  if (yearFirst) return toCalendarDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  const monthFirst =
    MONTH_FIRST_DATE.exec(text) ?? (canBeMisread ? MISREAD_MONTH_FIRST_DATE.exec(text) : null);
  return monthFirst && toCalendarDate(monthFirst[3], monthFirst[1], monthFirst[2]);
}

function matchWarehouseName(row: Row): string | undefined {
  const [, name = '', number] = WAREHOUSE_NAME.exec(row.text) ?? [];
  const isName =
    row.kind === 'item' && row.amount === null && !/^\d/.test(name) && !OTHER_NUMBER_LABEL.test(name);
  return isName ? number : undefined;
}

function parseWarehouseNumber(row: Row): number | null {
  const numberText =
    matchWarehouseName(row) ??
    WAREHOUSE_LABEL.exec(row.text)?.[1] ??
    TRANSACTION.exec(restoreDigits(row.text))?.[1] ??
    matchBarcode(row)?.[1];
  return Number(parseDigits(numberText ?? '')) || null;
}

/** The date prints several times, so the majority decides. */
export function findPurchaseDate(rows: Row[]): CalendarDate | null {
  return findMostFrequent(rows.map(parseDate));
}

/** The number prints several times, so the majority decides. */
export function findWarehouseNumber(rows: Row[]): number | null {
  return findMostFrequent(rows.map(parseWarehouseNumber));
}
