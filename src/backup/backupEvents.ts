import { discardSession } from '../account/session';
import { readSession } from '../account/sessionStorage';
import { selectIsSignedIn } from '../account/accountSlice';
import type { BackupEvent } from '../services/api/api';
import type { AppThunk } from '../state/store';
import { synchronizeBackup } from './synchronizeBackup';
import { cloudCheckRequested } from './syncSlice';

function handleBackupEvent(event: BackupEvent): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    if (!selectIsSignedIn(state)) return;
    if (event.type === 'accountDeleted' || event.type === 'sessionExpired') {
      await dispatch(discardSession(event.type));
      return;
    }
    if (event.revision !== state.backupStatus.revision) dispatch(cloudCheckRequested());
    // `connected` also means that the network is back, so a pending upload is retried.
    await dispatch(synchronizeBackup());
  };
}

/** Resolves to the function that unsubscribes. Without a session there is no subscription. */
export function subscribeToBackupEvents(): AppThunk<Promise<() => void>> {
  return async (dispatch, getState, { api, secureStorage }) => {
    const isSignedIn = selectIsSignedIn(getState());
    const session = isSignedIn ? await readSession(secureStorage).catch(() => null) : null;
    if (session === null) return () => undefined;
    return api.subscribeToBackupEvents(session.token, (event) => {
      void dispatch(handleBackupEvent(event));
    });
  };
}
