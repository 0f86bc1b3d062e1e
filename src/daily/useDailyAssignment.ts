import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../state/hooks';
import type { LocalDate } from '../state/localDate';
import { dailyRequested } from './listeners';

/** Keeps a daily assigned to `date` while the screen is focused, also across a restore. */
export function useDailyAssignment(date: LocalDate): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const solvedPieces = useAppSelector((state) => state.solvedPieces);
  const seenSolutions = useAppSelector((state) => state.seenSolutions);

  // A layout effect, so that the card is never painted without its piece.
  useLayoutEffect(() => {
    if (isFocused) dispatch(dailyRequested(date));
  }, [date, dispatch, isFocused, seenSolutions, solvedPieces]);
}
