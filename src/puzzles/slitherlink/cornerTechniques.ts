import { createRange } from '../../engine/arrays';
import type { Deduction, Difficulty, SolverState, Technique } from '../../engine/model';
import { getCellsWithValue, getOpenCells, listPlacements } from '../../engine/solverState';
import { ABSENT, getRuledOutCells, PRESENT } from '../../engine/techniques/presence';
import {
  findDiagonalEntry,
  findExit,
  findWallEntry,
  isClosedCorner,
  type CornerFact,
} from './cornerFacts';
import {
  getOppositeIndex,
  getPostClue,
  isNumbered,
  type NumberedSquare,
  type WallGrid,
} from './givens';
import { countWalls } from './walls';

/** One corner of a numbered square in a position. */
interface CornerContext {
  readonly grid: WallGrid;
  readonly state: SolverState;
  readonly square: NumberedSquare;
  readonly cornerIndex: number;
}

interface Conclusion {
  readonly key: 'buildSides' | 'crossSides' | 'buildExit' | 'crossExit';
  readonly edges: readonly number[];
  readonly value: number;
}

function explainConclusion(
  { grid, state, square, cornerIndex }: CornerContext,
  fact: CornerFact,
  { key, edges, value }: Conclusion,
): Deduction {
  const placements = listPlacements(state, edges, value);
  return {
    placements,
    regionCells: getOpenCells(state, edges),
    evidenceCells: getCellsWithValue(state, fact.edges, PRESENT),
    evidenceClues: [
      ...new Set([...fact.squares, square].map(({ clue }) => clue)),
      getPostClue(grid, square.corners[cornerIndex].post),
    ],
    candidateCells: getRuledOutCells(state, [...fact.edges, ...edges]),
    explanation: {
      key: `hints.${fact.reason}.${key}`,
      params: { total: square.total, sourceTotal: fact.squares[0]?.total ?? square.total },
    },
  };
}

/** A wall that enters a corner leaves at most one side there, which can decide the far sides. */
function deduceFarSides(
  context: CornerContext,
  entry: CornerFact | undefined,
): Deduction | undefined {
  if (!entry) return undefined;
  const { state, square, cornerIndex } = context;
  const edges = square.corners[getOppositeIndex(cornerIndex)].sides;
  const openCount = getOpenCells(state, edges).length;
  const missingCount = square.total - 1 - countWalls(state.values, edges);
  if (openCount === 0) return undefined;
  if (missingCount === openCount) {
    return explainConclusion(context, entry, { key: 'buildSides', edges, value: PRESENT });
  }
  if (missingCount > 0 || !entry.isExactlyOne) return undefined;
  return explainConclusion(context, entry, { key: 'crossSides', edges, value: ABSENT });
}

/** A wall that a square brings to a corner decides the last open outer edge there. */
function deduceOuterEdge(
  context: CornerContext,
  exit: CornerFact | undefined,
): Deduction | undefined {
  const { state, square, cornerIndex } = context;
  const edges = square.corners[cornerIndex].outerEdges;
  if (!exit || getOpenCells(state, edges).length !== 1) return undefined;
  if (countWalls(state.values, edges) === 1) {
    return explainConclusion(context, exit, { key: 'crossExit', edges, value: ABSENT });
  }
  if (!exit.isExactlyOne) return undefined;
  return explainConclusion(context, exit, { key: 'buildExit', edges, value: PRESENT });
}

function deduceFromDiagonal(
  context: CornerContext,
  reason: CornerFact['reason'],
): Deduction | undefined {
  const entry = findDiagonalEntry(context.grid, context.state, context.square, context.cornerIndex);
  return entry?.reason === reason ? deduceFarSides(context, entry) : undefined;
}

function deduceFromExit(
  context: CornerContext,
  reason: CornerFact['reason'],
): Deduction | undefined {
  const exit = findExit(context.grid, context.state, context.square, context.cornerIndex);
  return exit?.reason === reason ? deduceOuterEdge(context, exit) : undefined;
}

/** The two sides at a closed corner are equal, and the numeral may allow only one of the cases. */
function deduceClosedCorner({
  grid,
  state,
  square,
  cornerIndex,
}: CornerContext): Deduction | undefined {
  const corner = square.corners[cornerIndex];
  if (!isClosedCorner(state, corner) || getOpenCells(state, corner.sides).length < 2)
    return undefined;
  const missingCount = square.total - countWalls(state.values, square.sides);
  const otherCount = getOpenCells(state, square.sides).length - 2;
  const areBothNeeded = missingCount > otherCount;
  if (!areBothNeeded && missingCount >= 2) return undefined;
  return {
    placements: listPlacements(state, corner.sides, areBothNeeded ? PRESENT : ABSENT),
    regionCells: corner.sides,
    evidenceClues: [square.clue, getPostClue(grid, corner.post)],
    candidateCells: getRuledOutCells(state, [...corner.outerEdges, ...square.sides]),
    explanation: {
      key: 'hints.closedCorner',
      params: { context: areBothNeeded ? 'both' : 'neither', total: square.total },
    },
  };
}

interface CornerTechnique {
  readonly key: string;
  readonly difficulty: Difficulty;
  /** Whether it reads only the edges at the square's own posts. */
  readonly isLocal: boolean;
  findDeduction(context: CornerContext): Deduction | undefined;
}

const CORNER_TECHNIQUES: readonly CornerTechnique[] = [
  { key: 'closedCorner', difficulty: 2, isLocal: true, findDeduction: deduceClosedCorner },
  {
    key: 'wallAtCorner',
    difficulty: 2,
    isLocal: true,
    findDeduction: (context) =>
      deduceFarSides(
        context,
        findWallEntry(context.state, context.square.corners[context.cornerIndex]),
      ),
  },
  {
    key: 'forcedExit',
    difficulty: 3,
    isLocal: false,
    findDeduction: (context) => deduceFromExit(context, 'count'),
  },
  {
    key: 'cornerTwo',
    difficulty: 3,
    isLocal: false,
    findDeduction: (context) =>
      deduceFromExit(context, 'cornerTwo') ?? deduceFromDiagonal(context, 'cornerTwo'),
  },
  {
    key: 'diagonalPair',
    difficulty: 3,
    isLocal: false,
    findDeduction: (context) => deduceFromDiagonal(context, 'count'),
  },
  {
    key: 'diagonalChain',
    difficulty: 4,
    isLocal: false,
    findDeduction: (context) =>
      deduceFromExit(context, 'chain') ?? deduceFromDiagonal(context, 'chain'),
  },
];

export function createCornerTechniques(grid: WallGrid): Technique[] {
  const allEdges = createRange(grid.links.length);
  return grid.squares.filter(isNumbered).flatMap((square) => {
    const localEdges = square.sides.concat(...square.corners.map(({ outerEdges }) => outerEdges));
    return CORNER_TECHNIQUES.map(({ key, difficulty, isLocal, findDeduction }): Technique => ({
      key,
      difficulty,
      scope: isLocal ? localEdges : allEdges,
      findDeduction(state) {
        for (let cornerIndex = 0; cornerIndex < square.corners.length; cornerIndex++) {
          const deduction = findDeduction({ grid, state, square, cornerIndex });
          if (deduction) return deduction;
        }
        return undefined;
      },
    }));
  });
}
