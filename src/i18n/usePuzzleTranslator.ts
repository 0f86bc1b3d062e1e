import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getPuzzleTranslator, type PuzzleTranslator } from './puzzleTranslator';

export function usePuzzleTranslator(typeId: string): PuzzleTranslator {
  // useTranslation returns a new `i18n` reference whenever the language changes.
  const { i18n } = useTranslation();
  return useMemo(() => getPuzzleTranslator(i18n, typeId), [i18n, typeId]);
}
