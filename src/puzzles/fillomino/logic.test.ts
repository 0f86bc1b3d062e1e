import { createCandidates } from '../../engine/boardChecks';
import type { PuzzleModel } from '../../engine/model';
import { findSolutions } from '../../engine/solutionCounter';
import { logic } from './logic';

/** Reads rows in which a digit is a given and `.` an open cell. */
function parseModel(rows: string[]): PuzzleModel {
  const grid = rows.map((row) => [...row].map((symbol) => Number(symbol) || 0));
  return logic.createModel({ grid });
}

it.each([
  ['onlyExit', ['3..', '1..'], 1, 3],
  ['closedPocket', ['..1', '333'], 0, 2],
  ['oversize', ['2.2', '...'], 3, 2],
  ['bottleneck', ['.3..1'], 2, 3],
  ['onlySize', ['2.3', '233'], 1, 1],
  ['plotShapes', ['.3..3..'], 0, 3],
  ['crowding', ['.2..3'], 0, 2],
])('%s decides a cell of %j', (key, rows, cell, value) => {
  const model = parseModel(rows);
  const values = model.givenValues;
  const technique = model.createTechniques().find((other) => other.key === key);

  const deduction = technique?.findDeduction({
    values,
    candidates: createCandidates(model, values),
  });

  expect(deduction?.placements).toContainEqual({ cell, value });
});

it('rejects two plots of equal size that share a side', () => {
  expect(findSolutions(parseModel(['22', '22']), 1)).toEqual([]);
});

it('accepts a plot without a given', () => {
  expect(findSolutions(parseModel(['..1', '333']), 2)).toEqual([[2, 2, 1, 3, 3, 3]]);
});

it('names the cell of an oversized numeral', () => {
  const result = logic.givensSchema.safeParse({ grid: [[1, 10]] });

  expect(result.error?.issues[0].path).toEqual(['grid', 0, 1]);
});
