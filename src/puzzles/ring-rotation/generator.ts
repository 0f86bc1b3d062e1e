import { createRange, getSum } from '../../engine/arrays';
import { gradeHintPath } from '../../engine/grading';
import { getHintPath } from '../../engine/hints';
import type { Difficulty } from '../../engine/model';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { countMarks, SLOT_COUNT, STOPS, type RingGivens } from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [3, 3], difficulty: [1, 1] },
  2: { size: [4, 4], difficulty: [2, 2] },
  3: { size: [5, 5], difficulty: [3, 3] },
  4: { size: [5, 5], difficulty: [3, 4] },
};

const MINIMUM_SPOKE_COUNTS: Record<Tier, number> = { 1: 6, 2: 7, 3: 8, 4: 8 };

const TIER_4_MAX_HINT_LENGTH = 3;
const TIER_4_MIN_EFFORT = 27;

function createPattern(random: Random): string {
  const markCount = random.getInteger(5, 7);
  const slots = createRange(SLOT_COUNT).map((slot) => (slot < markCount ? '#' : '.'));
  return random.shuffleItems(slots).join('');
}

/** Whether the hard deductions are spread over the rings, and not all needed for the first. */
function hasShortHardSteps(givens: RingGivens): boolean {
  const model = logic.createModel(givens);
  const grade = gradeHintPath(getHintPath(model, solveByDeduction(model).values));
  return grade.longestHintLength <= TIER_4_MAX_HINT_LENGTH && grade.effort >= TIER_4_MIN_EFFORT;
}

function createGivens(random: Random, tier: Tier): RingGivens | undefined {
  const { size, difficulty } = TIER_DEFINITIONS[tier];
  const rings = createRange(size[0]).map(() => createPattern(random));
  const stops = rings.map(() => random.pickItem(STOPS));
  const totals = createRange(SLOT_COUNT).map((slot) =>
    getSum(rings.map((pattern, ring) => countMarks(pattern, stops[ring], slot))),
  );
  const buildGivens = (slots: readonly number[]): RingGivens => ({
    rings,
    spokes: totals.map((total, slot) => (slots.includes(slot) ? total : null)),
  });
  const isSolvable = (slots: readonly number[], maxDifficulty: Difficulty): boolean =>
    solveByDeduction(logic.createModel(buildGivens(slots)), maxDifficulty).isSolved;

  // A spoke that all rings or none must mark halves every ring's stops at a glance.
  const slots = createRange(SLOT_COUNT).filter(
    (slot) => tier < 3 || totals[slot] % rings.length > 0,
  );
  if (!isSolvable(slots, difficulty[1])) return undefined;
  const givens = buildGivens(
    removeRedundantClues(
      random.shuffleItems(slots),
      (remainingSlots) => isSolvable(remainingSlots, difficulty[1]),
      MINIMUM_SPOKE_COUNTS[tier],
    ),
  );
  return tier < 4 || hasShortHardSteps(givens) ? givens : undefined;
}

export const generator: PuzzleGenerator<RingGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: ({ rings }) => rings.length,
  createGivens,
};
