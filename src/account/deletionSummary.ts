import { selectStreak } from '../daily/selectors';
import { selectSolvedDayIndexes } from '../progress/selectors';
import type { RootState } from '../state/store';
import { selectBottledInk } from '../wallet/selectors';
import { selectIsSignedIn } from './accountSlice';
import type { DeletionScope } from './deleteData';

/** What a deletion removes. It is taken when the sheet opens, so it outlasts the deletion. */
export interface DeletionSummary {
  scope: DeletionScope;
  solvedDayIndexes: readonly number[];
  streak: number;
  bottledInk: number;
}

export function createDeletionSummary(state: RootState): DeletionSummary {
  return {
    scope: selectIsSignedIn(state) ? 'account' : 'device',
    solvedDayIndexes: selectSolvedDayIndexes(state),
    streak: selectStreak(state),
    bottledInk: selectBottledInk(state),
  };
}
