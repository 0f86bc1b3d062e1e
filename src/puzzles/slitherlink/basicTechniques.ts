import { getOffsetCell } from '../../engine/grid';
import type { Technique } from '../../engine/model';
import { getCellsWithValue, getOpenCells, listPlacements } from '../../engine/solverState';
import { createOnlyCellsLeft } from '../../engine/techniques/cellCounts';
import { getRuledOutCells, PRESENT } from '../../engine/techniques/presence';
import {
  getOppositeIndex,
  getPostClue,
  isNumbered,
  type NumberedSquare,
  type Square,
  type WallGrid,
} from './givens';
import { countWalls } from './walls';

function createContinueWall(grid: WallGrid, post: number): Technique {
  const edges = grid.linksByNode[post];
  return {
    key: 'continueWall',
    difficulty: 1,
    scope: edges,
    findDeduction(state) {
      if (countWalls(state.values, edges) !== 1) return undefined;
      const openEdges = getOpenCells(state, edges);
      if (openEdges.length !== 1) return undefined;
      return {
        placements: listPlacements(state, openEdges, PRESENT),
        regionCells: [...getCellsWithValue(state, edges, PRESENT), ...openEdges],
        evidenceClues: [getPostClue(grid, post)],
        candidateCells: getRuledOutCells(state, edges),
        explanation: { key: 'hints.continueWall', params: { edgeCount: edges.length } },
      };
    },
  };
}

/** Two 3s whose positions alone prove that `edges` are walls. */
function createThreesPattern(
  key: 'adjacentThrees' | 'diagonalThrees',
  squares: readonly Square[],
  edges: readonly number[],
): Technique {
  return {
    key,
    difficulty: 2,
    scope: edges,
    findDeduction(state) {
      const placements = listPlacements(state, edges, PRESENT);
      if (placements.length === 0) return undefined;
      return {
        placements,
        regionCells: edges,
        evidenceClues: squares.map(({ clue }) => clue),
        explanation: { key: `hints.${key}`, params: { total: 3 } },
      };
    },
  };
}

/** The one exception to `adjacentThrees`: a loop around just these two squares meets every numeral. */
function canLoopSurroundOnly(grid: WallGrid, first: Square, second: Square): boolean {
  const isWall = (edge: number): boolean =>
    first.sides.includes(edge) !== second.sides.includes(edge);
  return grid.squares
    .filter(isNumbered)
    .every(({ sides, total }) => sides.filter(isWall).length === total);
}

/** Returns the patterns of a 3 with each 3 that follows it in reading order. */
function createThreesPatterns(grid: WallGrid, square: NumberedSquare): Technique[] {
  const findThree = (clue: number | undefined): Square[] =>
    clue !== undefined && clue > square.clue && grid.squares[clue].total === 3
      ? [grid.squares[clue]]
      : [];
  const neighbors = [
    { sideIndex: 1, clue: getOffsetCell(grid.squareSize, square.clue, 0, 1) },
    { sideIndex: 2, clue: getOffsetCell(grid.squareSize, square.clue, 1, 0) },
  ];
  const adjacentPatterns = neighbors.flatMap(({ sideIndex, clue }) =>
    findThree(clue)
      .filter((other) => !canLoopSurroundOnly(grid, square, other))
      .map((other) =>
        createThreesPattern(
          'adjacentThrees',
          [square, other],
          [
            square.sides[getOppositeIndex(sideIndex)],
            square.sides[sideIndex],
            other.sides[sideIndex],
          ],
        ),
      ),
  );
  const diagonalPatterns = square.corners.flatMap(({ diagonalSquare }, index) =>
    findThree(diagonalSquare).map((other) =>
      createThreesPattern(
        'diagonalThrees',
        [square, other],
        [...square.corners[getOppositeIndex(index)].sides, ...other.corners[index].sides],
      ),
    ),
  );
  return [...adjacentPatterns, ...diagonalPatterns];
}

export function createBasicTechniques(grid: WallGrid): Technique[] {
  const squares = grid.squares.filter(isNumbered);
  return [
    ...squares.map(({ sides, total, clue }) =>
      createOnlyCellsLeft(
        { key: 'onlySides', difficulty: 1 },
        { cells: sides, value: PRESENT, total, clue },
      ),
    ),
    ...grid.positions.map((_, post) => createContinueWall(grid, post)),
    ...squares
      .filter(({ total }) => total === 3)
      .flatMap((square) => createThreesPatterns(grid, square)),
  ];
}
