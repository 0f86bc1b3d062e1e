import { z } from 'zod';

import { createRange } from '../../engine/arrays';
import { getGridSize } from '../../engine/grid';
import { createGridGraph, type LinkGraph } from '../../engine/linkGraph';
import { PRESENT } from '../../engine/techniques/presence';
import { createGridSchema, createIntegerSchema } from '../givensSchemas';

const MAX_NUMERAL = 9;

/** The numerals 0 to n fill a grid of n + 1 by n + 2 squares, in either orientation. */
export const givensSchema = z
  .object({ grid: createGridSchema(createIntegerSchema(0, MAX_NUMERAL), MAX_NUMERAL + 2) })
  .superRefine(({ grid }, context) => {
    const columnCount = grid[0]?.length ?? 0;
    const numeralCount = Math.min(grid.length, columnCount);
    if (Math.abs(grid.length - columnCount) !== 1) {
      context.addIssue({
        code: 'custom',
        path: ['grid'],
        message: 'expected n + 1 by n + 2 squares',
      });
    } else if (grid.flat().some((numeral) => numeral >= numeralCount)) {
      const message = `expected numerals from 0 to ${numeralCount - 1}`;
      context.addIssue({ code: 'custom', path: ['grid'], message });
    }
  });

export type DominosaGivens = z.infer<typeof givensSchema>;

/** One domino of the set. Its clue follows those of the squares. */
export interface Domino {
  readonly clue: number;
  readonly low: number;
  readonly high: number;
  /** The links whose squares show its numerals. */
  readonly links: readonly number[];
}

/** Nodes are squares, and each link between two of them is an entry cell. */
export interface DominoGrid extends LinkGraph {
  readonly numerals: readonly number[];
  readonly maxNumeral: number;
  readonly dominoes: readonly Domino[];
  readonly dominoesByLink: readonly Domino[];
}

export function listNumeralPairs(maxNumeral: number): [low: number, high: number][] {
  return createRange(maxNumeral + 1).flatMap((low) =>
    createRange(maxNumeral + 1 - low, low).map((high): [number, number] => [low, high]),
  );
}

export function createDominoGrid({ grid }: DominosaGivens): DominoGrid {
  const size = getGridSize(grid);
  const graph = createGridGraph(size);
  const numerals = grid.flat();
  const maxNumeral = Math.min(size.rowCount, size.columnCount) - 1;
  const dominoes = listNumeralPairs(maxNumeral).map(([low, high], index) => ({
    clue: numerals.length + index,
    low,
    high,
    links: [] as number[],
  }));
  const dominoesByLink = graph.links.map(([from, to], link) => {
    const low = Math.min(numerals[from], numerals[to]);
    const high = Math.max(numerals[from], numerals[to]);
    const [domino] = dominoes.filter((other) => other.low === low && other.high === high);
    domino.links.push(link);
    return domino;
  });
  return { ...graph, numerals, maxNumeral, dominoes, dominoesByLink };
}

/** Returns the other links that share a square with `link`. */
export function listOverlappingLinks(grid: DominoGrid, link: number): number[] {
  const [from, to] = grid.links[link];
  return [...grid.linksByNode[from], ...grid.linksByNode[to]].filter((other) => other !== link);
}

export function getDominoName({ low, high }: Domino): string {
  return `${low}–${high}`;
}

/** Whether either square of `link` is joined to another neighbour. */
export function overlapsCounter(
  grid: DominoGrid,
  values: readonly number[],
  link: number,
): boolean {
  return listOverlappingLinks(grid, link).some((other) => values[other] === PRESENT);
}
