import { createRange } from '../../engine/arrays';
import {
  EMPTY,
  type Deduction,
  type Difficulty,
  type SolverState,
  type Technique,
} from '../../engine/model';
import { memoizeByScope } from '../../engine/solverState';
import { narrowCell } from '../../engine/techniques/cellNarrowing';
import { createExplanation, type SpokeDiagram, type TechniqueKey } from './explanations';
import { countMarks, STOPS, type Spoke } from './givens';

/** What each ring adds to a total at each stop. */
type Contributions = readonly (readonly number[])[];

/** A total that the rings must reach together: one spoke's, or a sum or difference of two. */
interface Equation {
  readonly spokes: readonly Spoke[];
  readonly total: number;
  getContributions(): Contributions;
}

function createEquation(rings: readonly string[], spoke: Spoke): Equation {
  const contributions = rings.map((pattern) =>
    STOPS.map((stop) => countMarks(pattern, stop, spoke.slot)),
  );
  return { spokes: [spoke], total: spoke.total, getContributions: () => contributions };
}

/**
 * Adds `second` to `first`, or subtracts it if `sign` is -1. The contributions are computed on
 * first use, because most hints need no combined equation.
 */
function combineEquations(first: Equation, second: Equation, sign: 1 | -1): Equation {
  let contributions: Contributions | undefined;
  function computeContributions(): Contributions {
    const secondContributions = second.getContributions();
    return first
      .getContributions()
      .map((amounts, ring) =>
        amounts.map((amount, stop) => amount + sign * secondContributions[ring][stop]),
      );
  }
  return {
    spokes: first.spokes.concat(second.spokes),
    total: first.total + sign * second.total,
    getContributions: () => (contributions ??= computeContributions()),
  };
}

interface BoundOptions {
  readonly key: TechniqueKey;
  readonly difficulty: Difficulty;
  /** `upper`: the other rings' minimum caps this ring. `lower`: their maximum leaves a deficit. */
  readonly bound: 'upper' | 'lower';
  /** Assumes any stop for an unset ring, which needs no enumeration of its stops. */
  readonly countsSetRingsOnly?: boolean;
}

interface SpokeBound {
  readonly rings: readonly string[];
  readonly equation: Equation;
  readonly options: BoundOptions;
}

/** Returns the least or the most that `ring` can add to a total. */
function getExtreme(
  { candidates, values }: SolverState,
  contributions: Contributions,
  ring: number,
  { bound, countsSetRingsOnly }: BoundOptions,
): number {
  const isUpper = bound === 'upper';
  if (countsSetRingsOnly && values[ring] === EMPTY) return isUpper ? 0 : 1;
  const amounts = contributions[ring];
  const stops = candidates[ring];
  let extreme = amounts[stops[0]];
  for (let index = 1; index < stops.length; index++) {
    const amount = amounts[stops[index]];
    if (isUpper ? amount < extreme : amount > extreme) extreme = amount;
  }
  return extreme;
}

function getExtremeSum(state: SolverState, equation: Equation, options: BoundOptions): number {
  const contributions = equation.getContributions();
  let sum = 0;
  for (let ring = 0; ring < contributions.length; ring++) {
    sum += getExtreme(state, contributions, ring, options);
  }
  return sum;
}

/** Keeps the stops of `ring` at which the other rings can make up the total. */
function narrowRing(
  state: SolverState,
  { rings, equation, options }: SpokeBound,
  ring: number,
  extremeSum: number,
): Deduction | undefined {
  const { spokes, total } = equation;
  const { key, bound } = options;
  const contributions = equation.getContributions();
  const othersAmount = extremeSum - getExtreme(state, contributions, ring, options);
  const limit = total - othersAmount;
  const isKept = (stop: number): boolean =>
    bound === 'upper' ? contributions[ring][stop] <= limit : contributions[ring][stop] >= limit;
  if (state.candidates[ring].every(isKept)) return undefined;
  const amounts = rings.map((_, other) => getExtreme(state, contributions, other, options));
  const diagram: SpokeDiagram = {
    ...{ rings, spokes, bound, amounts },
    candidates: state.candidates,
    targetRing: ring,
  };
  const keptStops = state.candidates[ring].filter(isKept);
  return {
    ...narrowCell(state, ring, isKept)?.changes,
    regionCells: [ring],
    evidenceClues: spokes.map(({ slot }) => slot),
    explanation: createExplanation(key, diagram, { total, limit, keptStops }),
    diagram,
  };
}

/** Returns one technique per ring of `scope`. They share the sum of the rings' extremes. */
function createRingTechniques(scope: readonly number[], spokeBound: SpokeBound): Technique[] {
  const { equation, options } = spokeBound;
  const getSharedSum = memoizeByScope(scope, (state) => getExtremeSum(state, equation, options));
  return scope.map((ring) => ({
    key: options.key,
    difficulty: options.difficulty,
    scope,
    findDeduction(state) {
      if (state.values[ring] !== EMPTY) return undefined;
      const extremeSum = getSharedSum(state);
      // No ring's contribution varies by more than the number of spokes.
      if (Math.abs(equation.total - extremeSum) >= equation.spokes.length) return undefined;
      return narrowRing(state, spokeBound, ring, extremeSum);
    },
  }));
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
  const scope = createRange(rings.length);
  const techniques: Technique[] = [];
  function addBounds(equation: Equation, optionsList: readonly BoundOptions[]): void {
    for (const options of optionsList) {
      techniques.push(...createRingTechniques(scope, { rings, equation, options }));
    }
  }

  const equations = spokes.map((spoke) => createEquation(rings, spoke));
  for (const equation of equations) addBounds(equation, SINGLE_SPOKE_BOUNDS);
  const sortedEquations = [...equations].sort((left, right) => right.total - left.total);
  sortedEquations.forEach((first, index) => {
    for (const second of sortedEquations.slice(index + 1)) {
      addBounds(combineEquations(first, second, 1), SUM_BOUNDS);
      // An explanation tells two spokes apart by their totals.
      if (first.total === second.total) continue;
      addBounds(combineEquations(first, second, -1), DIFFERENCE_BOUNDS);
    }
  });
  return techniques;
}
