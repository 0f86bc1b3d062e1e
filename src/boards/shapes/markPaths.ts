import type { Point } from '../geometry';

// Path data to stroke; `size` is the width of the mark.

/** The opacity of a completed clue. */
export const COMPLETED_CLUE_OPACITY = 0.5;

export function getCrossPath({ x, y }: Point, size: number): string {
  return `M${x - size / 2} ${y - size / 2}l${size} ${size}m0 ${-size}l${-size} ${size}`;
}

export function getCheckPath({ x, y }: Point, size: number): string {
  return `M${x - size / 2} ${y}l${size * 0.35} ${size * 0.35}l${size * 0.65} ${-size * 0.75}`;
}

/** Returns a triangle to fill, centred on `center` and pointing along the vector `direction`. */
export function getArrowheadPath(center: Point, direction: Point, size: number): string {
  const scale = size / 2 / Math.hypot(direction.x, direction.y);
  const dx = direction.x * scale;
  const dy = direction.y * scale;
  const { x, y } = center;
  return `M${x + dx} ${y + dy}L${x - dx - dy} ${y - dy + dx}L${x - dx + dy} ${y - dy - dx}Z`;
}
