import type { ApiResult, AuthSession } from '../services/api/api';
import type { AppThunk } from '../state/store';
import type { AccountFailure } from './accountFailure';
import { selectIsSignedIn, signedIn, signedOut, type SignOutReason } from './accountSlice';
import { readSession, removeSession, writeSession } from './sessionStorage';

/** A thunk that resolves to its failure, or to null if it had none. */
export type AccountThunk = AppThunk<Promise<AccountFailure | null>>;

export function requestCode(email: string, language: string): AccountThunk {
  return async (_dispatch, _getState, { api }) => {
    const result = await api.requestCode({ email, language });
    return result.ok ? null : result.failure;
  };
}

export function signInWithCode(email: string, code: string): AccountThunk {
  return async (dispatch, _getState, { api }) =>
    dispatch(startSession(await api.verifyCode({ email, code })));
}

/** A dialog that the player cancels is not a failure. */
export function signInWithPlatform(): AccountThunk {
  return async (dispatch, _getState, { api, platformSignIn }) => {
    const result = await platformSignIn.requestCredential();
    if (result.kind === 'cancelled') return null;
    if (result.kind === 'failed') return { code: 'platformFailed' };
    return dispatch(startSession(await api.signInWithPlatform(result.credential)));
  };
}

function startSession(result: ApiResult<AuthSession>): AccountThunk {
  return async (dispatch, _getState, { secureStorage }) => {
    if (!result.ok) return result.failure;
    const profile = { email: result.value.account.email };
    try {
      await writeSession(secureStorage, { token: result.value.token, profile });
    } catch {
      return { code: 'storageFailed' };
    }
    dispatch(signedIn(profile));
    return null;
  };
}

/** Signs in with a token that outlived a reinstall. An unreadable one waits for the next launch. */
export function resumeSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secureStorage }) => {
    if (selectIsSignedIn(getState())) return;
    const session = await readSession(secureStorage).catch(() => null);
    if (session !== null && !selectIsSignedIn(getState())) dispatch(signedIn(session.profile));
  };
}

/** Works offline and keeps local progress. The server's revocation is not awaited. */
export function signOut(): AccountThunk {
  return async (dispatch, _getState, { api, secureStorage }) => {
    try {
      const session = await readSession(secureStorage);
      await removeSession(secureStorage);
      dispatch(signedOut({ reason: null }));
      if (session !== null) void api.signOut(session.token);
      return null;
    } catch {
      return { code: 'storageFailed' };
    }
  };
}

/** Ends a session whose token the server no longer accepts. Local progress is kept. */
export function discardSession(reason: SignOutReason | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    dispatch(signedOut({ reason }));
    // If the removal fails, the server rejects the token on the next launch and this runs again.
    await removeSession(secureStorage).catch(() => undefined);
  };
}
