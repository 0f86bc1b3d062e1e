import { isAnyOf } from '@reduxjs/toolkit';

import { signedIn, signedOut } from '../account/accountSlice';
import { resumeSession } from '../account/session';
import { pieceSolved } from '../puzzle-session/actions';
import { purchaseGranted } from '../shop/actions';
import { appResumed, appStarted } from '../state/clockSlice';
import type { AppStartListening } from '../state/store';
import { subscribeToBackupEvents } from './backupEvents';
import { synchronizeBackup } from './synchronizeBackup';

export function registerBackupListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: (_action, { dispatch }) => dispatch(resumeSession()),
  });

  startListening({
    matcher: isAnyOf(appStarted, appResumed, signedIn, pieceSolved, purchaseGranted),
    effect: (_action, { dispatch }) => dispatch(synchronizeBackup()),
  });

  // Holds one subscription from the launch or sign-in until the next sign-in or sign-out.
  startListening({
    matcher: isAnyOf(appStarted, signedIn),
    effect: async (_action, { dispatch, take }) => {
      const sessionEnd = take(isAnyOf(signedIn, signedOut));
      const unsubscribe = await dispatch(subscribeToBackupEvents());
      try {
        await sessionEnd;
      } finally {
        unsubscribe();
      }
    },
  });
}
