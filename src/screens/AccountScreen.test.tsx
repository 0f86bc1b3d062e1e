import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { confirmDeletion, enterCode, signInOnScreen, submitEmail } from '../../test/accountActions';
import {
  getCloudDays,
  getLocalDays,
  PLAYER_EMAIL,
  solveDays,
  startSignedInDevice,
  storeCloudBackup,
} from '../../test/backupDevices';
import { FAKE_PLATFORM_BUTTON_LABEL } from '../../test/fakes/fakePlatformSignIn';
import { pressButton } from '../../test/pressButton';
import { renderApp, type RenderedApp } from '../../test/renderApp';
import { createSampleSolves } from '../../test/sampleSaves';
import type { ApiFailure } from '../services/api/api';
import { MINUTE_MS } from '../services/timeUnits';
import { SCHEMA_VERSION, type SavedState } from '../state/savedState';
import { initialWallet } from '../wallet/walletSlice';

const oneSolve = { solvedPieces: createSampleSolves(1) };

function renderAccount(savedState?: Partial<SavedState>): Promise<RenderedApp> {
  return renderApp({ savedState, route: { name: 'Account' } });
}

describe('signing in by e-mail', () => {
  it('asks for a full address', async () => {
    await renderAccount();
    await submitEmail('ana@');
    expect(screen.getByText(/^Enter a full address/)).toBeOnTheScreen();
  });

  it('accepts a pasted code with spaces', async () => {
    const { services } = await renderAccount();
    await submitEmail('  Ana@Example.com ');
    const code = services.api.server.getSentCode(PLAYER_EMAIL);
    await enterCode(` ${code.slice(0, 3)} ${code.slice(3)} `);
    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  });

  it('reports a wrong code', async () => {
    const { services } = await renderAccount();
    await submitEmail();
    const isAllZeros = services.api.server.getSentCode(PLAYER_EMAIL) === '000000';
    await enterCode(isAllZeros ? '111111' : '000000');
    expect(await screen.findByText(/^That code doesn’t match/)).toBeOnTheScreen();
  });

  it('signs in with a new code after the first one expired', async () => {
    const { services } = await renderAccount();
    await submitEmail();
    services.clock.advance(11 * MINUTE_MS);
    await enterCode(services.api.server.getSentCode(PLAYER_EMAIL));
    await screen.findByText(/^That code no longer works/);

    await pressButton('Send again');
    await enterCode(services.api.server.getSentCode(PLAYER_EMAIL));
    expect(await screen.findByText('Sign out')).toBeOnTheScreen();
  });

  it.each<[ApiFailure, RegExp]>([
    [{ code: 'offline' }, /^You seem to be offline/],
    [{ code: 'timeout' }, /^The server took too long/],
    [{ code: 'rateLimited', retryAfterSeconds: 61 }, /Try again in 2 minutes/],
  ])('explains %j and keeps the address', async (failure, expectedMessage) => {
    const { services } = await renderAccount();
    services.api.switches.refusal = failure;
    await submitEmail();
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(PLAYER_EMAIL)).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const { services } = await renderAccount();
    const requestCode = jest
      .spyOn(services.api, 'requestCode')
      .mockReturnValue(new Promise(() => undefined));
    await submitEmail();
    await pressButton('Sending…');
    expect(requestCode).toHaveBeenCalledTimes(1);
  });

  it('hides the introduction while the keyboard is open', async () => {
    await renderAccount();
    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
    expect(screen.queryByText('Keep your wheel safe')).toBeNull();
    expect(screen.getByTestId('email-input')).toBeOnTheScreen();
  });
});

