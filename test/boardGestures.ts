import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '../src/boards/geometry';

export function getBoardSize(): { width: number; height: number } {
  return StyleSheet.flatten(screen.getByTestId('board').props.style);
}

/** Returns points from the board's corner. A target's style is in percent of the board. */
export function getTargetCenter(target: number): Point {
  const board = getBoardSize();
  const { left, top, width, height } = screen.getByTestId(`target-${target}`).props.style;
  return {
    x: ((parseFloat(left) + parseFloat(width) / 2) * board.width) / 100,
    y: ((parseFloat(top) + parseFloat(height) / 2) * board.height) / 100,
  };
}

export async function sendGestureEvent(
  name: keyof PanGesture['handlers'],
  event: object,
): Promise<void> {
  const { handlers } = getByGestureTestId('board-gesture') as PanGesture;
  await act(async () => (handlers[name] as (event: object) => void)(event));
}

export async function startDrag(fromTarget: number, toTarget: number): Promise<void> {
  await sendGestureEvent('onBegin', getTargetCenter(fromTarget));
  await sendGestureEvent('onUpdate', getTargetCenter(toTarget));
}
