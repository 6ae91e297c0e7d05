import type { ColorName } from '@/theme';

export const TONE_COLORS = {
  neutral: { background: 'inset', foreground: 'textSecondary' },
  accent: { background: 'accentSurface', foreground: 'accent' },
  solid: { background: 'accent', foreground: 'onAccent' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  discount: { background: 'discount', foreground: 'onDiscount' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
