import { getModulo } from '../../calendar/modulo';
import { getTzolkinDate, TZOLKIN_LENGTH } from '../../calendar/tzolkin';
import { createNeighborTable } from '../../engine/grid';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { createHamiltonianPath } from '../generation/hamiltonianPaths';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import type { PathClue, PathGivens } from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [5, 5], difficulty: [1, 1] },
  2: { size: [6, 6], difficulty: [2, 2] },
  3: { size: [6, 6], difficulty: [3, 3] },
  4: { size: [7, 7], difficulty: [3, 4] },
};

interface ClueSettings {
  /** How many squares after `start` show their full date. */
  readonly openingCount: number;
  /** The fewest other clues. */
  readonly minimumCount: number;
  /** The probability that one of those shows both its number and its sign. */
  readonly fullDateShare: number;
}

const CLUE_SETTINGS: Record<Tier, ClueSettings> = {
  1: { openingCount: 1, minimumCount: 8, fullDateShare: 0.55 },
  2: { openingCount: 0, minimumCount: 9, fullDateShare: 0.3 },
  3: { openingCount: 0, minimumCount: 6, fullDateShare: 0.3 },
  4: { openingCount: 0, minimumCount: 8, fullDateShare: 0.4 },
};

/** The share of squares that get a clue before the redundant ones are removed. */
const INITIAL_CLUE_SHARE = 0.48;

function createClue(
  random: Random,
  fullDateShare: number,
  square: number,
  dayIndex: number,
): PathClue {
  const { number, signIndex } = getTzolkinDate(dayIndex);
  if (random.getBoolean(fullDateShare)) return [square, number, signIndex];
  return random.getBoolean() ? [square, number, null] : [square, 0, signIndex];
}

/** Returns the `firstDay` of a board of `tier` whose path ends on the dayIndex `lastDay`. */
export function getFirstDay(tier: Tier, lastDay: number): number {
  const [size] = TIER_DEFINITIONS[tier].size;
  return getModulo(lastDay - (size * size - 1), TZOLKIN_LENGTH);
}

/** Makes one attempt at a board whose path starts on the dayIndex `firstDay`. */
export function createGivensForFirstDay(
  random: Random,
  tier: Tier,
  firstDay: number,
): PathGivens | undefined {
  const {
    size: [size],
    difficulty,
  } = TIER_DEFINITIONS[tier];
  const { openingCount, minimumCount, fullDateShare } = CLUE_SETTINGS[tier];
  const path = createHamiltonianPath(
    random,
    createNeighborTable({ rowCount: size, columnCount: size }),
  );
  const openingClues = path
    .slice(1, 1 + openingCount)
    .map((square, index) => createClue(random, 1, square, firstDay + 1 + index));
  const buildGivens = (clues: readonly PathClue[]): PathGivens => ({
    size,
    firstDay,
    start: path[0],
    end: path[path.length - 1],
    clues: [...openingClues, ...clues].sort(([left], [right]) => left - right),
  });
  const isSolvable = (clues: readonly PathClue[]): boolean =>
    solveByDeduction(logic.createModel(buildGivens(clues)), difficulty[1]).isSolved;

  const innerClues = path
    .map((square, step) => createClue(random, fullDateShare, square, firstDay + step))
    .slice(1, -1);
  const clues = random
    .shuffleItems(innerClues.slice(openingClues.length))
    .slice(0, Math.round(INITIAL_CLUE_SHARE * path.length));
  if (!isSolvable(clues)) return undefined;
  return buildGivens(removeRedundantClues(clues, isSolvable, minimumCount));
}

export const generator: PuzzleGenerator<PathGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.size,
  createGivens: (random, tier) =>
    createGivensForFirstDay(random, tier, random.getInteger(0, TZOLKIN_LENGTH - 1)),
};
