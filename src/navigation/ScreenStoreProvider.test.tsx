import { act, screen } from '@testing-library/react-native';

import { pressHint, renderPuzzle } from '../../test/puzzleHelpers';

function getWheelInkLabel(): string {
  return screen.getAllByTestId('ink-meter', { includeHiddenElements: true })[0].props
    .accessibilityLabel;
}

test('a covered screen does not render a change of the store', async () => {
  await renderPuzzle({ inkwell: 20 });
  const initialLabel = getWheelInkLabel();

  await pressHint('explain');

  expect(getWheelInkLabel()).toBe(initialLabel);
});

test('a screen shows the current state when it regains the focus', async () => {
  const puzzle = await renderPuzzle({ inkwell: 20 });
  await pressHint('explain');

  await act(async () => puzzle.navigation.goBack());

  expect(getWheelInkLabel()).toMatch(/\b18\b/);
});
