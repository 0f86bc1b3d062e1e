import { isAnyOf } from '@reduxjs/toolkit';

import { pieceSolved } from '../puzzle-session/actions';
import { settingsChanged } from '../settings/settingsSlice';
import { appResumed, appStarted } from '../state/clockSlice';
import { savedStateReplaced } from '../state/savedStateActions';
import type { AppStartListening } from '../state/store';
import { scheduleReminders } from './scheduleReminders';

export function registerRemindersListeners(startListening: AppStartListening): void {
  // Rebuilds run in sequence, because each one cancels every notification before it schedules.
  let lastRebuild: Promise<unknown> = Promise.resolve();

  startListening({
    matcher: isAnyOf(appStarted, appResumed, pieceSolved, settingsChanged, savedStateReplaced),
    effect: async (_action, { dispatch }) => {
      const rebuild = lastRebuild.then(() => dispatch(scheduleReminders()));
      // The listener middleware reports a failure; it must not also fail the next rebuild.
      lastRebuild = rebuild.catch(() => undefined);
      await rebuild;
    },
  });
}
