import { fireEvent, screen } from '@testing-library/react-native';

import { PLAYER_EMAIL } from './backupDevices';
import { pressButton } from './pressButton';
import type { RenderedApp } from './renderApp';

export async function submitEmail(text: string = PLAYER_EMAIL): Promise<void> {
  await fireEvent.changeText(await screen.findByTestId('email-input'), text);
  await pressButton('Send me a code');
}

export async function enterCode(text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText('6-digit code'), text);
}

/** Signs in on the open Account screen, with the code that the fake server sent. */
export async function signInOnScreen({ services }: RenderedApp): Promise<void> {
  await submitEmail();
  await enterCode(services.api.server.getSentCode(PLAYER_EMAIL));
  await screen.findByText('Sign out');
}

/** Confirms both steps of "Delete my data" on the open Account screen. */
export async function confirmDeletion(): Promise<void> {
  await pressButton('Delete my data');
  await pressButton('Continue');
  await fireEvent.press(screen.getByTestId('confirm-deletion'));
}
