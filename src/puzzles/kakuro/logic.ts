import { createRange } from '../../engine/arrays';
import { EMPTY, type PuzzleModel, type Rule, type Technique } from '../../engine/model';
import { createNakedSingle } from '../../engine/techniques/singles';
import { createNakedSubset } from '../../engine/techniques/subsets';
import {
  createGroupRule,
  createUsedValueElimination,
  type ValueGroup,
} from '../../engine/techniques/valueGroups';
import type { PuzzleLogic } from '../puzzleType';
import { createFewOrders, createPartner, createRangeLimit } from './candidateTechniques';
import { createMask, DIGITS, getSupportedMask } from './combinations';
import {
  createCrossingTechniques,
  createLastCell,
  createOnlyCombination,
  createRequiredDigit,
} from './combinationTechniques';
import { givensSchema, listRuns, type KakuroGivens, type Run } from './givens';
import { createAnalyzedRun } from './runAnalysis';

function createRunGroup({ cells }: Run): ValueGroup {
  return { cells, values: DIGITS };
}

function createTotalRule({ cells, clue, total }: Run): Rule {
  return {
    key: 'runTotal',
    cells,
    clues: [clue],
    isSatisfiable(candidates) {
      const cellMasks = cells.map((cell) => createMask(candidates[cell]));
      return getSupportedMask(cellMasks, total) !== 0;
    },
  };
}

function createTechniques(plainRuns: readonly Run[], cellCount: number): Technique[] {
  const runs = plainRuns.map(createAnalyzedRun);
  const cellTechniques = createRange(cellCount).flatMap((cell) => {
    const [across, down] = runs.filter((run) => run.cells.includes(cell));
    const groups = [across, down].map(createRunGroup);
    return [
      ...createCrossingTechniques(cell, across, down),
      createNakedSingle({ key: 'nakedSingle', difficulty: 1 }, cell, DIGITS, groups),
    ];
  });
  return [
    ...runs.map(createLastCell),
    ...cellTechniques,
    ...runs.flatMap((run) => [
      createOnlyCombination(run),
      ...run.cells.flatMap((cell) => [createPartner(run, cell), createRangeLimit(run, cell)]),
      createRequiredDigit(run),
      createNakedSubset({ key: 'nakedSubset', difficulty: 3 }, createRunGroup(run), 2),
      createNakedSubset({ key: 'nakedSubset', difficulty: 4 }, createRunGroup(run), 3),
      createFewOrders(run),
    ]),
  ];
}

function createModel(givens: KakuroGivens): PuzzleModel {
  const runs = listRuns(givens);
  const groups = runs.map(createRunGroup);
  const givenValues = givens.grid
    .flat()
    .filter((digit) => digit !== null)
    .map((digit) => (digit === 0 ? EMPTY : digit));
  return {
    domains: givenValues.map(() => DIGITS),
    givenValues,
    rules: [
      ...groups.map((group) => createGroupRule('repeatedDigit', group)),
      ...runs.map(createTotalRule),
    ],
    createImplicitTechniques: () => groups.map(createUsedValueElimination),
    createTechniques: () => createTechniques(runs, givenValues.length),
  };
}

export const logic: PuzzleLogic<KakuroGivens> = {
  givensSchema,
  techniqueKeys: [
    'crossingRuns',
    'lastCell',
    'onlyCombination',
    'nakedSingle',
    'partner',
    'range',
    'requiredDigit',
    'nakedSubset',
    'fewOrders',
  ],
  createModel,
  getSolutionShape({ grid }, solution) {
    let cell = 0;
    const rows = grid.map((row) => row.map((digit) => (digit === null ? 0 : solution[cell++])));
    return { kind: 'grid', rows };
  },
  getLessonAction: (_, [{ value }]) => ({ key: 'lesson.action', params: { value } }),
};
