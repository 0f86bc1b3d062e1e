import { findSolutions } from '../../engine/solutionCounter';
import { solveByDeduction } from '../../engine/solver';
import { givensSchema, listRuns } from './givens';
import { logic } from './logic';

function createRowModel(numbers: (number | null)[], bearers: (number | null)[]) {
  return logic.createModel({ mask: ['#'.repeat(numbers.length)], numbers, bearers });
}

it('finds the runs of a mask', () => {
  expect(listRuns(['###', '..#', '..#']).map(({ years }) => years)).toEqual([
    [0, 1, 2],
    [2, 3, 4],
  ]);
});

it('keeps the bearer and wraps the number in a run of four-year steps', () => {
  const { values } = solveByDeduction(createRowModel([7, 11, null], [2, null, null]));

  expect(values).toEqual([7, 2, 11, 2, 2, 2]);
});

it('takes the direction of thirteen-year steps from the bearers', () => {
  const { values } = solveByDeduction(createRowModel([5, null, 5], [1, 0, null]));

  expect(values).toEqual([5, 1, 5, 0, 5, 3]);
});

it('rejects five thirteen-year steps, which repeat a year', () => {
  const model = createRowModel([5, 5, null, null, null], [0, 1, null, null, null]);

  expect(findSolutions(model, 1)).toEqual([]);
});

it('names a list whose length differs from the year count', () => {
  const result = givensSchema.safeParse({ mask: ['###'], numbers: [1, 2, 3], bearers: [0] });

  expect(result.error?.issues[0].path).toEqual(['bearers']);
});
