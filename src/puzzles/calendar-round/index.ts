import type { PuzzleType } from '../puzzleType';

export const calendarRound: PuzzleType = {
  id: 'calendar-round',
  act: 2,
  family: 'cycles',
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
  loadVariants: () => require('../../../content/variants/calendar-round.json'),
};
