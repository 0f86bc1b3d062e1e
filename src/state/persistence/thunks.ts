import { appStarted } from '../clockSlice';
import type { SavedState } from '../savedState';
import { savedStateCleared, savedStateReplaced } from '../savedStateActions';
import type { AppThunk } from '../store';

/** Resolves to true once every change is stored, or to false if a write failed. */
export function flushSavedState(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { saveWriter }) => saveWriter.flush();
}

/**
 * Replaces the given slices at once in memory and atomically in storage: after a kill, either the
 * whole old save or the whole new one loads. Resolves like `flushSavedState`.
 */
export function replaceSavedState(slices: Partial<SavedState>): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { saveWriter }) => {
    saveWriter.requestRewrite();
    dispatch(savedStateReplaced(slices));
    return saveWriter.flush();
  };
}

/**
 * Deletes all stored data, unreadable records included, and dispatches `appStarted` so that every
 * feature initializes as on a fresh install. Resolves like `flushSavedState`.
 */
export function clearSavedState(): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { clock, saveWriter }) => {
    saveWriter.releaseRetainedKeys();
    saveWriter.requestRewrite();
    dispatch(savedStateCleared());
    dispatch(appStarted({ now: clock.getNow() }));
    return saveWriter.flush();
  };
}
