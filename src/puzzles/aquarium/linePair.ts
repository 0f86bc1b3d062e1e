import { getSum } from '../../engine/arrays';
import type { Deduction, SolverState, Technique } from '../../engine/model';
import { getOpenCells, listPlacements, memoizeByScope } from '../../engine/solverState';
import { listAssignments } from '../../engine/techniques/assignments';
import type { CountedLine } from '../lineCounts';
import { DRY, isFloodedBy, WATER, type BasinMap } from './givens';
import { countMissingWater } from './lineTechniques';

const FILLING_LIMIT = 6;

/** One way to complete the open cells of a line. */
interface Filling {
  readonly wetCells: readonly number[];
  readonly dryCells: readonly number[];
}

/** Returns the ways to meet the count of `line` with level water; none above FILLING_LIMIT. */
function listFillings(state: SolverState, map: BasinMap, line: CountedLine): Filling[] {
  const openCells = getOpenCells(state, line.cells);
  const missingCount = countMissingWater(state, line);
  function isValidPrefix(values: readonly number[]): boolean {
    const waterCount = getSum(values);
    const remainingCount = openCells.length - values.length;
    if (waterCount > missingCount || waterCount + remainingCount < missingCount) return false;
    const last = values.length - 1;
    return values.every((value, index) => {
      if (value === values[last]) return true;
      return value === WATER
        ? !isFloodedBy(map, openCells[last], openCells[index])
        : !isFloodedBy(map, openCells[index], openCells[last]);
    });
  }

  const assignments = listAssignments(
    state.candidates,
    openCells,
    isValidPrefix,
    FILLING_LIMIT + 1,
  );
  if (assignments.length > FILLING_LIMIT) return [];
  return assignments.map((values) => ({
    wetCells: openCells.filter((_, index) => values[index] === WATER),
    dryCells: openCells.filter((_, index) => values[index] === DRY),
  }));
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
    minimumGain: adjacentCells.filter((cell) =>
      wetCells.some((wetCell) => isFloodedBy(map, cell, wetCell)),
    ).length,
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
      return {
        placements: listPlacements(state, levelCells, value),
        regionCells: [...line.cells, ...adjacentLine.cells],
        evidenceClues: [line.clue, adjacentLine.clue],
        explanation: {
          key: `hints.linePair.${value === WATER ? 'water' : 'dry'}.${isExcess ? 'excess' : 'shortfall'}`,
          params: {
            ...line.params,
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
  const getFillings = memoizeByScope(line.cells, (state) => listFillings(state, map, line));
  return adjacentLines.map((adjacentLine) => ({
    key: 'linePair',
    difficulty: 4,
    scope: [...line.cells, ...adjacentLine.cells],
    findDeduction: (state) =>
      findLinePairDeduction(state, map, [line, adjacentLine], getFillings(state)),
  }));
}
