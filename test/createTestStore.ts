import { loadSave } from '../src/state/persistence/loadSave';
import { INITIAL_MANIFEST } from '../src/state/persistence/manifest';
import type { SavedState } from '../src/state/savedState';
import { createAppStore, type AppStore } from '../src/state/store';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';
import { seedStorage } from './seedStorage';

export interface TestStoreOptions {
  savedState?: Partial<SavedState>;
  services?: Partial<FakeServices>;
}

export interface TestStore {
  store: AppStore;
  services: FakeServices;
}

/** Creates the real store on fake services. It runs no timer and has not seen `appStarted`. */
export function createTestStore({
  savedState = {},
  services: overrides,
}: TestStoreOptions = {}): TestStore {
  const services = createFakeServices(overrides);
  seedStorage(services.storage, savedState);
  const save = {
    savedState,
    manifest: INITIAL_MANIFEST,
    unreadableKeys: [],
    requiresRewrite: false,
  };
  return { store: createAppStore(services, save), services };
}

/** Creates a store from what `services.storage` holds, as the next launch would. */
export async function loadTestStore(services: FakeServices): Promise<AppStore> {
  const result = await loadSave(services);
  if (result.kind !== 'loaded') {
    throw new Error(`Expected loadSave to return "loaded", received "${result.kind}"`);
  }
  return createAppStore(services, result.save);
}
