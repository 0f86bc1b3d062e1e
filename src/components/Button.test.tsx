import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button, type ButtonProps } from './Button';

async function renderAndPressButton(props: Partial<ButtonProps>): Promise<jest.Mock> {
  const onPress = jest.fn();
  await render(
    <Button label="Seal" accessibilityLabel="Seal the board" onPress={onPress} {...props} />,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Seal the board' }));
  return onPress;
}

test('calls onPress when pressed', async () => {
  expect(await renderAndPressButton({})).toHaveBeenCalledTimes(1);
});

test('ignores presses while disabled', async () => {
  expect(await renderAndPressButton({ isDisabled: true })).not.toHaveBeenCalled();
});

test('ignores presses while loading', async () => {
  expect(await renderAndPressButton({ isLoading: true })).not.toHaveBeenCalled();
});
