import { weakMapMemoize } from '@reduxjs/toolkit';

import { findHintStep, isHintStepDone, type HintStep } from '../engine/hints';
import { EMPTY, type PuzzleModel } from '../engine/model';
import { getActiveLayer } from './playableLayer';
import type { HintLevel, PaidHint, Session } from './session';

/** Recomputes a step from a stored correct position, once for each `values` array. */
export const getHintStep = weakMapMemoize(
  (model: PuzzleModel, values: readonly number[]): HintStep => {
    const step = findHintStep(model, values);
    if (!step) throw new Error(`No deduction applies to the stored position [${values.join()}]`);
    return step;
  },
);

/**
 * Any entry in the step's cells answers it, right or wrong. If only the right value did, the
 * disappearance of the hint would check entries for free. Clearing the cells restores the hint.
 */
function isHintAnswered(model: PuzzleModel, hint: PaidHint, values: readonly number[]): boolean {
  const openPlacements = hint.placements.filter(({ cell }) => values[cell] === EMPTY);
  return isHintStepDone(model, { pages: [], placements: openPlacements }, values);
}

/** Returns the oldest paid hint that the board has not answered. */
export function findActiveHint(session: Session): PaidHint | undefined {
  const { model } = getActiveLayer(session);
  return session.paidHints.find((hint) => !isHintAnswered(model, hint, session.values));
}

/** Returns the levels that reopen without charge. The solution is not consulted. */
export function getPaidLevels(session: Session): readonly HintLevel[] {
  const levels = findActiveHint(session)?.levels ?? [];
  // An explanation already shows the region that "Look here" marks.
  const isLookIncluded = levels.includes('explain') || session.hintedWrongCells.length > 0;
  return isLookIncluded && !levels.includes('look') ? ['look', ...levels] : levels;
}
