import { splitIntoRows } from '../../engine/arrays';
import { EMPTY, type PuzzleModel, type Technique } from '../../engine/model';
import { getOpenCells } from '../../engine/solverState';
import { listAssignments, listUnsupportedCandidates } from '../../engine/techniques/assignments';
import { createLastTileTechniques } from '../../engine/techniques/lastTile';
import { createHiddenSingle } from '../../engine/techniques/singles';
import { createNakedSubset } from '../../engine/techniques/subsets';
import {
  createGroupRule,
  createUsedValueElimination,
  getRemainingValues,
  type ValueGroup,
} from '../../engine/techniques/valueGroups';
import type { PuzzleLogic } from '../puzzleType';
import type { PartedDate } from '../stela/dateParts';
import { createDateRules, formatLord, getLord, getLordClue } from '../stela/dates';
import { createDateTechniques } from '../stela/dateTechniques';
import {
  createDigitRules,
  formatDigits,
  getDigitCells,
  getGivenValue,
  getStrokes,
  getStrokesName,
  matchesCarving,
  PERIOD_COUNT,
  WINAL_PERIOD,
  WINAL_RADIX,
  type Strokes,
} from '../stela/digits';
import { getTray, givensSchema, listDigits, type DigitsGivens } from './givens';

const MAX_LORD_PAIR_COUNT = 4;

function createStrokesTechnique(cell: number, strokes: Strokes, tray: ValueGroup): Technique {
  return {
    key: 'strokes',
    difficulty: 1,
    scope: tray.cells,
    findDeduction(state) {
      if (state.values[cell] !== EMPTY) return undefined;
      const tiles = getRemainingValues(tray, state.values).filter((tile) =>
        matchesCarving(strokes, tile),
      );
      if (tiles.length !== 1) return undefined;
      const [value] = tiles;
      return {
        placements: [{ cell, value }],
        regionCells: [cell],
        explanation: { key: 'hints.strokes', params: { strokes: getStrokesName(strokes), value } },
      };
    },
  };
}

/** Lists the pairs of tiles that give `lord` when the winal and the k'in are both open. */
function createLordPairs(dateIndex: number, lord: number): Technique {
  const cells = getDigitCells(dateIndex).slice(WINAL_PERIOD);
  return {
    key: 'lordPairs',
    difficulty: 3,
    scope: cells,
    findDeduction(state) {
      if (getOpenCells(state, cells).length < cells.length) return undefined;
      const pairs = listAssignments(state.candidates, cells, ([winal, kin]) =>
        kin === undefined ? winal < WINAL_RADIX : winal !== kin && getLord(winal, kin) === lord,
      );
      const eliminations = listUnsupportedCandidates(state, cells, pairs);
      if (pairs.length > MAX_LORD_PAIR_COUNT || eliminations.length === 0) return undefined;
      const placements = cells.flatMap((cell, index) => {
        const values = new Set(pairs.map((pair) => pair[index]));
        return values.size === 1 ? { cell, value: pairs[0][index] } : [];
      });
      return {
        ...(placements.length > 0 ? { placements } : { eliminations }),
        regionCells: cells,
        evidenceClues: [getLordClue(dateIndex)],
        candidateCells: cells,
        explanation: {
          key: placements.length > 0 ? 'hints.lordPairsPlace' : 'hints.lordPairs',
          params: {
            lord: formatLord(lord),
            pairs: pairs.map((pair) => pair.join('.')),
            values: placements.map(({ value }) => value),
          },
        },
      };
    },
  };
}

function listPartedDates({ dates }: DigitsGivens): PartedDate[] {
  return dates.map(({ sign, lord }, index) => ({
    index,
    sign,
    lord,
    parts: getDigitCells(index).map((cell, firstPeriod) => ({ cell, firstPeriod, digitCount: 1 })),
  }));
}

function createModel(givens: DigitsGivens): PuzzleModel {
  const digits = listDigits(givens.dates);
  const tray = getTray(givens);
  const domains = digits.map((digit) =>
    typeof digit === 'number' ? [digit] : tray.values.filter((tile) => matchesCarving(digit, tile)),
  );
  return {
    domains,
    givenValues: digits.map(getGivenValue),
    rules: [
      ...createDigitRules(digits),
      ...createDateRules(givens.dates),
      createGroupRule('tileUsedOnce', tray),
    ],
    createImplicitTechniques: () => [createUsedValueElimination(tray)],
    createTechniques: () => [
      ...createDateTechniques(listPartedDates(givens)),
      ...tray.cells.flatMap((cell) => {
        const strokes = getStrokes(digits[cell]);
        return strokes ? createStrokesTechnique(cell, strokes, tray) : [];
      }),
      ...givens.dates.flatMap(({ lord }, index) =>
        lord === null ? [] : createLordPairs(index, lord),
      ),
      ...createLastTileTechniques(tray, domains),
      createHiddenSingle({ key: 'onlySlot', difficulty: 2 }, tray),
      createNakedSubset({ key: 'tilePair', difficulty: 4 }, tray, 2),
    ],
  };
}

export const logic: PuzzleLogic<DigitsGivens> = {
  givensSchema,
  techniqueKeys: [
    'signGivesKin',
    'strokes',
    'winalLimit',
    'lastTile',
    'lordGivesWinal',
    'order',
    'onlySlot',
    'lordPairs',
    'orderBounds',
    'tilePair',
  ],
  createModel,
  getSolutionShape: (_, solution) => ({
    kind: 'set',
    items: splitIntoRows(solution, PERIOD_COUNT).map(formatDigits),
  }),
  getLessonAction: (_, [{ value }]) => ({ key: 'lesson.placeTile', params: { value } }),
};
