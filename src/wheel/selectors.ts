import {
  selectIsAwaitingActDate,
  selectPieceState,
  selectTrecenaState,
} from '../progress/selectors';
import type { RootState } from '../state/store';
import { selectAnnouncedAct } from './wheelDisplaySlice';
import {
  ACTS,
  getAct,
  getFirstTrecena,
  getTrecena,
  getTrecenaDayIndexes,
  TRECENAS,
} from './wheelLayout';

/** Returns the first unfinished trecena, open or not, or undefined if the wheel is complete. */
export function selectCurrentTrecena(state: RootState): number | undefined {
  return TRECENAS.find((trecena) => selectTrecenaState(state, trecena) !== 'solved');
}

export function selectOpenTrecena(state: RootState): number | null {
  return TRECENAS.find((trecena) => selectTrecenaState(state, trecena) === 'open') ?? null;
}

/** Whether `act` is locked by an opening date that is unknown or in the future. */
export function selectIsActAwaitingDate(state: RootState, act: number): boolean {
  const trecena = getFirstTrecena(act);
  return selectTrecenaState(state, trecena) === 'locked' && selectIsAwaitingActDate(state, trecena);
}

export function selectUpcomingAct(state: RootState): number | undefined {
  return ACTS.find((act) => selectIsActAwaitingDate(state, act));
}

/** Returns an act that is open, untouched and not yet acknowledged by the player. */
export function selectActToAnnounce(state: RootState): number | undefined {
  const trecena = selectOpenTrecena(state);
  if (trecena === null) return undefined;
  const act = getAct(trecena);
  const isUntouched =
    trecena === getFirstTrecena(act) &&
    getTrecenaDayIndexes(trecena).every((dayIndex) => selectPieceState(state, dayIndex) === 'open');
  return isUntouched && act > selectAnnouncedAct(state) ? act : undefined;
}

/** Returns the next playable day of the same trecena, wrapping round to days that were skipped. */
export function selectFollowingDayIndex(state: RootState, dayIndex: number): number | undefined {
  const playableDayIndexes = getTrecenaDayIndexes(getTrecena(dayIndex)).filter((candidate) =>
    ['open', 'inProgress'].includes(selectPieceState(state, candidate)),
  );
  return playableDayIndexes.find((candidate) => candidate > dayIndex) ?? playableDayIndexes[0];
}
