import { getHaabDate, getHaabIndex, HAAB_MONTH_NAMES } from '../src/calendar/haab';
import { getLordOfNight, parseLongCount } from '../src/calendar/longCount';
import { DAY_SIGN_NAMES, getDayIndex, getTzolkinDate } from '../src/calendar/tzolkin';
import { solveByDeduction } from '../src/engine/solver';
import type { PuzzleLogic } from '../src/puzzles/puzzleType';
import { InputError } from './commandLine';

const MAX_LINE_LENGTH = 100_000;

function parseGivens(logic: PuzzleLogic, line: string, lineNumber: number): unknown {
  const location = `line ${lineNumber}, field givens`;
  if (line.length > MAX_LINE_LENGTH) {
    throw new InputError(`${location}: longer than ${MAX_LINE_LENGTH} characters`);
  }
  let json: unknown;
  try {
    json = JSON.parse(line.trim());
  } catch (error) {
    throw new InputError(`${location}: ${(error as Error).message}`);
  }
  const result = logic.givensSchema.safeParse(json);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new InputError(`${[location, ...path].join('.')}: ${message}`);
}

/** Solves one input line by deduction. `solution` is null when deduction does not finish. */
export function solveLine(logic: PuzzleLogic, line: string, lineNumber: number): object {
  const model = logic.createModel(parseGivens(logic, line, lineNumber));
  const { isSolved, values, steps } = solveByDeduction(model);
  return {
    isSolved,
    solution: isSolved ? values : null,
    stepCount: steps.length,
    techniques: [...new Set(steps.map(({ technique }) => technique.key))],
  };
}

export function convertDate(longCount: string): object {
  let dayNumber: number;
  try {
    dayNumber = parseLongCount(longCount);
  } catch (error) {
    throw new InputError(`longCount "${longCount.slice(0, 40)}": ${(error as Error).message}`);
  }
  const { number, signIndex } = getTzolkinDate(getDayIndex(dayNumber));
  const { day, monthIndex } = getHaabDate(getHaabIndex(dayNumber));
  return {
    tzolkin: { number, name: DAY_SIGN_NAMES[signIndex] },
    haab: { day, month: HAAB_MONTH_NAMES[monthIndex] },
    lordOfNight: `G${getLordOfNight(dayNumber)}`,
  };
}
