import { createRange, splitIntoRows } from '../../engine/arrays';
import { createNeighborTable, type GridSize } from '../../engine/grid';
import { EMPTY } from '../../engine/model';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { addToLord } from '../lords';
import { fillValueGroups, removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { hasSharedEnd, listCourts, listLines, type Arrow, type SuccessorGivens } from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [18, 18], difficulty: [1, 1] },
  2: { size: [36, 36], difficulty: [2, 2] },
  3: { size: [36, 36], difficulty: [3, 3] },
  4: { size: [81, 81], difficulty: [3, 4] },
};

interface TierSettings extends GridSize {
  readonly arrowCount: number;
  readonly minimumGivenCount: number;
}

const TIER_SETTINGS: Record<Tier, TierSettings> = {
  1: { rowCount: 3, columnCount: 6, arrowCount: 6, minimumGivenCount: 8 },
  2: { rowCount: 6, columnCount: 6, arrowCount: 13, minimumGivenCount: 11 },
  3: { rowCount: 6, columnCount: 6, arrowCount: 13, minimumGivenCount: 0 },
  4: { rowCount: 9, columnCount: 9, arrowCount: 22, minimumGivenCount: 0 },
};

/** Returns the successor pairs of `lords` in random order, without branches. */
function listArrows(random: Random, size: GridSize, lords: readonly number[]): Arrow[] {
  const successorPairs = createNeighborTable(size).flatMap((neighbors, from) =>
    neighbors
      .filter((to) => lords[to] === addToLord(lords[from], 1))
      .map((to): Arrow => [from, to]),
  );
  const arrows: Arrow[] = [];
  for (const arrow of random.shuffleItems(successorPairs)) {
    if (!hasSharedEnd(arrows, arrow)) arrows.push(arrow);
  }
  return arrows;
}

function createGivens(random: Random, tier: Tier): SuccessorGivens | undefined {
  const { arrowCount, minimumGivenCount, ...size } = TIER_SETTINGS[tier];
  const cellCount = size.rowCount * size.columnCount;
  const lords = fillValueGroups(random, cellCount, [...listCourts(size), ...listLines(size)]);
  const arrows = listArrows(random, size, lords).slice(0, arrowCount);
  if (arrows.length < arrowCount) return undefined;
  arrows.sort(([left], [right]) => left - right);

  const maskLords = (cells: readonly number[], blank: number): number[] =>
    lords.map((lord, cell) => (cells.includes(cell) ? lord : blank));
  const model = logic.createModel({ grid: splitIntoRows(lords, size.columnCount), arrows });
  const techniques = model.createTechniques();
  const givenCells = removeRedundantClues(
    random.shuffleItems(createRange(cellCount)),
    (cells) =>
      solveByDeduction(
        { ...model, givenValues: maskLords(cells, EMPTY), createTechniques: () => techniques },
        TIER_DEFINITIONS[tier].difficulty[1],
      ).isSolved,
    minimumGivenCount,
  );
  return { grid: splitIntoRows(maskLords(givenCells, 0), size.columnCount), arrows };
}

export const generator: PuzzleGenerator<SuccessorGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: ({ grid }) => grid.flat().length,
  createGivens,
};
