import { createRange } from '../../engine/arrays';
import type { Candidates, Rule } from '../../engine/model';
import { createCountRule } from '../../engine/techniques/cellCounts';
import { getRequiredDegree, getSquareCell, LINK, type PathGraph } from './givens';
import { listLinks, traceSegment } from './segments';

interface Arc {
  readonly edge: number;
  readonly from: number;
  readonly to: number;
}

function isLinked(candidates: Candidates, edge: number): boolean {
  return candidates[edge][0] === LINK;
}

/** A clue that the path from `start` has reached shows that step's day. */
function createClueRule(graph: PathGraph, clueSquare: number): Rule {
  const cell = getSquareCell(graph, clueSquare);
  return {
    key: 'wrongDay',
    cells: [...createRange(graph.edges.length), cell],
    clues: [clueSquare],
    isGlobal: true,
    isSatisfiable(candidates) {
      const step = traceSegment(graph.start, (square) =>
        graph.exits[square].filter(({ edge }) => isLinked(candidates, edge)),
      ).indexOf(clueSquare);
      return step < 0 || candidates[cell].includes(step);
    },
    isComplete(values) {
      const segment = traceSegment(graph.start, (square) => listLinks(graph, values, square));
      const isMatched = graph.clueSteps[clueSquare]?.includes(segment.indexOf(clueSquare));
      return segment.length > 1 && isMatched === true;
    },
  };
}

/** Returns, for each arc, the arcs that can follow it without reversing or skipping a link. */
function listNextArcs(
  arcs: readonly Arc[],
  arcsBySquare: readonly number[][],
  candidates: Candidates,
): number[][] {
  return arcs.map(({ edge, to }) => {
    const exits = arcsBySquare[to].filter(
      (next) => arcs[next].edge !== edge && candidates[arcs[next].edge].includes(LINK),
    );
    const linkedExits = exits.filter((next) => isLinked(candidates, arcs[next].edge));
    return linkedExits.length > 0 ? linkedExits : exits;
  });
}

/**
 * Relaxes the path to walks from `start` to `end` of the full length that match the clues, and
 * requires each square and link to lie on one. With every edge decided, the only walk is the path.
 */
function createSinglePathRule(graph: PathGraph, clueSquares: readonly number[]): Rule {
  const lastStep = graph.squares.length - 1;
  const arcs = graph.squares.flatMap((from) =>
    graph.exits[from].map(({ edge, square }): Arc => ({ edge, from, to: square })),
  );
  const arcsBySquare = graph.squares.map((): number[] => []);
  arcs.forEach(({ from }, arc) => arcsBySquare[from].push(arc));
  return {
    key: 'singlePath',
    cells: [
      ...createRange(graph.edges.length),
      ...clueSquares.map((square) => getSquareCell(graph, square)),
    ],
    isGlobal: true,
    isSatisfiable(candidates) {
      const squaresByStep: (number | undefined)[] = [];
      for (const square of clueSquares) {
        const steps = candidates[getSquareCell(graph, square)];
        if (steps.length === 1) squaresByStep[steps[0]] = square;
      }
      const canEnter = (square: number, step: number): boolean =>
        (squaresByStep[step] ?? square) === square &&
        (!graph.clueSteps[square] || candidates[getSquareCell(graph, square)].includes(step));
      const nextArcs = listNextArcs(arcs, arcsBySquare, candidates);

      const firstArcs = arcsBySquare[graph.start].filter(
        (arc) => candidates[arcs[arc].edge].includes(LINK) && canEnter(arcs[arc].to, 1),
      );
      const layers = [[], firstArcs];
      const arcSteps = new Int8Array(arcs.length);
      for (let step = 2; step <= lastStep; step++) {
        const layer: number[] = [];
        for (const arc of layers[step - 1]) {
          for (const next of nextArcs[arc]) {
            if (arcSteps[next] !== step && canEnter(arcs[next].to, step)) layer.push(next);
            arcSteps[next] = step;
          }
        }
        layers.push(layer);
      }

      const isSquareUsed = graph.squares.map((square) => square === graph.start);
      const isEdgeUsed = graph.edges.map(() => false);
      arcSteps.fill(0);
      for (let step = lastStep; step > 0; step--) {
        const layer = layers[step].filter(
          (arc) => step === lastStep || nextArcs[arc].some((next) => arcSteps[next] === step + 1),
        );
        for (const arc of layer) {
          arcSteps[arc] = step;
          isSquareUsed[arcs[arc].to] = true;
          isEdgeUsed[arcs[arc].edge] = true;
        }
      }
      return (
        !isSquareUsed.includes(false) &&
        isEdgeUsed.every((isUsed, edge) => isUsed || !isLinked(candidates, edge))
      );
    },
  };
}

export function createRules(graph: PathGraph): Rule[] {
  const clueSquares = graph.squares.filter((square) => graph.clueSteps[square]);
  return [
    ...graph.squares.map((square) =>
      createCountRule('everySquare', {
        cells: graph.exits[square].map(({ edge }) => edge),
        value: LINK,
        total: getRequiredDegree(graph, square),
      }),
    ),
    ...clueSquares.map((square) => createClueRule(graph, square)),
    createSinglePathRule(graph, clueSquares),
  ];
}
