import { useMemo } from 'react';

import type { Message } from '../engine/message';
import type { PuzzleTranslator } from '../i18n/puzzleTranslator';
import { usePuzzleTranslator } from '../i18n/usePuzzleTranslator';
import { formatMessage } from './formatMessage';

interface PuzzleText {
  getText: PuzzleTranslator;
  /** Returns an array from the locale file, such as `rules` or `lesson.pages`. */
  getList<Item = string>(key: string): Item[];
  /** Returns rich text with the values in bold. */
  formatMessage(message: Message): string;
}

/** Returns the texts of a puzzle type in the current language. */
export function usePuzzleText(typeId: string): PuzzleText {
  const translate = usePuzzleTranslator(typeId);
  return useMemo(
    () => ({
      getText: translate,
      getList: <Item>(key: string) => translate(key, { returnObjects: true }) as unknown as Item[],
      formatMessage: (message) => formatMessage(translate, message),
    }),
    [translate],
  );
}
