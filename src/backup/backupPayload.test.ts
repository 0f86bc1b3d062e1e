import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestStore } from '../../test/createTestStore';
import { createSampleSession, createSampleSolves } from '../../test/sampleSaves';
import { dailyAssigned, dailyRecordsSlice } from '../daily/dailyRecordsSlice';
import type { SeenSolutions } from '../progress/seenSolutionsSlice';
import { createSolvedPiece } from '../progress/solvedPiecesSlice';
import type { Variant } from '../puzzles/puzzleType';
import { addDays } from '../state/localDate';
import { SCHEMA_VERSION } from '../state/savedState';
import { initialWallet } from '../wallet/walletSlice';
import { createPayload, parseCloudBackup, type GameCopy } from './backupPayload';

const NOW = Date.UTC(2037, 0, 1);
const TEN_YEARS_IN_DAYS = 3653;

function parsePayload(payload: object): ReturnType<typeof parseCloudBackup> {
  return parseCloudBackup({
    payload: JSON.parse(JSON.stringify(payload)) as Record<string, unknown>,
    schemaVersion: SCHEMA_VERSION,
    revision: 'revision-1',
    updatedAt: NOW,
  });
}

/** Returns the largest bundled variant of each type. */
function readLargestVariants(): Variant[] {
  const directory = path.join(__dirname, '../../content/variants');
  return readdirSync(directory).flatMap((fileName) => {
    const variants = JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as Variant[];
    const getSize = (variant: Variant): number => JSON.stringify(variant).length;
    return variants.sort((first, second) => getSize(second) - getSize(first)).slice(0, 1);
  });
}

/** The whole wheel, and for ten years a daily with a new solution and a purchase each week. */
function createTenYearCopy(): GameCopy {
  const variants = readLargestVariants();
  const solvedPieces = Object.fromEntries(
    Array.from({ length: 260 }, (_, dayIndex) => [
      dayIndex,
      createSolvedPiece(variants[dayIndex % variants.length], NOW),
    ]),
  );
  const seenSolutions: SeenSolutions = {};
  const grants: Record<string, number> = {};
  let dailyRecords = dailyRecordsSlice.getInitialState();

  for (let dayOffset = 0; dayOffset < TEN_YEARS_IN_DAYS; dayOffset += 1) {
    const { typeId, tier, id, canonicalHash } = solvedPieces[dayOffset % 260].variant;
    const date = addDays('2027-01-01', dayOffset);
    const assignment = dailyAssigned({ date, typeId, tier, variantId: id });
    dailyRecords = dailyRecordsSlice.reducer(dailyRecords, assignment);
    seenSolutions[typeId] ??= {};
    seenSolutions[typeId][`${canonicalHash}${dayOffset}`] = { firstSeenAt: NOW, lastSeenAt: NOW };
    if (dayOffset % 7 === 0) grants[`GPA.3312-4455-6677-${dayOffset}`] = 40;
  }
  const wallet = { ...initialWallet, ledger: { grants, spentByInstallation: {} } };
  return { solvedPieces, sessions: {}, seenSolutions, dailyRecords, wallet };
}

describe('createPayload', () => {
  it('holds no entitlement, account or device setting', () => {
    const payload = createPayload(createTestStore().store.getState(), 'upload-1');
    expect(Object.keys(payload).sort()).toEqual([
      'dailyRecords',
      'seenSolutions',
      'sessions',
      'solvedPieces',
      'uploadId',
      'wallet',
    ]);
  });

  it('holds an unfinished board without its undo history', () => {
    const session = {
      ...createSampleSession(),
      undoStack: [{ values: [], pencilMarks: [] }],
    };
    const copy = { ...createTestStore().store.getState(), sessions: { 'wheel-0': session } };
    expect(createPayload(copy, 'upload-1').sessions['wheel-0']).toEqual({
      ...session,
      undoStack: [],
    });
  });

  it('stays under 2 MB with 260 solves and ten years of dailies', () => {
    const json = JSON.stringify(createPayload(createTenYearCopy(), 'upload-1'));
    expect(Buffer.byteLength(json)).toBeLessThan(2_000_000);
  });
});

describe('parseCloudBackup', () => {
  const emptyPayload = createPayload(createTestStore().store.getState(), 'upload-1');

  it('returns every solved day of a complete wheel', () => {
    const result = parsePayload({ ...emptyPayload, solvedPieces: createSampleSolves(260) });
    expect(result.ok && Object.keys(result.value.payload.solvedPieces)).toHaveLength(260);
  });

  it('drops an entitlement', () => {
    const result = parsePayload({ ...emptyPayload, entitlement: { removeAds: true } });
    expect(result.ok && result.value.payload).toEqual(emptyPayload);
  });

  it.each(['260', '-1', '01', 'day'])('rejects the dayIndex "%s"', (key) => {
    const solvedPieces = { [key]: createSampleSolves(1)[0] };
    expect(parsePayload({ ...emptyPayload, solvedPieces })).toEqual({
      ok: false,
      failure: { code: 'unreadableBackup', revision: 'revision-1' },
    });
  });
});
