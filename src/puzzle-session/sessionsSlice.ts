import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { pieceSolved } from './actions';
import { invertBoardDiff } from './boardDiff';
import { DAILY_SESSION_ID_PREFIX, getSessionId } from './puzzleSource';
import {
  sessionSchema,
  type BoardDiff,
  type HintLevel,
  type LayerProgress,
  type LessonProgress,
  type PaidHint,
  type Session,
  type WrongSeal,
} from './session';

export const MAX_UNDO_STEPS = 300;
export const MAX_PAID_HINTS = 12;
export const MAX_DAILY_SESSIONS = 14;

export const sessionsSchema = sessionSchema;
/** Keyed by `getSessionId`. */
export type Sessions = Record<string, Session>;

type SessionAction<Payload = unknown> = PayloadAction<{ sessionId: string } & Payload>;

function applyBoardDiff(session: Session, diff: BoardDiff): void {
  for (const [cell, , value] of diff.values) {
    session.values[cell] = value;
    if (session.hintedWrongCells.includes(cell)) {
      session.hintedWrongCells = session.hintedWrongCells.filter((other) => other !== cell);
    }
    if (session.wrongSeal && !session.wrongSeal.changedCells.includes(cell)) {
      session.wrongSeal.changedCells.push(cell);
    }
  }
  for (const [cell, , marks] of diff.pencilMarks) {
    if (marks.length > 0) session.pencilMarks[cell] = marks;
    else delete session.pencilMarks[cell];
  }
}

/** Keeps the save bounded when a player leaves many dailies unfinished. */
function deleteOldDailySessions(sessions: Sessions, openedSessionId: string): void {
  const otherDailyIds = Object.keys(sessions).filter(
    (id) => id.startsWith(DAILY_SESSION_ID_PREFIX) && id !== openedSessionId,
  );
  for (const id of otherDailyIds.sort().slice(0, 1 - MAX_DAILY_SESSIONS)) delete sessions[id];
}

const initialState: Sessions = {};

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState,
  reducers: {
    sessionOpened(sessions: Sessions, { payload }: SessionAction<{ session: Session }>) {
      sessions[payload.sessionId] = payload.session;
      deleteOldDailySessions(sessions, payload.sessionId);
    },
    moveMade(sessions, { payload }: SessionAction<{ diff: BoardDiff }>) {
      const session = sessions[payload.sessionId];
      applyBoardDiff(session, payload.diff);
      session.undoStack.push(payload.diff);
      if (session.undoStack.length > MAX_UNDO_STEPS) session.undoStack.shift();
      session.redoStack = [];
    },
    movesUndone(sessions, { payload }: SessionAction<{ stepCount: number }>) {
      const session = sessions[payload.sessionId];
      for (let step = 0; step < payload.stepCount; step += 1) {
        const diff = session.undoStack.pop();
        if (!diff) return;
        applyBoardDiff(session, invertBoardDiff(diff));
        session.redoStack.push(diff);
      }
    },
    moveRedone(sessions, { payload }: SessionAction) {
      const session = sessions[payload.sessionId];
      const diff = session.redoStack.pop();
      if (!diff) return;
      applyBoardDiff(session, diff);
      session.undoStack.push(diff);
    },
    sealRejected(sessions, { payload }: SessionAction<{ wrongSeal: WrongSeal }>) {
      const session = sessions[payload.sessionId];
      session.sealCount += 1;
      session.wrongSeal = payload.wrongSeal;
    },
    layerSealed(sessions, { payload }: SessionAction<{ nextLayer: LayerProgress }>) {
      Object.assign(sessions[payload.sessionId], payload.nextLayer);
    },
    hintStepAdded(sessions, { payload }: SessionAction<{ paidHint: PaidHint }>) {
      const { paidHints } = sessions[payload.sessionId];
      paidHints.push(payload.paidHint);
      if (paidHints.length > MAX_PAID_HINTS) paidHints.shift();
    },
    hintLevelPaid(sessions, { payload }: SessionAction<{ hintIndex: number; level: HintLevel }>) {
      sessions[payload.sessionId].paidHints[payload.hintIndex].levels.push(payload.level);
    },
    wrongCellsHinted(sessions, { payload }: SessionAction<{ cells: number[] }>) {
      sessions[payload.sessionId].hintedWrongCells = payload.cells;
    },
    lessonChanged(sessions, { payload }: SessionAction<{ lesson: LessonProgress | null }>) {
      sessions[payload.sessionId].lesson = payload.lesson;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(pieceSolved, (sessions, action) => {
      delete sessions[getSessionId(action.payload.source)];
    });
  },
});

export const {
  sessionOpened,
  moveMade,
  movesUndone,
  moveRedone,
  sealRejected,
  layerSealed,
  hintStepAdded,
  hintLevelPaid,
  wrongCellsHinted,
  lessonChanged,
} = sessionsSlice.actions;
