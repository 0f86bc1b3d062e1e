import { createSampleSession, createSampleSolves } from '../../test/sampleSaves';
import type { Session } from '../puzzle-session/session';
import { initialWallet } from '../wallet/walletSlice';
import type { GameCopy } from './backupPayload';
import { isUntouched, mergeCopies } from './mergeCopies';
import { FAST_FORWARD_PLAN } from './planAutomaticMerge';

const emptyCopy: GameCopy = {
  solvedPieces: {},
  sessions: {},
  seenSolutions: {},
  dailyRecords: {},
  wallet: initialWallet,
};
const openedSession = createSampleSession();
const playedSession: Session = {
  ...openedSession,
  values: [1, 0],
  undoStack: [{ values: [[0, 0, 1]], pencilMarks: [] }],
};
const solvedPieces = createSampleSolves(1);

describe('isUntouched', () => {
  it('is true for a board that was only opened', () => {
    expect(isUntouched({ ...emptyCopy, sessions: { 'wheel-0': openedSession } })).toBe(true);
  });

  it.each<[string, Partial<GameCopy>]>([
    ['a move', { sessions: { 'wheel-0': playedSession } }],
    ['a solve', { solvedPieces }],
    [
      'a purchase',
      { wallet: { ...initialWallet, ledger: { grants: { lantern: 0 }, spentByInstallation: {} } } },
    ],
  ])('is false after %s', (_name, change) => {
    expect(isUntouched({ ...emptyCopy, ...change })).toBe(false);
  });
});

describe('mergeCopies', () => {
  const localCopy = { ...emptyCopy, sessions: { 'wheel-0': playedSession } };

  it('keeps the moves of a board that both copies have open', () => {
    const cloudCopy = { ...emptyCopy, sessions: { 'wheel-0': openedSession } };
    expect(mergeCopies(localCopy, cloudCopy, FAST_FORWARD_PLAN).sessions).toEqual(
      localCopy.sessions,
    );
  });

  it('removes the unfinished board of a day that the other copy solved', () => {
    const cloudCopy = { ...emptyCopy, solvedPieces };
    expect(mergeCopies(localCopy, cloudCopy, FAST_FORWARD_PLAN).sessions).toEqual({});
  });
});
