import { createAction } from '@reduxjs/toolkit';

import type { SavedState } from './savedState';

/** Dispatched by `replaceSavedState`. The root reducer replaces each slice in the payload. */
export const savedStateReplaced = createAction<Partial<SavedState>>('savedState/replaced');

/** Dispatched by `clearSavedState`. The root reducer resets every saved slice. */
export const savedStateCleared = createAction('savedState/cleared');
