// Renders the app's icons and splash images into assets/ from one glyph: a price tag with a falling arrow.
import path from 'node:path';

import { palette } from '@/theme/tokens/primitives';
import sharp from 'sharp';

import { PROJECT_DIRECTORY } from './stack/environment';

interface IconDefinition {
  fileName: string;
  sizePx: number;
  color: string;
  /** The glyph's width as a fraction of the image's. */
  glyphScale: number;
  background?: string;
}

// In a 100 by 100 box. White is the tag, and black is cut out of it.
const GLYPH_MASK = `
  <path d="M54 6H88Q94 6 94 12V46Q94 49 92 51L51 92Q46.5 96.5 42 92L8 58Q3.5 53.5 8 49L49 8Q51 6 54 6Z"
    fill="white" stroke="white" stroke-width="8" stroke-linejoin="round"/>
  <circle cx="77" cy="23" r="7.5" fill="black"/>
  <path d="M47 35V69M32 55L47 70L62 55"
    fill="none" stroke="black" stroke-width="9" stroke-linecap="round" stroke-linejoin="round"/>`;

const ICONS: IconDefinition[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    color: palette.amber950,
    glyphScale: 0.6,
    background: palette.amber400,
  },
  { fileName: 'icon-dark.png', sizePx: 1024, color: palette.amber400, glyphScale: 0.6 },
  // Android masks an adaptive icon to as little as a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', sizePx: 1024, color: palette.amber950, glyphScale: 0.4 },
  { fileName: 'monochrome-icon.png', sizePx: 1024, color: palette.white, glyphScale: 0.4 },
  { fileName: 'notification-icon.png', sizePx: 96, color: palette.white, glyphScale: 0.88 },
  { fileName: 'splash.png', sizePx: 512, color: palette.green700, glyphScale: 0.9 },
  { fileName: 'splash-dark.png', sizePx: 512, color: palette.amber400, glyphScale: 0.9 },
];

function createSvg({ sizePx, color, glyphScale }: IconDefinition): string {
  const side = 100 / glyphScale;
  const origin = (100 - side) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="${origin} ${origin} ${side} ${side}">
      <mask id="glyph">${GLYPH_MASK}</mask>
      <rect width="100" height="100" fill="${color}" mask="url(#glyph)"/>
    </svg>`;
}

async function renderIcon(icon: IconDefinition): Promise<void> {
  const image = sharp(Buffer.from(createSvg(icon)));
  // Flattening also drops the alpha channel, which the App Store rejects in the main icon.
  if (icon.background) image.flatten({ background: icon.background });
  await image.png().toFile(path.join(PROJECT_DIRECTORY, 'assets', icon.fileName));
}

void Promise.all(ICONS.map(renderIcon));
