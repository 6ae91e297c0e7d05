import { findBest } from '../collections';
import { getCenterY, type TextBox } from '../layout/boxes';
import { parseDigits } from '../text/characters';

import { isDescriptionText } from './description';
import { isAbovePrice } from './price';

export interface ItemNumberBox {
  box: TextBox;
  itemNumber: string;
}

/** The usual geometry of a tag, in heights of its price. */
const USUAL_HEIGHT = 0.5;
const MIN_HEIGHT = 0.25;
const MAX_USUAL_DISTANCE_ABOVE = 4;
const MAX_USUAL_DISTANCE_LEFT = 7.5;

/** Each pattern captures a number whose box also holds a barcode, packaging or a handwritten note. */
const SHARED_BOX_PATTERNS = [
  /^(\d{4,7})0{4,}\W?\1/,
  /^(\d{7})[A-Z]+$/,
  /^(\S{7,8}) /,
  /^(\S{4,6}) (?:.{7,}|[X+])$/,
  /^[^\d#]{2,} (\d{5,7})$/,
];

function parseItemNumber(boxText: string): string | null {
  const text = boxText.replace(/^[^\dA-Z#.$]+|[^\dA-Z%"']+$/g, '');
  const readings = [
    ...SHARED_BOX_PATTERNS.map((pattern) => pattern.exec(text)?.[1] ?? ''),
    text.replace(/ /g, ''),
  ];
  return (
    readings.map(parseDigits).find((digits) => digits && digits.length >= 2 && digits.length <= 8) ?? null
  );
}

function hasDescriptionAt(box: TextBox, boxes: TextBox[], direction: 1 | -1): boolean {
  return boxes.some((other) => {
    const distance = (direction * (getCenterY(other) - getCenterY(box))) / box.height;
    const isAligned = Math.abs(other.left - box.left) < 2 * box.height;
    return (
      distance > 0.4 &&
      distance < 2 &&
      isAligned &&
      other.height > 0.4 * box.height &&
      isDescriptionText(other)
    );
  });
}

function getPositionScore(box: TextBox, priceBox: TextBox): number {
  const distanceAbove = (getCenterY(priceBox) - getCenterY(box)) / priceBox.height;
  const distanceLeft = (priceBox.right - box.left) / priceBox.height;
  return (
    Math.min(1, box.height / priceBox.height / USUAL_HEIGHT) -
    0.3 * Math.max(0, distanceAbove - MAX_USUAL_DISTANCE_ABOVE) -
    0.3 * Math.max(0, distanceLeft - MAX_USUAL_DISTANCE_LEFT) -
    (box.left > priceBox.left ? 0.8 : 0)
  );
}

/** The large number above the description. Without priceBox, any position in the photo qualifies. */
export function findItemNumber(boxes: TextBox[], priceBox?: TextBox): ItemNumberBox | undefined {
  const candidates = boxes.flatMap((box) => {
    const itemNumber = parseItemNumber(box.text);
    const isOnTag = !priceBox || (isAbovePrice(box, priceBox) && box.height >= MIN_HEIGHT * priceBox.height);
    if (itemNumber === null || !isOnTag) return [];
    const score =
      (priceBox ? getPositionScore(box, priceBox) : 0.5) +
      (hasDescriptionAt(box, boxes, 1) ? 0.6 : 0) -
      (hasDescriptionAt(box, boxes, -1) ? 0.6 : 0) -
      (itemNumber.length < 4 ? 0.5 : 0);
    return score >= 0.7 ? { box, itemNumber, score } : [];
  });
  return findBest(candidates, ({ box, score }) => (priceBox ? score : box.height));
}
