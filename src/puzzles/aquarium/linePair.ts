import type { Deduction, SolverState, Technique } from '../../engine/model';
import { getOpenCells, listPlacements, memoizeByScope } from '../../engine/solverState';
import type { CountedLine } from '../lineCounts';
import { listFillings, listFloodedCells, type Filling } from './fillings';
import { DRY, isFloodedBy, WATER, type BasinMap } from './givens';
import { findLinePairReason } from './linePairReasons';
import { countMissingWater } from './lineTechniques';

const FILLING_LIMIT = 6;

/** Returns the ways to meet the count of `line` with level water; none above FILLING_LIMIT. */
function listLineFillings(state: SolverState, map: BasinMap, line: CountedLine): Filling[] {
  const fillings = listFillings(state, map, getOpenCells(state, line.cells), {
    waterCount: countMissingWater(state, line),
    limit: FILLING_LIMIT + 1,
  });
  return fillings.length > FILLING_LIMIT ? [] : fillings;
}

/** Finds a cell whose opposite value always gives `adjacentLine` too much, or always too little. */
function findLinePairDeduction(
  state: SolverState,
  map: BasinMap,
  [line, adjacentLine]: readonly [CountedLine, CountedLine],
  fillings: readonly Filling[],
): Deduction | undefined {
  const adjacentCells = getOpenCells(state, adjacentLine.cells);
  const otherMissingCount = countMissingWater(state, adjacentLine);
  const outcomes = fillings.map(({ wetCells, dryCells }) => ({
    wetCells,
    dryCells,
    minimumGain: listFloodedCells(map, adjacentCells, wetCells).length,
    maximumGain: adjacentCells.filter((cell) =>
      dryCells.every((dryCell) => !isFloodedBy(map, dryCell, cell)),
    ).length,
  }));
  const hasConflict = outcomes.some(
    ({ minimumGain, maximumGain }) =>
      minimumGain > otherMissingCount || maximumGain < otherMissingCount,
  );
  if (!hasConflict) return undefined;

  for (const cell of getOpenCells(state, line.cells)) {
    for (const value of [WATER, DRY]) {
      const opposed = outcomes.filter(
        ({ wetCells }) => wetCells.includes(cell) === (value === DRY),
      );
      if (opposed.length === 0) continue;
      const minimumGain = Math.min(...opposed.map((outcome) => outcome.minimumGain));
      const maximumGain = Math.max(...opposed.map((outcome) => outcome.maximumGain));
      const isExcess = minimumGain > otherMissingCount;
      if (!isExcess && maximumGain >= otherMissingCount) continue;
      const levelCells = line.cells.filter(
        (other) => isFloodedBy(map, other, cell) && isFloodedBy(map, cell, other),
      );
      const reason = findLinePairReason(state, map, {
        ...{ line, adjacentLine, cell, value },
        opposedFillings: opposed,
        conflict: isExcess ? 'excess' : 'shortfall',
      });
      return {
        placements: listPlacements(state, levelCells, value),
        regionCells: [...line.cells, ...adjacentLine.cells],
        evidenceCells: reason.evidenceCells,
        evidenceClues: [line.clue, adjacentLine.clue],
        explanation: {
          key: `hints.linePair.${value === WATER ? 'water' : 'dry'}.${reason.textKey}`,
          params: {
            ...line.params,
            ...reason.params,
            missingCount: countMissingWater(state, line),
            otherLine: adjacentLine.params.line,
            otherMissingCount,
            gain: isExcess ? minimumGain : maximumGain,
          },
        },
      };
    }
  }
  return undefined;
}

/** Compares the few fillings of `line` with the count of each line that shares its basins. */
export function createLinePairs(
  map: BasinMap,
  line: CountedLine,
  adjacentLines: readonly CountedLine[],
): Technique[] {
  const getFillings = memoizeByScope(line.cells, (state) => listLineFillings(state, map, line));
  return adjacentLines.map((adjacentLine) => ({
    key: 'linePair',
    difficulty: 4,
    scope: [...line.cells, ...adjacentLine.cells],
    findDeduction: (state) =>
      findLinePairDeduction(state, map, [line, adjacentLine], getFillings(state)),
  }));
}
