import { flushSavedState, replaceSavedState } from '../state/persistence/thunks';
import { SCHEMA_VERSION } from '../state/savedState';
import type { AppThunk, RootState } from '../state/store';
import { refreshWallet } from '../wallet/refreshWallet';
import { createPayload, parseCloudBackup, type CloudCopy } from './backupPayload';
import {
  backupRequested,
  cloudCopyMissing,
  selectIsBackupDirty,
  uploadConfirmed,
  uploadPrepared,
} from './backupStatusSlice';
import { isUntouched, mergeCopies, type MergePlan } from './mergeCopies';
import { planAutomaticMerge } from './planAutomaticMerge';
import { runSyncOperation, type SyncContext, type SyncStep } from './syncOperation';
import { cloudCheckRequested, cloudCheckStarted, conflictFound, outcomeChanged } from './syncSlice';

/** Bounds one run, in case the server reports a revision mismatch for every upload. */
const MAX_REQUEST_COUNT = 10;

/** Reads new cloud revisions and uploads pending changes, until both copies agree. */
export function synchronizeBackup(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (hasPendingWork(getState())) await dispatch(runSyncOperation('backUp', sendPendingWork));
  };
}

function hasPendingWork(state: RootState): boolean {
  const { conflict, isCloudCheckNeeded } = state.sync;
  return conflict === null && (isCloudCheckNeeded || selectIsBackupDirty(state));
}

export function sendPendingWork(context: SyncContext): SyncStep {
  return async (dispatch, getState) => {
    for (let requestCount = 0; requestCount < MAX_REQUEST_COUNT; requestCount += 1) {
      if (context.isAbandoned() || !hasPendingWork(getState())) return null;
      const createStep = getState().sync.isCloudCheckNeeded ? checkCloudCopy : uploadLocalCopy;
      const failure = await dispatch(createStep(context));
      if (failure !== null) return failure;
    }
    return { code: 'serverError' };
  };
}

function uploadLocalCopy({ token, isAbandoned }: SyncContext): SyncStep {
  return async (dispatch, getState, { api, idGenerator }) => {
    // The id is stored first, so that this device recognizes its upload if the reply is lost.
    const uploadId = getState().backupStatus.unconfirmedUploadId ?? idGenerator.generateId();
    dispatch(uploadPrepared({ uploadId }));
    await dispatch(flushSavedState());
    if (isAbandoned()) return null;

    const { revision, pendingChangeCount } = getState().backupStatus;
    const result = await api.putBackup(token, {
      payload: createPayload(getState(), uploadId),
      schemaVersion: SCHEMA_VERSION,
      baseRevision: revision,
    });
    if (isAbandoned()) return null;
    if (result.ok) {
      dispatch(uploadConfirmed({ ...result.value, changeCount: pendingChangeCount }));
      return null;
    }
    if (result.failure.code !== 'revisionMismatch') return result.failure;
    dispatch(cloudCheckRequested());
    return null;
  };
}

function checkCloudCopy({ token, isAbandoned }: SyncContext): SyncStep {
  return async (dispatch, getState, { api }) => {
    dispatch(cloudCheckStarted());
    const result = await api.getBackup(token);
    if (isAbandoned()) return null;
    if (!result.ok) return result.failure;

    const state = getState();
    if (result.value === null) {
      dispatch(cloudCopyMissing());
      if (!isUntouched(state)) dispatch(backupRequested());
      return null;
    }
    if (result.value.revision === state.backupStatus.revision) return null;

    const parsed = parseCloudBackup(result.value);
    if (!parsed.ok) return parsed.failure;
    const { revision, updatedAt, payload } = parsed.value;
    if (payload.uploadId === state.backupStatus.unconfirmedUploadId) {
      // Which changes the upload covered is unknown, so they all stay pending.
      dispatch(uploadConfirmed({ revision, updatedAt, changeCount: 0 }));
      return null;
    }

    const plan = planAutomaticMerge(state, payload);
    if (plan === null) dispatch(conflictFound(parsed.value));
    else dispatch(applyCloudCopy(parsed.value, plan));
    return null;
  };
}

/**
 * Stores the merged copy and the cloud's revision atomically. The persistence layer reports and
 * retries a failed write; until it succeeds, a relaunch loads the whole previous copy.
 */
export function applyCloudCopy(cloudCopy: CloudCopy, plan: MergePlan): AppThunk {
  return (dispatch, getState) => {
    void dispatch(
      replaceSavedState({
        ...mergeCopies(getState(), cloudCopy.payload, plan),
        backupStatus: {
          revision: cloudCopy.revision,
          lastBackupAt: cloudCopy.updatedAt,
          pendingChangeCount: plan.isUploadNeeded ? 1 : 0,
          unconfirmedUploadId: null,
        },
      }),
    );
    dispatch(refreshWallet());
    if (plan.base === 'cloud') dispatch(outcomeChanged('restored'));
  };
}
