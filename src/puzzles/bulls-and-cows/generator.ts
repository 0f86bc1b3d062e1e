import { areArraysEqual, createRange } from '../../engine/arrays';
import { gradeHintPath } from '../../engine/grading';
import { getHintPath } from '../../engine/hints';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import {
  getSlotCount,
  MAX_COPY_COUNT,
  PARTS,
  scoreCopy,
  type Copy,
  type EmblemGivens,
} from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [3, 3], difficulty: [1, 2] },
  2: { size: [4, 4], difficulty: [2, 2] },
  3: { size: [4, 4], difficulty: [3, 3] },
  4: { size: [5, 5], difficulty: [3, 4] },
};

const MIN_COPY_COUNTS: Record<Tier, number> = { 1: 3, 2: 4, 3: 4, 4: 5 };
const SAMPLED_COPY_COUNT = 9;
/** Only slots are entries, so without a limit the first hint would hold most of the solve. */
const MAX_HINT_LENGTHS: Record<Tier, number> = { 1: 2, 2: 3, 3: 3, 4: 3 };
/** The probability that a copy is a variation of an earlier one, which makes the two comparable. */
const VARIATION_PROBABILITY = 0.4;

function pickParts(random: Random, slotCount: number): number[] {
  return random.shuffleItems(createRange(PARTS.length)).slice(0, slotCount);
}

/** Exchanges two parts of `parts`, each for another slot's part or an unused one. */
function varyParts(random: Random, parts: readonly number[]): number[] {
  const order = [...parts, ...createRange(PARTS.length).filter((part) => !parts.includes(part))];
  for (const slot of random.shuffleItems(createRange(parts.length)).slice(0, 2)) {
    const other = random.getInteger(0, order.length - 1);
    [order[slot], order[other]] = [order[other], order[slot]];
  }
  return order.slice(0, parts.length);
}

function sampleCopies(random: Random, original: readonly number[], tier: Tier): Copy[] {
  const copies: Copy[] = [];
  while (copies.length < SAMPLED_COPY_COUNT) {
    const parts =
      copies.length > 0 && random.getBoolean(VARIATION_PROBABILITY)
        ? varyParts(random, random.pickItem(copies).parts)
        : pickParts(random, original.length);
    const copy = scoreCopy(original, parts);
    const sharedCount = copy.exact + copy.misplaced;
    const isTooInformative =
      copy.exact > Math.ceil(original.length / 2) ||
      (tier >= 3 && (sharedCount === 0 || sharedCount === original.length));
    const isRepeated = copies.some((other) => areArraysEqual(other.parts, parts));
    if (!isTooInformative && !isRepeated) copies.push(copy);
  }
  return copies;
}

function createGivens(random: Random, tier: Tier): EmblemGivens | undefined {
  const { size, difficulty } = TIER_DEFINITIONS[tier];
  const original = pickParts(random, size[0]);
  const isSolvable = (copies: readonly Copy[]): boolean =>
    solveByDeduction(logic.createModel({ copies: [...copies] }), difficulty[1]).isSolved;

  const sampledCopies = sampleCopies(random, original, tier);
  if (!isSolvable(sampledCopies)) return undefined;
  const copies = removeRedundantClues(sampledCopies, isSolvable, MIN_COPY_COUNTS[tier]);
  if (copies.length > MAX_COPY_COUNT) return undefined;
  const givens = { copies: random.shuffleItems(copies) };
  const { longestHintLength } = gradeHintPath(getHintPath(logic.createModel(givens), original));
  return longestHintLength <= MAX_HINT_LENGTHS[tier] ? givens : undefined;
}

export const generator: PuzzleGenerator<EmblemGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: getSlotCount,
  createGivens,
};
