import { FakeServer } from '../../dev/api/fakeServer';
import {
  disconnectDevice,
  getCloudDays,
  getLocalDays,
  grantPurchase,
  PLAYER_EMAIL,
  reconnectDevice,
  relaunchDevice,
  signIn,
  solveDaily,
  solveDays,
  startDevice,
  startSignedInDevice,
  storeCloudBackup,
  waitUntilIdle,
} from '../../test/backupDevices';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { signOut } from '../account/session';
import { isDailySolved } from '../daily/dailyRecords';
import { createFailure } from '../services/api/api';
import { SCHEMA_VERSION } from '../state/savedState';
import { selectBottledInk } from '../wallet/selectors';
import { inkSpent } from '../wallet/walletSlice';
import { backUpNow, replaceUnreadableBackup } from './backupCommands';
import { selectIsBackupDirty } from './backupStatusSlice';

let server: FakeServer;
beforeEach(() => {
  server = new FakeServer();
});

describe('automatic backup', () => {
  it('uploads after a solve', async () => {
    await solveDays(await startSignedInDevice(server), [0, 1]);
    expect(getCloudDays(server)).toEqual([0, 1]);
  });

  it('uploads after a purchase', async () => {
    const device = await startSignedInDevice(server);
    await grantPurchase(device, 'inkPot');
    expect(server.getStoredBackup(PLAYER_EMAIL)?.payload.wallet).toMatchObject({
      ledger: device.store.getState().wallet.ledger,
    });
  });

  it('uploads existing progress on the first sign-in', async () => {
    const device = await startDevice(server);
    await solveDays(device, [0]);
    await signIn(device);
    expect(getCloudDays(server)).toEqual([0]);
  });

  it('uploads nothing from an untouched device', async () => {
    await startSignedInDevice(server);
    expect(getCloudDays(server)).toBeNull();
  });

  it('retries an offline solve on resume', async () => {
    const device = await startSignedInDevice(server);
    disconnectDevice(device);
    await solveDays(device, [0]);
    expect(selectIsBackupDirty(device.store.getState())).toBe(true);

    await reconnectDevice(device);
    expect(getCloudDays(server)).toEqual([0]);
    expect(selectIsBackupDirty(device.store.getState())).toBe(false);
  });

  it('keeps the dirty flag across a relaunch', async () => {
    const device = await startSignedInDevice(server);
    await solveDays(device, [0]);
    disconnectDevice(device);
    await solveDays(device, [1]);
    await relaunchDevice(device);
    expect(getCloudDays(server)).toEqual([0, 1]);
  });

  it('uploads a solve that was made during an upload', async () => {
    const device = await startSignedInDevice(server);
    const { api } = device.services;
    const { putBackup } = api;
    jest.spyOn(api, 'putBackup').mockImplementationOnce((token, upload) => {
      void solveDays(device, [1]);
      return putBackup(token, upload);
    });
    await solveDays(device, [0]);
    expect(getCloudDays(server)).toEqual([0, 1]);
  });

  it('stops when the server reports a mismatch for every upload', async () => {
    const device = await startSignedInDevice(server);
    jest
      .spyOn(device.services.api, 'putBackup')
      .mockResolvedValue(createFailure('revisionMismatch'));
    await solveDays(device, [0]);
    expect(device.store.getState().sync.failure).toEqual({ code: 'serverError' });
  });
});

describe('a reply that is lost after the server stored the backup', () => {
  async function loseUploadReply(): ReturnType<typeof startSignedInDevice> {
    const device = await startSignedInDevice(server);
    device.services.api.switches.isReplyLost = true;
    await solveDays(device, [0, 1]);
    expect(getCloudDays(server)).toEqual([0]);
    return device;
  }

  it('is followed by the next upload without the chooser', async () => {
    const device = await loseUploadReply();
    await reconnectDevice(device);
    expect(device.store.getState().sync.conflict).toBeNull();
    expect(getCloudDays(server)).toEqual([0, 1]);
  });

  it('is recognized after a relaunch', async () => {
    const device = await relaunchDevice(await loseUploadReply());
    expect(device.store.getState().sync.conflict).toBeNull();
    expect(getCloudDays(server)).toEqual([0, 1]);
  });
});

