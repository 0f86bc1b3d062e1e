export const LOCALES = ['en', 'de', 'es', 'fr', 'bg'] as const;
export type Locale = (typeof LOCALES)[number];

export const DEFAULT_LOCALE: Locale = 'en';

/** One namespace's translations. A loader runs when its language first needs the namespace. */
export type LocaleLoaders = Record<Locale, () => object>;

/** Each language's name in that language, as a language list shows it. */
export const LOCALE_NAMES: Record<Locale, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  bg: 'Български',
};

/** Returns the first supported language among the BCP 47 `languageTags`, or else English. */
export function matchLocale(languageTags: readonly string[]): Locale {
  for (const languageTag of languageTags) {
    const languageCode = languageTag.split('-')[0].toLowerCase();
    const locale = LOCALES.find((candidate) => candidate === languageCode);
    if (locale !== undefined) {
      return locale;
    }
  }
  return DEFAULT_LOCALE;
}
