import { findFirstStep } from '../../../test/findFirstStep';
import { checkSeal } from '../../engine/boardChecks';
import { solveByDeduction } from '../../engine/solver';
import type { DigitsGivens } from './givens';
import { logic } from './logic';

function createGivens(
  firstDate: Partial<DigitsGivens['dates'][number]>,
  tray: number[],
): DigitsGivens {
  return {
    dates: [
      { digits: [1, null, null, 7], sign: null, lord: null, ...firstDate },
      { digits: [10, 11, 12, 13], sign: null, lord: null },
    ],
    tray,
  };
}

it("places the k'in that a day sign names", () => {
  const step = findFirstStep(logic, createGivens({ digits: [1, null, 3, null], sign: 6 }, [5, 7]));

  expect(step).toMatchObject({
    pages: [{ techniqueKey: 'signGivesKin' }],
    placements: [{ cell: 3, value: 7 }],
  });
});

it('places the only winal in the tray that gives the Lord', () => {
  const step = findFirstStep(logic, createGivens({ lord: 3 }, [5, 16]));

  expect(step).toMatchObject({
    pages: [{ techniqueKey: 'lordGivesWinal' }],
    placements: [{ cell: 2, value: 16 }],
  });
});

it('places the only tile that matches the surviving dots', () => {
  const step = findFirstStep(logic, createGivens({ digits: [1, { dots: 4 }, null, 7] }, [5, 14]));

  expect(step).toMatchObject({
    pages: [{ techniqueKey: 'strokes' }],
    placements: [{ cell: 1, value: 14 }],
  });
});

it('names the order rule when an earlier date is carved after a later one', () => {
  const model = logic.createModel(createGivens({ digits: [null, null, 3, 7] }, [5, 16]));

  const result = checkSeal(model, [5, 16, 3, 7, 10, 11, 12, 13], [16, 5, 3, 7, 10, 11, 12, 13]);

  expect(result).toMatchObject({ brokenRuleKey: 'order' });
});

it('leaves a board unsolved when no tile gives its Lord', () => {
  const model = logic.createModel(createGivens({ lord: 1 }, [5, 16]));

  expect(solveByDeduction(model).isSolved).toBe(false);
});

it('names the tray when it lacks a tile', () => {
  const { error } = logic.givensSchema.safeParse(createGivens({}, [5]));

  expect(error?.issues).toMatchObject([{ path: ['tray'] }]);
});