describe('an untouched device', () => {
  it('restores the gold days without asking', async () => {
    await solveDays(await startSignedInDevice(server), [0, 1, 2]);
    expect(getLocalDays(await startSignedInDevice(server))).toEqual([0, 1, 2]);
  });

  it('restores the dailies', async () => {
    await solveDaily(await startSignedInDevice(server), '2027-01-10');
    const { store } = await startSignedInDevice(server);
    expect(isDailySolved(store.getState().dailyRecords, '2027-01-10')).toBe(true);
  });

  it('restores the Ink ledger with what was spent', async () => {
    const oldDevice = await startSignedInDevice(server);
    await grantPurchase(oldDevice, 'inkPot');
    oldDevice.store.dispatch(inkSpent({ ink: 20 + 7, installationId: 'old-device' }));
    await oldDevice.store.dispatch(backUpNow());
    const { store } = await startSignedInDevice(server);
    expect(selectBottledInk(store.getState())).toBe(40 - 7);
  });

  it('restores before any upload when the token outlives a reinstall', async () => {
    const { services, store } = await startSignedInDevice(server);
    await solveDays({ services, store }, [0, 1]);
    const backup = server.getStoredBackup(PLAYER_EMAIL);

    const device = await relaunchDevice({
      services: { ...services, storage: createFakeStorage() },
    });
    expect(getLocalDays(device)).toEqual([0, 1]);
    expect(server.getStoredBackup(PLAYER_EMAIL)).toEqual(backup);
  });

  it('drops a backup that arrives after sign-out', async () => {
    await solveDays(await startSignedInDevice(server), [0]);
    const device = await startDevice(server);
    const { api } = device.services;
    const { getBackup } = api;
    jest.spyOn(api, 'getBackup').mockImplementationOnce(async (token) => {
      const result = await getBackup(token);
      await device.store.dispatch(signOut());
      return result;
    });
    await signIn(device);
    expect(getLocalDays(device)).toEqual([]);
  });
});

describe('live backup events', () => {
  it('bring a solve to another open device that has no changes', async () => {
    const firstDevice = await startSignedInDevice(server);
    await solveDays(firstDevice, [0]);
    await solveDays(await startSignedInDevice(server), [1]);
    expect(getLocalDays(firstDevice)).toEqual([0, 1]);
  });

  it('cause no upload on the device that receives them', async () => {
    const firstDevice = await startSignedInDevice(server);
    const putBackup = jest.spyOn(firstDevice.services.api, 'putBackup');
    await solveDays(await startSignedInDevice(server), [0]);
    expect(putBackup).not.toHaveBeenCalled();
  });

  it('end with the session', async () => {
    const device = await startDevice(server);
    const unsubscribe = jest.fn();
    jest.spyOn(device.services.api, 'subscribeToBackupEvents').mockReturnValue(unsubscribe);
    await signIn(device);
    await device.store.dispatch(signOut());
    await waitUntilIdle();
    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  { code: 'newerSchema', schemaVersion: SCHEMA_VERSION + 1 },
  { code: 'unreadableBackup', schemaVersion: SCHEMA_VERSION },
])('a cloud copy that fails with $code', ({ code, schemaVersion }) => {
  it('is neither loaded nor overwritten', async () => {
    storeCloudBackup(server, { solvedPieces: { 7: 'unknown' } }, schemaVersion);
    const device = await startSignedInDevice(server);
    await solveDays(device, [0]);
    await device.store.dispatch(backUpNow());

    expect(device.store.getState().sync.failure?.code).toBe(code);
    expect(getLocalDays(device)).toEqual([0]);
    expect(getCloudDays(server)).toEqual([7]);
  });
});

it('replaces an unreadable cloud copy when the player requests it', async () => {
  storeCloudBackup(server, { solvedPieces: { 7: 'unknown' } }, SCHEMA_VERSION);
  const revision = server.getStoredBackup(PLAYER_EMAIL)?.revision ?? '';
  const device = await startSignedInDevice(server);
  await solveDays(device, [0]);
  await device.store.dispatch(replaceUnreadableBackup(revision));
  expect(getCloudDays(server)).toEqual([0]);
});
