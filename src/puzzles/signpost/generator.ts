import { LORD_COUNT } from '../../calendar/longCount';
import { createRange } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import { findSolutions } from '../../engine/solutionCounter';
import { solveByDeduction } from '../../engine/solver';
import { createHamiltonianPath } from '../generation/hamiltonianPaths';
import { addToLord } from '../lords';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { ARROW_OFFSETS, listRay, NO_LORD, type SignpostGivens } from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [4, 4], difficulty: [2, 2] },
  2: { size: [5, 5], difficulty: [2, 2] },
  3: { size: [5, 5], difficulty: [3, 3] },
  4: { size: [6, 6], difficulty: [3, 3] },
};

const MINIMUM_LORD_COUNTS: Record<Tier, number> = { 1: 3, 2: 4, 3: 2, 4: 4 };

function createGivens(random: Random, tier: Tier): SignpostGivens | undefined {
  const {
    size: [size],
    difficulty,
  } = TIER_DEFINITIONS[tier];
  const rays = createRange(size * size).map((stone) =>
    ARROW_OFFSETS.map((_, arrow) => listRay(size, stone, arrow)),
  );
  const path = createHamiltonianPath(
    random,
    rays.map((stoneRays) => stoneRays.flat()),
  );
  const end = path[path.length - 1];
  const arrows = rays.map((stoneRays, stone) =>
    stone === end ? 0 : stoneRays.findIndex((ray) => ray.includes(path[path.indexOf(stone) + 1])),
  );
  const firstLord = random.getInteger(1, LORD_COUNT);
  const buildGivens = (clues: readonly number[]): SignpostGivens => ({
    size,
    firstLord,
    start: path[0],
    end,
    arrows,
    lords: arrows.map((_, stone) =>
      clues.includes(stone) ? addToLord(firstLord, path.indexOf(stone)) : NO_LORD,
    ),
  });
  const isSolvable = (clues: readonly number[]): boolean =>
    solveByDeduction(logic.createModel(buildGivens(clues)), difficulty[1]).isSolved;

  const allClues = random.shuffleItems(path.slice(1, -1));
  const needsLords = findSolutions(logic.createModel(buildGivens([])), 2).length > 1;
  if (!needsLords || !isSolvable(allClues)) return undefined;
  return buildGivens(removeRedundantClues(allClues, isSolvable, MINIMUM_LORD_COUNTS[tier]));
}

export const generator: PuzzleGenerator<SignpostGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.size,
  createGivens,
};
