import { createNeighborTable } from '../../engine/grid';
import { EMPTY } from '../../engine/model';
import { listDragPlacements } from './plotMoves';

const NEIGHBOR_TABLE = createNeighborTable({ rowCount: 1, columnCount: 4 });

function listFilledCells(values: number[], path: number[]): number[] {
  return listDragPlacements(NEIGHBOR_TABLE, values, path).map(({ cell }) => cell);
}

it('copies the first numeral into the empty cells of a drag', () => {
  expect(listDragPlacements(NEIGHBOR_TABLE, [4, EMPTY, 4, EMPTY], [0, 1, 2, 3])).toEqual([
    { cell: 1, value: 4 },
    { cell: 3, value: 4 },
  ]);
});

it('stops at a different numeral', () => {
  expect(listFilledCells([3, EMPTY, 2, EMPTY], [0, 1, 2, 3])).toEqual([1]);
});

it('drops the cells that a drag backs out of', () => {
  expect(listFilledCells([3, EMPTY, EMPTY, EMPTY], [0, 1, 2, 1])).toEqual([1]);
});

it('places nothing from an empty cell', () => {
  expect(listFilledCells([EMPTY, EMPTY, 2, EMPTY], [0, 1])).toEqual([]);
});
