import { LOCALES } from './locales';

const COUNTS = [0, 1, 2, 21, 260];

it("matches Node's plural rules with only the Intl APIs that Hermes has", () => {
  const selectForms = (): string[][] =>
    LOCALES.map((locale) => COUNTS.map((count) => new Intl.PluralRules(locale).select(count)));
  const expectedForms = selectForms();
  for (const name of ['PluralRules', 'Locale', 'ListFormat']) {
    Reflect.deleteProperty(Intl, name);
  }

  jest.requireActual('./pluralPolyfill');

  expect(selectForms()).toEqual(expectedForms);
});
