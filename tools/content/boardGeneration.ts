import { createHash } from 'node:crypto';

import { getCanonicalHash } from '../../src/engine/canonicalHash';
import { gradeHintPath, MAX_HINT_LENGTH, type Grade } from '../../src/engine/grading';
import { getHintPath } from '../../src/engine/hints';
import { EMPTY } from '../../src/engine/model';
import { createRandom, type Random } from '../../src/engine/random';
import { solveByDeduction } from '../../src/engine/solver';
import type { AnswerToken, Tier } from '../../src/puzzles/puzzleType';
import { loadGenerator, loadLogic } from '../puzzleModules';

const ATTEMPT_LIMIT = 5000;

export interface GeneratedBoard {
  readonly tier: Tier;
  readonly givens: unknown;
  readonly solution: readonly number[];
  readonly canonicalHash: string;
  readonly grade: Grade;
}

export function createRandomFromText(seedText: string): Random {
  return createRandom(createHash('sha256').update(seedText).digest().readInt32BE());
}

/** Returns why a board does not belong to `tier`, or undefined if it does. */
export function findTierMismatch(
  typeId: string,
  tier: Tier,
  givens: unknown,
  grade: Grade,
): string | undefined {
  const generator = loadGenerator(typeId);
  const { size, difficulty } = generator.tiers[tier];
  const boardSize = generator.getSize(givens);
  if (boardSize < size[0] || boardSize > size[1]) {
    return `size ${boardSize} is outside [${size.join()}]`;
  }
  if (grade.hardestDifficulty < difficulty[0] || grade.hardestDifficulty > difficulty[1]) {
    return `hardest difficulty ${grade.hardestDifficulty} is outside [${difficulty.join()}]`;
  }
  if (grade.longestHintLength > MAX_HINT_LENGTH) {
    return `a hint needs more than ${MAX_HINT_LENGTH} deductions`;
  }
  return undefined;
}

export function listAnswerTokens(
  typeId: string,
  { givens, solution }: Pick<GeneratedBoard, 'givens' | 'solution'>,
): AnswerToken[] {
  const { givenValues } = loadLogic(typeId).createModel(givens);
  return (
    loadGenerator(typeId).listAnswerTokens?.(givens, solution) ??
    solution.flatMap((value, cell) => (givenValues[cell] === EMPTY ? { value, cell } : []))
  );
}

/** Makes one attempt, and returns the board or the reason for its rejection. */
function attemptBoard(typeId: string, tier: Tier, random: Random): GeneratedBoard | string {
  const logic = loadLogic(typeId);
  const givens = loadGenerator(typeId).createGivens(random, tier);
  if (givens === undefined) return 'createGivens returned undefined';
  const model = logic.createModel(givens);
  const { isSolved, values: solution } = solveByDeduction(model);
  if (!isSolved) return 'deduction does not finish';
  const grade = gradeHintPath(getHintPath(model, solution));
  const canonicalHash = getCanonicalHash(typeId, logic.getSolutionShape(givens, solution));
  const board = { tier, givens, solution, canonicalHash, grade };
  return findTierMismatch(typeId, tier, givens, grade) ?? board;
}

/** Generates boards from `random` until one is of `tier` and passes `isAccepted`. */
export function generateBoard(
  typeId: string,
  tier: Tier,
  random: Random,
  isAccepted: (board: GeneratedBoard) => boolean = () => true,
): GeneratedBoard {
  const rejectionCounts: Record<string, number> = {};
  for (let attempt = 0; attempt < ATTEMPT_LIMIT; attempt++) {
    const result = attemptBoard(typeId, tier, random);
    if (typeof result !== 'string' && isAccepted(result)) return result;
    const reason = typeof result === 'string' ? result : 'isAccepted returned false';
    rejectionCounts[reason] = (rejectionCounts[reason] ?? 0) + 1;
  }
  throw new Error(
    `No ${typeId} board of tier ${tier} in ${ATTEMPT_LIMIT} attempts: ${JSON.stringify(rejectionCounts)}`,
  );
}
