import { createFilledArray, createRange } from '../../engine/arrays';
import { EMPTY, type SolverState } from '../../engine/model';
import { getSquareCell, LINK, type Exit, type PathGraph } from './givens';

/** What the drawn links imply. A segment is a maximal run of linked squares. */
export interface PathPosition {
  readonly links: readonly (readonly Exit[])[];
  /** The segment of each square, from one end to the other. */
  readonly segments: readonly (readonly number[])[];
  /** The step of each square, or EMPTY where its segment's clues allow several or none. */
  readonly steps: readonly number[];
  /** The inverse of `steps`. */
  readonly squaresByStep: readonly number[];
}

type StepLookup = (square: number) => readonly number[] | undefined;

/** Follows links from the segment end `first`, and stops before a repeated square. */
export function traceSegment(
  first: number,
  getLinks: (square: number) => readonly Exit[],
): number[] {
  const segment = [first];
  for (;;) {
    const links = getLinks(segment[segment.length - 1]);
    const next = links.find(({ square }) => !segment.includes(square));
    if (!next) return segment;
    segment.push(next.square);
  }
}

export function listLinks(graph: PathGraph, values: readonly number[], square: number): Exit[] {
  return graph.exits[square].filter(({ edge }) => values[edge] === LINK);
}

/** Returns the step of each square of `segment`, EMPTY where its possible numberings differ. */
function findSegmentSteps(
  segment: readonly number[],
  stepCount: number,
  getClueSteps: StepLookup,
): number[] | undefined {
  const clueIndex = segment.findIndex((square) => getClueSteps(square));
  if (clueIndex < 0) return undefined;
  const numberings: number[][] = [];
  for (const clueStep of getClueSteps(segment[clueIndex]) ?? []) {
    for (const direction of segment.length > 1 ? [1, -1] : [1]) {
      const steps = segment.map((_, index) => clueStep + direction * (index - clueIndex));
      const isValid = steps.every(
        (step, index) =>
          getClueSteps(segment[index])?.includes(step) ?? (step > 0 && step < stepCount - 1),
      );
      if (isValid) numberings.push(steps);
    }
  }
  return numberings[0]?.map((step, index) =>
    numberings.every((steps) => steps[index] === step) ? step : EMPTY,
  );
}

export function createPosition(
  graph: PathGraph,
  values: readonly number[],
  getClueSteps: StepLookup = (square) => graph.clueSteps[square],
): PathPosition {
  const stepCount = graph.squares.length;
  const links = graph.squares.map((square) => listLinks(graph, values, square));
  const segments = graph.squares.map((square) => [square]);
  const steps = createFilledArray(stepCount, EMPTY);
  const squaresByStep = createFilledArray(stepCount, EMPTY);
  for (const first of graph.squares) {
    if (links[first].length > 1 || segments[first].length > 1) continue;
    const segment = traceSegment(first, (square) => links[square]);
    for (const square of segment) segments[square] = segment;
    findSegmentSteps(segment, stepCount, getClueSteps)?.forEach((step, index) => {
      steps[segment[index]] = step;
      if (step !== EMPTY) squaresByStep[step] = segment[index];
    });
  }
  return { links, segments, steps, squaresByStep };
}

/** Returns the position of a solver state, in which deductions may have fixed a clue's step. */
export function createSolverPosition(graph: PathGraph, { values }: SolverState): PathPosition {
  return createPosition(graph, values, (square) => {
    const step = values[getSquareCell(graph, square)];
    return step === EMPTY ? graph.clueSteps[square] : [step];
  });
}

export function canHoldStep(
  graph: PathGraph,
  { steps, squaresByStep }: PathPosition,
  square: number,
  step: number,
): boolean {
  if (steps[square] !== EMPTY) return steps[square] === step;
  return squaresByStep[step] === EMPTY && (graph.clueSteps[square]?.includes(step) ?? true);
}

export function listModelCells(graph: PathGraph): number[] {
  return createRange(graph.edges.length + graph.squares.length);
}
