import { z } from 'zod';

import { DAY_SIGN_COUNT, getDaySignName, TRECENA_LENGTH } from '../../calendar/tzolkin';
import { createRange } from '../../engine/arrays';
import type { ValueGroup } from '../../engine/techniques/valueGroups';
import { createIntegerSchema } from '../givensSchemas';

export const MAX_LINK_DAYS = 39;

/** The pairs of dates that are linked, by the number of dates. No two links cross on the board. */
// prettier-ignore
export const LINKED_PAIRS: Readonly<Record<number, readonly (readonly [number, number])[]>> = {
  3: [[0, 1], [0, 2], [1, 2]],
  4: [[0, 1], [0, 2], [0, 3], [1, 3], [2, 3]],
  5: [[0, 1], [0, 2], [0, 3], [1, 3], [2, 3], [2, 4], [3, 4]],
};

const daysSchema = createIntegerSchema(1, MAX_LINK_DAYS);

/** Null is a lost value. `links` follows `LINKED_PAIRS`; a reversed link points at the first date. */
export const givensSchema = z
  .object({
    dates: z
      .array(
        z.object({
          number: createIntegerSchema(1, TRECENA_LENGTH).nullable(),
          sign: createIntegerSchema(0, DAY_SIGN_COUNT - 1).nullable(),
        }),
      )
      .min(3)
      .max(5),
    links: z.array(z.object({ days: daysSchema.nullable(), isReversed: z.boolean() })),
    tray: z.array(daysSchema),
  })
  .refine(({ dates, links }) => links.length === LINKED_PAIRS[dates.length]?.length, {
    path: ['links'],
    message: 'expected 3, 5 or 7 links for 3, 4 or 5 dates',
  })
  .refine(({ links, tray }) => tray.length === links.filter(({ days }) => days === null).length, {
    path: ['tray'],
    message: 'expected one length per link whose days is null',
  });

export type OffsetsGivens = z.infer<typeof givensSchema>;

/** One of the two cycles. Each date has a cell per wheel; the links' cells follow all of those. */
export interface Wheel {
  readonly name: 'number' | 'sign';
  readonly length: number;
  readonly firstValue: number;
  getCell(date: number): number;
  formatValue(value: number): number | string;
}

export const NUMBER_WHEEL: Wheel = {
  name: 'number',
  length: TRECENA_LENGTH,
  firstValue: 1,
  getCell: (date) => 2 * date,
  formatValue: Number,
};

export const SIGN_WHEEL: Wheel = {
  name: 'sign',
  length: DAY_SIGN_COUNT,
  firstValue: 0,
  getCell: (date) => 2 * date + 1,
  // The position on the wheel lets a reader check a step by addition.
  formatValue: (sign) => `${getDaySignName(sign)}\u00a0(${sign + 1})`,
};

export const WHEELS = [NUMBER_WHEEL, SIGN_WHEEL];

export interface Link {
  readonly cell: number;
  /** The earlier and the later date. */
  readonly from: number;
  readonly to: number;
}

export function listLinks({ dates, links }: OffsetsGivens): Link[] {
  return LINKED_PAIRS[dates.length].map(([first, second], index) => ({
    cell: 2 * dates.length + index,
    ...(links[index].isReversed ? { from: second, to: first } : { from: first, to: second }),
  }));
}

/** Returns the date that `cell` belongs to, or undefined for a link. */
export function getDateOfCell({ dates }: OffsetsGivens, cell: number): number | undefined {
  return cell < 2 * dates.length ? Math.floor(cell / 2) : undefined;
}

export function getTray({ dates, links, tray }: OffsetsGivens): ValueGroup {
  const lostIndexes = createRange(links.length).filter((index) => links[index].days === null);
  return { cells: lostIndexes.map((index) => 2 * dates.length + index), values: tray };
}
