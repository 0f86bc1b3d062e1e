import { findDeductions } from '../../../test/findDeductions';
import { createCandidates } from '../../engine/boardChecks';
import { EMPTY, type PuzzleModel } from '../../engine/model';
import { ROCK, WATER } from './givens';
import { logic } from './logic';

const VALUES_BY_SYMBOL: Record<string, number> = { '.': EMPTY, '~': WATER };

/** Reads rows in which a digit is a numeral, `#` rock, `~` water and `.` an open cell. */
function parsePosition(rows: string[]): { model: PuzzleModel; values: number[] } {
  const grid = rows.map((row) => [...row].map((symbol) => Number(symbol) || 0));
  const values = [...rows.join('')].map((symbol) => VALUES_BY_SYMBOL[symbol] ?? ROCK);
  return { model: logic.createModel({ grid }), values };
}

it.each([
  ['separation', ['2.2', '...'], 1, WATER],
  ['noPool', ['~~.', '~.3'], 4, ROCK],
  ['fork', ['2..', '...'], 4, WATER],
  ['unreachable', ['2...'], 2, WATER],
  ['cutCell', ['~.2', '...', '2.~'], 4, WATER],
  ['bottleneck', ['.3..'], 2, ROCK],
  ['onlyIsland', ['3.#', '...'], 1, ROCK],
  ['poolThreat', ['3..~', '..~~'], 1, ROCK],
])('%s decides a cell of %j', (key, rows, cell, value) => {
  const { model, values } = parsePosition(rows);
  const technique = model.createTechniques().find((other) => other.key === key);

  const deduction = technique?.findDeduction({
    values,
    candidates: createCandidates(model, values),
  });

  expect(deduction?.placements).toContainEqual({ cell, value });
});

it.each([
  ['pool', ['~~2', '~~#']],
  ['islandSize', ['2##', '~~~']],
  ['dividedWater', ['~2~', '~#~']],
  ['unnumberedIsland', ['1~#', '~~~']],
])('only the rule %s rejects %j', (key, rows) => {
  const { model, values } = parsePosition(rows);
  const candidates = createCandidates(model, values);

  const brokenRules = model.rules.filter((rule) => !rule.isSatisfiable(candidates));

  expect(brokenRules.map((rule) => rule.key)).toEqual([key]);
});

it.each([
  ['enclosed', ['.3..']],
  ['islands', ['..3..1']],
])('gives the bottleneck reason %s for %j', (context, rows) => {
  const [{ explanation }] = findDeductions(parsePosition(rows).model, 'bottleneck');

  expect(explanation.params).toMatchObject({ context });
});

it('names the cell of an oversized numeral', () => {
  const result = logic.givensSchema.safeParse({ grid: [[1, 20]] });

  expect(result.error?.issues[0].path).toEqual(['grid', 0, 1]);
});
