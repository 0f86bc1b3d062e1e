import { createSolvedPiece, type SolvedPieces } from '../src/progress/solvedPiecesSlice';
import { getPieceVariants, PIECES } from '../src/puzzles/content';

/** Returns every dayIndex below `dayCount` as solved with its first variant. */
export function createSolvedPieces(dayCount: number, solvedAt: number): SolvedPieces {
  return Object.fromEntries(
    PIECES.slice(0, dayCount).map((piece) => [
      piece.dayIndex,
      createSolvedPiece(getPieceVariants(piece)[0], solvedAt),
    ]),
  );
}
