import { createRange, getSortedUnique, listCombinations } from '../../engine/arrays';
import { findComponents } from '../../engine/graph';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { hasShortHints } from '../generation/hintLength';
import type { PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { DIGIT_COUNT } from '../stela/digits';
import {
  arePositionsAdjacent,
  getColumn,
  getMidpointKey,
  getRow,
  MAP_SIDE,
  MAX_DISTANCE_TUNS,
  POSITION_COUNT,
  type DateGraphGivens,
  type Link,
} from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [5, 5], difficulty: [1, 2] },
  2: { size: [6, 7], difficulty: [2, 2] },
  3: { size: [7, 8], difficulty: [3, 3] },
  4: { size: [9, 9], difficulty: [3, 4] },
};

const GIVEN_COUNTS: Record<Tier, number> = { 1: 1, 2: 0, 3: 0, 4: 0 };

/** The probability that a board may have one long hint, which `tilePair` needs. */
const LONG_HINT_PROBABILITIES: Record<Tier, number> = { 1: 0, 2: 0, 3: 0, 4: 0.12 };

/** The share of the links that a tier tries to simplify. */
const SIMPLIFIED_SHARES: Record<Tier, number> = { 1: 0.6, 2: 0.8, 3: 1, 4: 1 };

function isConnected(monumentCount: number, links: readonly Link[]): boolean {
  const getNeighbors = (cell: number): number[] =>
    links.flatMap(({ from, to }) => (from === cell ? to : to === cell ? from : []));
  return findComponents(createRange(monumentCount), getNeighbors).length === 1;
}

/** Returns links with both a distance and a direction. Of two crossing diagonals it keeps one. */
function createFullLinks(random: Random, positions: number[], solution: number[]): Link[] {
  const linksByMidpoint = new Map<string, Link>();
  for (const pair of random.shuffleItems(listCombinations(createRange(positions.length), 2))) {
    const [from, to] = pair.sort((left, right) => solution[left] - solution[right]);
    if (!arePositionsAdjacent(positions[from], positions[to])) continue;
    const link = { from, to, tuns: solution[to] - solution[from], isDirected: true };
    linksByMidpoint.set(getMidpointKey(positions[from], positions[to]), link);
  }
  return [...linksByMidpoint.values()];
}

/** Orders the ends by index, so that the givens do not reveal the later one. */
function removeDirection({ from, to, tuns }: Link): Link {
  return { from: Math.min(from, to), to: Math.max(from, to), tuns, isDirected: false };
}

function createGivens(random: Random, tier: Tier): DateGraphGivens | undefined {
  const { size, difficulty } = TIER_DEFINITIONS[tier];
  const monumentCount = random.getInteger(...size);
  const pickSome = (items: number[]): number[] =>
    random.shuffleItems(items).slice(0, monumentCount);
  const positions = getSortedUnique(pickSome(createRange(POSITION_COUNT)));
  const spansMap = [getRow, getColumn].every(
    (getLine) => new Set(positions.map(getLine)).size === MAP_SIDE,
  );
  const firstTun = random.getInteger(0, DIGIT_COUNT - 1 - MAX_DISTANCE_TUNS);
  const solution = pickSome(createRange(MAX_DISTANCE_TUNS + 1, firstTun));
  const givenCells = pickSome(createRange(monumentCount)).slice(0, GIVEN_COUNTS[tier]);
  const board = {
    katun: random.getInteger(8, DIGIT_COUNT - 1),
    positions,
    tuns: solution.map((tun, cell) => (givenCells.includes(cell) ? tun : null)),
    tray: getSortedUnique(solution.filter((_, cell) => !givenCells.includes(cell))),
  };
  const maxLongHintCount = random.getBoolean(LONG_HINT_PROBABILITIES[tier]) ? 1 : 0;

  function hasShortSolution(links: Link[]): boolean {
    if (!isConnected(monumentCount, links)) return false;
    const model = logic.createModel({ ...board, links });
    return (
      solveByDeduction(model, difficulty[1]).isSolved &&
      hasShortHints(model, tier, maxLongHintCount)
    );
  }

  const fullLinks = createFullLinks(random, positions, solution);
  if (!spansMap || !hasShortSolution(fullLinks)) return undefined;
  let links = fullLinks;
  for (const link of fullLinks.slice(0, Math.round(fullLinks.length * SIMPLIFIED_SHARES[tier]))) {
    const otherLinks = links.filter((other) => other !== link);
    const weakerLinks = random.shuffleItems([removeDirection(link), { ...link, tuns: null }]);
    const alternatives = weakerLinks.map((weakerLink) => [...otherLinks, weakerLink]);
    // A link beyond one per monument can go altogether; the rest keep a loop on the map.
    if (links.length > monumentCount + 1 && random.getBoolean(0.7))
      alternatives.unshift(otherLinks);
    links = alternatives.find(hasShortSolution) ?? links;
  }
  return { ...board, links };
}

export const generator: PuzzleGenerator<DateGraphGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.positions.length,
  createGivens,
};
