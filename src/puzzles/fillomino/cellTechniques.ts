import { EMPTY, type Deduction } from '../../engine/model';
import { listBorderCells } from '../../engine/techniques/regionGrowth';
import type { Position } from './position';

type SizeStatus = 'possible' | 'oversize' | 'cramped';

function classifySize(position: Position, cell: number, size: number): SizeStatus {
  const cells = [cell, ...position.listTouchingPlots(cell, size).flatMap((plot) => plot.cells)];
  if (cells.length > size) return 'oversize';
  const { canEnter } = position.createRegion(cells, size);
  return position.field.floodFill(cells, canEnter, size).length < size ? 'cramped' : 'possible';
}

/** Returns the open cells connected to `cell`, if they are exactly `cellCount`. */
function findPocket(position: Position, cell: number, cellCount: number): number[] | undefined {
  const { field, values } = position;
  const cells = field.floodFill([cell], (other) => values[other] === EMPTY, cellCount + 1);
  return cells.length === cellCount ? cells : undefined;
}

/** A pocket of `size` cells, 1 or 2, that only finished plots surround is a plot of its own. */
export function findClosedPocket(position: Position, size: 1 | 2): Deduction | undefined {
  const { field, openCells, unfinishedPlots } = position;
  for (const cell of openCells) {
    const pocket = findPocket(position, cell, size);
    if (!pocket) continue;
    if (unfinishedPlots.some(({ exits }) => exits.some((exit) => pocket.includes(exit)))) continue;
    return {
      placements: pocket.map((member) => ({ cell: member, value: size })),
      regionCells: pocket,
      evidenceCells: listBorderCells(field.neighborTable, pocket, () => true),
      explanation: { key: 'hints.closedPocket', params: { count: size } },
    };
  }
  return undefined;
}

function findSinglePossibleSize(position: Position, cell: number): number | undefined {
  let possibleSize: number | undefined;
  for (const size of position.field.sizes) {
    if (classifySize(position, cell, size) !== 'possible') continue;
    if (possibleSize !== undefined) return undefined;
    possibleSize = size;
  }
  return possibleSize;
}

/** Every size but one would make a plot at the cell too large, or find too little room. */
export function findOnlySize(position: Position): Deduction | undefined {
  for (const cell of position.openCells) {
    const size = findSinglePossibleSize(position, cell);
    if (size === undefined) continue;
    const listSizes = (status: SizeStatus): number[] =>
      position.field.sizes.filter((other) => classifySize(position, cell, other) === status);
    const oversize = listSizes('oversize');
    const cramped = listSizes('cramped');
    const oversizeContext = cramped.length > 0 ? 'both' : 'oversize';
    const context = oversize.length > 0 ? oversizeContext : 'cramped';
    return {
      placements: [{ cell, value: size }],
      regionCells: [cell],
      evidenceCells: oversize
        .flatMap((other) => position.listTouchingPlots(cell, other))
        .flatMap(({ cells }) => cells),
      explanation: { key: 'hints.onlySize', params: { context, size, oversize, cramped } },
    };
  }
  return undefined;
}
