import type { MessageParams } from '../../engine/message';
import type { SolverState } from '../../engine/model';
import { getOpenCells } from '../../engine/solverState';
import type { CountedLine } from '../lineCounts';
import { listFillings, listFloodedCells, type Filling } from './fillings';
import { isFloodedBy, WATER, type BasinMap } from './givens';
import { countMissingWater } from './lineTechniques';

/** The conclusion that `cell` of `line` has `value`, because of the count of `adjacentLine`. */
export interface LinePairConclusion {
  readonly line: CountedLine;
  readonly adjacentLine: CountedLine;
  readonly cell: number;
  readonly value: number;
  /** The fillings of `line` in which `cell` has the opposite value. */
  readonly opposedFillings: readonly Filling[];
  /** What each of `opposedFillings` does to the count of `adjacentLine`. */
  readonly conflict: 'excess' | 'shortfall';
}

interface Reason {
  /** A key under `hints.linePair.water` or `hints.linePair.dry`. */
  readonly textKey: string;
  readonly evidenceCells?: readonly number[];
  readonly params?: MessageParams;
}

/** The adjacent count caps the shared basins, and the other cells are too few without `cell`. */
function findSharedLimit(
  state: SolverState,
  map: BasinMap,
  { line, adjacentLine, cell }: LinePairConclusion,
): Reason | undefined {
  const adjacentCells = getOpenCells(state, adjacentLine.cells);
  const countGain = (cells: readonly number[]): number =>
    listFloodedCells(map, adjacentCells, cells).length;
  const availableCells = getOpenCells(state, line.cells).filter(
    (other) => !isFloodedBy(map, cell, other),
  );
  const sharedCells = availableCells.filter((other) => countGain([other]) > 0);
  const adjacentMissingCount = countMissingWater(state, adjacentLine);
  const sharedLimit = Math.max(
    ...listFillings(state, map, sharedCells)
      .filter(({ wetCells }) => countGain(wetCells) <= adjacentMissingCount)
      .map(({ wetCells }) => wetCells.length),
  );
  const unsharedCount = availableCells.length - sharedCells.length;
  if (sharedLimit === 0 || sharedLimit + unsharedCount >= countMissingWater(state, line)) {
    return undefined;
  }
  return { textKey: 'sharedLimit', evidenceCells: sharedCells, params: { sharedLimit } };
}

/** The adjacent count forces so much water into the shared basins that `cell` cannot have any. */
function findSharedMinimum(
  state: SolverState,
  map: BasinMap,
  { line, adjacentLine, cell }: LinePairConclusion,
): Reason | undefined {
  const openCells = getOpenCells(state, line.cells);
  const adjacentCells = getOpenCells(state, adjacentLine.cells);
  const addedCells = listFloodedCells(map, openCells, [cell]);
  const sharedCells = listFloodedCells(map, openCells, adjacentCells).filter(
    (other) => !addedCells.includes(other),
  );
  const waterCount = countMissingWater(state, adjacentLine);
  const sharedMinimum = Math.min(
    ...listFillings(state, map, adjacentCells, { waterCount }).map(
      ({ wetCells }) => listFloodedCells(map, sharedCells, wetCells).length,
    ),
  );
  if (sharedMinimum + addedCells.length <= countMissingWater(state, line)) return undefined;
  return { textKey: 'sharedMinimum', evidenceCells: sharedCells, params: { sharedMinimum } };
}

/** Returns the most specific argument for `conclusion`: a count, its only case, or all cases. */
export function findLinePairReason(
  state: SolverState,
  map: BasinMap,
  conclusion: LinePairConclusion,
): Reason {
  const { value, opposedFillings, conflict } = conclusion;
  if (value !== WATER) return findSharedMinimum(state, map, conclusion) ?? { textKey: conflict };
  const caseReason =
    opposedFillings.length === 1
      ? { textKey: `onlyFilling.${conflict}`, evidenceCells: opposedFillings[0].wetCells }
      : { textKey: conflict };
  return findSharedLimit(state, map, conclusion) ?? caseReason;
}
