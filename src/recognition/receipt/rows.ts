import type { Cents } from '@/utils/money';

import { splitDamagedAmount, splitLeadingAmount, splitTrailingAmount } from '../text/amounts';
import { countMatches, DIGIT, getLetterKey, restoreDigits } from '../text/characters';
import { isSimilar } from '../text/similarity';

import { type ItemLabel, parseItemLabel, removeLeadingFlags, toItemNumber } from './itemLabel';

export type RowKind =
  | 'item'
  | 'savings'
  | 'fee'
  | 'quantity'
  | 'void'
  | 'member'
  | 'marker'
  | 'subtotal'
  | 'tax'
  | 'total'
  | 'footer';

/** One printed row. In a savings row, itemNumber and numberText are its reference to an item. */
export interface Row extends ItemLabel {
  kind: RowKind;
  /** The normalized text before the amount. It can hold a member number, so no draft gets a copy. */
  text: string;
  isLowerCase: boolean;
  /** The unit price in a quantity row. */
  amount: Cents | null;
  quantity: number;
}

type Label = Pick<Row, 'kind'> & Partial<Row>;

const QUANTITY = new RegExp(`^(${DIGIT}{1,3})(?: ?[@©]| [AEOQX0689])$`);
const FEE = joinPatterns(
  /RED[EF][MNH]P|REDEM|\bCRV\b|DEPOSIT|\b(?:BO?TT?LE?|CAN) ?DEP|CONSIGNE/,
  /(?:\b|ECO|BAG|ENVIRO)FEES?\b|(?:ENVIRO|RECYCL)\w* FE?$|FRAIS\b|\b(?:CRF|EHF|LEVY)\b|SURCHARGE/,
  /(?:BEV|LITER|LIQUOR|SPIRITS?|EXCISE)\w* ?TA?X/,
  // A deposit's reference to its item, which can wrap onto a row of its own.
  /\b(?:E[EI]|QC|[CV]L) ?\/ ?\d{3}/,
);
const MARKER = joinPatterns(
  /BOTTOM ?OF|OF ?BASKET|^BASKET[^ ]|\bBOB ?C|[*X]{3}BOB|PRE.?SCAN|ITEMS ?SOLD|NUMBER ?OF/,
  /DATE ?OF ?B|KEYED|AGE ?VERIF|ACTIVATED|WHOLESALE$|SELF.?CHECK|^REFUND/,
);
const FOOTER = joinPatterns(
  /^(?:VISA|MASTER ?CARD|AMEX|DEBIT|INTERAC|EFT|CASH|CHANGE|SHOP ?CARD|AMOUNT|ACCT|RESP|MERCHANT)\b/,
  /^(?:AID|SEQ|APP|OP|TRAN ?ID|WHSE) ?[#:]|APPROVED|CHIP ?READ|X{8}/,
  /^(?:INSTANT ?SAVINGS|TOTAL ?(?:TAX|DISC)|THANK ?YOU)|% ?TAX|\b[GHPQ]ST\b/,
);
const DATE_OR_TIME = /\d\/\d\d?\/\d\d|(?:\d{4}|\d\/\d\d) ?\d\d:\d\d/;
const MEMBER_NUMBER = new RegExp(`(?:^|\\D)[1-9IL](?:[ -]?${DIGIT}){11}(?: [A-Z])?$`);
const COUPON_NUMBER = /^[0ODQ]{3}(?=.{0,4}\d)[\dA-Z]{5,7}/;
const SAVINGS_KEYWORD = /^(?:[\dA-Z ]*?\d)?\W*(?:[TI1]PD|(?:CPN|IRC)(?= ?[/\d]))/;
// Only the coupon number precedes the slash. "123456 B/S THIGHS" and "123456 80/20 BEEF" are items.
const SAVINGS_SLASH = new RegExp(`^(?:[A-Z]?${DIGIT}{3,12}(?: \\d{4,}| \\d+ )?)?[^\\dA-Z/]{0,4}[/\\\\]`);
// A marker line across an item number can be read as a slash, as in "1200/345 OAT BAR".
const CROSSED_ITEM_NUMBER = /^[1-9]\d{2,4}[/\\]\d{1,4} [A-Z]{2}/;

function joinPatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join('|'));
}

function parseTotalLabel(text: string): Label | null {
  if (/^\d{3}/.test(text)) return null;
  const key = getLetterKey(text.replace(/^[X*K ]{2,}/, ''));
  if (isSimilar(key, 'SUBTOTAL', 2)) return { kind: 'subtotal' };
  if (isSimilar(key, 'TOTAL', 1)) return { kind: 'total' };
  return key === 'TAX' || key === 'TAXES' ? { kind: 'tax' } : null;
}

