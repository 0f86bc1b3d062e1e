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
 * Explain and Reveal tell the value, so only that value answers them. Any entry answers a step on
 * which only Look here is paid: otherwise its disappearance would check entries for free.
 */
function isHintAnswered(model: PuzzleModel, hint: PaidHint, values: readonly number[]): boolean {
  const isValueKnown = hint.levels.some((level) => level !== 'look');
  const placements = hint.placements.filter(({ cell }) => isValueKnown || values[cell] === EMPTY);
  return isHintStepDone(model, { pages: [], placements }, values);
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
