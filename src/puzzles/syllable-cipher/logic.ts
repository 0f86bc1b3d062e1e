import { createRange } from '../../engine/arrays';
import { EMPTY, type PuzzleModel } from '../../engine/model';
import { createGroupRule, createUsedValueElimination } from '../../engine/techniques/valueGroups';
import {
  createWordModelParts,
  findSpelledWord,
  getSpelling,
} from '../../engine/techniques/wordGrid';
import { createCommonFeature, listSharedCellLinks } from '../../engine/techniques/wordLinks';
import { createSingleWords } from '../../engine/techniques/wordSingles';
import type { PuzzleLogic } from '../puzzleType';
import {
  createWordGrid,
  getOccurrenceClue,
  givensSchema,
  listSigns,
  type CipherGivens,
} from './givens';
import { createSignTechniques } from './signTechniques';

function createModel(givens: CipherGivens): PuzzleModel {
  const grid = createWordGrid(givens);
  const parts = createWordModelParts(grid);
  const signGroup = {
    cells: createRange(grid.cellCount),
    values: createRange(grid.syllables.length),
  };
  return {
    domains: parts.domains,
    givenValues: listSigns(givens.blocks).map((sign) => {
      const reading = givens.readings.find(([other]) => other === sign);
      return reading ? grid.syllables.indexOf(reading[1]) : EMPTY;
    }),
    rules: [createGroupRule('repeatedSyllable', signGroup), ...parts.rules],
    createImplicitTechniques: () => [
      ...parts.createImplicitTechniques(),
      createUsedValueElimination(signGroup),
    ],
    createTechniques: () => [
      ...createSingleWords(grid),
      ...createSignTechniques(grid),
      ...listSharedCellLinks(grid, (end) => getOccurrenceClue(grid, end)).map((link) =>
        createCommonFeature({ key: 'sharedSign', difficulty: 3 }, grid, link),
      ),
    ],
  };
}

export const logic: PuzzleLogic<CipherGivens> = {
  givensSchema,
  techniqueKeys: [
    'onlyLength',
    'repeatedSign',
    'knownSyllable',
    'onlyWord',
    'signCount',
    'sharedPosition',
    'sharedSign',
  ],
  createModel,
  getSolutionShape(givens, solution) {
    // The drawings and the block order are arbitrary, so only the spelled words count.
    const grid = createWordGrid(givens);
    const words = grid.slots.map((_, slot) => findSpelledWord(grid, slot, solution));
    return { kind: 'set', items: words.map((word) => getSpelling(grid, word)) };
  },
  getLessonAction: () => ({ key: 'lesson.action' }),
};
