import { isDeepStrictEqual } from 'node:util';

import { areArraysEqual } from '../../src/engine/arrays';
import { getCanonicalHash } from '../../src/engine/canonicalHash';
import { gradeHintPath, type Grade } from '../../src/engine/grading';
import { getHintPath } from '../../src/engine/hints';
import { findSolutions } from '../../src/engine/solutionCounter';
import { TIERS, type Variant } from '../../src/puzzles/puzzleType';
import { getDailyVariantIdPrefix, getExampleVariantId } from '../../src/puzzles/variantIds';
import { loadLogic } from '../puzzleModules';
import { getMedian } from '../statistics';
import { findTierMismatch, listAnswerTokens } from './boardGeneration';
import { createPieces, findTokenValue } from './pieces';
import { DAILY_VARIANTS_PER_TIER } from './variantGeneration';

/** Proves that `solution` is the only one and that hints alone reach it. Throws otherwise. */
export function verifyBoard(typeId: string, givens: unknown, solution: readonly number[]): Grade {
  const logic = loadLogic(typeId);
  const model = logic.createModel(logic.givensSchema.parse(givens));
  const solutions = findSolutions(model, 2);
  if (solutions.length !== 1) throw new Error(`expected 1 solution, found ${solutions.length}`);
  if (!areArraysEqual(solutions[0].slice(0, model.givenValues.length), solution)) {
    throw new Error('the stored solution differs from the counted one');
  }
  return gradeHintPath(getHintPath(model, solution));
}

function verifyVariant(variant: Variant): Grade {
  const { typeId, tier, givens, solution } = variant;
  const grade = verifyBoard(typeId, givens, solution);
  const tierMismatch = findTierMismatch(typeId, tier, givens, grade);
  if (tierMismatch) throw new Error(`not of tier ${tier}: ${tierMismatch}`);
  if (tier >= 3 && grade.hardestDifficulty === 1) {
    throw new Error(`tier ${tier} falls to techniques of difficulty 1`);
  }
  const shape = loadLogic(typeId).getSolutionShape(givens, solution);
  if (getCanonicalHash(typeId, shape) !== variant.canonicalHash) {
    throw new Error('canonicalHash differs from the computed one');
  }
  const unusedKey = variant.illustratedTechniques?.find((key) => !grade.techniqueKeys.includes(key));
  if (unusedKey) throw new Error(`the hint path does not use illustrated technique "${unusedKey}"`);
  return grade;
}

function hasAnswerToken(variant: Variant, value: number): boolean {
  return listAnswerTokens(variant.typeId, variant).some(
    (token) => token.value === value && isDeepStrictEqual(token, variant.answerToken),
  );
}

/** Returns what is wrong with the variants that the pieces of `typeId` refer to. */
export function findPieceProblems(typeId: string, variants: readonly Variant[]): string[] {
  return createPieces()
    .filter((piece) => piece.typeId === typeId)
    .flatMap(({ dayIndex, tier, variantIds }) =>
      variantIds.flatMap((id) => {
        const variant = variants.find((other) => other.id === id);
        if (variant?.tier !== tier) return `${id}: expected a variant of tier ${tier}`;
        const tokenValue = findTokenValue(dayIndex);
        if (tokenValue === undefined || hasAnswerToken(variant, tokenValue)) return [];
        return `${id}: expected the answer token ${tokenValue}`;
      }),
    );
}

export function findRepeatedHashes(variants: readonly Variant[]): string[] {
  const hashes = variants.map(({ canonicalHash }) => canonicalHash);
  return variants
    .filter(({ canonicalHash }, index) => hashes.indexOf(canonicalHash) < index)
    .map(({ id }) => `${id}: canonicalHash is repeated`);
}

function findMissingVariants(typeId: string, variants: readonly Variant[]): string[] {
  const illustratedKeys = variants.flatMap((variant) => variant.illustratedTechniques ?? []);
  const countVariants = (prefix: string): number =>
    variants.filter(({ id }) => id.startsWith(prefix)).length;
  return [
    ...(countVariants(getExampleVariantId(typeId)) === 1 ? [] : ['no solved example']),
    ...TIERS.filter(
      (tier) => countVariants(getDailyVariantIdPrefix(typeId, tier)) < DAILY_VARIANTS_PER_TIER,
    ).map((tier) => `fewer than ${DAILY_VARIANTS_PER_TIER} daily variants of tier ${tier}`),
    ...loadLogic(typeId)
      .techniqueKeys.filter((key) => !illustratedKeys.includes(key))
      .map((key) => `no variant illustrates technique "${key}"`),
  ].map((problem) => `${typeId}: ${problem}`);
}

/** Returns one line per defect in the variants of a type. */
export function findVariantProblems(typeId: string, variants: readonly Variant[]): string[] {
  const problems = [
    ...findPieceProblems(typeId, variants),
    ...findRepeatedHashes(variants),
    ...findMissingVariants(typeId, variants),
  ];
  const effortsByTier = TIERS.map((): number[] => []);
  for (const variant of variants) {
    try {
      effortsByTier[variant.tier - 1].push(verifyVariant(variant).effort);
    } catch (error) {
      problems.push(`${variant.id}: ${(error as Error).message}`);
    }
  }
  const medianEfforts = effortsByTier.map(getMedian);
  if (medianEfforts.some((effort, index) => index > 0 && effort <= medianEfforts[index - 1])) {
    problems.push(`${typeId}: median effort [${medianEfforts.join()}] does not rise with the tier`);
  }
  return problems;
}
