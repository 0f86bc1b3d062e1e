import type { RootState } from '../state/store';
import type { GameCopy } from './backupPayload';
import { selectIsBackupDirty } from './backupStatusSlice';
import { countExclusiveDays, isUntouched, type MergePlan } from './mergeCopies';

/** Loads the cloud copy. It uploads nothing, so two open devices do not notify each other forever. */
export const FAST_FORWARD_PLAN: MergePlan = {
  base: 'cloud',
  isProgressCombined: true,
  isUploadNeeded: false,
};

/** Returns how to merge an unseen cloud copy without asking, or null if the player must choose. */
export function planAutomaticMerge(state: RootState, cloud: GameCopy): MergePlan | null {
  if (countExclusiveDays(state, cloud) > 0) return null;

  const isUnchangedSinceSync = state.backupStatus.revision !== null && !selectIsBackupDirty(state);
  if (isUntouched(state) || isUnchangedSinceSync) return FAST_FORWARD_PLAN;

  const hasSameGoldDays = countExclusiveDays(cloud, state) === 0;
  return hasSameGoldDays ? { base: 'local', isProgressCombined: true, isUploadNeeded: true } : null;
}
