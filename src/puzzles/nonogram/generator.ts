import { transposeRows } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import type { PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { BLANK, FILLED, type NonogramGivens } from './givens';
import { listBlockLengths } from './lineAnalysis';
import pictures from './pictures.json';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [5, 6], difficulty: [1, 2] },
  2: { size: [7, 7], difficulty: [1, 3] },
  3: { size: [8, 8], difficulty: [2, 4] },
  4: { size: [10, 10], difficulty: [3, 4] },
};

/** Picks one of the drawn pictures whose size belongs to `tier`. */
function createGivens(random: Random, tier: Tier): NonogramGivens {
  const [minSize, maxSize] = TIER_DEFINITIONS[tier].size;
  const { name, rows } = random.pickItem(
    pictures.filter((picture) => picture.rows.length >= minSize && picture.rows.length <= maxSize),
  );
  const marks = rows.map((row) => [...row].map((pixel) => (pixel === '#' ? FILLED : BLANK)));
  return {
    rowClues: marks.map(listBlockLengths),
    columnClues: transposeRows(marks).map(listBlockLengths),
    picture: name,
  };
}

export const generator: PuzzleGenerator<NonogramGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.rowClues.length,
  createGivens,
};
