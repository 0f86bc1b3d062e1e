import { LORD_COUNT, LONG_COUNT_PERIODS } from '../../src/calendar/longCount';
import { DAY_SIGN_COUNT, TRECENA_LENGTH } from '../../src/calendar/tzolkin';
import { createRange } from '../../src/engine/arrays';
import { getLordClue, getSignClue } from '../../src/puzzles/stela/dates';
import { MAX_DISTANCE_TUNS, type DateGraphGivens } from '../../src/puzzles/date-graph/givens';
import type { DistanceGivens } from '../../src/puzzles/distance-numbers/givens';
import type { JsonPath } from '../../src/puzzles/keystone';
import type { MapGivens } from '../../src/puzzles/map-coloring/givens';
import type { RingGivens } from '../../src/puzzles/trecena-ring/givens';
import type { OffsetsGivens, Wheel } from '../../src/puzzles/tzolkin-offsets/givens';
import type { PathGivens } from '../../src/puzzles/tzolkin-path/givens';
import { BASE, type VigesimalAdditionGivens } from '../../src/puzzles/vigesimal-addition/givens';
import { BEARER, NUMBER, type YearBearersGivens } from '../../src/puzzles/year-bearers/givens';

/** A position in a board's givens that can hold a keystone input. */
export interface InputSlot {
  readonly path: JsonPath;
  /** What the slot holds. It is absent unless it is one of `domain`. */
  readonly value: unknown;
  /** What the slot could hold if the input were unknown. */
  readonly domain: readonly number[];
  readonly cell?: number;
  readonly clue?: number;
}

interface CluedDates {
  readonly dates: readonly { readonly sign: number | null; readonly lord: number | null }[];
}

const DAY_NUMBERS = createRange(TRECENA_LENGTH, 1);
const SIGNS = createRange(DAY_SIGN_COUNT);

export function listAddendSlots({ sums: [sum] }: VigesimalAdditionGivens): InputSlot[] {
  return (['upper', 'lower'] as const).flatMap((row, rowIndex) =>
    sum[row].map((value, index) => ({
      path: ['sums', 0, row, index],
      value,
      domain: createRange(BASE),
      cell: rowIndex * sum[row].length + index,
    })),
  );
}

export function listRingSlots({ numbers }: RingGivens): InputSlot[] {
  return numbers.map((value, cell) => ({
    path: ['numbers', cell],
    value,
    domain: DAY_NUMBERS,
    cell,
  }));
}

export function listWheelSlots({ dates }: OffsetsGivens, wheel: Wheel): InputSlot[] {
  return dates.map((date, index) => ({
    path: ['dates', index, wheel.name],
    value: date[wheel.name],
    domain: createRange(wheel.length, wheel.firstValue),
    cell: wheel.getCell(index),
  }));
}

export function listDateSignSlots({ dates }: CluedDates): InputSlot[] {
  return dates.map(({ sign }, index) => ({
    path: ['dates', index, 'sign'],
    value: sign,
    domain: SIGNS,
    clue: getSignClue(index),
  }));
}

export function listDateLordSlots({ dates }: CluedDates): InputSlot[] {
  return dates.map(({ lord }, index) => ({
    path: ['dates', index, 'lord'],
    value: lord,
    domain: createRange(LORD_COUNT, 1),
    clue: getLordClue(index),
  }));
}

export function listGridSlots(grid: readonly (readonly number[])[], maxValue: number): InputSlot[] {
  return grid.flatMap((values, row) =>
    values.map((value, column) => ({
      path: ['grid', row, column],
      value,
      domain: createRange(maxValue, 1),
      cell: row * values.length + column,
    })),
  );
}

/** `periods` count from the k'atun. The columns of dates and distance numbers alternate. */
export function listDigitSlots(
  { dates, distances }: DistanceGivens,
  periods: readonly number[],
): InputSlot[] {
  const columns = [
    ...dates.map((digits, index) => ({ digits, path: ['dates', index], column: 2 * index })),
    ...distances.map(({ digits }, index) => ({
      digits,
      path: ['distances', index, 'digits'],
      column: 2 * index + 1,
    })),
  ];
  return columns.flatMap(({ digits, path, column }) =>
    periods.map((period) => ({
      path: [...path, period],
      value: digits[period],
      domain: createRange(LONG_COUNT_PERIODS[period + 1].radix),
      cell: column * digits.length + period,
    })),
  );
}

export function listYearNumberSlots({ numbers }: YearBearersGivens): InputSlot[] {
  return numbers.map((value, year) => ({
    path: ['numbers', year],
    value,
    domain: NUMBER.values,
    cell: NUMBER.getCell(year),
  }));
}

export function listDirectionSlots({ directions }: MapGivens): InputSlot[] {
  return directions.map((value, cell) => ({
    path: ['directions', cell],
    value,
    domain: BEARER.values,
    cell,
  }));
}

export function listLinkDistanceSlots({ links }: DateGraphGivens): InputSlot[] {
  return links.map(({ tuns }, clue) => ({
    path: ['links', clue, 'tuns'],
    value: tuns,
    domain: createRange(MAX_DISTANCE_TUNS, 1),
    clue,
  }));
}

export function listPathSignSlots({ clues }: PathGivens): InputSlot[] {
  return clues.map(([square, , sign], index) => ({
    path: ['clues', index, 2],
    value: sign,
    domain: SIGNS,
    clue: square,
  }));
}
