import { createRange, splitIntoRows } from '../../engine/arrays';
import { createGridGraph, findLink, type Link, type LinkGraph } from '../../engine/linkGraph';
import type { Random } from '../../engine/random';
import { PRESENT } from '../../engine/techniques/presence';
import { evaluateBottlenecks, type BoardEvaluation } from '../generation/boardEvaluation';
import { findZeroCostState } from '../generation/localSearch';
import type { PuzzleGenerator } from '../puzzleGenerator';
import type { AnswerToken, Tier } from '../puzzleType';
import { createDominoGrid, listNumeralPairs, type DominosaGivens } from './givens';
import { logic } from './logic';

/** The size of a board is its highest numeral. */
const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [3, 3], difficulty: [1, 1] },
  2: { size: [4, 4], difficulty: [2, 2] },
  3: { size: [5, 5], difficulty: [3, 3] },
  4: { size: [6, 6], difficulty: [3, 4] },
};

const BOTTLENECK_COUNTS: Record<Tier, number> = { 1: 1, 2: 2, 3: 2, 4: 3 };
const ROTATION_ATTEMPTS_PER_SQUARE = 30;
const ITERATION_LIMIT = 300;

/** The squares of each domino, in the order of `listNumeralPairs`, the low numeral first. */
type Tiling = readonly Link[];

/** Starts from parallel dominoes, and turns random pairs that form a 2 by 2 block. */
function createTiling(random: Random, graph: LinkGraph): Tiling {
  const { columnCount } = graph.size;
  const squares = createRange(graph.positions.length);
  const step = columnCount % 2 === 0 ? 1 : columnCount;
  const partners = squares.map((square) =>
    Math.floor(square / step) % 2 === 0 ? square + step : square - step,
  );
  for (let attempt = 0; attempt < ROTATION_ATTEMPTS_PER_SQUARE * squares.length; attempt++) {
    const [first, second] = random.pickItem(graph.links);
    const [firstPartner, secondPartner] = [partners[first], partners[second]];
    if (firstPartner === second || findLink(graph, firstPartner, secondPartner) === undefined)
      continue;
    partners[first] = second;
    partners[second] = first;
    partners[firstPartner] = secondPartner;
    partners[secondPartner] = firstPartner;
  }
  const links = graph.links.filter(([from, to]) => partners[from] === to);
  return random.shuffleItems(links).map((link) => orientRandomly(random, link));
}

function orientRandomly(random: Random, [from, to]: Link): Link {
  return random.getBoolean() ? [from, to] : [to, from];
}

/** Swaps a domino that lies where deduction stopped with any other, or turns it around. */
function mutateTiling(random: Random, tiling: Tiling, openSquares: readonly number[]): Tiling {
  const square = random.pickItem(openSquares.length > 0 ? openSquares : tiling.flat());
  const index = tiling.findIndex((link) => link.includes(square));
  const otherIndex = random.getInteger(0, tiling.length - 1);
  const nextTiling = [...tiling];
  nextTiling[index] = orientRandomly(random, tiling[otherIndex]);
  nextTiling[otherIndex] = orientRandomly(random, tiling[index]);
  return nextTiling;
}

function buildGivens(tiling: Tiling, maxNumeral: number): DominosaGivens {
  const numerals: number[] = [];
  listNumeralPairs(maxNumeral).forEach(([low, high], index) => {
    numerals[tiling[index][0]] = low;
    numerals[tiling[index][1]] = high;
  });
  return { grid: splitIntoRows(numerals, maxNumeral + 2) };
}

function createGivens(random: Random, tier: Tier): DominosaGivens | undefined {
  const definition = TIER_DEFINITIONS[tier];
  const maxNumeral = random.getInteger(...definition.size);
  const graph = createGridGraph({ rowCount: maxNumeral + 1, columnCount: maxNumeral + 2 });
  const tiling = findZeroCostState<Tiling, BoardEvaluation>({
    initialState: createTiling(random, graph),
    iterationLimit: ITERATION_LIMIT,
    mutateState: (state, { openCells }) =>
      mutateTiling(
        random,
        state,
        openCells.flatMap((link) => graph.links[link]),
      ),
    evaluateState: (state) =>
      evaluateBottlenecks(
        logic.createModel(buildGivens(state, maxNumeral)),
        definition.difficulty,
        BOTTLENECK_COUNTS[tier],
      ),
  });
  return tiling && buildGivens(tiling, maxNumeral);
}

/** A square's token is the numeral of its partner. */
function listAnswerTokens(givens: DominosaGivens, solution: readonly number[]): AnswerToken[] {
  const { links, numerals } = createDominoGrid(givens);
  return links
    .filter((_, link) => solution[link] === PRESENT)
    .flatMap(([from, to]) => [
      { value: numerals[to], clue: from },
      { value: numerals[from], clue: to },
    ]);
}

export const generator: PuzzleGenerator<DominosaGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => createDominoGrid(givens).maxNumeral,
  createGivens,
  listAnswerTokens,
};
