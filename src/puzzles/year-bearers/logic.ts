import { createRange, splitIntoRows } from '../../engine/arrays';
import { EMPTY, type PuzzleModel, type Rule, type Technique } from '../../engine/model';
import type { PuzzleLogic } from '../puzzleType';
import {
  addYears,
  getPartOfCell,
  givensSchema,
  listRuns,
  listYearCells,
  listYearPositions,
  PARTS,
  STEPS,
  type Run,
  type YearBearersGivens,
} from './givens';
import { listPartCells } from './projection';
import {
  createBlockedStep,
  createLongRun,
  createRepeatedYear,
  createStepFromPair,
} from './stepTechniques';
import { createCountAlong, createCrossingReach } from './valueTechniques';

function createRunRule(run: Run, clue: number): Rule {
  const cellsByPart = PARTS.map((part) => listPartCells(run, part));
  return {
    key: 'unevenRun',
    cells: [...cellsByPart.flat(), run.stepCell],
    clues: [clue],
    isSatisfiable: (candidates) =>
      candidates[run.stepCell].some((stepIndex) =>
        cellsByPart.every((cells, partIndex) =>
          candidates[cells[0]].some((start) =>
            cells.every((cell, offset) =>
              candidates[cell].includes(
                addYears(PARTS[partIndex], start, offset * STEPS[stepIndex]),
              ),
            ),
          ),
        ),
      ),
  };
}

function createDistinctYearsRule(years: readonly number[]): Rule {
  const cellsByYear = years.map(listYearCells);
  return {
    key: 'repeatedYear',
    cells: cellsByYear.flat(),
    isGlobal: true,
    isSatisfiable(candidates) {
      const decidedYears = cellsByYear
        .filter((cells) => cells.every((cell) => candidates[cell].length === 1))
        .map((cells) => cells.map((cell) => candidates[cell][0]).join());
      return new Set(decidedYears).size === decidedYears.length;
    },
  };
}

function createTechniques(runs: readonly Run[], years: readonly number[]): Technique[] {
  return runs.flatMap((run) => {
    const crossingYears = run.years.filter((year) =>
      runs.some((other) => other !== run && other.years.includes(year)),
    );
    return [
      ...PARTS.flatMap((part) => [
        createStepFromPair(run, part),
        createCountAlong(run, part),
        ...crossingYears.map((year) => createCrossingReach(run, part, year)),
        ...crossingYears.map((year) => createBlockedStep(run, part, year)),
      ]),
      createLongRun(run),
      createRepeatedYear(run, years),
    ];
  });
}

function createModel({ mask, numbers, bearers }: YearBearersGivens): PuzzleModel {
  const years = createRange(numbers.length);
  const runs = listRuns(mask);
  return {
    domains: [
      ...years.flatMap(() => PARTS.map(({ values }) => values)),
      ...runs.map(() => createRange(STEPS.length)),
    ],
    givenValues: years.flatMap((year) => [numbers[year] ?? EMPTY, bearers[year] ?? EMPTY]),
    rules: [...runs.map(createRunRule), createDistinctYearsRule(years)],
    createImplicitTechniques: () => [],
    createTechniques: () => createTechniques(runs, years),
  };
}

export const logic: PuzzleLogic<YearBearersGivens> = {
  givensSchema,
  techniqueKeys: [
    'stepFromNumbers',
    'stepFromBearers',
    'countAlong',
    'repeatedYear',
    'crossingRuns',
    'blockedStep',
  ],
  createModel,
  getSolutionShape({ mask }, solution) {
    const positions = listYearPositions(mask);
    const items = createRange(mask.length * mask[0].length).map((position) => {
      const year = positions.indexOf(position);
      return year < 0
        ? ''
        : listYearCells(year)
            .map((cell) => solution[cell])
            .join();
    });
    return { kind: 'grid', rows: splitIntoRows(items, mask[0].length) };
  },
  getLessonAction: (_, placements) => ({
    key: 'lesson.action',
    params: {
      count: placements.length,
      values: placements.map(({ cell, value }) => getPartOfCell(cell).formatValue(value)),
    },
  }),
};
