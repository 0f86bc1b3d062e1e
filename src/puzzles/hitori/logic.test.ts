import { checkSeal, isVisiblyUnfinished } from '../../engine/boardChecks';
import type { PuzzleModel } from '../../engine/model';
import { getSolver } from '../../engine/solver';
import { KEPT, SHADED } from './givens';
import { logic } from './logic';

/** Reads rows in which each letter is a sign, and a capital is shaded. */
function parsePosition(rows: string[]): { model: PuzzleModel; values: number[] } {
  const grid = rows.map((row) => [...row].map((letter) => parseInt(letter, 36) - 10));
  const model = logic.createModel({ grid });
  const values = [...rows.join('')].map((letter, cell) =>
    letter === letter.toUpperCase() ? SHADED : model.givenValues[cell],
  );
  return { model, values };
}

it.each([
  ['keptTwin', ['Abcb', 'defg'], 3, SHADED],
  ['sandwich', ['aba', 'cbd'], 1, KEPT],
  ['pair', ['aaba', 'cdef'], 3, SHADED],
  ['cutCell', ['aBc', 'ded', 'fgh'], 3, KEPT],
  ['twinWall', ['aab', 'acd', 'efg'], 0, SHADED],
  ['doublePair', ['abaca', 'dedfg'], 4, SHADED],
  ['eitherTwin', ['aab', 'cdc', 'efg'], 3, KEPT],
])('%s decides a cell of %j', (key, rows, cell, value) => {
  const { model, values } = parsePosition(rows);
  const technique = model.createTechniques().find((other) => other.key === key);

  const deduction = technique?.findDeduction(getSolver(model).createState(values)!);

  expect(deduction?.placements).toEqual([{ cell, value }]);
});

it.each([
  ['touching', ['ABc', 'def']],
  ['repeatedSign', ['abA', 'ded']],
  ['dividedPage', ['aBc', 'Def', 'ghi']],
])('the rule %s rejects %j', (brokenRuleKey, rows) => {
  const { model, values } = parsePosition(rows);
  const otherSolution = values.map(() => KEPT);

  expect(checkSeal(model, otherSolution, values)).toMatchObject({ brokenRuleKey });
});

it('counts a board as unfinished while a sign repeats', () => {
  const { model, values } = parsePosition(['abA', 'ded']);

  expect(isVisiblyUnfinished(model, values)).toBe(true);
});

it('names the cell of an unknown sign', () => {
  const grid = [
    [0, 1],
    [20, 0],
  ];

  expect(logic.givensSchema.safeParse({ grid }).error?.issues[0].path).toEqual(['grid', 1, 0]);
});
