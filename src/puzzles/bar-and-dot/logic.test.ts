import { checkSeal } from '../../engine/boardChecks';
import { findHintStep, getHintPath } from '../../engine/hints';
import { EMPTY } from '../../engine/model';
import { getSolver } from '../../engine/solver';
import { BAR, DOT, listLines, SHELL, type BarAndDotGivens } from './givens';
import { barAndDot } from './index';
import { createLineSet } from './lineSetTechniques';
import { createOnlyCellsLeft } from './lineTechniques';
import { logic } from './logic';

function createGivens(rowTotals: number[], columnTotals: number[]): BarAndDotGivens {
  return { rowTotals, columnTotals, grid: rowTotals.map(() => columnTotals.map(() => null)) };
}

function createPosition(givens: BarAndDotGivens) {
  const model = logic.createModel(givens);
  const lines = listLines(givens);
  const rowCount = givens.rowTotals.length;
  const state = getSolver(model).createState(model.givenValues)!;
  return { model, state, rows: lines.slice(0, rowCount), columns: lines.slice(rowCount) };
}

it('fills a line that lacks only bars', () => {
  const model = logic.createModel(createGivens([11, 1], [2, 5, 5]));

  const step = findHintStep(model, [DOT, EMPTY, EMPTY, EMPTY, EMPTY, EMPTY]);

  expect(step?.placements).toEqual([
    { cell: 1, value: BAR },
    { cell: 2, value: BAR },
  ]);
});

it('places a shell where a row without bars crosses a column without dots', () => {
  const { model } = createPosition(createGivens([1, 6, 6], [5, 6, 2]));

  const step = findHintStep(model, model.givenValues);

  expect(step?.pages.map(({ techniqueKey }) => techniqueKey)).toEqual(['crossingLines']);
  expect(step?.placements).toEqual([{ cell: 0, value: SHELL }]);
});

it('places a bar in the only column that takes one', () => {
  const { state, rows, columns } = createPosition(createGivens([6, 1, 1], [1, 6, 1]));

  const deduction = createOnlyCellsLeft(rows[0], columns, BAR).findDeduction(state);

  expect(deduction?.placements).toEqual([{ cell: 1, value: BAR }]);
});

it('fills a column when two rows need all the bars that the columns can supply', () => {
  const { state, rows, columns } = createPosition(createGivens([10, 10, 5, 0], [15, 5, 5]));

  const deduction = createLineSet(rows, columns, BAR, 2).findDeduction(state);

  expect(deduction?.placements).toEqual([
    { cell: 0, value: BAR },
    { cell: 3, value: BAR },
  ]);
});

it('rejects five dots in place of a bar', () => {
  const model = logic.createModel(createGivens([5], [1, 1, 1, 1, 1]));

  const result = checkSeal(model, [BAR, SHELL, SHELL, SHELL, SHELL], [DOT, DOT, DOT, DOT, DOT]);

  expect(result).toMatchObject({ brokenRuleKey: 'barCount' });
});

it('opens every tier 1 board with one hint for each counter', () => {
  for (const { givens, solution } of barAndDot.loadVariants().filter(({ tier }) => tier === 1)) {
    const path = getHintPath(logic.createModel(givens as BarAndDotGivens), solution);

    const counters = path.slice(0, 3).map(({ placements }) => placements[0].value);

    expect(counters.sort()).toEqual([SHELL, DOT, BAR]);
  }
});

it('names the totals whose length differs from the grid', () => {
  const result = logic.givensSchema.safeParse({ ...createGivens([1, 5], [1, 5]), rowTotals: [1] });

  expect(result.error?.issues.map(({ path }) => path)).toEqual([['rowTotals']]);
});
