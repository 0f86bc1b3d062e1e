import { createI18n } from './createI18n';
import { getPuzzleTranslator } from './puzzleTranslator';

const translateWordPuzzle = getPuzzleTranslator(createI18n('bg'), 'glyph-spelling');

test('a hint of a word puzzle joins its lists in English', () => {
  const replace = { slots: ['A', 'B'], values: ['ku-tzu', 'tzu-lu'] };

  expect(translateWordPuzzle('hints.reservedWords', { replace })).toMatch(
    /^Blocks A and B can each be only ku-tzu or tzu-lu\./,
  );
});

test('the rest of a word puzzle is translated', () => {
  expect(translateWordPuzzle('name')).toMatch(/^\p{Script=Cyrillic}/u);
});
