import { createRange } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import type { Square } from './givens';

/** The syllables of a word. */
export type Word = readonly string[];

export interface Tile extends Square {
  readonly syllable: string;
}

interface Dictionary {
  readonly words: readonly Word[];
  readonly wordsBySyllable: Readonly<Record<string, readonly Word[]>>;
}

interface BuiltGrid {
  readonly words: readonly Word[];
  /** Row by row, with the first row and column at 0. */
  readonly tiles: readonly Tile[];
}

const MAX_ROW_COUNT = 7;
const MAX_COLUMN_COUNT = 8;
const ATTEMPTS_PER_WORD = 40;

export function createDictionary(words: readonly Word[]): Dictionary {
  const entries = [...new Set(words.flat())].map((syllable) => [
    syllable,
    words.filter((word) => word.includes(syllable)),
  ]);
  return { words, wordsBySyllable: Object.fromEntries(entries) };
}

function findTile(tiles: readonly Tile[], row: number, column: number): Tile | undefined {
  return tiles.find((tile) => tile.row === row && tile.column === column);
}

function getSpanLength(coordinates: readonly number[]): number {
  return Math.max(...coordinates) - Math.min(...coordinates) + 1;
}

/** Returns the tiles that `word` adds from `start`, or undefined if it would form other runs. */
function findNewTiles(
  tiles: readonly Tile[],
  word: Word,
  start: Square,
  isDown: boolean,
): Tile[] | undefined {
  const getSquare = (offset: number, sideOffset = 0): Square => ({
    row: start.row + (isDown ? offset : sideOffset),
    column: start.column + (isDown ? sideOffset : offset),
  });
  const getTile = (offset: number, sideOffset = 0): Tile | undefined => {
    const { row, column } = getSquare(offset, sideOffset);
    return findTile(tiles, row, column);
  };
  const isFitting = word.every((syllable, offset) => {
    const tile = getTile(offset);
    if (tile) return tile.syllable === syllable && !getTile(offset + 1);
    return !getTile(offset, -1) && !getTile(offset, 1);
  });
  if (!isFitting || getTile(-1) || getTile(word.length)) return undefined;
  return word.flatMap((syllable, offset) =>
    getTile(offset) ? [] : { ...getSquare(offset), syllable },
  );
}

/** Moves `tiles` to the origin, and transposes a tall grid, which would shrink on a phone. */
function normalizeTiles(tiles: readonly Tile[]): Tile[] {
  const rows = tiles.map(({ row }) => row);
  const columns = tiles.map(({ column }) => column);
  const isTall = getSpanLength(rows) > getSpanLength(columns);
  return tiles
    .map((tile) => {
      const row = tile.row - Math.min(...rows);
      const column = tile.column - Math.min(...columns);
      return isTall ? { ...tile, row: column, column: row } : { ...tile, row, column };
    })
    .sort((first, second) => first.row - second.row || first.column - second.column);
}

/**
 * Grows a connected crossword of `wordCount` words. Among `sampleCount` words that could join it,
 * it takes the one that shares the most syllables with it, which makes runs ambiguous.
 */
export function buildGrid(
  random: Random,
  dictionary: Dictionary,
  wordCount: number,
  sampleCount: number,
): BuiltGrid | undefined {
  const words = [random.pickItem(dictionary.words)];
  let tiles: Tile[] = words[0].map((syllable, column) => ({ row: 0, column, syllable }));
  const countSharedSyllables = (word: Word): number =>
    word.filter((syllable) => tiles.some((tile) => tile.syllable === syllable)).length;

  for (let attempt = 0; words.length < wordCount; attempt++) {
    if (attempt >= ATTEMPTS_PER_WORD * wordCount) return undefined;
    const { row, column, syllable } = random.pickItem(tiles);
    const isDown = !findTile(tiles, row - 1, column) && !findTile(tiles, row + 1, column);
    const candidates = dictionary.wordsBySyllable[syllable].filter((word) => !words.includes(word));
    if (candidates.length === 0) continue;
    const word = createRange(sampleCount)
      .map(() => random.pickItem(candidates))
      .reduce((best, other) =>
        countSharedSyllables(other) > countSharedSyllables(best) ? other : best,
      );
    const offset = word.indexOf(syllable);
    const start = isDown ? { row: row - offset, column } : { row, column: column - offset };
    const newTiles = findNewTiles(tiles, word, start, isDown);
    if (!newTiles) continue;
    const nextTiles = [...tiles, ...newTiles];
    if (getSpanLength(nextTiles.map((tile) => tile.row)) > MAX_ROW_COUNT) continue;
    if (getSpanLength(nextTiles.map((tile) => tile.column)) > MAX_COLUMN_COUNT) continue;
    words.push(word);
    tiles = nextTiles;
  }

  return { words, tiles: normalizeTiles(tiles) };
}
