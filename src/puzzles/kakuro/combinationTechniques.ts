import { EMPTY, type Technique } from '../../engine/model';
import { getOpenCellsWithCandidate, listEliminations } from '../../engine/solverState';
import { formatSum, getRemainderParams, type AnalyzedRun } from './runAnalysis';

/** Two crossing runs with at most this many combinations between them are read at a glance. */
const EASY_COMBINATION_COUNT = 4;
const LISTED_COMBINATION_LIMIT = 4;

export function createLastCell(run: AnalyzedRun): Technique {
  return {
    key: 'lastCell',
    difficulty: 1,
    scope: run.cells,
    findDeduction(state) {
      const { openCells, placedCells, sum } = run.getRemainder(state);
      if (openCells.length !== 1 || sum < 1) return undefined;
      return {
        placements: [{ cell: openCells[0], value: sum }],
        regionCells: run.cells,
        evidenceCells: placedCells,
        evidenceClues: [run.clue],
        explanation: {
          key: 'hints.lastCell',
          params: { total: run.total, placedSum: run.total - sum, value: sum },
        },
      };
    },
  };
}

/** One set of digits makes the rest of the run. */
export function createOnlyCombination(run: AnalyzedRun): Technique {
  return {
    key: 'onlyCombination',
    difficulty: 1,
    scope: run.cells,
    findDeduction(state) {
      const remainder = run.getRemainder(state);
      const { openCells, placedCells, combinations, digits } = remainder;
      if (openCells.length < 2 || combinations.length !== 1) return undefined;
      const eliminations = listEliminations(state, openCells, (digit) => !digits.includes(digit));
      if (eliminations.length === 0) return undefined;
      return {
        eliminations,
        regionCells: run.cells,
        evidenceCells: placedCells,
        evidenceClues: [run.clue],
        explanation: {
          key: 'hints.onlyCombination',
          params: {
            ...getRemainderParams(remainder),
            context: placedCells.length === 0 ? 'empty' : 'started',
            combination: formatSum(digits),
          },
        },
      };
    },
  };
}

/** `cell` keeps only the digits that both of its runs can use. */
export function createCrossingTechniques(
  cell: number,
  across: AnalyzedRun,
  down: AnalyzedRun,
): Technique[] {
  const cells = [...across.cells, ...down.cells];
  return ([1, 2] as const).map((difficulty) => ({
    key: 'crossingRuns',
    difficulty,
    scope: cells,
    findDeduction(state) {
      if (state.values[cell] !== EMPTY) return undefined;
      const acrossRest = across.getRemainder(state);
      const downRest = down.getRemainder(state);
      if (acrossRest.openCells.length < 2 || downRest.openCells.length < 2) return undefined;
      const digits = acrossRest.digits.filter((digit) => downRest.digits.includes(digit));
      const combinationCount = acrossRest.combinations.length + downRest.combinations.length;
      const isEasy = digits.length === 1 && combinationCount <= EASY_COMBINATION_COUNT;
      if (difficulty === 1 && !isEasy) return undefined;
      const eliminations = listEliminations(state, [cell], (digit) => !digits.includes(digit));
      if (digits.length !== 1 && eliminations.length === 0) return undefined;

      const isShort = combinationCount <= EASY_COMBINATION_COUNT;
      return {
        ...(digits.length === 1 ? { placements: [{ cell, value: digits[0] }] } : { eliminations }),
        regionCells: cells,
        evidenceCells: [...acrossRest.placedCells, ...downRest.placedCells],
        evidenceClues: [across.clue, down.clue],
        explanation: {
          key: isShort ? 'hints.crossingCombinations' : 'hints.crossingDigits',
          params: {
            acrossSum: acrossRest.sum,
            acrossCount: acrossRest.openCells.length,
            acrossOptions: isShort
              ? acrossRest.combinations.map(formatSum)
              : formatDigitRanges(acrossRest.digits),
            downSum: downRest.sum,
            downCount: downRest.openCells.length,
            downOptions: isShort
              ? downRest.combinations.map(formatSum)
              : formatDigitRanges(downRest.digits),
            digits: formatDigitRanges(digits),
          },
        },
      };
    },
  }));
}

/** Joins three or more consecutive `digits` into one item, such as "3–7". */
function formatDigitRanges(digits: readonly number[]): string[] {
  const ranges: number[][] = [];
  for (const digit of digits) {
    const range = ranges.at(-1);
    if (range?.at(-1) === digit - 1) range.push(digit);
    else ranges.push([digit]);
  }
  return ranges.flatMap((range) =>
    range.length < 3 ? range.map(String) : `${range[0]}–${range.at(-1)}`,
  );
}

/** A digit that every combination contains fits only one cell of the run. */
export function createRequiredDigit(run: AnalyzedRun): Technique {
  return {
    key: 'requiredDigit',
    difficulty: 3,
    scope: run.cells,
    findDeduction(state) {
      const remainder = run.getRemainder(state);
      const { openCells, combinations, digits } = remainder;
      if (openCells.length < 2 || combinations.length > LISTED_COMBINATION_LIMIT) return undefined;
      for (const value of digits) {
        if (!combinations.every((combination) => combination.includes(value))) continue;
        const cells = getOpenCellsWithCandidate(state, openCells, value);
        if (cells.length !== 1) continue;
        return {
          placements: [{ cell: cells[0], value }],
          regionCells: run.cells,
          evidenceClues: [run.clue],
          candidateCells: openCells.filter((cell) => cell !== cells[0]),
          explanation: {
            key: 'hints.requiredDigit',
            params: {
              ...getRemainderParams(remainder),
              combinations: combinations.map(formatSum),
              value,
            },
          },
        };
      }
      return undefined;
    },
  };
}
