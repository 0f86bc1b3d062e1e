import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button whose accessible name matches `name`, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}
