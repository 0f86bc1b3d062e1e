import { createFilledArray, splitIntoRows } from '../../engine/arrays';
import {
  EMPTY,
  type ImplicitTechnique,
  type PuzzleModel,
  type Rule,
  type Technique,
} from '../../engine/model';
import { listPlacements } from '../../engine/solverState';
import { createHiddenSingle } from '../../engine/techniques/singles';
import { createHiddenSubset } from '../../engine/techniques/subsets';
import {
  createGroupRule,
  createUsedValueElimination,
  getRemainingValues,
  type ValueGroup,
} from '../../engine/techniques/valueGroups';
import type { PuzzleLogic } from '../puzzleType';
import { createChannelTechniques } from './channelTechniques';
import {
  GAP,
  givensSchema,
  listLineGroups,
  STATION_COUNT,
  STATIONS,
  type LabyrinthGivens,
} from './givens';
import { getDueStationMasks } from './stretches';

function createOrderRule(channel: readonly number[]): Rule {
  return {
    key: 'wrongOrder',
    cells: channel,
    isSatisfiable: (candidates) => (getDueStationMasks(candidates, channel, 1)[0] & (1 << 1)) !== 0,
  };
}

/** A square is a gap once its row and column hold every station between them. */
function createGapMarking(square: number, lines: readonly ValueGroup[]): ImplicitTechnique {
  const scope = lines.flatMap(({ cells }) => cells);
  return {
    scope,
    findChanges(state) {
      if (state.values[square] !== EMPTY) return undefined;
      const isExhausted = STATIONS.every((station) =>
        scope.some((cell) => state.values[cell] === station),
      );
      return isExhausted ? { placements: listPlacements(state, [square], GAP) } : undefined;
    },
  };
}

/** One value is left for `square`, by its row and column or by earlier deductions. */
function createOnlyValue(square: number, lines: readonly ValueGroup[]): Technique {
  const scope = lines.flatMap(({ cells }) => cells);
  return {
    key: 'onlyValue',
    difficulty: 1,
    scope,
    findDeduction(state) {
      if (state.values[square] !== EMPTY || state.candidates[square].length !== 1) return undefined;
      const [value] = state.candidates[square];
      const used = STATIONS.filter((station) =>
        scope.some((cell) => state.values[cell] === station),
      );
      const excluded = STATIONS.filter((station) => station !== value && !used.includes(station));
      const fullLine = lines.find((line) => !getRemainingValues(line, state.values).includes(GAP));
      const stationKey =
        fullLine && excluded.length === 0 ? 'hints.onlyStation' : 'hints.onlyStationAfterSteps';
      return {
        placements: [{ cell: square, value }],
        regionCells: scope,
        evidenceCells: used.flatMap(
          (station) => scope.find((cell) => state.values[cell] === station) ?? [],
        ),
        explanation: {
          key: value === GAP ? 'hints.onlyGap' : stationKey,
          params: { ...fullLine?.params, value, used, excluded },
        },
      };
    },
  };
}

function createModel({ grid, channel }: LabyrinthGivens): PuzzleModel {
  const size = grid.length;
  const lines = listLineGroups(size);
  const stationLines = lines.map((line) => ({ ...line, values: STATIONS }));
  const getSquareLines = (square: number): ValueGroup[] => [
    lines[Math.floor(square / size)],
    lines[size + (square % size)],
  ];
  const givenValues = grid.flat().map((station) => (station === 0 ? EMPTY : station));
  const openSquares = channel.filter((square) => givenValues[square] === EMPTY);
  return {
    domains: createFilledArray(size * size, [GAP, ...STATIONS]),
    givenValues,
    defaultValue: GAP,
    rules: [
      ...lines.map((line) => createGroupRule('stationsPerLine', line)),
      createOrderRule(channel),
    ],
    createImplicitTechniques: () => [
      ...lines.map(createUsedValueElimination),
      ...openSquares.map((square) => createGapMarking(square, getSquareLines(square))),
    ],
    createTechniques: () => [
      ...createChannelTechniques(channel, givenValues),
      ...stationLines.map((line, index) =>
        createHiddenSingle(
          { key: 'onlySquare', difficulty: 1 },
          line,
          index < size ? lines.slice(size) : lines.slice(0, size),
        ),
      ),
      ...openSquares.map((square) => createOnlyValue(square, getSquareLines(square))),
      ...stationLines.map((line) =>
        createHiddenSubset({ key: 'hiddenPair', difficulty: 3 }, line, 2),
      ),
    ],
    isVisiblyUnfinished: (values) =>
      values.filter((value) => value > GAP).length < size * STATION_COUNT,
  };
}

export const logic: PuzzleLogic<LabyrinthGivens> = {
  givensSchema,
  techniqueKeys: [
    'countedStretch',
    'onlySquare',
    'onlyValue',
    'onlyFilling',
    'tooSoon',
    'fewFillings',
    'hiddenPair',
  ],
  createModel,
  getSolutionShape: ({ grid }, solution) => ({
    kind: 'grid',
    rows: splitIntoRows(solution, grid.length),
  }),
  getLessonAction: (_, placements) => ({
    key: placements[0].value === GAP ? 'lesson.gapAction' : 'lesson.action',
    params: { count: placements.length, values: placements.map(({ value }) => value) },
  }),
};
