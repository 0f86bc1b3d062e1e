import { createRange } from '../../engine/arrays';
import type { MessageParams } from '../../engine/message';
import type { SolverState } from '../../engine/model';
import { getOpenCells, getPlacedCells, memoizeByScope } from '../../engine/solverState';
import { listAssignments } from '../../engine/techniques/assignments';
import { applyOperation, OPERATOR_SIGNS, type Cage } from './givens';

/** The values of a cage's cells, or of its open cells, in reading order. */
export type Filling = readonly number[];

/** Returns every filling of `cage` that makes its total and repeats no value within a line. */
export function listFillings({ cells, operation, total }: Cage, size: number): Filling[] {
  const isSameLine = (first: number, second: number): boolean =>
    first % size === second % size || Math.floor(first / size) === Math.floor(second / size);
  const isValidPrefix = (values: readonly number[]): boolean => {
    const last = values.length - 1;
    const hasRepeat = values.some(
      (value, index) =>
        index < last && value === values[last] && isSameLine(cells[index], cells[last]),
    );
    const result = applyOperation(operation, values);
    return !hasRepeat && (values.length < cells.length ? result <= total : result === total);
  };
  const domains = cells.map(() => createRange(size, 1));
  return listAssignments(domains, createRange(cells.length), isValidPrefix);
}

interface CageAnalysis {
  readonly openCells: readonly number[];
  readonly placedCells: readonly number[];
  /** The sum or the product that the open cells must make. */
  readonly remainder: number;
  /** The fillings of the open cells that the cage's own placed values allow. */
  readonly cageFillings: readonly Filling[];
  /** Those of `cageFillings` that the candidates allow. */
  readonly fillings: readonly Filling[];
}

export interface AnalyzedCage extends Cage {
  getAnalysis(state: SolverState): CageAnalysis;
}

function analyzeCage(
  state: SolverState,
  cage: Cage,
  allFillings: readonly Filling[],
): CageAnalysis {
  const { cells, operation, total } = cage;
  const openCells = getOpenCells(state, cells);
  const placedCells = getPlacedCells(state, cells);
  const placedResult = applyOperation(
    operation,
    placedCells.map((cell) => state.values[cell]),
  );
  const cageFillings = allFillings
    .filter((filling) =>
      placedCells.every((cell) => filling[cells.indexOf(cell)] === state.values[cell]),
    )
    .map((filling) => openCells.map((cell) => filling[cells.indexOf(cell)]));
  return {
    openCells,
    placedCells,
    remainder: operation === 'sum' ? total - placedResult : total / placedResult,
    cageFillings,
    fillings: cageFillings.filter((filling) =>
      openCells.every((cell, index) => state.candidates[cell].includes(filling[index])),
    ),
  };
}

export function createAnalyzedCage(cage: Cage, allFillings: readonly Filling[]): AnalyzedCage {
  return {
    ...cage,
    getAnalysis: memoizeByScope(cage.cells, (state) => analyzeCage(state, cage, allFillings)),
  };
}

export function formatFilling({ operation }: Cage, filling: Filling): string {
  return filling.join(OPERATOR_SIGNS[operation]);
}

/** Returns the distinct `fillings` without regard to order, such as "1×2×2". */
export function listCombinationTexts(cage: Cage, fillings: readonly Filling[]): string[] {
  const texts = fillings.map((filling) =>
    formatFilling(
      cage,
      [...filling].sort((left, right) => left - right),
    ),
  );
  return [...new Set(texts)];
}

export function getRemainderParams(cage: Cage, analysis: CageAnalysis): MessageParams {
  const { remainder, openCells } = analysis;
  return { context: cage.operation, remainder, cellCount: openCells.length };
}
