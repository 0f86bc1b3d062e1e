import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { signedIn, signedOut } from '../account/accountSlice';
import { pieceSolved } from '../puzzle-session/actions';
import { purchaseGranted } from '../shop/actions';
import type { RootState } from '../state/store';

export const backupStatusSchema = z.object({
  /** The last cloud revision that this device wrote or loaded; null if it has seen none. */
  revision: z.string().nullable(),
  /** The dirty flag. It is a count, so that a change made during an upload stays pending. */
  pendingChangeCount: z.int().nonnegative(),
  /** Id of an upload that the server may have stored although no reply arrived. */
  unconfirmedUploadId: z.string().nullable(),
  lastBackupAt: z.number().nullable(),
});
export type BackupStatus = z.infer<typeof backupStatusSchema>;

const initialState: BackupStatus = {
  revision: null,
  pendingChangeCount: 0,
  unconfirmedUploadId: null,
  lastBackupAt: null,
};

interface UploadConfirmation {
  revision: string;
  updatedAt: number;
  /** The value of `pendingChangeCount` that the stored payload covers. */
  changeCount: number;
}

export const backupStatusSlice = createSlice({
  name: 'backupStatus',
  initialState,
  reducers: {
    backupRequested(state) {
      state.pendingChangeCount += 1;
    },
    uploadPrepared(state, action: PayloadAction<{ uploadId: string }>) {
      state.unconfirmedUploadId = action.payload.uploadId;
    },
    uploadConfirmed(state, action: PayloadAction<UploadConfirmation>) {
      state.revision = action.payload.revision;
      state.lastBackupAt = action.payload.updatedAt;
      state.pendingChangeCount = Math.max(0, state.pendingChangeCount - action.payload.changeCount);
      state.unconfirmedUploadId = null;
    },
    /** The player agreed that the next upload replaces `revision` without loading it. */
    revisionDiscarded(state, action: PayloadAction<{ revision: string }>) {
      state.revision = action.payload.revision;
    },
    cloudCopyMissing(state) {
      state.revision = null;
      state.lastBackupAt = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addMatcher(isAnyOf(signedIn, signedOut), () => initialState)
      .addMatcher(isAnyOf(pieceSolved, purchaseGranted), (state) => {
        state.pendingChangeCount += 1;
      });
  },
});

export const {
  backupRequested,
  uploadPrepared,
  uploadConfirmed,
  revisionDiscarded,
  cloudCopyMissing,
} = backupStatusSlice.actions;

export function selectIsBackupDirty(state: RootState): boolean {
  return state.backupStatus.pendingChangeCount > 0;
}

export function selectLastBackupAt(state: RootState): number | null {
  return state.backupStatus.lastBackupAt;
}
