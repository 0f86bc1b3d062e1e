import { findFirstStep } from '../../../test/findFirstStep';
import { checkSeal } from '../../engine/boardChecks';
import { listRuns, type CrosswordGivens } from './givens';
import { logic } from './logic';

// The last tile of 1 across is the first of 2 down.
const GIVENS: CrosswordGivens = {
  words: ['po-ta-to', 'to-ma-to'],
  rows: ['ooo', '..o', '..o'],
  tiles: [],
};

function findFirstExplanation(givens: CrosswordGivens) {
  return findFirstStep(logic, givens)?.pages[0].explanation;
}

it('numbers runs by their first cells', () => {
  expect(listRuns(GIVENS.rows)).toEqual([
    { number: 1, direction: 'across', cells: [0, 1, 2] },
    { number: 2, direction: 'down', cells: [2, 3, 4] },
  ]);
});

it('keeps the words that agree at a crossing', () => {
  expect(findFirstExplanation(GIVENS)).toMatchObject({
    key: 'hints.crossing',
    params: { features: ['to'], secondWords: ['to-\u2060ma-\u2060to'] },
  });
});

it('identifies a word by a given tile', () => {
  expect(findFirstExplanation({ ...GIVENS, tiles: [[3, 'ma']] })).toMatchObject({
    key: 'hints.knownSyllable',
    params: { word: 'to-\u2060ma-\u2060to' },
  });
});

it('rejects a word that is used twice', () => {
  const [ma, po, ta, to] = [0, 1, 2, 3];

  expect(
    checkSeal(logic.createModel(GIVENS), [po, ta, to, ma, to], [to, ma, to, ma, to]),
  ).toMatchObject({ brokenRuleKey: 'repeatedWord' });
});

it('names rows that have more runs than words', () => {
  const { error } = logic.givensSchema.safeParse({ ...GIVENS, rows: ['ooo', '..o', 'ooo'] });

  expect(error?.issues.map(({ path }) => path)).toEqual([['rows']]);
});
