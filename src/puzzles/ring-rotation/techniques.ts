import { getSum, listCombinations } from '../../engine/arrays';
import type { MessageParams } from '../../engine/message';
import {
  EMPTY,
  type Candidates,
  type Deduction,
  type Difficulty,
  type SolverState,
  type Technique,
} from '../../engine/model';
import { memoizeByScope } from '../../engine/solverState';
import { narrowCell } from '../../engine/techniques/cellNarrowing';
import { countMarks, getStopName, STOPS, type Spoke } from './givens';

/** The input of `HintDiagram`: per spoke, which remaining stops put a mark on it. */
export interface SpokeDiagram {
  readonly rings: readonly string[];
  readonly spokes: readonly Spoke[];
  readonly candidates: Candidates;
  readonly targetRing: number;
}

/** A total that the rings must reach together: one spoke's, or a sum or difference of two. */
interface Equation {
  readonly spokes: readonly Spoke[];
  readonly total: number;
  /** What each ring adds to the total at each stop. */
  readonly contributions: readonly (readonly number[])[];
}

function createEquation(rings: readonly string[], spoke: Spoke): Equation {
  return {
    spokes: [spoke],
    total: spoke.total,
    contributions: rings.map((pattern) =>
      STOPS.map((stop) => countMarks(pattern, stop, spoke.slot)),
    ),
  };
}

/** Adds `second` to `first`, or subtracts it if `sign` is -1. */
function combineEquations([first, second]: readonly Equation[], sign: 1 | -1): Equation {
  return {
    spokes: [...first.spokes, ...second.spokes],
    total: first.total + sign * second.total,
    contributions: first.contributions.map((amounts, ring) =>
      amounts.map((amount, stop) => amount + sign * second.contributions[ring][stop]),
    ),
  };
}

interface BoundOptions {
  readonly key: string;
  readonly difficulty: Difficulty;
  /** `upper`: the other rings' minimum caps this ring. `lower`: their maximum leaves a deficit. */
  readonly bound: 'upper' | 'lower';
  /** Assumes any stop for an unset ring, which needs no survey of its stops. */
  readonly countsSetRingsOnly?: boolean;
}

/** Returns the least or the most that each ring can add to the total. */
function listExtremes(
  { candidates, values }: SolverState,
  { contributions }: Equation,
  { bound, countsSetRingsOnly }: BoundOptions,
): number[] {
  const isUpper = bound === 'upper';
  return contributions.map((amounts, ring) => {
    if (countsSetRingsOnly && values[ring] === EMPTY) return isUpper ? 0 : 1;
    let extreme = amounts[candidates[ring][0]];
    for (const stop of candidates[ring]) {
      if (isUpper ? amounts[stop] < extreme : amounts[stop] > extreme) extreme = amounts[stop];
    }
    return extreme;
  });
}

/** Returns one technique per ring: it keeps the stops at which the others can make up the total. */
function createRingBounds(
  rings: readonly string[],
  equation: Equation,
  options: BoundOptions,
): Technique[] {
  const { spokes, total, contributions } = equation;
  const { key, difficulty, bound } = options;
  const scope = [...rings.keys()];
  const getExtremes = memoizeByScope(scope, (state) => {
    const extremes = listExtremes(state, equation, options);
    return { extremes, sum: getSum(extremes) };
  });

  function narrowRing(state: SolverState, ring: number): Deduction | undefined {
    if (state.values[ring] !== EMPTY) return undefined;
    const { extremes, sum } = getExtremes(state);
    // No ring's contribution varies by more than the number of spokes.
    if (Math.abs(total - sum) >= spokes.length) return undefined;
    const othersAmount = sum - extremes[ring];
    const limit = total - othersAmount;
    const isKept = (stop: number): boolean =>
      bound === 'upper' ? contributions[ring][stop] <= limit : contributions[ring][stop] >= limit;
    const narrowing = narrowCell(state, ring, isKept);
    if (!narrowing) return undefined;
    const params: MessageParams = {
      context: getContext(total, limit),
      ring: ring + 1,
      total,
      firstTotal: spokes[0].total,
      secondTotal: spokes[spokes.length - 1].total,
      othersAmount: formatAmount(othersAmount),
      limit: formatAmount(limit),
      stops: state.candidates[ring].filter(isKept).map(getStopName),
    };
    const diagram: SpokeDiagram = { rings, spokes, candidates: state.candidates, targetRing: ring };
    return {
      ...narrowing.changes,
      regionCells: [ring],
      evidenceClues: spokes.map(({ slot }) => slot),
      explanation: { key: `hints.${key}.${bound}`, params },
      diagram,
    };
  }

  return scope.map((ring) => ({
    key,
    difficulty,
    scope,
    findDeduction: (state) => narrowRing(state, ring),
  }));
}

function getContext(total: number, limit: number): string {
  if (total === 0) return 'zeroTotal';
  return limit === 0 ? 'zeroLimit' : 'plain';
}

function formatAmount(amount: number): string {
  return String(amount).replace('-', '−');
}

const SINGLE_SPOKE_BOUNDS: BoundOptions[] = [
  { key: 'fullSpoke', difficulty: 1, bound: 'upper', countsSetRingsOnly: true },
  { key: 'neededMark', difficulty: 1, bound: 'lower', countsSetRingsOnly: true },
  { key: 'certainMarks', difficulty: 2, bound: 'upper' },
  { key: 'unreachableSpoke', difficulty: 2, bound: 'lower' },
];

const SUM_BOUNDS: BoundOptions[] = [
  { key: 'spokeSum', difficulty: 3, bound: 'upper' },
  { key: 'spokeSum', difficulty: 3, bound: 'lower' },
];

const DIFFERENCE_BOUNDS: BoundOptions[] = [
  { key: 'spokeDifference', difficulty: 4, bound: 'upper' },
  { key: 'spokeDifference', difficulty: 4, bound: 'lower' },
];

export function createSpokeTechniques(
  rings: readonly string[],
  spokes: readonly Spoke[],
): Technique[] {
  const createBounds = (equation: Equation, optionsList: readonly BoundOptions[]): Technique[] =>
    optionsList.flatMap((options) => createRingBounds(rings, equation, options));
  const equations = spokes.map((spoke) => createEquation(rings, spoke));
  const pairs = listCombinations(
    [...equations].sort((left, right) => right.total - left.total),
    2,
  );
  return [
    ...equations.flatMap((equation) => createBounds(equation, SINGLE_SPOKE_BOUNDS)),
    ...pairs.flatMap((pair) => createBounds(combineEquations(pair, 1), SUM_BOUNDS)),
    // An explanation tells two spokes apart by their totals.
    ...pairs
      .filter(([first, second]) => first.total > second.total)
      .flatMap((pair) => createBounds(combineEquations(pair, -1), DIFFERENCE_BOUNDS)),
  ];
}
