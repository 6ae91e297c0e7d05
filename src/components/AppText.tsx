import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { typography, useTheme, type ColorName, type TextVariant } from '@/theme';

const MAX_FONT_SCALE = 2;

/** For headers, tabs and badges, whose size is bounded by the layout. */
export const COMPACT_FONT_SCALE = 1.3;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
