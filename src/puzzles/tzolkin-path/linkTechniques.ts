import { getPositionParams } from '../../engine/grid';
import {
  EMPTY,
  type Deduction,
  type ImplicitTechnique,
  type SolverState,
  type Technique,
} from '../../engine/model';
import { listPlacements } from '../../engine/solverState';
import {
  findEdge,
  formatStepDate,
  getRequiredDegree,
  getSquareCell,
  getSquareCells,
  LINK,
  NO_LINK,
  type PathGraph,
} from './givens';
import { canHoldStep, createSolverPosition, listModelCells, type PathPosition } from './segments';

export type PositionLookup = (state: SolverState) => PathPosition;

const BLOCK_REASONS = ['fullSquare', 'loop', 'wrongDay'] as const;

function isDayMismatch(
  graph: PathGraph,
  position: PathPosition,
  from: number,
  to: number,
): boolean {
  const step = position.steps[from];
  return (
    step !== EMPTY &&
    !canHoldStep(graph, position, to, step - 1) &&
    !canHoldStep(graph, position, to, step + 1)
  );
}

/** Returns why the undrawn `edge` visibly cannot become a link. */
function findBlockReason(
  graph: PathGraph,
  position: PathPosition,
  edge: number,
): (typeof BLOCK_REASONS)[number] | undefined {
  const [first, second] = graph.edges[edge];
  const { links, segments } = position;
  if (
    links[first].length >= getRequiredDegree(graph, first) ||
    links[second].length >= getRequiredDegree(graph, second)
  ) {
    return 'fullSquare';
  }
  if (segments[first] === segments[second]) return 'loop';
  const isMismatch =
    isDayMismatch(graph, position, first, second) || isDayMismatch(graph, position, second, first);
  return isMismatch ? 'wrongDay' : undefined;
}

export function createBlockedEdgeMarking(graph: PathGraph): ImplicitTechnique {
  return {
    scope: listModelCells(graph),
    findChanges(state) {
      const position = createSolverPosition(graph, state);
      const blockedEdges: number[] = [];
      for (let edge = 0; edge < graph.edges.length; edge++) {
        if (state.values[edge] !== EMPTY) continue;
        if (findBlockReason(graph, position, edge)) blockedEdges.push(edge);
      }
      return { placements: listPlacements(state, blockedEdges, NO_LINK) };
    },
  };
}

/** Two neighbours hold consecutive days. The earliest such pair is linked first. */
export function createNextDay(graph: PathGraph, getPosition: PositionLookup): Technique {
  return {
    key: 'nextDay',
    difficulty: 1,
    scope: listModelCells(graph),
    findDeduction(state) {
      const { squaresByStep } = getPosition(state);
      for (let step = 1; step < squaresByStep.length; step++) {
        const squares = [squaresByStep[step - 1], squaresByStep[step]];
        const edge = squares[0] === EMPTY ? undefined : findEdge(graph, squares[0], squares[1]);
        if (edge === undefined || state.values[edge] !== EMPTY) continue;
        return {
          placements: [{ cell: edge, value: LINK }],
          regionCells: getSquareCells(graph, squares),
          evidenceCells: getSquareCells(graph, squares),
          candidateCells: getSquareCells(graph, squares),
          explanation: {
            key: 'hints.nextDay',
            params: {
              date: formatStepDate(graph, step - 1),
              nextDate: formatStepDate(graph, step),
            },
          },
        };
      }
      return undefined;
    },
  };
}

function findForcedExits(
  graph: PathGraph,
  state: SolverState,
  position: PathPosition,
  square: number,
): Deduction | undefined {
  const count = getRequiredDegree(graph, square) - position.links[square].length;
  if (count <= 0) return undefined;
  const edges = graph.exits[square].map(({ edge }) => edge);
  const placements = listPlacements(state, edges, LINK);
  if (placements.length !== count) return undefined;
  const blockedEdges = edges.filter((edge) => state.values[edge] === NO_LINK);
  const reasons = BLOCK_REASONS.filter((reason) =>
    blockedEdges.some((edge) => findBlockReason(graph, position, edge) === reason),
  );
  const context = blockedEdges.length === 0 ? 'corner' : undefined;
  return {
    placements,
    regionCells: [getSquareCell(graph, square), ...blockedEdges],
    evidenceCells: [getSquareCell(graph, square)],
    explanation: {
      key: 'hints.forcedExits',
      params: {
        ...getPositionParams(graph.gridSize, square),
        ...(context ? { context } : { count }),
        reasons: reasons.map((reason) => ({ key: `reasons.${reason}` })),
      },
    },
  };
}

/** A square has only as many open sides as it lacks links. Squares of known day come first. */
export function createForcedExits(graph: PathGraph, getPosition: PositionLookup): Technique {
  return {
    key: 'forcedExits',
    difficulty: 1,
    scope: listModelCells(graph),
    findDeduction(state) {
      const position = getPosition(state);
      for (const square of [...position.squaresByStep, ...graph.squares]) {
        const deduction = square !== EMPTY && findForcedExits(graph, state, position, square);
        if (deduction) return deduction;
      }
      return undefined;
    },
  };
}
