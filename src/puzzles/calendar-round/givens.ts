import { z } from 'zod';

import { createRange } from '../../engine/arrays';
import { EMPTY } from '../../engine/model';
import type { ValueGroup } from '../../engine/techniques/valueGroups';
import { createIntegerSchema } from '../givensSchemas';
import {
  addDays,
  CYCLES,
  DAYS_PER_UNIT,
  getCycleCell,
  HAAB,
  NUMBER,
  SIGN,
  UNITS,
  type Cycle,
  type Unit,
} from './cycles';

/** How many units a link can span. */
export const LINK_LENGTHS = createRange(4, 1);

const MAX_DATE_COUNT = 6;

const numberSchema = createIntegerSchema(1, NUMBER.length);
const signSchema = createIntegerSchema(0, SIGN.length - 1);
const haabSchema = createIntegerSchema(0, HAAB.length - 1);

/** Null is a lost value. `haab` counts days since 0 Pop. `units[i]` links dates i and i + 1. */
export const givensSchema = z
  .object({
    dates: z
      .array(
        z.object({
          number: numberSchema.nullable(),
          sign: signSchema.nullable(),
          haab: haabSchema.nullable(),
        }),
      )
      .min(2)
      .max(MAX_DATE_COUNT),
    units: z.array(z.enum(UNITS)),
    tray: z.object({
      number: z.array(numberSchema),
      sign: z.array(signSchema),
      haab: z.array(haabSchema),
    }),
  })
  .superRefine(({ dates, units, tray }, context) => {
    if (units.length !== dates.length - 1) {
      const message = `expected ${dates.length - 1} units, received ${units.length}`;
      context.addIssue({ code: 'custom', path: ['units'], message });
    }
    for (const { name } of CYCLES) {
      if (tray[name].length === dates.filter((date) => date[name] === null).length) continue;
      const message = `expected one tile per date whose ${name} is null`;
      context.addIssue({ code: 'custom', path: ['tray', name], message });
    }
  });

export type CalendarRoundGivens = z.infer<typeof givensSchema>;

export interface Link {
  /** The earlier date, which is also the link's clue index. */
  readonly date: number;
  readonly unit: Unit;
  /** The derived cell that holds the link's length. */
  readonly lengthCell: number;
}

export function listLinks({ dates, units }: CalendarRoundGivens): Link[] {
  return units.map((unit, date) => ({
    date,
    unit,
    lengthCell: dates.length * CYCLES.length + date,
  }));
}

export function getLinkEnds({ date }: Link, cycle: Cycle): [earlier: number, later: number] {
  return [getCycleCell(date, cycle), getCycleCell(date + 1, cycle)];
}

export function addUnits(value: number, unit: Unit, unitCount: number): number {
  return addDays(value, unitCount * DAYS_PER_UNIT[unit]);
}

/** Returns the lengths that agree with every cycle that has a value at both ends of `link`. */
export function listVisibleLengths(link: Link, values: readonly number[]): number[] {
  return LINK_LENGTHS.filter((length) =>
    CYCLES.every((cycle) => {
      const [earlier, later] = getLinkEnds(link, cycle).map((cell) => values[cell]);
      return earlier === EMPTY || later === EMPTY || addUnits(earlier, link.unit, length) === later;
    }),
  );
}

export function listGivenValues({ dates }: CalendarRoundGivens): number[] {
  return dates.flatMap((date) =>
    CYCLES.map(({ name, valueOffset }) => (date[name] === null ? EMPTY : date[name] + valueOffset)),
  );
}

/** Returns one tray per cycle, in the order of `CYCLES`. */
export function listTrays({ dates, tray }: CalendarRoundGivens): ValueGroup[] {
  return CYCLES.map((cycle) => ({
    cells: dates.flatMap((date, index) =>
      date[cycle.name] === null ? getCycleCell(index, cycle) : [],
    ),
    values: tray[cycle.name].map((value) => value + cycle.valueOffset),
  }));
}
