import type { Move } from '../boards/boardProps';
import { findWrongCells } from '../engine/boardChecks';
import { EMPTY } from '../engine/model';
import type { AppThunk } from '../state/store';
import { createBoardDiff } from './boardDiff';
import { findLessonAfterMove } from './lessonRules';
import { getActiveLayer } from './playableLayer';
import { getSessionId, type PuzzleSource } from './puzzleSource';
import { selectSession } from './selectors';
import type { Session } from './session';
import { lessonChanged, moveMade, moveRedone, movesUndone } from './sessionsSlice';

function followMoveInLesson(source: PuzzleSource): AppThunk {
  return (dispatch, getState) => {
    const session = selectSession(getState(), source);
    const lesson = session && findLessonAfterMove(session);
    if (lesson) dispatch(lessonChanged({ sessionId: getSessionId(source), lesson }));
  };
}

/** Applies `move` as one undo step. A move that changes nothing adds no step. */
export function makeMove(source: PuzzleSource, move: Move): AppThunk {
  return (dispatch, getState) => {
    const session = selectSession(getState(), source);
    const diff = session && createBoardDiff(getActiveLayer(session).model, session, move);
    if (!diff) return;
    dispatch(moveMade({ sessionId: getSessionId(source), diff }));
    dispatch(followMoveInLesson(source));
  };
}

export function undoMoves(source: PuzzleSource, stepCount = 1): AppThunk {
  return (dispatch, getState) => {
    if (!selectSession(getState(), source)) return;
    dispatch(movesUndone({ sessionId: getSessionId(source), stepCount }));
    dispatch(followMoveInLesson(source));
  };
}

export function redoMove(source: PuzzleSource): AppThunk {
  return (dispatch, getState) => {
    if (!selectSession(getState(), source)) return;
    dispatch(moveRedone({ sessionId: getSessionId(source) }));
    dispatch(followMoveInLesson(source));
  };
}

export function isBoardUntouched(session: Session): boolean {
  const { givenValues } = getActiveLayer(session).model;
  return (
    Object.keys(session.pencilMarks).length === 0 &&
    session.values.every((value, cell) => value === givenValues[cell])
  );
}

/** Clears every entry and pencil mark as one undo step. */
export function resetBoard(source: PuzzleSource): AppThunk {
  return (dispatch, getState) => {
    const session = selectSession(getState(), source);
    if (!session) return;
    dispatch(
      makeMove(source, {
        placements: session.values.map((_value, cell) => ({ cell, value: EMPTY })),
        pencilChanges: Object.keys(session.pencilMarks).map((cell) => ({
          cell: Number(cell),
          values: [],
        })),
      }),
    );
  };
}

export function clearWrongEntries(source: PuzzleSource): AppThunk {
  return (dispatch, getState) => {
    const session = selectSession(getState(), source);
    if (!session) return;
    const wrongCells = findWrongCells(getActiveLayer(session).solution, session.values);
    dispatch(makeMove(source, { placements: wrongCells.map((cell) => ({ cell, value: EMPTY })) }));
  };
}

/** Returns the undo steps back to a correct position, or undefined if the history has none. */
function countStepsToCorrectPosition(session: Session): number | undefined {
  const { solution } = getActiveLayer(session);
  const values = [...session.values];
  for (const [index, diff] of [...session.undoStack].reverse().entries()) {
    for (const [cell, before] of diff.values) values[cell] = before;
    if (findWrongCells(solution, values).length === 0) return index + 1;
  }
  return undefined;
}

/**
 * Undoes to the last correct position, after a hint has pointed at wrong entries. If the error is
 * older than the bounded history, clears the wrong entries instead.
 */
export function undoToCorrectPosition(source: PuzzleSource): AppThunk {
  return (dispatch, getState) => {
    const session = selectSession(getState(), source);
    if (!session || session.hintedWrongCells.length === 0) return;
    const stepCount = countStepsToCorrectPosition(session);
    dispatch(stepCount === undefined ? clearWrongEntries(source) : undoMoves(source, stepCount));
  };
}
