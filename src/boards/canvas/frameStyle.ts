import type { ViewStyle } from 'react-native';

import { getRadius, type Frame } from '../geometry';

/** Returns a style that covers `frame` at any scale of the board, so a resize leaves it unchanged. */
export function getRelativeFrameStyle(
  frame: Frame,
  boardWidth: number,
  boardHeight: number,
): ViewStyle {
  return {
    position: 'absolute',
    left: `${(100 * frame.x) / boardWidth}%`,
    top: `${(100 * frame.y) / boardHeight}%`,
    width: `${(100 * frame.width) / boardWidth}%`,
    height: `${(100 * frame.height) / boardHeight}%`,
  };
}

/** Returns the style of a native view that covers `frame` on a board drawn at `scale`. */
export function getFrameStyle(frame: Frame, scale: number): ViewStyle {
  return {
    position: 'absolute',
    left: frame.x * scale,
    top: frame.y * scale,
    width: frame.width * scale,
    height: frame.height * scale,
    borderRadius: getRadius(frame) * scale,
  };
}
