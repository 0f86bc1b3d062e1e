import { createRange, getSum } from '../../engine/arrays';
import { MAX_DIGIT } from './givens';

// A set of digits is a mask in which bit `d` stands for the digit `d`.

export const DIGITS: readonly number[] = createRange(MAX_DIGIT, 1);

export function createMask(digits: readonly number[]): number {
  return digits.reduce((mask, digit) => mask | (1 << digit), 0);
}

export function listMaskDigits(mask: number): number[] {
  return DIGITS.filter((digit) => (mask >> digit) & 1);
}

function createCombinationTable(): (number[] | undefined)[][] {
  const table = createRange(MAX_DIGIT + 1).map((): (number[] | undefined)[] => []);
  for (const subset of createRange(2 ** MAX_DIGIT)) {
    const digits = listMaskDigits(subset << 1);
    (table[digits.length][getSum(digits)] ??= []).push(subset << 1);
  }
  return table;
}

const COMBINATION_TABLE = createCombinationTable();

/** Returns the mask of every set of `length` distinct digits that adds up to `total`. */
export function getCombinationMasks(length: number, total: number): readonly number[] {
  return COMBINATION_TABLE[length][total] ?? [];
}

/**
 * Returns the digits of all combinations for `total` that meet every cell's mask and that the
 * masks cover together, or 0 if there is none. It is exact when each mask has one digit.
 */
export function getSupportedMask(cellMasks: readonly number[], total: number): number {
  let availableMask = 0;
  for (const mask of cellMasks) availableMask |= mask;
  let supportedMask = 0;
  for (const combination of getCombinationMasks(cellMasks.length, total)) {
    const isCovered = (combination & availableMask) === combination;
    if (isCovered && cellMasks.every((mask) => mask & combination)) supportedMask |= combination;
  }
  return supportedMask;
}
