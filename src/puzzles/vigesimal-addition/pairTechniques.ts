import type { MessageParams } from '../../engine/message';
import { EMPTY, type Deduction, type SolverState, type Technique } from '../../engine/model';
import { getOpenCells, memoizeByScope } from '../../engine/solverState';
import { listUnsupportedCandidates } from '../../engine/techniques/assignments';
import { getCarryCandidates } from '../../engine/techniques/carryCells';
import { getRemainingValues, type ValueGroup } from '../../engine/techniques/valueGroups';
import { listColumnCases, type ColumnCase } from './carries';
import { formatEquation, formatKnownTerms, getColumnEvidence } from './digitTechniques';
import { getColumnCells, getDigitCells, type Column } from './givens';

const PAIR_LIMIT = 6;
const SHARED_CARRY_PAIR_LIMIT = 4;

/** The ways to fill a column that lacks an addend and its total. */
interface PairAnalysis {
  /** The addend's cell, then the total's. */
  readonly cells: readonly number[];
  readonly cases: readonly ColumnCase[];
  /** The values of `cells` in each case. */
  readonly pairs: readonly (readonly number[])[];
  /** The cells that earlier deductions have narrowed below the tray. */
  readonly narrowedCells: readonly number[];
}

function analyzePairs(
  state: SolverState,
  column: Column,
  tray: ValueGroup,
): PairAnalysis | undefined {
  const cells = getOpenCells(state, getDigitCells(column));
  if (cells.length !== 2 || cells[1] !== column.total) return undefined;
  const row = cells[0] === column.upper ? 'upper' : 'lower';
  const tiles = getRemainingValues(tray, state.values);
  const hasTwoCopies = (tile: number): boolean => tiles.indexOf(tile) < tiles.lastIndexOf(tile);
  const cases = listColumnCases(state.candidates, column).filter(
    (item) => item[row] !== item.total || hasTwoCopies(item.total),
  );
  return {
    cells,
    cases,
    pairs: cases.map((item) => [item[row], item.total]),
    narrowedCells: cells.filter((cell) => state.candidates[cell].length < new Set(tiles).size),
  };
}

function getPairParams(state: SolverState, column: Column): MessageParams {
  const carriesOut = getCarryCandidates(state.candidates, column.carryOut);
  const knownContext = carriesOut[0] === 1 ? 'carries' : 'fits';
  return {
    context: carriesOut.length === 1 ? knownContext : 'open',
    steps: getCarryCandidates(state.candidates, column.carryIn).map((carry) =>
      formatKnownTerms(state, column, carry),
    ),
  };
}

function findOnlyPair(
  state: SolverState,
  column: Column,
  { cells, cases, pairs }: PairAnalysis,
): Pick<Deduction, 'placements' | 'explanation'> | undefined {
  if (pairs.length !== 1) return undefined;
  const [addend, digit] = pairs[0];
  return {
    placements: cells.map((cell, index) => ({ cell, value: pairs[0][index] })),
    explanation: {
      key: 'hints.onlyPair',
      params: {
        ...getPairParams(state, column),
        addend,
        digit,
        equation: formatEquation(cases[0]),
      },
    },
  };
}

function findFewPairs(
  state: SolverState,
  column: Column,
  { cells, pairs }: PairAnalysis,
): Pick<Deduction, 'eliminations' | 'explanation'> | undefined {
  if (pairs.length > PAIR_LIMIT) return undefined;
  const eliminations = listUnsupportedCandidates(state, cells, pairs);
  if (eliminations.length === 0) return undefined;
  const params = { ...getPairParams(state, column), pairs: pairs.map((pair) => pair.join('→')) };
  return { eliminations, explanation: { key: 'hints.fewPairs', params } };
}

function findSharedCarry(
  state: SolverState,
  column: Column,
  { cases }: PairAnalysis,
): Pick<Deduction, 'placements' | 'explanation'> | undefined {
  if (cases.length === 0 || cases.length > SHARED_CARRY_PAIR_LIMIT) return undefined;
  for (const side of ['carryOut', 'carryIn'] as const) {
    const cell = column[side];
    const value = cases[0][side];
    if (cell === undefined || state.values[cell] !== EMPTY) continue;
    if (cases.some((item) => item[side] !== value)) continue;
    const params = {
      context: value === 1 ? 'carry' : 'none',
      equations: cases.map(formatEquation),
    };
    return { placements: [{ cell, value }], explanation: { key: `hints.${side}`, params } };
  }
  return undefined;
}

/** Returns onlyPair, fewPairs and sharedCarry for a column that lacks two digits. */
export function createPairTechniques(column: Column, tray: ValueGroup): Technique[] {
  const scope = [...getColumnCells(column), ...tray.cells];
  const getAnalysis = memoizeByScope(scope, (state) => analyzePairs(state, column, tray));
  const variants = [
    { key: 'onlyPair', difficulty: 2, findConclusion: findOnlyPair },
    { key: 'fewPairs', difficulty: 3, findConclusion: findFewPairs },
    { key: 'sharedCarry', difficulty: 4, findConclusion: findSharedCarry },
  ] as const;
  return variants.map(({ key, difficulty, findConclusion }) => ({
    key,
    difficulty,
    scope,
    findDeduction(state) {
      const analysis = getAnalysis(state);
      const conclusion = analysis && findConclusion(state, column, analysis);
      if (!analysis || !conclusion) return undefined;
      const { candidateCells = [], ...evidence } = getColumnEvidence(state, column);
      return {
        ...conclusion,
        ...evidence,
        candidateCells: [...candidateCells, ...analysis.narrowedCells],
      };
    },
  }));
}
