import { createFilledArray, createRange, splitIntoRows } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import { SYLLABLE_SEPARATOR } from '../../engine/techniques/wordGrid';
import { countHardDeductions } from '../generation/hardDeductions';
import { hasShortHints } from '../generation/hintLength';
import type { PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { BLANK_SQUARE, OPEN_SQUARE, type CrosswordGivens } from './givens';
import { buildGrid, createDictionary, type Tile, type Word } from './gridBuilder';
import { logic } from './logic';
// From SCOWL: see WORDS-LICENSE.txt.
import englishWords from './words.json';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [4, 5], difficulty: [1, 1] },
  2: { size: [6, 8], difficulty: [2, 2] },
  3: { size: [8, 9], difficulty: [2, 3] },
  4: { size: [11, 12], difficulty: [3, 3] },
};

const MIN_HARD_DEDUCTION_COUNTS: Record<Tier, number> = { 1: 0, 2: 1, 3: 3, 4: 6 };
const GIVEN_TILE_PROBABILITY = 0.6;

const ALL_WORDS: readonly Word[] = englishWords.map((word) =>
  splitIntoRows([...word], 2).map((letters) => letters.join('')),
);
const FULL_DICTIONARY = createDictionary(ALL_WORDS);
const THREE_CELL_DICTIONARY = createDictionary(ALL_WORDS.filter(({ length }) => length === 3));

function drawRows(tiles: readonly Tile[]): string[] {
  const rowCount = Math.max(...tiles.map(({ row }) => row)) + 1;
  const columnCount = Math.max(...tiles.map(({ column }) => column)) + 1;
  const rows = createRange(rowCount).map(() => createFilledArray(columnCount, BLANK_SQUARE));
  for (const { row, column } of tiles) rows[row][column] = OPEN_SQUARE;
  return rows.map((squares) => squares.join(''));
}

function createGivens(random: Random, tier: Tier): CrosswordGivens | undefined {
  const wordCount = random.getInteger(...TIER_DEFINITIONS[tier].size);
  const dictionary = tier >= 3 ? THREE_CELL_DICTIONARY : FULL_DICTIONARY;
  const grid = buildGrid(random, dictionary, wordCount, tier);
  if (!grid) return undefined;
  const lengths = grid.words.map(({ length }) => length);
  // With a length to each word, no crossing would matter.
  if (new Set(lengths).size > wordCount - 2) return undefined;
  const rows = drawRows(grid.tiles);
  const givenCell = random.getInteger(0, grid.tiles.length - 1);
  const hasGivenTile = tier >= 3 && random.getBoolean(GIVEN_TILE_PROBABILITY);
  const givens: CrosswordGivens = {
    words: grid.words
      .map((word) => word.join(SYLLABLE_SEPARATOR))
      .sort((left, right) => left.length - right.length || (left < right ? -1 : 1)),
    rows,
    tiles: hasGivenTile ? [[givenCell, grid.tiles[givenCell].syllable]] : [],
  };
  const model = logic.createModel(givens);
  if (countHardDeductions(model, 2) < MIN_HARD_DEDUCTION_COUNTS[tier]) return undefined;
  return tier < 4 || hasShortHints(model, tier) ? givens : undefined;
}

export const generator: PuzzleGenerator<CrosswordGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.words.length,
  createGivens,
};
