import { FakeServer } from '../../dev/api/fakeServer';
import {
  disconnectDevice,
  getCloudDays,
  getLocalDays,
  grantPurchase,
  reconnectDevice,
  relaunchDevice,
  signIn,
  solveDaily,
  solveDays,
  startSignedInDevice,
  waitUntilIdle,
  type Device,
} from '../../test/backupDevices';
import { loadTestStore } from '../../test/createTestStore';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { signOut } from '../account/session';
import { isDailySolved } from '../daily/dailyRecords';
import { solutionSeen } from '../progress/seenSolutionsSlice';
import { selectBottledInk } from '../wallet/selectors';
import { backUpNow, chooseCopy, postponeChoice, restoreBackup } from './backupCommands';

let server: FakeServer;
beforeEach(() => {
  server = new FakeServer();
});

function recordSeenSolution({ store }: Device, canonicalHash: string): void {
  store.dispatch(solutionSeen({ typeId: 'kakuro', canonicalHash, seenAt: 1 }));
}

/** Both devices have day 0. Offline, the first solves days 1 and 2, and the second day 3. */
async function divergeDevices(): Promise<{ firstDevice: Device; secondDevice: Device }> {
  server = new FakeServer();
  const firstDevice = await startSignedInDevice(server);
  await solveDays(firstDevice, [0]);
  const secondDevice = await startSignedInDevice(server);
  disconnectDevice(firstDevice);
  disconnectDevice(secondDevice);

  recordSeenSolution(firstDevice, 'first');
  await solveDays(firstDevice, [1, 2]);
  await solveDaily(firstDevice, '2027-01-10');
  await grantPurchase(firstDevice, 'inkPot');
  await grantPurchase(firstDevice, 'lantern');

  recordSeenSolution(secondDevice, 'second');
  await solveDays(secondDevice, [3]);
  await solveDaily(secondDevice, '2027-01-11');
  await grantPurchase(secondDevice, 'inkChest');

  await reconnectDevice(firstDevice);
  await reconnectDevice(secondDevice);
  return { firstDevice, secondDevice };
}

describe('two devices that solve different days offline and then both sync', () => {
  it('keep both copies whole and open the chooser on the second device', async () => {
    const { secondDevice } = await divergeDevices();
    expect(secondDevice.store.getState().sync.isChooserVisible).toBe(true);
    expect(getLocalDays(secondDevice)).toEqual([0, 3]);
    expect(getCloudDays(server)).toEqual([0, 1, 2]);
  });

  it('end with every day on both devices when the copies are combined', async () => {
    const { firstDevice, secondDevice } = await divergeDevices();
    await secondDevice.store.dispatch(chooseCopy('both'));
    await waitUntilIdle();
    expect(getLocalDays(firstDevice)).toEqual([0, 1, 2, 3]);
    expect(getLocalDays(secondDevice)).toEqual([0, 1, 2, 3]);
    expect(getCloudDays(server)).toEqual([0, 1, 2, 3]);
  });

  it.each([
    { choice: 'local', expectedDays: [0, 3] },
    { choice: 'cloud', expectedDays: [0, 1, 2] },
  ] as const)('keep the gold days of the $choice copy', async ({ choice, expectedDays }) => {
    const { secondDevice } = await divergeDevices();
    await secondDevice.store.dispatch(chooseCopy(choice));
    expect(getLocalDays(secondDevice)).toEqual(expectedDays);
    expect(getCloudDays(server)).toEqual(expectedDays);
  });

  it('ask the first device before it loses a gold day', async () => {
    const { firstDevice, secondDevice } = await divergeDevices();
    await secondDevice.store.dispatch(chooseCopy('local'));
    await waitUntilIdle();
    expect(firstDevice.store.getState().sync.isChooserVisible).toBe(true);
    expect(getLocalDays(firstDevice)).toEqual([0, 1, 2]);
  });
});

