import { checkSeal } from '../../engine/boardChecks';
import { findHintStep } from '../../engine/hints';
import { solveByDeduction } from '../../engine/solver';
import type { SpellingGivens } from './givens';
import { logic } from './logic';

// Cells 0 and 1 are block A, and cells 2 and 3 block B. The syllables are ka, la, tzi and wi.
const GIVENS: SpellingGivens = {
  words: [
    ['la-ka', 'plate'],
    ['wi-tzi', 'mountain'],
  ],
  blocks: [
    ['', ''],
    ['', ''],
  ],
  cords: [],
  firstSign: 0,
};

function findFirstPage(changes: Partial<SpellingGivens>) {
  const model = logic.createModel({ ...GIVENS, ...changes });
  return findHintStep(model, model.givenValues)?.pages[0];
}

it('identifies a word by a surviving vowel', () => {
  const blocks = [['_i', ''], GIVENS.blocks[1]];

  expect(findFirstPage({ blocks })?.explanation).toMatchObject({
    key: 'hints.knownSyllable',
    params: { slot: 'A', word: 'wi-\u2060tzi' },
  });
});

it('distinguishes a glottalised consonant in a trace', () => {
  const words: SpellingGivens['words'] = [
    ['ku-tzu', 'turkey'],
    ['k’u-hu', 'god'],
  ];
  const blocks = [['k_', ''], GIVENS.blocks[1]];

  expect(findFirstPage({ words, blocks })?.explanation.params?.word).toBe('ku-\u2060tzu');
});

it('keeps the words whose vowel is possible at both ends of an open cord', () => {
  const words: SpellingGivens['words'] = [
    ['b’u-la', 'bean'],
    ['la-ka', 'plate'],
  ];

  expect(findFirstPage({ words, cords: [[1, 2]] })?.explanation.params).toMatchObject({
    firstSlot: 'A',
    secondSlot: 'B',
    secondWords: ['la-\u2060ka'],
  });
});

it('names the cord rule when its vowels differ', () => {
  const model = logic.createModel({ ...GIVENS, cords: [[1, 2]] });

  expect(checkSeal(model, [3, 2, 1, 0], [1, 0, 3, 2])).toMatchObject({
    brokenRuleKey: 'cordVowel',
  });
});

it('leaves a board with a contradictory cord unsolved', () => {
  const model = logic.createModel({ ...GIVENS, cords: [[1, 2]] });

  expect(solveByDeduction(model).isSolved).toBe(false);
});

it('names a cord between cells that do not face each other', () => {
  const { error } = logic.givensSchema.safeParse({ ...GIVENS, cords: [[0, 3]] });

  expect(error?.issues.map(({ path }) => path)).toEqual([['cords', 0]]);
});
