import {
  KEYSTONE_TYPE_ID,
  setJsonValue,
  type InputSource,
  type StoredLayer,
} from '../../src/puzzles/keystone';
import type { Piece, Variant } from '../../src/puzzles/puzzleType';
import { createRandomFromText } from '../content/boardGeneration';
import { createPieces } from '../content/pieces';
import { KEYSTONE_TOKENS } from '../content/wheelPlan';
import { KEYSTONE_PLANS } from './keystonePlans';
import { generateLayer, type GeneratedLayer, type InputOffer } from './layerGeneration';
import { getKeystoneHash } from './layerHashes';

function generateLayers(dayIndex: number, variantId: string): GeneratedLayer[] {
  const plans = KEYSTONE_PLANS[dayIndex];
  const tokenValues = (KEYSTONE_TOKENS[dayIndex] ?? []).map(({ value }) => value);
  let offer: InputOffer = { values: tokenValues, count: tokenValues.length };
  return plans.map((plan, layerIndex) => {
    const values = offer.values.map((value) => value + (plan.inputOffset ?? 0));
    const random = createRandomFromText(`${variantId}-${layerIndex}`);
    const layer = generateLayer(plan, { ...offer, values }, random);
    offer = {
      values: layer.eligibleCells.map((cell) => layer.solution[cell]),
      count: plan.output?.count ?? 0,
    };
    return layer;
  });
}

export function generateKeystone({ dayIndex, tier, dependsOn }: Piece, id: string): Variant {
  const layers = generateLayers(dayIndex, id);
  const storedLayers = layers.map((layer, layerIndex): StoredLayer => {
    const { inputOffset = 0, output } = KEYSTONE_PLANS[dayIndex][layerIndex];
    const getSource = (index: number): InputSource =>
      layerIndex === 0
        ? { kind: 'token', dayIndex: dependsOn[index] }
        : { kind: 'carry', outputIndex: index };
    const nextInputs = layers.at(layerIndex + 1)?.inputs ?? [];
    return {
      typeId: layer.typeId,
      givens: layer.inputs.reduce(
        (json, { slot }) => setJsonValue(json, slot.path, null),
        layer.givens,
      ),
      entryCellCount: layer.solution.length,
      inputs: layer.inputs.map(({ slot: { path, cell, clue } }, index) => ({
        source: getSource(index),
        path,
        offset: inputOffset,
        cell,
        clue,
      })),
      outputCells: nextInputs.map(({ offerIndex }) => layer.eligibleCells[offerIndex]),
      outputKind: output?.kind,
    };
  });
  return {
    id,
    typeId: KEYSTONE_TYPE_ID,
    tier,
    givens: { layers: storedLayers },
    solution: layers.flatMap(({ solution }) => solution),
    canonicalHash: getKeystoneHash(layers),
  };
}

/** Generates every keystone's variants. The other types' content must exist. */
export function generateKeystones(): Variant[] {
  return createPieces()
    .filter(({ isKeystone }) => isKeystone)
    .flatMap((piece) => piece.variantIds.map((id) => generateKeystone(piece, id)));
}
