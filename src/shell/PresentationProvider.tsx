import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { createI18n } from '../i18n/createI18n';
import type { Locale } from '../i18n/locales';
import type { ThemePreference } from '../settings/settingsSlice';
import { palettes, ThemeProvider } from '../theme';

interface PresentationProviderProps {
  locale: Locale;
  theme: ThemePreference;
  children: ReactNode;
}

/** Provides the language and the colour scheme. */
export function PresentationProvider({
  locale,
  theme,
  children,
}: PresentationProviderProps): ReactElement {
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    // The native root view shows through during screen transitions.
    void setBackgroundColorAsync(palettes[scheme].background);
  }, [scheme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider scheme={scheme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
