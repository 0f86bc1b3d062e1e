import { createFilledArray, splitIntoRows } from '../../engine/arrays';
import { createNeighborTable } from '../../engine/grid';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { createHamiltonianPath } from '../generation/hamiltonianPaths';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { addToStation, GAP, listLineGroups, STATION_COUNT, type LabyrinthGivens } from './givens';
import { logic } from './logic';

// No path through a 5 by 5 grid has a valid filling, so the smallest board is 6 by 6.
const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [6, 6], difficulty: [1, 1] },
  2: { size: [6, 6], difficulty: [2, 2] },
  3: { size: [6, 6], difficulty: [3, 3] },
  4: { size: [7, 7], difficulty: [3, 3] },
};

const MINIMUM_GIVEN_COUNTS: Record<Tier, number> = { 1: 12, 2: 7, 3: 4, 4: 6 };

/** Returns the value of every square in a random valid filling of `channel`, if it has one. */
function fillChannel(
  random: Random,
  channel: readonly number[],
  size: number,
): number[] | undefined {
  const values = createFilledArray(channel.length, GAP);
  const remainingCounts = listLineGroups(size).map(() => [
    size - STATION_COUNT,
    ...createFilledArray(STATION_COUNT, 1),
  ]);
  const prefersGap = channel.map(() => random.getBoolean(1 - STATION_COUNT / size));

  function fillFrom(index: number, dueStation: number): boolean {
    if (index === channel.length) return true;
    const square = channel[index];
    const rowCounts = remainingCounts[Math.floor(square / size)];
    const columnCounts = remainingCounts[size + (square % size)];
    for (const value of prefersGap[index] ? [GAP, dueStation] : [dueStation, GAP]) {
      if (rowCounts[value] === 0 || columnCounts[value] === 0) continue;
      rowCounts[value]--;
      columnCounts[value]--;
      values[square] = value;
      if (fillFrom(index + 1, value === GAP ? dueStation : addToStation(value, 1))) return true;
      rowCounts[value]++;
      columnCounts[value]++;
    }
    return false;
  }

  return fillFrom(0, 1) ? values : undefined;
}

function createGivens(random: Random, tier: Tier): LabyrinthGivens | undefined {
  const {
    size: [size],
    difficulty,
  } = TIER_DEFINITIONS[tier];
  const neighbors = createNeighborTable({ rowCount: size, columnCount: size });
  const channel = createHamiltonianPath(random, neighbors);
  const startsOnBorder = neighbors[channel[0]].length < 4;
  const values = startsOnBorder ? fillChannel(random, channel, size) : undefined;
  if (!values) return undefined;
  const buildGivens = (squares: readonly number[]): LabyrinthGivens => ({
    grid: splitIntoRows(
      values.map((value, square) => (squares.includes(square) ? value : 0)),
      size,
    ),
    channel,
  });
  const isSolvable = (squares: readonly number[]): boolean =>
    solveByDeduction(logic.createModel(buildGivens(squares)), difficulty[1]).isSolved;
  const stationSquares = random.shuffleItems(channel.filter((square) => values[square] !== GAP));
  return buildGivens(removeRedundantClues(stationSquares, isSolvable, MINIMUM_GIVEN_COUNTS[tier]));
}

export const generator: PuzzleGenerator<LabyrinthGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: ({ grid }) => grid.length,
  createGivens,
};
