import { createRange } from '../../engine/arrays';
import { gradeHintPath } from '../../engine/grading';
import { getHintPath } from '../../engine/hints';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { countHardDeductions } from '../generation/hardDeductions';
import { MAYA_WORDS } from '../mayaWords';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import {
  countSyllables,
  MAX_SYLLABLE_COUNT,
  SIGN_COUNT,
  sortWords,
  splitSpelling,
  type GlossedWord,
} from '../wordGivens';
import { getVowel, listTraces, type SpellingGivens } from './givens';
import { listFacingCells } from './layout';
import { logic } from './logic';

type Cord = [number, number];

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [4, 4], difficulty: [1, 1] },
  2: { size: [5, 5], difficulty: [2, 2] },
  3: { size: [6, 6], difficulty: [3, 3] },
  4: { size: [6, 6], difficulty: [4, 4] },
};

interface TierSettings {
  /** The choices for the number of three-syllable words. */
  readonly longWordCounts: readonly number[];
  /** The share of slots that keep a whole sign instead of a trace, before clue removal. */
  readonly signShare: number;
  readonly minSlotClueCount: number;
  readonly minCordCount: number;
  readonly minHardDeductionCount: number;
}

const TIER_SETTINGS: Record<Tier, TierSettings> = {
  1: {
    longWordCounts: [1, 2],
    signShare: 0.6,
    minSlotClueCount: 2,
    minCordCount: 1,
    minHardDeductionCount: 0,
  },
  2: {
    longWordCounts: [2, 3],
    signShare: 0.25,
    minSlotClueCount: 2,
    minCordCount: 2,
    minHardDeductionCount: 0,
  },
  3: {
    longWordCounts: [0, 2, 3, 3, 4],
    signShare: 0,
    minSlotClueCount: 1,
    minCordCount: 3,
    minHardDeductionCount: 2,
  },
  4: {
    longWordCounts: [0, 0, 2, 4],
    signShare: 0,
    minSlotClueCount: 0,
    minCordCount: 4,
    minHardDeductionCount: 4,
  },
};

const WORD_SET_ATTEMPT_COUNT = 300;
const ARRANGEMENT_COUNT = 30;
const MAX_HINT_LENGTH = 3;

function pickWords(random: Random, count: number, longCount: number): GlossedWord[] | undefined {
  const pickByLength = (length: number, wordCount: number): GlossedWord[] =>
    random
      .shuffleItems(MAYA_WORDS.filter(([spelling]) => splitSpelling(spelling).length === length))
      .slice(0, wordCount);
  for (let attempt = 0; attempt < WORD_SET_ATTEMPT_COUNT; attempt++) {
    const words = [...pickByLength(3, longCount), ...pickByLength(2, count - longCount)];
    if (countSyllables(words) <= MAX_SYLLABLE_COUNT) return words;
  }
  return undefined;
}

function listPossibleCords(blocks: readonly (readonly string[])[]): Cord[] {
  const vowels = blocks.flat().map(getVowel);
  return listFacingCells(blocks.map(({ length }) => length)).filter(
    ([first, second]) => vowels[first] === vowels[second],
  );
}

/** Returns the order of `words`, among a random sample, that allows the most cords. */
function arrangeWords(random: Random, words: readonly GlossedWord[]): string[][] {
  const spellings = words.map(([spelling]) => splitSpelling(spelling));
  return createRange(ARRANGEMENT_COUNT)
    .map(() => random.shuffleItems(spellings))
    .map((blocks) => ({ blocks, cordCount: listPossibleCords(blocks).length }))
    .reduce((best, other) => (other.cordCount > best.cordCount ? other : best)).blocks;
}

function createGivens(random: Random, tier: Tier): SpellingGivens | undefined {
  const { size, difficulty } = TIER_DEFINITIONS[tier];
  const settings = TIER_SETTINGS[tier];
  const words = pickWords(random, size[0], random.pickItem(settings.longWordCounts));
  if (!words) return undefined;
  const sortedWords = sortWords(words);
  const blocks = arrangeWords(random, words);
  const slotTexts = blocks
    .flat()
    .map((text) =>
      random.getBoolean(settings.signShare) ? text : random.pickItem(listTraces(text)),
    );
  const firstSign = random.getInteger(0, SIGN_COUNT - 1);

  function buildGivens(cluedCells: readonly number[], cords: readonly Cord[]): SpellingGivens {
    const texts = slotTexts.map((text, cell) => (cluedCells.includes(cell) ? text : ''));
    return {
      words: sortedWords,
      blocks: blocks.map(({ length }) => texts.splice(0, length)),
      cords: [...cords],
      firstSign,
    };
  }
  const isSolvable = (cluedCells: readonly number[], cords: readonly Cord[]): boolean =>
    solveByDeduction(logic.createModel(buildGivens(cluedCells, cords)), difficulty[1]).isSolved;

  // Slot clues go first, so that the cords carry the reasoning.
  const allCords = random.shuffleItems(listPossibleCords(blocks));
  const cluedCells = removeRedundantClues(
    random.shuffleItems(createRange(slotTexts.length)),
    (cells) => isSolvable(cells, allCords),
    settings.minSlotClueCount,
  );
  const cords = removeRedundantClues(
    allCords,
    (remainingCords) => isSolvable(cluedCells, remainingCords),
    settings.minCordCount,
  );
  if (cords.length < settings.minCordCount) return undefined;
  const givens = buildGivens(cluedCells, cords);
  const model = logic.createModel(givens);
  if (countHardDeductions(model, 3) < settings.minHardDeductionCount) return undefined;
  const { isSolved, values } = solveByDeduction(model);
  if (!isSolved) return undefined;
  const { longestHintLength } = gradeHintPath(getHintPath(model, values));
  return longestHintLength <= MAX_HINT_LENGTH ? givens : undefined;
}

export const generator: PuzzleGenerator<SpellingGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.blocks.length,
  createGivens,
};
