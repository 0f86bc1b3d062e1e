import { z } from 'zod';

import { TIERS, type Variant } from '../puzzles/puzzleType';

/** A saved copy of a variant, which keeps a save valid when the bundled content changes. */
export const variantSchema: z.ZodType<Variant> = z.object({
  id: z.string(),
  typeId: z.string(),
  tier: z.literal(TIERS),
  givens: z.unknown(),
  solution: z.array(z.int()),
  canonicalHash: z.string(),
  answerToken: z
    .object({ value: z.int(), cell: z.int().optional(), clue: z.int().optional() })
    .optional(),
});

/** The answer tokens that a keystone reads, by the dayIndex of their piece. */
export const inputTokensSchema = z.record(z.string(), z.int());

export type InputTokens = z.infer<typeof inputTokensSchema>;
