import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button, type ButtonProps } from './Button';

async function pressButton(props: Partial<ButtonProps>): Promise<jest.Mock> {
  const onPress = jest.fn();
  await render(
    <Button label="Seal" accessibilityLabel="Seal the board" onPress={onPress} {...props} />,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Seal the board' }));
  return onPress;
}

test('calls onPress when pressed', async () => {
  expect(await pressButton({})).toHaveBeenCalledTimes(1);
});

test('ignores presses while disabled', async () => {
  expect(await pressButton({ isDisabled: true })).not.toHaveBeenCalled();
});

test('ignores presses while loading', async () => {
  expect(await pressButton({ isLoading: true })).not.toHaveBeenCalled();
});
