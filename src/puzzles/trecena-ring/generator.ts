import { listCombinations } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import {
  doChordsOverlap,
  getCyclicDistance,
  NUMBERS,
  SLOTS,
  type Chord,
  type RingGivens,
} from './givens';
import { logic } from './logic';

/** The size is the number of empty slots. */
const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [6, 6], difficulty: [1, 1] },
  2: { size: [8, 8], difficulty: [2, 2] },
  3: { size: [9, 9], difficulty: [3, 3] },
  4: { size: [11, 11], difficulty: [3, 4] },
};

const TAG_COUNTS: Record<Tier, { chordCount: number; minimumRimCount: number }> = {
  1: { chordCount: 1, minimumRimCount: 9 },
  2: { chordCount: 2, minimumRimCount: 9 },
  3: { chordCount: 3, minimumRimCount: 9 },
  4: { chordCount: 4, minimumRimCount: 12 },
};

/** A shorter chord has no room for its tag. */
const MIN_CHORD_SPAN = 3;

const ALL_CHORDS: Chord[] = listCombinations(SLOTS, 2)
  .map(([from, to]) => ({ from, to }))
  .filter(({ from, to }) => getCyclicDistance(from, to) >= MIN_CHORD_SPAN);

/** Picks chords that do not cross. Two may share one slot only if their tags stay apart. */
function pickChords(random: Random, chords: readonly Chord[], chordCount: number): Chord[] {
  const pickedChords: Chord[] = [];
  const areTooClose = (first: Chord, second: Chord): boolean =>
    Math.min(
      getCyclicDistance(first.from, second.from) + getCyclicDistance(first.to, second.to),
      getCyclicDistance(first.from, second.to) + getCyclicDistance(first.to, second.from),
    ) < 2;
  for (const chord of random.shuffleItems(chords)) {
    if (pickedChords.some((other) => doChordsOverlap(chord, other) || areTooClose(chord, other)))
      continue;
    if (pickedChords.push(chord) === chordCount) break;
  }
  return pickedChords;
}

function createGivens(random: Random, tier: Tier): RingGivens | undefined {
  const { size, difficulty } = TIER_DEFINITIONS[tier];
  const { chordCount, minimumRimCount } = TAG_COUNTS[tier];
  const solution = random.shuffleItems(NUMBERS);
  const emptySlots = random.shuffleItems(SLOTS).slice(0, size[0]);
  const usefulChords = ALL_CHORDS.filter(
    ({ from, to }) => emptySlots.includes(from) || emptySlots.includes(to),
  );
  const chords = pickChords(random, usefulChords, chordCount);
  const getSlotDistance = (from: number, to: number): number =>
    getCyclicDistance(solution[from], solution[to % SLOTS.length]);
  const buildGivens = (taggedSlots: readonly number[]): RingGivens => ({
    numbers: solution.map((number, slot) => (emptySlots.includes(slot) ? 0 : number)),
    rim: SLOTS.map((slot) => (taggedSlots.includes(slot) ? getSlotDistance(slot, slot + 1) : 0)),
    chords: chords.map(({ from, to }) => ({ from, to, distance: getSlotDistance(from, to) })),
  });
  const isSolvable = (taggedSlots: readonly number[]): boolean =>
    solveByDeduction(logic.createModel(buildGivens(taggedSlots)), difficulty[1]).isSolved;

  if (!isSolvable(SLOTS)) return undefined;
  return buildGivens(removeRedundantClues(random.shuffleItems(SLOTS), isSolvable, minimumRimCount));
}

export const generator: PuzzleGenerator<RingGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: ({ numbers }) => numbers.filter((number) => number === 0).length,
  createGivens,
};
