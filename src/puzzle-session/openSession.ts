import { solutionSeen } from '../progress/seenSolutionsSlice';
import { selectMetTypeIds, selectSolvedPiece } from '../progress/selectors';
import { getAnswerTokens } from '../progress/solvedPiecesSlice';
import type { InputTokens } from '../progress/variantSchema';
import { chooseVariant } from '../progress/variantSelection';
import { getPiece, getPieceVariants, isFirstPieceOfType } from '../puzzles/content';
import type { Piece, Variant } from '../puzzles/puzzleType';
import type { AppThunk, RootState } from '../state/store';
import { getPlayableLayer, type PieceBoards } from './playableLayer';
import { getSessionId, type PuzzleSource } from './puzzleSource';
import { selectDailyVariant, selectIsSolved, selectSession } from './selectors';
import { createLayerProgress, type Session } from './session';
import { sessionOpened } from './sessionsSlice';

export function createSession(boards: PieceBoards, { hasLesson = false } = {}): Session {
  return {
    ...createLayerProgress(0, getPlayableLayer(boards, 0).model.givenValues),
    variant: boards.variant,
    inputTokens: boards.inputTokens,
    lesson: hasLesson ? { phase: 'intro', index: 0 } : null,
  };
}

/** All variants of a piece share one token, so the content supplies any that the save lacks. */
function selectAnswerToken(state: RootState, dayIndex: number): number {
  return (
    selectSolvedPiece(state, dayIndex)?.answerTokens[0] ??
    getAnswerTokens(getPieceVariants(getPiece(dayIndex))[0])[0]
  );
}

function selectInputTokens(state: RootState, { dependsOn }: Piece): InputTokens {
  return Object.fromEntries(
    dependsOn.map((dayIndex) => [dayIndex, selectAnswerToken(state, dayIndex)]),
  );
}

/** The pieces of a trecena open in any order, so a later tier-1 piece can introduce its type. */
function selectHasLesson(state: RootState, piece: Piece): boolean {
  if (isFirstPieceOfType(piece)) return true;
  return !piece.isKeystone && piece.tier === 1 && !selectMetTypeIds(state).includes(piece.typeId);
}

function choosePieceVariant(piece: Piece): AppThunk<Variant> {
  return (_dispatch, getState, { monitoring }) => {
    const { variant, isReused } = chooseVariant(getPieceVariants(piece), getState().seenSolutions);
    if (isReused) {
      monitoring.reportEvent('variantReused', { typeId: variant.typeId, variantId: variant.id });
    }
    return variant;
  };
}

function createSourceSession(source: PuzzleSource): AppThunk<Session | undefined> {
  return (dispatch, getState) => {
    const state = getState();
    if (source.kind === 'daily') {
      const variant = selectDailyVariant(state, source.date);
      return variant && createSession({ variant, inputTokens: {} });
    }
    const piece = getPiece(source.dayIndex);
    return createSession(
      {
        variant: dispatch(choosePieceVariant(piece)),
        inputTokens: selectInputTokens(state, piece),
      },
      { hasLesson: selectHasLesson(state, piece) },
    );
  };
}

/**
 * Starts a session and records its solution as seen. Does nothing if `source` is already open, is
 * solved, or is a daily without a bundled variant.
 */
export function openSession(source: PuzzleSource): AppThunk {
  return (dispatch, getState, { clock }) => {
    if (selectIsSolved(getState(), source) || selectSession(getState(), source)) return;
    const session = dispatch(createSourceSession(source));
    if (!session) return;
    const { typeId, canonicalHash } = session.variant;
    dispatch(sessionOpened({ sessionId: getSessionId(source), session }));
    dispatch(solutionSeen({ typeId, canonicalHash, seenAt: clock.getNow() }));
  };
}
