import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { pieceSolved } from '../puzzle-session/actions';
import type { Variant } from '../puzzles/puzzleType';
import { inputTokensSchema, variantSchema, type InputTokens } from './variantSchema';

export const solvedPiecesSchema = z.object({
  variant: variantSchema,
  solvedAt: z.number(),
  /** The values that this piece feeds into a keystone. */
  answerTokens: z.array(z.int()),
  inputTokens: inputTokensSchema,
});

export type SolvedPiece = z.infer<typeof solvedPiecesSchema>;
/** Keyed by dayIndex. */
export type SolvedPieces = Record<string, SolvedPiece>;

export function getAnswerTokens({ answerToken }: Variant): number[] {
  return answerToken ? [answerToken.value] : [];
}

export function createSolvedPiece(
  variant: Variant,
  solvedAt: number,
  inputTokens: InputTokens = {},
): SolvedPiece {
  return { variant, solvedAt, answerTokens: getAnswerTokens(variant), inputTokens };
}

const initialState: SolvedPieces = {};

export const solvedPiecesSlice = createSlice({
  name: 'solvedPieces',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(pieceSolved, (solvedPieces: SolvedPieces, action) => {
      const { source, variant, solvedAt, inputTokens } = action.payload;
      if (source.kind !== 'wheel') return;
      solvedPieces[source.dayIndex] = createSolvedPiece(variant, solvedAt, inputTokens);
    });
  },
});
