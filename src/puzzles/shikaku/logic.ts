import { createFilledArray, createRange } from '../../engine/arrays';
import type { SolutionShape } from '../../engine/canonicalHash';
import { getGridSize } from '../../engine/grid';
import { EMPTY, type ImplicitTechnique, type PuzzleModel, type Rule } from '../../engine/model';
import { listEliminations, listPlacements } from '../../engine/solverState';
import type { PuzzleLogic } from '../puzzleType';
import { givensSchema, type ShikakuGivens } from './givens';
import { decodeRectangle, getDimensions, listSquares } from './rectangles';
import { createTechniques } from './techniques';
import { createWall, getSquareCell, getSquareCells, type Wall } from './wall';

function createAreaRule(wall: Wall, clue: number): Rule {
  return {
    key: 'area',
    cells: [clue],
    clues: [clue],
    isSatisfiable: (candidates) =>
      candidates[clue].some((shape) => wall.shapesByClue[clue].includes(shape)),
  };
}

/** The stone of the square's owner covers it, and no other stone does. */
function createCoverageRule(wall: Wall, square: number): Rule {
  const cell = getSquareCell(wall, square);
  const clues = wall.cluesBySquare[square];
  return {
    key: 'coverage',
    cells: [cell, ...clues],
    isSatisfiable: (candidates) =>
      candidates[cell].some((owner) =>
        clues.every((clue) =>
          candidates[clue].some((shape) => wall.coversSquare(shape, square) === (clue === owner)),
        ),
      ),
  };
}

/** A laid stone owns its squares. */
function createStoneOwnership(wall: Wall, clue: number): ImplicitTechnique {
  return {
    scope: [clue],
    findChanges(state) {
      if (state.values[clue] === EMPTY) return undefined;
      const squares = listSquares(wall.size, wall.getRectangle(state.values[clue]));
      return { placements: listPlacements(state, getSquareCells(wall, squares), clue) };
    },
  };
}

/** The owner of a square keeps the shapes that cover it, and every other clue loses them. */
function createOwnerElimination(wall: Wall, square: number): ImplicitTechnique {
  const cell = getSquareCell(wall, square);
  return {
    scope: [cell],
    findChanges(state) {
      const owner = state.values[cell];
      if (owner === EMPTY) return undefined;
      return {
        eliminations: listEliminations(
          state,
          wall.cluesBySquare[square],
          (shape, clue) => wall.coversSquare(shape, square) !== (clue === owner),
        ),
      };
    },
  };
}

function createModel(givens: ShikakuGivens): PuzzleModel {
  const wall = createWall(givens);
  const clues = createRange(wall.clues.length);
  const squares = createRange(wall.cluesBySquare.length);
  return {
    domains: [...wall.shapesByClue, ...wall.cluesBySquare],
    givenValues: createFilledArray(clues.length, EMPTY),
    rules: [
      ...clues.map((clue) => createAreaRule(wall, clue)),
      ...squares.map((square) => createCoverageRule(wall, square)),
    ],
    createImplicitTechniques: () => [
      ...clues.map((clue) => createStoneOwnership(wall, clue)),
      ...squares.map((square) => createOwnerElimination(wall, square)),
    ],
    createTechniques: () => createTechniques(wall),
  };
}

/** Draws the stones at double resolution: 1 inside a stone, 0 on a joint. */
function getSolutionShape({ grid }: ShikakuGivens, solution: readonly number[]): SolutionShape {
  const size = getGridSize(grid);
  const rows = createRange(2 * size.rowCount - 1).map(() =>
    createFilledArray(2 * size.columnCount - 1, 0),
  );
  for (const shape of solution) {
    const { top, left, bottom, right } = decodeRectangle(size, shape);
    for (let row = 2 * top; row <= 2 * bottom; row++) rows[row].fill(1, 2 * left, 2 * right + 1);
  }
  return { kind: 'grid', rows };
}

export const logic: PuzzleLogic<ShikakuGivens> = {
  givensSchema,
  techniqueKeys: ['onlyShape', 'onlyOwner', 'commonCells', 'strandedSquare', 'blockedNeighbors'],
  createModel,
  getSolutionShape,
  getLessonAction: ({ grid }, [{ value }]) => ({
    key: 'lesson.action',
    params: getDimensions(decodeRectangle(getGridSize(grid), value)),
  }),
};
