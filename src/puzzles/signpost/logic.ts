import { getSortedUnique, splitIntoRows } from '../../engine/arrays';
import { EMPTY, type Candidates, type PuzzleModel, type Rule } from '../../engine/model';
import { createCountRule } from '../../engine/techniques/cellCounts';
import { addToLord } from '../lords';
import type { PuzzleLogic } from '../puzzleType';
import { createPosition, findNight } from './chains';
import {
  createGraph,
  getStoneName,
  givensSchema,
  NO_LORD,
  type SignpostGivens,
  type SignpostGraph,
} from './givens';
import { createTechniques } from './techniques';

function createLoopRule(graph: SignpostGraph): Rule {
  return {
    key: 'loop',
    cells: graph.stones,
    isGlobal: true,
    isSatisfiable(candidates) {
      const values = candidates.map((targets) => (targets.length === 1 ? targets[0] : EMPTY));
      return createPosition(graph, values).chains.every((chain) => chain.length > 0);
    },
  };
}

/** Whether the next clue along the decided links from `clue` continues its count of Lords. */
function isNextClueConsistent(graph: SignpostGraph, candidates: Candidates, clue: number): boolean {
  let stone = clue;
  for (let nightCount = 1; nightCount < graph.stones.length; nightCount++) {
    if (stone === graph.end || candidates[stone].length !== 1) return true;
    [stone] = candidates[stone];
    if (graph.lords[stone] !== NO_LORD)
      return graph.lords[stone] === addToLord(graph.lords[clue], nightCount);
  }
  return true;
}

function createLordRule(graph: SignpostGraph, clue: number): Rule {
  return {
    key: 'wrongLord',
    cells: graph.stones,
    clues: [clue],
    isGlobal: true,
    isSatisfiable: (candidates) => isNextClueConsistent(graph, candidates, clue),
    isComplete(values) {
      const position = createPosition(graph, values);
      const night = findNight(graph, position, clue);
      const isLinked = position.chains[clue].length > 1;
      return (
        isLinked &&
        night !== undefined &&
        addToLord(graph.firstLord, night - 1) === graph.lords[clue]
      );
    },
  };
}

function createModel(givens: SignpostGivens): PuzzleModel {
  const graph = createGraph(givens);
  const { stones, start, end, targets, sources, lords } = graph;
  return {
    // `end` has no successor, so it holds itself as a given.
    domains: stones.map((stone) =>
      stone === end ? [end] : getSortedUnique(targets[stone].filter((target) => target !== start)),
    ),
    givenValues: stones.map((stone) => (stone === end ? end : EMPTY)),
    rules: [
      ...stones
        .filter((stone) => stone !== start)
        .map((stone) =>
          createCountRule('everyStone', { cells: sources[stone], value: stone, total: 1 }),
        ),
      createLoopRule(graph),
      ...stones
        .filter((stone) => lords[stone] !== NO_LORD)
        .map((clue) => createLordRule(graph, clue)),
    ],
    createImplicitTechniques: () => [],
    createTechniques: () => createTechniques(graph),
  };
}

export const logic: PuzzleLogic<SignpostGivens> = {
  givensSchema,
  techniqueKeys: ['onlySuccessor', 'onlyPredecessor', 'noLoop', 'lordMismatch', 'pair', 'lordGap'],
  createModel,
  getSolutionShape(givens, solution) {
    const chain = createPosition(createGraph(givens), solution).chains[givens.start];
    return {
      kind: 'grid',
      rows: splitIntoRows(
        solution.map((_, stone) => chain.indexOf(stone)),
        givens.size,
      ),
    };
  },
  getLessonAction: (givens, [{ cell, value }]) => ({
    key: 'lesson.action',
    params: { from: getStoneName(givens, cell), to: getStoneName(givens, value) },
  }),
};
