import { getDaySignName } from '../../calendar/tzolkin';
import type { Message } from '../../engine/message';
import { EMPTY, type Deduction, type SolverState, type Technique } from '../../engine/model';
import { getOpenCells } from '../../engine/solverState';
import { narrowCell } from '../../engine/techniques/cellNarrowing';
import {
  findFirstOpenPart,
  formatPartValue,
  getPart,
  getPartCells,
  readDigits,
  type DatePart,
  type PartedDate,
} from './dateParts';
import {
  formatLord,
  getKinOfSign,
  getLord,
  getLordClue,
  getSignClue,
  getSortKey,
  listKins,
  listWinals,
} from './dates';
import { DIGIT_COUNT, formatDigits, KIN_PERIOD, WINAL_PERIOD, WINAL_RADIX } from './digits';

/** The most candidates of the narrowed part that an order hint shows on the board. */
const MAX_SHOWN_CANDIDATE_COUNT = 4;

interface PartTest {
  readonly date: PartedDate;
  readonly part: DatePart;
  /** Receives the digits of `date` with `value` in `part`. */
  readonly isKept: (digits: readonly number[], value: number) => boolean;
  readonly reason: Message;
  readonly evidence?: Pick<Deduction, 'evidenceCells' | 'evidenceClues' | 'candidateCells'>;
}

function narrowPart(state: SolverState, test: PartTest): Deduction | undefined {
  const { date, part, isKept, reason, evidence } = test;
  const narrowing = narrowCell(
    state,
    part.cell,
    (value) => isKept(readDigits(state, date, { cell: part.cell, value }), value),
    (value) => formatPartValue(part, value),
  );
  return (
    narrowing && {
      ...narrowing.changes,
      ...evidence,
      regionCells: getPartCells(date),
      explanation: { key: reason.key, params: { ...reason.params, ...narrowing.params } },
    }
  );
}

function createSignTechnique(date: PartedDate, sign: number): Technique {
  const kin = getKinOfSign(sign);
  return {
    key: 'signGivesKin',
    difficulty: 1,
    scope: getPartCells(date),
    findDeduction: (state) =>
      narrowPart(state, {
        date,
        part: getPart(date, KIN_PERIOD),
        isKept: (digits) => digits[KIN_PERIOD] === kin,
        reason: { key: 'hints.signGivesKin', params: { sign: getDaySignName(sign), kin } },
        evidence: { evidenceClues: [getSignClue(date.index)] },
      }),
  };
}

function createWinalLimit(date: PartedDate): Technique {
  return {
    key: 'winalLimit',
    difficulty: 1,
    scope: getPartCells(date),
    findDeduction: (state) =>
      narrowPart(state, {
        date,
        part: getPart(date, WINAL_PERIOD),
        isKept: (digits) => digits[WINAL_PERIOD] < WINAL_RADIX,
        reason: { key: 'hints.winalLimit' },
      }),
  };
}

function getLordReason(lord: number, [winal, kin]: readonly number[]): Message {
  const params = { lord: formatLord(lord), winal, kin };
  if (kin !== EMPTY) {
    return { key: 'hints.lordGivesWinal', params: { ...params, digits: listWinals(lord, kin) } };
  }
  if (winal !== EMPTY) {
    return { key: 'hints.lordGivesKin', params: { ...params, digits: listKins(lord, winal) } };
  }
  return { key: 'hints.lordGivesPair', params };
}

/** Applies when one open part holds all that is missing of the winal and the k'in. */
function createLordTechnique(date: PartedDate, lord: number): Technique {
  const parts = [...new Set([getPart(date, WINAL_PERIOD), getPart(date, KIN_PERIOD)])];
  return {
    key: 'lordGivesWinal',
    difficulty: 2,
    scope: getPartCells(date),
    findDeduction(state) {
      const openParts = parts.filter(({ cell }) => state.values[cell] === EMPTY);
      if (openParts.length !== 1) return undefined;
      return narrowPart(state, {
        date,
        part: openParts[0],
        isKept: (digits) => getLord(digits[WINAL_PERIOD], digits[KIN_PERIOD]) === lord,
        reason: getLordReason(lord, readDigits(state, date).slice(WINAL_PERIOD)),
        evidence: {
          evidenceClues: [getLordClue(date.index)],
          evidenceCells: parts.filter((part) => part !== openParts[0]).map(({ cell }) => cell),
        },
      });
    },
  };
}