describe('signing in with the platform account', () => {
  it('works for an account without an address', async () => {
    const { services } = await renderAccount();
    const credential = services.api.server.issueCredential({ provider: 'apple', subject: 'ana' });
    services.platformSignIn.setResult({ kind: 'success', credential });
    await pressButton(FAKE_PLATFORM_BUTTON_LABEL);
    expect(await screen.findByText('Signed in')).toBeOnTheScreen();
  });

  it.each([
    { kind: 'cancelled', errorCount: 0 },
    { kind: 'failed', errorCount: 1 },
  ] as const)('shows $errorCount errors after a $kind dialog', async ({ kind, errorCount }) => {
    const { services } = await renderAccount();
    services.platformSignIn.setResult({ kind });
    await pressButton(FAKE_PLATFORM_BUTTON_LABEL);
    expect(screen.queryAllByText(/^That sign-in didn’t go through/)).toHaveLength(errorCount);
  });
});

describe('when signed in', () => {
  it('says that progress is not backed up while offline', async () => {
    const app = await renderAccount(oneSolve);
    await signInOnScreen(app);
    await screen.findByText(/^Last backup/);
    app.services.api.switches.isOffline = true;
    await pressButton('Back up now');
    expect(await screen.findByText('Backup is waiting')).toBeOnTheScreen();
  });

  it('asks for an update when the backup is from a newer version', async () => {
    const app = await renderAccount();
    storeCloudBackup(app.services.api.server, {}, SCHEMA_VERSION + 1);
    await signInOnScreen(app);
    expect(await screen.findByText('Update Daystone')).toBeOnTheScreen();
  });

  it('returns to the form with an explanation when the session expires', async () => {
    const app = await renderAccount();
    await signInOnScreen(app);
    await act(async () => app.services.api.server.expireSessions());
    expect(await screen.findByText(/^Your session has expired/)).toBeOnTheScreen();
  });
});

describe('the chooser', () => {
  /** This device has day 0, and the cloud has days 1 and 2. */
  async function openChooser(): Promise<RenderedApp> {
    const app = await renderAccount(oneSolve);
    await solveDays(await startSignedInDevice(app.services.api.server), [1, 2]);
    await submitEmail();
    await enterCode(app.services.api.server.getSentCode(PLAYER_EMAIL));
    await screen.findByText('Which wheel do you keep?');
    return app;
  }

  it('preselects the copy with more gold days', async () => {
    await openChooser();
    expect(screen.getByRole('radio', { name: /^Cloud, 2 days/ })).toBeChecked();
  });

  it('says how many gold days only the other copy has', async () => {
    await openChooser();
    expect(screen.getByText(/^1 gold day is only on this phone/)).toBeOnTheScreen();
    await fireEvent.press(screen.getByRole('radio', { name: /^This phone/ }));
    expect(screen.getByText(/^2 gold days are only in the cloud/)).toBeOnTheScreen();
  });

  it('loads the selected copy', async () => {
    const app = await openChooser();
    await pressButton('Keep the cloud copy');
    await waitFor(() => expect(getLocalDays(app)).toEqual([1, 2]));
  });

  it('combines both copies', async () => {
    const { services } = await openChooser();
    await pressButton('Combine both: 3 days');
    await waitFor(() => expect(getCloudDays(services.api.server)).toEqual([0, 1, 2]));
  });
});

describe('deletion when signed out', () => {
  it('says how much bottled Ink is lost and that a Pass renews', async () => {
    const ledger = { grants: { purchase: 40 }, spentByInstallation: {} };
    await renderAccount({ wallet: { ...initialWallet, ledger } });
    await pressButton('Delete my data');
    await pressButton('Continue');
    expect(screen.getByText('40 bottled Ink')).toBeOnTheScreen();
    expect(screen.getByText(/A Pass renews until you cancel it/)).toBeOnTheScreen();
  });

  it('keeps everything when the player cancels the second step', async () => {
    const app = await renderAccount(oneSolve);
    await pressButton('Delete my data');
    await pressButton('Continue');
    await pressButton('Keep my wheel');
    expect(getLocalDays(app)).toEqual([0]);
  });

  it('wipes the device without a network', async () => {
    const app = await renderAccount(oneSolve);
    app.services.api.switches.isOffline = true;
    await confirmDeletion();
    await waitFor(() => expect(getLocalDays(app)).toEqual([]));
  });
});
