import { createWallGrid } from './givens';
import { createLayout } from './layout';
import { findTouchTarget, listTargetPosts } from './touchTargets';

const grid = createWallGrid({ rows: ['22', '22'] });
const layout = createLayout(grid);

/** Returns the posts of a touch at an offset from post 0, in pitches. */
function listTouchedPosts(dx: number, dy: number): number[] | undefined {
  const { x, y } = layout.postCenters[0];
  const point = { x: x + dx * layout.pitch, y: y + dy * layout.pitch };
  const target = findTouchTarget(grid, layout, point);
  return target === undefined ? undefined : listTargetPosts(grid, target);
}

it('hits a post from nearby', () => {
  expect(listTouchedPosts(0.15, 0.1)).toEqual([0]);
});

it('hits an edge near its middle', () => {
  expect(listTouchedPosts(0.1, 0.45)).toEqual([0, 3]);
});

it('lists the nearer post of an edge first', () => {
  expect(listTouchedPosts(0.55, 0)).toEqual([1, 0]);
});

it('has no target at the centre of a square', () => {
  expect(listTouchedPosts(0.5, 0.5)).toBeUndefined();
});
