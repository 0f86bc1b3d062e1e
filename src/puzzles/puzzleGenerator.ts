import { createFilledArray, createRange } from '../engine/arrays';
import { EMPTY, type Difficulty } from '../engine/model';
import type { Random } from '../engine/random';
import { findSolutions } from '../engine/solutionCounter';
import { createGroupRule, type ValueGroup } from '../engine/techniques/valueGroups';
import type { AnswerToken, Tier } from './puzzleType';

// Generation runs in the content tools only. The app never imports this module.

interface TierDefinition {
  /** The range of `getSize`. */
  readonly size: readonly [min: number, max: number];
  /** The range of the hardest technique that a board needs. */
  readonly difficulty: readonly [min: Difficulty, max: Difficulty];
}

export interface PuzzleGenerator<Givens = unknown> {
  readonly tiers: Readonly<Record<Tier, TierDefinition>>;
  getSize(givens: Givens): number;
  /** Makes one attempt. The caller checks uniqueness, tier and hint length, and tries again. */
  createGivens(random: Random, tier: Tier): Givens | undefined;
  /** Lists what a keystone can use. Default: the value of each cell that is not given. */
  listAnswerTokens?(givens: Givens, solution: readonly number[]): AnswerToken[];
}

/** Removes clues in the given order while `isSolvable` holds, down to `minimumCount`. */
export function removeRedundantClues<Clue>(
  clues: readonly Clue[],
  isSolvable: (remainingClues: readonly Clue[]) => boolean,
  minimumCount = 0,
): readonly Clue[] {
  let remainingClues = clues;
  for (const clue of clues) {
    if (remainingClues.length <= minimumCount) break;
    const fewerClues = remainingClues.filter((other) => other !== clue);
    if (isSolvable(fewerClues)) remainingClues = fewerClues;
  }
  return remainingClues;
}

/** Returns a random filling of `cellCount` cells that meets `groups`, such as a Latin square. */
export function fillValueGroups(
  random: Random,
  cellCount: number,
  groups: readonly ValueGroup[],
): number[] {
  const [solution] = findSolutions(
    {
      domains: createRange(cellCount).map(() => [...new Set(groups[0].values)]),
      givenValues: createFilledArray(cellCount, EMPTY),
      rules: groups.map((group) => createGroupRule('group', group)),
      createImplicitTechniques: () => [],
      createTechniques: () => [],
    },
    1,
    random.shuffleItems,
  );
  return solution;
}
