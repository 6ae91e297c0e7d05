import type { Point, RecognizedPage } from '@/platform/types';

export type Typeface = 'condensed' | 'serif' | 'monospace';

export interface SceneText {
  text: string;
  typeface: Typeface;
  size: number;
  x: number;
  baseline: number;
  /** The edge of the text that `x` gives. Defaults to left. */
  align?: 'left' | 'center' | 'right';
  /** Drawn blurred, and left out of the recognized page. */
  isSmudged?: boolean;
}

/** A square picture from the Fluent Emoji set. */
export interface SceneIcon {
  name: string;
  x: number;
  y: number;
  size: number;
}

/** One description of a sample photo, from which both its pixels and its recognized lines derive. */
export interface Scene {
  width: number;
  height: number;
  /** SVG elements. The layers are drawn in the order of these fields. */
  backdrop: string;
  icons: SceneIcon[];
  /** SVG elements. `paper` and `texts` are rotated by `tiltDegrees` around the center of the photo. */
  paper: string;
  texts: SceneText[];
  tiltDegrees: number;
}

/** Mean glyph advance as a fraction of the font size. The renderer scales each line to this width. */
const GLYPH_ADVANCES: Record<Typeface, number> = { condensed: 0.5, serif: 0.66, monospace: 0.6 };
const NARROW_GLYPHS = /[ .,/'•1Iijlrtf]/g;
const CAP_HEIGHT = 0.72;

export function getTextWidth({
  text,
  typeface,
  size,
}: Pick<SceneText, 'text' | 'typeface' | 'size'>): number {
  const narrowCount = typeface === 'monospace' ? 0 : (text.match(NARROW_GLYPHS)?.length ?? 0);
  return (text.length - narrowCount * 0.4) * GLYPH_ADVANCES[typeface] * size;
}

export function getTextLeft(line: SceneText): number {
  const offsets = { left: 0, center: 0.5, right: 1 };
  return line.x - getTextWidth(line) * offsets[line.align ?? 'left'];
}

function rotatePoint(scene: Scene, x: number, y: number): Point {
  const radians = (scene.tiltDegrees * Math.PI) / 180;
  const deltaX = x - scene.width / 2;
  const deltaY = y - scene.height / 2;
  return [
    Math.round(scene.width / 2 + deltaX * Math.cos(radians) - deltaY * Math.sin(radians)),
    Math.round(scene.height / 2 + deltaX * Math.sin(radians) + deltaY * Math.cos(radians)),
  ];
}

/** What text recognition returns for the scene's photo. */
export function getScenePage(scene: Scene): RecognizedPage {
  return {
    width: scene.width,
    height: scene.height,
    lines: scene.texts
      .filter((line) => !line.isSmudged)
      .map((line) => {
        const left = getTextLeft(line);
        const right = left + getTextWidth(line);
        const top = line.baseline - line.size * CAP_HEIGHT;
        return {
          text: line.text,
          corners: [
            rotatePoint(scene, left, top),
            rotatePoint(scene, right, top),
            rotatePoint(scene, right, line.baseline),
            rotatePoint(scene, left, line.baseline),
          ],
        };
      }),
  };
}

/** SVG bars whose widths follow `digits`. It looks like a barcode but encodes nothing. */
export function drawBarcode(digits: string, x: number, y: number, width: number, height: number): string {
  const barCount = Math.floor(width / 7);
  return Array.from({ length: barCount }, (_, index) => {
    const barWidth = 1.5 + ((Number(digits[index % digits.length]) + index) % 4);
    return `<rect x="${x + index * 7}" y="${y}" width="${barWidth}" height="${height}" fill="#1b1b1b"/>`;
  }).join('');
}
