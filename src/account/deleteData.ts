import { clearSavedState } from '../state/persistence/thunks';
import { discardSession, type AccountThunk } from './session';
import { readSession } from './sessionStorage';

/** `account` also deletes the local data; `device` leaves the server untouched. */
export type DeletionScope = 'account' | 'device';

function deleteAccount(): AccountThunk {
  return async (_dispatch, _getState, { api, secureStorage }) => {
    try {
      const session = await readSession(secureStorage);
      if (session === null) return { code: 'sessionExpired' };
      const result = await api.deleteAccount(session.token);
      return result.ok ? null : result.failure;
    } catch {
      return { code: 'storageFailed' };
    }
  };
}

/** Local data is wiped only after the server has confirmed the deletion of the account. */
export function deleteData(scope: DeletionScope): AccountThunk {
  return async (dispatch) => {
    const failure = scope === 'account' ? await dispatch(deleteAccount()) : null;
    if (failure?.code === 'sessionExpired') await dispatch(discardSession('sessionExpired'));
    if (failure !== null) return failure;

    await dispatch(discardSession(null));
    // The persistence layer reports and retries a failed write.
    await dispatch(clearSavedState());
    return null;
  };
}
