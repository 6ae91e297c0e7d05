import { findBest } from '../collections';

import { compareBoxes, getCharacterWidth, getWidth, type TextBox } from './boxes';

/** The number of following boxes, in vertical order, that can share a row with a box. */
const NEIGHBOR_COUNT = 16;
/** In text heights. */
const MAX_VERTICAL_OFFSET = 0.45;
const MAX_WORD_GAP = 0.7;
const MIN_HEIGHT_RATIO = 0.55;
/** In character widths. */
const MAX_OVERLAP = 2.5;
const MIN_REPEAT_OVERLAP = 0.55;
const MAX_DIGIT_GAP = 0.5;

/** The two parts of an item number or an amount, with a bar between them. */
const SPLIT_NUMBER = /^\d+\|\d+$|^\d{1,3}\|\d+[.,]/;

function orderHorizontally(first: TextBox, second: TextBox): [TextBox, TextBox] {
  return first.left + first.right <= second.left + second.right ? [first, second] : [second, first];
}

/** In character widths; negative for a gap. */
function getOverlap(leftBox: TextBox, rightBox: TextBox): number {
  return (leftBox.right - rightBox.left) / Math.min(getCharacterWidth(leftBox), getCharacterWidth(rightBox));
}

function isSameColumn(first: TextBox, second: TextBox): boolean {
  const [leftBox, rightBox] = orderHorizontally(first, second);
  const shorterLength = Math.min(first.text.length, second.text.length);
  return getOverlap(leftBox, rightBox) > Math.min(MAX_OVERLAP, shorterLength * 0.7);
}

/** The distance of rightBox from the continuation of leftBox, in text heights. */
function getVerticalOffset(leftBox: TextBox, rightBox: TextBox): number {
  const rise = leftBox.rightY - leftBox.leftY + (rightBox.rightY - rightBox.leftY);
  const slope = rise / (getWidth(leftBox) + getWidth(rightBox));
  const expectedY = leftBox.rightY + slope * (rightBox.left - leftBox.right);
  return Math.abs(rightBox.leftY - expectedY) / Math.max(leftBox.height, rightBox.height);
}

/** Joins two texts, without the characters that both boxes cover. */
function joinTexts(leftBox: TextBox, rightBox: TextBox): string {
  const overlap = getOverlap(leftBox, rightBox);
  if (overlap >= MIN_REPEAT_OVERLAP) {
    for (let length = Math.min(Math.round(overlap), rightBox.text.length); length > 0; length -= 1) {
      if (leftBox.text.endsWith(rightBox.text.slice(0, length)))
        return leftBox.text + rightBox.text.slice(length);
    }
    // Part of the last digit can be read as another digit.
    if (/\d$/.test(leftBox.text) && /^\d /.test(rightBox.text)) return leftBox.text + rightBox.text.slice(1);
  }
  const isSplitNumber = overlap > -MAX_DIGIT_GAP && SPLIT_NUMBER.test(`${leftBox.text}|${rightBox.text}`);
  return leftBox.text + (isSplitNumber ? '' : ' ') + rightBox.text;
}

function mergeRow(row: TextBox[]): TextBox {
  const { height, isLowerCase } = findBest(row, getWidth) ?? { height: 0, isLowerCase: false };
  return row
    .sort((a, b) => a.left - b.left)
    .reduce((leftBox, rightBox) => ({
      ...leftBox,
      text: joinTexts(leftBox, rightBox),
      right: rightBox.right,
      rightY: rightBox.rightY,
      height,
      isLowerCase,
    }));
}

/**
 * Joins boxes on a common baseline, best-aligned pairs first. boxes must be in vertical order, and maxGap is
 * in text heights.
 */
export function joinBoxes(boxes: TextBox[], maxGap: number): TextBox[] {
  const pairs: { leftBox: TextBox; rightBox: TextBox; cost: number }[] = [];
  boxes.forEach((box, index) => {
    for (const neighbor of boxes.slice(index + 1, index + 1 + NEIGHBOR_COUNT)) {
      const [leftBox, rightBox] = orderHorizontally(box, neighbor);
      const height = Math.max(box.height, neighbor.height);
      const gap = (rightBox.left - leftBox.right) / height;
      const offset = getVerticalOffset(leftBox, rightBox);
      const hasSimilarHeight = Math.min(box.height, neighbor.height) >= MIN_HEIGHT_RATIO * height;
      if (gap <= maxGap && offset <= MAX_VERTICAL_OFFSET && hasSimilarHeight) {
        pairs.push({ leftBox, rightBox, cost: offset + gap / 10 });
      }
    }
  });

  const rowByBox = new Map(boxes.map((box) => [box, [box]]));
  for (const { leftBox, rightBox } of pairs.sort((a, b) => a.cost - b.cost)) {
    const leftRow = rowByBox.get(leftBox) ?? [];
    const rightRow = rowByBox.get(rightBox) ?? [];
    if (leftRow === rightRow || leftRow.some((a) => rightRow.some((b) => isSameColumn(a, b)))) continue;
    leftRow.push(...rightRow);
    for (const box of rightRow) rowByBox.set(box, leftRow);
  }
  return [...new Set(rowByBox.values())].map(mergeRow).sort(compareBoxes);
}

/** Joins the boxes that recognition split at a space or inside a word. */
export function joinAdjacentBoxes(boxes: TextBox[]): TextBox[] {
  return joinBoxes(boxes, MAX_WORD_GAP);
}