function parseMemberLabel(text: string): Label | null {
  const hasKeyword = text.split(/[^A-Z]+/).some((word) => isSimilar(word, 'MEMBER', 1));
  const hasMemberNumber = MEMBER_NUMBER.test(text) && countMatches(text, /\d/g) <= 14;
  // An item such as "35671 EXEC MEMBER" starts with its number.
  const startsWithItemNumber = /^\d{3,7} \D|^\d{3,7}[A-Z]{2}/.test(text);
  return (hasKeyword || hasMemberNumber) && !startsWithItemNumber ? { kind: 'member' } : null;
}

/** Parses "0000123456 /1200345" and "2012345 TPD/1200345", also with the slash misread or lost. */
function parseSavingsLabel(text: string): Label | null {
  const prefix = SAVINGS_KEYWORD.exec(text) ?? SAVINGS_SLASH.exec(text) ?? COUPON_NUMBER.exec(text);
  if (!prefix || CROSSED_ITEM_NUMBER.test(text)) return null;
  const reference = text.slice(prefix[0].length).replace(/^.*\/|[^\dA-Z]/g, '');
  const numberText = countMatches(reference, /\d/g) * 2 > reference.length ? reference : '';
  return { kind: 'savings', numberText, itemNumber: toItemNumber(numberText) };
}

function parseQuantityLabel(text: string): Label | null {
  const quantity = Number(restoreDigits(QUANTITY.exec(text)?.[1] ?? ''));
  return quantity > 0 ? { kind: 'quantity', quantity } : null;
}

function isFeeLabel(text: string): boolean {
  const hasMisreadKeyword =
    text.split(' ').some((word) => isSimilar(word, 'REDEMP', 1)) ||
    isSimilar(/\bEC[O0] ?\w{3}\b/.exec(text)?.[0] ?? '', 'ECO FEE', 1);
  return hasMisreadKeyword || FEE.test(text);
}

function parseKeywordLabel(text: string): Label | null {
  const letters = text.replace(/0/g, 'O');
  if (/^VO[I1L]D(?:ED)?\W*$/.test(letters)) return { kind: 'void' };
  if (isFeeLabel(letters) || isFeeLabel(text)) return { kind: 'fee' };
  // A description can contain any keyword, as in "1234567 VISA GIFT CARD".
  if (/^\d{3,7} [A-Z]/.test(text) && !text.includes('ACTIVATED')) return null;
  if (MARKER.test(letters) || DATE_OR_TIME.test(text)) return { kind: 'marker' };
  return FOOTER.test(letters) ? { kind: 'footer' } : null;
}

function parseLabel(labelText: string): Label {
  // The count was not read. The unit price and the next row's amount give it.
  if (labelText === '@') return { kind: 'quantity' };
  const text = removeLeadingFlags(labelText.replace(/^VOID (?=.*\d{3})/, ''));
  return (
    parseQuantityLabel(text) ??
    parseTotalLabel(text) ??
    parseKeywordLabel(text) ??
    parseSavingsLabel(text) ??
    parseMemberLabel(text) ?? { kind: 'item', ...parseItemLabel(text) }
  );
}

/** Creates the row for a label whose amount is already separate. */
export function createRow(labelText: string, amount: Cents | null, isLowerCase = false): Row {
  const defaults = { itemNumber: null, numberText: '', description: null, quantity: 1 };
  return { ...defaults, ...parseLabel(labelText), text: labelText, isLowerCase, amount };
}

/** Parses a row of normalized text, with or without an amount. */
export function parseRow(text: string, isLowerCase = false): Row {
  const split = splitTrailingAmount(text) ?? splitLeadingAmount(text);
  return createRow(split?.label ?? text, split?.amount ?? null, isLowerCase);
}

/** Reads an amount with a damaged decimal point from the label of a row that has no other amount. */
export function restoreAmount(row: Row): Row {
  const isPurchase =
    row.kind === 'savings' || (row.kind === 'item' && row.numberText !== '' && !row.isLowerCase);
  const split = isPurchase && row.amount === null ? splitDamagedAmount(row.text) : null;
  const restoredRow = split && createRow(split.label, split.amount);
  // The digits of "0000123456 / 1209" are a reference.
  return restoredRow && (row.kind === 'item' || restoredRow.numberText !== '') ? restoredRow : row;
}

/** The amount of text that holds nothing else, apart from a tax code or stray marks. */
export function parseLoneAmount(text: string): Cents | null {
  const split = splitTrailingAmount(text);
  return split && isFlag(split.label) ? split.amount : null;
}

/** Whether text is only a tax code, part of the E column or stray marks. */
export function isFlag(text: string): boolean {
  return /^(?:[EF ]+|[^\dA-Z@]*(?:[A-Z]|GP)?[^\dA-Z@]*)$/.test(text);
}
