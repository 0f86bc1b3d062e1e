import { PUZZLE_FAMILIES, type PuzzleFamily, type PuzzleType } from '../puzzles/puzzleType';

export interface FamilyEntry {
  readonly family: PuzzleFamily;
  /** From 1 to 6: the numeral on the family's leaf and row. */
  readonly ordinal: number;
  /** Ordered by act. */
  readonly typeIds: readonly string[];
  readonly metCount: number;
}

export function groupTypesByFamily(
  puzzleTypes: readonly Pick<PuzzleType, 'id' | 'act' | 'family'>[],
  metTypeIds: readonly string[],
): FamilyEntry[] {
  return PUZZLE_FAMILIES.map((family, index) => {
    const typeIds = puzzleTypes
      .filter((puzzleType) => puzzleType.family === family)
      .sort((first, second) => first.act - second.act)
      .map(({ id }) => id);
    const metCount = typeIds.filter((id) => metTypeIds.includes(id)).length;
    return { family, ordinal: index + 1, typeIds, metCount };
  });
}
