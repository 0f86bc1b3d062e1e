import { createRange } from '../../engine/arrays';
import { EMPTY, type PuzzleModel, type Rule } from '../../engine/model';
import type { PuzzleLogic } from '../puzzleType';
import {
  countMarks,
  getStopName,
  givensSchema,
  listSpokes,
  SLOT_COUNT,
  STOPS,
  type RingGivens,
  type Spoke,
} from './givens';
import { createSpokeTechniques } from './techniques';

function createSpokeRule(rings: readonly string[], { slot, total }: Spoke): Rule {
  return {
    key: 'spokeTotal',
    cells: [...rings.keys()],
    clues: [slot],
    isSatisfiable(candidates) {
      const countsByRing = rings.map((pattern, ring) =>
        candidates[ring].map((stop) => countMarks(pattern, stop, slot)),
      );
      const minimum = countsByRing.filter((counts) => !counts.includes(0)).length;
      const maximum = countsByRing.filter((counts) => counts.includes(1)).length;
      return minimum <= total && total <= maximum;
    },
  };
}

function createModel(givens: RingGivens): PuzzleModel {
  const { rings } = givens;
  const spokes = listSpokes(givens);
  return {
    domains: rings.map(() => STOPS),
    givenValues: rings.map(() => EMPTY),
    rules: spokes.map((spoke) => createSpokeRule(rings, spoke)),
    createImplicitTechniques: () => [],
    createTechniques: () => createSpokeTechniques(rings, spokes),
  };
}

export const logic: PuzzleLogic<RingGivens> = {
  givensSchema,
  techniqueKeys: [
    'fullSpoke',
    'neededMark',
    'certainMarks',
    'unreachableSpoke',
    'spokeSum',
    'spokeDifference',
  ],
  createModel,
  // The stops alone have too few combinations, so the shape is the marks on each spoke.
  getSolutionShape: ({ rings }, solution) => ({
    kind: 'ring',
    items: createRange(SLOT_COUNT).map((slot) =>
      rings.map((pattern, ring) => countMarks(pattern, solution[ring], slot)).join(''),
    ),
  }),
  getLessonAction: (_, [{ cell, value }]) => ({
    key: 'lesson.action',
    params: { ring: cell + 1, stop: getStopName(value) },
  }),
};
