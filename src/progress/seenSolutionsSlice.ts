import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** The seen solutions of one type, by canonicalHash. */
export const seenSolutionsSchema = z.record(
  z.string(),
  z.object({ firstSeenAt: z.number(), lastSeenAt: z.number() }),
);

export type SeenHashes = z.infer<typeof seenSolutionsSchema>;
/** Keyed by typeId. */
export type SeenSolutions = Record<string, SeenHashes>;

const initialState: SeenSolutions = {};

export const seenSolutionsSlice = createSlice({
  name: 'seenSolutions',
  initialState,
  reducers: {
    solutionSeen(
      seenSolutions,
      action: PayloadAction<{ typeId: string; canonicalHash: string; seenAt: number }>,
    ) {
      const { typeId, canonicalHash, seenAt } = action.payload;
      const seenHashes = seenSolutions[typeId] ?? {};
      const firstSeenAt = seenHashes[canonicalHash]?.firstSeenAt ?? seenAt;
      seenHashes[canonicalHash] = { firstSeenAt, lastSeenAt: seenAt };
      seenSolutions[typeId] = seenHashes;
    },
  },
});

export const { solutionSeen } = seenSolutionsSlice.actions;
