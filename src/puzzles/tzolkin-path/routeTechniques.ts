import { getSortedUnique } from '../../engine/arrays';
import {
  EMPTY,
  type Deduction,
  type Difficulty,
  type SolverState,
  type Technique,
} from '../../engine/model';
import { listPlacements, memoizeByScope } from '../../engine/solverState';
import {
  formatStepDate,
  getManhattanDistance,
  getRequiredDegree,
  getSquareCells,
  LINK,
  NO_LINK,
  type Exit,
  type PathGraph,
} from './givens';
import type { PositionLookup } from './linkTechniques';
import { canHoldStep, listModelCells, type PathPosition } from './segments';

const MAX_ROUTE_LENGTH = 8;
const MAX_SHORT_ROUTE_LENGTH = 3;
const MAX_ROUTE_COUNT = 6;

interface Route {
  readonly squares: readonly number[];
  readonly edges: readonly number[];
}

/** All routes between two squares of known day. */
interface Leg {
  readonly firstStep: number;
  readonly lastStep: number;
  readonly routes: readonly Route[];
}

/** Input of `HintDiagram`. */
export interface RoutesDiagram {
  readonly size: number;
  readonly routes: readonly {
    readonly squares: readonly number[];
    readonly isolatedSquare?: number;
  }[];
}

/** Returns the routes between two known steps, stopping at one more than MAX_ROUTE_COUNT. */
function listRoutes(
  graph: PathGraph,
  { values }: SolverState,
  position: PathPosition,
  firstStep: number,
  lastStep: number,
): Route[] {
  const routes: Route[] = [];
  const squares = [position.squaresByStep[firstStep]];
  const edges: number[] = [];
  const lastSquare = position.squaresByStep[lastStep];

  function extendRoute(from: number, step: number): void {
    if (step > lastStep) {
      routes.push({ squares: [...squares], edges: [...edges] });
      return;
    }
    const previousEdge = edges[edges.length - 1];
    const nextLink =
      edges.length > 0 && position.links[from].find(({ edge }) => edge !== previousEdge);
    for (const { edge, square } of nextLink ? [nextLink] : graph.exits[from]) {
      if (routes.length > MAX_ROUTE_COUNT) return;
      if (values[edge] === NO_LINK || squares.includes(square)) continue;
      if (getManhattanDistance(graph, square, lastSquare) > lastStep - step) continue;
      if (!canHoldStep(graph, position, square, step)) continue;
      squares.push(square);
      edges.push(edge);
      extendRoute(square, step + 1);
      squares.pop();
      edges.pop();
    }
  }

  extendRoute(squares[0], firstStep + 1);
  return routes;
}

/** Returns the legs that have few enough routes to compare, shortest first. */
function listLegs(graph: PathGraph, state: SolverState, position: PathPosition): Leg[] {
  const { squaresByStep } = position;
  const knownSteps = graph.squares.filter((step) => squaresByStep[step] !== EMPTY);
  const lastSteps = knownSteps.filter((step) => squaresByStep[step - 1] === EMPTY);
  return knownSteps
    .filter((step) => squaresByStep[step + 1] === EMPTY)
    .flatMap((firstStep) =>
      lastSteps
        .filter((lastStep) => lastStep > firstStep && lastStep - firstStep <= MAX_ROUTE_LENGTH)
        .map((lastStep) => ({
          firstStep,
          lastStep,
          routes: listRoutes(graph, state, position, firstStep, lastStep),
        })),
    )
    .filter(({ routes }) => routes.length > 0 && routes.length <= MAX_ROUTE_COUNT)
    .sort((left, right) => left.routes[0].edges.length - right.routes[0].edges.length);
}

