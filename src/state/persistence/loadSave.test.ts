import { loadTestStore } from '../../../test/createTestStore';
import { createFakeServices, type FakeServices } from '../../../test/fakes/fakeServices';
import { createSampleSolves } from '../../../test/sampleSaves';
import { seedStorage } from '../../../test/seedStorage';
import { DEFAULT_SETTINGS, settingsChanged } from '../../settings/settingsSlice';
import { SCHEMA_VERSION } from '../savedState';
import { loadSave } from './loadSave';
import { selectUnreadableRecordCount } from './saveStatusSlice';
import { clearSavedState, flushSavedState, replaceSavedState } from './thunks';

const SETTINGS_KEY = 'save/0/settings';

function createServicesWithSave(): FakeServices {
  const services = createFakeServices();
  seedStorage(services.storage, {
    solvedPieces: createSampleSolves(3),
    settings: DEFAULT_SETTINGS,
  });
  return services;
}

async function changeTheme(services: FakeServices): Promise<void> {
  const store = await loadTestStore(services);
  store.dispatch(settingsChanged({ theme: 'light' }));
  await store.dispatch(flushSavedState());
}

describe.each<[string, (services: FakeServices) => void]>([
  ['is not JSON', ({ storage }) => storage.entries.set(SETTINGS_KEY, '{"schemaVer')],
  [
    'fails its schema',
    ({ storage }) => storage.entries.set(SETTINGS_KEY, '{"schemaVersion":1,"value":{"theme":7}}'),
  ],
  ['cannot be read', ({ storage }) => storage.failingReadKeys.add(SETTINGS_KEY)],
])('a record that %s', (_description, corruptRecord) => {
  let services: FakeServices;

  beforeEach(() => {
    services = createServicesWithSave();
    corruptRecord(services);
  });

  it('lets the other records load', async () => {
    expect((await loadTestStore(services)).getState().solvedPieces).toEqual(createSampleSolves(3));
  });

  it('is reported to monitoring', async () => {
    await loadSave(services);

    expect(services.monitoring.events).toEqual([
      { name: 'recordUnreadable', details: { storageKey: SETTINGS_KEY } },
    ]);
  });

  it('is counted for the notice to the player', async () => {
    expect(selectUnreadableRecordCount((await loadTestStore(services)).getState())).toBe(1);
  });

  it('is neither overwritten nor removed by later writes, launches and restores', async () => {
    await changeTheme(services);
    await (await loadTestStore(services)).dispatch(replaceSavedState({ solvedPieces: {} }));

    expect(services.storage.writtenKeys).not.toContain(SETTINGS_KEY);
  });

  it('does not stop its slice from being saved again', async () => {
    await changeTheme(services);

    expect((await loadTestStore(services)).getState().settings.theme).toBe('light');
  });

  it('is not reported again on the next launch', async () => {
    await changeTheme(services);

    expect(selectUnreadableRecordCount((await loadTestStore(services)).getState())).toBe(0);
  });

  it('is removed when the player deletes their data', async () => {
    await (await loadTestStore(services)).dispatch(clearSavedState());

    expect(services.storage.entries.has(SETTINGS_KEY)).toBe(false);
  });
});

describe('a record of a newer schemaVersion', () => {
  it('stops the load and leaves storage unchanged', async () => {
    const services = createServicesWithSave();
    services.storage.entries.set(
      SETTINGS_KEY,
      JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1, value: {} }),
    );

    expect(await loadSave(services)).toEqual({ kind: 'newerVersion' });
    expect(services.storage.writtenKeys).toEqual([]);
  });
});

it('does not start an empty game when no record can be read', async () => {
  const services = createServicesWithSave();
  services.storage.entries.forEach((_value, key) => services.storage.failingReadKeys.add(key));

  expect(await loadSave(services)).toEqual({ kind: 'storageUnavailable' });
});

it('finds the save when the manifest is corrupt', async () => {
  const services = createServicesWithSave();
  await (
    await loadTestStore(services)
  ).dispatch(replaceSavedState({ solvedPieces: createSampleSolves(5) }));
  services.storage.entries.set('manifest', '{');

  expect((await loadTestStore(services)).getState().solvedPieces).toEqual(createSampleSolves(5));
});

it('removes the records of an interrupted restore', async () => {
  const services = createServicesWithSave();
  services.storage.entries.set('save/1/wallet', '{}');

  await loadSave(services);

  expect(services.storage.entries.has('save/1/wallet')).toBe(false);
});
