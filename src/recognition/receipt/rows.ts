import type { Cents } from '@/utils/money';

import { splitTrailingAmount } from '../text/amounts';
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
  /** Normalized. It can hold a member number, so it is never copied to a draft. */
  text: string;
  isLowerCase: boolean;
  /** The unit price in a quantity row. */
  amount: Cents | null;
  quantity: number;
}

type Label = Pick<Row, 'kind'> & Partial<Row>;

const QUANTITY = new RegExp(`^(${DIGIT}{1,3})(?: ?[@©]| [AEOQX0689])$`);
const FEE =
  /REDEMP|\bCRV\b|DEPOSIT|\b(?:BO?TT?LE?|CAN) ?DEP|\bDEP\b|(?:\b|ECO|BAG|ENV)FEES?\b|ENVIRO\b|RECYCL\w* ?(?:F|CH)|\bCRF\b|\bEHF\b|SURCHARGE|\bLEVY\b|(?:BEV|LITER|LIQUOR|SPIRITS?|EXCISE)\w* ?TA?X/;
const MARKER =
  /BOTTOM ?OF|OF ?BASKET|\bB[O0]B ?C|[*X]{3}B[O0]B|PRE.?SCAN|DATE ?OF ?B|KEYED|AGE ?VERIF|ACTIVATED|ITEMS ?S[O0]LD|NUMBER ?[O0]F|WH[O0]LESALE$|SELF.?CHECK|^REFUND/;
const FOOTER =
  /^(?:VISA|MASTER ?CARD|AMEX|DEBIT|INTERAC|EFT|CASH|CHANGE|SHOP ?CARD|AMOUNT|AID|SEQ|APP|ACCT|TRAN ?ID|MERCHANT|WHSE|OP|RESP|INSTANT ?SAVINGS|TOTAL ?(?:TAX|DISC\w*)|THANK ?YOU)\b|APPR[O0]VED|CHIP ?READ|X{8}|% ?TAX|\b[GHPQ]ST\b/;
const COUPON_NUMBER = new RegExp(`^[0ODQ]{3}[\\dA-Z]{5,7}`);
const SAVINGS_PREFIX = new RegExp(
  `^(?:[\\dA-Z]{0,2}\\d[\\dA-Z ]*?)?\\W*?(?:\\b|\\d)(?:[TI1]PD|CPN|IRC) ?[/71]?`,
);
const SAVINGS_SLASH = new RegExp(`^(?:${DIGIT}|[\\dA-Z]\\d| ){0,12}[^\\dA-Z/]{0,3}[/\\\\] ?#?`);

function parseTotalLabel(text: string): Label | null {
  if (/^\d{3}/.test(text)) return null;
  const key = getLetterKey(text.replace(/^[X*K ]{2,}/, ''));
  if (isSimilar(key, 'SUBTOTAL', 2)) return { kind: 'subtotal' };
  if (isSimilar(key, 'TOTAL', 1)) return { kind: 'total' };
  return key === 'TAX' || key === 'TAXES' ? { kind: 'tax' } : null;
}

function parseMemberLabel(text: string): Label | null {
  const hasKeyword = text.split(/[^A-Z]+/).some((word) => isSimilar(word, 'MEMBER', 1));
  const hasMemberNumber = /(?:^|\D)[1-9](?:[ -]?\d){11}$/.test(text) && countMatches(text, /\d/g) <= 14;
  // An item such as "35671 EXEC MEMBER" starts with its number.
  const startsWithItemNumber = /^\d{3,7} \D|^\d{3,7}[A-Z]{2}/.test(text);
  return (hasKeyword || hasMemberNumber) && !startsWithItemNumber ? { kind: 'member' } : null;
}

/** Parses "0000123456 /1200345" and "2012345 TPD/1200345", also with the slash misread or lost. */
function parseSavingsLabel(text: string): Label | null {
  const isDate = /^\d{1,4}\/\d\d?\/\d\d/.test(text);
  const isFraction = /^(?:\d+ )?\d{1,2}\/\d{1,2}(?!\d)/.test(text);
  const slashPrefix = isDate || isFraction ? null : SAVINGS_SLASH.exec(text);
  const prefix = SAVINGS_PREFIX.exec(text) ?? slashPrefix ?? COUPON_NUMBER.exec(text);
  if (!prefix) return null;
  const reference = text.slice(prefix[0].length).replace(/^.*\/|[^\dA-Z]/g, '');
  const numberText = countMatches(reference, /\d/g) * 2 > reference.length ? reference : '';
  return { kind: 'savings', numberText, itemNumber: toItemNumber(numberText) };
}

function parseQuantityLabel(text: string): Label | null {
  const quantity = Number(restoreDigits(QUANTITY.exec(text)?.[1] ?? ''));
  return quantity > 0 ? { kind: 'quantity', quantity } : null;
}

function parseKeywordLabel(text: string): Label | null {
  if (/^V[O0][I1L]D(?:ED)?\W*$/.test(text)) return { kind: 'void' };
  if (FEE.test(text.replace(/0/g, 'O'))) return { kind: 'fee' };
  // A description can contain any keyword, as in "1234567 VISA GIFT CARD".
  if (/^\d{3,7} [A-Z]/.test(text) && !text.includes('ACTIVATED')) return null;
  if (MARKER.test(text)) return { kind: 'marker' };
  return FOOTER.test(text) ? { kind: 'footer' } : null;
}

function parseLabel(labelText: string): Label {
  const text = removeLeadingFlags(labelText);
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
  // An amount can be listed before its label.
  const [, leadingAmount, label] = /^(\d+[.,]\d\d-?(?: ?[A-HNY])?) (.*\d{3}.*)$/.exec(text) ?? [];
  const split =
    splitTrailingAmount(text) ?? (label ? splitTrailingAmount(`${label} ${leadingAmount}`) : null);
  return { ...createRow(split?.label ?? text, split?.amount ?? null, isLowerCase), text };
}

/** The amount of text that holds nothing else, apart from a tax code or stray marks. */
export function parseLoneAmount(text: string): Cents | null {
  const split = splitTrailingAmount(text);
  return split && /^[^\dA-Z@]*$/.test(split.label) ? split.amount : null;
}

/** Whether text is only a tax code, part of the E column or stray marks. */
export function isFlag(text: string): boolean {
  return /^(?:[EF ]+|[^\dA-Z@]*(?:[A-Z]|GP)?[^\dA-Z@]*)$/.test(text);
}
