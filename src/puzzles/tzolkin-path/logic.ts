import { createFilledArray } from '../../engine/arrays';
import type { SolutionShape } from '../../engine/canonicalHash';
import { EMPTY, type PuzzleModel, type Technique } from '../../engine/model';
import { memoizeByScope } from '../../engine/solverState';
import type { PuzzleLogic } from '../puzzleType';
import { createClueTechniques } from './clueTechniques';
import {
  createPathGraph,
  givensSchema,
  LINK,
  NO_LINK,
  type PathGivens,
  type PathGraph,
} from './givens';
import {
  createBlockedEdgeMarking,
  createForcedExits,
  createNextDay,
  type PositionLookup,
} from './linkTechniques';
import { createRouteTechniques } from './routeTechniques';
import { createRules } from './rules';
import { createSolverPosition, listModelCells } from './segments';

/** The derived cell of a square without a clue is constant; hints only highlight it. */
const UNCLUED_DOMAIN = [0];

/** Limits `technique` to deductions that extend the path from `start`. */
function restrictToHead(
  graph: PathGraph,
  getPosition: PositionLookup,
  technique: Technique,
): Technique {
  return {
    ...technique,
    findDeduction(state) {
      const deduction = technique.findDeduction(state);
      const { segments, squaresByStep } = getPosition(state);
      const head = squaresByStep[segments[graph.start].length - 1];
      const extendsHead = deduction?.placements?.some(({ cell }) =>
        graph.edges[cell].includes(head),
      );
      return extendsHead ? deduction : undefined;
    },
  };
}

function createTechniques(graph: PathGraph): Technique[] {
  const getPosition = memoizeByScope(listModelCells(graph), (state) =>
    createSolverPosition(graph, state),
  );
  const linkTechniques = [
    createNextDay(graph, getPosition),
    createForcedExits(graph, getPosition),
    ...createRouteTechniques(graph, getPosition),
  ];
  return [
    // Among equally easy hints the first is shown, and a player looks at the head of the path first.
    ...linkTechniques
      .filter(({ difficulty }) => difficulty === 1)
      .map((technique) => restrictToHead(graph, getPosition, technique)),
    ...linkTechniques,
    ...createClueTechniques(graph, getPosition),
  ];
}

function createModel(givens: PathGivens): PuzzleModel {
  const graph = createPathGraph(givens);
  return {
    domains: [
      ...createFilledArray(graph.edges.length, [NO_LINK, LINK]),
      ...graph.clueSteps.map((steps) => steps ?? UNCLUED_DOMAIN),
    ],
    givenValues: createFilledArray(graph.edges.length, EMPTY),
    defaultValue: NO_LINK,
    rules: createRules(graph),
    createImplicitTechniques: () => [createBlockedEdgeMarking(graph)],
    createTechniques: () => createTechniques(graph),
    isVisiblyUnfinished: (values) =>
      values.filter((value) => value === LINK).length < graph.squares.length - 1,
  };
}

function getSolutionShape(givens: PathGivens, solution: readonly number[]): SolutionShape {
  const { size, edges } = createPathGraph(givens);
  const rows = Array.from({ length: 2 * size - 1 }, () => createFilledArray(2 * size - 1, 0));
  edges.forEach(([first, second], edge) => {
    const row = Math.floor(first / size) + Math.floor(second / size);
    rows[row][(first % size) + (second % size)] = solution[edge];
  });
  return { kind: 'grid', rows };
}

export const logic: PuzzleLogic<PathGivens> = {
  givensSchema,
  techniqueKeys: [
    'nextDay',
    'forcedExits',
    'onlyRoute',
    'usedDay',
    'tooFar',
    'parity',
    'sharedStep',
    'deadEnd',
  ],
  createModel,
  getSolutionShape,
  getLessonAction: (_, placements) => ({
    key: 'lesson.action',
    params: { count: placements.length },
  }),
};
