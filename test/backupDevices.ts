import { createFakeApi } from '../dev/api/fakeApi';
import type { FakeServer } from '../dev/api/fakeServer';
import { requestCode, signInWithCode } from '../src/account/session';
import { dailyAssigned } from '../src/daily/dailyRecordsSlice';
import { pieceSolved } from '../src/puzzle-session/actions';
import type { ProductId } from '../src/services/billing';
import { purchaseGranted } from '../src/shop/actions';
import { appResumed, appStarted } from '../src/state/clockSlice';
import type { SavedState } from '../src/state/savedState';
import { createTestStore, loadTestStore, type TestStore } from './createTestStore';
import { SAMPLE_VARIANT } from './sampleSaves';

export const PLAYER_EMAIL = 'ana@example.com';

/** One phone: the real store and listeners on fake services, without screens. */
export type Device = TestStore;

/** The fakes use no timers, so all of their work is done after one turn of the event loop. */
export function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export async function startDevice(
  server: FakeServer,
  savedState?: Partial<SavedState>,
): Promise<Device> {
  const device = createTestStore({ savedState, services: { api: createFakeApi(server) } });
  device.store.dispatch(appStarted({ now: device.services.clock.getNow() }));
  await waitUntilIdle();
  return device;
}

/** Launches again from what `device` has stored. The old launch stays offline. */
export async function relaunchDevice({ services }: Pick<Device, 'services'>): Promise<Device> {
  services.api.switches.isOffline = true;
  const nextServices = { ...services, api: createFakeApi(services.api.server) };
  const store = await loadTestStore(nextServices);
  store.dispatch(appStarted({ now: services.clock.getNow() }));
  await waitUntilIdle();
  return { store, services: nextServices };
}

export async function signIn({ store, services }: Device): Promise<void> {
  await store.dispatch(requestCode(PLAYER_EMAIL, 'en'));
  await store.dispatch(signInWithCode(PLAYER_EMAIL, services.api.server.getSentCode(PLAYER_EMAIL)));
  await waitUntilIdle();
}

export async function startSignedInDevice(
  server: FakeServer,
  savedState?: Partial<SavedState>,
): Promise<Device> {
  const device = await startDevice(server, savedState);
  await signIn(device);
  return device;
}

export function disconnectDevice({ services }: Device): void {
  services.api.switches.isOffline = true;
}

/** Restores the network and resumes the app. */
export async function reconnectDevice({ store, services }: Device): Promise<void> {
  Object.assign(services.api.switches, { isOffline: false, isReplyLost: false, refusal: null });
  store.dispatch(appResumed({ now: services.clock.getNow() }));
  await waitUntilIdle();
}

export async function solveDays({ store, services }: Device, dayIndexes: number[]): Promise<void> {
  for (const dayIndex of dayIndexes) {
    const solvedAt = services.clock.getNow();
    store.dispatch(
      pieceSolved({ source: { kind: 'wheel', dayIndex }, variant: SAMPLE_VARIANT, solvedAt }),
    );
    await waitUntilIdle();
  }
}

export async function solveDaily({ store, services }: Device, date: string): Promise<void> {
  const { typeId, tier, id: variantId } = SAMPLE_VARIANT;
  const solvedAt = services.clock.getNow();
  store.dispatch(dailyAssigned({ date, typeId, tier, variantId }));
  store.dispatch(
    pieceSolved({ source: { kind: 'daily', date }, variant: SAMPLE_VARIANT, solvedAt }),
  );
  await waitUntilIdle();
}

export async function grantPurchase(
  { store, services }: Device,
  productId: ProductId,
): Promise<void> {
  const transaction = { id: services.idGenerator.generateId(), productId };
  store.dispatch(purchaseGranted({ transaction, now: services.clock.getNow() }));
  await waitUntilIdle();
}

export function getLocalDays({ store }: Pick<Device, 'store'>): number[] {
  return Object.keys(store.getState().solvedPieces).map(Number);
}

/** Returns null if the account has no backup. */
export function getCloudDays(server: FakeServer): number[] | null {
  const backup = server.getStoredBackup(PLAYER_EMAIL);
  return backup && Object.keys(backup.payload.solvedPieces as object).map(Number);
}

/** Replaces the player's backup, as another installation would. */
export function storeCloudBackup(
  server: FakeServer,
  payload: Record<string, unknown>,
  schemaVersion: number,
): void {
  const baseRevision = server.getStoredBackup(PLAYER_EMAIL)?.revision ?? null;
  const { token } = server.createSession(PLAYER_EMAIL);
  const result = server.putBackup(token, { payload, schemaVersion, baseRevision });
  if (!result.ok) throw new Error(`putBackup failed with code "${result.failure.code}"`);
}
