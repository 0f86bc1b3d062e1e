import { createRange, getSum } from '../../engine/arrays';
import type { Message, MessageParams } from '../../engine/message';
import { EMPTY, type Technique } from '../../engine/model';
import {
  getOpenCells,
  getOpenCellsWithCandidate,
  getPlacedCells,
  listPlacements,
} from '../../engine/solverState';
import { COUNTERS, getCounterName, getMissingCount, SHELL, type Line } from './givens';

function getLineParams({ direction, number, total }: Line): MessageParams {
  return { context: direction, line: number, total };
}

/** Everything that `line` lacks is of one kind, which fills its open cells. */
export function createOneKindLeft(line: Line): Technique {
  return {
    key: 'oneKindLeft',
    difficulty: 1,
    scope: line.cells,
    findDeduction(state) {
      const count = getOpenCells(state, line.cells).length;
      const counter = COUNTERS.find((kind) => getMissingCount(line, state.values, kind) === count);
      if (count === 0 || counter === undefined) return undefined;
      const placedSum = getSum(getPlacedCells(state, line.cells).map((cell) => state.values[cell]));
      return {
        placements: listPlacements(state, line.cells, counter),
        regionCells: line.cells,
        evidenceClues: [line.clue],
        explanation: {
          key: counter === SHELL ? 'hints.onlyShellsLeft' : 'hints.oneKindLeft',
          params: {
            ...getLineParams(line),
            count,
            placedSum,
            missingSum: line.total - placedSum,
            counters: getCounterName(counter, count),
          },
        },
      };
    },
  };
}

function explainCrossing(
  row: Line,
  column: Line,
  values: readonly number[],
  counter: number,
): Message {
  const findExhaustedCounter = (line: Line): number | undefined =>
    COUNTERS.find((kind) => getMissingCount(line, values, kind) === 0);
  const rowCounter = findExhaustedCounter(row);
  const columnCounter = findExhaustedCounter(column);
  const params = { row: row.number, column: column.number, counter: getCounterName(counter) };
  if (rowCounter === undefined || columnCounter === undefined || rowCounter === columnCounter) {
    return { key: 'hints.crossingAfterSteps', params };
  }
  const lineParams = {
    ...params,
    rowCounters: getCounterName(rowCounter, 0),
    columnCounters: getCounterName(columnCounter, 0),
  };
  if (counter === SHELL) return { key: 'hints.crossing', params: lineParams };
  const context = rowCounter === SHELL ? 'row' : 'column';
  return { key: 'hints.noRoom', params: { ...lineParams, context } };
}

/**
 * The cell that `row` and `column` share has one candidate left. A shell follows from the strokes
 * of the two numerals (crossingLines); a dot or a bar also needs a count of cells (noRoom).
 */
export function createCrossingTechniques(row: Line, column: Line): Technique[] {
  const cell = row.cells[column.number - 1];
  const cells = [...row.cells, ...column.cells];
  const variants = [
    { key: 'crossingLines', difficulty: 1, placesShell: true },
    { key: 'noRoom', difficulty: 2, placesShell: false },
  ] as const;
  return variants.map(({ key, difficulty, placesShell }) => ({
    key,
    difficulty,
    scope: cells,
    findDeduction(state) {
      if (state.values[cell] !== EMPTY || state.candidates[cell].length !== 1) return undefined;
      const [value] = state.candidates[cell];
      if ((value === SHELL) !== placesShell) return undefined;
      return {
        placements: [{ cell, value }],
        regionCells: cells,
        evidenceClues: [row.clue, column.clue],
        explanation: explainCrossing(row, column, state.values, value),
      };
    },
  }));
}

/** Exactly as many cells of `line` can take `counter` as the line lacks. */
export function createOnlyCellsLeft(
  line: Line,
  crossingLines: readonly Line[],
  counter: number,
): Technique {
  return {
    key: 'onlyCellsLeft',
    difficulty: 3,
    scope: createRange(line.cells.length * crossingLines[0].cells.length),
    findDeduction(state) {
      const cells = getOpenCellsWithCandidate(state, line.cells, counter);
      const count = getMissingCount(line, state.values, counter);
      if (count === 0 || cells.length !== count) return undefined;
      const blockedLines = crossingLines.filter((_, index) => {
        const cell = line.cells[index];
        return state.values[cell] === EMPTY && !cells.includes(cell);
      });
      const exhaustedLines = blockedLines.filter(
        (crossing) => getMissingCount(crossing, state.values, counter) === 0,
      );
      const isBlockedDirectly = exhaustedLines.length === blockedLines.length;
      return {
        placements: listPlacements(state, cells, counter),
        regionCells: line.cells,
        evidenceClues: [line, ...exhaustedLines].map(({ clue }) => clue),
        explanation: {
          key: isBlockedDirectly ? 'hints.onlyCellsLeft' : 'hints.onlyCellsLeftAfterSteps',
          params: {
            ...getLineParams(line),
            count,
            counters: getCounterName(counter, count),
            kind: getCounterName(counter, 0),
          },
        },
      };
    },
  };
}
