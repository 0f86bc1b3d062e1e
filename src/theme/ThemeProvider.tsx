import { createContext, type ReactElement, type ReactNode, useContext } from 'react';

import { type ColorScheme, type Palette, palettes } from './palettes';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

const themes: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: palettes.dark },
  light: { scheme: 'light', colors: palettes.light },
};

const ThemeContext = createContext(themes.dark);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Nest a second provider around a part that keeps one scheme in both themes. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
