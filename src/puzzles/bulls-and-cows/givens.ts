import { z } from 'zod';

import type { MessageValue } from '../../engine/message';
import { createIntegerSchema } from '../givensSchemas';

/** The parts by value, each with its index in `syllableSigns`. */
export const PARTS = [
  { name: 'face', sign: 9 },
  { name: 'fish', sign: 5 },
  { name: 'jar', sign: 6 },
  { name: 'eye', sign: 11 },
  { name: 'leaf', sign: 12 },
  { name: 'bone', sign: 14 },
  { name: 'flower', sign: 22 },
  { name: 'spiral', sign: 1 },
] as const;

export const MAX_COPY_COUNT = 6;
const MIN_SLOT_COUNT = 3;
const MAX_SLOT_COUNT = 5;

/** The values of a part's derived cell, and of the player's mark on it. */
export const PART_OUT = 0;
export const PART_IN = 1;

const scoreSchema = createIntegerSchema(0, MAX_SLOT_COUNT);

/** `exact` parts sit in the right slot; `misplaced` parts belong in another one. */
const copySchema = z.object({
  parts: z
    .array(createIntegerSchema(0, PARTS.length - 1))
    .min(MIN_SLOT_COUNT)
    .max(MAX_SLOT_COUNT),
  exact: scoreSchema,
  misplaced: scoreSchema,
});

export const givensSchema = z
  .object({ copies: z.array(copySchema).min(1).max(MAX_COPY_COUNT) })
  .superRefine(({ copies }, context) => {
    copies.forEach(({ parts, exact, misplaced }, index) => {
      const slotCount = copies[0].parts.length;
      if (parts.length !== slotCount || new Set(parts).size !== slotCount) {
        const message = `expected ${slotCount} distinct parts`;
        context.addIssue({ code: 'custom', path: ['copies', index, 'parts'], message });
      }
      if (exact + misplaced > slotCount) {
        const message = `expected exact + misplaced to be at most ${slotCount}`;
        context.addIssue({ code: 'custom', path: ['copies', index], message });
      }
    });
  });

export type EmblemGivens = z.infer<typeof givensSchema>;
export type Copy = z.infer<typeof copySchema>;

export function getSlotCount({ copies }: EmblemGivens): number {
  return copies[0].parts.length;
}

/** Returns the derived cell that tells whether `part` is in the glyph. */
export function getPartCell(slotCount: number, part: number): number {
  return slotCount + part;
}

export function getPartName(part: number): MessageValue {
  return { key: `parts.${PARTS[part].name}` };
}

/** Returns `parts` as a copy of `original`, with its score. */
export function scoreCopy(original: readonly number[], parts: readonly number[]): Copy {
  const exact = parts.filter((part, slot) => original[slot] === part).length;
  const sharedCount = parts.filter((part) => original.includes(part)).length;
  return { parts: [...parts], exact, misplaced: sharedCount - exact };
}
