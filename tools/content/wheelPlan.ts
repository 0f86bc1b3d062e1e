import type { Tier } from '../../src/puzzles/puzzleType';

// A released day's type and answer token never change: players' saves depend on them.

/** The type and tier of each day, one trecena per block. */
// prettier-ignore
export const WHEEL_PLAN: readonly (readonly [typeId: string, tier: Tier])[] = [
  // Trecena 1
  ['bar-and-dot', 1], ['tzolkin-path', 1], ['shikaku', 1], ['bar-and-dot', 1], ['hashi', 1],
  ['tzolkin-path', 1], ['nonogram', 1], ['shikaku', 1], ['vigesimal-addition', 1], ['hashi', 1],
  ['nonogram', 1], ['bar-and-dot', 2], ['tzolkin-path', 2],
  // Trecena 2
  ['skyscrapers', 1], ['vigesimal-addition', 1], ['shikaku', 2], ['tzolkin-offsets', 1],
  ['trecena-ring', 1], ['hashi', 2], ['aquarium', 1], ['nonogram', 2], ['tzolkin-offsets', 1],
  ['trecena-ring', 1], ['skyscrapers', 2], ['aquarium', 1], ['bar-and-dot', 2],
  // Trecena 3
  ['kakuro', 1], ['vigesimal-addition', 2], ['glyph-spelling', 1], ['skyscrapers', 2],
  ['long-count-digits', 1], ['tzolkin-path', 2], ['kakuro', 1], ['aquarium', 2],
  ['glyph-spelling', 1], ['trecena-ring', 2], ['long-count-digits', 1], ['shikaku', 2],
  ['tzolkin-offsets', 2],
  // Trecena 4
  ['hashi', 2], ['glyph-spelling', 2], ['kakuro', 2], ['long-count-digits', 2], ['nonogram', 2],
  ['tzolkin-offsets', 2], ['aquarium', 2], ['vigesimal-addition', 2], ['trecena-ring', 2],
  ['skyscrapers', 2], ['bar-and-dot', 3], ['long-count-digits', 2], ['glyph-spelling', 2],
  // Trecena 5
  ['kakuro', 2], ['aquarium', 3], ['glyph-spelling', 3], ['skyscrapers', 3], ['tzolkin-offsets', 3],
  ['long-count-digits', 3], ['hashi', 3], ['vigesimal-addition', 3], ['nonogram', 3],
  ['trecena-ring', 3], ['shikaku', 3], ['tzolkin-path', 3], ['keystone', 3],
  // Trecena 6
  ['number-pyramid', 1], ['tents', 1], ['successor-sudoku', 1], ['kakuro', 3],
  ['syllable-crossword', 1], ['calendar-round', 1], ['hashi', 3], ['number-pyramid', 2],
  ['logic-grid', 1], ['tents', 2], ['successor-sudoku', 2], ['syllable-crossword', 2],
  ['bar-and-dot', 3],
  // Trecena 7
  ['nurikabe', 1], ['signpost', 1], ['calendar-round', 2], ['distance-numbers', 1],
  ['skyscrapers', 3], ['syllable-cipher', 1], ['logic-grid', 2], ['year-bearers', 1],
  ['nurikabe', 2], ['long-count-fragments', 1], ['signpost', 2], ['nonogram', 3],
  ['distance-numbers', 2],
  // Trecena 8
  ['year-bearers', 2], ['syllable-cipher', 2], ['tents', 3], ['long-count-fragments', 2],
  ['number-pyramid', 3], ['tzolkin-path', 3], ['successor-sudoku', 3], ['aquarium', 3],
  ['syllable-crossword', 3], ['calendar-round', 3], ['kakuro', 3], ['logic-grid', 3],
  ['shikaku', 3],
  // Trecena 9
  ['nurikabe', 3], ['distance-numbers', 3], ['signpost', 3], ['vigesimal-addition', 3],
  ['syllable-cipher', 3], ['tents', 3], ['year-bearers', 3], ['long-count-fragments', 3],
  ['trecena-ring', 4], ['number-pyramid', 4], ['syllable-crossword', 4], ['tzolkin-offsets', 4],
  ['successor-sudoku', 3],
  // Trecena 10
  ['logic-grid', 4], ['signpost', 4], ['tents', 4], ['calendar-round', 4], ['syllable-cipher', 4],
  ['long-count-digits', 4], ['nurikabe', 4], ['year-bearers', 4], ['distance-numbers', 4],
  ['glyph-spelling', 4], ['long-count-fragments', 4], ['successor-sudoku', 4], ['keystone', 4],
  // Trecena 11
  ['calcudoku', 1], ['hashi', 4], ['takuzu', 1], ['bar-and-dot', 4], ['akari', 1],
  ['logic-grid', 4], ['calcudoku', 2], ['nonogram', 4], ['takuzu', 2], ['signpost', 4],
  ['akari', 2], ['vigesimal-addition', 4], ['tzolkin-path', 4],
  // Trecena 12
  ['map-coloring', 1], ['shikaku', 4], ['ring-rotation', 1], ['syllable-crossword', 4],
  ['bulls-and-cows', 1], ['kakuro', 4], ['map-coloring', 2], ['long-count-digits', 4],
  ['ring-rotation', 2], ['aquarium', 4], ['bulls-and-cows', 2], ['year-bearers', 4],
  ['calendar-round', 4],
  // Trecena 13
  ['calcudoku', 3], ['skyscrapers', 4], ['takuzu', 3], ['distance-numbers', 4], ['akari', 3],
  ['number-pyramid', 4], ['map-coloring', 3], ['tents', 4], ['ring-rotation', 3],
  ['glyph-spelling', 4], ['bulls-and-cows', 3], ['successor-sudoku', 4], ['trecena-ring', 4],
  // Trecena 14
  ['akari', 3], ['tzolkin-offsets', 4], ['calcudoku', 3], ['nurikabe', 4], ['map-coloring', 3],
  ['syllable-cipher', 4], ['takuzu', 3], ['long-count-fragments', 4], ['bulls-and-cows', 3],
  ['hashi', 4], ['ring-rotation', 3], ['kakuro', 4], ['nonogram', 4],
  // Trecena 15
  ['takuzu', 4], ['shikaku', 4], ['bulls-and-cows', 4], ['tzolkin-path', 4], ['akari', 4],
  ['logic-grid', 4], ['ring-rotation', 4], ['skyscrapers', 4], ['map-coloring', 4], ['signpost', 4],
  ['calcudoku', 4], ['aquarium', 4], ['keystone', 4],
  // Trecena 16
  ['dominosa', 1], ['year-bearers', 4], ['hitori', 1], ['takuzu', 4], ['slitherlink', 1],
  ['vigesimal-addition', 4], ['dominosa', 2], ['long-count-digits', 4], ['hitori', 2], ['tents', 4],
  ['slitherlink', 2], ['calendar-round', 4], ['bar-and-dot', 4],
  // Trecena 17
  ['fillomino', 1], ['syllable-crossword', 4], ['magic-labyrinth', 1], ['akari', 4],
  ['date-graph', 1], ['number-pyramid', 4], ['fillomino', 2], ['map-coloring', 4],
  ['magic-labyrinth', 2], ['glyph-spelling', 4], ['date-graph', 2], ['nurikabe', 4],
  ['trecena-ring', 4],
  // Trecena 18
  ['dominosa', 3], ['distance-numbers', 4], ['hitori', 3], ['ring-rotation', 4], ['slitherlink', 3],
  ['successor-sudoku', 4], ['magic-labyrinth', 3], ['calcudoku', 4], ['date-graph', 3],
  ['syllable-cipher', 4], ['fillomino', 3], ['tzolkin-offsets', 4], ['hashi', 4],
  // Trecena 19
  ['slitherlink', 3], ['bulls-and-cows', 4], ['dominosa', 3], ['long-count-fragments', 4],
  ['magic-labyrinth', 3], ['skyscrapers', 4], ['hitori', 3], ['kakuro', 4], ['fillomino', 3],
  ['signpost', 4], ['date-graph', 3], ['shikaku', 4], ['nonogram', 4],
  // Trecena 20
  ['dominosa', 4], ['aquarium', 4], ['magic-labyrinth', 4], ['logic-grid', 4], ['hitori', 4],
  ['nurikabe', 4], ['date-graph', 4], ['successor-sudoku', 4], ['slitherlink', 4],
  ['tzolkin-path', 4], ['fillomino', 4], ['calcudoku', 4], ['keystone', 4],
];

export interface TokenPlan {
  readonly dayIndex: number;
  readonly value: number;
}

/** The answer tokens that feed each keystone, by the keystone's dayIndex. */
export const KEYSTONE_TOKENS: Readonly<Record<number, readonly TokenPlan[] | undefined>> = {
  64: [{ dayIndex: 41, value: 6 }, { dayIndex: 23, value: 2 }, { dayIndex: 17, value: 12 }],
  129: [{ dayIndex: 97, value: 4 }, { dayIndex: 95, value: 7 }, { dayIndex: 101, value: 2 }],
  194: [{ dayIndex: 156, value: 3 }, { dayIndex: 157, value: 5 }, { dayIndex: 161, value: 1 }],
  259: [{ dayIndex: 231, value: 4 }, { dayIndex: 221, value: 2 }, { dayIndex: 228, value: 5 }],
};
