import { findFirstStep } from '../../../test/findFirstStep';
import { checkSeal } from '../../engine/boardChecks';
import { solveByDeduction } from '../../engine/solver';
import type { DateGraphGivens } from './givens';
import { logic } from './logic';

function createRowOfThree(
  links: DateGraphGivens['links'],
  tray: number[],
  tuns: DateGraphGivens['tuns'] = [null, null, null],
): DateGraphGivens {
  return { katun: 12, positions: [0, 1, 2], tuns, links, tray };
}

it('follows an undirected link to the only tile at its distance', () => {
  const givens = createRowOfThree(
    [{ from: 0, to: 1, tuns: 3, isDirected: false }],
    [4, 9],
    [7, null, null],
  );

  expect(findFirstStep(logic, givens)).toMatchObject({
    pages: [{ techniqueKey: 'followLink' }],
    placements: [{ cell: 1, value: 4 }],
  });
});

it('places the earlier of the only two tiles at a distance', () => {
  const givens = createRowOfThree([{ from: 0, to: 1, tuns: 5, isDirected: true }], [2, 3, 8]);

  expect(findFirstStep(logic, givens)).toMatchObject({
    pages: [{ techniqueKey: 'distancePair' }],
    placements: [{ cell: 0, value: 3 }],
  });
});

it('excludes a tile that sends two neighbours to the same tile', () => {
  const links = [0, 1].map((from) => ({ from, to: from + 1, tuns: 2, isDirected: false }));

  expect(findFirstStep(logic, createRowOfThree(links, [3, 5, 7]))).toMatchObject({
    pages: [{ techniqueKey: 'fork' }],
    placements: [{ cell: 1, value: 5 }],
  });
});

it('rejects the right distance in the wrong direction', () => {
  const model = logic.createModel(
    createRowOfThree([{ from: 0, to: 1, tuns: 5, isDirected: true }], [2, 3, 8]),
  );

  expect(checkSeal(model, [3, 8, 2], [8, 3, 2])).toMatchObject({ brokenRuleKey: 'distance' });
});

it('leaves a board unsolved when no two tiles lie at the distance of a link', () => {
  const givens = createRowOfThree([{ from: 0, to: 1, tuns: 12, isDirected: false }], [2, 3, 8]);

  expect(solveByDeduction(logic.createModel(givens)).isSolved).toBe(false);
});

it.each([2, 7])('names the links when one ends at monument %i, which is no neighbour', (to) => {
  const givens = createRowOfThree([{ from: 0, to, tuns: 1, isDirected: true }], [2, 3, 8]);

  expect(logic.givensSchema.safeParse(givens).error?.issues).toMatchObject([{ path: ['links'] }]);
});
