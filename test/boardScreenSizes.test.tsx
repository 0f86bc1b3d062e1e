import { fireEvent, screen, within } from '@testing-library/react-native';

import { EMPTY } from '../src/engine/model';
import { getActiveLayer } from '../src/puzzle-session/playableLayer';
import { givensSchema, SIGN_WHEEL } from '../src/puzzles/tzolkin-offsets/givens';
import { createDailySession, getSceneSource, listBoardScenes } from './boardScenes';
import { fillCorrectly } from './puzzleFixtures';
import { pressHint, pressSeal, pressTestId, renderFirstTier, renderPuzzle } from './puzzleHelpers';
import { setWindowSize } from './setWindowSize';

/** The hint sheet hides the screen from queries until its closing animation ends. */
const BEHIND_SHEET = { includeHiddenElements: true };

function renderHardestTier(typeId: string) {
  return renderPuzzle({ source: getSceneSource(typeId), session: createDailySession(typeId, 4) });
}

function renderFilledBoard(typeId: string) {
  const session = fillCorrectly(createDailySession(typeId, 4));
  return renderPuzzle({ source: getSceneSource(typeId), session });
}

function renderScene(typeId: string, sceneName: string) {
  const [{ session }] = listBoardScenes(typeId).filter(({ name }) => name === sceneName);
  return renderPuzzle({ source: getSceneSource(typeId), session });
}

async function renderWrongSeal(typeId: string) {
  await pressSeal(await renderScene(typeId, 'wrong-seal'));
}

async function renderExplanation(typeId: string) {
  const puzzle = await renderHardestTier(typeId);
  await pressTestId('hint-menu');
  await pressHint('explain');
  return puzzle;
}

function tapTarget(target: number) {
  return fireEvent(screen.getByTestId(`target-${target}`, BEHIND_SHEET), 'accessibilityTap');
}

function countSvgTexts(testId: string, pattern: RegExp) {
  return screen.getByTestId(testId).queryAll(({ props }) => pattern.test(props.content ?? ''))
    .length;
}

describe('at 390 by 844', () => {
  setWindowSize(390, 844);

  test('a tray keeps its vacated rows', async () => {
    await renderFilledBoard('long-count-digits');
    expect(screen.getAllByTestId('empty-tray-slot')).toHaveLength(13);
  });

  test('the crossword keeps its placed words in the tray', async () => {
    await renderFilledBoard('syllable-crossword');
    expect(screen.getByTestId('key-word-0')).toBeOnTheScreen();
  });

  test('a syllable keypad does not scroll', async () => {
    await renderHardestTier('syllable-cipher');
    expect(screen.queryByTestId('scrolling-keys')).toBeNull();
  });

  test('an emblem tile shows its name', async () => {
    await renderFirstTier('logic-grid');
    const [{ props }] = screen.getAllByTestId(/^key-\d+$/);
    expect(countSvgTexts(props.testID, new RegExp(`^${props.accessibilityLabel}$`))).toBe(1);
  });
});

