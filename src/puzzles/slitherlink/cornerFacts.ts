import type { SolverState } from '../../engine/model';
import { getOpenCells } from '../../engine/solverState';
import { ABSENT } from '../../engine/techniques/presence';
import {
  getOppositeIndex,
  isNumbered,
  type Corner,
  type NumberedSquare,
  type WallGrid,
} from './givens';
import { countWalls } from './walls';

/** The knowledge that at least one of two edges at a post is a wall. */
export interface CornerFact {
  readonly isExactlyOne: boolean;
  /** A built wall, a numeral's count, a 2 with a closed corner, or a diagonal of 2s. */
  readonly reason: 'wall' | 'count' | 'cornerTwo' | 'chain';
  /** The squares that prove it, the farthest first. */
  readonly squares: readonly NumberedSquare[];
  /** The edges whose state proves it. */
  readonly edges: readonly number[];
}

/** Whether no wall can reach the corner from outside its square. */
export function isClosedCorner({ values }: SolverState, { outerEdges }: Corner): boolean {
  return outerEdges.every((edge) => values[edge] === ABSENT);
}

/** Returns the fact about the outer edges of `corner` that a built wall gives. */
export function findWallEntry(state: SolverState, { outerEdges }: Corner): CornerFact | undefined {
  if (countWalls(state.values, outerEdges) !== 1) return undefined;
  const isExactlyOne = getOpenCells(state, outerEdges).length === 0;
  return { isExactlyOne, reason: 'wall', squares: [], edges: outerEdges };
}

/** Returns the fact about the outer edges of a corner that the diagonal square gives. */
export function findDiagonalEntry(
  grid: WallGrid,
  state: SolverState,
  square: NumberedSquare,
  cornerIndex: number,
): CornerFact | undefined {
  const { diagonalSquare } = square.corners[cornerIndex];
  const other = diagonalSquare === undefined ? undefined : grid.squares[diagonalSquare];
  return isNumbered(other)
    ? findExit(grid, state, other, getOppositeIndex(cornerIndex))
    : undefined;
}

function findExitOfTwo(
  grid: WallGrid,
  state: SolverState,
  square: NumberedSquare,
  cornerIndex: number,
): CornerFact | undefined {
  const closedCorner = square.corners.find(
    (corner, index) => index % 2 !== cornerIndex % 2 && isClosedCorner(state, corner),
  );
  if (closedCorner) {
    return {
      isExactlyOne: true,
      reason: 'cornerTwo',
      squares: [square],
      edges: closedCorner.outerEdges,
    };
  }
  const farIndex = getOppositeIndex(cornerIndex);
  const entry =
    findWallEntry(state, square.corners[farIndex]) ??
    findDiagonalEntry(grid, state, square, farIndex);
  return entry && { ...entry, reason: 'chain', squares: [...entry.squares, square] };
}

/** Returns what is known about the two sides of `square` at a corner. */
export function findExit(
  grid: WallGrid,
  state: SolverState,
  square: NumberedSquare,
  cornerIndex: number,
): CornerFact | undefined {
  const farSides = square.corners[getOppositeIndex(cornerIndex)].sides;
  const maximum = square.total - countWalls(state.values, farSides);
  const minimum = maximum - getOpenCells(state, farSides).length;
  const countFact: CornerFact | undefined =
    minimum === 1
      ? { isExactlyOne: maximum === 1, reason: 'count', squares: [square], edges: farSides }
      : undefined;
  if (countFact?.isExactlyOne || square.total !== 2) return countFact;
  const twoFact = findExitOfTwo(grid, state, square, cornerIndex);
  return twoFact?.isExactlyOne ? twoFact : (countFact ?? twoFact);
}
