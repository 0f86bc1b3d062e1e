import type { MessageParams } from '../../engine/message';
import { EMPTY, type Difficulty, type Technique } from '../../engine/model';
import { formatStepDate, getManhattanDistance, getSquareCell, type PathGraph } from './givens';
import type { PositionLookup } from './linkTechniques';
import { listModelCells, type PathPosition } from './segments';

/** Why a clue square cannot hold a step: the square of known day that excludes it. */
interface StepConflict {
  readonly anchor: number;
  readonly params?: MessageParams;
}

interface ConflictSearch {
  readonly key: string;
  readonly difficulty: Difficulty;
  findConflict(
    graph: PathGraph,
    position: PathPosition,
    square: number,
    step: number,
  ): StepConflict | undefined;
}

const CONFLICT_SEARCHES: readonly ConflictSearch[] = [
  {
    key: 'usedDay',
    difficulty: 1,
    findConflict: (_graph, { squaresByStep }, _square, step) =>
      squaresByStep[step] === EMPTY ? undefined : { anchor: squaresByStep[step] },
  },
  {
    key: 'tooFar',
    difficulty: 2,
    findConflict(graph, { squaresByStep }, square, step) {
      const anchorStep = squaresByStep.findIndex(
        (anchor, otherStep) =>
          anchor !== EMPTY &&
          otherStep !== step &&
          getManhattanDistance(graph, anchor, square) > Math.abs(otherStep - step),
      );
      if (anchorStep < 0) return undefined;
      const anchor = squaresByStep[anchorStep];
      const params = {
        anchorDate: formatStepDate(graph, anchorStep),
        distance: getManhattanDistance(graph, anchor, square),
        count: Math.abs(anchorStep - step),
      };
      return { anchor, params };
    },
  },
  {
    key: 'parity',
    difficulty: 2,
    findConflict(graph, _position, square, step) {
      const parity = getManhattanDistance(graph, graph.start, square) % 2;
      if (parity === step % 2) return undefined;
      return {
        anchor: graph.start,
        params: { context: parity === 0 ? 'even' : 'odd', day: step + 1 },
      };
    },
  },
];

function createStepElimination(
  graph: PathGraph,
  getPosition: PositionLookup,
  scope: readonly number[],
  square: number,
  { key, difficulty, findConflict }: ConflictSearch,
): Technique {
  const cell = getSquareCell(graph, square);
  return {
    key,
    difficulty,
    scope,
    findDeduction(state) {
      const position = getPosition(state);
      const steps = state.candidates[cell];
      if (position.steps[square] !== EMPTY) return undefined;
      for (const step of steps) {
        const conflict = findConflict(graph, position, square, step);
        if (!conflict) continue;
        const anchorCell = getSquareCell(graph, conflict.anchor);
        const otherSteps = steps.filter((other) => other !== step);
        return {
          eliminations: [{ cell, values: [step] }],
          placements: otherSteps.length === 1 ? [{ cell, value: otherSteps[0] }] : [],
          regionCells: [cell],
          evidenceCells: [anchorCell],
          candidateCells: [cell, anchorCell],
          explanation: {
            key: `hints.${key}`,
            params: {
              ...conflict.params,
              date: formatStepDate(graph, step),
              otherDates: otherSteps.map((other) => formatStepDate(graph, other)),
            },
          },
        };
      }
      return undefined;
    },
  };
}

/** Decides which turn of its cycle a clue belongs to, where it matches several days. */
export function createClueTechniques(graph: PathGraph, getPosition: PositionLookup): Technique[] {
  const scope = listModelCells(graph);
  return graph.squares
    .filter((square) => (graph.clueSteps[square]?.length ?? 0) > 1)
    .flatMap((square) =>
      CONFLICT_SEARCHES.map((search) =>
        createStepElimination(graph, getPosition, scope, square, search),
      ),
    );
}
