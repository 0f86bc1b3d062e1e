import { createFilledArray } from '../../engine/arrays';
import { getLinkShape } from '../../engine/linkGraph';
import { EMPTY, type PuzzleModel } from '../../engine/model';
import { createCountCompletion, createCountRule } from '../../engine/techniques/cellCounts';
import { ABSENT, PRESENCE_DOMAIN, PRESENT } from '../../engine/techniques/presence';
import type { PuzzleLogic } from '../puzzleType';
import { createDominoGrid, givensSchema, type DominosaGivens } from './givens';
import { createGlobalTechniques } from './globalTechniques';
import { createLocalTechniques } from './localTechniques';

function createModel(givens: DominosaGivens): PuzzleModel {
  const grid = createDominoGrid(givens);
  const squareCounts = grid.linksByNode.map((cells, clue) => ({
    cells,
    value: PRESENT,
    total: 1,
    clue,
  }));
  const dominoCounts = grid.dominoes.map(({ links, clue }) => ({
    cells: links,
    value: PRESENT,
    total: 1,
    clue,
  }));
  return {
    domains: createFilledArray(grid.links.length, PRESENCE_DOMAIN),
    givenValues: createFilledArray(grid.links.length, EMPTY),
    defaultValue: ABSENT,
    rules: [
      ...dominoCounts.map((count) => createCountRule('pairCount', count)),
      ...squareCounts.map((count) => createCountRule('partnerCount', count)),
    ],
    createImplicitTechniques: () =>
      [...squareCounts, ...dominoCounts].map((count) => createCountCompletion(count, ABSENT)),
    createTechniques: () => [...createLocalTechniques(grid), ...createGlobalTechniques(grid)],
  };
}

export const logic: PuzzleLogic<DominosaGivens> = {
  givensSchema,
  techniqueKeys: [
    'onlyPosition',
    'onlyPartner',
    'claimedPair',
    'overlap',
    'duplicate',
    'parity',
    'set',
  ],
  createModel,
  getSolutionShape(givens, solution) {
    const grid = createDominoGrid(givens);
    const linkValues = solution.map((value, link) =>
      value === PRESENT ? grid.dominoesByLink[link].clue : 0,
    );
    return getLinkShape(grid, linkValues);
  },
  getLessonAction(givens, [{ cell }]) {
    const { low, high } = createDominoGrid(givens).dominoesByLink[cell];
    return { key: 'lesson.action', params: { low, high } };
  },
};
