import { createSelector } from '@reduxjs/toolkit';

import { TRECENA_LENGTH } from '../calendar/tzolkin';
import { getSessionId } from '../puzzle-session/puzzleSource';
import { getPiece, PIECES } from '../puzzles/content';
import { KEYSTONE_TYPE_ID } from '../puzzles/keystone';
import type { Piece, Tier } from '../puzzles/puzzleType';
import { selectActOpensAt } from '../schedule/actScheduleSlice';
import { selectNow } from '../state/clockSlice';
import type { RootState } from '../state/store';
import type { SolvedPiece } from './solvedPiecesSlice';

// A move changes only `sessions`. These selectors return primitives or are memoized on slices
// that a move leaves unchanged, so a move re-renders none of their subscribers.

export type PieceState = 'locked' | 'open' | 'inProgress' | 'solved';
export type TrecenaState = 'locked' | 'open' | 'solved';

const SCHEDULED_ACT_BY_FIRST_TRECENA: Partial<Record<number, number>> = { 11: 3, 16: 4 };

/** Returns the 13 pieces of `trecena` (1 to 20). */
function getTrecenaPieces(trecena: number): Piece[] {
  return PIECES.slice((trecena - 1) * TRECENA_LENGTH, trecena * TRECENA_LENGTH);
}

export function selectSolvedPiece(state: RootState, dayIndex: number): SolvedPiece | undefined {
  return state.solvedPieces[dayIndex];
}

function selectIsPieceSolved(state: RootState, dayIndex: number): boolean {
  return dayIndex in state.solvedPieces;
}

function selectHasSession(state: RootState, dayIndex: number): boolean {
  return getSessionId({ kind: 'wheel', dayIndex }) in state.sessions;
}

/** In ascending order. */
export const selectSolvedDayIndexes = createSelector(
  [(state: RootState) => state.solvedPieces],
  (solvedPieces): readonly number[] => Object.keys(solvedPieces).map(Number),
);

function selectIsTrecenaSolved(state: RootState, trecena: number): boolean {
  return getTrecenaPieces(trecena).every(({ dayIndex }) => selectIsPieceSolved(state, dayIndex));
}

function selectIsTrecenaStarted(state: RootState, trecena: number): boolean {
  return getTrecenaPieces(trecena).some(
    ({ dayIndex }) => selectIsPieceSolved(state, dayIndex) || selectHasSession(state, dayIndex),
  );
}

/** Whether `trecena` begins a scheduled act whose date is unknown or in the future. */
export function selectIsAwaitingActDate(state: RootState, trecena: number): boolean {
  const act = SCHEDULED_ACT_BY_FIRST_TRECENA[trecena];
  if (act === undefined) return false;
  const opensAt = selectActOpensAt(state, act);
  return opensAt === undefined || selectNow(state) < opensAt;
}

export function selectTrecenaState(state: RootState, trecena: number): TrecenaState {
  if (selectIsTrecenaSolved(state, trecena)) return 'solved';
  if (trecena === 1 || selectIsTrecenaStarted(state, trecena)) return 'open';
  const isUnlocked =
    selectIsTrecenaSolved(state, trecena - 1) && !selectIsAwaitingActDate(state, trecena);
  return isUnlocked ? 'open' : 'locked';
}

export function selectPieceState(state: RootState, dayIndex: number): PieceState {
  if (selectIsPieceSolved(state, dayIndex)) return 'solved';
  if (selectHasSession(state, dayIndex)) return 'inProgress';
  const { trecena, dependsOn } = getPiece(dayIndex);
  const isOpen =
    selectTrecenaState(state, trecena) === 'open' &&
    dependsOn.every((sourceDayIndex) => selectIsPieceSolved(state, sourceDayIndex));
  return isOpen ? 'open' : 'locked';
}

const selectUnsolvedPieces = createSelector(
  [(state: RootState) => state.solvedPieces],
  (solvedPieces) => PIECES.filter(({ dayIndex }) => !(dayIndex in solvedPieces)),
);

/** Returns the first unsolved day, or undefined if it is locked or the wheel is complete. */
export function selectNextDayIndex(state: RootState): number | undefined {
  const piece: Piece | undefined = selectUnsolvedPieces(state)[0];
  return piece && selectPieceState(state, piece.dayIndex) !== 'locked' ? piece.dayIndex : undefined;
}

/** The highest tier solved on the wheel, for each type solved at least once. Omits keystones. */
export const selectSolvedTiersByType = createSelector(
  [(state: RootState) => state.solvedPieces],
  (solvedPieces): Readonly<Record<string, Tier>> => {
    const tiers: Record<string, Tier> = {};
    for (const { variant } of Object.values(solvedPieces)) {
      const { typeId, tier } = variant;
      if (typeId !== KEYSTONE_TYPE_ID && tier > (tiers[typeId] ?? 0)) tiers[typeId] = tier;
    }
    return tiers;
  },
);

/** The types of which the player has opened a board. Omits keystones. */
export const selectMetTypeIds = createSelector(
  [(state: RootState) => state.seenSolutions, selectSolvedTiersByType],
  (seenSolutions, solvedTiers): readonly string[] =>
    Object.keys({ ...seenSolutions, ...solvedTiers }).filter((id) => id !== KEYSTONE_TYPE_ID),
);
