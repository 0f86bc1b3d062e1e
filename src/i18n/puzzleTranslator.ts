import type { i18n as I18n } from 'i18next';

/** Translates a key that is only known at run time. `key` may start with 'namespace:'. */
export type PuzzleTranslator = (key: string, values?: Record<string, unknown>) => string;

/** Returns the translator of a puzzle type, whose namespace is its id and whose keys are untyped. */
export function getPuzzleTranslator(i18n: I18n, typeId: string): PuzzleTranslator {
  const translate = i18n.t as PuzzleTranslator;
  return (key, values) => translate(key, { ...values, ns: typeId });
}
