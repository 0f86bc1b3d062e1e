import type { Candidates, Elimination, SolverState } from '../model';
import { listEliminations } from '../solverState';

/** How many cases a technique may compare within one line, cage or clue. */
export const CASE_LIMIT = 10;

/**
 * Returns up to `limit` ways to give each of `cells` one of its candidates. `isValidPrefix` sees
 * the values of the first one, two, … cells, and must be exact for all of them.
 */
export function listAssignments(
  candidates: Candidates,
  cells: readonly number[],
  isValidPrefix: (values: readonly number[]) => boolean,
  limit = Infinity,
): number[][] {
  const assignments: number[][] = [];
  const values: number[] = [];

  function extendAssignment(): void {
    if (values.length === cells.length) {
      assignments.push([...values]);
      return;
    }
    for (const value of candidates[cells[values.length]]) {
      if (assignments.length >= limit) return;
      values.push(value);
      if (isValidPrefix(values)) extendAssignment();
      values.pop();
    }
  }

  extendAssignment();
  return assignments;
}

/** Returns the candidates of `cells` that occur in none of `assignments`. */
export function listUnsupportedCandidates(
  state: SolverState,
  cells: readonly number[],
  assignments: readonly (readonly number[])[],
): Elimination[] {
  return listEliminations(state, cells, (value, cell) => {
    const index = cells.indexOf(cell);
    return !assignments.some((assignment) => assignment[index] === value);
  });
}
