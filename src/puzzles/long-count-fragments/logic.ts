import { getSortedUnique, splitIntoRows } from '../../engine/arrays';
import {
  EMPTY,
  type ImplicitTechnique,
  type PuzzleModel,
  type Rule,
  type Technique,
} from '../../engine/model';
import { getOpenCells, listEliminations } from '../../engine/solverState';
import { createLastTileTechniques } from '../../engine/techniques/lastTile';
import { createHiddenSingle } from '../../engine/techniques/singles';
import { createGroupRule, createUsedValueElimination } from '../../engine/techniques/valueGroups';
import type { PuzzleLogic } from '../puzzleType';
import { joinDigitPair, splitDigitPair, type DatePart, type PartedDate } from '../stela/dateParts';
import { createDateRules } from '../stela/dates';
import { createDateTechniques } from '../stela/dateTechniques';
import { createDigitRules, formatDigits, getDigitCells, PERIOD_COUNT } from '../stela/digits';
import {
  formatFragment,
  givensSchema,
  listDigits,
  listFragmentValues,
  listGapStarts,
  type FragmentsGivens,
} from './givens';

/** The entry cells are digits. Each gap also has a derived `cell` that holds its fragment. */
interface Gap {
  readonly cell: number;
  readonly digitCells: readonly number[];
}

function listGaps({ dates }: FragmentsGivens): Gap[] {
  return listGapStarts(dates).map((start, index) => ({
    cell: dates.length * PERIOD_COUNT + index,
    digitCells: [start, start + 1],
  }));
}

function createFragmentRule({ cell, digitCells }: Gap): Rule {
  return {
    key: 'wholeFragment',
    cells: [cell, ...digitCells],
    isSatisfiable: (candidates) =>
      candidates[cell].some((fragment) =>
        splitDigitPair(fragment).every((digit, side) =>
          candidates[digitCells[side]].includes(digit),
        ),
      ),
  };
}

/** Derives the fragment in a gap from the digits that are entered there. */
function createFragmentReading({ cell, digitCells }: Gap): ImplicitTechnique {
  return {
    scope: digitCells,
    findChanges(state) {
      const digits = digitCells.map((digitCell) => state.values[digitCell]);
      if (!digits.includes(EMPTY)) return { placements: [{ cell, value: joinDigitPair(digits) }] };
      const isContradicted = (fragment: number): boolean =>
        splitDigitPair(fragment).some((digit, side) => ![EMPTY, digit].includes(digits[side]));
      return { eliminations: listEliminations(state, [cell], isContradicted) };
    },
  };
}

/** Turns the placement of a fragment into placements of the digits that the player enters. */
function addDigitPlacements(technique: Technique, gaps: readonly Gap[]): Technique {
  const scopeGaps = gaps.filter(({ cell }) => technique.scope.includes(cell));
  return {
    ...technique,
    scope: [...technique.scope, ...scopeGaps.flatMap(({ digitCells }) => digitCells)],
    findDeduction(state) {
      const deduction = technique.findDeduction(state);
      const [placement] = deduction?.placements ?? [];
      const gap = placement && scopeGaps.find(({ cell }) => cell === placement.cell);
      if (!deduction || !gap) return deduction;
      const digits = splitDigitPair(placement.value);
      const placements = getOpenCells(state, gap.digitCells).map((cell) => ({
        cell,
        value: digits[gap.digitCells.indexOf(cell)],
      }));
      return { ...deduction, placements };
    },
  };
}

function listPartedDates({ dates }: FragmentsGivens, gaps: readonly Gap[]): PartedDate[] {
  return dates.map(({ sign, lord }, index) => ({
    index,
    sign,
    lord,
    parts: getDigitCells(index).flatMap((cell, firstPeriod): DatePart[] => {
      const gap = gaps.find(({ digitCells }) => digitCells.includes(cell));
      if (!gap) return [{ cell, firstPeriod, digitCount: 1 }];
      return gap.digitCells[0] === cell ? [{ cell: gap.cell, firstPeriod, digitCount: 2 }] : [];
    }),
  }));
}

function createModel(givens: FragmentsGivens): PuzzleModel {
  const digits = listDigits(givens.dates);
  const gaps = listGaps(givens);
  const tray = { cells: gaps.map(({ cell }) => cell), values: listFragmentValues(givens) };
  const domains = [
    ...digits.map((digit, cell) => {
      if (digit !== null) return [digit];
      const side = gaps.some(({ digitCells }) => digitCells[0] === cell) ? 0 : 1;
      return getSortedUnique(givens.fragments.map((fragment) => fragment[side]));
    }),
    ...gaps.map(() => tray.values),
  ];
  return {
    domains,
    givenValues: digits.map((digit) => digit ?? EMPTY),
    rules: [
      ...createDigitRules(digits),
      ...createDateRules(givens.dates),
      ...gaps.map(createFragmentRule),
      createGroupRule('tileUsedOnce', tray),
    ],
    createImplicitTechniques: () => [
      ...gaps.map(createFragmentReading),
      createUsedValueElimination(tray),
    ],
    createTechniques: () =>
      [
        ...createDateTechniques(listPartedDates(givens, gaps)),
        ...createLastTileTechniques(tray, domains, formatFragment),
        createHiddenSingle({ key: 'onlySlot', difficulty: 2, formatValue: formatFragment }, tray),
      ].map((technique) => addDigitPlacements(technique, gaps)),
  };
}

export const logic: PuzzleLogic<FragmentsGivens> = {
  givensSchema,
  techniqueKeys: [
    'signGivesKin',
    'winalLimit',
    'lastTile',
    'lordGivesWinal',
    'order',
    'onlySlot',
    'orderBounds',
  ],
  createModel,
  getSolutionShape: (_, solution) => ({
    kind: 'set',
    items: splitIntoRows(solution, PERIOD_COUNT).map(formatDigits),
  }),
  getLessonAction: (_, placements) => ({
    key: 'lesson.placeTile',
    params: { value: placements.map(({ value }) => value).join('.') },
  }),
};
