import { createFilledArray, createRange } from '../../engine/arrays';
import { findComponents, findReachableNodes } from '../../engine/graph';
import { getLinkShape, listLinkedNodes } from '../../engine/linkGraph';
import { EMPTY, type ImplicitTechnique, type PuzzleModel, type Rule } from '../../engine/model';
import { getOpenCells, listPlacements } from '../../engine/solverState';
import { createCountCompletion, createCountRule } from '../../engine/techniques/cellCounts';
import {
  ABSENT,
  canBePresent,
  mustBePresent,
  PRESENCE_DOMAIN,
  PRESENT,
} from '../../engine/techniques/presence';
import type { PuzzleLogic } from '../puzzleType';
import { createBasicTechniques } from './basicTechniques';
import { createCornerTechniques } from './cornerTechniques';
import {
  createWallGrid,
  givensSchema,
  isNumbered,
  type SlitherlinkGivens,
  type WallGrid,
} from './givens';
import { createLoopTechniques } from './loopTechniques';
import { countWalls, isSingleLoop } from './walls';

/** A post has no wall or two. */
function createPostRule(edges: readonly number[]): Rule {
  return {
    key: 'looseEnd',
    cells: edges,
    isSatisfiable(candidates) {
      const minimum = edges.filter((edge) => mustBePresent(candidates, edge)).length;
      const maximum = edges.filter((edge) => canBePresent(candidates, edge)).length;
      return minimum === 0 || (minimum <= 2 && maximum >= 2);
    },
  };
}

/** There is a wall, all walls can still be joined, and a closed loop leaves none out. */
function createLoopRule(grid: WallGrid): Rule {
  const cells = createRange(grid.links.length);
  return {
    key: 'singleLoop',
    cells,
    isGlobal: true,
    isSatisfiable(candidates) {
      const built = listLinkedNodes(grid, (edge) => mustBePresent(candidates, edge));
      const wallPosts = createRange(built.length).filter((post) => built[post].length > 0);
      if (wallPosts.length === 0) return cells.some((edge) => canBePresent(candidates, edge));
      const pieces = findComponents(wallPosts, (post) => built[post]);
      if (pieces.length === 1) return true;
      if (pieces.some((posts) => posts.every((post) => built[post].length === 2))) return false;
      const possible = listLinkedNodes(grid, (edge) => canBePresent(candidates, edge));
      const reachablePosts = new Set(findReachableNodes([wallPosts[0]], (post) => possible[post]));
      return wallPosts.every((post) => reachablePosts.has(post));
    },
  };
}

/** Crosses out the other edges of a post with two walls, and an edge that leads to a dead end. */
function createPostCompletion(edges: readonly number[]): ImplicitTechnique {
  return {
    scope: edges,
    findChanges(state) {
      const wallCount = countWalls(state.values, edges);
      const isDeadEnd = wallCount === 0 && getOpenCells(state, edges).length === 1;
      return wallCount === 2 || isDeadEnd
        ? { placements: listPlacements(state, edges, ABSENT) }
        : undefined;
    },
  };
}

/** Crosses out every open edge once the walls have no loose end. */
function createLoopCompletion(grid: WallGrid): ImplicitTechnique {
  const edges = createRange(grid.links.length);
  return {
    scope: edges,
    findChanges(state) {
      const hasLooseEnd = grid.linksByNode.some(
        (postEdges) => countWalls(state.values, postEdges) === 1,
      );
      if (hasLooseEnd || !state.values.includes(PRESENT)) return undefined;
      return { placements: listPlacements(state, edges, ABSENT) };
    },
  };
}

export function createGridModel(grid: WallGrid): PuzzleModel {
  const counts = grid.squares
    .filter(isNumbered)
    .map(({ sides, total, clue }) => ({ cells: sides, value: PRESENT, total, clue }));
  return {
    domains: createFilledArray(grid.links.length, PRESENCE_DOMAIN),
    givenValues: createFilledArray(grid.links.length, EMPTY),
    defaultValue: ABSENT,
    rules: [
      ...counts.map((count) => createCountRule('wallCount', count)),
      ...grid.linksByNode.map(createPostRule),
      createLoopRule(grid),
    ],
    createImplicitTechniques: () => [
      ...counts.map((count) => createCountCompletion(count, ABSENT)),
      ...grid.linksByNode.map(createPostCompletion),
      createLoopCompletion(grid),
    ],
    createTechniques: () => [
      ...createBasicTechniques(grid),
      ...createCornerTechniques(grid),
      ...createLoopTechniques(grid),
    ],
    isVisiblyUnfinished: (values) =>
      !isSingleLoop(grid, (edge) => values[edge] === PRESENT) ||
      counts.some(({ cells, total }) => countWalls(values, cells) !== total),
  };
}

export const logic: PuzzleLogic<SlitherlinkGivens> = {
  givensSchema,
  techniqueKeys: [
    'onlySides',
    'continueWall',
    'adjacentThrees',
    'diagonalThrees',
    'closedCorner',
    'wallAtCorner',
    'earlyLoop',
    'forcedExit',
    'cornerTwo',
    'diagonalPair',
    'diagonalChain',
    'insideOutside',
  ],
  createModel: (givens) => createGridModel(createWallGrid(givens)),
  getSolutionShape: (givens, solution) => getLinkShape(createWallGrid(givens), solution),
  getLessonAction: (_, [{ value }]) => ({
    key: value === PRESENT ? 'lesson.buildAction' : 'lesson.crossAction',
  }),
};
