import { getModulo } from './modulo';

/** The periods from the highest to the lowest. `key` also names the period's sign in the art. */
export const LONG_COUNT_PERIODS = [
  { key: 'baktun', name: 'b’ak’tun', dayCount: 144_000, radix: 20 },
  { key: 'katun', name: 'k’atun', dayCount: 7200, radix: 20 },
  { key: 'tun', name: 'tun', dayCount: 360, radix: 20 },
  { key: 'winal', name: 'winal', dayCount: 20, radix: 18 },
  { key: 'kin', name: 'k’in', dayCount: 1, radix: 20 },
] as const;

export const LORD_COUNT = 9;

/** Returns the five digits of `dayNumber`, b'ak'tun first. */
export function getLongCountDigits(dayNumber: number): number[] {
  return LONG_COUNT_PERIODS.map(({ dayCount, radix }) =>
    getModulo(Math.floor(dayNumber / dayCount), radix),
  );
}

/** Returns the days in a date or distance number of up to five digits, highest period first. */
export function getDayCount(digits: readonly number[]): number {
  const periods = LONG_COUNT_PERIODS.slice(-digits.length);
  return digits.reduce((sum, digit, index) => sum + digit * periods[index].dayCount, 0);
}

export function formatLongCount(dayNumber: number): string {
  return getLongCountDigits(dayNumber).join('.');
}

/** Returns the dayNumber of a date such as "9.8.9.13.0". Spaces around digits are ignored. */
export function parseLongCount(text: string): number {
  const parts = text.split('.').map((part) => part.trim());
  if (parts.length !== LONG_COUNT_PERIODS.length) {
    throw new RangeError(`expected 5 digits separated by dots, received ${parts.length}`);
  }
  LONG_COUNT_PERIODS.forEach(({ key, radix }, index) => {
    if (!/^\d+$/.test(parts[index]) || Number(parts[index]) >= radix) {
      throw new RangeError(`${key} must be an integer from 0 to ${radix - 1}`);
    }
  });
  return getDayCount(parts.map(Number));
}

/** Returns the Lord of the Night, from 1 (G1) to 9 (G9). */
export function getLordOfNight(dayNumber: number): number {
  return getModulo(dayNumber - 1, LORD_COUNT) + 1;
}
