import { z } from 'zod';

import { getDayCount, getLordOfNight, LORD_COUNT } from '../../calendar/longCount';
import { DAY_SIGN_COUNT, getDayIndex, getTzolkinDate } from '../../calendar/tzolkin';
import { createRange } from '../../engine/arrays';
import { EMPTY, type Rule } from '../../engine/model';
import { createIntegerSchema } from '../givensSchemas';
import { DIGIT_COUNT, getDigitCells, KIN_PERIOD, WINAL_PERIOD, WINAL_RADIX } from './digits';

/** The day sign and the Lord of the Night that are carved with a date. Null is lost. */
export const dateCluesSchema = z.object({
  sign: createIntegerSchema(0, DAY_SIGN_COUNT - 1).nullable(),
  lord: createIntegerSchema(1, LORD_COUNT).nullable(),
});

export type DateClues = z.infer<typeof dateCluesSchema>;

export function getSignClue(dateIndex: number): number {
  return 2 * dateIndex;
}

export function getLordClue(dateIndex: number): number {
  return 2 * dateIndex + 1;
}

/** The higher periods are multiples of 20 days, so the k'in alone decides the sign. */
function getSignOfKin(kin: number): number {
  return getTzolkinDate(getDayIndex(kin)).signIndex;
}

export function getKinOfSign(sign: number): number {
  return createRange(DIGIT_COUNT).findIndex((kin) => getSignOfKin(kin) === sign);
}

/** The higher periods are multiples of 9 days, so the winal and the k'in decide the Lord. */
export function getLord(winal: number, kin: number): number {
  return getLordOfNight(getDayCount([winal, kin]));
}

export function listWinals(lord: number, kin: number): number[] {
  return createRange(WINAL_RADIX).filter((winal) => getLord(winal, kin) === lord);
}

export function listKins(lord: number, winal: number): number[] {
  return createRange(DIGIT_COUNT).filter((kin) => getLord(winal, kin) === lord);
}

export function formatLord(lord: number): string {
  return `G${lord}`;
}

/** Returns the clues that a date with all of its `digits` would carry. */
export function getDateClues(digits: readonly number[]): DateClues {
  const kin = digits[KIN_PERIOD];
  return { sign: getSignOfKin(kin), lord: getLord(digits[WINAL_PERIOD], kin) };
}

/** Returns a number that orders dates digit by digit. An EMPTY digit counts as `fillDigit`. */
export function getSortKey(digits: readonly number[], fillDigit = 0): number {
  return digits.reduce(
    (key, digit) => key * DIGIT_COUNT + (digit === EMPTY ? fillDigit : digit),
    0,
  );
}

function createOrderRule(laterIndex: number): Rule {
  const earlierCells = getDigitCells(laterIndex - 1);
  const laterCells = getDigitCells(laterIndex);
  return {
    key: 'order',
    cells: [...earlierCells, ...laterCells],
    isSatisfiable: (candidates) =>
      getSortKey(earlierCells.map((cell) => Math.min(...candidates[cell]))) <
      getSortKey(laterCells.map((cell) => Math.max(...candidates[cell]))),
  };
}

/** Returns the rules of the signs, the Lords and the order of `dates`, earliest first. */
export function createDateRules(dates: readonly DateClues[]): Rule[] {
  return dates.flatMap(({ sign, lord }, index) => {
    const [winalCell, kinCell] = getDigitCells(index).slice(WINAL_PERIOD);
    const signRule: Rule = {
      key: 'sign',
      cells: [kinCell],
      clues: [getSignClue(index)],
      isSatisfiable: (candidates) => candidates[kinCell].some((kin) => getSignOfKin(kin) === sign),
    };
    const lordRule: Rule = {
      key: 'lord',
      cells: [winalCell, kinCell],
      clues: [getLordClue(index)],
      isSatisfiable: (candidates) =>
        candidates[winalCell].some((winal) =>
          candidates[kinCell].some((kin) => getLord(winal, kin) === lord),
        ),
    };
    return [
      ...(sign === null ? [] : [signRule]),
      ...(lord === null ? [] : [lordRule]),
      ...(index === 0 ? [] : [createOrderRule(index)]),
    ];
  });
}
