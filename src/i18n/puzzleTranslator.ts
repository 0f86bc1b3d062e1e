import type { i18n as I18n } from 'i18next';

import { PUZZLE_TYPES } from '../puzzles/registry';

/** Translates a key that is only known at run time. `key` may start with 'namespace:'. */
export type PuzzleTranslator = (key: string, values?: Record<string, unknown>) => string;

export function isWordPuzzle(typeId: string): boolean {
  return PUZZLE_TYPES.some((puzzleType) => puzzleType.id === typeId && puzzleType.isWordPuzzle);
}

/**
 * Returns the translator of a puzzle type, whose namespace is its id and whose keys are untyped.
 * A word puzzle's `hints` are English in every locale, and so are their lists and plurals.
 */
export function getPuzzleTranslator(i18n: I18n, typeId: string): PuzzleTranslator {
  const translate = i18n.t as PuzzleTranslator;
  const hasEnglishHints = isWordPuzzle(typeId);
  return (key, values) => {
    const lng = hasEnglishHints && key.startsWith('hints.') ? 'en' : undefined;
    return translate(key, { ...values, ns: typeId, lng });
  };
}
