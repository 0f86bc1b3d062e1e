import { createRange, getSortedUnique } from '../../engine/arrays';
import {
  EMPTY,
  type ImplicitTechnique,
  type PuzzleModel,
  type Rule,
  type Technique,
} from '../../engine/model';
import { createLastTileTechniques } from '../../engine/techniques/lastTile';
import { createHiddenSingle } from '../../engine/techniques/singles';
import { createNakedSubset } from '../../engine/techniques/subsets';
import { createGroupRule, createUsedValueElimination } from '../../engine/techniques/valueGroups';
import type { PuzzleLogic } from '../puzzleType';
import { getForcedCarryOut, listColumnCases } from './carries';
import {
  createCarryFromFullColumn,
  createCarryFromTotal,
  createColumnDigit,
  createEitherCarry,
} from './digitTechniques';
import {
  BASE,
  createTray,
  getColumnCells,
  givensSchema,
  listColumns,
  listDigits,
  type Column,
  type VigesimalAdditionGivens,
} from './givens';
import { createPairTechniques } from './pairTechniques';

const CARRY_DOMAIN = [0, 1];
const DIGIT_DOMAIN = createRange(BASE);

function createColumnRule(column: Column): Rule {
  return {
    key: 'columnSum',
    cells: getColumnCells(column),
    isSatisfiable: (candidates) => listColumnCases(candidates, column).length > 0,
  };
}

/** The board shows this carry, so hints assume it. */
function createVisibleCarry(column: Column): ImplicitTechnique {
  return {
    scope: getColumnCells(column),
    findChanges({ values }) {
      const cell = column.carryOut;
      const value = getForcedCarryOut(values, column);
      if (cell === undefined || value === EMPTY || values[cell] === value) return undefined;
      return { placements: [{ cell, value }] };
    },
  };
}

function createColumnTechniques(column: Column): Technique[] {
  const { carryIn, carryOut } = column;
  return [
    createColumnDigit(column),
    ...(carryOut === undefined ? [] : [createCarryFromTotal(column, carryOut)]),
    ...(carryIn === undefined
      ? []
      : [createCarryFromFullColumn(column, carryIn), createEitherCarry(column)]),
  ];
}

function createModel(givens: VigesimalAdditionGivens): PuzzleModel {
  const givenValues = listDigits(givens.sums);
  const columns = listColumns(givens.sums);
  const tray = createTray(givens);
  const tileDomain = getSortedUnique(tray.values);
  const domains = [
    ...givenValues.map((digit) => (digit === EMPTY ? tileDomain : DIGIT_DOMAIN)),
    ...columns.filter(({ carryOut }) => carryOut !== undefined).map(() => CARRY_DOMAIN),
  ];
  return {
    domains,
    givenValues,
    rules: [...columns.map(createColumnRule), createGroupRule('trayTiles', tray)],
    createImplicitTechniques: () => [
      createUsedValueElimination(tray),
      ...columns.map(createVisibleCarry),
    ],
    createTechniques: () => [
      ...columns.flatMap(createColumnTechniques),
      ...columns.flatMap((column) => createPairTechniques(column, tray)),
      ...createLastTileTechniques(tray, domains),
      createHiddenSingle({ key: 'onlySlot', difficulty: 2 }, tray),
      createNakedSubset({ key: 'tilePair', difficulty: 4 }, tray, 2),
    ],
  };
}

export const logic: PuzzleLogic<VigesimalAdditionGivens> = {
  givensSchema,
  techniqueKeys: [
    'columnDigit',
    'lastTile',
    'forcedCarry',
    'eitherCarry',
    'onlyPair',
    'onlySlot',
    'fewPairs',
    'sharedCarry',
    'tilePair',
  ],
  createModel,
  getSolutionShape: (_, solution) => ({ kind: 'sequence', items: solution }),
  getLessonAction: (_, placements) => ({
    key: 'lesson.action',
    params: { count: placements.length, values: placements.map(({ value }) => value) },
  }),
};
