import fc from 'fast-check';

import { launchDevice, type EconomyDevice } from '../../test/economyDevice';
import { watchRewardedAd } from '../ads/rewardedAd';
import { PRODUCT_IDS, type ProductId, type Transaction } from '../services/billing';
import { DAY_MS, HOUR_MS } from '../services/timeUnits';
import { purchaseProduct } from '../shop/purchases';
import { flushSavedState, replaceSavedState } from '../state/persistence/thunks';
import { mergeWallets } from './mergeWallets';
import { chargeInk } from './prices';
import { selectBottledInk } from './selectors';
import { walletSchema } from './walletSlice';

jest.useFakeTimers();

const RUN_PARAMETERS = { seed: 260, numRuns: 100 };
const EXPECTED_INK: Partial<Record<ProductId, number>> = { inkPot: 40, inkChest: 250 };
const EXPECTED_FIELD_KIT_INK = 60;

const productIdArbitrary = fc.constantFrom(...PRODUCT_IDS);
const commandArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('spend'),
      action: fc.constantFrom('wrongSeal', 'look', 'explain', 'reveal'),
      count: fc.integer({ min: 1, max: 20 }),
    }),
  },
  fc.record({ kind: fc.constantFrom('watchAd', 'restart', 'toggleConnection') }),
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constantFrom('purchase', 'payWhileClosed', 'killBeforeStoring', 'failToFinish'),
      productId: productIdArbitrary,
    }),
  },
  fc.record({
    kind: fc.constant('moveClock'),
    durationMs: fc.oneof(
      fc.integer({ min: -HOUR_MS, max: HOUR_MS }),
      fc.integer({ min: -40, max: 40 }).map((dayCount) => dayCount * DAY_MS),
    ),
  }),
  fc.record({ kind: fc.constant('restore'), isLocalChosen: fc.boolean() }),
);
const stepsArbitrary = fc.array(
  fc.record({ deviceIndex: fc.constantFrom(0, 1), command: commandArbitrary }),
  { minLength: 10, maxLength: 40 },
);

type Step = (typeof stepsArbitrary extends fc.Arbitrary<infer Steps> ? Steps : never)[number];

/** Two devices, and an independent record of what was paid for and spent on them. */
interface Simulation {
  devices: EconomyDevice[];
  payments: Transaction[];
  spentBottledInk: number;
}

async function createSimulation(): Promise<Simulation> {
  jest.clearAllTimers();
  const devices = [await launchDevice(), await launchDevice()];
  const payments: Transaction[] = [];
  for (const { billing } of devices.map(({ services }) => services)) {
    const { completePayment } = billing;
    billing.completePayment = (productId) => {
      const transaction = completePayment(productId);
      payments.push(transaction);
      return transaction;
    };
  }
  return { devices, payments, spentBottledInk: 0 };
}

async function runStep(simulation: Simulation, { deviceIndex, command }: Step): Promise<void> {
  const device = simulation.devices[deviceIndex];
  const { dispatch, getState } = device.store;
  const { billing, storage } = device.services;
  switch (command.kind) {
    case 'spend': {
      const previousBottledInk = device.select(selectBottledInk);
      for (let index = 0; index < command.count; index += 1) {
        dispatch(chargeInk(command.action, { isPractice: false }));
      }
      simulation.spentBottledInk += previousBottledInk - device.select(selectBottledInk);
      break;
    }
    case 'watchAd':
      await dispatch(watchRewardedAd());
      break;
    case 'restart':
      await device.restart();
      break;
    case 'toggleConnection':
      billing.connection = billing.connection === 'online' ? 'offline' : 'online';
      break;
    case 'purchase':
      await dispatch(purchaseProduct(command.productId));
      break;
    case 'payWhileClosed':
      billing.completePayment(command.productId);
      await device.restart();
      break;
    case 'killBeforeStoring':
      storage.remainingWriteCount = 0;
      await dispatch(purchaseProduct(command.productId));
      await device.restart();
      break;
    case 'failToFinish': {
      const finishSpy = jest.spyOn(billing, 'finishTransaction').mockResolvedValue();
      await dispatch(purchaseProduct(command.productId));
      finishSpy.mockRestore();
      break;
    }
    case 'moveClock':
      await device.resumeAfter(command.durationMs);
      break;
    case 'restore': {
      const local = getState().wallet;
      const remote = simulation.devices[1 - deviceIndex].store.getState().wallet;
      const wallet = command.isLocalChosen
        ? mergeWallets(local, remote)
        : mergeWallets(remote, local);
      await dispatch(replaceSavedState({ wallet }));
      break;
    }
  }
  await device.store.dispatch(flushSavedState());
}

/** Runs `steps`, then brings both devices online and restores each from the other. */
async function runToConvergence(steps: Step[]): Promise<Simulation> {
  const simulation = await createSimulation();
  for (const step of steps) await runStep(simulation, step);
  for (const device of simulation.devices) {
    device.services.billing.connection = 'online';
    await device.restart();
  }
  for (const deviceIndex of [0, 1] as const) {
    await runStep(simulation, { deviceIndex, command: { kind: 'restore', isLocalChosen: false } });
  }
  return simulation;
}

function getGrantKeys(device: EconomyDevice): string[] {
  return Object.keys(device.store.getState().wallet.ledger.grants);
}

function isFieldKitKey(grantKey: string): boolean {
  return grantKey.startsWith('fieldKit:');
}

describe('the wallet, over random steps on two devices', () => {
  it('never holds negative Ink or an invalid record', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const simulation = await createSimulation();
      for (const step of steps) {
        await runStep(simulation, step);
        const device = simulation.devices[step.deviceIndex];
        expect(walletSchema.safeParse(device.store.getState().wallet).error).toBeUndefined();
        expect(device.select(selectBottledInk)).toBeGreaterThanOrEqual(0);
      }
    });
    await fc.assert(property, RUN_PARAMETERS);
  });

  it('grants and finishes every payment exactly once', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { devices, payments } = await runToConvergence(steps);
      for (const device of devices) {
        const transactionIds = getGrantKeys(device).filter((key) => !isFieldKitKey(key));
        expect(transactionIds.sort()).toEqual(payments.map(({ id }) => id).sort());
        expect(device.services.billing.account.unfinishedTransactions).toEqual([]);
      }
    });
    await fc.assert(property, RUN_PARAMETERS);
  });

  it('neither loses nor doubles bought Ink', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { devices, payments, spentBottledInk } = await runToConvergence(steps);
      const boughtInk = payments.reduce(
        (total, { productId }) => total + (EXPECTED_INK[productId] ?? 0),
        0,
      );
      const fieldKitInk =
        getGrantKeys(devices[0]).filter(isFieldKitKey).length * EXPECTED_FIELD_KIT_INK;
      const expectedInk = Math.max(0, boughtInk + fieldKitInk - spentBottledInk);
      expect(devices.map((device) => device.select(selectBottledInk))).toEqual([
        expectedInk,
        expectedInk,
      ]);
    });
    await fc.assert(property, RUN_PARAMETERS);
  });
});
