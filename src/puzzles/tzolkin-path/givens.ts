import { z } from 'zod';

import {
  DAY_SIGN_COUNT,
  formatTzolkinDate,
  getTzolkinDate,
  TRECENA_LENGTH,
  TZOLKIN_LENGTH,
} from '../../calendar/tzolkin';
import { createRange } from '../../engine/arrays';
import { listNeighborPairs, type GridSize } from '../../engine/grid';
import { createIntegerSchema } from '../givensSchemas';

const MAX_SIZE = 7;

export const NO_LINK = 0;
export const LINK = 1;

const squareSchema = createIntegerSchema(0, MAX_SIZE * MAX_SIZE - 1);

/** A square, its day number (0 if absent) and its sign index (null if absent). */
const clueSchema = z.tuple([
  squareSchema,
  createIntegerSchema(0, TRECENA_LENGTH),
  createIntegerSchema(0, DAY_SIGN_COUNT - 1).nullable(),
]);

/** Squares are numbered row by row. `firstDay` is the dayIndex of the `start` square. */
export const givensSchema = z
  .object({
    size: createIntegerSchema(2, MAX_SIZE),
    firstDay: createIntegerSchema(0, TZOLKIN_LENGTH - 1),
    start: squareSchema,
    end: squareSchema,
    clues: z.array(clueSchema).max(MAX_SIZE * MAX_SIZE),
  })
  .superRefine(({ size, start, end, clues }, context) => {
    const paths = [['start'], ['end'], ...clues.map((_, index) => ['clues', index, 0])];
    [start, end, ...clues.map(([square]) => square)].forEach((square, index, squares) => {
      if (square < size * size && squares.indexOf(square) === index) return;
      const message = `expected an unused square below ${size * size}, received ${square}`;
      context.addIssue({ code: 'custom', path: paths[index], message });
    });
  });

export type PathGivens = z.infer<typeof givensSchema>;
export type PathClue = z.infer<typeof clueSchema>;

export interface Exit {
  readonly edge: number;
  readonly square: number;
}

/**
 * The graph of a board. A step is an index along the path, 0 at `start`. The model's entry cells
 * are the edges; one derived cell per square follows them and holds the step of a clue square.
 * A clue's index is its square.
 */
export interface PathGraph extends PathGivens {
  readonly gridSize: GridSize;
  readonly squares: readonly number[];
  readonly edges: readonly (readonly [number, number])[];
  readonly exits: readonly (readonly Exit[])[];
  /** The steps whose day matches each square's clue; undefined without a clue. */
  readonly clueSteps: readonly (readonly number[] | undefined)[];
}

function listClueSteps({ size, firstDay }: PathGivens, [, number, sign]: PathClue): number[] {
  return createRange(size * size - 2, 1).filter((step) => {
    const date = getTzolkinDate(firstDay + step);
    return (number === 0 || number === date.number) && (sign === null || sign === date.signIndex);
  });
}

export function isClueShown([, number, sign]: PathClue): boolean {
  return number !== 0 || sign !== null;
}

export function createPathGraph(givens: PathGivens): PathGraph {
  const gridSize = { rowCount: givens.size, columnCount: givens.size };
  const squares = createRange(givens.size * givens.size);
  const edges = listNeighborPairs(gridSize);
  const exits = squares.map((): Exit[] => []);
  edges.forEach(([first, second], edge) => {
    exits[first].push({ edge, square: second });
    exits[second].push({ edge, square: first });
  });
  const clueSteps = squares.map((): number[] | undefined => undefined);
  for (const clue of givens.clues.filter(isClueShown)) {
    clueSteps[clue[0]] = listClueSteps(givens, clue);
  }
  clueSteps[givens.start] = [0];
  clueSteps[givens.end] = [squares.length - 1];
  return { ...givens, gridSize, squares, edges, exits, clueSteps };
}

export function getSquareCell(graph: PathGraph, square: number): number {
  return graph.edges.length + square;
}

export function getSquareCells(graph: PathGraph, squares: readonly number[]): number[] {
  return squares.map((square) => getSquareCell(graph, square));
}

export function getRequiredDegree({ start, end }: PathGraph, square: number): number {
  return square === start || square === end ? 1 : 2;
}

export function findEdge(graph: PathGraph, from: number, to: number): number | undefined {
  return graph.exits[from].find(({ square }) => square === to)?.edge;
}

/** Returns the number of orthogonal moves between two squares on an empty board. */
export function getManhattanDistance({ size }: PathGraph, from: number, to: number): number {
  const rowDistance = Math.abs(Math.floor(from / size) - Math.floor(to / size));
  return rowDistance + Math.abs((from % size) - (to % size));
}

/** Returns the date of `step` with a no-break space, so that an explanation keeps it on one line. */
export function formatStepDate({ firstDay }: PathGivens, step: number): string {
  return formatTzolkinDate(getTzolkinDate(firstDay + step)).replace(' ', '\u00a0');
}
