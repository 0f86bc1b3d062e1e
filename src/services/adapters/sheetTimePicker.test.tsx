import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { renderApp } from '../../../test/renderApp';
import { createSheetTimePicker } from './sheetTimePicker';

/** Opens the sheet at 19:00, enters 07:30, and returns the mock that receives the result. */
async function enterTime(): Promise<jest.Mock> {
  const timePicker = createSheetTimePicker(({ time, onChange }) => (
    <TextInput value={time} onChangeText={onChange} />
  ));
  const handleResult = jest.fn();
  await renderApp({ services: { timePicker: { ...timePicker, pickedTime: null } } });
  await act(async () => void timePicker.pickTime('19:00').then(handleResult));
  await fireEvent.changeText(screen.getByDisplayValue('19:00'), '07:30');
  return handleResult;
}

it.each([
  ['Done', '07:30'],
  ['Cancel', null],
])('resolves after %s to %s', async (buttonName, expectedTime) => {
  const handleResult = await enterTime();

  await fireEvent.press(screen.getByRole('button', { name: buttonName }));

  await waitFor(() => expect(handleResult).toHaveBeenCalledWith(expectedTime), { timeout: 10_000 });
});
