import type { TextStyle } from 'react-native';

import { palette } from './primitives';

const sharedColors = {
  discount: palette.red700,
  onDiscount: palette.white,
  /** The camera and the photo viewer are black in both themes. */
  media: palette.black,
  onMedia: palette.white,
  scrim: palette.black60,
  shadow: palette.black25,
};

export const lightColors = {
  ...sharedColors,
  background: palette.sage50,
  bar: palette.sage100,
  card: palette.white,
  inset: palette.sage200,
  skeleton: palette.sage300,
  border: palette.sage300,
  /** The outline of an unchecked control, at a contrast of 3 or more. */
  controlBorder: palette.sage500,
  text: palette.sage900,
  textSecondary: palette.sage600,
  inverse: palette.sage900,
  onInverse: palette.white,
  accent: palette.green700,
  onAccent: palette.white,
  accentSurface: palette.green50,
  accentMuted: palette.green200,
  warning: palette.orange800,
  warningSurface: palette.orange50,
  danger: palette.red800,
  dangerSurface: palette.red50,
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...sharedColors,
  background: palette.slate950,
  bar: palette.slate850,
  card: palette.slate800,
  inset: palette.slate900,
  skeleton: palette.slate700,
  border: palette.slate700,
  controlBorder: palette.slate500,
  text: palette.cream100,
  textSecondary: palette.slate400,
  inverse: palette.cream100,
  onInverse: palette.slate950,
  accent: palette.amber400,
  onAccent: palette.amber950,
  accentSurface: palette.amber900,
  accentMuted: palette.amber800,
  warning: palette.orange300,
  warningSurface: palette.orange950,
  danger: palette.red300,
  dangerSurface: palette.red950,
};

export const typography = {
  priceLarge: {
    fontSize: 32,
    lineHeight: 38,
    fontWeight: '800',
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.5,
  },
  price: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '800',
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.3,
  },
  priceSmall: { fontSize: 16, lineHeight: 22, fontWeight: '800', fontVariant: ['tabular-nums'] },
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  titleLarge: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  titleSmall: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  bodyLarge: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
