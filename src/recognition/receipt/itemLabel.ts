import { countMatches, DIGIT, parseDigits, restoreLetters } from '../text/characters';

const MAX_ITEM_NUMBER_LENGTH = 7;
/** The width of a printed receipt's description column, in characters. */
const DESCRIPTION_WIDTH = 12;
const UNIT = /^(?:LBS?|OZ|CT|COUNT|PK|PACK|PC|PIECE|MG|DZ|KG|GAL|ML|IN|FT|QT|L|G)\b/;

const ATTACHED_DESCRIPTION = new RegExp(`^(\\d${DIGIT}{1,7}\\d)([A-Z*%]{2}.*|[A-Z*%][^A-Z\\d].*)$`);

const LEADING_FLAGS = /^(?:[^\dA-Z/]+|[EF]+(?=[ \d]|$)|[A-Z](?= \d{3}))+/;
const STRAY_LETTERS = /^(?:[A-Z]{1,2} )+(?=\d{5,7} \S{2}|000\d)/;
// Most seven-digit item numbers start with 1 or 2, so only those digits continue into six more.
const FLAG_READ_AS_DIGIT = /^\d (?=\d{7}\b|000\d)|^[3-9] (?=[1-9]\d{5}\b)/;
/** The digits that recognition returns in place of the E flag. */
const FLAG_DIGIT = /^[3568]$/;
const LONG_NUMBER = new RegExp(`${DIGIT}(?:[ -]?${DIGIT}){7,}`, 'g');

export interface ItemLabel {
  itemNumber: string | null;
  /** The characters in the number column, kept when they are not a valid itemNumber. */
  numberText: string;
  description: string | null;
}

type NumberAndRest = [numberText: string, rest: string];

export function startsWithUnit(text: string): boolean {
  return UNIT.test(text);
}

/** Removes the E or F column and stray marks before the item number. */
export function removeLeadingFlags(text: string): string {
  return text.replace(LEADING_FLAGS, '').replace(STRAY_LETTERS, '').replace(FLAG_READ_AS_DIGIT, '');
}

/** Splits a token such as "30669BANANAS", whose space was lost. */
function splitAttachedDescription(token: string, rest: string): NumberAndRest | null {
  const match = ATTACHED_DESCRIPTION.exec(token);
  if (!match) return null;
  const [, digits = '', letters = ''] = match;
  // In "37414LB" the boundary between the item number and the size is unknown.
  if (startsWithUnit(letters) || letters.startsWith('%')) return [`${digits}?`, `${letters} ${rest}`];
  // ORG is the most common first word, and its O is often read as a zero.
  const digitCount = digits.endsWith('0') && letters.startsWith('RG') ? digits.length - 1 : digits.length;
  const index = Math.min(digitCount, MAX_ITEM_NUMBER_LENGTH);
  return [token.slice(0, index), `${token.slice(index)} ${rest}`];
}

/** Joins "12003 45 ORG OAT BAR", unless the second number starts the description, as in "6100 3 LB SLAW". */
function joinSplitNumber(token: string, rest: string): NumberAndRest | null {
  const [, fragment = '', description = ''] = /^(\S+) (.*[A-Z].*)$/.exec(rest) ?? [];
  const isNumber = parseDigits(fragment) !== null && token.length + fragment.length <= MAX_ITEM_NUMBER_LENGTH;
  if (!isNumber || startsWithUnit(description)) return null;
  // "8 30500 BEEF" is item 30500 or item 830500.
  if (FLAG_DIGIT.test(token) && /^[1-9]\d{3}/.test(fragment)) return [`?${fragment}`, description];
  return fragment.length > 2 || rest.length > DESCRIPTION_WIDTH ? [token + fragment, description] : null;
}

/** Whether token is an item number with an unread character. "80/20" starts a description. */
function isDamagedNumber(token: string): boolean {
  const minDigitCount = token.includes('/') ? 5 : 3;
  return countMatches(token, /\d/g) >= Math.max(minDigitCount, token.length - 2);
}

function splitNumberColumn(text: string): NumberAndRest {
  const [firstToken = '', ...otherTokens] = text.split(' ');
  const rest = otherTokens.join(' ');
  // A marker line across the number adds punctuation to it.
  const token = firstToken.replace(/[.,:;'"`|_-]+(?=\d|$)/g, '');

  const isSize = token.length <= 2 && startsWithUnit(rest);
  if (isSize) return ['', text];
  if (toItemNumber(token)) return joinSplitNumber(token, rest) ?? [token, rest];
  const attached = splitAttachedDescription(token, rest);
  if (attached) return attached;
  return isDamagedNumber(token) ? [token, rest] : ['', text];
}

/** Returns digits without leading zeros, or null when numberText cannot be an item number. */
export function toItemNumber(numberText: string): string | null {
  const digits = parseDigits(numberText)?.replace(/^0+/, '');
  return digits && numberText.length <= MAX_ITEM_NUMBER_LENGTH ? digits : null;
}

function cleanDescription(text: string): string | null {
  const description = text
    // No description has this many digits, and a member number does.
    .replace(LONG_NUMBER, (number) => (countMatches(number, /\d/g) >= 6 ? '' : number))
    .replace(/^[^A-Z\d]+|[^A-Z\d%)+"']+$/g, '');
  return /[A-Z].*[A-Z\d]|\d.*[A-Z]/.test(description) ? restoreLetters(description) : null;
}

/** Parses the text before an item's amount, such as "1200345 ORG OAT BAR". */
export function parseItemLabel(text: string): ItemLabel {
  const [numberText, rest] = splitNumberColumn(text);
  return { itemNumber: toItemNumber(numberText), numberText, description: cleanDescription(rest) };
}
