import { createRange } from '../../engine/arrays';
import { getHintPath } from '../../engine/hints';
import { EMPTY } from '../../engine/model';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { findSpelledWord, indexSpellings } from '../../engine/techniques/wordGrid';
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
import { createWordGrid, type CipherGivens } from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [4, 4], difficulty: [1, 1] },
  2: { size: [5, 6], difficulty: [2, 2] },
  3: { size: [7, 8], difficulty: [3, 3] },
  4: { size: [9, 9], difficulty: [3, 3] },
};

interface TierSettings {
  readonly spareWordCount: number;
  readonly readingCounts: readonly [min: number, max: number];
  readonly minHardDeductionCount: number;
  readonly minLateStepCount: number;
}

const TIER_SETTINGS: Record<Tier, TierSettings> = {
  1: { spareWordCount: 0, readingCounts: [1, 2], minHardDeductionCount: 0, minLateStepCount: 0 },
  2: { spareWordCount: 0, readingCounts: [0, 1], minHardDeductionCount: 0, minLateStepCount: 1 },
  3: { spareWordCount: 1, readingCounts: [0, 1], minHardDeductionCount: 1, minLateStepCount: 1 },
  4: { spareWordCount: 2, readingCounts: [0, 1], minHardDeductionCount: 2, minLateStepCount: 2 },
};

/** A repeated sign identifies its block at a glance, so the harder tiers have none. */
const WORDS_WITHOUT_REPEATS = MAYA_WORDS.filter(([spelling]) => {
  const syllables = splitSpelling(spelling);
  return new Set(syllables).size === syllables.length;
});

/** Grows a word list in which shared syllables connect the words of every prefix. */
function pickConnectedWords(
  random: Random,
  dictionary: readonly GlossedWord[],
  count: number,
): GlossedWord[] | undefined {
  const words = [random.pickItem(dictionary)];
  while (words.length < count) {
    const syllables = words.flatMap(([spelling]) => splitSpelling(spelling));
    const neighbors = dictionary.filter(
      (word) =>
        !words.includes(word) &&
        splitSpelling(word[0]).some((syllable) => syllables.includes(syllable)) &&
        countSyllables([...words, word]) <= MAX_SYLLABLE_COUNT,
    );
    if (neighbors.length === 0) return undefined;
    words.push(random.pickItem(neighbors));
  }
  return words;
}

/**
 * Counts the hint steps of difficulty 2 or more that follow the first complete block. Without any,
 * that block determines all others through `knownSyllable` alone.
 */
function countLateSteps(givens: CipherGivens): number {
  const model = logic.createModel(givens);
  const { isSolved, values } = solveByDeduction(model);
  if (!isSolved) return 0;
  const grid = createWordGrid(givens);
  return getHintPath(model, values).filter(
    ({ valuesBefore, pages }) =>
      pages.some(({ difficulty }) => difficulty >= 2) &&
      grid.slots.some((_, slot) => findSpelledWord(grid, slot, valuesBefore) !== EMPTY),
  ).length;
}

function createGivens(random: Random, tier: Tier): CipherGivens | undefined {
  const { size, difficulty } = TIER_DEFINITIONS[tier];
  const { spareWordCount, readingCounts, minHardDeductionCount, minLateStepCount } =
    TIER_SETTINGS[tier];
  const dictionary = tier >= 3 ? WORDS_WITHOUT_REPEATS : MAYA_WORDS;
  const words = pickConnectedWords(random, dictionary, random.getInteger(...size));
  if (!words) return undefined;
  const index = indexSpellings(words.map(([spelling]) => spelling));
  const longWordCount = index.words.filter(({ length }) => length > 2).length;
  if (tier >= 3 && longWordCount === 1) return undefined;
  const spelledWords = random.shuffleItems(index.words.slice(0, words.length - spareWordCount));
  const signs = random.shuffleItems(createRange(SIGN_COUNT));
  const buildGivens = (givenSyllables: readonly number[]): CipherGivens => ({
    words: sortWords(words),
    blocks: spelledWords.map((word) => word.map((syllable) => signs[syllable])),
    readings: givenSyllables.map((syllable) => [signs[syllable], index.syllables[syllable]]),
  });
  const isSolvable = (givenSyllables: readonly number[]): boolean =>
    solveByDeduction(logic.createModel(buildGivens(givenSyllables)), difficulty[1]).isSolved;

  const [minReadingCount, maxReadingCount] = readingCounts;
  const sampledSyllables = random
    .shuffleItems([...new Set(spelledWords.flat())])
    .slice(0, maxReadingCount);
  const givens = buildGivens(removeRedundantClues(sampledSyllables, isSolvable, minReadingCount));
  const isHardEnough =
    countLateSteps(givens) >= minLateStepCount &&
    countHardDeductions(logic.createModel(givens), 3) >= minHardDeductionCount;
  return isHardEnough ? givens : undefined;
}

export const generator: PuzzleGenerator<CipherGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.words.length,
  createGivens,
};
