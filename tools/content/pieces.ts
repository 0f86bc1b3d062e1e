import { TRECENA_LENGTH } from '../../src/calendar/tzolkin';
import { createRange } from '../../src/engine/arrays';
import { KEYSTONE_TYPE_ID } from '../../src/puzzles/keystone';
import type { Piece } from '../../src/puzzles/puzzleType';
import { getPieceVariantId } from '../../src/puzzles/variantIds';
import { KEYSTONE_TOKENS, WHEEL_PLAN } from './wheelPlan';

const PRACTICE_PIECE_COUNT = 3;
const VARIANTS_PER_PIECE = 3;

export function createPieces(): Piece[] {
  return WHEEL_PLAN.map(([typeId, tier], dayIndex) => ({
    dayIndex,
    trecena: Math.floor(dayIndex / TRECENA_LENGTH) + 1,
    typeId,
    tier,
    isPractice: dayIndex < PRACTICE_PIECE_COUNT,
    isKeystone: typeId === KEYSTONE_TYPE_ID,
    dependsOn: (KEYSTONE_TOKENS[dayIndex] ?? []).map((token) => token.dayIndex),
    variantIds: createRange(VARIANTS_PER_PIECE).map((variantIndex) =>
      getPieceVariantId(typeId, dayIndex, variantIndex),
    ),
  }));
}

/** Returns the answer token that every variant of a piece must have, if a keystone uses one. */
export function findTokenValue(dayIndex: number): number | undefined {
  return Object.values(KEYSTONE_TOKENS)
    .flat()
    .find((token) => token?.dayIndex === dayIndex)?.value;
}
