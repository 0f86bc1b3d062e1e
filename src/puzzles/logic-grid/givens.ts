import { z } from 'zod';

import { createRange } from '../../engine/arrays';
import type { MessageParams, MessageValue } from '../../engine/message';
import type { ValueGroup } from '../../engine/techniques/valueGroups';
import { createIntegerSchema } from '../givensSchemas';
import { splitDigitPair } from '../stela/dateParts';
import { DIGIT_COUNT, formatDigits } from '../stela/digits';

/** An item is a ruler or a city. Its value is its index in this list. */
// prettier-ignore
export const ITEM_KEYS = [
  'bat', 'deer', 'jaguar', 'macaw', 'serpent', 'turtle',
  'cacao', 'ceiba', 'lily', 'maize', 'torch',
] as const;

export const RULER_COUNT = 6;
export const MAX_CLUE_COUNT = 8;

const MAX_TUN_COUNT = DIGIT_COUNT * DIGIT_COUNT - 1;

const itemSchema = createIntegerSchema(0, ITEM_KEYS.length - 1);
const rulerSchema = createIntegerSchema(0, RULER_COUNT - 1);
const citySchema = createIntegerSchema(RULER_COUNT, ITEM_KEYS.length - 1);
const tunCountSchema = createIntegerSchema(0, MAX_TUN_COUNT);

/** In `before`, `next` and `apart`, the first item is the earlier one. */
const clueSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['ending', 'notEnding']), items: z.tuple([itemSchema]) }),
  z.object({ kind: z.enum(['same', 'different']), items: z.tuple([rulerSchema, citySchema]) }),
  z.object({ kind: z.enum(['before', 'next']), items: z.tuple([itemSchema, itemSchema]) }),
  z.object({
    kind: z.literal('apart'),
    items: z.tuple([itemSchema, itemSchema]),
    tuns: tunCountSchema,
  }),
]);

export type Clue = z.infer<typeof clueSchema>;

function isAscending(values: readonly number[]): boolean {
  return values.every((value, index) => index === 0 || value > values[index - 1]);
}

const ASCENDING_MESSAGE = 'expected distinct values in ascending order';

/** A date is its number of tuns since the start of the b'ak'tun. `cities` can be empty. */
export const givensSchema = z
  .object({
    dates: z.array(tunCountSchema).min(3).max(5).refine(isAscending, ASCENDING_MESSAGE),
    rulers: z.array(rulerSchema).refine(isAscending, ASCENDING_MESSAGE),
    cities: z.array(citySchema).refine(isAscending, ASCENDING_MESSAGE),
    clues: z.array(clueSchema).max(MAX_CLUE_COUNT),
  })
  .refine(({ dates, rulers }) => rulers.length === dates.length, {
    path: ['rulers'],
    message: 'expected one ruler per date',
  })
  .refine(({ dates, cities }) => cities.length === 0 || cities.length === dates.length, {
    path: ['cities'],
    message: 'expected one city per date, or none',
  })
  .refine(
    ({ rulers, cities, clues }) =>
      clues.every(
        ({ items }) =>
          new Set(items).size === items.length &&
          items.every((item) => rulers.includes(item) || cities.includes(item)),
      ),
    { path: ['clues'], message: 'expected distinct items from rulers and cities' },
  );

export type LogicGridGivens = z.infer<typeof givensSchema>;

/** Returns the rulers' tray, then the cities' if there are any. Each has one cell per date. */
export function listTrays({ dates, rulers, cities }: LogicGridGivens): ValueGroup[] {
  return [rulers, cities]
    .filter((values) => values.length > 0)
    .map((values, index) => ({ cells: createRange(dates.length, index * dates.length), values }));
}

/** Returns the cells that can hold `item`, one per date. */
export function getItemCells(dateCount: number, item: number): number[] {
  return createRange(dateCount, item < RULER_COUNT ? 0 : dateCount);
}

export function isKatunEnding(tunCount: number): boolean {
  return tunCount % DIGIT_COUNT === 0;
}

/** Whether `clue` holds with its items at `dateIndexes`. */
export function isClueMet(
  clue: Clue,
  dates: readonly number[],
  [first, second]: readonly number[],
): boolean {
  switch (clue.kind) {
    case 'ending':
      return isKatunEnding(dates[first]);
    case 'notEnding':
      return !isKatunEnding(dates[first]);
    case 'same':
      return first === second;
    case 'different':
      return first !== second;
    case 'before':
      return first < second;
    case 'next':
      return first + 1 === second;
    case 'apart':
      return dates[second] - dates[first] === clue.tuns;
  }
}

export function getItemName(item: number): MessageValue & { key: string } {
  return { key: `items.${ITEM_KEYS[item]}` };
}

export function formatDate(tunCount: number): string {
  return formatDigits([...splitDigitPair(tunCount), 0, 0]);
}

/** Returns a distance number such as "15.0.0" or "1.5.0.0". */
export function formatDistance(tunCount: number): string {
  const digits = tunCount < DIGIT_COUNT ? [tunCount] : splitDigitPair(tunCount);
  return [...digits, 0, 0].join('.');
}

/** Returns the values of the sentence that states `clue`. */
export function getClueParams(clue: Clue): MessageParams {
  const [first, second = first] = clue.items.map(getItemName);
  return { first, second, ...(clue.kind === 'apart' && { distance: formatDistance(clue.tuns) }) };
}
