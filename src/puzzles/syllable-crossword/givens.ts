import { z } from 'zod';

import { createRange } from '../../engine/arrays';
import { indexSpellings, type WordGrid } from '../../engine/techniques/wordGrid';
import { createIntegerSchema } from '../givensSchemas';

const MAX_SIDE = 9;
const MAX_WORD_COUNT = 12;

export const OPEN_SQUARE = 'o';
export const BLANK_SQUARE = '.';

export interface Square {
  readonly row: number;
  readonly column: number;
}

interface Run {
  readonly number: number;
  readonly direction: 'across' | 'down';
  readonly cells: readonly number[];
}

/** Returns the square of each entry cell, row by row. */
export function listSquares(rows: readonly string[]): Square[] {
  return rows.flatMap((text, row) =>
    [...text].flatMap((square, column) => (square === OPEN_SQUARE ? { row, column } : [])),
  );
}

/** Returns the across runs, then the down runs, numbered by their first cells. */
export function listRuns(rows: readonly string[]): Run[] {
  const squares = listSquares(rows);
  const findCell = (row: number, column: number): number =>
    squares.findIndex((square) => square.row === row && square.column === column);
  const runs = (['across', 'down'] as const).flatMap((direction) =>
    squares.flatMap(({ row, column }) => {
      const getCell = (offset: number): number =>
        direction === 'down' ? findCell(row + offset, column) : findCell(row, column + offset);
      let length = 1;
      while (getCell(length) >= 0) length++;
      if (length === 1 || getCell(-1) >= 0) return [];
      return { direction, cells: createRange(length).map(getCell) };
    }),
  );
  const firstCells = createRange(squares.length).filter((cell) =>
    runs.some(({ cells }) => cells[0] === cell),
  );
  return runs.map((run) => ({ ...run, number: firstCells.indexOf(run.cells[0]) + 1 }));
}

const spellingSchema = z
  .string()
  .regex(/^[a-z][aeiou](-[a-z][aeiou]){1,4}$/, 'expected 2 to 5 hyphenated consonant-vowel pairs');
const rowSchema = z
  .string()
  .regex(/^[o.]+$/, 'expected only "o" and "."')
  .max(MAX_SIDE);

/** `rows` marks each cell with "o". `tiles` pairs a cell with its given syllable. */
export const givensSchema = z
  .object({
    words: z.array(spellingSchema).min(2).max(MAX_WORD_COUNT),
    rows: z.array(rowSchema).min(1).max(MAX_SIDE),
    tiles: z
      .array(z.tuple([createIntegerSchema(0, MAX_SIDE ** 2), z.string().length(2)]))
      .max(MAX_WORD_COUNT),
  })
  .superRefine(({ words, rows, tiles }, context) => {
    if (context.issues.length > 0) return;
    const addIssue = (path: (string | number)[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });
    const runs = listRuns(rows);
    const cellCount = listSquares(rows).length;
    if (new Set(words).size < words.length) addIssue(['words'], 'expected distinct words');
    if (rows.some(({ length }) => length !== rows[0].length)) {
      addIssue(['rows'], `expected ${rows[0].length} squares in every row`);
    }
    if (runs.length !== words.length) {
      addIssue(['rows'], `expected ${words.length} runs, received ${runs.length}`);
    }
    if (new Set(runs.flatMap(({ cells }) => cells)).size < cellCount) {
      addIssue(['rows'], 'expected every cell to be in a run');
    }
    const { syllables } = indexSpellings(words);
    tiles.forEach(([cell, syllable], index) => {
      const isRepeated = tiles.findIndex(([other]) => other === cell) < index;
      if (cell < cellCount && syllables.includes(syllable) && !isRepeated) return;
      addIssue(['tiles', index], `expected a new cell below ${cellCount} and a syllable of words`);
    });
  });

export type CrosswordGivens = z.infer<typeof givensSchema>;

export function createWordGrid({ words, rows }: CrosswordGivens): WordGrid {
  return {
    ...indexSpellings(words),
    cellCount: listSquares(rows).length,
    slots: listRuns(rows).map(({ number, direction, cells }) => ({
      name: `${number}\u00a0${direction}`,
      cells,
    })),
  };
}
