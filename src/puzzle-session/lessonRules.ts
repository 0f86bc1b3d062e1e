import { findWrongCells } from '../engine/boardChecks';
import { findHint, isHintStepDone, type HintStep } from '../engine/hints';
import { getHintStep } from './hintRules';
import { getActiveLayer } from './playableLayer';
import type { LessonProgress, Session } from './session';

export const GUIDED_STEP_COUNT = 3;

/** Returns guided step `index` from the current position, or the closing page if there is none. */
export function startGuidedStep(session: Session, index: number): LessonProgress {
  if (index >= GUIDED_STEP_COUNT) return { phase: 'closing' };
  const { model, solution } = getActiveLayer(session);
  // Entries made during the introduction can be wrong, and a step needs a correct position.
  const wrongCells = findWrongCells(solution, session.values);
  const values = session.values.map((value, cell) =>
    wrongCells.includes(cell) ? model.givenValues[cell] : value,
  );
  const hasStep = findHint(model, solution, values).kind === 'step';
  return hasStep ? { phase: 'guided', index, values } : { phase: 'closing' };
}

/**
 * Whether a cell outside `step` holds a wrong entry. A wrong value in the step's own cell is not
 * one: a gear or a cycling tap passes through such values on the way to the right one.
 */
export function hasUnrelatedError(session: Session, step: HintStep): boolean {
  return findWrongCells(getActiveLayer(session).solution, session.values).some((wrongCell) =>
    step.placements.every(({ cell }) => cell !== wrongCell),
  );
}

/** Returns the next page if the board completes the guided step and has no wrong entry. */
export function findLessonAfterMove(session: Session): LessonProgress | undefined {
  const { lesson, values } = session;
  if (lesson?.phase !== 'guided') return undefined;
  const { model, solution } = getActiveLayer(session);
  if (findWrongCells(solution, values).length > 0) return undefined;
  const isDone = isHintStepDone(model, getHintStep(model, lesson.values), values);
  return isDone ? startGuidedStep(session, lesson.index + 1) : undefined;
}
