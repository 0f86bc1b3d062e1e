import {
  createFilledArray,
  createRange,
  getSortedUnique,
  getSum,
  splitIntoRows,
} from '../../engine/arrays';
import { findReachableNodes } from '../../engine/graph';
import type { Random } from '../../engine/random';
import type { PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { createMask, DIGITS, getSupportedMask, listMaskDigits } from './combinations';
import { DIRECTIONS, listSegments, type Grid, type KakuroGivens, type Segment } from './givens';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [3, 4], difficulty: [1, 1] },
  2: { size: [5, 5], difficulty: [2, 2] },
  3: { size: [6, 6], difficulty: [3, 3] },
  4: { size: [7, 7], difficulty: [4, 4] },
};

/** The range of the number of blocks, by the side of the grid. */
const BLOCK_COUNTS: Record<number, readonly [min: number, max: number]> = {
  3: [2, 2],
  4: [4, 6],
  5: [5, 8],
  6: [10, 12],
  7: [15, 18],
};

const MAX_RUN_LENGTH = 5;
const SEARCH_STEP_LIMIT = 1500;
const ALL_DIGITS_MASK = createMask(DIGITS);

function getPeerCells(segments: readonly Segment[], cell: number): number[] {
  return segments.flatMap(({ cells }) => (cells.includes(cell) ? cells : []));
}

function isConnected(segments: readonly Segment[]): boolean {
  const reachedCells = findReachableNodes([0], (cell) => getPeerCells(segments, cell));
  return segments.every(({ cells }) => reachedCells.includes(cells[0]));
}

function isValidGrid(grid: Grid): boolean {
  const segments = listSegments(grid);
  return (
    [grid[0], grid.map((row) => row[0])].every((edge) => edge.includes(0)) &&
    segments.every(({ cells }) => cells.length >= 2 && cells.length <= MAX_RUN_LENGTH) &&
    isConnected(segments)
  );
}

/** Adds pairs of blocks in point symmetry, skipping those that would isolate a cell. */
function createGrid(random: Random, size: number): (number | null)[][] {
  const blockCount = random.getInteger(...BLOCK_COUNTS[size]);
  let squares = createFilledArray<number | null>(size * size, 0);
  for (const index of random.shuffleItems(createRange(size * size))) {
    if (squares.filter((square) => square === null).length >= blockCount) break;
    const nextSquares = [...squares];
    nextSquares[index] = nextSquares[size * size - 1 - index] = null;
    const segments = listSegments(splitIntoRows(nextSquares, size));
    if (segments.every(({ cells }) => cells.length >= 2)) squares = nextSquares;
  }
  const grid = splitIntoRows(squares, size);
  const hasEnoughBlocks = squares.filter((square) => square === null).length >= blockCount;
  return hasEnoughBlocks && isValidGrid(grid) ? grid : createGrid(random, size);
}

function getTotal({ cells }: Segment, digits: readonly number[]): number {
  return getSum(cells.map((cell) => digits[cell]));
}

/** Returns the candidate mask of each cell after a quick propagation of the totals of `digits`. */
function propagateTotals(segments: readonly Segment[], digits: readonly number[]): number[] {
  const totals = segments.map((segment) => getTotal(segment, digits));
  const masks = digits.map(() => ALL_DIGITS_MASK);
  const isSingle = (mask: number): boolean => (mask & (mask - 1)) === 0;
  for (let hasChanged = true; hasChanged;) {
    hasChanged = false;
    segments.forEach(({ cells }, index) => {
      const cellMasks = cells.map((cell) => masks[cell]);
      const usedMask = cellMasks.reduce(
        (union, mask) => (isSingle(mask) ? union | mask : union),
        0,
      );
      const allowedMask = getSupportedMask(cellMasks, totals[index]) & ~usedMask;
      for (const cell of cells) {
        if (isSingle(masks[cell]) || (masks[cell] & allowedMask) === masks[cell]) continue;
        masks[cell] &= allowedMask;
        hasChanged = true;
      }
    });
  }
  return masks;
}

/**
 * Random digits almost never have a unique solution. This changes one digit at a time, and keeps
 * the change unless it leaves more candidates open.
 */
function searchDigits(random: Random, segments: readonly Segment[]): number[] | undefined {
  const cells = getSortedUnique(segments.flatMap((segment) => segment.cells));
  const peers = cells.map((cell) => getPeerCells(segments, cell));
  const digits = cells.map(() => 0);
  function changeDigit(cell: number): void {
    const freeDigits = DIGITS.filter((digit) =>
      peers[cell].every((peer) => digits[peer] !== digit),
    );
    if (freeDigits.length > 0) digits[cell] = random.pickItem(freeDigits);
  }
  const countExtraCandidates = (): number =>
    getSum(propagateTotals(segments, digits).map((mask) => listMaskDigits(mask).length - 1));

  cells.forEach(changeDigit);
  let extraCount = countExtraCandidates();
  for (let step = 0; step < SEARCH_STEP_LIMIT && extraCount > 0; step++) {
    const cell = random.pickItem(cells);
    const previousDigit = digits[cell];
    changeDigit(cell);
    const nextCount = countExtraCandidates();
    if (nextCount <= extraCount + (random.getBoolean(0.1) ? 3 : 0)) extraCount = nextCount;
    else digits[cell] = previousDigit;
  }
  return extraCount === 0 ? digits : undefined;
}

function createGivens(random: Random, tier: Tier): KakuroGivens | undefined {
  const grid = createGrid(random, random.getInteger(...TIER_DEFINITIONS[tier].size));
  const segments = listSegments(grid);
  const digits = searchDigits(random, segments);
  if (!digits) return undefined;
  const [across, down] = DIRECTIONS.map((direction) =>
    segments
      .filter((segment) => segment.direction === direction)
      .map((segment) => getTotal(segment, digits)),
  );
  return { grid, across, down };
}

export const generator: PuzzleGenerator<KakuroGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.grid.length,
  createGivens,
};
