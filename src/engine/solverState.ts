import { areArraysEqual } from './arrays';
import { EMPTY, type Elimination, type Placement, type SolverState } from './model';

export function getOpenCells(state: SolverState, cells: readonly number[]): number[] {
  return cells.filter((cell) => state.values[cell] === EMPTY);
}

export function getPlacedCells(state: SolverState, cells: readonly number[]): number[] {
  return cells.filter((cell) => state.values[cell] !== EMPTY);
}

export function getCellsWithValue(
  state: SolverState,
  cells: readonly number[],
  value: number,
): number[] {
  return cells.filter((cell) => state.values[cell] === value);
}

/** Returns the open cells that can still take `value`. */
export function getOpenCellsWithCandidate(
  state: SolverState,
  cells: readonly number[],
  value: number,
): number[] {
  return cells.filter(
    (cell) => state.values[cell] === EMPTY && state.candidates[cell].includes(value),
  );
}

/** Returns the candidates of the open cells for which `isExcluded` holds. */
export function listEliminations(
  state: SolverState,
  cells: readonly number[],
  isExcluded: (value: number, cell: number) => boolean,
): Elimination[] {
  const eliminations: Elimination[] = [];
  for (const cell of cells) {
    if (state.values[cell] !== EMPTY) continue;
    const values = state.candidates[cell].filter((value) => isExcluded(value, cell));
    if (values.length > 0) eliminations.push({ cell, values });
  }
  return eliminations;
}

/** Returns a placement of `value` for each open cell. */
export function listPlacements(
  state: SolverState,
  cells: readonly number[],
  value: number,
): Placement[] {
  return getOpenCells(state, cells).map((cell) => ({ cell, value }));
}

function areScopesEqual(left: SolverState, right: SolverState, scope: readonly number[]): boolean {
  if (left === right) return true;
  for (let index = 0; index < scope.length; index++) {
    const cell = scope[index];
    if (left.values[cell] !== right.values[cell]) return false;
    const leftCandidates = left.candidates[cell];
    const rightCandidates = right.candidates[cell];
    if (leftCandidates !== rightCandidates && !areArraysEqual(leftCandidates, rightCandidates)) {
      return false;
    }
  }
  return true;
}

/**
 * Caches the last result of `compute` while the cells of `scope` are unchanged. Techniques use it
 * to share one analysis of a line or of the board.
 */
export function memoizeByScope<T>(
  scope: readonly number[],
  compute: (state: SolverState) => T,
): (state: SolverState) => T {
  let cache: { state: SolverState; result: T } | undefined;
  return (state) => {
    if (cache && areScopesEqual(cache.state, state, scope)) cache.state = state;
    else cache = { state, result: compute(state) };
    return cache.result;
  };
}
