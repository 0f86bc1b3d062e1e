import { z } from 'zod';

import { getModulo } from '../../calendar/modulo';
import { TRECENA_LENGTH } from '../../calendar/tzolkin';
import { createIntegerSchema } from '../givensSchemas';

export const SLOT_COUNT = TRECENA_LENGTH;
export const MAX_RING_COUNT = 5;

/** At stop `n` a ring is turned `n` slots clockwise. */
export const STOPS = [0, 1, 2, 3];

const STOP_NAMES = 'ABCD';

/**
 * `rings` runs from the outermost inward, with "#" for each mark at stop 0. Slots and `spokes` run
 * clockwise from the top; a spoke without a total is null.
 */
export const givensSchema = z
  .object({
    rings: z
      .array(
        z
          .string()
          .regex(/^[#.]+$/)
          .length(SLOT_COUNT),
      )
      .min(1)
      .max(MAX_RING_COUNT),
    spokes: z.array(createIntegerSchema(0, MAX_RING_COUNT).nullable()).length(SLOT_COUNT),
  })
  .refine(({ rings, spokes }) => spokes.every((total) => (total ?? 0) <= rings.length), {
    path: ['spokes'],
    message: 'expected no total above the ring count',
  });

export type RingGivens = z.infer<typeof givensSchema>;

export interface Spoke {
  /** Its slot, which is also its clue index. */
  readonly slot: number;
  readonly total: number;
}

export function listSpokes({ spokes }: RingGivens): Spoke[] {
  return spokes.flatMap((total, slot) => (total === null ? [] : { slot, total }));
}

/** Returns 1 if a ring with `pattern` has a mark on the spoke at `slot`, and otherwise 0. */
export function countMarks(pattern: string, stop: number, slot: number): number {
  return pattern[getModulo(slot - stop, SLOT_COUNT)] === '#' ? 1 : 0;
}

export function getStopName(stop: number): string {
  return STOP_NAMES[stop];
}
