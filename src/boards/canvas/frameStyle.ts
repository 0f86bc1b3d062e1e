import type { ViewStyle } from 'react-native';

import { getRadius, type Frame } from '../geometry';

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
