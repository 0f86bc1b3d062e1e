import type { AppThunk } from '../state/store';
import { getHintStep } from './hintRules';
import { hasUnrelatedError, startGuidedStep } from './lessonRules';
import { clearWrongEntries, makeMove } from './moves';
import { getActiveLayer } from './playableLayer';
import { getSessionId, type PuzzleSource } from './puzzleSource';
import { selectSession } from './selectors';
import { lessonChanged } from './sessionsSlice';

export function endLesson(source: PuzzleSource): AppThunk {
  return (dispatch) => {
    dispatch(lessonChanged({ sessionId: getSessionId(source), lesson: null }));
  };
}

/** Turns the page. On a guided step it clears wrong entries, or else makes the step's move. */
export function advanceLesson(source: PuzzleSource, introPageCount: number): AppThunk {
  return (dispatch, getState) => {
    const session = selectSession(getState(), source);
    if (!session?.lesson) return;
    const { lesson } = session;

    if (lesson.phase === 'closing') {
      dispatch(endLesson(source));
    } else if (lesson.phase === 'intro') {
      const index = lesson.index + 1;
      const next = index < introPageCount ? { ...lesson, index } : startGuidedStep(session, 0);
      dispatch(lessonChanged({ sessionId: getSessionId(source), lesson: next }));
    } else {
      const step = getHintStep(getActiveLayer(session).model, lesson.values);
      if (hasUnrelatedError(session, step)) dispatch(clearWrongEntries(source));
      else dispatch(makeMove(source, { placements: step.placements }));
    }
  };
}
