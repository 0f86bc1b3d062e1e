import { createFilledArray, createRange, splitIntoRows } from '../../engine/arrays';
import { createNeighborTable, getRowIndex, type GridSize } from '../../engine/grid';
import type { Random } from '../../engine/random';
import { countLineCells } from '../lineCounts';
import type { PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { createBasinMap, type AquariumGivens } from './givens';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [5, 5], difficulty: [1, 1] },
  2: { size: [6, 6], difficulty: [2, 2] },
  3: { size: [7, 8], difficulty: [3, 3] },
  4: { size: [9, 9], difficulty: [4, 4] },
};

/** Smaller basins constrain a line less, which makes a board harder. */
const MEAN_BASIN_AREAS: Record<Tier, number> = { 1: 4.2, 2: 4, 3: 3.8, 4: 3.8 };

const UNASSIGNED = -1;
const MIN_WATER_SHARE = 0.4;
const MAX_WATER_SHARE = 0.65;

/** Grows `basinCount` basins from random cells, one cell per basin in each round. */
function growBasins(random: Random, size: GridSize, basinCount: number): number[] {
  const neighborTable = createNeighborTable(size);
  const labels = createFilledArray(neighborTable.length, UNASSIGNED);
  const basins = random
    .shuffleItems(createRange(labels.length))
    .slice(0, basinCount)
    .map((cell) => [cell]);
  basins.forEach(([cell], label) => (labels[cell] = label));
  while (labels.includes(UNASSIGNED)) {
    basins.forEach((cells, label) => {
      const freeCells = cells
        .flatMap((cell) => neighborTable[cell])
        .filter((cell) => labels[cell] === UNASSIGNED);
      if (freeCells.length === 0) return;
      const cell = random.pickItem(freeCells);
      labels[cell] = label;
      cells.push(cell);
    });
  }
  return labels;
}

function createGivens(random: Random, tier: Tier): AquariumGivens | undefined {
  const side = random.getInteger(...TIER_DEFINITIONS[tier].size);
  const size = { rowCount: side, columnCount: side };
  const cellCount = side * side;
  const labels = growBasins(random, size, Math.round(cellCount / MEAN_BASIN_AREAS[tier]));
  const basins = splitIntoRows(labels, side);
  const wetCells = createBasinMap({ basins }).basins.flatMap((cells) => {
    const rows = cells.map((cell) => getRowIndex(size, cell));
    const surfaceRow = random.getInteger(rows[0], rows[rows.length - 1] + 1);
    return cells.filter((_, index) => rows[index] >= surfaceRow);
  });
  const counts = countLineCells(size, wetCells);
  const waterShare = wetCells.length / cellCount;
  const hasTrivialLine = [...counts.rowCounts, ...counts.columnCounts].some(
    (total) => total === 0 || total === side,
  );
  if (waterShare < MIN_WATER_SHARE || waterShare > MAX_WATER_SHARE) return undefined;
  return tier > 1 && hasTrivialLine ? undefined : { basins, ...counts };
}

export const generator: PuzzleGenerator<AquariumGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.basins.length,
  createGivens,
};
