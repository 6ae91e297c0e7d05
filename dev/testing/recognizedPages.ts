import type { Point, RecognizedLine, RecognizedPage } from '@/platform/types';

/** A line of text with its top left corner and its height, in pixels. */
export type TextPlacement = [text: string, left: number, top: number, height: number];

const CHARACTER_WIDTH_RATIO = 0.6;
const RECEIPT_TEXT_HEIGHT = 30;
export const RECEIPT_ROW_PITCH = 34;

export function createPage(placements: TextPlacement[], width = 800, height = 500): RecognizedPage {
  const lines = placements.map(([text, left, top, textHeight]): RecognizedLine => {
    const right = left + text.length * textHeight * CHARACTER_WIDTH_RATIO;
    const bottom = top + textHeight;
    return {
      text,
      corners: [
        [left, top],
        [right, top],
        [right, bottom],
        [left, bottom],
      ],
    };
  });
  return { width, height, lines };
}

export function transformPage(page: RecognizedPage, transformPoint: (point: Point) => Point): RecognizedPage {
  const lines = page.lines.map(({ text, corners: [a, b, c, d] }): RecognizedLine => ({
    text,
    corners: [transformPoint(a), transformPoint(b), transformPoint(c), transformPoint(d)],
  }));
  return { ...page, lines };
}

/** Rotates clockwise about the center and rounds to whole pixels. */
export function rotatePage(page: RecognizedPage, degrees: number): RecognizedPage {
  const [cosine, sine] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const [centerX, centerY] = [page.width / 2, page.height / 2];
  return transformPage(page, ([x, y]) => [
    Math.round(centerX + (x - centerX) * cosine - (y - centerY) * sine),
    Math.round(centerY + (x - centerX) * sine + (y - centerY) * cosine),
  ]);
}

/** Formats a printed receipt row. Its columns are separated by at least two spaces. */
export function formatReceiptRow(number: string, description: string, amount: string): string {
  return `${number.padStart(11)} ${description.padEnd(16)}  ${amount.padStart(8)}`;
}

/** Lays out rows in a fixed-width font. Text that is separated by two or more spaces gets separate boxes. */
export function createReceiptPage(rows: string[]): RecognizedPage {
  const placements = rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map((match): TextPlacement => [
      match[0],
      40 + match.index * RECEIPT_TEXT_HEIGHT * CHARACTER_WIDTH_RATIO,
      40 + rowIndex * RECEIPT_ROW_PITCH,
      RECEIPT_TEXT_HEIGHT,
    ]),
  );
  return createPage(placements, 800, 80 + rows.length * RECEIPT_ROW_PITCH);
}
