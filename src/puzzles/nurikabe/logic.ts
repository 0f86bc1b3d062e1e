import { splitIntoRows } from '../../engine/arrays';
import { EMPTY, type PuzzleModel } from '../../engine/model';
import {
  createPositionTechniques,
  type PositionTechnique,
} from '../../engine/techniques/positionTechniques';
import type { PuzzleLogic } from '../puzzleType';
import { createCenote } from './cenote';
import { givensSchema, ROCK, WATER, type NurikabeGivens } from './givens';
import {
  findFork,
  findIslandBottleneck,
  findIslandComplete,
  findIslandExit,
  findIslandShapes,
  findOnlyIsland,
  findPoolThreat,
  findSeparation,
} from './islandTechniques';
import { createPosition, type Position } from './position';
import { createRules } from './rules';
import { findCutCell, findNoPool, findUnreachable, findWaterExit } from './waterTechniques';

const TECHNIQUES: readonly PositionTechnique<Position>[] = [
  { key: 'islandComplete', difficulty: 1, findDeduction: findIslandComplete },
  { key: 'separation', difficulty: 1, findDeduction: findSeparation },
  { key: 'islandExit', difficulty: 1, findDeduction: findIslandExit },
  { key: 'waterExit', difficulty: 1, findDeduction: findWaterExit },
  { key: 'noPool', difficulty: 1, findDeduction: findNoPool },
  { key: 'unreachable', difficulty: 2, findDeduction: findUnreachable },
  { key: 'fork', difficulty: 2, findDeduction: findFork },
  { key: 'cutCell', difficulty: 3, findDeduction: findCutCell },
  { key: 'bottleneck', difficulty: 3, findDeduction: findIslandBottleneck },
  { key: 'onlyIsland', difficulty: 3, findDeduction: findOnlyIsland },
  { key: 'islandShapes', difficulty: 4, findDeduction: findIslandShapes },
  { key: 'poolThreat', difficulty: 4, findDeduction: findPoolThreat },
];

function createModel(givens: NurikabeGivens): PuzzleModel {
  const cenote = createCenote(givens);
  return {
    domains: cenote.cells.map(() => [ROCK, WATER]),
    givenValues: cenote.numerals.map((numeral) => (numeral > 0 ? ROCK : EMPTY)),
    defaultValue: ROCK,
    rules: createRules(cenote),
    createImplicitTechniques: () => [],
    createTechniques: () =>
      createPositionTechniques(
        cenote.cells,
        (values) => createPosition(cenote, values),
        TECHNIQUES,
      ),
  };
}

export const logic: PuzzleLogic<NurikabeGivens> = {
  givensSchema,
  techniqueKeys: TECHNIQUES.map(({ key }) => key),
  createModel,
  getSolutionShape: ({ grid }, solution) => ({
    kind: 'grid',
    rows: splitIntoRows(solution, grid[0].length),
  }),
  getLessonAction: (_, placements) => ({
    key: 'lesson.action',
    params: { context: placements[0].value === WATER ? 'water' : 'rock', count: placements.length },
  }),
};
