import { selectDailyRecord } from '../daily/selectors';
import { selectSolvedPiece } from '../progress/selectors';
import { findVariant, getPiece } from '../puzzles/content';
import type { Variant } from '../puzzles/puzzleType';
import type { LocalDate } from '../state/localDate';
import type { RootState } from '../state/store';
import type { PriceContext } from '../wallet/prices';
import type { PieceBoards } from './playableLayer';
import { getSessionId, type PuzzleSource } from './puzzleSource';
import type { Session } from './session';

const NO_INPUT_TOKENS = {};

export function getPriceContext(source: PuzzleSource): PriceContext {
  return { isPractice: source.kind === 'wheel' && getPiece(source.dayIndex).isPractice };
}

export function selectIsSolved(state: RootState, source: PuzzleSource): boolean {
  return source.kind === 'wheel'
    ? selectSolvedPiece(state, source.dayIndex) !== undefined
    : selectDailyRecord(state, source.date)?.isSolved === true;
}

/** Undefined for a solved piece, even if an interrupted write left its session stored. */
export function selectSession(state: RootState, source: PuzzleSource): Session | undefined {
  return selectIsSolved(state, source) ? undefined : state.sessions[getSessionId(source)];
}

export function selectDailyVariant(state: RootState, date: LocalDate): Variant | undefined {
  const record = selectDailyRecord(state, date);
  return record && findVariant(record.typeId, record.variantId);
}

/** Returns a new object for a daily, so subscribe with `shallowEqual`. */
export function selectSolvedBoards(
  state: RootState,
  source: PuzzleSource,
): PieceBoards | undefined {
  if (source.kind === 'wheel') return selectSolvedPiece(state, source.dayIndex);
  const variant = selectIsSolved(state, source) && selectDailyVariant(state, source.date);
  return variant ? { variant, inputTokens: NO_INPUT_TOKENS } : undefined;
}
