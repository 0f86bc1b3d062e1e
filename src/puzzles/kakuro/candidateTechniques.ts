import { getSum } from '../../engine/arrays';
import type { Technique } from '../../engine/model';
import { listEliminations } from '../../engine/solverState';
import { listAssignments, listUnsupportedCandidates } from '../../engine/techniques/assignments';
import { narrowCell } from '../../engine/techniques/cellNarrowing';
import { getKeptCandidateParams } from '../../engine/techniques/keptCandidates';
import { DIGITS } from './combinations';
import { formatSum, getRemainderParams, type AnalyzedRun } from './runAnalysis';

const ORDER_LIMIT = 5;
const MAX_ORDERED_CELL_COUNT = 4;
const MAX_PARTNER_CANDIDATE_COUNT = 4;

/** In a run with two open cells, `cell` must complement a candidate of the other one. */
export function createPartner(run: AnalyzedRun, cell: number): Technique {
  return {
    key: 'partner',
    difficulty: 2,
    scope: run.cells,
    findDeduction(state) {
      const { openCells, sum } = run.getRemainder(state);
      if (openCells.length !== 2 || !openCells.includes(cell)) return undefined;
      const [partner] = openCells.filter((other) => other !== cell);
      const partnerDigits = state.candidates[partner];
      if (partnerDigits.length > MAX_PARTNER_CANDIDATE_COUNT) return undefined;
      const digits = partnerDigits
        .map((digit) => sum - digit)
        .filter((digit) => DIGITS.includes(digit));
      const narrowing = narrowCell(state, cell, (digit) => digits.includes(digit));
      if (!narrowing) return undefined;
      const keptDigits = state.candidates[cell].filter((digit) => digits.includes(digit));
      const context = keptDigits.length === digits.length ? 'all' : 'some';
      return {
        ...narrowing.changes,
        regionCells: run.cells,
        evidenceCells: [partner],
        evidenceClues: [run.clue],
        candidateCells: openCells,
        explanation: {
          key: 'hints.partner',
          params: { context, sum, partnerDigits, digits, keptDigits },
        },
      };
    },
  };
}

/** The lowest or the highest candidates of the other cells bound `cell`. */
export function createRangeLimit(run: AnalyzedRun, cell: number): Technique {
  return {
    key: 'range',
    difficulty: 3,
    scope: run.cells,
    findDeduction(state) {
      const { openCells, sum } = run.getRemainder(state);
      if (openCells.length < 2 || !openCells.includes(cell)) return undefined;
      const otherCells = openCells.filter((other) => other !== cell);
      for (const context of ['atMost', 'atLeast'] as const) {
        const getExtreme = context === 'atMost' ? Math.min : Math.max;
        const extremes = otherCells.map((other) => getExtreme(...state.candidates[other]));
        const limit = sum - getSum(extremes);
        const eliminations = listEliminations(state, [cell], (digit) =>
          context === 'atMost' ? digit > limit : digit < limit,
        );
        if (eliminations.length === 0) continue;
        return {
          eliminations,
          regionCells: run.cells,
          evidenceCells: otherCells,
          evidenceClues: [run.clue],
          candidateCells: otherCells,
          explanation: {
            key: 'hints.range',
            params: {
              context,
              sum,
              limit,
              count: extremes.length,
              extremes: formatSum(extremes),
              extremeSum: getSum(extremes),
            },
          },
        };
      }
      return undefined;
    },
  };
}

/** The candidates allow only a few orders of digits in the run. */
export function createFewOrders(run: AnalyzedRun): Technique {
  return {
    key: 'fewOrders',
    difficulty: 4,
    scope: run.cells,
    findDeduction(state) {
      const remainder = run.getRemainder(state);
      const { openCells, combinations } = remainder;
      if (openCells.length < 2 || openCells.length > MAX_ORDERED_CELL_COUNT) return undefined;
      const isValidPrefix = (digits: readonly number[]): boolean =>
        digits.indexOf(digits[digits.length - 1]) === digits.length - 1 &&
        combinations.some((combination) => digits.every((digit) => combination.includes(digit)));
      const orders = listAssignments(state.candidates, openCells, isValidPrefix, ORDER_LIMIT + 1);
      if (orders.length > ORDER_LIMIT) return undefined;
      const eliminations = listUnsupportedCandidates(state, openCells, orders);
      if (eliminations.length === 0) return undefined;
      return {
        eliminations,
        regionCells: run.cells,
        evidenceClues: [run.clue],
        candidateCells: openCells,
        explanation: {
          key: 'hints.fewOrders',
          params: {
            ...getRemainderParams(remainder),
            ...getKeptCandidateParams(state, eliminations),
            orders: orders.map(formatSum),
          },
        },
      };
    },
  };
}