/** Returns the cell of `part` if it has few enough candidates to show them. */
function listShownCells(state: SolverState, { cell }: DatePart): number[] {
  return state.candidates[cell].length <= MAX_SHOWN_CANDIDATE_COUNT ? [cell] : [];
}

/** Whether the open digits can still put `digits` on its side of `otherDigits`. */
function canBeOrdered(
  digits: readonly number[],
  otherDigits: readonly number[],
  isLater: boolean,
): boolean {
  const [earlier, later] = isLater ? [otherDigits, digits] : [digits, otherDigits];
  return getSortKey(earlier, 0) < getSortKey(later, DIGIT_COUNT - 1);
}

/** Compares the first open part of `date` with the legible digits of `other`. */
function createOrderTechnique(date: PartedDate, other: PartedDate): Technique {
  const isLater = date.index > other.index;
  return {
    key: 'order',
    difficulty: 2,
    scope: [...getPartCells(date), ...getPartCells(other)],
    findDeduction(state) {
      const part = findFirstOpenPart(state, date);
      const otherDigits = readDigits(state, other);
      if (!part || otherDigits[0] === EMPTY) return undefined;
      return narrowPart(state, {
        date,
        part,
        isKept: (digits) => canBeOrdered(digits, otherDigits, isLater),
        reason: {
          key: isLater ? 'hints.orderAfter' : 'hints.orderBefore',
          params: { date: formatDigits(otherDigits) },
        },
        evidence: {
          evidenceCells: getPartCells(other),
          candidateCells: listShownCells(state, part),
        },
      });
    },
  };
}

/** Compares the first open part of `date` with the candidates of the first open part of `other`. */
function createOrderBounds(date: PartedDate, other: PartedDate): Technique {
  const isLater = date.index > other.index;
  return {
    key: 'orderBounds',
    difficulty: 3,
    scope: [...getPartCells(date), ...getPartCells(other)],
    findDeduction(state) {
      const part = findFirstOpenPart(state, date);
      const [cell] = getOpenCells(state, getPartCells(other));
      if (!part || cell === undefined) return undefined;
      const cases = state.candidates[cell].map((value) => ({
        value,
        digits: readDigits(state, other, { cell, value }),
      }));
      const bound = cases[isLater ? 0 : cases.length - 1];
      const isKept = (digits: readonly number[], value: number): boolean =>
        cases.some((item) => item.value !== value && canBeOrdered(digits, item.digits, isLater));
      // The tile of the bound can pass the comparison and still fail, since it exists only once.
      const boundDigits = readDigits(state, date, { cell: part.cell, value: bound.value });
      const needsDistinctTiles =
        state.candidates[part.cell].includes(bound.value) &&
        canBeOrdered(boundDigits, bound.digits, isLater) &&
        !isKept(boundDigits, bound.value);
      return narrowPart(state, {
        date,
        part,
        isKept,
        reason: {
          key: `hints.bound${isLater ? 'After' : 'Before'}${needsDistinctTiles ? 'Distinct' : ''}`,
          params: { date: formatDigits(bound.digits) },
        },
        evidence: {
          evidenceCells: getPartCells(other),
          candidateCells: [cell, ...listShownCells(state, part)],
        },
      });
    },
  };
}

/** Returns `signGivesKin`, `winalLimit`, `lordGivesWinal`, `order` and `orderBounds`. */
export function createDateTechniques(dates: readonly PartedDate[]): Technique[] {
  return dates.flatMap((date) => {
    const otherDates = dates.filter((other) => other !== date);
    const neighbors = otherDates.filter(({ index }) => Math.abs(index - date.index) === 1);
    return [
      ...(date.sign === null ? [] : [createSignTechnique(date, date.sign)]),
      createWinalLimit(date),
      ...(date.lord === null ? [] : [createLordTechnique(date, date.lord)]),
      ...otherDates.map((other) => createOrderTechnique(date, other)),
      ...neighbors.map((other) => createOrderBounds(date, other)),
    ];
  });
}
