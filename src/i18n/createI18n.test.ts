import type { i18n as I18n } from 'i18next';

import { createI18n } from './createI18n';
import { LOCALES, matchLocale, type Locale, type LocaleLoaders } from './locales';

const TEXTS: Partial<Record<Locale, object>> = {
  en: { englishOnly: 'Only here', either: 'Either {{values, or}}' },
  de: { both: 'Zeilen {{values, and}}' },
  fr: { days_one: '{{count}} jour', days_other: '{{count}} jours' },
};

function createSample(locale: Locale): { i18n: I18n; loadedLocales: Set<Locale> } {
  const loadedLocales = new Set<Locale>();
  const loadTexts = (key: Locale): object => {
    loadedLocales.add(key);
    return TEXTS[key] ?? {};
  };
  const sample = Object.fromEntries(
    LOCALES.map((key) => [key, () => loadTexts(key)]),
  ) as LocaleLoaders;
  return { i18n: createI18n(locale, { sample }), loadedLocales };
}

function translateSample(i18n: I18n, key: string, values: object = {}): string {
  return (i18n.t as (key: string, values: object) => string)(`sample:${key}`, values);
}

describe('createI18n', () => {
  it('translates as soon as it returns', () => {
    expect(createI18n('de').t('cancel')).toBe('Abbrechen');
  });

  it('loads no feature namespace at start-up', () => {
    expect(createSample('de').loadedLocales).toEqual(new Set());
  });

  it('loads a namespace only in the current language', () => {
    const { i18n, loadedLocales } = createSample('de');

    translateSample(i18n, 'both', { values: [1, 2] });

    expect(loadedLocales).toEqual(new Set(['de']));
  });

  it('falls back to English for a missing key', () => {
    expect(translateSample(createSample('de').i18n, 'englishOnly')).toBe('Only here');
  });

  it('joins an array with the "and" formatter', () => {
    expect(translateSample(createSample('de').i18n, 'both', { values: [1, 2, 3] })).toBe(
      'Zeilen 1, 2 und 3',
    );
  });

  it('joins an array with the "or" formatter', () => {
    expect(translateSample(createSample('en').i18n, 'either', { values: [4, 5] })).toBe(
      'Either 4 or 5',
    );
  });

  it("selects the plural form by the language's rules", () => {
    expect(translateSample(createSample('fr').i18n, 'days', { count: 0 })).toBe('0 jour');
  });
});

describe('matchLocale', () => {
  it('selects the first supported language', () => {
    expect(matchLocale(['ja-JP', 'es-MX', 'de'])).toBe('es');
  });

  it('selects English when no language is supported', () => {
    expect(matchLocale(['ja-JP'])).toBe('en');
  });
});
