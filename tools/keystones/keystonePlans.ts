import { LORD_COUNT } from '../../src/calendar/longCount';
import { TRECENA_LENGTH, TZOLKIN_LENGTH } from '../../src/calendar/tzolkin';
import type { Difficulty } from '../../src/engine/model';
import type { Random } from '../../src/engine/random';
import type { CalcudokuGivens } from '../../src/puzzles/calcudoku/givens';
import type { StoredLayer } from '../../src/puzzles/keystone';
import type { Tier } from '../../src/puzzles/puzzleType';
import type { SuccessorGivens } from '../../src/puzzles/successor-sudoku/givens';
import {
  getDateOfCell,
  NUMBER_WHEEL,
  SIGN_WHEEL,
  type OffsetsGivens,
} from '../../src/puzzles/tzolkin-offsets/givens';
import { createGivensForFirstDay, getFirstDay } from '../../src/puzzles/tzolkin-path/generator';
import { createSums } from '../../src/puzzles/vigesimal-addition/generator';
import { BEARER, getPartOfCell } from '../../src/puzzles/year-bearers/givens';
import type { DistanceGivens } from '../../src/puzzles/distance-numbers/givens';
import { loadGenerator } from '../puzzleModules';
import { createCalcudokuLayer } from './calcudokuLayer';
import * as slots from './inputSlots';

export interface OutputPlan<Givens = unknown> {
  readonly count: number;
  /** The fewest eligible cells. More make the next layer easier to find. Default: `count`. */
  readonly choiceCount?: number;
  readonly kind: NonNullable<StoredLayer['outputKind']>;
  isEligible?(cell: number, value: number, givens: Givens): boolean;
}

export interface LayerPlan<Givens = unknown> {
  readonly typeId: string;
  /** The range of the hardest technique that the layer needs. */
  readonly difficulty: readonly [min: Difficulty, max: Difficulty];
  /** Added to each carried value. Default: 0. */
  readonly inputOffset?: number;
  readonly output?: OutputPlan<Givens>;
  /** Makes one attempt. `inputValues` are the values that the board may receive. */
  createGivens(random: Random, inputValues: readonly number[]): Givens | undefined;
  listSlots(givens: Givens): slots.InputSlot[];
}

// Indexes of a date's four digits, from the k'atun to the k'in.
const ALL_PERIODS = [0, 1, 2, 3];
const TUN_PERIOD = 1;
const KIN_PERIOD = 3;

/** Plans a layer that is an ordinary board of `tier`. */
function planOrdinaryLayer(typeId: string, tier: Tier): Omit<LayerPlan, 'listSlots'> {
  const generator = loadGenerator(typeId);
  const { difficulty } = generator.tiers[tier];
  return { typeId, difficulty, createGivens: (random) => generator.createGivens(random, tier) };
}

const TWO_SIGNS: OutputPlan<OffsetsGivens> = {
  count: 2,
  choiceCount: 4,
  kind: 'sign',
  isEligible: (cell, _, givens) => cell === SIGN_WHEEL.getCell(getDateOfCell(givens, cell) ?? -1),
};

/** The layers of each keystone, by its dayIndex. */
export const KEYSTONE_PLANS: Readonly<Record<number, readonly LayerPlan[]>> = {
  64: [
    {
      typeId: 'vigesimal-addition',
      difficulty: [2, 3],
      createGivens: (random) => createSums(random, [5], 8),
      listSlots: slots.listAddendSlots,
      output: {
        count: 2,
        choiceCount: 5,
        kind: 'number',
        isEligible: (_, value) => value >= 1 && value <= TRECENA_LENGTH,
      },
    },
    {
      // A ring of tier 4 has two givens, so both can be inputs.
      ...planOrdinaryLayer('trecena-ring', 4),
      difficulty: [3, 3],
      listSlots: slots.listRingSlots,
      output: { count: 1, kind: 'number' },
    },
    {
      ...planOrdinaryLayer('tzolkin-offsets', 3),
      listSlots: (givens: OffsetsGivens) => slots.listWheelSlots(givens, NUMBER_WHEEL),
      output: TWO_SIGNS,
    },
    { ...planOrdinaryLayer('long-count-digits', 3), listSlots: slots.listDateSignSlots },
  ],
  129: [
    {
      ...planOrdinaryLayer('successor-sudoku', 3),
      listSlots: ({ grid }: SuccessorGivens) => slots.listGridSlots(grid, LORD_COUNT),
      output: { count: 2, kind: 'lord' },
    },
    {
      ...planOrdinaryLayer('long-count-fragments', 4),
      listSlots: slots.listDateLordSlots,
      output: { count: 2, kind: 'number' },
    },
    {
      ...planOrdinaryLayer('distance-numbers', 4),
      listSlots: (givens: DistanceGivens) => slots.listDigitSlots(givens, ALL_PERIODS),
    },
  ],
  194: [
    {
      typeId: 'calcudoku',
      difficulty: [3, 4],
      createGivens: createCalcudokuLayer,
      listSlots: ({ grid }: CalcudokuGivens) => slots.listGridSlots(grid, grid.length),
      output: { count: 2, choiceCount: 12, kind: 'number' },
    },
    {
      ...planOrdinaryLayer('year-bearers', 4),
      listSlots: slots.listYearNumberSlots,
      output: { count: 3, kind: 'direction', isEligible: (cell) => getPartOfCell(cell) === BEARER },
    },
    { ...planOrdinaryLayer('map-coloring', 4), listSlots: slots.listDirectionSlots },
  ],
  259: [
    {
      ...planOrdinaryLayer('date-graph', 4),
      listSlots: slots.listLinkDistanceSlots,
      output: { count: 2, choiceCount: 4, kind: 'number' },
    },
    {
      ...planOrdinaryLayer('distance-numbers', 4),
      listSlots: (givens: DistanceGivens) => slots.listDigitSlots(givens, [TUN_PERIOD]),
      output: {
        count: 1,
        kind: 'sign',
        isEligible: (cell, value) => cell % (2 * ALL_PERIODS.length) === KIN_PERIOD && value > 0,
      },
    },
    {
      ...planOrdinaryLayer('tzolkin-offsets', 4),
      // K'in 1 is Imix, whose sign index is 0.
      inputOffset: -1,
      listSlots: (givens: OffsetsGivens) => slots.listWheelSlots(givens, SIGN_WHEEL),
      output: TWO_SIGNS,
    },
    {
      ...planOrdinaryLayer('tzolkin-path', 4),
      createGivens: (random) =>
        createGivensForFirstDay(random, 4, getFirstDay(4, TZOLKIN_LENGTH - 1)),
      listSlots: slots.listPathSignSlots,
    },
  ],
};
