import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { getDistance, getPolylinePath, type Frame, type Point } from '../geometry';

const CORNER_CUT = 5;
const POINT_SPACING = 12;

/** Returns `frame` with chipped edges. Its position seeds the chips, so they never change. */
export function getRoughFramePath({ x, y, width, height }: Frame, roughness = 2): string {
  const random = createRandom(Math.round(31 * x + 977 * y));
  const listEdge = (length: number): { along: number; depth: number }[] => {
    const segmentCount = Math.round(length / POINT_SPACING);
    return createRange(segmentCount + 1).map((index) => ({
      along: CORNER_CUT + (index * (length - 2 * CORNER_CUT)) / segmentCount,
      depth: (random.getInteger(0, 10) * roughness) / 10,
    }));
  };
  const [right, bottom] = [x + width, y + height];
  const points = [
    ...listEdge(width).map(({ along, depth }) => ({ x: x + along, y: y + depth })),
    ...listEdge(height).map(({ along, depth }) => ({ x: right - depth, y: y + along })),
    ...listEdge(width).map(({ along, depth }) => ({ x: right - along, y: bottom - depth })),
    ...listEdge(height).map(({ along, depth }) => ({ x: x + depth, y: bottom - along })),
  ];
  return `${getPolylinePath(points)}Z`;
}

/** Returns `count` short marks inside `frame`, to stroke with round caps. */
export function getPitsPath({ x, y, width, height }: Frame, count: number): string {
  const random = createRandom(Math.round(17 * x + 331 * y));
  const getOffset = (length: number): number => random.getInteger(5, Math.floor(length) - 7);
  return createRange(count)
    .map(() => `M${x + getOffset(width)} ${y + getOffset(height)}h${random.getInteger(1, 14) / 10}`)
    .join('');
}

/** Returns a jagged line from `start` to `end`, to stroke. */
export function getCrackPath(start: Point, end: Point, amplitude: number): string {
  const random = createRandom(Math.round(13 * start.x + 101 * start.y));
  const segmentCount = Math.max(3, Math.round(getDistance(start, end) / 11));
  const getJitter = (): number => (random.getInteger(-10, 10) * amplitude) / 10;
  return getPolylinePath(
    createRange(segmentCount + 1).map((index) => ({
      x: start.x + ((end.x - start.x) * index) / segmentCount + (index > 0 ? getJitter() : 0),
      y: start.y + ((end.y - start.y) * index) / segmentCount + (index > 0 ? getJitter() : 0),
    })),
  );
}

/** Returns a fan of leaves that grows from `root`, to fill. */
export function getFernPath({ x, y }: Point, size: number): string {
  return [-0.85, -0.45, 0, 0.45, 0.85]
    .map((lean) => {
      const [dx, dy] = [lean * size, -size * (1 - 0.55 * Math.abs(lean))];
      return `M${x - 1.6} ${y}q${dx * 0.1 - 1} ${dy * 0.8} ${dx + 1.6} ${dy}Q${x + dx * 0.3 + 2} ${y + dy * 0.5} ${x + 1.6} ${y}Z`;
    })
    .join('');
}
