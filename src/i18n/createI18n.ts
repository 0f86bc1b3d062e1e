import { createInstance, type i18n as I18n, type ResourceLanguage } from 'i18next';

import { PUZZLE_TYPES } from '../puzzles/registry';
import { formatList } from './formatList';
import { DEFAULT_LOCALE, LOCALES, matchLocale, type Locale, type LocaleLoaders } from './locales';
import { NAMESPACE_LOADERS } from './namespaceLoaders';

type LoadersByNamespace = Record<string, LocaleLoaders>;

/** Returns an instance that is ready at once. It needs neither React nor React Native. */
export function createI18n(locale: Locale, extraNamespaces: LoadersByNamespace = {}): I18n {
  const loaders: LoadersByNamespace = {
    ...NAMESPACE_LOADERS,
    ...Object.fromEntries(PUZZLE_TYPES.map((puzzleType) => [puzzleType.id, puzzleType.locales])),
    ...extraNamespaces,
  };
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    fallbackLng: DEFAULT_LOCALE,
    ns: 'common',
    defaultNS: 'common',
    resources: Object.fromEntries(LOCALES.map((key) => [key, createLazyResources(key, loaders)])),
    initAsync: false,
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
  for (const listType of ['and', 'or'] as const) {
    i18n.services.formatter?.add(listType, (values: unknown, language = locale) =>
      formatList([values].flat().map(String), listType, matchLocale([language])),
    );
  }
  return i18n;
}

/** Each namespace is a getter, so its file is evaluated synchronously by its first lookup. */
function createLazyResources(locale: Locale, loaders: LoadersByNamespace): ResourceLanguage {
  const resources: ResourceLanguage = {};
  for (const [namespace, localeLoaders] of Object.entries(loaders)) {
    Object.defineProperty(resources, namespace, { enumerable: true, get: localeLoaders[locale] });
  }
  return resources;
}
