import { createFilledArray, createRange, listCombinations } from '../../engine/arrays';
import { EMPTY, type PuzzleModel, type Rule, type Technique } from '../../engine/model';
import { createNakedSingle } from '../../engine/techniques/singles';
import { createNakedSubset } from '../../engine/techniques/subsets';
import {
  createGroupRule,
  createUsedValueElimination,
  type ValueGroup,
} from '../../engine/techniques/valueGroups';
import type { PuzzleLogic } from '../puzzleType';
import {
  getCompletions,
  givensSchema,
  listRowCells,
  listTriangles,
  type NumberPyramidGivens,
  type Triangle,
} from './givens';
import {
  createNoDouble,
  createNoRepeat,
  createOptionTechniques,
  createRangeLimit,
  createSharedNeighbor,
  createSumOrDifference,
} from './triangleTechniques';

/** Clue `top` is the joint below the block `top`, which shows the operation once it is met. */
function createTriangleRule(triangle: Triangle): Rule {
  const [top, left, right] = triangle;
  return {
    key: 'sumOrDifference',
    cells: triangle,
    clues: [top],
    isSatisfiable: (candidates) =>
      candidates[left].some((first) =>
        candidates[right].some((second) =>
          getCompletions(first, second).some((value) => candidates[top].includes(value)),
        ),
      ),
  };
}

function createCellTechniques(
  cell: number,
  triangles: readonly Triangle[],
  paintedGroups: readonly ValueGroup[],
  maxValue: number,
): Technique[] {
  const domain = createRange(maxValue, 1);
  return [
    ...triangles.flatMap((triangle) => [
      createRangeLimit(triangle, cell, maxValue),
      ...paintedGroups.map((group) => createNoRepeat(triangle, cell, group.cells)),
      createSumOrDifference(triangle, cell),
      ...createOptionTechniques(triangle, cell, maxValue),
    ]),
    ...listCombinations(triangles, 2).map(([first, second]) =>
      createSharedNeighbor(first, second, cell),
    ),
    createNakedSingle({ key: 'nakedSingle', difficulty: 1 }, cell, domain, paintedGroups),
  ];
}

function createModel({ rows, paintedRows, maxValue }: NumberPyramidGivens): PuzzleModel {
  const domain = createRange(maxValue, 1);
  const givenValues = rows.flat().map((value) => (value === 0 ? EMPTY : value));
  const triangles = listTriangles(rows.length);
  const groups = paintedRows.map((row) => ({ cells: listRowCells(row), values: domain }));
  return {
    domains: givenValues.map(() => domain),
    givenValues,
    rules: [
      ...triangles.map(createTriangleRule),
      ...groups.map((group) => createGroupRule('repeatedValue', group)),
    ],
    createImplicitTechniques: () => groups.map(createUsedValueElimination),
    createTechniques: () => [
      ...givenValues.flatMap((_, cell) =>
        createCellTechniques(
          cell,
          triangles.filter((triangle) => triangle.includes(cell)),
          groups.filter((group) => group.cells.includes(cell)),
          maxValue,
        ),
      ),
      ...triangles.map((triangle) => createNoDouble(triangle, maxValue)),
      ...groups.map((group) => createNakedSubset({ key: 'nakedSubset', difficulty: 3 }, group, 2)),
    ],
  };
}

export const logic: PuzzleLogic<NumberPyramidGivens> = {
  givensSchema,
  techniqueKeys: [
    'range',
    'noRepeat',
    'nakedSingle',
    'sharedNeighbor',
    'sumOrDifference',
    'noDouble',
    'followOptions',
    'nakedSubset',
    'combineOptions',
  ],
  createModel,
  getSolutionShape: ({ rows }, solution) => ({
    // A grid of half blocks keeps the rows centred, so that a mirror image has the same hash.
    kind: 'grid',
    rows: rows.map((_, row) => {
      const padding = createFilledArray(rows.length - 1 - row, 0);
      const halves = listRowCells(row).flatMap((cell) => [solution[cell], solution[cell]]);
      return [...padding, ...halves, ...padding];
    }),
  }),
  getLessonAction: (_, [{ value }]) => ({ key: 'lesson.action', params: { value } }),
};
