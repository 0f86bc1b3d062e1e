import { gradeHintPath, MAX_HINT_LENGTH } from '../../src/engine/grading';
import { getHintPath } from '../../src/engine/hints';
import { EMPTY } from '../../src/engine/model';
import type { Random } from '../../src/engine/random';
import { solveByDeduction } from '../../src/engine/solver';
import { loadLogic } from '../puzzleModules';
import type { InputSlot } from './inputSlots';
import type { LayerPlan } from './keystonePlans';
import { findDependentCells } from './layerDependence';
import { isBundledSolution } from './layerHashes';

const ATTEMPT_LIMIT = 500_000;

/** The values on offer to a layer, and how many of them it must take. */
export interface InputOffer {
  readonly values: readonly number[];
  readonly count: number;
}

export interface GeneratedLayer {
  readonly typeId: string;
  readonly givens: unknown;
  readonly solution: readonly number[];
  /** In the order of the offer. `offerIndex` is the value that the slot takes. */
  readonly inputs: readonly { readonly slot: InputSlot; readonly offerIndex: number }[];
  /** The cells that could feed the next layer. */
  readonly eligibleCells: readonly number[];
}

/** Gives offered values one slot each, or returns undefined if too few have one. */
function matchSlots(
  offer: InputOffer,
  slots: readonly InputSlot[],
  isUsable: (slot: InputSlot) => boolean,
): GeneratedLayer['inputs'] | undefined {
  const inputs: GeneratedLayer['inputs'][number][] = [];
  for (const [offerIndex, value] of offer.values.entries()) {
    const slot = slots.find(
      (other) =>
        other.value === value &&
        other.domain.includes(value) &&
        inputs.every((input) => input.slot !== other) &&
        isUsable(other),
    );
    if (slot && inputs.push({ slot, offerIndex }) === offer.count) return inputs;
  }
  return undefined;
}

function attemptLayer(
  plan: LayerPlan,
  offer: InputOffer,
  random: Random,
): GeneratedLayer | undefined {
  const { typeId, difficulty, output } = plan;
  const givens = plan.createGivens(random, offer.values);
  const slots = givens === undefined ? [] : plan.listSlots(givens);
  if (!matchSlots(offer, slots, () => true)) return undefined;

  const model = loadLogic(typeId).createModel(givens);
  const { isSolved, values: solution } = solveByDeduction(model, difficulty[1]);
  if (!isSolved) return undefined;
  const { hardestDifficulty, longestHintLength } = gradeHintPath(getHintPath(model, solution));
  if (hardestDifficulty < difficulty[0] || longestHintLength > MAX_HINT_LENGTH) return undefined;

  const dependentCells = new Set<number>();
  const inputs = matchSlots(offer, slots, (slot) => {
    const cells = findDependentCells(typeId, givens, solution, slot);
    for (const cell of cells) dependentCells.add(cell);
    return cells.length > 0;
  });
  const eligibleCells = [...dependentCells].filter(
    (cell) =>
      model.givenValues[cell] === EMPTY &&
      (output?.isEligible?.(cell, solution[cell], givens) ?? true),
  );
  if (!inputs || eligibleCells.length < (output?.choiceCount ?? output?.count ?? 0))
    return undefined;
  const layer = {
    typeId,
    givens,
    solution,
    inputs,
    eligibleCells: random.shuffleItems(eligibleCells),
  };
  return isBundledSolution(layer) ? undefined : layer;
}

/** Generates a board of `plan` that needs `offer.count` of the offered values. */
export function generateLayer(plan: LayerPlan, offer: InputOffer, random: Random): GeneratedLayer {
  for (let attempt = 0; attempt < ATTEMPT_LIMIT; attempt++) {
    const layer = attemptLayer(plan, offer, random);
    if (layer) return layer;
  }
  throw new Error(`No ${plan.typeId} layer takes ${offer.count} of [${offer.values.join()}]`);
}
