import { checkSeal } from '../../engine/boardChecks';
import { findHintStep } from '../../engine/hints';
import { EMPTY } from '../../engine/model';
import { solveByDeduction } from '../../engine/solver';
import { listClues } from './givens';
import { logic } from './logic';
import { createRectangle, encodeRectangle } from './rectangles';
import { isMatchingStone, listLaidStones, listStonePlacements } from './stoneMoves';

const SIZE = { rowCount: 3, columnCount: 3 };
const PINWHEEL = {
  grid: [
    [2, 0, 2],
    [0, 1, 0],
    [2, 0, 2],
  ],
};
const THREE_STONES = {
  grid: [
    [3, 0, 0],
    [2, 0, 0],
    [0, 0, 4],
  ],
};

function encodeCorners(corner: number, oppositeCorner: number): number {
  return encodeRectangle(SIZE, createRectangle(SIZE, corner, oppositeCorner));
}

describe('techniques', () => {
  it('lays the only shape that avoids the other numerals', () => {
    const model = logic.createModel(THREE_STONES);

    const step = findHintStep(model, model.givenValues);

    expect(step?.pages.map(({ techniqueKey }) => techniqueKey)).toEqual(['onlyShape']);
    expect(step?.placements).toEqual([{ cell: 0, value: encodeCorners(0, 2) }]);
  });

  it('does not guess between the two directions of a pinwheel', () => {
    expect(solveByDeduction(logic.createModel(PINWHEEL)).isSolved).toBe(false);
  });

  it.each([[[[0, 0]]], [[[3, 0]]], [[[2, 0, 0]]]])(
    'leaves the impossible grid %j unsolved',
    (grid) => {
      expect(solveByDeduction(logic.createModel({ grid })).isSolved).toBe(false);
    },
  );
});

describe('rules', () => {
  it('names the area rule for a stone that is too short', () => {
    const model = logic.createModel(THREE_STONES);
    const solution = solveByDeduction(model).values;

    expect(checkSeal(model, solution, [encodeCorners(0, 1), EMPTY, EMPTY])).toMatchObject({
      brokenRuleKey: 'area',
      unmetClues: [0],
    });
  });

  it('names the row of a ragged grid', () => {
    const result = logic.givensSchema.safeParse({ grid: [[2, 0], [2]] });

    expect(result.error?.issues[0].path).toEqual(['grid', 1]);
  });
});

describe('listStonePlacements', () => {
  const clues = listClues(THREE_STONES);

  it('removes the stones under a new one', () => {
    const stones = listLaidStones(SIZE, [EMPTY, encodeCorners(3, 4), EMPTY]);

    expect(listStonePlacements(SIZE, clues, stones, createRectangle(SIZE, 8, 4))).toEqual([
      { cell: 1, value: EMPTY },
      { cell: 2, value: encodeCorners(4, 8) },
    ]);
  });

  it.each([
    ['no numeral', 1, 5],
    ['two numerals', 0, 3],
  ])('rejects a rectangle with %s', (_, corner, oppositeCorner) => {
    const rectangle = createRectangle(SIZE, corner, oppositeCorner);

    expect(listStonePlacements(SIZE, clues, [], rectangle)).toBeUndefined();
  });
});

describe('isMatchingStone', () => {
  const clues = listClues(THREE_STONES);

  it('accepts a rectangle with the area of its numeral', () => {
    expect(isMatchingStone(SIZE, clues, createRectangle(SIZE, 0, 2))).toBe(true);
  });

  it('rejects a rectangle with another area', () => {
    expect(isMatchingStone(SIZE, clues, createRectangle(SIZE, 0, 1))).toBe(false);
  });
});
