import { createRange } from '../../engine/arrays';
import { createCircleFrame, getFramesPath, type Frame } from '../geometry';

// Proportions of a numeral's width.
const DOT_DIAMETER = 0.21;
const DOT_PITCH = 0.263;
const BAR_HEIGHT = 0.17;
const BAR_RADIUS = 0.07;
const ROW_GAP = 0.07;
const SHELL_HEIGHT = 0.55;

export function getBarCount(digit: number): number {
  return Math.floor(digit / 5);
}

export function getDotCount(digit: number): number {
  return digit % 5;
}

/** Returns the height of a digit from 0 to 19 that is `width` wide. */
export function getStrokesHeight(digit: number, width: number): number {
  if (digit === 0) return SHELL_HEIGHT * width;
  const dotRowHeight = getDotCount(digit) > 0 ? DOT_DIAMETER + ROW_GAP : 0;
  return (dotRowHeight + getBarCount(digit) * (BAR_HEIGHT + ROW_GAP) - ROW_GAP) * width;
}

/** Returns path data for the dots and bars of `digit`. */
export function getStrokesPath(digit: number, centerX: number, top: number, width: number): string {
  const dotCount = getDotCount(digit);
  const dotRadius = (DOT_DIAMETER * width) / 2;
  const dots = createRange(dotCount).map((index) =>
    createCircleFrame(
      { x: centerX + (index - (dotCount - 1) / 2) * DOT_PITCH * width, y: top + dotRadius },
      dotRadius,
    ),
  );
  const barsTop = top + (dotCount > 0 ? (DOT_DIAMETER + ROW_GAP) * width : 0);
  const bars = createRange(getBarCount(digit)).map((index): Frame => ({
    x: centerX - width / 2,
    y: barsTop + index * (BAR_HEIGHT + ROW_GAP) * width,
    width,
    height: BAR_HEIGHT * width,
    radius: BAR_RADIUS * width,
  }));
  return getFramesPath([...dots, ...bars]);
}
