import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from '../../test/renderApp';

function openSettings(): Promise<RenderedApp> {
  return renderApp({ route: { name: 'Settings' } });
}

async function toggleSwitch(name: string): Promise<void> {
  await fireEvent.press(screen.getByRole('switch', { name }));
}

describe('Settings', () => {
  it.each([
    ['Haptics', { haptics: false }],
    ['Digits beside numerals', { showsArabicDigits: false }],
    ['Left-handed', { isLeftHanded: true }],
  ])('changes the setting of the switch "%s"', async (name, expectedSettings) => {
    const { store } = await openSettings();
    await toggleSwitch(name);
    expect(store.getState().settings).toMatchObject(expectedSettings);
  });

  it('changes the theme', async () => {
    await openSettings();
    await fireEvent.press(screen.getByRole('radio', { name: 'Light' }));
    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  });

  it('applies a language at once', async () => {
    await openSettings();
    await fireEvent.press(screen.getByTestId('settings-language'));
    await fireEvent.press(screen.getByTestId('language-de'));
    expect(await screen.findByRole('header', { name: 'Sprache' })).toBeOnTheScreen();
  });

  it.each([
    ['privacy', 'Deleting your data'],
    ['terms', 'Restoring and refunds'],
    ['credits', 'Typefaces'],
  ])('opens the %s page', async (documentId, expectedHeading) => {
    await openSettings();
    await fireEvent.press(screen.getByTestId(`settings-${documentId}`));
    expect(screen.getByRole('header', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('the reminder setting', () => {
  it('schedules reminders at the picked time', async () => {
    const { services } = await openSettings();
    await toggleSwitch('Daily reminder');
    services.timePicker.pickedTime = '18:30';
    await fireEvent.press(await screen.findByTestId('settings-reminder-time'));
    expect(services.notifications.scheduled[0].firesAt).toBe(
      new Date(2027, 0, 14, 18, 30).getTime(),
    );
  });

  it('cancels the reminders when it is switched off', async () => {
    const { services } = await openSettings();
    await toggleSwitch('Daily reminder');
    expect(services.notifications.scheduled).toHaveLength(14);
    await toggleSwitch('Daily reminder');
    expect(services.notifications.scheduled).toEqual([]);
  });

  it('shows a denied permission until the system settings grant it', async () => {
    const { services } = await openSettings();
    services.notifications.promptAnswer = 'denied';
    await toggleSwitch('Daily reminder');
    expect(await screen.findByText('Your phone blocks notifications')).toBeOnTheScreen();

    services.notifications.permissionStatus = 'granted';
    await act(async () => services.appState.resume());
    expect(screen.queryByText('Your phone blocks notifications')).toBeNull();
  });
});

describe('the tracking setting', () => {
  it('is off until the player allows it', async () => {
    await openSettings();
    expect(screen.getByRole('switch', { name: 'Allow tracking' })).not.toBeChecked();
    await toggleSwitch('Allow tracking');
    expect(screen.getByRole('switch', { name: 'Allow tracking' })).toBeChecked();
  });

  it('stays off when the system prompt is denied', async () => {
    const { services } = await openSettings();
    services.tracking.promptAnswer = 'denied';
    await toggleSwitch('Allow tracking');
    await screen.findByText('Your phone blocks tracking');
    expect(screen.getByRole('switch', { name: 'Allow tracking' })).not.toBeChecked();
  });
});
