import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakes/fakeServices';
import { mountApp, renderApp, type RenderedApp } from '../../test/renderApp';
import { createSampleSolves } from '../../test/sampleSaves';
import { settingsChanged } from '../settings/settingsSlice';

const WRITE_FAILED_TITLE = 'Your last moves aren’t saved';
const UNREADABLE_TITLE = 'Part of your save couldn’t be read';

async function failWrite({ store, services }: RenderedApp): Promise<void> {
  services.storage.remainingWriteCount = 0;
  await act(async () => store.dispatch(settingsChanged({ haptics: false })));
}

afterEach(() => jest.restoreAllMocks());

it('keeps a change across a restart', async () => {
  const app = await renderApp();
  await act(async () => app.store.dispatch(settingsChanged({ theme: 'light' })));

  const { store } = await app.restart();

  expect(store.getState().settings.theme).toBe('light');
});

it('opens Daily when the player taps a reminder', async () => {
  const { services, navigation } = await renderApp();

  await act(async () => services.notifications.openNotification());

  expect(navigation.getCurrentRoute()?.name).toBe('Daily');
});

describe('the save banner', () => {
  it('appears after a failed write', async () => {
    await failWrite(await renderApp());

    expect(await screen.findByText(WRITE_FAILED_TITLE)).toBeOnTheScreen();
  });

  it('disappears when a retry succeeds', async () => {
    const app = await renderApp();
    await failWrite(app);
    app.services.storage.remainingWriteCount = Infinity;

    await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    await waitFor(() => expect(screen.queryByText(WRITE_FAILED_TITLE)).toBeNull());
  });

  it('follows a change of language', async () => {
    const app = await renderApp();
    await failWrite(app);

    await act(async () => app.store.dispatch(settingsChanged({ locale: 'de' })));

    expect(screen.getByText('Deine letzten Züge sind nicht gespeichert')).toBeOnTheScreen();
  });

  it('tells the player of an unreadable record', async () => {
    const services = createFakeServices();
    services.storage.entries.set('save/0/wallet', '{');

    await renderApp({ services });

    expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
  });
});

describe('the recovery screen', () => {
  it('asks for an update when the save has a newer schemaVersion', async () => {
    const services = createFakeServices();
    services.storage.entries.set('save/0/wallet', '{"schemaVersion":999,"value":{}}');

    await mountApp(services);

    expect(await screen.findByText('Update Daystone')).toBeOnTheScreen();
  });

  it('starts the game on a retry once storage is readable', async () => {
    const services = createFakeServices();
    const handleReady = jest.fn();
    services.storage.failingReadKeys.add('manifest');
    await mountApp(services, handleReady);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    services.storage.failingReadKeys.clear();

    await fireEvent.press(retryButton);

    await waitFor(() => expect(handleReady).toHaveBeenCalled());
  });

  it('returns to the Wheel with the save intact after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const solvedPieces = createSampleSolves(2);
    const { store, navigation } = await renderApp({ savedState: { solvedPieces } });
    await act(async () => navigation.navigate('PuzzleGuide', { typeId: 'unknown-type' }));

    await fireEvent.press(screen.getByRole('button', { name: 'Back to the wheel' }));

    expect(navigation.getCurrentRoute()?.name).toBe('Wheel');
    expect(store.getState().solvedPieces).toEqual(solvedPieces);
  });
});
