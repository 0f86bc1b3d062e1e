import { createAction } from '@reduxjs/toolkit';

import { selectSolvedTiersByType } from '../progress/selectors';
import { findUnseenVariant } from '../progress/variantSelection';
import { findVariant, getDailyVariants } from '../puzzles/content';
import type { LocalDate } from '../state/localDate';
import type { AppStartListening, RootState } from '../state/store';
import { dailyAssigned } from './dailyRecordsSlice';
import { pickDaily } from './pickDaily';
import { selectDailyRecord, selectDailyStatus } from './selectors';

/** Assigns the daily of a date. It waits for the Daily screen, so start-up loads no variants. */
export const dailyRequested = createAction<LocalDate>('daily/dailyRequested');

/**
 * An assignment is kept unless its board was never opened and its variant is no longer usable:
 * seen on another date or device, or removed by an app update.
 */
function selectNeedsAssignment(state: RootState, date: LocalDate): boolean {
  if (selectDailyStatus(state, date) !== 'open') return false;
  const record = selectDailyRecord(state, date);
  const variant = record && findVariant(record.typeId, record.variantId);
  return !variant || !findUnseenVariant([variant], state.seenSolutions);
}

export function registerDailyListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: dailyRequested,
    effect({ payload: date }, { dispatch, getState, extra }) {
      const state = getState();
      if (!selectNeedsAssignment(state, date)) return;
      const { variant, isReused } = pickDaily(date, {
        solvedTiers: selectSolvedTiersByType(state),
        seenSolutions: state.seenSolutions,
        getVariants: getDailyVariants,
      });
      const { typeId, tier, id: variantId } = variant;
      if (variantId === selectDailyRecord(state, date)?.variantId) return;
      if (isReused) extra.monitoring.reportEvent('variantReused', { typeId, variantId });
      dispatch(dailyAssigned({ date, typeId, tier, variantId }));
    },
  });
}
