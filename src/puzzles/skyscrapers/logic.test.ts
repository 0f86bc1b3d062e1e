import { findDeductions } from '../../../test/findDeductions';
import { createFilledArray } from '../../engine/arrays';
import { givensSchema, type SkyscrapersGivens } from './givens';
import { logic } from './logic';

const EMPTY_LINE = [0, 0, 0, 0];

/** Returns an empty 4×4 board whose only clues are those of its first row. */
function createGivens(leftClue: number, rightClue = 0): SkyscrapersGivens {
  return {
    top: EMPTY_LINE,
    bottom: EMPTY_LINE,
    left: [leftClue, 0, 0, 0],
    right: [rightClue, 0, 0, 0],
    grid: createFilledArray(4, EMPTY_LINE),
  };
}

function findDeduction(techniqueKey: string, givens: SkyscrapersGivens) {
  return findDeductions(logic.createModel(givens), techniqueKey).at(0);
}

it('places the maximum height next to a clue of 1', () => {
  const deduction = findDeduction('extremeClue', createGivens(1));

  expect(deduction?.placements).toEqual([{ cell: 0, value: 4 }]);
});

it('locates the maximum height between clues that sum to the size plus 1', () => {
  const deduction = findDeduction('facingClues', createGivens(3, 2));

  expect(deduction?.placements).toEqual([{ cell: 2, value: 4 }]);
});

it('bounds the heights of the cells nearest to a clue', () => {
  expect(findDeduction('heightBound', createGivens(3))?.eliminations).toEqual([
    { cell: 0, values: [3, 4] },
    { cell: 1, values: [4] },
  ]);
});

it('reports the candidates that the orders of a line keep', () => {
  const deduction = findDeduction('lineOrders', createGivens(3, 2));

  expect(deduction?.explanation.params?.kept).toEqual(['1/2', '2/3', '4', '1/2/3']);
});

it('passes the orders of a line to the diagram', () => {
  expect(findDeduction('lineOrders', createGivens(3, 2))?.diagram).toEqual({
    kind: 'orders',
    orders: [
      [1, 2, 4, 3],
      [1, 3, 4, 2],
      [2, 3, 4, 1],
    ],
    markedPositions: [0, 1, 2, 3],
  });
});

it('names the side whose clue exceeds the size', () => {
  const result = givensSchema.safeParse(createGivens(5));

  expect(result.error?.issues.map(({ path }) => path)).toEqual([['left']]);
});
