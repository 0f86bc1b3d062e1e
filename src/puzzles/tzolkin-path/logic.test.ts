import { getTzolkinDate } from '../../calendar/tzolkin';
import { applyPlacements, checkSeal } from '../../engine/boardChecks';
import { findHintStep } from '../../engine/hints';
import { createRandom } from '../../engine/random';
import { findSolutions } from '../../engine/solutionCounter';
import { solveByDeduction } from '../../engine/solver';
import { createGivensForFirstDay, getFirstDay } from './generator';
import { createPathGraph, findEdge, getSquareCell, LINK, type PathGivens } from './givens';
import { logic } from './logic';

/** From 1 Imix in the top left corner to 9 Muluk in the bottom right one: by rows or by columns. */
const GIVENS: PathGivens = { size: 3, firstDay: 0, start: 0, end: 8, clues: [] };
const ROW_PATH = [0, 1, 2, 5, 4, 3, 6, 7, 8];
const COLUMN_PATH = [0, 3, 6, 7, 4, 1, 2, 5, 8];

function listLinks(givens: PathGivens, squares: number[]) {
  const graph = createPathGraph(givens);
  return squares
    .slice(1)
    .map((square, index) => ({ cell: findEdge(graph, squares[index], square)!, value: LINK }));
}

function findDeductions(givens: PathGivens, key: string) {
  return solveByDeduction(logic.createModel(givens))
    .steps.filter(({ technique }) => technique.key === key)
    .map(({ deduction }) => deduction);
}

it('counts both paths of a board without clues', () => {
  expect(findSolutions(logic.createModel(GIVENS), 5)).toHaveLength(2);
});

it('links a neighbour that shows the next day', () => {
  const model = logic.createModel({ ...GIVENS, clues: [[1, 2, null]] });

  expect(findHintStep(model, model.givenValues)).toMatchObject({
    pages: [{ techniqueKey: 'nextDay', explanation: { params: { nextDate: '2\u00a0Ik’' } } }],
    placements: listLinks(GIVENS, [0, 1]),
  });
});

it('links a corner to both of its neighbours', () => {
  expect(findDeductions(GIVENS, 'forcedExits')[0].placements).toEqual(listLinks(GIVENS, [1, 2, 5]));
});

it('excludes the turn of a number that has the wrong parity', () => {
  // The number 5 falls on steps 4 and 17, and square 6 is an even distance from the start.
  const givens: PathGivens = { size: 5, firstDay: 0, start: 0, end: 18, clues: [[6, 5, null]] };

  expect(findDeductions(givens, 'parity')[0].placements).toEqual([
    { cell: getSquareCell(createPathGraph(givens), 6), value: 4 },
  ]);
});

it('rejects a full path that reaches a clue on the wrong day', () => {
  const model = logic.createModel({ ...GIVENS, clues: [[1, 0, 1]] });
  const solution = applyPlacements(
    model.givenValues.map(() => 0),
    listLinks(GIVENS, ROW_PATH),
  );
  const values = applyPlacements(model.givenValues, listLinks(GIVENS, COLUMN_PATH));

  expect(checkSeal(model, solution, values)).toMatchObject({
    brokenRuleKey: 'wrongDay',
    unmetClues: [1],
  });
});

it('leaves a board unsolved when a sign matches none of its days', () => {
  const model = logic.createModel({ ...GIVENS, clues: [[1, 0, 15]] });

  expect(solveByDeduction(model).isSolved).toBe(false);
});

it('generates a board that ends on a chosen day', () => {
  const givens = createGivensForFirstDay(createRandom(1), 1, getFirstDay(1, 259))!;

  expect(getTzolkinDate(givens.firstDay + givens.size ** 2 - 1)).toEqual({
    number: 13,
    signIndex: 19,
  });
});

it('names a clue that lies on the start square', () => {
  const result = logic.givensSchema.safeParse({ ...GIVENS, clues: [[0, 1, null]] });

  expect(result.error?.issues[0].path).toEqual(['clues', 0, 0]);
});
