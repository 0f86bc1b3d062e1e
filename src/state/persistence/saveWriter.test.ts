import { createTestStore, loadTestStore, type TestStore } from '../../../test/createTestStore';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import {
  createSampleDailies,
  createSampleSession,
  createSampleSolves,
  SAMPLE_VARIANT,
} from '../../../test/sampleSaves';
import { pieceSolved } from '../../puzzle-session/actions';
import { getSessionId } from '../../puzzle-session/puzzleSource';
import { moveMade } from '../../puzzle-session/sessionsSlice';
import { settingsChanged } from '../../settings/settingsSlice';
import { initialWallet } from '../../wallet/walletSlice';
import { clockTicked } from '../clockSlice';
import { selectSavedState, type SavedState } from '../savedState';
import type { RootState } from '../store';
import { selectHasWriteFailed } from './saveStatusSlice';
import { clearSavedState, flushSavedState, replaceSavedState } from './thunks';

const SOURCE = { kind: 'wheel', dayIndex: 5 } as const;
const SESSION_ID = getSessionId(SOURCE);
const MOVE = moveMade({ sessionId: SESSION_ID, diff: { values: [[0, 0, 1]], pencilMarks: [] } });
const SOLVE = pieceSolved({ source: SOURCE, variant: SAMPLE_VARIANT, solvedAt: 1 });

function createStoreWithBoard(savedState: Partial<SavedState> = {}): TestStore {
  return createTestStore({
    savedState: { sessions: { [SESSION_ID]: createSampleSession() }, ...savedState },
  });
}

/** Returns the state that a launch would load from the storage as it is now. */
async function loadStoredState({ services }: TestStore): Promise<RootState> {
  const storage = createFakeStorage(services.storage.entries);
  return (await loadTestStore(createFakeServices({ storage }))).getState();
}

function waitForPendingPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Runs `change` killed after 0, 1, 2… key writes, and returns the state loaded after each kill. */
async function loadStateAfterEachKill(
  createApp: () => TestStore,
  change: (app: TestStore) => unknown,
): Promise<RootState[]> {
  const states: RootState[] = [];
  for (let writeCount = 0, isComplete = false; !isComplete; writeCount += 1) {
    const app = createApp();
    app.services.storage.remainingWriteCount = writeCount;
    change(app);
    isComplete = await app.store.dispatch(flushSavedState());
    states.push(await loadStoredState(app));
  }
  return states;
}

describe('a move', () => {
  it('is stored without a flush or a timer', async () => {
    const app = createStoreWithBoard();

    app.store.dispatch(MOVE);
    await waitForPendingPromises();

    expect((await loadStoredState(app)).sessions[SESSION_ID].values).toEqual([1, 0]);
  });

  it('writes one record with 260 solves and ten years of dailies', async () => {
    const { store, services } = createStoreWithBoard({
      solvedPieces: createSampleSolves(260),
      dailyRecords: createSampleDailies('2027-01-14', 3653),
    });

    store.dispatch(MOVE);
    await store.dispatch(flushSavedState());

    expect(services.storage.writtenKeys).toEqual([`save/0/sessions/${SESSION_ID}`]);
  });
});

describe('a solve', () => {
  it('leaves the board or the solve after a kill at any write', async () => {
    const states = await loadStateAfterEachKill(createStoreWithBoard, ({ store }) =>
      store.dispatch(SOLVE),
    );

    const lostStates = states.filter(
      (state) => !state.solvedPieces[5] && !state.sessions[SESSION_ID],
    );
    expect(lostStates).toEqual([]);
  });

  it('replaces the stored board with the solve', async () => {
    const app = createStoreWithBoard();

    app.store.dispatch(SOLVE);
    await app.store.dispatch(flushSavedState());

    const { solvedPieces, sessions } = await loadStoredState(app);
    expect([Object.keys(solvedPieces), sessions]).toEqual([['5'], {}]);
  });
});

