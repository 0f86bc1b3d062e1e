import { z } from 'zod';

import { getModulo } from '../../calendar/modulo';
import { addToTzolkinNumber, TRECENA_LENGTH } from '../../calendar/tzolkin';
import { createRange, getSortedUnique } from '../../engine/arrays';
import { createIntegerSchema } from '../givensSchemas';

const MAX_DISTANCE = 6;
const MAX_CHORD_COUNT = 4;

/** Slots run clockwise from the top. */
export const SLOTS = createRange(TRECENA_LENGTH);
export const NUMBERS = createRange(TRECENA_LENGTH, 1);

/** Two slots, and how far apart their numbers are. */
export interface Tag {
  /** The clue index: the slot for a rim tag, 13 plus its index for a chord. */
  readonly clue: number;
  readonly from: number;
  readonly to: number;
  readonly distance: number;
}

export type Chord = Pick<Tag, 'from' | 'to'>;

/** Returns the shorter way between two numbers, or two slots, on the 13-cycle. */
export function getCyclicDistance(first: number, second: number): number {
  const difference = getModulo(first - second, TRECENA_LENGTH);
  return Math.min(difference, TRECENA_LENGTH - difference);
}

/** Returns the two numbers at `distance` from `number`, in ascending order. */
export function listPartners(number: number, distance: number): number[] {
  return getSortedUnique([
    addToTzolkinNumber(number, distance),
    addToTzolkinNumber(number, -distance),
  ]);
}

/** Whether two chords, each with `from` below `to`, cross or coincide. */
export function doChordsOverlap(first: Chord, second: Chord): boolean {
  const startsInside = (outer: Chord, inner: Chord): boolean =>
    outer.from < inner.from && inner.from < outer.to && outer.to < inner.to;
  const isEqual = first.from === second.from && first.to === second.to;
  return isEqual || startsInside(first, second) || startsInside(second, first);
}

const slotSchema = createIntegerSchema(0, TRECENA_LENGTH - 1);

/** `rim[slot]` is the distance to the next slot. 0 means no given number and no tag. */
export const givensSchema = z
  .object({
    numbers: z.array(createIntegerSchema(0, TRECENA_LENGTH)).length(TRECENA_LENGTH),
    rim: z.array(createIntegerSchema(0, MAX_DISTANCE)).length(TRECENA_LENGTH),
    chords: z
      .array(
        z.object({
          from: slotSchema,
          to: slotSchema,
          distance: createIntegerSchema(1, MAX_DISTANCE),
        }),
      )
      .max(MAX_CHORD_COUNT),
  })
  .superRefine(({ chords }, context) => {
    chords.forEach((chord, index) => {
      const path = ['chords', index];
      if (chord.from > chord.to || getCyclicDistance(chord.from, chord.to) < 2) {
        context.addIssue({
          code: 'custom',
          path,
          message: 'expected from < to, and slots that are not adjacent',
        });
      } else if (chords.slice(0, index).some((other) => doChordsOverlap(chord, other))) {
        context.addIssue({
          code: 'custom',
          path,
          message: 'expected a chord that overlaps no other',
        });
      }
    });
  });

export type RingGivens = z.infer<typeof givensSchema>;

export function listTags({ rim, chords }: RingGivens): Tag[] {
  return [
    ...rim.map((distance, slot) => ({
      clue: slot,
      from: slot,
      to: (slot + 1) % TRECENA_LENGTH,
      distance,
    })),
    ...chords.map((chord, index) => ({ clue: TRECENA_LENGTH + index, ...chord })),
  ].filter(({ distance }) => distance > 0);
}

/** Returns the tags of `slot`, each oriented so that `from` is `slot`. */
export function listSlotTags(tags: readonly Tag[], slot: number): Tag[] {
  return tags.flatMap((tag) => {
    if (tag.to === slot) return { ...tag, from: slot, to: tag.from };
    return tag.from === slot ? tag : [];
  });
}
