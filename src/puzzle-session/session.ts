import { z } from 'zod';

import { inputTokensSchema, variantSchema } from '../progress/variantSchema';

export const HINT_LEVELS = ['look', 'explain', 'reveal'] as const;
export type HintLevel = (typeof HINT_LEVELS)[number];

const integersSchema = z.array(z.int());

/** The changes of one undo step. Each tuple is [cell, before, after]. */
const boardDiffSchema = z.object({
  values: z.array(z.tuple([z.int(), z.int(), z.int()])),
  pencilMarks: z.array(z.tuple([z.int(), integersSchema, integersSchema])),
});

const paidHintSchema = z.object({
  /** The position that the step was computed from. Its pages are recomputed from it. */
  values: integersSchema,
  placements: z.array(z.object({ cell: z.int(), value: z.int() })),
  levels: z.array(z.enum(HINT_LEVELS)),
});

const wrongSealSchema = z.object({
  sealedAt: z.number(),
  wrongCells: integersSchema,
  unmetClues: integersSchema,
  brokenRuleKey: z.string().optional(),
  inkSpent: z.int(),
  /** The cells changed since the Seal, which are no longer shaded. */
  changedCells: integersSchema,
});

const lessonProgressSchema = z.discriminatedUnion('phase', [
  z.object({ phase: z.literal('intro'), index: z.int() }),
  /** `values` is the position that the guided step is computed from. */
  z.object({ phase: z.literal('guided'), index: z.int(), values: integersSchema }),
  z.object({ phase: z.literal('closing') }),
]);

/** Everything that starts afresh on each layer of a keystone. Any other piece has one layer. */
const layerProgressSchema = z.object({
  layerIndex: z.int().nonnegative(),
  /** One value per entry cell: the givens plus the player's entries. */
  values: integersSchema,
  /** Keyed by cell. */
  pencilMarks: z.record(z.string(), integersSchema),
  undoStack: z.array(boardDiffSchema),
  redoStack: z.array(boardDiffSchema),
  sealCount: z.int().nonnegative(),
  wrongSeal: wrongSealSchema.nullable(),
  /** Oldest first. A step stays here after it is made, so undoing it never charges again. */
  paidHints: z.array(paidHintSchema),
  /** The wrong entries that a hint has pointed at and that have not changed since. */
  hintedWrongCells: integersSchema,
});

export const sessionSchema = layerProgressSchema.extend({
  variant: variantSchema,
  inputTokens: inputTokensSchema,
  lesson: lessonProgressSchema.nullable(),
});

export type BoardDiff = z.infer<typeof boardDiffSchema>;
export type PaidHint = z.infer<typeof paidHintSchema>;
export type WrongSeal = z.infer<typeof wrongSealSchema>;
export type LessonProgress = z.infer<typeof lessonProgressSchema>;
export type LayerProgress = z.infer<typeof layerProgressSchema>;
/** An opened, unsolved piece. */
export type Session = z.infer<typeof sessionSchema>;

export function createLayerProgress(
  layerIndex: number,
  givenValues: readonly number[],
): LayerProgress {
  return {
    layerIndex,
    values: [...givenValues],
    pencilMarks: {},
    undoStack: [],
    redoStack: [],
    sealCount: 0,
    wrongSeal: null,
    paidHints: [],
    hintedWrongCells: [],
  };
}
