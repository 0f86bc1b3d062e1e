import type { PuzzleType } from '../puzzleType';

export const mapColoring: PuzzleType = {
  id: 'map-coloring',
  act: 3,
  family: 'lordsAndBearers',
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
  loadVariants: () => require('../../../content/variants/map-coloring.json'),
};