/** Returns a square beside `route` that the route leaves with too few open sides. */
function findIsolatedSquare(
  graph: PathGraph,
  { values }: SolverState,
  route: Route,
): number | undefined {
  const isUsed = ({ edge }: Exit): boolean => values[edge] === LINK || route.edges.includes(edge);
  const fullSquares = route.squares.filter(
    (square) => graph.exits[square].filter(isUsed).length >= getRequiredDegree(graph, square),
  );
  const isAvailable = (exit: Exit): boolean =>
    isUsed(exit) || (values[exit.edge] === EMPTY && !fullSquares.includes(exit.square));
  return fullSquares
    .flatMap((square) => graph.exits[square].map((exit) => exit.square))
    .find(
      (neighbor) =>
        graph.exits[neighbor].filter(isAvailable).length < getRequiredDegree(graph, neighbor),
    );
}

interface RouteComparison {
  readonly key: string;
  readonly difficulty: Difficulty;
  readonly maxLength: number;
  readonly maxRouteCount: number;
  readonly rejectsDeadEnds?: boolean;
}

const ROUTE_COMPARISONS: readonly RouteComparison[] = [
  { key: 'onlyRoute', difficulty: 1, maxLength: MAX_SHORT_ROUTE_LENGTH, maxRouteCount: 1 },
  { key: 'onlyRoute', difficulty: 2, maxLength: MAX_ROUTE_LENGTH, maxRouteCount: 1 },
  { key: 'sharedStep', difficulty: 3, maxLength: MAX_ROUTE_LENGTH, maxRouteCount: MAX_ROUTE_COUNT },
  {
    key: 'deadEnd',
    difficulty: 4,
    maxLength: MAX_ROUTE_LENGTH,
    maxRouteCount: MAX_ROUTE_COUNT,
    rejectsDeadEnds: true,
  },
];

function compareRoutes(
  graph: PathGraph,
  state: SolverState,
  { firstStep, lastStep, routes }: Leg,
  comparison: RouteComparison,
): Deduction | undefined {
  const stepCount = lastStep - firstStep;
  if (stepCount > comparison.maxLength || routes.length > comparison.maxRouteCount)
    return undefined;
  const isolatedSquares = routes.map((route) =>
    comparison.rejectsDeadEnds ? findIsolatedSquare(graph, state, route) : undefined,
  );
  const validRoutes = routes.filter((_, index) => isolatedSquares[index] === undefined);
  const sharedEdges = (validRoutes[0]?.edges ?? []).filter((edge) =>
    validRoutes.every(({ edges }) => edges.includes(edge)),
  );
  const placements = listPlacements(state, sharedEdges, LINK);
  if (placements.length === 0) return undefined;
  const diagram: RoutesDiagram = {
    size: graph.size,
    routes: routes.map(({ squares }, index) => ({
      squares,
      isolatedSquare: isolatedSquares[index],
    })),
  };
  const endCells = getSquareCells(graph, [routes[0].squares[0], routes[0].squares[stepCount]]);
  return {
    placements,
    regionCells: getSquareCells(graph, getSortedUnique(routes.flatMap(({ squares }) => squares))),
    evidenceCells: endCells,
    candidateCells: endCells,
    diagram: routes.length > 1 ? diagram : undefined,
    explanation: {
      key: `hints.${comparison.key}`,
      params: {
        firstDate: formatStepDate(graph, firstStep),
        lastDate: formatStepDate(graph, lastStep),
        stepCount,
        routeCount: routes.length,
        count: routes.length - validRoutes.length,
      },
    },
  };
}

/** Compares the routes of the right length between two squares of known day. */
export function createRouteTechniques(graph: PathGraph, getPosition: PositionLookup): Technique[] {
  const scope = listModelCells(graph);
  const getLegs = memoizeByScope(scope, (state) => listLegs(graph, state, getPosition(state)));
  return ROUTE_COMPARISONS.map((comparison) => ({
    key: comparison.key,
    difficulty: comparison.difficulty,
    scope,
    findDeduction(state) {
      for (const leg of getLegs(state)) {
        const deduction = compareRoutes(graph, state, leg, comparison);
        if (deduction) return deduction;
      }
      return undefined;
    },
  }));
}
