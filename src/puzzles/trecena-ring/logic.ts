import { createFilledArray } from '../../engine/arrays';
import { EMPTY, type PuzzleModel, type Rule, type Technique } from '../../engine/model';
import { createLastCell } from '../../engine/techniques/singles';
import { createNakedSubset } from '../../engine/techniques/subsets';
import {
  createGroupRule,
  createUsedValueElimination,
  type ValueGroup,
} from '../../engine/techniques/valueGroups';
import type { PuzzleLogic } from '../puzzleType';
import {
  getCyclicDistance,
  givensSchema,
  listSlotTags,
  listTags,
  NUMBERS,
  SLOTS,
  type RingGivens,
  type Tag,
} from './givens';
import {
  addLimitingTags,
  createBothNeighbors,
  createCountOnward,
  createOnlySlot,
  createRun,
  createTagElimination,
  createUsedNumber,
  listTagPaths,
} from './tagTechniques';

const RING: ValueGroup = { cells: SLOTS, values: NUMBERS };

function createTagRule({ clue, from, to, distance }: Tag): Rule {
  return {
    key: 'wrongDistance',
    cells: [from, to],
    clues: [clue],
    isSatisfiable: (candidates) =>
      candidates[from].some((first) =>
        candidates[to].some((second) => getCyclicDistance(first, second) === distance),
      ),
  };
}

/** Earlier deductions have left `slot` one candidate. */
function createOnlyNumber(slot: number): Technique {
  return {
    key: 'onlyNumber',
    difficulty: 1,
    scope: [slot],
    findDeduction({ values, candidates }) {
      if (values[slot] !== EMPTY || candidates[slot].length !== 1) return undefined;
      const [value] = candidates[slot];
      return {
        placements: [{ cell: slot, value }],
        regionCells: [slot],
        explanation: { key: 'hints.onlyNumber', params: { value } },
      };
    },
  };
}

function createTechniques(tags: readonly Tag[]): Technique[] {
  const tagsBySlot = SLOTS.map((slot) => listSlotTags(tags, slot));
  return [
    ...tagsBySlot.flat().map(createUsedNumber),
    ...tagsBySlot.map((slotTags, slot) => createBothNeighbors(slot, slotTags)),
    createLastCell({ key: 'lastSlot', difficulty: 1 }, RING),
    ...SLOTS.map((slot) => addLimitingTags(tags, createOnlyNumber(slot))),
    createOnlySlot(tags),
    ...tagsBySlot.flat().map(createCountOnward),
    addLimitingTags(tags, createNakedSubset({ key: 'pair', difficulty: 3 }, RING, 2)),
    ...[...listTagPaths(tags, 2), ...listTagPaths(tags, 3)].map(createRun),
  ];
}

function createModel(givens: RingGivens): PuzzleModel {
  const tags = listTags(givens);
  return {
    domains: createFilledArray(SLOTS.length, NUMBERS),
    givenValues: givens.numbers.map((number) => (number === 0 ? EMPTY : number)),
    rules: [createGroupRule('repeatedNumber', RING), ...tags.map(createTagRule)],
    createImplicitTechniques: () => [
      createUsedValueElimination(RING),
      ...tags.map(createTagElimination),
    ],
    createTechniques: () => createTechniques(tags),
  };
}

export const logic: PuzzleLogic<RingGivens> = {
  givensSchema,
  techniqueKeys: [
    'usedNumber',
    'bothNeighbors',
    'lastSlot',
    'onlyNumber',
    'onlySlot',
    'countOnward',
    'pair',
    'fewRuns',
  ],
  createModel,
  getSolutionShape: (_, solution) => ({ kind: 'ring', items: solution }),
  getLessonAction: (_, [{ value }]) => ({ key: 'lesson.action', params: { value } }),
};
