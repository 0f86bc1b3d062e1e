import { getSum } from '../../engine/arrays';
import type { MessageParams } from '../../engine/message';
import type { SolverState } from '../../engine/model';
import { getOpenCells, getPlacedCells, memoizeByScope } from '../../engine/solverState';
import { createMask, getCombinationMasks, listMaskDigits } from './combinations';
import type { Run } from './givens';

/** What the placed digits of a run leave. It ignores candidates, so a player can check it. */
interface Remainder {
  readonly openCells: readonly number[];
  readonly placedCells: readonly number[];
  readonly sum: number;
  /** The sets of unused digits that make `sum`. */
  readonly combinations: readonly (readonly number[])[];
  /** The digits that occur in any of them. */
  readonly digits: readonly number[];
}

export interface AnalyzedRun extends Run {
  getRemainder(state: SolverState): Remainder;
}

function computeRemainder(state: SolverState, run: Run): Remainder {
  const openCells = getOpenCells(state, run.cells);
  const placedCells = getPlacedCells(state, run.cells);
  const placedDigits = placedCells.map((cell) => state.values[cell]);
  const placedMask = createMask(placedDigits);
  const sum = run.total - getSum(placedDigits);
  const masks = getCombinationMasks(openCells.length, sum).filter((mask) => !(mask & placedMask));
  const digits = listMaskDigits(masks.reduce((union, mask) => union | mask, 0));
  return { openCells, placedCells, sum, combinations: masks.map(listMaskDigits).sort(), digits };
}

export function createAnalyzedRun(run: Run): AnalyzedRun {
  return {
    ...run,
    getRemainder: memoizeByScope(run.cells, (state) => computeRemainder(state, run)),
  };
}

export function getRemainderParams({ openCells, sum }: Remainder): MessageParams {
  return { cellCount: openCells.length, sum };
}

export function formatSum(digits: readonly number[]): string {
  return digits.join('+');
}
