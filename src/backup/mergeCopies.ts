import { isDailySolved } from '../daily/dailyRecords';
import { mergeDailyRecords } from '../daily/mergeDailyRecords';
import { mergeSeenSolutions } from '../progress/mergeSeenSolutions';
import { getSessionId } from '../puzzle-session/puzzleSource';
import type { Session } from '../puzzle-session/session';
import type { Sessions } from '../puzzle-session/sessionsSlice';
import { mergeWallets } from '../wallet/mergeWallets';
import type { GameCopy } from './backupPayload';

export interface MergePlan {
  /** The copy that supplies the inkwell, the gold days and the unfinished boards. */
  base: 'local' | 'cloud';
  /** Also keeps the other copy's gold days and unfinished boards. */
  isProgressCombined: boolean;
  /** Marks the result as dirty. */
  isUploadNeeded: boolean;
}

type WheelProgress = Pick<GameCopy, 'solvedPieces'>;

/** Returns the number of gold days that `copy` has and `other` lacks. */
export function countExclusiveDays(copy: WheelProgress, other: WheelProgress): number {
  return Object.keys(copy.solvedPieces).filter((key) => !(key in other.solvedPieces)).length;
}

function hasMoves({ undoStack, redoStack, layerIndex }: Session): boolean {
  return undoStack.length > 0 || redoStack.length > 0 || layerIndex > 0;
}

function getSolvedDailyDates({ dailyRecords }: Pick<GameCopy, 'dailyRecords'>): string[] {
  return Object.values(dailyRecords)
    .flatMap((month) => Object.keys(month))
    .filter((date) => isDailySolved(dailyRecords, date));
}

/** True if `copy` has no solve, move or purchase. */
export function isUntouched(copy: GameCopy): boolean {
  return (
    Object.keys(copy.solvedPieces).length === 0 &&
    getSolvedDailyDates(copy).length === 0 &&
    !Object.values(copy.sessions).some(hasMoves) &&
    Object.keys(copy.wallet.ledger.grants).length === 0
  );
}

/** Where both copies have the same board open, the local one stays if it has moves. */
function combineSessions(local: Sessions, cloud: Sessions): Sessions {
  const playedEntries = Object.entries(local).filter(([, session]) => hasMoves(session));
  return { ...local, ...cloud, ...Object.fromEntries(playedEntries) };
}

function removeSolvedSessions(copy: GameCopy): GameCopy {
  const solvedIds = new Set([
    ...Object.keys(copy.solvedPieces).map((key) =>
      getSessionId({ kind: 'wheel', dayIndex: Number(key) }),
    ),
    ...getSolvedDailyDates(copy).map((date) => getSessionId({ kind: 'daily', date })),
  ]);
  const unsolvedEntries = Object.entries(copy.sessions).filter(([id]) => !solvedIds.has(id));
  return { ...copy, sessions: Object.fromEntries(unsolvedEntries) };
}

/** Seen solutions, daily records, the Ink ledger and the Lantern come from both, in every plan. */
export function mergeCopies(local: GameCopy, cloud: GameCopy, plan: MergePlan): GameCopy {
  const [base, other] = plan.base === 'local' ? [local, cloud] : [cloud, local];
  return removeSolvedSessions({
    solvedPieces: plan.isProgressCombined
      ? { ...other.solvedPieces, ...base.solvedPieces }
      : base.solvedPieces,
    sessions: plan.isProgressCombined
      ? combineSessions(local.sessions, cloud.sessions)
      : base.sessions,
    seenSolutions: mergeSeenSolutions(base.seenSolutions, other.seenSolutions),
    dailyRecords: mergeDailyRecords(base.dailyRecords, other.dailyRecords),
    wallet: mergeWallets(base.wallet, other.wallet),
  });
}
