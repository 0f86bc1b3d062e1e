import { checkSeal } from '../../engine/boardChecks';
import { findHintStep } from '../../engine/hints';
import { EMPTY } from '../../engine/model';
import { solveByDeduction } from '../../engine/solver';
import { getCombinationMasks, listMaskDigits } from './combinations';
import { listSegments } from './givens';
import { logic } from './logic';

const SQUARE = [
  [0, 0],
  [0, 0],
];
const SOLUTION = [1, 3, 2, 9];
const model = logic.createModel({ grid: SQUARE, across: [4, 11], down: [3, 12] });

it('lists no combination that repeats a digit', () => {
  expect(getCombinationMasks(2, 4).map(listMaskDigits)).toEqual([[1, 3]]);
});

it('splits a row at a block', () => {
  const segments = listSegments([[0, 0, null, 0, 0]]);

  expect(
    segments.filter(({ direction }) => direction === 'across').map(({ cells }) => cells),
  ).toEqual([
    [0, 1],
    [2, 3],
  ]);
});

it('places the one digit that two crossing runs share', () => {
  const step = findHintStep(model, model.givenValues);

  expect(step?.pages.map(({ techniqueKey }) => techniqueKey)).toEqual(['crossingRuns']);
  expect(step?.placements).toEqual([{ cell: 0, value: 1 }]);
});

it('gives the last cell of a run the remainder', () => {
  expect(findHintStep(model, [1, EMPTY, EMPTY, EMPTY])?.placements).toEqual([
    { cell: 1, value: 3 },
  ]);
});

it('rejects a repeated digit in a run that has the right total', () => {
  const result = checkSeal(model, SOLUTION, [2, 2, 1, EMPTY]);

  expect(result).toMatchObject({ brokenRuleKey: 'repeatedDigit' });
});

it('leaves a board with an impossible total unsolved', () => {
  const givens = { grid: SQUARE, across: [45, 11], down: [3, 12] };

  expect(solveByDeduction(logic.createModel(givens)).isSolved).toBe(false);
});

it('leaves a board unsolved whose given digit exceeds its total', () => {
  const givens = {
    grid: [
      [5, 0],
      [0, 0],
    ],
    across: [4, 11],
    down: [7, 8],
  };

  expect(solveByDeduction(logic.createModel(givens)).isSolved).toBe(false);
});

it('names the direction that lacks a total', () => {
  const result = logic.givensSchema.safeParse({ grid: SQUARE, across: [4, 11], down: [3] });

  expect(result.error?.issues.map(({ path }) => path)).toEqual([['down']]);
});
