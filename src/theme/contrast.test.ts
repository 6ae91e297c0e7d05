import { darkColors, lightColors } from './tokens/semantics';

const SURFACES = ['background', 'bar', 'card', 'inset', 'accentSurface', 'warningSurface', 'dangerSurface'];
const TEXT_COLORS = ['text', 'textSecondary', 'accent', 'warning', 'danger'];

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) => SURFACES.map((background) => [foreground, background])),
  ['onAccent', 'accent'],
  ['onDiscount', 'discount'],
  ['onInverse', 'inverse'],
  ['onMedia', 'media'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA for text', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'card'])('controlBorder on %s meets WCAG AA for controls', (background) => {
    expect(getContrastRatio(colors.controlBorder, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
