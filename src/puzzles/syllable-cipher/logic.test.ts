import { findFirstStep } from '../../../test/findFirstStep';
import { checkSeal } from '../../engine/boardChecks';
import type { CipherGivens } from './givens';
import { logic } from './logic';

function createGivens(spellings: string[], blocks: number[][]): CipherGivens {
  return { words: spellings.map((spelling) => [spelling, 'gloss']), blocks, readings: [] };
}

function findFirstExplanation(givens: CipherGivens) {
  return findFirstStep(logic, givens)?.pages[0].explanation;
}

const CHAIN = createGivens(
  ['b’u-la', 'la-ka'],
  [
    [0, 1],
    [1, 2],
  ],
);

it('matches a repeated sign with a repeated syllable', () => {
  const blocks = [
    [0, 0],
    [0, 1],
  ];

  expect(findFirstExplanation(createGivens(['k’u-hu', 'k’u-k’u'], blocks))).toMatchObject({
    key: 'hints.repeatedSign',
    params: { slot: 'A', word: 'k’u-\u2060k’u' },
  });
});

it('reads a sign from its count', () => {
  expect(findFirstExplanation(CHAIN)).toMatchObject({
    key: 'hints.signCount',
    params: { context: 'exact', occurrences: ['twice'], syllables: ['la'] },
  });
});

it('treats a count as a lower bound when the list has a spare word', () => {
  const givens = createGivens(['b’u-la', 'la-ka', 'o-la'], CHAIN.blocks);

  expect(findFirstExplanation(givens)?.params).toMatchObject({
    context: 'spare',
    occurrences: ['twice'],
    syllables: ['la'],
  });
});

it('rejects two signs with one syllable', () => {
  expect(checkSeal(logic.createModel(CHAIN), [0, 2, 1], [0, 2, 2])).toMatchObject({
    brokenRuleKey: 'repeatedSyllable',
  });
});

it('names a reading of a sign that no block has', () => {
  const { error } = logic.givensSchema.safeParse({ ...CHAIN, readings: [[9, 'la']] });

  expect(error?.issues.map(({ path }) => path)).toEqual([['readings', 0]]);
});
