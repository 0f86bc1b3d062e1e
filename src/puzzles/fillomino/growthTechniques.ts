import type { Message } from '../../engine/message';
import { EMPTY, type Deduction } from '../../engine/model';
import { CASE_LIMIT } from '../../engine/techniques/assignments';
import {
  findBottleneck,
  listBorderCells,
  listCommonCells,
  listCompletions,
} from '../../engine/techniques/regionGrowth';
import type { Position, UnfinishedPlot } from './position';

/** The shapes of a plot are listed only if it lacks at most this many cells. */
const MAX_MISSING_COUNT = 4;

function createGrowth(plot: UnfinishedPlot, cell: number, { key, params }: Message): Deduction {
  return {
    placements: [{ cell, value: plot.targetSize }],
    regionCells: plot.cells,
    evidenceCells: plot.cells,
    explanation: { key, params: { size: plot.targetSize, ...params } },
  };
}

export function findOnlyExit({ unfinishedPlots }: Position): Deduction | undefined {
  const plot = unfinishedPlots.find(({ exits }) => exits.length === 1);
  return (
    plot &&
    createGrowth(plot, plot.exits[0], {
      key: 'hints.onlyExit',
      params: { currentSize: plot.cells.length },
    })
  );
}

/** Every exit but one would merge the plot with others into one that is too large. */
export function findOversize(position: Position): Deduction | undefined {
  for (const plot of position.unfinishedPlots) {
    const exits = plot.exits.filter(plot.canEnter);
    const blockedExits = plot.exits.filter((cell) => !exits.includes(cell));
    if (exits.length !== 1 || blockedExits.length === 0) continue;
    const touchingPlots = blockedExits.flatMap((cell) =>
      position.listTouchingPlots(cell, plot.targetSize),
    );
    return {
      ...createGrowth(plot, exits[0], {
        key: 'hints.oversize',
        params: { count: blockedExits.length },
      }),
      regionCells: blockedExits,
      evidenceCells: [...new Set(touchingPlots)].flatMap(({ cells }) => cells),
    };
  }
  return undefined;
}

export function findPlotBottleneck(position: Position): Deduction | undefined {
  const { field, values, unfinishedPlots } = position;
  for (const plot of unfinishedPlots) {
    const bottleneck = findBottleneck(field.floodFill, plot);
    if (!bottleneck) continue;
    const { cell, room } = bottleneck;
    const exits = listBorderCells(field.neighborTable, room, (other) => values[other] === EMPTY);
    const params = { roomSize: room.length, context: exits.length > 1 ? 'oversize' : 'enclosed' };
    return { ...createGrowth(plot, cell, { key: 'hints.bottleneck', params }), regionCells: room };
  }
  return undefined;
}

function listShapes({ field }: Position, plot: UnfinishedPlot): number[][] {
  if (plot.targetSize - plot.cells.length > MAX_MISSING_COUNT) return [];
  return listCompletions(field.neighborTable, plot, CASE_LIMIT) ?? [];
}

function findCommonOpenCell({ values }: Position, shapes: readonly number[][]): number | undefined {
  return listCommonCells(shapes).find((cell) => values[cell] === EMPTY);
}

export function findPlotShapes(position: Position): Deduction | undefined {
  for (const plot of position.unfinishedPlots) {
    const shapes = listShapes(position, plot);
    const cell = findCommonOpenCell(position, shapes);
    if (cell === undefined) continue;
    return {
      ...createGrowth(plot, cell, { key: 'hints.plotShapes', params: { count: shapes.length } }),
      regionCells: [...new Set(shapes.flat())],
    };
  }
  return undefined;
}

/** Whether `competingPlot`, a plot of another size, keeps enough room beside `shape`. */
function hasRoomForPlot(
  { field }: Position,
  shape: readonly number[],
  competingPlot: UnfinishedPlot,
): boolean {
  const canEnter = (cell: number): boolean => !shape.includes(cell) && competingPlot.canEnter(cell);
  return (
    field.floodFill(competingPlot.cells, canEnter, competingPlot.targetSize).length ===
    competingPlot.targetSize
  );
}

/** Of the shapes that leave a neighbouring plot its room, all cover one cell. */
export function findCrowding(position: Position): Deduction | undefined {
  const { field, unfinishedPlots } = position;
  // A shape that avoids the first cells found for a plot cannot crowd it.
  const rooms = unfinishedPlots.map(({ cells, canEnter, targetSize }) =>
    field.floodFill(cells, canEnter, targetSize),
  );
  for (const plot of unfinishedPlots) {
    const shapes = listShapes(position, plot);
    const coveredCells = [...new Set(shapes.flat())];
    const competingPlots = unfinishedPlots.filter(
      ({ targetSize }, index) =>
        targetSize !== plot.targetSize && rooms[index].some((cell) => coveredCells.includes(cell)),
    );
    for (const competingPlot of competingPlots) {
      const remainingShapes = shapes.filter((shape) =>
        hasRoomForPlot(position, shape, competingPlot),
      );
      const cell = findCommonOpenCell(position, remainingShapes);
      if (cell === undefined) continue;
      const params = { otherSize: competingPlot.targetSize, shapeCount: shapes.length };
      return {
        ...createGrowth(plot, cell, { key: 'hints.crowding', params }),
        regionCells: coveredCells,
        evidenceCells: [...plot.cells, ...competingPlot.cells],
      };
    }
  }
  return undefined;
}
