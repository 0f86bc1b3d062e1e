import { createFilledArray, splitIntoRows } from '../../engine/arrays';
import { getGridSize } from '../../engine/grid';
import { EMPTY, type PuzzleModel, type Rule, type Technique } from '../../engine/model';
import { createCountRule } from '../../engine/techniques/cellCounts';
import type { PuzzleLogic } from '../puzzleType';
import {
  givensSchema,
  listMarks,
  LONG_MONTH,
  MONTH_LENGTHS,
  type Mark,
  type TakuzuGivens,
} from './givens';
import { listMarkedLines, listTriples, reverseLine, type MarkedLine } from './lines';
import {
  createDemandCount,
  createEqualPairCount,
  createFewCompletions,
  createHalfReached,
} from './lineTechniques';
import {
  createEqualPairTechniques,
  createMarkTechnique,
  createTripleTechniques,
} from './localTechniques';

function createMarkRule({ clue, cells, isEqual }: Mark): Rule {
  return {
    key: isEqual ? 'equalMark' : 'unequalMark',
    cells,
    clues: [clue],
    isSatisfiable: (candidates) =>
      candidates[cells[0]].some((first) =>
        candidates[cells[1]].some((second) => (first === second) === isEqual),
      ),
  };
}

function createTripleRule(cells: readonly number[]): Rule {
  return {
    key: 'triple',
    cells,
    isSatisfiable: (candidates) =>
      cells.some(
        (cell) => candidates[cell].length > 1 || candidates[cell][0] !== candidates[cells[0]][0],
      ),
  };
}

function createLineTechniques(lines: readonly MarkedLine[]): Technique[] {
  return [
    ...lines.flatMap((line) => createTripleTechniques(line, 'pair')),
    ...lines.flatMap((line) => createTripleTechniques(line, 'sandwich')),
    ...lines.flatMap(createEqualPairTechniques),
    ...lines.flatMap((line) =>
      MONTH_LENGTHS.flatMap((length) => [
        createHalfReached(line, length),
        createEqualPairCount(line, length),
        createDemandCount(line, length, false),
        createDemandCount(line, length, true),
        createDemandCount(reverseLine(line), length, true),
      ]),
    ),
    ...lines.map(createFewCompletions),
  ];
}

function createModel(givens: TakuzuGivens): PuzzleModel {
  const side = givens.grid.length;
  const marks = listMarks(givens);
  const lines = listMarkedLines(side, marks);
  return {
    domains: createFilledArray(side * side, MONTH_LENGTHS),
    givenValues: givens.grid.flat().map((value) => (value === 0 ? EMPTY : value)),
    rules: [
      ...marks.map(createMarkRule),
      ...lines.flatMap(listTriples).map(createTripleRule),
      ...lines.map(({ cells }) =>
        createCountRule('lineCount', { cells, value: LONG_MONTH, total: side / 2 }),
      ),
    ],
    createImplicitTechniques: () => [],
    createTechniques: () => [
      ...marks.map((mark) => createMarkTechnique(getGridSize(givens.grid), mark)),
      ...createLineTechniques(lines),
    ],
  };
}

export const logic: PuzzleLogic<TakuzuGivens> = {
  givensSchema,
  techniqueKeys: [
    'mark',
    'pair',
    'sandwich',
    'halfReached',
    'equalPair',
    'markCounting',
    'avoidTriple',
    'fewCompletions',
  ],
  createModel,
  getSolutionShape: (givens, solution) => ({
    kind: 'grid',
    rows: splitIntoRows(solution, givens.grid.length),
  }),
  getLessonAction: (_, placements) => ({
    key: 'lesson.action',
    params: { value: placements[0].value, count: placements.length },
  }),
};
