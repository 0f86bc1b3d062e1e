import { getCellGroupPath } from './cellGroupPaths';

const GRID = { size: { rowCount: 3, columnCount: 3 }, origin: { x: 0, y: 0 }, pitch: 10 };

function countContours(cells: number[]): number {
  return getCellGroupPath(GRID, cells, 1, 2).split('Z').length - 1;
}

it('merges adjacent cells into one inset rectangle', () => {
  expect(getCellGroupPath(GRID, [0, 1], 1, 2)).toBe(
    'M17 1Q19 1 19 3L19 7Q19 9 17 9L3 9Q1 9 1 7L1 3Q1 1 3 1Z',
  );
});

it('keeps diagonal neighbours apart', () => {
  expect(countContours([0, 4])).toBe(2);
});

it('traces a hole as a second contour', () => {
  expect(countContours([0, 1, 2, 3, 5, 6, 7, 8])).toBe(2);
});
