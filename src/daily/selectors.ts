import { createSelector } from '@reduxjs/toolkit';

import { getSessionId } from '../puzzle-session/puzzleSource';
import { selectLocalDate } from '../state/clockSlice';
import { addDays, type LocalDate } from '../state/localDate';
import type { RootState } from '../state/store';
import {
  findDailyRecord,
  isDailySolved,
  type DailyRecord,
  type DailyRecords,
} from './dailyRecords';
import { getStreak } from './streak';

export function selectDailyRecords(state: RootState): DailyRecords {
  return state.dailyRecords;
}

/** Undefined until the Daily screen has been shown on `date`; see `dailyRequested`. */
export function selectDailyRecord(state: RootState, date: LocalDate): DailyRecord | undefined {
  return findDailyRecord(state.dailyRecords, date);
}

/** `locked` until the player has solved a piece of the wheel. */
export type DailyStatus = 'locked' | 'open' | 'inProgress' | 'solved';

export function selectDailyStatus(state: RootState, date: LocalDate): DailyStatus {
  if (isDailySolved(state.dailyRecords, date)) return 'solved';
  if (getSessionId({ kind: 'daily', date }) in state.sessions) return 'inProgress';
  return Object.keys(state.solvedPieces).length > 0 ? 'open' : 'locked';
}

/** Whether today's daily can be played and is unsolved. */
export function selectIsDailyAvailable(state: RootState): boolean {
  const status = selectDailyStatus(state, selectLocalDate(state));
  return status === 'open' || status === 'inProgress';
}

export const selectStreak = createSelector([selectDailyRecords, selectLocalDate], getStreak);

/** Returns yesterday's record if its board was opened and is unsolved. */
export function selectUnfinishedYesterdayRecord(state: RootState): DailyRecord | undefined {
  const yesterday = addDays(selectLocalDate(state), -1);
  const isUnfinished = selectDailyStatus(state, yesterday) === 'inProgress';
  return isUnfinished ? selectDailyRecord(state, yesterday) : undefined;
}
