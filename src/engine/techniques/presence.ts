import { EMPTY, type Candidates, type Elimination, type Rule, type SolverState } from '../model';

// For boards whose cells hold a piece or nothing: a road, a torch, a domino, a wall.

export const ABSENT = 0;
export const PRESENT = 1;
export const PRESENCE_DOMAIN: readonly number[] = [ABSENT, PRESENT];

export function canBePresent(candidates: Candidates, cell: number): boolean {
  return candidates[cell].includes(PRESENT);
}

export function mustBePresent(candidates: Candidates, cell: number): boolean {
  return !candidates[cell].includes(ABSENT);
}

/** Returns the empty cells that can still take a piece. */
export function getAvailableCells(state: SolverState, cells: readonly number[]): number[] {
  return cells.filter(
    (cell) => state.values[cell] === EMPTY && canBePresent(state.candidates, cell),
  );
}

/** As a deduction's `candidateCells`, these appear crossed out during its explanation. */
export function getRuledOutCells(state: SolverState, cells: readonly number[]): number[] {
  return cells.filter((cell) => !canBePresent(state.candidates, cell));
}

/** Rules out a piece without placing a mark, so that a hint continues to a real placement. */
export function listPresenceEliminations(cells: readonly number[]): Elimination[] {
  return cells.map((cell) => ({ cell, values: [PRESENT] }));
}

export function createAtMostOneRule(key: string, cells: readonly number[]): Rule {
  return {
    key,
    cells,
    isSatisfiable: (candidates) =>
      cells.filter((cell) => mustBePresent(candidates, cell)).length <= 1,
  };
}
