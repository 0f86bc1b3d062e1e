import { createRange, splitIntoRows } from '../../engine/arrays';
import { createNeighborTable } from '../../engine/grid';
import type { Random } from '../../engine/random';
import { countLineCells } from '../lineCounts';
import type { PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { listTouchingCells, type TentsGivens } from './givens';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [5, 5], difficulty: [1, 1] },
  2: { size: [6, 7], difficulty: [2, 2] },
  3: { size: [8, 8], difficulty: [3, 3] },
  4: { size: [9, 9], difficulty: [4, 4] },
};

/** A line without altars is crossed out at a glance, so the upper tiers have few. */
const MAX_ZERO_LINE_COUNTS: Record<Tier, number> = { 1: 4, 2: 3, 3: 1, 4: 1 };

const CELLS_PER_PAIR = 5;

function createGivens(random: Random, tier: Tier): TentsGivens | undefined {
  const side = random.getInteger(...TIER_DEFINITIONS[tier].size);
  const size = { rowCount: side, columnCount: side };
  const cells = createRange(side * side);
  const pairCount = Math.floor(cells.length / CELLS_PER_PAIR);
  const neighborTable = createNeighborTable(size);
  const altarCells: number[] = [];
  const stelaCells: number[] = [];
  for (const cell of random.shuffleItems(cells)) {
    if (altarCells.length === pairCount) break;
    const touchesAltar = listTouchingCells(size, cell).some((other) => altarCells.includes(other));
    const freeNeighbors = neighborTable[cell].filter((other) => !stelaCells.includes(other));
    if (touchesAltar || stelaCells.includes(cell) || freeNeighbors.length === 0) continue;
    altarCells.push(cell);
    stelaCells.push(random.pickItem(freeNeighbors));
  }
  const counts = countLineCells(size, altarCells);
  const zeroLines = [...counts.rowCounts, ...counts.columnCounts].filter((total) => total === 0);
  if (altarCells.length < pairCount - 1 || zeroLines.length > MAX_ZERO_LINE_COUNTS[tier]) {
    return undefined;
  }
  const flags = cells.map((cell) => Number(stelaCells.includes(cell)));
  return { stelae: splitIntoRows(flags, side), ...counts };
}

export const generator: PuzzleGenerator<TentsGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.stelae.length,
  createGivens,
};
