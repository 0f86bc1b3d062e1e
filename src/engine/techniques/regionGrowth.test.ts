import { createNeighborTable } from '../grid';
import {
  createFloodFill,
  findBottleneck,
  listCompletions,
  type GrowingRegion,
} from './regionGrowth';

const SQUARE_TABLE = createNeighborTable({ rowCount: 5, columnCount: 5 });
const ROW_TABLE = createNeighborTable({ rowCount: 1, columnCount: 5 });

function createRegion(cell: number, targetSize: number, filledCells: number[] = []): GrowingRegion {
  return {
    cells: [cell],
    targetSize,
    canEnter: () => true,
    isFilled: (other) => other === cell || filledCells.includes(other),
  };
}

it('lists each of the 18 trominoes through a cell once', () => {
  expect(listCompletions(SQUARE_TABLE, createRegion(12, 3), 100)).toHaveLength(18);
});

it('returns undefined for more completions than the limit', () => {
  expect(listCompletions(SQUARE_TABLE, createRegion(12, 3), 17)).toBeUndefined();
});

it('omits a completion that touches a filled cell outside it', () => {
  expect(listCompletions(ROW_TABLE, createRegion(1, 2, [3]), 10)).toEqual([[1, 0]]);
});

it('finds the cell without which a region lacks room', () => {
  expect(findBottleneck(createFloodFill(ROW_TABLE), createRegion(1, 3))).toEqual({
    cell: 2,
    room: [1, 0],
  });
});
