import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { matchLocale } from '../i18n/locales';
import type { Services } from '../services/services';
import { createClockState } from './clockSlice';
import { registerListeners } from './listeners';
import type { LoadedSave } from './persistence/loadSave';
import { SaveWriter } from './persistence/saveWriter';
import { rootReducer, type RootState } from './rootReducer';

export type { RootState };

/** The `extra` argument of thunks and listeners. */
export type AppExtra = Services & { saveWriter: SaveWriter };
export type AppDispatch = ThunkDispatch<RootState, AppExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppExtra, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, AppExtra>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** Creates a store that starts from `save` and writes every later change to storage. */
export function createAppStore(services: Services, save: LoadedSave): AppStore {
  const saveWriter = new SaveWriter(services, save);
  const extra: AppExtra = { ...services, saveWriter };

  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, AppExtra>({ extra });
  registerListeners(listenerMiddleware.startListening);

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      ...save.savedState,
      clock: createClockState(services.clock.getNow()),
      device: { locale: matchLocale(services.locale.getLanguageTags()) },
      saveStatus: { hasWriteFailed: false, unreadableRecordCount: save.unreadableKeys.length },
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // These development checks traverse the whole save on every move.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
  saveWriter.observeStore(store);
  return store;
}
