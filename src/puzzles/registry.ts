import type { PuzzleType } from './puzzleType';
import { skyscrapers } from './skyscrapers';
import { tzolkinOffsets } from './tzolkin-offsets';

/** Every puzzle type, in the order in which Field Notes lists them. */
export const PUZZLE_TYPES: readonly PuzzleType[] = [tzolkinOffsets, skyscrapers];

export function getPuzzleType(typeId: string): PuzzleType {
  const puzzleType = PUZZLE_TYPES.find(({ id }) => id === typeId);
  if (!puzzleType) throw new Error(`Unknown typeId "${typeId}"`);
  return puzzleType;
}
