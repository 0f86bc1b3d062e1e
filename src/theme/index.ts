export { createThemedStyles } from './createThemedStyles';
export { type ColorName, type ColorScheme, type Palette, palettes } from './palettes';
export { type Theme, ThemeProvider, useTheme } from './ThemeProvider';
export * from './tokens';
export {
  useIsCompact,
  useIsNarrow,
  useIsTextLarge,
  useIsWide,
  useScreenMargin,
} from './useIsCompact';
