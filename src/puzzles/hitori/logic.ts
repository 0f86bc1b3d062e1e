import { splitIntoRows } from '../../engine/arrays';
import { listNeighborPairs } from '../../engine/grid';
import {
  EMPTY,
  type Candidates,
  type ImplicitTechnique,
  type PuzzleModel,
  type Rule,
} from '../../engine/model';
import { getOpenCells, listPlacements } from '../../engine/solverState';
import {
  createPositionTechniques,
  type PositionTechnique,
} from '../../engine/techniques/positionTechniques';
import type { PuzzleLogic } from '../puzzleType';
import { givensSchema, KEPT, SHADED, type HitoriGivens } from './givens';
import { createPage, isPageConnected, type Page } from './page';
import { createDiagonalTable, createPosition, type Position } from './position';
import {
  findCutCell,
  findDoublePair,
  findEitherTwin,
  findKeptTwin,
  findOffsetPair,
  findPair,
  findSandwich,
  findTwinWall,
} from './techniques';

const TECHNIQUES: readonly PositionTechnique<Position>[] = [
  { key: 'keptTwin', difficulty: 1, findDeduction: findKeptTwin },
  { key: 'sandwich', difficulty: 1, findDeduction: findSandwich },
  { key: 'pair', difficulty: 2, findDeduction: findPair },
  { key: 'cutCell', difficulty: 2, findDeduction: findCutCell },
  { key: 'twinWall', difficulty: 3, findDeduction: findTwinWall },
  { key: 'doublePair', difficulty: 3, findDeduction: findDoublePair },
  { key: 'eitherTwin', difficulty: 3, findDeduction: findEitherTwin },
  { key: 'offsetPair', difficulty: 4, findDeduction: findOffsetPair },
];

function isFixedTo(candidates: Candidates, cell: number, value: number): boolean {
  return candidates[cell].length === 1 && candidates[cell][0] === value;
}

function createAtMostOneRule(key: string, cells: readonly number[], value: number): Rule {
  return {
    key,
    cells,
    isSatisfiable: (candidates) =>
      cells.filter((cell) => isFixedTo(candidates, cell, value)).length <= 1,
  };
}

function createRules(page: Page): Rule[] {
  return [
    ...listNeighborPairs(page.size).map((pair) => createAtMostOneRule('touching', pair, SHADED)),
    ...page.twinGroups.map(({ cells }) => createAtMostOneRule('repeatedSign', cells, KEPT)),
    {
      key: 'dividedPage',
      cells: page.cells,
      isSatisfiable: (candidates) =>
        isPageConnected(page, (cell) => isFixedTo(candidates, cell, SHADED)),
    },
  ];
}

function hasRepeatedSign(page: Page, values: readonly number[]): boolean {
  return page.twinGroups.some(
    ({ cells }) => cells.filter((cell) => values[cell] !== SHADED).length > 1,
  );
}

function createNeighborKeeping(page: Page, cell: number): ImplicitTechnique {
  return {
    scope: [cell],
    findChanges: (state) =>
      state.values[cell] === SHADED
        ? { placements: listPlacements(state, page.neighborTable[cell], KEPT) }
        : undefined,
  };
}

/**
 * Once no sign repeats, keeps the cells that hold the page together. The techniques skip them,
 * because a hint to keep a sign without a twin would be of no use.
 */
function createFinalKeeping(
  page: Page,
  getPosition: (values: readonly number[]) => Position,
): ImplicitTechnique {
  return {
    scope: page.cells,
    findChanges(state) {
      if (hasRepeatedSign(page, state.values)) return undefined;
      const { isDividedBy } = getPosition(state.values);
      const cells = getOpenCells(state, page.cells).filter((cell) => isDividedBy([cell]));
      return { placements: listPlacements(state, cells, KEPT) };
    },
  };
}

function createModel(givens: HitoriGivens): PuzzleModel {
  const page = createPage(givens);
  const diagonalTable = createDiagonalTable(page);
  const getPosition = (values: readonly number[]): Position =>
    createPosition(page, diagonalTable, values);
  return {
    domains: page.cells.map(() => [KEPT, SHADED]),
    givenValues: page.cells.map(() => EMPTY),
    defaultValue: KEPT,
    rules: createRules(page),
    createImplicitTechniques: () => [
      ...page.cells.map((cell) => createNeighborKeeping(page, cell)),
      createFinalKeeping(page, getPosition),
    ],
    createTechniques: () => createPositionTechniques(page.cells, getPosition, TECHNIQUES),
    isVisiblyUnfinished: (values) => hasRepeatedSign(page, values),
  };
}

export const logic: PuzzleLogic<HitoriGivens> = {
  givensSchema,
  techniqueKeys: TECHNIQUES.map(({ key }) => key),
  createModel,
  getSolutionShape: ({ grid }, solution) => ({
    kind: 'grid',
    rows: splitIntoRows(solution, grid[0].length),
  }),
  getLessonAction: (_, [{ value }]) => ({
    key: 'lesson.action',
    params: { context: value === SHADED ? 'shade' : 'keep' },
  }),
};
