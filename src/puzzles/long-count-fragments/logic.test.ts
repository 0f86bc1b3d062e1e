import { findFirstStep } from '../../../test/findFirstStep';
import { checkSeal } from '../../engine/boardChecks';
import { solveByDeduction } from '../../engine/solver';
import type { FragmentsGivens } from './givens';
import { logic } from './logic';

function createGivens(clues: Partial<FragmentsGivens['dates'][number]>): FragmentsGivens {
  return {
    dates: [
      { digits: [null, null, 3, 4], sign: null, lord: null },
      { digits: [12, 6, null, null], sign: null, lord: null, ...clues },
    ],
    fragments: [
      [5, 9],
      [14, 2],
    ],
  };
}

it('places both digits of the fragment that keeps the dates in order', () => {
  expect(findFirstStep(logic, createGivens({}))).toMatchObject({
    pages: [{ techniqueKey: 'order' }],
    placements: [
      { cell: 0, value: 5 },
      { cell: 1, value: 9 },
    ],
  });
});

it("places the fragment that ends in the sign's k'in", () => {
  expect(findFirstStep(logic, createGivens({ sign: 1 }))).toMatchObject({
    pages: [{ techniqueKey: 'signGivesKin' }],
    placements: [
      { cell: 6, value: 14 },
      { cell: 7, value: 2 },
    ],
  });
});

it('rejects digits that come from two different fragments', () => {
  const model = logic.createModel(createGivens({}));

  const result = checkSeal(model, [5, 9, 3, 4, 12, 6, 14, 2], [5, 2, 3, 4, 12, 6, 14, 9]);

  expect(result).toMatchObject({ brokenRuleKey: 'wholeFragment' });
});

it('leaves a board unsolved when no fragment matches its sign', () => {
  expect(solveByDeduction(logic.createModel(createGivens({ sign: 0 }))).isSolved).toBe(false);
});

it('names the digits of a date whose lost digits are not adjacent', () => {
  const { error } = logic.givensSchema.safeParse(createGivens({ digits: [12, null, 6, null] }));

  expect(error?.issues).toMatchObject([{ path: ['dates', 1, 'digits'] }]);
});
