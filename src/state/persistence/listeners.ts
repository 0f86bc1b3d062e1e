import { isClockAction } from '../clockSlice';
import type { AppStartListening } from '../store';
import { flushSavedState } from './thunks';

/** Retries a failed write on every tick and resume. */
export function registerPersistenceListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isClockAction,
    effect: async (_action, { dispatch }) => {
      await dispatch(flushSavedState());
    },
  });
}
