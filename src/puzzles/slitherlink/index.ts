import type { PuzzleType } from '../puzzleType';

export const slitherlink: PuzzleType = {
  id: 'slitherlink',
  act: 4,
  family: 'cities',
  isWordPuzzle: false,
  locales: {
    en: () => require('./locales/en.json'),
    de: () => require('./locales/de.json'),
    es: () => require('./locales/es.json'),
    fr: () => require('./locales/fr.json'),
    bg: () => require('./locales/bg.json'),
  },
  loadLogic: () => require('./logic').logic,
  loadView: () => require('./view').view,
  loadVariants: () => require('../../../content/variants/slitherlink.json'),
};
