import { getSum } from '../../engine/arrays';
import type { Message } from '../../engine/message';
import type { Candidates } from '../../engine/model';
import { getStopName, type Spoke } from './givens';

export type TechniqueKey =
  'fullSpoke' | 'neededMark' | 'certainMarks' | 'unreachableSpoke' | 'spokeSum' | 'spokeDifference';

/** The input of `HintDiagram`: how the other rings bound what `targetRing` adds to a total. */
export interface SpokeDiagram {
  readonly rings: readonly string[];
  readonly spokes: readonly Spoke[];
  readonly candidates: Candidates;
  readonly targetRing: number;
  readonly bound: 'upper' | 'lower';
  /** The least that each ring adds for an upper bound, and the most for a lower bound. */
  readonly amounts: readonly number[];
}

interface Conclusion {
  /** The total of one spoke, or the sum or difference of two. */
  readonly total: number;
  /** The most that the target ring may add for an upper bound, and the least for a lower bound. */
  readonly limit: number;
  readonly keptStops: readonly number[];
}

export function formatAmount(amount: number): string {
  return String(amount).replace('-', '−');
}

/** Returns the key under `demands` that states what `limit` means on two spokes. */
function getDemandKey(key: TechniqueKey, bound: SpokeDiagram['bound'], limit: number): string {
  if (key === 'spokeSum') {
    if (bound === 'upper') return limit === 0 ? 'neither' : 'notBoth';
    return limit === 1 ? 'atLeastOne' : 'both';
  }
  if (bound === 'upper') return limit === 0 ? 'notBlueOnly' : 'blackOnly';
  return limit === 0 ? 'notBlackOnly' : 'blueOnly';
}

/** Explains a bound by naming the rings that cause it. */
export function createExplanation(
  key: TechniqueKey,
  { spokes, targetRing, bound, amounts }: SpokeDiagram,
  { total, limit, keptStops }: Conclusion,
): Message {
  const otherRings = [...amounts.keys()].filter((ring) => ring !== targetRing);
  // An unreachable spoke is explained by the rings that add nothing, any other bound by the rest.
  const namedRings = otherRings.filter(
    (ring) => (amounts[ring] === 0) === (key === 'unreachableSpoke'),
  );
  const namedAmounts = namedRings.map((ring) => amounts[ring]);
  const params = {
    total,
    ring: targetRing + 1,
    stops: keptStops.map(getStopName),
    count: namedRings.length,
    rings: namedRings.map((ring) => ring + 1),
  };
  if (spokes.length === 1) {
    if (total === 0) return { key: 'hints.emptySpoke', params };
    const needsEveryRing = key === 'unreachableSpoke' && namedRings.length === 0;
    return { key: needsEveryRing ? 'hints.neededMark' : `hints.${key}`, params };
  }
  const isSumWithoutOthers = key === 'spokeSum' && namedRings.length === 0;
  return {
    key: `hints.${key}.${bound}${isSumWithoutOthers ? 'Alone' : ''}`,
    params: {
      ...params,
      terms: namedAmounts.join('\u00a0+\u00a0'),
      othersAmount: formatAmount(getSum(namedAmounts)),
      demand: { key: `demands.${getDemandKey(key, bound, limit)}` },
    },
  };
}
