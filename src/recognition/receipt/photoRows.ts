import type { RecognizedPage } from '@/platform/types';

import { getMedian } from '../collections';
import { getCenterX, getCenterY, getSlope, getUprightBoxes, type TextBox } from '../layout/boxes';
import { joinAdjacentBoxes, joinBoxes } from '../layout/joinBoxes';

import { alignAmounts, type LoneAmount } from './alignAmounts';
import { isFlag, parseLoneAmount, parseRow, type Row } from './rows';

/** In rows. */
const MAX_OFFSET = 1.6;
const OFFSET_COST = 0.6;
/** The number of labels on each side of an amount that are considered for it. */
const SEARCH_RADIUS = 4;
/** A label that ends in an amount, such as "VODKA 1.75", takes another only when it is well aligned. */
const REPLACEMENT_COST = 2;
/** What remains of a misread amount, such as "1089" or "1 0.89 A". */
const AMOUNT_FRAGMENT = /^(?=(?:.*\d){2})[\d .,:-]{2,9}[A-Z]?$/;

interface Column {
  boxes: TextBox[];
  /** The median slope around each box. A single short box gives an unreliable one. */
  slopes: number[];
}

function createColumn(boxes: TextBox[]): Column {
  const slopes = boxes.map(getSlope);
  return {
    boxes,
    slopes: slopes.map((_, index) => getMedian(slopes.slice(Math.max(0, index - 2), index + 3))),
  };
}

/** The distance between consecutive rows. */
function getRowPitch(amountBoxes: TextBox[]): number {
  const height = getMedian(amountBoxes.map((box) => box.height));
  const positions = amountBoxes.map(getCenterY);
  const pitch = getMedian(positions.slice(1).map((y, index) => y - (positions[index] ?? y)));
  return Math.min(Math.max(pitch, 0.7 * height), 2.2 * height);
}

function locateAmounts(labels: Column, rows: Row[], amounts: Column): LoneAmount[] {
  const pitch = getRowPitch(amounts.boxes);
  const labelPositions = labels.boxes.map(getCenterY);
  let nearestIndex = 0;

  return amounts.boxes.map((amountBox, amountIndex) => {
    while ((labelPositions[nearestIndex] ?? Infinity) < getCenterY(amountBox)) nearestIndex += 1;
    const startIndex = Math.max(0, nearestIndex - SEARCH_RADIUS);
    const candidates = labels.boxes
      .slice(startIndex, nearestIndex + SEARCH_RADIUS)
      .flatMap((labelBox, index) => {
        const rowIndex = startIndex + index;
        const gap = amountBox.left - labelBox.right;
        // On an arc, the chord's slope is the mean of the slopes at its ends.
        const slope = ((labels.slopes[rowIndex] ?? 0) + (amounts.slopes[amountIndex] ?? 0)) / 2;
        const offset = (amountBox.leftY - labelBox.rightY - slope * gap) / pitch;
        const hasAmount = rows[rowIndex]?.amount !== null;
        if (Math.abs(offset) > MAX_OFFSET || gap < (hasAmount ? 0 : -2 * amountBox.height)) return [];
        return { rowIndex, offset, cost: OFFSET_COST * offset ** 2 + (hasAmount ? REPLACEMENT_COST : 0) };
      });
    const { text } = amountBox;
    return { amount: parseLoneAmount(text), text, candidates, precedingRowIndex: nearestIndex - 1 };
  });
}

/** The boxes of the amount column. A misread one counts too, so that it does not join another row's label. */
function findAmountBoxes(boxes: TextBox[]): TextBox[] {
  // An amount to the left of most text is a unit price or a misread item number.
  const textLeft = getMedian(boxes.filter((box) => /[A-Z]{3}/.test(box.text)).map((box) => box.left));
  const validBoxes = new Set(
    boxes.filter((box) => box.left > textLeft && parseLoneAmount(box.text) !== null),
  );
  if (validBoxes.size === 0) return [];
  const columnLeft = getMedian([...validBoxes].map((box) => box.left));
  return boxes.filter(
    (box) => validBoxes.has(box) || (getCenterX(box) > columnLeft && AMOUNT_FRAGMENT.test(box.text)),
  );
}

/** Rebuilds the printed rows of a photo from its geometry. */
export function readPhotoRows(page: RecognizedPage): Row[] {
  const boxes = joinAdjacentBoxes(getUprightBoxes(page)).filter((box) => !isFlag(box.text));
  const amountBoxes = new Set(findAmountBoxes(boxes));
  const labelBoxes = joinBoxes(
    boxes.filter((box) => !amountBoxes.has(box)),
    Infinity,
  );
  const rows = labelBoxes.map((box) => parseRow(box.text, box.isLowerCase));
  return alignAmounts(rows, locateAmounts(createColumn(labelBoxes), rows, createColumn([...amountBoxes])));
}
