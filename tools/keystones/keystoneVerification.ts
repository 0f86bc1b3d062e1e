import { areArraysEqual } from '../../src/engine/arrays';
import { MAX_HINT_LENGTH } from '../../src/engine/grading';
import { KEYSTONE_TYPE_ID, resolveLayers, type Layer } from '../../src/puzzles/keystone';
import type { Variant } from '../../src/puzzles/puzzleType';
import { createPieces } from '../content/pieces';
import { findPieceProblems, findRepeatedHashes, verifyBoard } from '../content/variantVerification';
import { KEYSTONE_TOKENS } from '../content/wheelPlan';
import { KEYSTONE_PLANS, type LayerPlan } from './keystonePlans';
import { findDependentCells } from './layerDependence';
import { getKeystoneHash, isBundledSolution } from './layerHashes';

function verifyLayer(layer: Layer, plan: LayerPlan): void {
  const { typeId, givens, solution, inputs, outputCells } = layer;
  const { hardestDifficulty, longestHintLength } = verifyBoard(typeId, givens, solution);
  if (hardestDifficulty < plan.difficulty[0] || hardestDifficulty > plan.difficulty[1]) {
    throw new Error(`${typeId}: hardest difficulty ${hardestDifficulty} is out of range`);
  }
  if (longestHintLength > MAX_HINT_LENGTH) throw new Error(`${typeId}: a hint is too long`);
  if (isBundledSolution(layer)) throw new Error(`${typeId}: an ordinary variant has this solution`);

  const slots = plan.listSlots(givens);
  const dependentCells = inputs.flatMap(({ path }) => {
    const slot = slots.find((other) => areArraysEqual(other.path, path));
    const cells = slot ? findDependentCells(typeId, givens, solution, slot) : [];
    if (cells.length === 0) throw new Error(`${typeId}: input ${path.join('.')} is not needed`);
    return cells;
  });
  if (!outputCells.every((cell) => dependentCells.includes(cell))) {
    throw new Error(`${typeId}: a cell of [${outputCells.join()}] does not depend on the inputs`);
  }
}

function verifyKeystone(variant: Variant, dayIndex: number): void {
  const tokens = (KEYSTONE_TOKENS[dayIndex] ?? []).map((token) => [token.dayIndex, token.value]);
  const layers = resolveLayers(variant, Object.fromEntries(tokens));
  KEYSTONE_PLANS[dayIndex].forEach((plan, index) => verifyLayer(layers[index], plan));
  if (getKeystoneHash(layers) !== variant.canonicalHash) {
    throw new Error('canonicalHash differs from the computed one');
  }
}

/** Returns one line per defect in the keystones' variants. */
export function findKeystoneProblems(variants: readonly Variant[]): string[] {
  const problems = [
    ...findPieceProblems(KEYSTONE_TYPE_ID, variants),
    ...findRepeatedHashes(variants),
  ];
  for (const { dayIndex, variantIds } of createPieces()) {
    for (const variant of variants.filter(({ id }) => variantIds.includes(id))) {
      try {
        verifyKeystone(variant, dayIndex);
      } catch (error) {
        problems.push(`${variant.id}: ${(error as Error).message}`);
      }
    }
  }
  return problems;
}
