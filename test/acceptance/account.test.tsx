import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../dev/api/fakeApi';
import { FakeServer } from '../../dev/api/fakeServer';
import { buildDaysPath } from '../../src/wheel/graphic/geometry';
import { confirmDeletion, signInOnScreen } from '../accountActions';
import { getCloudDays, getLocalDays, startSignedInDevice } from '../backupDevices';
import { pressButton } from '../pressButton';
import { renderApp, type RenderedApp } from '../renderApp';
import { createSampleSolves } from '../sampleSaves';

const TWENTY_DAY_INDEXES = Array.from({ length: 20 }, (_, dayIndex) => dayIndex);
const SHEET_TIMEOUT_MS = 10_000;

const twentySolves = { solvedPieces: createSampleSolves(20) };

async function openAccount(): Promise<void> {
  await pressButton('Settings');
  await pressButton(/^Account/);
}

async function renderSignedInApp(): Promise<RenderedApp> {
  const app = await renderApp({ savedState: twentySolves });
  await openAccount();
  await signInOnScreen(app);
  await screen.findByText(/^Last backup: today/);
  return app;
}

async function waitUntilWheelIsShown({ navigation }: RenderedApp): Promise<void> {
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Wheel'), {
    timeout: SHEET_TIMEOUT_MS,
  });
}

describe('acceptance check 11: restore on a new device', () => {
  it('shows 20 gold segments after signing in', async () => {
    const server = new FakeServer();
    await startSignedInDevice(server, twentySolves);

    const app = await renderApp({ services: { api: createFakeApi(server) } });
    await openAccount();
    await signInOnScreen(app);
    await screen.findByText('Your wheel is back from the cloud.');
    await pressButton('Back');
    await pressButton('Back');

    await waitUntilWheelIsShown(app);
    expect(screen.getByTestId('wheel-gold-days', { includeHiddenElements: true })).toHaveProp(
      'd',
      buildDaysPath(TWENTY_DAY_INDEXES),
    );
  });
});

describe('acceptance check 12: delete data', () => {
  it('returns to an empty Wheel', async () => {
    const app = await renderSignedInApp();
    await confirmDeletion();

    await waitUntilWheelIsShown(app);
    expect(screen.queryByTestId('wheel-gold-days', { includeHiddenElements: true })).toBeNull();
    expect(getLocalDays(await app.restart())).toEqual([]);
  });

  it('leaves no backup for the next sign-in', async () => {
    const app = await renderSignedInApp();
    expect(getCloudDays(app.services.api.server)).toEqual(TWENTY_DAY_INDEXES);
    await confirmDeletion();
    await waitUntilWheelIsShown(app);

    await openAccount();
    await signInOnScreen(app);
    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
    expect(getCloudDays(app.services.api.server)).toBeNull();
  });

  it('wipes nothing and shows the error when the server fails', async () => {
    const app = await renderSignedInApp();
    app.services.api.switches.refusal = { code: 'serverError' };
    await confirmDeletion();

    expect(await screen.findByText('Nothing on this phone was deleted')).toBeOnTheScreen();
    expect(getLocalDays(await app.restart())).toEqual(TWENTY_DAY_INDEXES);
  });
});
