import { z } from 'zod';

import type { AccountFailure } from '../account/accountFailure';
import { TZOLKIN_LENGTH } from '../calendar/tzolkin';
import type { Sessions } from '../puzzle-session/sessionsSlice';
import type { BackupReceipt, CloudBackup } from '../services/api/api';
import { savedStateSchema, SCHEMA_VERSION, type SavedState } from '../state/savedState';

/** The slices that a backup holds. Entitlements, ad pacing and settings belong to the device. */
export type GameCopy = Pick<
  SavedState,
  'solvedPieces' | 'sessions' | 'seenSolutions' | 'dailyRecords' | 'wallet'
>;

/** `uploadId` lets a device recognize its own upload after a lost reply. */
export type Payload = GameCopy & { uploadId: string };

/** A validated cloud backup. */
export interface CloudCopy extends BackupReceipt {
  payload: Payload;
}

type ParseResult = { ok: true; value: CloudCopy } | { ok: false; failure: AccountFailure };

const dayIndexKeySchema = z
  .string()
  .regex(/^(0|[1-9]\d*)$/)
  .refine((key) => Number(key) < TZOLKIN_LENGTH);

const { solvedPieces, sessions, seenSolutions, dailyRecords, wallet } = savedStateSchema.shape;

const payloadSchema = z.object({
  uploadId: z.string(),
  solvedPieces: z.record(dayIndexKeySchema, solvedPieces.valueType),
  sessions,
  seenSolutions,
  dailyRecords,
  wallet,
});

function removeUndoHistory(openSessions: Sessions): Sessions {
  return Object.fromEntries(
    Object.entries(openSessions).map(([sessionId, session]) => [
      sessionId,
      { ...session, undoStack: [], redoStack: [] },
    ]),
  );
}

export function createPayload(copy: GameCopy, uploadId: string): Payload {
  return {
    uploadId,
    solvedPieces: copy.solvedPieces,
    sessions: removeUndoHistory(copy.sessions),
    seenSolutions: copy.seenSolutions,
    dailyRecords: copy.dailyRecords,
    wallet: copy.wallet,
  };
}

export function parseCloudBackup(backup: CloudBackup): ParseResult {
  const { revision, updatedAt } = backup;
  if (backup.schemaVersion > SCHEMA_VERSION) return { ok: false, failure: { code: 'newerSchema' } };
  const result = payloadSchema.safeParse(backup.payload);
  return result.success
    ? { ok: true, value: { revision, updatedAt, payload: result.data } }
    : { ok: false, failure: { code: 'unreadableBackup', revision } };
}
