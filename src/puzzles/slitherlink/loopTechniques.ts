import { createRange } from '../../engine/arrays';
import { findComponents, findReachableNodes } from '../../engine/graph';
import { findLink, listLinkedNodes } from '../../engine/linkGraph';
import { EMPTY, type Deduction, type SolverState, type Technique } from '../../engine/model';
import { getCellsWithValue, getOpenCells } from '../../engine/solverState';
import { ABSENT, PRESENT } from '../../engine/techniques/presence';
import { isNumbered, type WallGrid } from './givens';
import { countWalls } from './walls';

/** Rules out `edge`, which joins the ends of the wall through `posts`, unless that solves the board. */
function ruleOutClosingEdge(
  grid: WallGrid,
  state: SolverState,
  edge: number,
  posts: readonly number[],
): Deduction | undefined {
  const allWalls = getCellsWithValue(state, createRange(grid.links.length), PRESENT);
  const walls = allWalls.filter((wall) => posts.includes(grid.links[wall][0]));
  const deduction = {
    placements: [{ cell: edge, value: ABSENT }],
    regionCells: [edge],
    evidenceCells: walls,
  };
  const wallCount = walls.length + 1;
  if (walls.length < allWalls.length) {
    return { ...deduction, explanation: { key: 'hints.earlyLoop', params: { wallCount } } };
  }
  const unmetSquare = grid.squares
    .filter(isNumbered)
    .find(
      ({ sides, total }) =>
        countWalls(state.values, sides) + Number(sides.includes(edge)) !== total,
    );
  return (
    unmetSquare && {
      ...deduction,
      evidenceClues: [unmetSquare.clue],
      explanation: { key: 'hints.unfinishedLoop', params: { wallCount, total: unmetSquare.total } },
    }
  );
}

function findEarlyLoop(grid: WallGrid, state: SolverState): Deduction | undefined {
  const neighbors = listLinkedNodes(grid, (edge) => state.values[edge] === PRESENT);
  const endPosts = createRange(neighbors.length).filter((post) => neighbors[post].length === 1);
  // A search from one end of a wall reaches its other end last.
  for (const posts of findComponents(endPosts, (post) => neighbors[post])) {
    const edge = findLink(grid, posts[0], posts[posts.length - 1]);
    if (edge !== undefined && state.values[edge] === EMPTY) {
      const deduction = ruleOutClosingEdge(grid, state, edge, posts);
      if (deduction) return deduction;
    }
  }
  return undefined;
}

/** The dual graph. Faces are the squares, and one more for the land around the board. */
interface FaceGraph {
  readonly facesByEdge: readonly (readonly number[])[];
  readonly edgesByFace: readonly (readonly number[])[];
}

function createFaceGraph({ links, squares }: WallGrid): FaceGraph {
  const facesByEdge = links.map((): number[] => []);
  for (const { clue, sides } of squares) for (const edge of sides) facesByEdge[edge].push(clue);
  const borderEdges = createRange(links.length).filter((edge) => facesByEdge[edge].length === 1);
  for (const edge of borderEdges) facesByEdge[edge].push(squares.length);
  return { facesByEdge, edgesByFace: [...squares.map(({ sides }) => sides), borderEdges] };
}

/** Returns the decided edges on a shortest walk from `start` to each face that one can reach. */
function listWalks(graph: FaceGraph, state: SolverState, start: number): (number[] | undefined)[] {
  const walks: (number[] | undefined)[] = [];
  walks[start] = [];
  findReachableNodes([start], (face) =>
    graph.edgesByFace[face]
      .filter((edge) => state.values[edge] !== EMPTY)
      .map((edge) => {
        const [nextFace] = graph.facesByEdge[edge].filter((other) => other !== face);
        walks[nextFace] ??= [...(walks[face] ?? []), edge];
        return nextFace;
      }),
  );
  return walks;
}

/** An edge is a wall exactly if a walk between its two faces crosses an odd number of walls. */
function findInsideOutside(
  grid: WallGrid,
  graph: FaceGraph,
  state: SolverState,
): Deduction | undefined {
  const [shortest] = getOpenCells(state, createRange(grid.links.length))
    .flatMap((edge) => {
      const [start, end] = graph.facesByEdge[edge];
      const walk = listWalks(graph, state, start)[end];
      return walk ? { edge, walk } : [];
    })
    .sort((left, right) => left.walk.length - right.walk.length);
  if (!shortest) return undefined;
  const { edge, walk } = shortest;
  const wallCount = countWalls(state.values, walk);
  const isOdd = wallCount % 2 === 1;
  const parity = isOdd ? 'odd' : 'even';
  return {
    placements: [{ cell: edge, value: isOdd ? PRESENT : ABSENT }],
    regionCells: [edge],
    evidenceCells: walk,
    explanation: {
      key: 'hints.insideOutside',
      params: { context: wallCount === 0 ? 'noWalls' : parity, wallCount },
    },
  };
}

export function createLoopTechniques(grid: WallGrid): Technique[] {
  const scope = createRange(grid.links.length);
  const faceGraph = createFaceGraph(grid);
  return [
    {
      key: 'earlyLoop',
      difficulty: 2,
      scope,
      findDeduction: (state) => findEarlyLoop(grid, state),
    },
    {
      key: 'insideOutside',
      difficulty: 4,
      scope,
      findDeduction: (state) => findInsideOutside(grid, faceGraph, state),
    },
  ];
}