describe.each(['local', 'cloud', 'both'] as const)('the backup after choosing "%s"', (choice) => {
  async function restoreOnThirdDevice(): Promise<ReturnType<Device['store']['getState']>> {
    const { secondDevice } = await divergeDevices();
    await secondDevice.store.dispatch(chooseCopy(choice));
    return (await startSignedInDevice(server)).store.getState();
  }

  it('has the bottled Ink of both copies', async () => {
    expect(selectBottledInk(await restoreOnThirdDevice())).toBe(40 + 250);
  });

  it('has the Lantern', async () => {
    const { wallet, clock } = await restoreOnThirdDevice();
    expect(wallet.lanternUntil).toBeGreaterThan(clock.now);
  });

  it('has the dailies of both copies', async () => {
    const { dailyRecords } = await restoreOnThirdDevice();
    expect(isDailySolved(dailyRecords, '2027-01-10')).toBe(true);
    expect(isDailySolved(dailyRecords, '2027-01-11')).toBe(true);
  });

  it('has the seen solutions of both copies', async () => {
    const { seenSolutions } = await restoreOnThirdDevice();
    expect(Object.keys(seenSolutions.kakuro).sort()).toEqual(['first', 'second']);
  });
});

describe('a postponed choice', () => {
  async function postponeConflict(): Promise<Device> {
    const { secondDevice } = await divergeDevices();
    await secondDevice.store.dispatch(postponeChoice());
    return secondDevice;
  }

  it('holds automatic backup without reopening the chooser', async () => {
    const device = await postponeConflict();
    await solveDays(device, [4]);
    expect(getCloudDays(server)).toEqual([0, 1, 2]);
    expect(device.store.getState().sync.isChooserVisible).toBe(false);
  });

  it('is asked again by "Back up now"', async () => {
    const { store } = await postponeConflict();
    await store.dispatch(backUpNow());
    expect(store.getState().sync.isChooserVisible).toBe(true);
  });

  it('is asked again on the next launch', async () => {
    const { store } = await relaunchDevice(await postponeConflict());
    expect(store.getState().sync.isChooserVisible).toBe(true);
  });

  it('does not overwrite a cloud copy that changed in the meantime', async () => {
    const { firstDevice, secondDevice } = await divergeDevices();
    disconnectDevice(secondDevice);
    await solveDays(firstDevice, [5]);
    await reconnectDevice(secondDevice);
    await secondDevice.store.dispatch(chooseCopy('local'));
    expect(getCloudDays(server)).toEqual([0, 1, 2, 5]);
    expect(secondDevice.store.getState().sync.isChooserVisible).toBe(true);
  });
});

describe('restoreBackup', () => {
  it('reports an account without a backup', async () => {
    const { store } = await startSignedInDevice(server);
    await store.dispatch(restoreBackup());
    expect(store.getState().sync.outcome).toBe('noBackup');
  });

  it('opens the chooser when both copies exist', async () => {
    const device = await startSignedInDevice(server);
    await solveDays(device, [0]);
    await device.store.dispatch(restoreBackup());
    expect(device.store.getState().sync.isChooserVisible).toBe(true);
  });

  it('does not hold automatic backup when its chooser is dismissed', async () => {
    const device = await startSignedInDevice(server);
    await solveDays(device, [0]);
    await device.store.dispatch(restoreBackup());
    await device.store.dispatch(postponeChoice());
    await solveDays(device, [1]);
    expect(getCloudDays(server)).toEqual([0, 1]);
  });
});

it('asks nothing when the player signs in again with the same gold days', async () => {
  const device = await startSignedInDevice(server);
  await solveDays(device, [0]);
  await device.store.dispatch(signOut());
  await signIn(device);
  expect(device.store.getState().sync.conflict).toBeNull();
});

it('loads one whole copy after a restore is interrupted at any write', async () => {
  const loadedCopies = new Set<string>();
  let isComplete = false;
  for (let writeCount = 0; !isComplete; writeCount += 1) {
    const { store, services } = (await divergeDevices()).secondDevice;
    services.storage.remainingWriteCount = writeCount;
    await store.dispatch(chooseCopy('cloud'));
    await waitUntilIdle();
    isComplete = services.storage.remainingWriteCount > 0;

    const storage = createFakeStorage(services.storage.entries);
    const loadedStore = await loadTestStore({ ...services, storage });
    const bottledInk = selectBottledInk(loadedStore.getState());
    loadedCopies.add(`days ${getLocalDays({ store: loadedStore }).join()}; ink ${bottledInk}`);
  }
  expect([...loadedCopies]).toEqual(['days 0,3; ink 250', 'days 0,1,2; ink 290']);
});
