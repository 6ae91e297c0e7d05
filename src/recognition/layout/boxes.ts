import type { Point, RecognizedLine, RecognizedPage } from '@/platform/types';

import { getSum } from '../collections';
import { isMostlyLowerCase, normalizeText } from '../text/characters';

/** A line of text in upright page coordinates, whose origin is the center of the photo. */
export interface TextBox {
  /** Normalized. */
  text: string;
  /** Whether the text was mostly lower case before normalization. */
  isLowerCase: boolean;
  left: number;
  right: number;
  /** The vertical center at the left and right edges. They differ where the paper is curled. */
  leftY: number;
  rightY: number;
  height: number;
}

/** Text at a greater angle to the page belongs to something else, such as packaging. */
const MAX_SLOPE = 0.6;

export function getWidth(box: TextBox): number {
  return box.right - box.left;
}

export function getCharacterWidth(box: TextBox): number {
  return getWidth(box) / box.text.length;
}

export function getCenterX(box: TextBox): number {
  return (box.left + box.right) / 2;
}

export function getCenterY(box: TextBox): number {
  return (box.leftY + box.rightY) / 2;
}

export function getSlope(box: TextBox): number {
  return (box.rightY - box.leftY) / getWidth(box);
}

function getMidpoint(first: Point, second: Point): Point {
  return [(first[0] + second[0]) / 2, (first[1] + second[1]) / 2];
}

function getCenterLine({
  corners: [topLeft, topRight, bottomRight, bottomLeft],
}: RecognizedLine): [Point, Point] {
  return [getMidpoint(topLeft, bottomLeft), getMidpoint(topRight, bottomRight)];
}

/** The median text direction in radians, weighted by character count. */
function getPageAngle(lines: RecognizedLine[]): number {
  const directions = lines.map((line) => {
    const [start, end] = getCenterLine(line);
    return { angle: Math.atan2(end[1] - start[1], end[0] - start[0]), weight: line.text.length };
  });
  const meanAngle = Math.atan2(
    getSum(directions.map(({ angle, weight }) => Math.sin(angle) * weight)),
    getSum(directions.map(({ angle, weight }) => Math.cos(angle) * weight)),
  );
  // Angles wrap at 180°, so they are ordered by their difference from the mean.
  const getDeviation = (angle: number) =>
    Math.atan2(Math.sin(angle - meanAngle), Math.cos(angle - meanAngle));
  directions.sort((a, b) => getDeviation(a.angle) - getDeviation(b.angle));

  let remainingWeight = getSum(directions.map(({ weight }) => weight)) / 2;
  for (const { angle, weight } of directions) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return angle;
  }
  return 0;
}

function createBox(line: RecognizedLine, page: RecognizedPage, pageAngle: number): TextBox {
  const rotatePoint = ([pageX, pageY]: Point): Point => {
    const [x, y] = [pageX - page.width / 2, pageY - page.height / 2];
    return [
      x * Math.cos(pageAngle) + y * Math.sin(pageAngle),
      y * Math.cos(pageAngle) - x * Math.sin(pageAngle),
    ];
  };
  const [start, end] = getCenterLine(line);
  const [left, leftY] = rotatePoint(start);
  const [right, rightY] = rotatePoint(end);
  const [topLeft, topRight, bottomRight, bottomLeft] = line.corners;
  const top = rotatePoint(getMidpoint(topLeft, topRight));
  const bottom = rotatePoint(getMidpoint(bottomLeft, bottomRight));
  return {
    text: normalizeText(line.text),
    isLowerCase: isMostlyLowerCase(line.text),
    left,
    right,
    leftY,
    rightY,
    height: bottom[1] - top[1],
  };
}

/** The page's lines with its rotation removed, from top to bottom. */
export function getUprightBoxes(page: RecognizedPage): TextBox[] {
  const lines = page.lines.filter((line) => line.corners.flat().every(Number.isFinite));
  const pageAngle = getPageAngle(lines);
  return (
    lines
      .map((line) => createBox(line, page, pageAngle))
      .filter((box) => box.text !== '' && box.height > 0 && getWidth(box) > 0)
      // A box of one or two characters has no reliable direction.
      .filter((box) => box.text.length <= 2 || Math.abs(getSlope(box)) <= MAX_SLOPE)
      .sort(compareBoxes)
  );
}

/** Orders boxes from top to bottom, then from left to right. */
export function compareBoxes(first: TextBox, second: TextBox): number {
  return getCenterY(first) - getCenterY(second) || first.left - second.left;
}