describe('at 320 by 568', () => {
  setWindowSize(320, 568);

  test('a tray drops its vacated rows', async () => {
    await renderFilledBoard('long-count-digits');
    expect(screen.getAllByTestId('empty-tray-slot')).toHaveLength(6);
  });

  test('an explanation replaces a tray of two rows with a summary of its tiles', async () => {
    await renderExplanation('long-count-digits');
    const { accessibilityLabel } = screen.getByTestId('tray-summary', BEHIND_SHEET).props;
    expect(accessibilityLabel.split(', ')).toHaveLength(13);
  });

  test('selecting a slot restores the tray beside the explanation', async () => {
    const puzzle = await renderExplanation('long-count-digits');
    await tapTarget(puzzle.getSession().values.indexOf(EMPTY));
    expect(screen.getAllByTestId(/^key-\d+$/, BEHIND_SHEET)).toHaveLength(13);
  });

  test('the crossword lists its words during an explanation', async () => {
    const puzzle = await renderExplanation('syllable-crossword');
    const { words } = getActiveLayer(puzzle.getSession()).givens as { words: string[] };
    const summary = within(screen.getByTestId('tray-summary', BEHIND_SHEET));
    expect(summary.getAllByText(/-/, BEHIND_SHEET)).toHaveLength(words.length);
  });

  test('a placed word leaves the tray of the crossword', async () => {
    await renderFilledBoard('syllable-crossword');
    expect(screen.queryAllByTestId(/^key-word-/)).toEqual([]);
  });

  test('a syllable keypad scrolls in one row beside its pencil', async () => {
    await renderHardestTier('syllable-cipher');
    const scrollingKeys = within(screen.getByTestId('scrolling-keys'));
    expect(scrollingKeys.getByTestId('key-0')).toBeOnTheScreen();
    expect(scrollingKeys.queryByTestId('key-pencil')).toBeNull();
  });

  test('the numbers of Year Bearers do not scroll without a card', async () => {
    await renderHardestTier('year-bearers');
    expect(screen.queryByTestId('scrolling-keys')).toBeNull();
  });

  test('the numbers of Year Bearers scroll in one row after a wrong Seal', async () => {
    await renderWrongSeal('year-bearers');
    expect(within(screen.getByTestId('scrolling-keys')).getAllByRole('button')).toHaveLength(13);
  });

  test.each(['trecena-ring', 'distance-numbers'])(
    'the keypad of %s scrolls in one row after a wrong Seal',
    async (typeId) => {
      await renderWrongSeal(typeId);
      expect(within(screen.getByTestId('scrolling-keys')).getByTestId('key-13')).toBeOnTheScreen();
    },
  );

  test('a lesson keeps every key in view', async () => {
    await renderScene('distance-numbers', 'lesson');
    expect(screen.queryByTestId('scrolling-keys')).toBeNull();
  });

  test('Year Bearers drops an unreadable legend beside a card', async () => {
    await renderWrongSeal('year-bearers');
    await fireEvent(screen.getByTestId('board-stage'), 'layout', {
      nativeEvent: { layout: { width: 296, height: 200 } },
    });
    expect(countSvgTexts('board', /years?$/)).toBe(0);
  });
});

describe('at 320 by 568 with the largest font', () => {
  setWindowSize(320, 568, 2);

  test('the keys scroll in one row during a lesson', async () => {
    await renderScene('distance-numbers', 'lesson');
    expect(screen.getByTestId('scrolling-keys')).toBeOnTheScreen();
  });

  test('the note under the ring grows by at most a tenth', async () => {
    await renderFirstTier('trecena-ring');
    expect(screen.getByText(/wraps round/)).toHaveProp('maxFontSizeMultiplier', 1.1);
  });

  test('the digits of a reference strip keep their size', async () => {
    await renderHardestTier('long-count-fragments');
    const [digits] = within(screen.getByTestId('reference-strip')).getAllByText(/^\d+·\d+$/);
    expect(digits).toHaveProp('allowFontScaling', false);
  });
});

describe('at 820 by 1180', () => {
  setWindowSize(820, 1180);

  test('a word list is 1.4 times as large', async () => {
    await renderFirstTier('glyph-spelling');
    const [spelling] = within(screen.getByTestId('key-word-0')).getAllByText(/-/);
    expect(spelling).toHaveStyle({ fontSize: 1.4 * 16 });
  });

  test('a reference strip is 1.4 times as large', async () => {
    await renderHardestTier('long-count-fragments');
    const [, digits] = within(screen.getByTestId('reference-strip')).getAllByText(/^\d+·\d+$/);
    expect(digits).toHaveStyle({ fontSize: 1.4 * 14 });
  });
});

describe('the list of a wheel’s teeth', () => {
  const { dates } = givensSchema.parse(createDailySession('tzolkin-offsets', 4).variant.givens);
  const emptyCell = SIGN_WHEEL.getCell(dates.findIndex(({ sign }) => sign === null));
  const givenCell = SIGN_WHEEL.getCell(dates.findIndex(({ sign }) => sign !== null));

  test('sets the selected date', async () => {
    const puzzle = await renderHardestTier('tzolkin-offsets');
    await tapTarget(emptyCell);
    await pressTestId('key-sign-choose');
    await pressTestId('tooth-sign-11');
    expect(puzzle.getSession().values[emptyCell]).toBe(11);
  });

  test('clears the selected date', async () => {
    const puzzle = await renderFilledBoard('tzolkin-offsets');
    await tapTarget(emptyCell);
    await pressTestId('key-sign-choose');
    await pressTestId('key-sign-clear');
    expect(puzzle.getSession().values[emptyCell]).toBe(EMPTY);
  });

  test('does not open for a given', async () => {
    await renderHardestTier('tzolkin-offsets');
    await tapTarget(givenCell);
    await pressTestId('key-sign-choose');
    expect(screen.queryByTestId('tooth-sign-0')).toBeNull();
  });
});
