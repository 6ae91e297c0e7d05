export { createThemedStyles, darkTheme, lightTheme, ThemeContext, useTheme, type Theme } from './theme';
export { radii, sizes, spacing } from './tokens/primitives';
export { typography, type ColorName, type TextVariant } from './tokens/semantics';
