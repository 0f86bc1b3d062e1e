import pieces from '../../content/pieces.json';
import { KEYSTONE_TYPE_ID } from './keystone';
import type { Piece, Tier, Variant } from './puzzleType';
import { getPuzzleType } from './registry';
import { getDailyVariantIdPrefix, getExampleVariantId } from './variantIds';

/** The 260 pieces, indexed by `dayIndex`. */
export const PIECES = pieces as readonly Piece[];

export function getPiece(dayIndex: number): Piece {
  return PIECES[dayIndex];
}

/** Whether `piece` is the first of its type on the wheel, which opens with the lesson. */
export function isFirstPieceOfType(piece: Piece): boolean {
  const firstPiece = PIECES.find(({ typeId }) => typeId === piece.typeId);
  return !piece.isKeystone && firstPiece?.dayIndex === piece.dayIndex;
}

function loadVariants(typeId: string): readonly Variant[] {
  return typeId === KEYSTONE_TYPE_ID
    ? require('../../content/variants/keystone.json')
    : getPuzzleType(typeId).loadVariants();
}

export function findVariant(typeId: string, variantId: string): Variant | undefined {
  return loadVariants(typeId).find(({ id }) => id === variantId);
}

export function getPieceVariants(piece: Piece): Variant[] {
  return loadVariants(piece.typeId).filter(({ id }) => piece.variantIds.includes(id));
}

export function getDailyVariants(typeId: string, tier: Tier): Variant[] {
  const prefix = getDailyVariantIdPrefix(typeId, tier);
  return loadVariants(typeId).filter(({ id }) => id.startsWith(prefix));
}

/** Returns the solved example of How to Play. It is never served as a piece. */
export function getExampleVariant(typeId: string): Variant {
  const variant = findVariant(typeId, getExampleVariantId(typeId));
  if (!variant) throw new Error(`No example variant for typeId "${typeId}"`);
  return variant;
}

/** Returns a board, never served as a piece, whose hint path uses `techniqueKey`. */
export function getTechniqueVariant(typeId: string, techniqueKey: string): Variant {
  const variant = loadVariants(typeId).find(({ illustratedTechniques }) =>
    illustratedTechniques?.includes(techniqueKey),
  );
  if (!variant) throw new Error(`No variant of "${typeId}" shows techniqueKey "${techniqueKey}"`);
  return variant;
}
