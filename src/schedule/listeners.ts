import { isAnyOf } from '@reduxjs/toolkit';

import { appResumed, appStarted } from '../state/clockSlice';
import type { AppStartListening } from '../state/store';
import { actScheduleReceived } from './actScheduleSlice';

/** Refreshes the act schedule on launch and on resume. A failed request keeps the cached one. */
export function registerScheduleListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, appResumed),
    effect: async (_action, { dispatch, extra }) => {
      const result = await extra.api.getActSchedule();
      if (result.ok) dispatch(actScheduleReceived(result.value));
    },
  });
}
