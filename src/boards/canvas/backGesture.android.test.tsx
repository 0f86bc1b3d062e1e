import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { getBoardSize, sendGestureEvent, startDrag } from '../../../test/boardGestures';
import { renderFirstTier } from '../../../test/puzzleHelpers';
import { setWindowSize } from '../../../test/setWindowSize';
import { BACK_GESTURE_WIDTH } from './BoardCanvas';
import { BACK_SUPPRESSION_MS } from './useBackSuppression';

const WINDOW_WIDTH = 360;

setWindowSize(WINDOW_WIDTH, 800);

async function measureSideMargin(typeId: string): Promise<number> {
  await renderFirstTier(typeId);
  await fireEvent(screen.getByTestId('board-stage'), 'layout', {
    nativeEvent: { layout: { width: 336, height: 600 } },
  });
  return Math.round((WINDOW_WIDTH - getBoardSize().width) / 2);
}

async function pressBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test.each(['hashi', 'nonogram', 'slitherlink', 'shikaku', 'dominosa', 'tzolkin-path'])(
  'a %s board stays outside the back gesture area',
  async (typeId) => {
    expect(await measureSideMargin(typeId)).toBeGreaterThanOrEqual(BACK_GESTURE_WIDTH);
  },
);

test('a board without drags keeps the full width', async () => {
  expect(await measureSideMargin('skyscrapers')).toBeLessThan(BACK_GESTURE_WIDTH);
});

describe('after the system takes over a drag', () => {
  async function renderWithCancelledDrag() {
    const puzzle = await renderFirstTier('nonogram');
    await startDrag(0, 1);
    await sendGestureEvent('onFinalize', { state: State.CANCELLED });
    return puzzle;
  }

  test('the back event that follows is ignored', async () => {
    const { navigation } = await renderWithCancelledDrag();
    await pressBack();
    expect(navigation.getCurrentRoute()?.name).toBe('Puzzle');
  });

  test('a second back event leaves the board', async () => {
    const { navigation } = await renderWithCancelledDrag();
    await pressBack();
    await pressBack();
    expect(navigation.getCurrentRoute()?.name).toBe('Wheel');
  });

  test('a later back event leaves the board', async () => {
    const { navigation, services } = await renderWithCancelledDrag();
    services.clock.advance(BACK_SUPPRESSION_MS);
    await pressBack();
    expect(navigation.getCurrentRoute()?.name).toBe('Wheel');
  });
});
