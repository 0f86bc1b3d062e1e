import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { renderApp } from '../../test/renderApp';
import { setWindowSize } from '../../test/setWindowSize';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

setWindowSize(320, 568);

async function expandFamily({ isMotionReduced }: { isMotionReduced: boolean }): Promise<void> {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  await renderApp({ route: { name: 'FieldNotes' } });
  await fireEvent.press(screen.getByTestId('codex-leaf-cities'));
}

test('an expanded family scrolls into view with an animation', async () => {
  await expandFamily({ isMotionReduced: false });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ animated: true }),
  );
});

test('with reduced motion it scrolls into view without one', async () => {
  await expandFamily({ isMotionReduced: true });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ animated: false }),
  );
});

test('its plates start below their final position', async () => {
  await expandFamily({ isMotionReduced: false });
  expect(screen.getByTestId('family-types')).not.toHaveStyle({ transform: [{ translateY: 0 }] });
});

test('with reduced motion its plates start at their final position', async () => {
  await expandFamily({ isMotionReduced: true });
  expect(screen.getByTestId('family-types')).toHaveStyle({ transform: [{ translateY: 0 }] });
});
