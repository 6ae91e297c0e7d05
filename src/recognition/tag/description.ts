import { getMedian, getSum } from '../collections';
import { getCenterY, getSlope, type TextBox } from '../layout/boxes';
import { joinBoxes } from '../layout/joinBoxes';
import { getLetterKey, restoreLetters } from '../text/characters';
import { isSimilar } from '../text/similarity';

const MAX_LINE_COUNT = 4;
/** Relative to the height of the description's other lines. */
const MIN_LINE_HEIGHT = 0.72;
const MAX_LINE_HEIGHT = 1.6;
const MAX_LINE_DISTANCE = 3.2;
const MAX_COLUMN_GAP = 4.5;
const MAX_INDENT = 2.5;
const MAX_SLOPE = 0.15;

const PRINTED_LABEL =
  /PRI?CE ?(?:PER|AT)|(?:SELL|UNIT) ?PRI?CE|INSTANT ?(?:SAV|REB)|^EXP\b|^EXP\d|^LI?MIT ?\d*$|^MFR/;
const AMOUNT = /^\W*\d*[.,]\d{2,3}$/;

export interface Description {
  text: string | null;
  isPerPound: boolean;
  /** The median height of its lines, or 0 without any. */
  lineHeight: number;
}

export function isDescriptionText(box: TextBox): boolean {
  return !box.isLowerCase && /[A-Z]{2}/.test(box.text) && !PRINTED_LABEL.test(box.text);
}

function isPerPoundLabel(box: TextBox): boolean {
  return isSimilar(getLetterKey(box.text).replace(/LB$/, 'POUND'), 'PRICEPERPOUND', 2);
}

/** Whether box continues the column of description lines that ends in previous. */
function isNextLine(box: TextBox, previous: TextBox, lineHeight: number): boolean {
  const distance = (box.leftY - previous.leftY) / lineHeight;
  return (
    distance > 0.5 &&
    distance < MAX_LINE_DISTANCE &&
    Math.abs(box.left - previous.left) < MAX_INDENT * lineHeight &&
    hasLineHeight(box, lineHeight)
  );
}

function hasLineHeight(box: TextBox, lineHeight: number): boolean {
  return box.height >= MIN_LINE_HEIGHT * lineHeight && box.height <= MAX_LINE_HEIGHT * lineHeight;
}

function findFirstLine(boxes: TextBox[], numberBox?: TextBox): TextBox | undefined {
  const lines = boxes.filter((box) => /[A-Z]/.test(box.text));
  if (!numberBox) {
    // Of the text in the frame, the description is the column with the most upper-case lines.
    const countLines = (line: TextBox) => collectLines(lines, line).length;
    return lines.filter(isDescriptionText).sort((a, b) => countLines(b) - countLines(a))[0];
  }
  return lines.find(
    (box) =>
      Math.abs(box.left - numberBox.left) < MAX_INDENT * numberBox.height &&
      box.right > numberBox.left &&
      box.leftY - numberBox.leftY < MAX_LINE_DISTANCE * numberBox.height &&
      box.height > 0.4 * numberBox.height,
  );
}

function collectLines(boxes: TextBox[], firstLine: TextBox): TextBox[] {
  const lines = [firstLine];
  for (const box of boxes) {
    const lineHeight = getSum(lines.map((line) => line.height)) / lines.length;
    if (lines.length < MAX_LINE_COUNT && isNextLine(box, lines.at(-1) ?? firstLine, lineHeight))
      lines.push(box);
  }
  return lines;
}

/** The text of line and of the boxes to its right, such as the size in "FRANCE    750 ML". */
function getRowText(line: TextBox, boxes: TextBox[]): string {
  const rightBoxes = boxes.filter(
    (box) =>
      box.left > line.left &&
      Math.abs(getCenterY(box) - getCenterY(line)) < line.height &&
      hasLineHeight(box, line.height),
  );
  const row = joinBoxes([line, ...rightBoxes], MAX_COLUMN_GAP).find(
    (box) => box.left === line.left && box.leftY === line.leftY,
  );
  // A savings tag prints its regular price beside the description.
  return (row ?? line).text.replace(/ \d+\.\d[79]$| \*$/, '');
}

/** The large upper-case lines below the item number. tagBoxes must be in vertical order. */
export function findDescription(tagBoxes: TextBox[], numberBox?: TextBox): Description {
  const boxes = tagBoxes.filter(
    (box) =>
      (isPerPoundLabel(box) || (!box.isLowerCase && !PRINTED_LABEL.test(box.text))) &&
      /^[^•·].*[A-Z\d]/.test(box.text) &&
      !AMOUNT.test(box.text) &&
      (box.text.length < 8 || Math.abs(getSlope(box)) < MAX_SLOPE),
  );
  const firstLine = findFirstLine(boxes, numberBox);
  const lines = firstLine ? collectLines(boxes, firstLine) : [];
  const text = lines.map((line) => getRowText(line, boxes)).join(' ');
  return {
    text: restoreLetters(text) || null,
    isPerPound: lines.some(isPerPoundLabel),
    lineHeight: getMedian(lines.map((line) => line.height)),
  };
}
