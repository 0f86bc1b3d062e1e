import { getSum } from '../../engine/arrays';
import { EMPTY, type SolverState, type Technique } from '../../engine/model';
import { getCellsWithValue, getOpenCells, listPlacements } from '../../engine/solverState';
import type { CountedLine } from '../lineCounts';
import { ALTAR, BLANK } from './givens';

// A gap is a maximal run of open positions along a line. Altars never touch, so a gap of length n
// holds at most ceil(n / 2), and an odd gap holds that many in one way only.

function listGaps(isOpen: readonly boolean[]): number[][] {
  const gaps: number[][] = [];
  isOpen.forEach((isPositionOpen, position) => {
    if (!isPositionOpen) return;
    if (isOpen[position - 1]) gaps[gaps.length - 1].push(position);
    else gaps.push([position]);
  });
  return gaps;
}

function getCapacity(isOpen: readonly boolean[]): number {
  return getSum(listGaps(isOpen).map((gap) => Math.ceil(gap.length / 2)));
}

function listOddGaps(isOpen: readonly boolean[]): number[][] {
  return listGaps(isOpen).filter((gap) => gap.length % 2 === 1);
}

function listOpenFlags(state: SolverState, { cells }: CountedLine): boolean[] {
  return cells.map((cell) => state.values[cell] === EMPTY);
}

function countMissingAltars(state: SolverState, { cells, total }: CountedLine): number {
  return total - getCellsWithValue(state, cells, ALTAR).length;
}

export function createGapCounting(line: CountedLine): Technique {
  const { cells, clue, params } = line;
  return {
    key: 'gapCounting',
    difficulty: 2,
    scope: cells,
    findDeduction(state) {
      const isOpen = listOpenFlags(state, line);
      const missingCount = countMissingAltars(state, line);
      const oddGap = listOddGaps(isOpen).at(0);
      if (!oddGap || getCapacity(isOpen) !== missingCount) return undefined;
      const altarCells = oddGap.filter((_, index) => index % 2 === 0).map((index) => cells[index]);
      const gapLengths = listGaps(isOpen).map((gap) => gap.length);
      return {
        placements: listPlacements(state, altarCells, ALTAR),
        regionCells: cells,
        evidenceCells: getOpenCells(state, cells).filter((cell) => !altarCells.includes(cell)),
        evidenceClues: [clue],
        explanation: {
          key: gapLengths.length === 1 ? 'hints.oneGap' : 'hints.gapCounting',
          params: { ...params, missingCount, gapLengths },
        },
      };
    },
  };
}

/** An altar in `adjacentLine` would block cells that `line` needs. */
export function createNeighboringLine(line: CountedLine, adjacentLine: CountedLine): Technique {
  const { cells, clue, params } = line;
  return {
    key: 'neighboringLine',
    difficulty: 3,
    scope: [...cells, ...adjacentLine.cells],
    findDeduction(state) {
      const isOpen = listOpenFlags(state, line);
      const missingCount = countMissingAltars(state, line);
      for (const cell of getOpenCells(state, adjacentLine.cells)) {
        const isTouched = (position: number): boolean =>
          Math.abs(position - adjacentLine.cells.indexOf(cell)) <= 1;
        const capacity = getCapacity(isOpen.map((flag, position) => flag && !isTouched(position)));
        if (capacity >= missingCount) continue;
        return {
          placements: [{ cell, value: BLANK }],
          regionCells: cells,
          evidenceCells: cells.filter((_, position) => isOpen[position] && isTouched(position)),
          evidenceClues: [clue],
          explanation: {
            key: capacity === 0 ? 'hints.neighboringLineBlocked' : 'hints.neighboringLine',
            params: { ...params, missingCount, capacity },
          },
        };
      }
      return undefined;
    },
  };
}

/** Gap counting on two adjacent lines, which hold one altar at most per two positions. */
export function createLinePair(first: CountedLine, second: CountedLine): Technique {
  const scope = [...first.cells, ...second.cells];
  return {
    key: 'linePair',
    difficulty: 4,
    scope,
    findDeduction(state) {
      const openCellsByPosition = first.cells.map((cell, position) =>
        getOpenCells(state, [cell, second.cells[position]]),
      );
      const isOpen = openCellsByPosition.map((cells) => cells.length > 0);
      const missingCount = countMissingAltars(state, first) + countMissingAltars(state, second);
      if (getCapacity(isOpen) !== missingCount) return undefined;
      for (const gap of listOddGaps(isOpen)) {
        for (const [index, position] of gap.entries()) {
          const cells = openCellsByPosition[position];
          const value = index % 2 === 0 ? ALTAR : BLANK;
          if (value === ALTAR && cells.length > 1) continue;
          return {
            placements: listPlacements(state, cells, value),
            regionCells: scope,
            evidenceCells: getOpenCells(state, scope).filter((cell) => !cells.includes(cell)),
            evidenceClues: [first.clue, second.clue],
            explanation: {
              key: value === ALTAR ? 'hints.linePairAltar' : 'hints.linePairBlank',
              params: {
                ...first.params,
                otherLine: second.params.line,
                missingCount,
                capacity: missingCount - 1,
              },
            },
          };
        }
      }
      return undefined;
    },
  };
}
