import { WHEEL_BOUNDS, WHEEL_UNITS } from './geometry';
import type { Bounds } from './polar';

/** The part of the wheel that a view shows. */
export interface Viewport {
  /** In wheel units, after the rotation. */
  bounds: Bounds;
  /** Points per wheel unit. */
  scale: number;
  rotation: number;
}

export function createWholeViewport(size: number): Viewport {
  return { bounds: WHEEL_BOUNDS, scale: size / WHEEL_UNITS, rotation: 0 };
}

/** Returns the overlap of two boxes, or undefined if they have none. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds | undefined {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}
