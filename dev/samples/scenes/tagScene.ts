import { drawBarcode, getTextWidth, type Scene, type SceneText } from './scene';

export interface SampleTag {
  itemNumber: string;
  description: string;
  price: string;
  /** A Fluent Emoji name. */
  icon: string;
  hasAsterisk?: boolean;
  isItemNumberSmudged?: boolean;
}

const WIDTH = 1200;
const HEIGHT = 900;
const SHELF_TOP = 480;
const TAG = { left: 320, top: 450, right: 880, bottom: 775 };
const MARGIN = 28;
const DESCRIPTION_LINE_LENGTH = 23;

const WALL_GRADIENTS = [
  ['#cfd6dc', '#a9b6c0'],
  ['#dcd3c8', '#bfb0a0'],
  ['#c9d8d0', '#a6bdb1'],
  ['#dbcdd1', '#bda7ae'],
  ['#d6d4e2', '#b0aec6'],
  ['#e2dbc4', '#c6bb98'],
] as const;

function drawShelf(variant: number): string {
  const [topColor, bottomColor] = WALL_GRADIENTS[variant % WALL_GRADIENTS.length] ?? WALL_GRADIENTS[0];
  return `
    <linearGradient id="wall" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <linearGradient id="beam" x2="0" y2="1">
      <stop stop-color="#e8763a"/><stop offset=".12" stop-color="#d9622a"/><stop offset="1" stop-color="#b3471a"/>
    </linearGradient>
    <linearGradient id="bay" x2="0" y2="1">
      <stop stop-color="#1d2024"/><stop offset=".3" stop-color="#33373c"/><stop offset="1" stop-color="#3b4046"/>
    </linearGradient>
    <rect width="${WIDTH}" height="${SHELF_TOP}" fill="url(#wall)"/>
    <rect y="${SHELF_TOP}" width="${WIDTH}" height="120" fill="url(#beam)"/>
    <rect y="${SHELF_TOP + 120}" width="${WIDTH}" height="${HEIGHT}" fill="url(#bay)"/>`;
}

function wrapText(text: string): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && extendedLine.length <= DESCRIPTION_LINE_LENGTH) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

/** At most two lines. A comma starts a new one. */
function wrapDescription(description: string): string[] {
  return description.toUpperCase().split(', ').flatMap(wrapText).slice(0, 2);
}

function layOutTag(tag: SampleTag): SceneText[] {
  const left = TAG.left + MARGIN;
  const right = TAG.right - MARGIN;
  const price = { text: tag.price, typeface: 'condensed', size: tag.price.length > 6 ? 100 : 124 } as const;
  const texts: SceneText[] = [
    {
      text: tag.itemNumber,
      typeface: 'condensed',
      size: 50,
      x: left,
      baseline: TAG.top + 62,
      isSmudged: tag.isItemNumberSmudged,
    },
    ...wrapDescription(tag.description).map((text, index): SceneText => ({
      text,
      typeface: 'serif',
      size: 34,
      x: left,
      baseline: TAG.top + 110 + index * 41,
    })),
    { text: 'PRICE PER EACH', typeface: 'condensed', size: 18, x: left, baseline: TAG.bottom - 62 },
    { text: `${tag.price}0`, typeface: 'condensed', size: 26, x: left, baseline: TAG.bottom - 30 },
    {
      text: 'SELL PRICE',
      typeface: 'condensed',
      size: 18,
      x: right - getTextWidth(price),
      baseline: TAG.bottom - 132,
    },
    { ...price, x: right, baseline: TAG.bottom - 30, align: 'right' },
  ];
  if (tag.hasAsterisk) {
    texts.push({
      text: '*',
      typeface: 'condensed',
      size: 84,
      x: right,
      baseline: TAG.top + 82,
      align: 'right',
    });
  }
  return texts;
}

/** Three units of a product on a shelf, above its price tag. */
export function createTagScene(tag: SampleTag): Scene {
  const variant = Number(tag.itemNumber);
  const tagSize = `width="${TAG.right - TAG.left}" height="${TAG.bottom - TAG.top}" rx="4"`;
  return {
    width: WIDTH,
    height: HEIGHT,
    backdrop: drawShelf(variant),
    icons: [
      { name: tag.icon, x: 130, y: SHELF_TOP - 262, size: 280 },
      { name: tag.icon, x: 790, y: SHELF_TOP - 262, size: 280 },
      { name: tag.icon, x: 415, y: SHELF_TOP - 365, size: 370 },
    ],
    paper: `
      <rect x="${TAG.left}" y="${TAG.top + 8}" ${tagSize} opacity=".4" filter="url(#blur)"/>
      <rect x="${TAG.left}" y="${TAG.top}" ${tagSize} fill="#fbfbf6"/>
      ${drawBarcode(tag.itemNumber, TAG.left + 270, TAG.top + 28, 170, 34)}`,
    texts: layOutTag(tag),
    tiltDegrees: ((variant % 5) - 2.5) * 0.7,
  };
}
