import { StyleSheet } from 'react-native';

import { type Palette, palettes } from './palettes';
import { useTheme } from './ThemeProvider';

/** Returns a hook that gives the styles of the current scheme. Each scheme is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(palettes.dark)),
    light: StyleSheet.create(buildStyles(palettes.light)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
