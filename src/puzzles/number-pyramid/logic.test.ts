import { checkSeal } from '../../engine/boardChecks';
import { findHintStep } from '../../engine/hints';
import { logic } from './logic';

function createModel(rows: number[][], paintedRows: number[] = [], maxValue = 9) {
  return logic.createModel({ maxValue, rows, paintedRows });
}

function findFirstStep(rows: number[][], paintedRows: number[] = [], maxValue = 9) {
  const model = createModel(rows, paintedRows, maxValue);
  const step = findHintStep(model, model.givenValues);
  return step && { techniqueKey: step.pages.at(-1)?.techniqueKey, placements: step.placements };
}

it('takes the difference when the sum is too large', () => {
  expect(findFirstStep([[0], [7, 5]])?.placements).toEqual([{ cell: 0, value: 2 }]);
});

it('takes the sum when the difference is zero', () => {
  expect(findFirstStep([[3], [3, 0]])?.placements).toEqual([{ cell: 2, value: 6 }]);
});

it('leaves both options when the sum is within a larger maxValue', () => {
  expect(findFirstStep([[0], [7, 5]], [], 13)).toBeUndefined();
});

it('avoids the option that a painted row already holds', () => {
  expect(findFirstStep([[4], [2, 0]], [1])).toEqual({
    techniqueKey: 'noRepeat',
    placements: [{ cell: 2, value: 6 }],
  });
});

it('places the value on which two triangles agree', () => {
  expect(findFirstStep([[0], [3, 4], [2, 0, 1]])).toEqual({
    techniqueKey: 'sharedNeighbor',
    placements: [{ cell: 4, value: 5 }],
  });
});

it('rejects a repeat in a painted row', () => {
  const result = checkSeal(createModel([[4], [2, 0]], [1]), [4, 2, 6], [4, 2, 2]);

  expect(result).toMatchObject({ brokenRuleKey: 'repeatedValue' });
});

it('names the row that has the wrong length', () => {
  const result = logic.givensSchema.safeParse({ maxValue: 9, rows: [[0], [1]], paintedRows: [] });

  expect(result.error?.issues.map(({ path }) => path)).toEqual([['rows', 1]]);
});
