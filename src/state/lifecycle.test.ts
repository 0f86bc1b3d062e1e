import { createTestStore, type TestStore } from '../../test/createTestStore';
import { selectLocale, settingsChanged } from '../settings/settingsSlice';
import { selectLocalDate, selectNow } from './clockSlice';
import { startLifecycle } from './lifecycle';

function startApp(now: Date): TestStore {
  jest.useFakeTimers({ now });
  const app = createTestStore();
  startLifecycle(app.store, { ...app.services, clock: { getNow: () => Date.now() } });
  return app;
}

const NOON = new Date(2027, 0, 14, 12);

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

it('ticks every 15 seconds', () => {
  const { store } = startApp(NOON);

  jest.advanceTimersByTime(44_000);

  expect(selectNow(store.getState())).toBe(NOON.getTime() + 30_000);
});

it('ticks exactly at local midnight', () => {
  const { store } = startApp(new Date(2027, 0, 14, 23, 59, 58));

  jest.advanceTimersByTime(2000);

  expect(selectLocalDate(store.getState())).toBe('2027-01-15');
});

it('does not tick in the background', () => {
  const { store, services } = startApp(NOON);

  services.appState.pause();
  jest.advanceTimersByTime(60_000);

  expect(selectNow(store.getState())).toBe(NOON.getTime());
});

it('updates the time on resume', () => {
  const { store, services } = startApp(NOON);
  services.appState.pause();
  jest.advanceTimersByTime(61_000);

  services.appState.resume();

  expect(selectNow(store.getState())).toBe(NOON.getTime() + 61_000);
});

it("follows a change of the device's language on resume", () => {
  const { store, services } = startApp(NOON);
  services.locale.languageTags = ['bg-BG'];

  services.appState.resume();

  expect(selectLocale(store.getState())).toBe('bg');
});

it("prefers the player's language to the device's", () => {
  const { store, services } = startApp(NOON);
  store.dispatch(settingsChanged({ locale: 'fr' }));
  services.locale.languageTags = ['bg-BG'];

  services.appState.resume();

  expect(selectLocale(store.getState())).toBe('fr');
});
