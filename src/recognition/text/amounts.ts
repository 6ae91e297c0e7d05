import type { Cents } from '@/utils/money';

import { DIGIT, restoreDigits } from './characters';

const SEPARATOR = ' ?[.,·] ?';
const MINUS = '[-~=_]';
// A tax code can be misread as a digit, and a digital receipt's is one. L, M and O would match "1.75L".
const TAX_CODE = `(?:[A-HNPRXY]{1,2}|\\d| [A-Z\\d]{1,2})`;
const SUFFIX = `( ?${MINUS})? ?${TAX_CODE}?[ .,:;'"*|]*$`;
const DOLLARS = `(?:\\d[,.]${DIGIT}{3}|${DIGIT}{1,4})`;

const SEPARATE_AMOUNT = new RegExp(
  `(?:^| )(-)?(?:\\$ ?)?(-)?(${DOLLARS}?)${SEPARATOR}(${DIGIT}{2})${SUFFIX}`,
);
const ATTACHED_AMOUNT = new RegExp(`([^\\d.,])(\\d{1,4})[.,](\\d\\d)${SUFFIX}`);
// Without its decimal point an amount resembles an item number, so it needs a space, a colon or a suffix.
const AMOUNT_WITHOUT_POINT = /^(\d{1,3})(?:[ :](\d\d)|(\d[079])(?=-| [AEHNY]$))(-)? ?[A-HNY]?$/;

export interface TrailingAmount {
  /** The text before the amount. */
  label: string;
  /** Negative when printed with a leading or trailing minus sign. */
  amount: Cents;
}

function toSignedCents(dollars = '', cents = '', minusSign?: string): Cents {
  const magnitude = Number(restoreDigits(dollars + cents).replace(/\D/g, ''));
  return minusSign && magnitude > 0 ? -magnitude : magnitude;
}

function matchSeparateAmount(text: string): TrailingAmount | null {
  const match = SEPARATE_AMOUNT.exec(text);
  if (!match) return null;
  const [, outerMinus, innerMinus, dollars = '', cents = '', trailingMinus] = match;
  // "LB.SO" and "3LB, 12" are words.
  if (!/\d.*\d/.test(dollars + cents) || /[A-Z]{2}/.test(dollars)) return null;
  const amount = toSignedCents(dollars, cents, outerMinus ?? innerMinus ?? trailingMinus);
  return { label: text.slice(0, match.index), amount };
}

function matchAttachedAmount(text: string): TrailingAmount | null {
  const match = ATTACHED_AMOUNT.exec(text);
  return (
    match && {
      label: text.slice(0, match.index + 1).trim(),
      amount: toSignedCents(match[2], match[3], match[4]),
    }
  );
}

function matchAmountWithoutPoint(text: string): TrailingAmount | null {
  const match = AMOUNT_WITHOUT_POINT.exec(text);
  return match && { label: '', amount: toSignedCents(match[1], match[2] ?? match[3], match[4]) };
}

/** Splits normalized text such as "BATH TOWEL 12,97 A" into its label and final amount. */
export function splitTrailingAmount(text: string): TrailingAmount | null {
  return matchSeparateAmount(text) ?? matchAttachedAmount(text) ?? matchAmountWithoutPoint(text);
}

/** Whether a shelf price can end in these cents. Any other amount is a package's weight times a unit price. */
export function hasShelfPriceEnding(amount: Cents): boolean {
  return amount % 10 === 9 || [97, 88, 0].includes(amount % 100);
}
