import { readFileSync } from 'node:fs';

import { parse, type Font } from 'opentype.js';
import sharp from 'sharp';

import {
  getTextLeft,
  getTextWidth,
  type Scene,
  type SceneIcon,
  type SceneText,
  type Typeface,
} from '../scenes/scene';

const ICON_VIEW_BOX = '0 0 32 32';
const ICON_PIXELS = 400;

function loadFont(filePath: string): Font {
  return parse(new Uint8Array(readFileSync(filePath)).buffer);
}

// Text is drawn as outlines, so the result does not depend on the system's fonts.
const FONTS: Record<Typeface, Font> = {
  condensed: loadFont(
    require.resolve('@fontsource/roboto-condensed/files/roboto-condensed-latin-700-normal.woff'),
  ),
  serif: loadFont(require.resolve('@fontsource/roboto-slab/files/roboto-slab-latin-700-normal.woff')),
  monospace: loadFont(require.resolve('@fontsource/roboto-mono/files/roboto-mono-latin-500-normal.woff')),
};

let iconSet: Record<string, { body: string }> | undefined;

function getIconBody(name: string): string {
  // icons.json is 100 MB, so it is read on first use.
  iconSet ??= JSON.parse(
    readFileSync(require.resolve('@iconify-json/fluent-emoji/icons.json'), 'utf8'),
  ).icons;
  const icon = iconSet?.[name];
  if (!icon) throw new Error(`Fluent Emoji has no icon named "${name}"`);
  return icon.body;
}

/** Rasterizes each distinct icon once: their SVG filters take most of the rendering time. */
async function drawIcons(icons: SceneIcon[]): Promise<string> {
  const dataUris = new Map<string, string>();
  for (const name of new Set(icons.map((icon) => icon.name))) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_PIXELS}" height="${ICON_PIXELS}"
      viewBox="${ICON_VIEW_BOX}">${getIconBody(name)}</svg>`;
    const png = await sharp(Buffer.from(svg)).png().toBuffer();
    dataUris.set(name, `data:image/png;base64,${png.toString('base64')}`);
  }
  return icons
    .map(
      ({ name, x, y, size }) =>
        `<image href="${dataUris.get(name)}" x="${x}" y="${y}" width="${size}" height="${size}"/>`,
    )
    .join('');
}

function drawText(line: SceneText): string {
  const font = FONTS[line.typeface];
  let outline = '';
  let advance = 0;
  // Glyph by glyph, because Font.getPath throws on these fonts' substitution tables.
  for (const character of line.text) {
    const glyph = font.charToGlyph(character);
    outline += glyph.getPath(advance, 0, line.size).toPathData(2);
    advance += ((glyph.advanceWidth ?? 0) * line.size) / font.unitsPerEm;
  }
  const scale = getTextWidth(line) / advance;
  const transform = `translate(${getTextLeft(line)} ${line.baseline}) scale(${scale} 1)`;
  const path = `<path d="${outline}" transform="${transform}" fill="#1b1b1b"/>`;
  return line.isSmudged ? `<g filter="url(#blur)">${path}</g>` : path;
}

/** Returns the scene as a JPEG. */
export async function renderScene(scene: Scene): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${scene.width}" height="${scene.height}">
    <filter id="blur" x="-20%" y="-100%" width="140%" height="300%"><feGaussianBlur stdDeviation="8"/></filter>
    ${scene.backdrop}
    ${await drawIcons(scene.icons)}
    <g transform="rotate(${scene.tiltDegrees} ${scene.width / 2} ${scene.height / 2})">
      ${scene.paper}
      ${scene.texts.map(drawText).join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
