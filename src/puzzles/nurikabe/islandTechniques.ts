import { getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { EMPTY, type Deduction } from '../../engine/model';
import { CASE_LIMIT } from '../../engine/techniques/assignments';
import { findBottleneck, listCommonCells } from '../../engine/techniques/regionGrowth';
import { ROCK, WATER } from './givens';
import {
  createPlacements,
  listLooseRocks,
  listOpenBorder,
  type Island,
  type Position,
} from './position';

type Shapes = readonly (readonly number[])[];

function createIslandDeduction(
  island: Island,
  cells: readonly number[],
  value: number,
  { key, params }: Message,
): Deduction {
  return {
    placements: createPlacements(cells, value),
    regionCells: island.cells,
    evidenceCells: island.cells,
    explanation: { key, params: { size: island.targetSize, count: cells.length, ...params } },
  };
}

export function findIslandComplete({ islands }: Position): Deduction | undefined {
  const island = islands.find(({ missingCount, exits }) => missingCount === 0 && exits.length > 0);
  if (!island) return undefined;
  const key = island.targetSize === 1 ? 'hints.singleIslandComplete' : 'hints.islandComplete';
  return createIslandDeduction(island, island.exits, WATER, { key });
}

export function findSeparation({ islands, sharedCells }: Position): Deduction | undefined {
  if (sharedCells.length === 0) return undefined;
  const [first, second] = islands.filter(({ exits }) => exits.includes(sharedCells[0]));
  const cells = listCommonCells([first.exits, second.exits]);
  const islandCells = [...first.cells, ...second.cells];
  return {
    placements: createPlacements(cells, WATER),
    regionCells: islandCells,
    evidenceCells: islandCells,
    explanation: {
      key: 'hints.separation',
      params: { size: first.targetSize, otherSize: second.targetSize, count: cells.length },
    },
  };
}

export function findIslandExit(position: Position): Deduction | undefined {
  const island = position.unfinishedIslands.find(({ exits }) => exits.length === 1);
  if (island) {
    return createIslandDeduction(island, island.exits, ROCK, {
      key: 'hints.islandExit',
      params: { currentSize: island.cells.length },
    });
  }
  for (const cells of listLooseRocks(position)) {
    const exits = listOpenBorder(position, cells);
    if (exits.length !== 1) continue;
    return {
      placements: createPlacements(exits, ROCK),
      regionCells: cells,
      evidenceCells: cells,
      explanation: {
        key: 'hints.looseRockExit',
        params: getPositionParams(position.cenote.size, exits[0]),
      },
    };
  }
  return undefined;
}

/** An island that lacks one cell and has two exits touches the cell between them either way. */
export function findFork(position: Position): Deduction | undefined {
  for (const island of position.unfinishedIslands) {
    if (island.missingCount !== 1 || island.exits.length !== 2) continue;
    const cells = listCommonCells(island.exits.map((exit) => listOpenBorder(position, [exit])));
    if (cells.length === 0) continue;
    return {
      ...createIslandDeduction(island, cells, WATER, { key: 'hints.fork' }),
      regionCells: island.exits,
    };
  }
  return undefined;
}

export function findIslandBottleneck(position: Position): Deduction | undefined {
  for (const island of position.unfinishedIslands) {
    const bottleneck = findBottleneck(position.cenote.floodFill, island);
    if (!bottleneck) continue;
    // Any other open cell beside the room is closed because it touches another island.
    const isEnclosed = listOpenBorder(position, bottleneck.room).length === 1;
    return {
      ...createIslandDeduction(island, [bottleneck.cell], ROCK, {
        key: 'hints.bottleneck',
        params: { roomSize: bottleneck.room.length, context: isEnclosed ? 'enclosed' : 'islands' },
      }),
      regionCells: bottleneck.room,
    };
  }
  return undefined;
}

/** Places the cells that all of `shapes` cover, or else those that all of them touch. */
function findCommonCells(
  position: Position,
  island: Island,
  shapes: Shapes,
  key: string,
): Deduction | undefined {
  if (shapes.length === 0 || shapes.length > CASE_LIMIT) return undefined;
  const coveredCells = listCommonCells(shapes).filter((cell) => position.values[cell] === EMPTY);
  const isRock = coveredCells.length > 0;
  const cells = isRock
    ? coveredCells
    : listCommonCells(shapes.map((shape) => listOpenBorder(position, shape)));
  if (cells.length === 0) return undefined;
  const severalShapesContext = isRock ? 'rock' : 'water';
  const context = shapes.length === 1 ? 'single' : severalShapesContext;
  return {
    ...createIslandDeduction(island, cells, isRock ? ROCK : WATER, {
      key,
      params: { context, shapeCount: shapes.length },
    }),
    regionCells: [...new Set(shapes.flat())],
  };
}

export function findIslandShapes(position: Position): Deduction | undefined {
  for (const island of position.unfinishedIslands) {
    const shapes = position.getShapes(island) ?? [];
    const deduction = findCommonCells(position, island, shapes, 'hints.islandShapes');
    if (deduction) return deduction;
  }
  return undefined;
}

/** If one island alone can reach `cells`, of which one must be rock, its shape includes one. */
function findOnlyReachingIsland(
  position: Position,
  cells: readonly number[],
  key: string,
): Deduction | undefined {
  const reachingIslands = position.getReachingIslands();
  const [island, ...others] = cells.flatMap((cell) => reachingIslands[cell]);
  if (!island || others.some((other) => other !== island)) return undefined;
  const shapes = (position.getShapes(island) ?? []).filter((shape) =>
    cells.some((cell) => shape.includes(cell)),
  );
  const deduction = findCommonCells(position, island, shapes, key);
  return deduction && { ...deduction, regionCells: cells };
}

export function findOnlyIsland(position: Position): Deduction | undefined {
  for (const cells of listLooseRocks(position)) {
    const deduction = findOnlyReachingIsland(position, cells, 'hints.onlyIsland');
    if (deduction) return deduction;
  }
  return undefined;
}

export function findPoolThreat(position: Position): Deduction | undefined {
  for (const block of position.cenote.blocks) {
    if (block.some((cell) => position.values[cell] === ROCK)) continue;
    const deduction = findOnlyReachingIsland(position, block, 'hints.poolThreat');
    if (deduction) return deduction;
  }
  return undefined;
}
