import { findCutNodes } from '../../engine/graph';
import { getPositionParams } from '../../engine/grid';
import { EMPTY, type Deduction } from '../../engine/model';
import { ROCK, WATER } from './givens';
import { createPlacements, listGroups, listOpenBorder, type Position } from './position';

export function findNoPool({ cenote, values }: Position): Deduction | undefined {
  for (const block of cenote.blocks) {
    const cell = block.find((other) => values[other] !== WATER);
    if (cell === undefined || values[cell] !== EMPTY) continue;
    const waterCells = block.filter((other) => values[other] === WATER);
    if (waterCells.length < block.length - 1) continue;
    return {
      placements: createPlacements([cell], ROCK),
      regionCells: block,
      evidenceCells: waterCells,
      explanation: { key: 'hints.noPool', params: getPositionParams(cenote.size, cell) },
    };
  }
  return undefined;
}

export function findWaterExit(position: Position): Deduction | undefined {
  for (const cells of listGroups(position, WATER)) {
    if (cells.length >= position.cenote.waterCount) continue;
    const exits = listOpenBorder(position, cells);
    if (exits.length !== 1) continue;
    return {
      placements: createPlacements(exits, WATER),
      regionCells: cells,
      evidenceCells: cells,
      explanation: {
        key: 'hints.waterExit',
        params: getPositionParams(position.cenote.size, exits[0]),
      },
    };
  }
  return undefined;
}

/** An open cell that lies on every route between two bodies of water is water. */
export function findCutCell({ cenote, values }: Position): Deduction | undefined {
  const waterCells = cenote.cells.filter((cell) => values[cell] === WATER);
  if (waterCells.length === 0) return undefined;
  const cutNode = findCutNodes(waterCells[0], (cell) =>
    cenote.neighborTable[cell].filter((neighbor) => values[neighbor] !== ROCK),
  ).find(
    ({ node, separatedNodes }) =>
      values[node] === EMPTY && separatedNodes.some((cell) => values[cell] === WATER),
  );
  if (!cutNode) return undefined;
  const separatedWater = waterCells.filter((cell) => cutNode.separatedNodes.includes(cell));
  const otherWater = waterCells.filter((cell) => !separatedWater.includes(cell));
  const smallerWater = separatedWater.length <= otherWater.length ? separatedWater : otherWater;
  return {
    placements: createPlacements([cutNode.node], WATER),
    regionCells: smallerWater,
    evidenceCells: smallerWater,
    explanation: { key: 'hints.cutCell', params: getPositionParams(cenote.size, cutNode.node) },
  };
}

/** Open cells that no island can take are water. One connected patch is placed at a time. */
export function findUnreachable(position: Position): Deduction | undefined {
  const { cenote, values, unfinishedIslands } = position;
  const reachingIslands = position.getReachingIslands();
  const isUnreachable = (cell: number): boolean =>
    values[cell] === EMPTY && reachingIslands[cell].length === 0;
  const firstCell = cenote.cells.find(isUnreachable);
  if (firstCell === undefined) return undefined;
  const cells = cenote.floodFill([firstCell], isUnreachable);
  return {
    placements: createPlacements(cells, WATER),
    regionCells: cells,
    explanation: {
      key: unfinishedIslands.length > 0 ? 'hints.unreachable' : 'hints.allIslandsComplete',
      params: { count: cells.length },
    },
  };
}
