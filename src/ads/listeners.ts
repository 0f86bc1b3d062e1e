import { isAnyOf } from '@reduxjs/toolkit';

import { pieceSolved } from '../puzzle-session/actions';
import { selectIsTrackingAllowed, settingsChanged } from '../settings/settingsSlice';
import { appResumed, appStarted } from '../state/clockSlice';
import type { AppStartListening } from '../state/store';
import { solveCounted } from './adStateSlice';

export function registerAdsListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: pieceSolved,
    effect: (action, { dispatch }) => {
      dispatch(solveCounted({ isDaily: action.payload.source.kind === 'daily' }));
    },
  });

  // The system permission can be withdrawn outside the app, and it overrides the setting.
  startListening({
    matcher: isAnyOf(appStarted, appResumed),
    effect: async (_action, { dispatch, getState, extra: { tracking } }) => {
      if (!selectIsTrackingAllowed(getState())) return;
      const isGranted = (await tracking.getPermissionStatus()) === 'granted';
      if (!isGranted) dispatch(settingsChanged({ trackingAllowed: false }));
    },
  });
}
