import { createAction } from '@reduxjs/toolkit';

import type { InputTokens } from '../progress/variantSchema';
import type { Tier, Variant } from '../puzzles/puzzleType';
import type { PuzzleSource } from './puzzleSource';

export interface Solve {
  readonly source: PuzzleSource;
  readonly variant: Variant;
  readonly solvedAt: number;
  readonly inputTokens?: InputTokens;
}

export interface PieceSolvedPayload extends Solve {
  readonly typeId: string;
  readonly tier: Tier;
}

/** A correct Seal on a wheel piece, a daily piece, or the last layer of a keystone. */
export const pieceSolved = createAction(
  'puzzleSession/pieceSolved',
  (solve: Solve): { payload: PieceSolvedPayload } => ({
    payload: { ...solve, typeId: solve.variant.typeId, tier: solve.variant.tier },
  }),
);
