import { useTranslation } from 'react-i18next';

import { matchLocale, type Locale } from './locales';

/** Returns the locale that text is being shown in, for the helpers of `format.ts`. */
export function useLocale(): Locale {
  return matchLocale([useTranslation().i18n.language]);
}
