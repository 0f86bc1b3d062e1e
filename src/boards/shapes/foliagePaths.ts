import { createCircleFrame, getFramesPath, type Point } from '../geometry';

/** Offsets and radii of a crown's lobes, as shares of the tree's width. */
const CROWN_LOBES = [
  { x: -0.26, y: 0.04, radius: 0.24 },
  { x: -0.06, y: -0.18, radius: 0.26 },
  { x: 0.16, y: -0.12, radius: 0.22 },
  { x: 0.28, y: 0.06, radius: 0.22 },
  { x: 0, y: 0.06, radius: 0.22 },
];

/** Returns path data for a tree of width `size`. Join many to draw a forest as one native view. */
export function getTreePath({ x, y }: Point, size: number): string {
  const lobes = CROWN_LOBES.map((lobe) =>
    createCircleFrame({ x: x + lobe.x * size, y: y + lobe.y * size }, lobe.radius * size),
  );
  const trunk = { x: x - 0.05 * size, y, width: 0.1 * size, height: 0.5 * size, radius: 0 };
  return getFramesPath([...lobes, trunk]);
}
