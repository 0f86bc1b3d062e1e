import { FakeServer } from '../../dev/api/fakeServer';
import {
  disconnectDevice,
  getCloudDays,
  getLocalDays,
  PLAYER_EMAIL,
  reconnectDevice,
  relaunchDevice,
  solveDays,
  startDevice,
  startSignedInDevice,
  waitUntilIdle,
} from '../../test/backupDevices';
import { selectIsSignedIn, selectSignOutReason } from './accountSlice';
import { deleteData } from './deleteData';
import { requestCode, signInWithCode, signOut } from './session';
import { readSession } from './sessionStorage';

let server: FakeServer;
beforeEach(() => {
  server = new FakeServer();
});

describe('the session token', () => {
  it('is kept in secure storage only', async () => {
    const { services } = await startSignedInDevice(server);
    const token = (await readSession(services.secureStorage))?.token ?? '';
    expect(server.getBackup(token).ok).toBe(true);
    expect([...services.storage.entries.values()].join()).not.toContain(token);
  });

  it('must be stored for a sign-in to succeed', async () => {
    const { store, services } = await startDevice(server);
    jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('Keychain locked'));
    await store.dispatch(requestCode(PLAYER_EMAIL, 'en'));
    const failure = await store.dispatch(
      signInWithCode(PLAYER_EMAIL, server.getSentCode(PLAYER_EMAIL)),
    );
    expect(failure).toEqual({ code: 'storageFailed' });
    expect(selectIsSignedIn(store.getState())).toBe(false);
  });

  it('is revoked by a sign-out', async () => {
    const { store, services } = await startSignedInDevice(server);
    const token = (await readSession(services.secureStorage))?.token ?? '';
    await store.dispatch(signOut());
    expect(server.getBackup(token)).toEqual({ ok: false, failure: { code: 'sessionExpired' } });
  });

  it('does not return after an offline sign-out', async () => {
    const device = await startSignedInDevice(server);
    disconnectDevice(device);
    await device.store.dispatch(signOut());
    const { store } = await relaunchDevice(device);
    expect(selectIsSignedIn(store.getState())).toBe(false);
  });

  it('counts as expired when a device transfer did not include it', async () => {
    const device = await startSignedInDevice(server);
    device.services.secureStorage.items.clear();
    const { store } = await relaunchDevice(device);
    expect(selectSignOutReason(store.getState())).toBe('sessionExpired');
  });
});

it('signs out and keeps local progress when a request finds the session expired', async () => {
  const device = await startSignedInDevice(server);
  disconnectDevice(device);
  await solveDays(device, [0]);
  server.expireSessions();
  await waitUntilIdle();
  await reconnectDevice(device);
  expect(device.store.getState().account).toEqual({
    profile: null,
    signOutReason: 'sessionExpired',
  });
  expect(getLocalDays(device)).toEqual([0]);
});

describe('deleteData', () => {
  it('leaves no token or progress for the next launch', async () => {
    const device = await startSignedInDevice(server);
    await solveDays(device, [0]);
    await device.store.dispatch(deleteData('account'));
    expect(device.services.secureStorage.items.size).toBe(0);
    expect(getLocalDays(await relaunchDevice(device))).toEqual([]);
  });

  it.each(['offline', 'timeout', 'serverError', 'sessionExpired'] as const)(
    'wipes nothing after the failure "%s"',
    async (code) => {
      const device = await startSignedInDevice(server);
      await solveDays(device, [0]);
      device.services.api.switches.refusal = { code };
      expect(await device.store.dispatch(deleteData('account'))).toEqual({ code });
      expect(getLocalDays(await relaunchDevice(device))).toEqual([0]);
      expect(getCloudDays(server)).toEqual([0]);
    },
  );

  it('signs another open device out and keeps its progress', async () => {
    const otherDevice = await startSignedInDevice(server);
    await solveDays(otherDevice, [0]);
    const { store } = await startSignedInDevice(server);
    await store.dispatch(deleteData('account'));
    await waitUntilIdle();
    expect(selectSignOutReason(otherDevice.store.getState())).toBe('accountDeleted');
    expect(getLocalDays(otherDevice)).toEqual([0]);
  });
});
