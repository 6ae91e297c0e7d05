import { type Cents, MAX_PRICE_CENTS } from '@/utils/money';

import { getCenterX, getCenterY, type TextBox } from '../layout/boxes';
import { splitTrailingAmount } from '../text/amounts';
import { countMatches, DIGIT, restoreDigits } from '../text/characters';

export interface PriceBox {
  box: TextBox;
  /** Null when the box is where the price prints but its text is incomplete. */
  amount: Cents | null;
  /** Whether the text lacks a decimal point or a digit, so that it can also be a number on packaging. */
  isDamaged: boolean;
}

/** A price at the photo's corner counts as this much smaller than one at its center. */
const OFF_CENTER_PENALTY = 0.5;
const DAMAGED_PRICE_WEIGHT = 0.7;

// A unit price or a label can precede the price in the same box.
const PRICE_PREFIX = '(?:^|[A-Z]{3} |[.,]\\d{2,3} )\\W{0,2}';
const PRICE_SUFFIX = '(?:\\W{0,2}| ?/?(?:LB|EA)\\.?)$';
const PRICE = new RegExp(
  `${PRICE_PREFIX}((?:\\d[,.](?=\\d{3}[.,]))?(?:${DIGIT} ?){1,4})[.,:·'-]{1,2} ?(${DIGIT} ?${DIGIT})${PRICE_SUFFIX}`,
);
const PRICE_WITHOUT_POINT = /^\$?(\d{1,4}) ?(\d9|97|88|00)$/;
const SAVINGS_LABEL = /SAVING|REBATE|INSTANT|AT ?REGIST/;

function parsePrice(text: string): Cents | null {
  const match = PRICE.exec(text);
  if (!match || !/\d.*\d/.test(text)) return null;
  const amount = Number(restoreDigits(`${match[1]}${match[2]}`).replace(/\D/g, ''));
  return amount <= MAX_PRICE_CENTS ? amount : null;
}

/** Digits that are much taller than a number above them are the price, whatever became of its point. */
function readDamagedPrice(box: TextBox, boxes: TextBox[]): PriceBox | null {
  if (countMatches(box.text, /\d/g) < Math.max(2, box.text.length - 2) || box.text.length > 8) return null;
  const hasItemNumberAbove = boxes.some(
    (other) => /^\d{3}/.test(other.text) && isAbovePrice(other, box) && box.height > 1.4 * other.height,
  );
  if (!hasItemNumberAbove) return null;
  const match = PRICE_WITHOUT_POINT.exec(box.text);
  return { box, amount: match && Number(`${match[1]}${match[2]}`), isDamaged: true };
}

/** Whether box is in the part of a tag above its price. The price's height gives the tag's scale. */
export function isAbovePrice(box: TextBox, priceBox: TextBox): boolean {
  const distanceAbove = (getCenterY(priceBox) - getCenterY(box)) / priceBox.height;
  const distanceLeft = (priceBox.right - box.left) / priceBox.height;
  return distanceAbove > 0.4 && distanceAbove < 6 && distanceLeft > -0.3 && distanceLeft < 10.5;
}

/** The prices in a photo, the tallest and most central first. pageRadius is half of the photo's diagonal. */
export function findPrices(boxes: TextBox[], pageRadius: number): PriceBox[] {
  const prices = boxes.flatMap((box) => {
    const amount = parsePrice(box.text);
    return amount === null ? (readDamagedPrice(box, boxes) ?? []) : { box, amount, isDamaged: false };
  });
  const getProminence = ({ box, isDamaged }: PriceBox) => {
    const distance = Math.min(1, Math.hypot(getCenterX(box), getCenterY(box)) / pageRadius || 0);
    return box.height * (1 - OFF_CENTER_PENALTY * distance) * (isDamaged ? DAMAGED_PRICE_WEIGHT : 1);
  };
  return prices.sort((a, b) => getProminence(b) - getProminence(a));
}

/** The regular price of a savings tag. tagBoxes are the boxes between its item number and its price. */
export function findWasPrice(tagBoxes: TextBox[], priceBox: TextBox, price: Cents): Cents | null {
  const amounts = tagBoxes.flatMap((box) => {
    const split = box.right > getCenterX(priceBox) ? splitTrailingAmount(box.text) : null;
    return split ? { box, value: Math.abs(split.amount), isNegative: split.amount < 0 } : [];
  });
  const confirmed = amounts.find((regular) =>
    amounts.some(
      (savings) => savings !== regular && savings.value > 0 && regular.value - savings.value === price,
    ),
  );
  if (confirmed) return confirmed.value;

  // Only one of the two amounts was read correctly. Savings are a round amount, and a price rarely is.
  if (!tagBoxes.some((box) => SAVINGS_LABEL.test(box.text))) return null;
  const regular = amounts.find(
    ({ value, isNegative }) => !isNegative && value > price && (value - price) % 10 === 0,
  );
  const savings = amounts.find(({ value }) => value > 0 && value % 10 === 0);
  // Both are plausible and they disagree, so either can be the misread one.
  if (regular && savings && regular !== savings) return null;
  if (regular && regular.value % 10 !== 0) return regular.value;
  return savings && savings !== regular ? price + savings.value : null;
}
