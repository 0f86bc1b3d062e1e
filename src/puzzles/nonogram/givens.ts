import { z } from 'zod';

import { createRange, getSum } from '../../engine/arrays';
import { listGridLines, type GridLine, type GridSize } from '../../engine/grid';
import { createIntegerSchema } from '../givensSchemas';

export const BLANK = 0;
export const FILLED = 1;

const MAX_SIDE = 40;

const cluesSchema = z
  .array(z.array(createIntegerSchema(0, MAX_SIDE)).max(MAX_SIDE))
  .min(1)
  .max(MAX_SIDE);

/** Returns the length of `runs` with one blank between neighbours. */
export function getPackedLength(runs: readonly number[]): number {
  return getSum(runs) + Math.max(0, runs.length - 1);
}

/** Clues list run lengths from the left or the top. A line without runs is `[]` or `[0]`. */
export const givensSchema = z
  .object({
    rowClues: cluesSchema,
    columnClues: cluesSchema,
    /** Names the solution: the text `pictures.<picture>`. */
    picture: z.string().max(40).optional(),
  })
  .superRefine((givens, context) => {
    const lineLengths = {
      rowClues: givens.columnClues.length,
      columnClues: givens.rowClues.length,
    };
    for (const field of ['rowClues', 'columnClues'] as const) {
      givens[field].forEach((runs, index) => {
        const isValid =
          getPackedLength(runs) <= lineLengths[field] && (runs.length === 1 || !runs.includes(0));
        if (isValid) return;
        const message = `expected positive run lengths that fit ${lineLengths[field]} cells`;
        context.addIssue({ code: 'custom', path: [field, index], message });
      });
    }
  });

export type NonogramGivens = z.infer<typeof givensSchema>;

export interface CluedLine extends GridLine {
  readonly runs: readonly number[];
  /** One clue number per run. A line without runs has one, for its zero. */
  readonly clues: readonly number[];
}

export function getPictureSize({ rowClues, columnClues }: NonogramGivens): GridSize {
  return { rowCount: rowClues.length, columnCount: columnClues.length };
}

/** Returns the rows, then the columns. Clues are numbered in the same order. */
export function listCluedLines(givens: NonogramGivens): CluedLine[] {
  const runsByLine = [...givens.rowClues, ...givens.columnClues];
  let clueCount = 0;
  return listGridLines(getPictureSize(givens)).map((line, index) => {
    const runs = runsByLine[index].filter((length) => length > 0);
    const clues = createRange(Math.max(1, runs.length), clueCount);
    clueCount += clues.length;
    return { ...line, runs, clues };
  });
}
