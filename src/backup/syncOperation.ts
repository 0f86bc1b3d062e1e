import type { AccountFailure } from '../account/accountFailure';
import { selectIsSignedIn } from '../account/accountSlice';
import { discardSession } from '../account/session';
import { readSession } from '../account/sessionStorage';
import type { AppThunk } from '../state/store';
import { operationFinished, operationStarted, type SyncOperationKind } from './syncSlice';

export interface SyncContext {
  token: string;
  /** True once the session has ended. Check it after each `await`, before changing any state. */
  isAbandoned(): boolean;
}

/** A part of an operation. It resolves to its failure, or to null if it had none. */
export type SyncStep = AppThunk<Promise<AccountFailure | null>>;

/** Runs one operation exclusively. Does nothing when signed out or while another one runs. */
export function runSyncOperation(
  kind: SyncOperationKind,
  createStep: (context: SyncContext) => SyncStep,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { idGenerator, secureStorage }) => {
    if (!selectIsSignedIn(getState()) || getState().sync.operation !== null) return;
    const id = idGenerator.generateId();
    const isAbandoned = (): boolean => getState().sync.operation?.id !== id;
    dispatch(operationStarted({ id, kind }));

    async function runStep(): Promise<AccountFailure | null> {
      const session = await readSession(secureStorage);
      if (session === null) return { code: 'sessionExpired' };
      return isAbandoned() ? null : dispatch(createStep({ token: session.token, isAbandoned }));
    }

    // The API never rejects, so a rejection comes from secure storage.
    const failure = await runStep().catch((): AccountFailure => ({ code: 'storageFailed' }));
    if (isAbandoned()) return;
    if (failure?.code === 'sessionExpired') await dispatch(discardSession('sessionExpired'));
    else dispatch(operationFinished({ failure }));
  };
}
