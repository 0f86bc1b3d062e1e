import fc from 'fast-check';

import { EMPTY } from '../src/engine/model';
import { selectNextDayIndex, selectSolvedDayIndexes } from '../src/progress/selectors';
import { makeMove, redoMove, resetBoard, undoMoves } from '../src/puzzle-session/moves';
import { openSession } from '../src/puzzle-session/openSession';
import { getActiveLayer } from '../src/puzzle-session/playableLayer';
import { requestHint } from '../src/puzzle-session/requestHint';
import { sealBoard } from '../src/puzzle-session/sealBoard';
import { HINT_LEVELS } from '../src/puzzle-session/session';
import { createSolvedPieces } from '../dev/solvedPieces';
import { requestCode, signInWithCode } from '../src/account/session';
import { chooseCopy } from '../src/backup/backupCommands';
import { DAY_MS } from '../src/services/timeUnits';
import { purchaseProduct } from '../src/shop/purchases';
import { selectHasWriteFailed } from '../src/state/persistence/saveStatusSlice';
import { selectInkBalance } from '../src/wallet/prices';
import { createFakeApi } from '../dev/api/fakeApi';
import { PLAYER_EMAIL } from './backupDevices';
import { launchDevice, waitForListeners, type EconomyDevice } from './economyDevice';
import { getOpenSession } from './puzzleStore';

type Action = (device: EconomyDevice, choice: number) => unknown;

function pickItem<T>(items: readonly T[], choice: number): T {
  return items[choice % items.length];
}

function openNextBoard({ store }: EconomyDevice) {
  const source = { kind: 'wheel', dayIndex: selectNextDayIndex(store.getState())! } as const;
  store.dispatch(openSession(source));
  return { source, ...getActiveLayer(getOpenSession(store, source)) };
}

function solveBoard(device: EconomyDevice) {
  const { source, solution } = openNextBoard(device);
  const placements = solution.map((value, cell) => ({ cell, value }));
  device.store.dispatch(makeMove(source, { placements }));
  device.store.dispatch(sealBoard(source, { isConfirmed: true }));
}

const ACTIONS: Record<string, Action> = {
  enterValue(device, choice) {
    const { source, model, solution } = openNextBoard(device);
    const cell = choice % solution.length;
    const value = pickItem([EMPTY, ...model.domains[cell]], choice >> 8);
    device.store.dispatch(makeMove(source, { placements: [{ cell, value }] }));
  },
  changeHistory(device, choice) {
    const createThunk = pickItem([undoMoves, redoMove, resetBoard], choice);
    device.store.dispatch(createThunk(openNextBoard(device).source));
  },
  requestHint: (device, choice) =>
    device.store.dispatch(requestHint(openNextBoard(device).source, pickItem(HINT_LEVELS, choice))),
  pressSeal: (device) =>
    device.store.dispatch(sealBoard(openNextBoard(device).source, { isConfirmed: true })),
  solveBoard,
  buyProduct: ({ store }, choice) =>
    store.dispatch(
      purchaseProduct(pickItem(['inkPot', 'lantern', 'passMonthly'] as const, choice)),
    ),
  restartApp(device) {
    // The killed launch keeps its own client, which is offline from now on.
    device.services.api.switches.isOffline = true;
    device.services = { ...device.services, api: createFakeApi(device.services.api.server) };
    return device.restart();
  },
  failWrites({ services }, choice) {
    services.storage.remainingWriteCount = pickItem([0, 1, 2, Infinity, Infinity], choice);
  },
  jumpClock: (device, choice) => device.resumeAfter((choice % (4 * DAY_MS)) - 2 * DAY_MS),
  changeNetwork({ services }, choice) {
    Object.assign(services.api.switches, {
      isOffline: choice % 3 === 0,
      isReplyLost: choice % 3 === 1,
    });
  },
  async signIn({ store, services }) {
    if (store.getState().account.profile || services.api.switches.isOffline) return;
    await store.dispatch(requestCode(PLAYER_EMAIL, 'en'));
    const code = services.api.server.getSentCode(PLAYER_EMAIL);
    await store.dispatch(signInWithCode(PLAYER_EMAIL, code));
  },
  combineCopies: ({ store }) => store.dispatch(chooseCopy('both')),
};

const actionsArbitrary = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat()), {
  minLength: 30,
  maxLength: 60,
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('never throws, overdraws Ink or loses a stored solve', async () => {
  const property = fc.asyncProperty(fc.nat(100), actionsArbitrary, async (dayCount, actions) => {
    const device = await launchDevice({
      savedState: { solvedPieces: createSolvedPieces(dayCount, 0) },
    });
    let storedDayIndexes = device.select(selectSolvedDayIndexes);

    for (const [name, choice] of actions) {
      await ACTIONS[name](device, choice);
      await waitForListeners();

      const dayIndexes = device.select(selectSolvedDayIndexes);
      expect(dayIndexes).toEqual(expect.arrayContaining([...storedDayIndexes]));
      expect(device.select(selectInkBalance)).toBeGreaterThanOrEqual(0);
      // While the banner reports a failed write, a kill can lose what is only in memory.
      if (!device.select(selectHasWriteFailed)) storedDayIndexes = dayIndexes;
    }
  });

  await fc.assert(property, { seed: 260, numRuns: 60 });
});
