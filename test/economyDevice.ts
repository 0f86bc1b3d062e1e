import { appResumed, appStarted, clockTicked } from '../src/state/clockSlice';
import type { RootState } from '../src/state/store';
import {
  createTestStore,
  loadTestStore,
  type TestStore,
  type TestStoreOptions,
} from './createTestStore';
import { createFakeStorage } from './fakes/fakeStorage';

/** A store without screens. Every method needs Jest's fake timers, and waits for the listeners. */
export interface EconomyDevice extends TestStore {
  select<Value>(selector: (state: RootState) => Value): Value;
  /** Moves the clock by `durationMs` while the app is in the background. */
  resumeAfter(durationMs: number): Promise<void>;
  /** Moves the clock by `durationMs` while the app is open. */
  tickAfter(durationMs: number): Promise<void>;
  /** Kills the app without a final save and launches it again, with working storage. */
  restart(): Promise<void>;
}

export async function waitForListeners(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

export async function launchDevice(options?: TestStoreOptions): Promise<EconomyDevice> {
  async function dispatchAfter(durationMs: number, createAction: typeof appStarted): Promise<void> {
    device.services.clock.advance(durationMs);
    device.store.dispatch(createAction({ now: device.services.clock.getNow() }));
    await waitForListeners();
  }

  const device: EconomyDevice = {
    ...createTestStore(options),
    select: (selector) => selector(device.store.getState()),
    resumeAfter: (durationMs) => dispatchAfter(durationMs, appResumed),
    tickAfter: (durationMs) => dispatchAfter(durationMs, clockTicked),
    async restart() {
      // A copy, so that a write which the killed store retries cannot reach the new launch.
      const storage = createFakeStorage(device.services.storage.entries);
      device.services = { ...device.services, storage };
      device.store = await loadTestStore(device.services);
      await dispatchAfter(0, appStarted);
    },
  };
  await dispatchAfter(0, appStarted);
  return device;
}
