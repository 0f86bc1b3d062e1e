import { formatHaabDate, getHaabDate, HAAB_LENGTH, HAAB_MONTH_LENGTH } from '../../calendar/haab';
import { getModulo } from '../../calendar/modulo';
import { DAY_SIGN_COUNT, getDaySignName, TRECENA_LENGTH } from '../../calendar/tzolkin';
import type { MessageValue } from '../../engine/message';

export const UNITS = ['day', 'winal', 'year'] as const;

export type Unit = (typeof UNITS)[number];

export const DAYS_PER_UNIT: Record<Unit, number> = {
  day: 1,
  winal: HAAB_MONTH_LENGTH,
  year: HAAB_LENGTH,
};

/** One of the three parts of a date. Their cell values do not overlap, so they can share a tray. */
export interface Cycle {
  readonly name: 'number' | 'sign' | 'haab';
  readonly length: number;
  /** The cell value of the cycle's first position. */
  readonly firstValue: number;
  /** Cell value minus the value in the givens. */
  readonly valueOffset: number;
}

export const NUMBER: Cycle = {
  name: 'number',
  length: TRECENA_LENGTH,
  firstValue: 1,
  valueOffset: 0,
};
export const SIGN: Cycle = {
  name: 'sign',
  length: DAY_SIGN_COUNT,
  firstValue: 20,
  valueOffset: 20,
};
export const HAAB: Cycle = { name: 'haab', length: HAAB_LENGTH, firstValue: 40, valueOffset: 40 };
export const CYCLES = [NUMBER, SIGN, HAAB];

/** The symbol of each residue class modulo 5. A sign and a Haab' date meet only within a class. */
const CLASS_SYMBOLS = ['circle', 'triangle', 'square', 'diamond', 'cross'] as const;

export function getCycleCell(date: number, cycle: Cycle): number {
  return date * CYCLES.length + CYCLES.indexOf(cycle);
}

export function getCycleOfValue(value: number): Cycle {
  if (value >= HAAB.firstValue) return HAAB;
  return value >= SIGN.firstValue ? SIGN : NUMBER;
}

export function addDays(value: number, dayCount: number): number {
  const { firstValue, length } = getCycleOfValue(value);
  return firstValue + getModulo(value - firstValue + dayCount, length);
}

export function isUnchangedBy(cycle: Cycle, unit: Unit): boolean {
  return DAYS_PER_UNIT[unit] % cycle.length === 0;
}

/** Returns the residue class of a sign or a Haab' date. Ik' (index 1) meets 0 Pop. */
export function getResidueClass(value: number): number {
  const cycle = getCycleOfValue(value);
  return getModulo(value - cycle.firstValue - (cycle === SIGN ? 1 : 0), CLASS_SYMBOLS.length);
}

export function getClassName(value: number): MessageValue {
  return { key: `symbols.${CLASS_SYMBOLS[getResidueClass(value)]}` };
}

export function formatValue(value: number): string {
  const cycle = getCycleOfValue(value);
  if (cycle === HAAB) return formatHaabDate(getHaabDate(value - HAAB.firstValue));
  return cycle === SIGN ? getDaySignName(value - SIGN.firstValue) : String(value);
}

/** Returns the position of a sign among the signs, or of a month among the months, from 1. */
export function getOrdinal(value: number): number {
  const cycle = getCycleOfValue(value);
  const index = value - cycle.firstValue;
  return (cycle === HAAB ? getHaabDate(index).monthIndex : index) + 1;
}
