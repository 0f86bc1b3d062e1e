import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { AccountFailure } from '../account/accountFailure';
import { signedIn, signedOut } from '../account/accountSlice';
import type { RootState } from '../state/store';
import type { CloudCopy } from './backupPayload';

export type SyncOperationKind = 'backUp' | 'restore';

export type SyncOutcome = 'restored' | 'noBackup';

/** The state of backup and restore that lasts for one launch. */
export interface SyncState {
  /** The running operation. Only one runs at a time; a sign-in or sign-out abandons it. */
  operation: { id: string; kind: SyncOperationKind } | null;
  /** True while the cloud may hold a revision that this device has not seen. */
  isCloudCheckNeeded: boolean;
  /** The cloud copy that awaits the player's choice. Nothing is uploaded while it is set. */
  conflict: CloudCopy | null;
  isChooserVisible: boolean;
  failure: AccountFailure | null;
  outcome: SyncOutcome | null;
}

const initialState: SyncState = {
  operation: null,
  isCloudCheckNeeded: true,
  conflict: null,
  isChooserVisible: false,
  failure: null,
  outcome: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    operationStarted(state, action: PayloadAction<{ id: string; kind: SyncOperationKind }>) {
      state.operation = action.payload;
      state.failure = null;
    },
    operationFinished(state, action: PayloadAction<{ failure: AccountFailure | null }>) {
      state.operation = null;
      state.failure = action.payload.failure;
      if (action.payload.failure !== null) state.isCloudCheckNeeded = true;
    },
    cloudCheckRequested(state) {
      state.isCloudCheckNeeded = true;
    },
    cloudCheckStarted(state) {
      state.isCloudCheckNeeded = false;
    },
    conflictFound(state: SyncState, action: PayloadAction<CloudCopy>) {
      state.conflict = action.payload;
      state.isChooserVisible = true;
    },
    conflictCleared(state) {
      state.conflict = null;
      state.isChooserVisible = false;
    },
    chooserOpened(state) {
      state.isChooserVisible = true;
    },
    chooserPostponed(state) {
      state.isChooserVisible = false;
    },
    outcomeChanged(state, action: PayloadAction<SyncOutcome | null>) {
      state.outcome = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState);
  },
});

export const {
  operationStarted,
  operationFinished,
  cloudCheckRequested,
  cloudCheckStarted,
  conflictFound,
  conflictCleared,
  chooserOpened,
  chooserPostponed,
  outcomeChanged,
} = syncSlice.actions;

export function selectSync(state: RootState): SyncState {
  return state.sync;
}

/** True while a conflict or a failure keeps the cloud copy from being updated. */
export function selectIsBackupBlocked(state: RootState): boolean {
  return state.sync.conflict !== null || state.sync.failure !== null;
}
