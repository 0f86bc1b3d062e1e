import { z } from 'zod';

import { LORD_COUNT } from '../../calendar/longCount';
import { createRange } from '../../engine/arrays';
import { getOffsetCell } from '../../engine/grid';
import { createIntegerSchema } from '../givensSchemas';
import { getIndexLetter } from '../indexLetter';
import { addToLord } from '../lords';

const MAX_SIZE = 6;

export const NO_LORD = 0;

/** Row and column offsets of the arrows, clockwise from up. */
// prettier-ignore
export const ARROW_OFFSETS = [
  [-1, 0], [-1, 1], [0, 1], [1, 1], [1, 0], [1, -1], [0, -1], [-1, -1],
] as const;

const stoneSchema = createIntegerSchema(0, MAX_SIZE * MAX_SIZE - 1);

/** Stones are numbered row by row. The arrow of `end` and the `lords` of both ends are unused. */
export const givensSchema = z
  .object({
    size: createIntegerSchema(2, MAX_SIZE),
    firstLord: createIntegerSchema(1, LORD_COUNT),
    start: stoneSchema,
    end: stoneSchema,
    arrows: z.array(createIntegerSchema(0, ARROW_OFFSETS.length - 1)),
    lords: z.array(createIntegerSchema(NO_LORD, LORD_COUNT)),
  })
  .superRefine((givens, context) => {
    const stoneCount = givens.size * givens.size;
    const addIssue = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    for (const field of ['arrows', 'lords'] as const) {
      if (givens[field].length !== stoneCount) addIssue(field, `expected ${stoneCount} values`);
    }
    for (const field of ['start', 'end'] as const) {
      if (givens[field] >= stoneCount) addIssue(field, `expected a stone below ${stoneCount}`);
    }
    if (givens.start === givens.end) addIssue('end', 'expected a stone other than start');
  });

export type SignpostGivens = z.infer<typeof givensSchema>;

/** An entry cell is a stone, and its value the stone of the next night. A clue is a stone too. */
export interface SignpostGraph extends SignpostGivens {
  readonly stones: readonly number[];
  /** The stones that each arrow points at, nearest first. */
  readonly targets: readonly (readonly number[])[];
  /** The inverse of `targets`. */
  readonly sources: readonly (readonly number[])[];
}

export function listRay(size: number, stone: number, arrow: number): number[] {
  const [rowOffset, columnOffset] = ARROW_OFFSETS[arrow];
  const gridSize = { rowCount: size, columnCount: size };
  return createRange(size - 1, 1).flatMap(
    (distance) =>
      getOffsetCell(gridSize, stone, rowOffset * distance, columnOffset * distance) ?? [],
  );
}

/** Returns the graph, whose `lords` include those of `start` and `end`. */
export function createGraph(givens: SignpostGivens): SignpostGraph {
  const { size, start, end, firstLord, arrows } = givens;
  const stones = createRange(size * size);
  const targets = stones.map((stone) => (stone === end ? [] : listRay(size, stone, arrows[stone])));
  const sources = stones.map((): number[] => []);
  for (const stone of stones) for (const target of targets[stone]) sources[target].push(stone);
  const lords = [...givens.lords];
  lords[start] = firstLord;
  lords[end] = addToLord(firstLord, stones.length - 1);
  return { ...givens, lords, stones, targets, sources };
}

/** Names a stone like a glyph block of a stela: "B3" is in the second column and the third row. */
export function getStoneName({ size }: SignpostGivens, stone: number): string {
  return `${getIndexLetter(stone % size)}${Math.floor(stone / size) + 1}`;
}

export function getLordName(lord: number): string {
  return `G${lord}`;
}
