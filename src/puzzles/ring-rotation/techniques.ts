import { getSum, listCombinations } from '../../engine/arrays';
import type { MessageParams } from '../../engine/message';
import { EMPTY, type Candidates, type Difficulty, type Technique } from '../../engine/model';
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

function createEquation(
  rings: readonly string[],
  spokes: readonly Spoke[],
  weights: readonly number[],
): Equation {
  const getWeightedSum = (getValue: (spoke: Spoke) => number): number =>
    getSum(spokes.map((spoke, index) => weights[index] * getValue(spoke)));
  return {
    spokes,
    total: getWeightedSum(({ total }) => total),
    contributions: rings.map((pattern) =>
      STOPS.map((stop) => getWeightedSum(({ slot }) => countMarks(pattern, stop, slot))),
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

/** Keeps the stops of `ring` at which the other rings can still make up the equation's total. */
function createBound(
  rings: readonly string[],
  { spokes, total, contributions }: Equation,
  ring: number,
  { key, difficulty, bound, countsSetRingsOnly = false }: BoundOptions,
): Technique {
  const scope = [...rings.keys()];
  const otherRings = scope.filter((other) => other !== ring);
  const isUpper = bound === 'upper';
  return {
    key,
    difficulty,
    scope,
    findDeduction(state) {
      if (state.values[ring] !== EMPTY) return undefined;
      const getExtreme = (other: number): number => {
        if (countsSetRingsOnly && state.values[other] === EMPTY) return isUpper ? 0 : 1;
        const amounts = state.candidates[other].map((stop) => contributions[other][stop]);
        return isUpper ? Math.min(...amounts) : Math.max(...amounts);
      };
      const othersAmount = getSum(otherRings.map(getExtreme));
      const limit = total - othersAmount;
      const isKept = (stop: number): boolean =>
        isUpper ? contributions[ring][stop] <= limit : contributions[ring][stop] >= limit;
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
      const diagram: SpokeDiagram = {
        rings,
        spokes,
        candidates: state.candidates,
        targetRing: ring,
      };
      return {
        ...narrowing.changes,
        regionCells: [ring],
        evidenceClues: spokes.map(({ slot }) => slot),
        explanation: { key: `hints.${key}.${bound}`, params },
        diagram,
      };
    },
  };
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
    optionsList.flatMap((options) =>
      rings.map((_, ring) => createBound(rings, equation, ring, options)),
    );
  const pairs = listCombinations(
    [...spokes].sort((left, right) => right.total - left.total),
    2,
  );
  return [
    ...spokes.flatMap((spoke) =>
      createBounds(createEquation(rings, [spoke], [1]), SINGLE_SPOKE_BOUNDS),
    ),
    ...pairs.flatMap((pair) => createBounds(createEquation(rings, pair, [1, 1]), SUM_BOUNDS)),
    // An explanation tells two spokes apart by their totals.
    ...pairs
      .filter(([first, second]) => first.total > second.total)
      .flatMap((pair) => createBounds(createEquation(rings, pair, [1, -1]), DIFFERENCE_BOUNDS)),
  ];
}
