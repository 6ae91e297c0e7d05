import type { Cents } from '@/utils/money';

import { DIGIT, restoreDigits } from './characters';

const SEPARATOR = ' ?[.,·] ?';
const MINUS = '[-~=_]';
// A tax code can be misread as a digit, and a digital receipt's is one. L, M and O would match "1.75L".
const TAX_CODE = '(?:[A-HNPRXY][^ ]?|\\d| [^ ]{1,2})';
// The exit checker's marker line can add a letter or a mark beside the tax code.
const SUFFIX = `( ?${MINUS})? ?(?:${TAX_CODE}|[A-Z]{1,2} [A-Z])?[ .,:;'"*|/)]*$`;
const DOLLARS = `(?:\\d\\d?[,.]${DIGIT}{3}|${DIGIT}{1,5})`;

const SEPARATE_AMOUNT = new RegExp(
  `(?:^| )(-)?(?:\\$ ?)?(-)?(${DOLLARS}?)${SEPARATOR}(${DIGIT}{2})${SUFFIX}`,
);
const ATTACHED_AMOUNT = new RegExp(`([^\\d.,])(\\d{1,4})[.,] ?(\\d\\d)${SUFFIX}`);
// Without its decimal point an amount resembles an item number, so it needs a space, a colon or a suffix.
const AMOUNT_WITHOUT_POINT = /^(\d{1,3})(?:[ :](\d\d)|(\d[079])(?=-| [AEHNY]$))(-)? ?[A-HNY]?$/;

export interface LabeledAmount {
  label: string;
  /** Negative when printed with a leading or trailing minus sign. */
  amount: Cents;
}

function toSignedCents(dollars = '', cents = '', minusSign?: string): Cents {
  const magnitude = Number(restoreDigits(dollars + cents).replace(/\D/g, ''));
  return minusSign && magnitude > 0 ? -magnitude : magnitude;
}

function matchSeparateAmount(text: string): LabeledAmount | null {
  const match = SEPARATE_AMOUNT.exec(text);
  if (!match) return null;
  const [, outerMinus, innerMinus, dollars = '', cents = '', trailingMinus] = match;
  // "B.OO", "1.OZ" and "3LB, 12" are words.
  if (!/\d/.test(dollars + cents) || /[A-Z]{2}[.,] |OZ|LB\b(?![.,])/.test(match[0])) return null;
  const label = text.slice(0, match.index);
  // In "/ 61002.00-" the digits start with a savings reference.
  if (label.endsWith('/') && dollars.length > 2) return null;
  const amount = toSignedCents(dollars, cents, outerMinus ?? innerMinus ?? trailingMinus);
  return { label, amount };
}

function matchAttachedAmount(text: string): LabeledAmount | null {
  const match = ATTACHED_AMOUNT.exec(text);
  return (
    match && {
      label: text.slice(0, match.index + 1).trim(),
      amount: toSignedCents(match[2], match[3], match[4]),
    }
  );
}

function matchAmountWithoutPoint(text: string): LabeledAmount | null {
  const match = AMOUNT_WITHOUT_POINT.exec(text);
  return match && { label: '', amount: toSignedCents(match[1], match[2] ?? match[3], match[4]) };
}

/** Restores two-digit cents: "18.449 A" repeats a digit, and "18.4 9" has an extra space. */
function restoreCents(text: string): string {
  return text
    .replace(/([.,])(?:(\d)\2(\d)|(\d)(\d)\5)(?=-| [AEHNY]$)/, '$1$2$3$4$5')
    .replace(/(\d[.,]\d) (\d)(?=-?(?: ?[AEHNY])?$)/, '$1$2');
}

/** Splits normalized text such as "BATH TOWEL 12,97 A" into its label and final amount. */
export function splitTrailingAmount(rowText: string): LabeledAmount | null {
  const text = restoreCents(rowText);
  return matchSeparateAmount(text) ?? matchAttachedAmount(text) ?? matchAmountWithoutPoint(text);
}

/** Splits text whose amount is listed first, such as "8.49 1200345 ORG OAT BAR". */
export function splitLeadingAmount(text: string): LabeledAmount | null {
  const match = /^(\d{1,4})[.,](\d\d)(-)? ?[A-HNY]? (.*\d{3}.*)$/.exec(text);
  return match && { label: match[4] ?? '', amount: toSignedCents(match[1], match[2], match[3]) };
}

/** Splits "CAGE EGGS 749" or "CAGE EGGS 7:49". A description can end in such digits too. */
export function splitDamagedAmount(text: string): LabeledAmount | null {
  const match = /^(.*?\S) (\d{1,3})[ :;'-]?(\d9|97|\d0(?=-))(-)? ?[A-HNY]?$/.exec(text);
  return match && { label: match[1] ?? '', amount: toSignedCents(match[2], match[3], match[4]) };
}

/** Whether a shelf price can end in these cents. Any other amount is a package's weight times a unit price. */
export function hasShelfPriceEnding(amount: Cents): boolean {
  return amount % 10 === 9 || [97, 88, 0].includes(amount % 100);
}
