import { findFirstStep } from '../../../test/findFirstStep';
import { checkSeal } from '../../engine/boardChecks';
import { solveByDeduction } from '../../engine/solver';
import { BACKWARD, type DistanceGivens } from './givens';
import { logic } from './logic';

type Digits = DistanceGivens['dates'][number];

function createGivens(
  left: Digits,
  digits: Digits,
  right: Digits,
  isForward: boolean | null = true,
): DistanceGivens {
  return { dates: [left, right], distances: [{ digits, isForward }] };
}

it('restores the later date of Piedras Negras Stela 3', () => {
  const model = logic.createModel(
    createGivens([12, 2, 0, 16], [0, 12, 10, 0], [null, null, null, null]),
  );

  expect(solveByDeduction(model).values.slice(8, 12)).toEqual([12, 14, 10, 16]);
});

it('carries the winal at 18', () => {
  const step = findFirstStep(logic, createGivens([5, 2, 15, 1], [0, 1, 4, 1], [5, 4, null, 2]));

  expect(step).toMatchObject({
    pages: [{ techniqueKey: 'carryAt18' }],
    placements: [{ cell: 10, value: 1 }],
  });
});

it('places two digits when their strokes allow one sum', () => {
  const step = findFirstStep(
    logic,
    createGivens([5, 2, 3, { bars: 1 }], [0, 1, 4, 4], [5, 3, 7, { dots: 2 }]),
  );

  expect(step).toMatchObject({
    pages: [{ techniqueKey: 'onlySum' }],
    placements: [
      { cell: 3, value: 8 },
      { cell: 11, value: 12 },
    ],
  });
});

it("points a lost arrow at the higher k'atun", () => {
  const step = findFirstStep(logic, createGivens([7, 3, 7, 2], [2, 1, 4, 1], [5, 2, 3, 1], null));

  expect(step?.placements).toEqual([{ cell: 12, value: BACKWARD }]);
});

it('rejects a winal that was carried at 20', () => {
  const model = logic.createModel(createGivens([5, 2, 15, 1], [0, 1, 6, 1], [5, 4, null, 2]));
  const fillWinal = (winal: number) =>
    model.givenValues.map((value, cell) => (cell === 10 ? winal : value));

  expect(checkSeal(model, fillWinal(3), fillWinal(1))).toMatchObject({ brokenRuleKey: 'winalSum' });
});

it('leaves a board unsolved when a legible row does not add up', () => {
  const model = logic.createModel(createGivens([5, 2, 3, 1], [0, 1, 4, 1], [5, 9, null, 2]));

  expect(solveByDeduction(model).isSolved).toBe(false);
});

it('names the distances when one is missing', () => {
  const { error } = logic.givensSchema.safeParse({
    dates: [
      [1, 2, 3, 4],
      [2, 3, 4, 5],
    ],
    distances: [],
  });

  expect(error?.issues).toMatchObject([{ path: ['distances'] }]);
});
