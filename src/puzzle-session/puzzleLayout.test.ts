import type { Guidance } from './guidance';
import { getPuzzleLayout } from './puzzleLayout';

const SHORT_CARD: Guidance = { kind: 'readyToSeal' };
const TALL_CARD: Guidance = { kind: 'wrongEntries', cellCount: 1 };
const DEFAULT_CONDITIONS = {
  guidance: undefined,
  isCompact: false,
  isTextLarge: false,
  hasTrayOverflowed: false,
};

test('a card keeps the board notes on a regular screen', () => {
  const layout = getPuzzleLayout({ ...DEFAULT_CONDITIONS, guidance: TALL_CARD });
  expect(layout.hasBoardNotes).toBe(true);
});

test.each(['isCompact', 'isTextLarge'])('with %s a card replaces the board notes', (condition) => {
  const conditions = { ...DEFAULT_CONDITIONS, guidance: SHORT_CARD, [condition]: true };
  expect(getPuzzleLayout(conditions).hasBoardNotes).toBe(false);
});

test.each([
  [SHORT_CARD, true],
  [TALL_CARD, false],
])('on a compact screen with %j, hasActionBar is %p', (guidance, expected) => {
  const layout = getPuzzleLayout({ ...DEFAULT_CONDITIONS, guidance, isCompact: true });
  expect(layout.hasActionBar).toBe(expected);
});
