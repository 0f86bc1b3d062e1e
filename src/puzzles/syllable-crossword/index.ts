import type { PuzzleType } from '../puzzleType';

export const syllableCrossword: PuzzleType = {
  id: 'syllable-crossword',
  act: 2,
  family: 'glyphs',
  isWordPuzzle: true,
  locales: {
    en: () => require('./locales/en.json'),
    de: () => require('./locales/de.json'),
    es: () => require('./locales/es.json'),
    fr: () => require('./locales/fr.json'),
    bg: () => require('./locales/bg.json'),
  },
  loadLogic: () => require('./logic').logic,
  loadView: () => require('./view').view,
  loadVariants: () => require('../../../content/variants/syllable-crossword.json'),
};
