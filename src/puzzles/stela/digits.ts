import { z } from 'zod';

import { getBarCount, getDotCount } from '../../boards/shapes/numeralStrokes';
import { LONG_COUNT_PERIODS } from '../../calendar/longCount';
import { createRange } from '../../engine/arrays';
import type { MessageValue } from '../../engine/message';
import { EMPTY, type Rule } from '../../engine/model';
import { createIntegerSchema } from '../givensSchemas';

/** Every date lies in this b'ak'tun, so a date has cells only for the four lower periods. */
export const BAKTUN_DIGIT = 9;
export const PERIODS = LONG_COUNT_PERIODS.slice(1);
export const PERIOD_COUNT = PERIODS.length;
export const WINAL_PERIOD = 2;
export const KIN_PERIOD = 3;
export const DIGIT_COUNT = 20;
export const WINAL_RADIX = PERIODS[WINAL_PERIOD].radix;

export const digitSchema = createIntegerSchema(0, DIGIT_COUNT - 1);

/** A legible digit, a lost one (null), or one that keeps only its bars or only its dots. */
export const carvedDigitSchema = z.union([
  digitSchema,
  z.null(),
  z.strictObject({ bars: createIntegerSchema(1, 3) }),
  z.strictObject({ dots: createIntegerSchema(1, 4) }),
]);

export type CarvedDigit = z.infer<typeof carvedDigitSchema>;
export type Strokes = Exclude<CarvedDigit, number | null>;

/** Returns the cells of the date or distance number at `index`, k'atun first. */
export function getDigitCells(index: number): number[] {
  return createRange(PERIOD_COUNT, index * PERIOD_COUNT);
}

export function getGivenValue(digit: CarvedDigit): number {
  return typeof digit === 'number' ? digit : EMPTY;
}

export function getStrokes(digit: CarvedDigit): Strokes | undefined {
  return typeof digit === 'number' || digit === null ? undefined : digit;
}

export function matchesCarving(digit: CarvedDigit, value: number): boolean {
  if (digit === null) return true;
  if (typeof digit === 'number') return digit === value;
  return 'bars' in digit ? getBarCount(value) === digit.bars : getDotCount(value) === digit.dots;
}

/** Returns each way in which `value` can keep some strokes. The shell of zero has none. */
export function listPossibleStrokes(value: number): Strokes[] {
  const [bars, dots] = [getBarCount(value), getDotCount(value)];
  return [...(bars > 0 ? [{ bars }] : []), ...(dots > 0 ? [{ dots }] : [])];
}

export function getStrokesName(strokes: Strokes): MessageValue {
  return { key: 'bars' in strokes ? `strokes.bars${strokes.bars}` : `strokes.dots${strokes.dots}` };
}

/** Returns the rules that single digits obey. `digits` is indexed by cell. */
export function createDigitRules(digits: readonly CarvedDigit[]): Rule[] {
  return digits.flatMap((digit, cell) => {
    const createRule = (key: string, isAllowed: (value: number) => boolean): Rule => ({
      key,
      cells: [cell],
      isSatisfiable: (candidates) => candidates[cell].some(isAllowed),
    });
    const isWinal = cell % PERIOD_COUNT === WINAL_PERIOD;
    return [
      ...(getStrokes(digit)
        ? [createRule('strokes', (value) => matchesCarving(digit, value))]
        : []),
      ...(isWinal ? [createRule('winalLimit', (value) => value < WINAL_RADIX)] : []),
    ];
  });
}

/** Returns a date such as "9.12.?.4.0", with a question mark for each EMPTY digit. */
export function formatDigits(digits: readonly number[]): string {
  return [BAKTUN_DIGIT, ...digits].map((digit) => (digit === EMPTY ? '?' : digit)).join('.');
}
