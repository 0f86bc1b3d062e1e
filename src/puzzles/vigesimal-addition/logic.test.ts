import { checkSeal } from '../../engine/boardChecks';
import { findHintStep } from '../../engine/hints';
import { EMPTY } from '../../engine/model';
import { createRandom } from '../../engine/random';
import { findSolutions } from '../../engine/solutionCounter';
import { appendForcedCarries } from './carries';
import { createSums } from './generator';
import { listColumns, listDigits, type Sum } from './givens';
import { logic } from './logic';

function findFirstStep(sum: Sum, tray: number[]) {
  const model = logic.createModel({ sums: [sum], tray });
  return findHintStep(model, model.givenValues);
}

function listVisibleCarries(sum: Sum): number[] {
  const digits = listDigits([sum]);
  return appendForcedCarries(digits, listColumns([sum])).slice(digits.length);
}

it('writes what a column has over 20', () => {
  const step = findFirstStep({ upper: [1, 15], lower: [2, 8], total: [null, null] }, [3, 4]);

  expect(step?.placements).toEqual([{ cell: 5, value: 3 }]);
});

it('finds an addend through the carry that its column passes on', () => {
  const step = findFirstStep({ upper: [1, null], lower: [2, 8], total: [null, 3] }, [4, 15]);

  expect(step?.placements).toEqual([{ cell: 1, value: 15 }]);
});

it('places the only two tiles that have the difference of a column', () => {
  const sum = { upper: [null, null], lower: [2, 8], total: [null, null] };

  const step = findFirstStep(sum, [3, 6, 9, 15]);

  expect(step?.placements).toEqual([
    { cell: 1, value: 15 },
    { cell: 5, value: 3 },
  ]);
});

it('shows a carry whose addends reach 20 whatever comes from the right', () => {
  const sum = { upper: [1, 12, null], lower: [1, 9, 4], total: [null, null, null] };

  expect(listVisibleCarries(sum)).toEqual([EMPTY, 1]);
});

it('hides a carry that depends on an unknown one', () => {
  const sum = { upper: [1, 12, null], lower: [1, 7, 4], total: [null, null, null] };

  expect(listVisibleCarries(sum)).toEqual([EMPTY, EMPTY]);
});

it('rejects a carry out of the leftmost column', () => {
  const model = logic.createModel({
    sums: [{ upper: [null], lower: [10], total: [null] }],
    tray: [5, 15],
  });

  expect(checkSeal(model, [5, 10, 15], [15, 10, 5])).toMatchObject({ brokenRuleKey: 'columnSum' });
});

it('accepts one sum of six columns', () => {
  const givens = logic.givensSchema.parse(createSums(createRandom(1), [6], 7));

  expect(findSolutions(logic.createModel(givens), 1)).toHaveLength(1);
});

it('names the tray when it does not match the missing digits', () => {
  const givens = { sums: [{ upper: [1], lower: [2], total: [null] }], tray: [3, 4] };

  const result = logic.givensSchema.safeParse(givens);

  expect(result.error?.issues.map(({ path }) => path)).toEqual([['tray']]);
});