describe('a failed write', () => {
  async function failMove(): Promise<TestStore> {
    const app = createStoreWithBoard();
    app.services.storage.remainingWriteCount = 0;
    app.store.dispatch(MOVE);
    await app.store.dispatch(flushSavedState());
    app.services.storage.remainingWriteCount = Infinity;
    return app;
  }

  it('sets the failure status', async () => {
    expect(selectHasWriteFailed((await failMove()).store.getState())).toBe(true);
  });

  it('is reported once', async () => {
    const { services } = await failMove();

    expect(services.monitoring.events.map(({ name }) => name)).toEqual(['recordWriteFailed']);
  });

  it('is retried on the next tick', async () => {
    const app = await failMove();

    app.store.dispatch(clockTicked({ now: app.services.clock.getNow() }));
    await waitForPendingPromises();

    expect((await loadStoredState(app)).sessions[SESSION_ID].values).toEqual([1, 0]);
  });

  it('is retried with the next change of another record', async () => {
    const app = await failMove();

    app.store.dispatch(settingsChanged({ haptics: false }));
    await waitForPendingPromises();

    expect((await loadStoredState(app)).sessions[SESSION_ID].values).toEqual([1, 0]);
  });

  it('clears the failure status once stored', async () => {
    const { store } = await failMove();

    await store.dispatch(flushSavedState());

    expect(selectHasWriteFailed(store.getState())).toBe(false);
  });
});

describe('replaceSavedState', () => {
  const replacement = {
    solvedPieces: createSampleSolves(4),
    sessions: {},
    wallet: { ...initialWallet, inkwell: 7 },
  };
  const createApp = (): TestStore => createStoreWithBoard({ solvedPieces: createSampleSolves(2) });

  it('leaves the whole old save or the whole new one after a kill at any write', async () => {
    const oldSave = selectSavedState(createApp().store.getState());

    const states = await loadStateAfterEachKill(createApp, ({ store }) =>
      store.dispatch(replaceSavedState(replacement)),
    );

    const distinctSaves = new Set(states.map((state) => JSON.stringify(selectSavedState(state))));
    expect([...distinctSaves].map((json) => JSON.parse(json))).toEqual([
      oldSave,
      { ...oldSave, ...replacement },
    ]);
  });

  it('stores a change that is made while it is writing', async () => {
    const app = createApp();

    void app.store.dispatch(replaceSavedState(replacement));
    await Promise.resolve();
    app.store.dispatch(settingsChanged({ theme: 'light' }));
    await app.store.dispatch(flushSavedState());

    expect((await loadStoredState(app)).settings.theme).toBe('light');
  });

  it('keeps the save when a manifest write that reported failure did take effect', async () => {
    const app = createApp();
    const { storage } = app.services;
    const { setEntries } = storage;
    let hasWrittenManifest = false;
    storage.setEntries = async (entries) => {
      if (!hasWrittenManifest) await setEntries(entries);
      hasWrittenManifest = storage.entries.has('manifest');
      if (hasWrittenManifest) throw new Error('Simulated write failure');
    };

    await app.store.dispatch(replaceSavedState(replacement));
    await app.store.dispatch(flushSavedState());

    expect((await loadStoredState(app)).solvedPieces).toEqual(replacement.solvedPieces);
  });

  it('removes the old records', async () => {
    const { store, services } = createApp();

    await store.dispatch(replaceSavedState(replacement));

    expect([...services.storage.entries.keys()].filter((key) => key.startsWith('save/0/'))).toEqual(
      [],
    );
  });
});

describe('clearSavedState', () => {
  it('leaves no progress for the next launch', async () => {
    const app = createStoreWithBoard({ solvedPieces: createSampleSolves(2) });

    await app.store.dispatch(clearSavedState());

    const { solvedPieces, sessions } = await loadStoredState(app);
    expect({ solvedPieces, sessions }).toEqual({ solvedPieces: {}, sessions: {} });
  });
});
