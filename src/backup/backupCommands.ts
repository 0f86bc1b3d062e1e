import type { AppThunk } from '../state/store';
import { parseCloudBackup } from './backupPayload';
import { backupRequested, cloudCopyMissing, revisionDiscarded } from './backupStatusSlice';
import { isUntouched, type MergePlan } from './mergeCopies';
import { FAST_FORWARD_PLAN } from './planAutomaticMerge';
import { applyCloudCopy, sendPendingWork, synchronizeBackup } from './synchronizeBackup';
import { runSyncOperation, type SyncContext, type SyncStep } from './syncOperation';
import {
  chooserOpened,
  chooserPostponed,
  conflictCleared,
  conflictFound,
  outcomeChanged,
} from './syncSlice';

export type CopyChoice = 'local' | 'cloud' | 'both';

const PLAN_BY_CHOICE: Record<CopyChoice, MergePlan> = {
  local: { base: 'local', isProgressCombined: false, isUploadNeeded: true },
  cloud: { base: 'cloud', isProgressCombined: false, isUploadNeeded: true },
  both: { base: 'local', isProgressCombined: true, isUploadNeeded: true },
};

/** "Back up now". With a postponed conflict it reopens the chooser instead. */
export function backUpNow(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(outcomeChanged(null));
    if (getState().sync.conflict !== null) {
      dispatch(chooserOpened());
      return;
    }
    dispatch(backupRequested());
    await dispatch(synchronizeBackup());
  };
}

function offerCloudCopy(context: SyncContext): SyncStep {
  return async (dispatch, getState, { api }) => {
    const result = await api.getBackup(context.token);
    if (context.isAbandoned()) return null;
    if (!result.ok) return result.failure;
    if (result.value === null) {
      dispatch(conflictCleared());
      dispatch(cloudCopyMissing());
      dispatch(outcomeChanged('noBackup'));
      return null;
    }
    const parsed = parseCloudBackup(result.value);
    if (!parsed.ok) return parsed.failure;
    if (isUntouched(getState())) dispatch(applyCloudCopy(parsed.value, FAST_FORWARD_PLAN));
    else dispatch(conflictFound(parsed.value));
    return null;
  };
}

/** "Restore". Opens the chooser if both copies exist. */
export function restoreBackup(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(outcomeChanged(null));
    await dispatch(runSyncOperation('restore', offerCloudCopy));
    if (getState().sync.failure === null) await dispatch(synchronizeBackup());
  };
}

function resolveConflict(context: SyncContext, choice: CopyChoice): SyncStep {
  return async (dispatch, getState) => {
    const { conflict } = getState().sync;
    if (conflict === null) return null;
    dispatch(applyCloudCopy(conflict, PLAN_BY_CHOICE[choice]));
    dispatch(conflictCleared());
    return dispatch(sendPendingWork(context));
  };
}

/** Applies the chooser's result on this device, and then uploads it. */
export function chooseCopy(choice: CopyChoice): AppThunk<Promise<void>> {
  return runSyncOperation('backUp', (context) => resolveConflict(context, choice));
}

/** "Decide later". Automatic backup waits only if this device has not seen the cloud copy. */
export function postponeChoice(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { sync, backupStatus } = getState();
    const isRevisionKnown = sync.conflict?.revision === backupStatus.revision;
    dispatch(isRevisionKnown ? conflictCleared() : chooserPostponed());
    await dispatch(synchronizeBackup());
  };
}

/** Overwrites the unreadable cloud copy at `revision`. Only the player may request this. */
export function replaceUnreadableBackup(revision: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(revisionDiscarded({ revision }));
    await dispatch(backUpNow());
  };
}
