import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { renderPuzzle } from '../../test/puzzleHelpers';
import { renderApp } from '../../test/renderApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

function getTopScreenProps(): Record<string, unknown> | undefined {
  return screen.container.queryAll(({ props }) => 'stackAnimation' in props).at(-1)?.props;
}

test.each([
  [false, 'default'],
  [true, 'fade'],
])('with useReducedMotion %p the screen transition is "%s"', async (isReduced, animation) => {
  jest.mocked(useReducedMotion).mockReturnValue(isReduced);
  await renderApp({ route: { name: 'Settings' } });
  expect(getTopScreenProps()?.stackAnimation).toBe(animation);
});

test('the Puzzle screen disables swipe-back', async () => {
  await renderPuzzle();
  expect(getTopScreenProps()?.gestureEnabled).toBe(false);
});
