import { splitIntoRows } from '../../engine/arrays';
import { EMPTY, type PuzzleModel, type Technique } from '../../engine/model';
import {
  createCountCompletion,
  createCountRule,
  type CellCount,
} from '../../engine/techniques/cellCounts';
import type { PuzzleLogic } from '../puzzleType';
import {
  BAR,
  COUNTERS,
  DOT,
  getCounterKey,
  getRequiredCount,
  givensSchema,
  listLines,
  SHELL,
  type BarAndDotGivens,
  type Line,
} from './givens';
import { createLineSet } from './lineSetTechniques';
import { createCrossingTechniques, createOneKindLeft, createOnlyCellsLeft } from './lineTechniques';

/** A player reads bars first and shells last, so rules and hints keep that order. */
const READING_ORDER = [BAR, DOT, SHELL];
const LINE_SET_SIZES = [2, 3];

function createTechniques(lines: readonly Line[]): Technique[] {
  const rows = lines.filter(({ direction }) => direction === 'row');
  const columns = lines.filter(({ direction }) => direction === 'column');
  return [
    ...lines.map(createOneKindLeft),
    ...rows.flatMap((row) => columns.flatMap((column) => createCrossingTechniques(row, column))),
    ...READING_ORDER.flatMap((counter) => [
      ...rows.map((row) => createOnlyCellsLeft(row, columns, counter)),
      ...columns.map((column) => createOnlyCellsLeft(column, rows, counter)),
    ]),
    ...LINE_SET_SIZES.flatMap((lineCount) =>
      READING_ORDER.flatMap((counter) => [
        createLineSet(rows, columns, counter, lineCount),
        createLineSet(columns, rows, counter, lineCount),
      ]),
    ),
  ];
}

function createModel(givens: BarAndDotGivens): PuzzleModel {
  const lines = listLines(givens);
  const givenValues = givens.grid.flat().map((counter) => counter ?? EMPTY);
  const counts = READING_ORDER.flatMap((value) =>
    lines.map((line): CellCount => {
      const { cells, clue } = line;
      return { cells, clue, value, total: getRequiredCount(line, value) };
    }),
  );
  return {
    domains: givenValues.map(() => COUNTERS),
    givenValues,
    rules: counts.map((count) => createCountRule(`${getCounterKey(count.value)}Count`, count)),
    createImplicitTechniques: () => counts.map((count) => createCountCompletion(count)),
    createTechniques: () => createTechniques(lines),
  };
}

export const logic: PuzzleLogic<BarAndDotGivens> = {
  givensSchema,
  techniqueKeys: ['oneKindLeft', 'crossingLines', 'noRoom', 'onlyCellsLeft', 'lineSet'],
  createModel,
  getSolutionShape: (givens, solution) => ({
    kind: 'grid',
    rows: splitIntoRows(solution, givens.columnTotals.length),
  }),
  getLessonAction: (_, placements) => ({
    key: 'lesson.action',
    params: {
      count: placements.length,
      tool: { key: `tools.${getCounterKey(placements[0].value)}` },
    },
  }),
};
