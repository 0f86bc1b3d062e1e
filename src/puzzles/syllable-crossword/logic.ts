import { createFilledArray } from '../../engine/arrays';
import { EMPTY, type PuzzleModel } from '../../engine/model';
import { createWordModelParts } from '../../engine/techniques/wordGrid';
import {
  createCommonFeature,
  createLinkedPairs,
  createReservedWords,
  getPositionCell,
  listSharedCellLinks,
} from '../../engine/techniques/wordLinks';
import { createSingleSlots, createSingleWords } from '../../engine/techniques/wordSingles';
import type { PuzzleLogic } from '../puzzleType';
import { createWordGrid, givensSchema, listSquares, type CrosswordGivens } from './givens';

function createModel(givens: CrosswordGivens): PuzzleModel {
  const grid = createWordGrid(givens);
  const givenValues = createFilledArray(grid.cellCount, EMPTY);
  for (const [cell, syllable] of givens.tiles) givenValues[cell] = grid.syllables.indexOf(syllable);
  return {
    ...createWordModelParts(grid),
    givenValues,
    createTechniques() {
      // The clue of a crossing has the index of its cell.
      const links = listSharedCellLinks(grid, (end) => getPositionCell(grid, end));
      return [
        ...createSingleWords(grid),
        ...createSingleSlots(grid),
        ...links.map((link) => createCommonFeature({ key: 'crossing', difficulty: 2 }, grid, link)),
        createReservedWords(3, grid),
        ...createLinkedPairs({ key: 'crossingPair', difficulty: 3 }, grid, links),
      ];
    },
  };
}

export const logic: PuzzleLogic<CrosswordGivens> = {
  givensSchema,
  techniqueKeys: [
    'onlyLength',
    'knownSyllable',
    'onlyWord',
    'onlySlot',
    'crossing',
    'reservedWords',
    'crossingPair',
  ],
  createModel,
  getSolutionShape(givens, solution) {
    const { syllables } = createWordGrid(givens);
    const rows = givens.rows.map((text) => [...text]);
    listSquares(givens.rows).forEach(({ row, column }, cell) => {
      rows[row][column] = syllables[solution[cell]];
    });
    return { kind: 'grid', rows };
  },
  getLessonAction: () => ({ key: 'lesson.action' }),
};
