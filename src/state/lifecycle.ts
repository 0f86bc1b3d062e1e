import { matchLocale } from '../i18n/locales';
import type { Services } from '../services/services';
import { appResumed, appStarted, clockTicked } from './clockSlice';
import { deviceLocaleDetected } from './deviceSlice';
import { getNextLocalMidnight } from './localDate';
import { flushSavedState } from './persistence/thunks';
import type { AppStore } from './store';

const TICK_INTERVAL_MS = 15_000;

/** Dispatches the start, resume and tick actions. Returns a function that stops dispatching. */
export function startLifecycle(store: AppStore, { appState, clock, locale }: Services): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    const now = clock.getNow();
    const delay = Math.min(TICK_INTERVAL_MS, getNextLocalMidnight(now) - now);
    timer = setTimeout(() => {
      scheduleTick();
      store.dispatch(clockTicked({ now: clock.getNow() }));
    }, delay);
  }

  const unsubscribe = appState.subscribe((isActive) => {
    clearTimeout(timer);
    if (isActive) {
      scheduleTick();
      store.dispatch(deviceLocaleDetected(matchLocale(locale.getLanguageTags())));
      store.dispatch(appResumed({ now: clock.getNow() }));
    } else {
      void store.dispatch(flushSavedState());
    }
  });

  scheduleTick();
  store.dispatch(appStarted({ now: clock.getNow() }));

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
