import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  createKeystoneSession,
  createTestSession,
  fillCorrectly,
  fillWithOneError,
  findMultiPageSession,
  getSource,
  getUnhintedWrongPlacement,
  getWrongPlacement,
  KEYSTONE_PIECE,
  LESSON_PIECE,
  listCorrectPlacements,
  REGULAR_PIECE,
} from '../../test/puzzleFixtures';
import {
  enterValues,
  getShadedCells,
  openPuzzle,
  pressHint,
  pressSeal,
  pressTestId,
  renderPuzzle,
  restartPuzzle,
  waitForRoute,
} from '../../test/puzzleHelpers';
import { renderApp } from '../../test/renderApp';
import { setWindowSize } from '../../test/setWindowSize';
import { EMPTY } from '../engine/model';
import { selectPieceState } from '../progress/selectors';
import { createSolvedPiece } from '../progress/solvedPiecesSlice';
import { DEFAULT_SETTINGS } from '../settings/settingsSlice';
import { flushSavedState, replaceSavedState } from '../state/persistence/thunks';

const emptySession = createTestSession();
const [first, second] = listCorrectPlacements(emptySession);
const solvedPieces = { [REGULAR_PIECE.dayIndex]: createSolvedPiece(emptySession.variant, 0) };

async function reportLayout(testId: string, width: number, height: number): Promise<void> {
  await fireEvent(screen.getByTestId(testId), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
  });
}

afterEach(() => jest.restoreAllMocks());

describe('the board', () => {
  test('follows undo and redo', async () => {
    const { getSession } = await renderPuzzle();
    await enterValues(first);
    await pressTestId('undo-button');
    expect(getSession().values[first.cell]).toBe(EMPTY);
    await pressTestId('redo-button');
    expect(getSession().values[first.cell]).toBe(first.value);
  });

  test('scales to the measured area', async () => {
    await renderPuzzle();
    await reportLayout('board-stage', 366, 200);
    expect(screen.getByTestId('board').props.style.height).toBeCloseTo(200);
  });

  test('keeps its history and paid hint after a restart', async () => {
    const puzzle = await renderPuzzle();
    await enterValues(first);
    await pressHint('explain');
    await act(() => puzzle.store.dispatch(flushSavedState()));
    await restartPuzzle(puzzle);
    expect(screen.getByTestId('undo-button')).toBeEnabled();
    expect(screen.getByLabelText('Explain the step, already paid')).toBeOnTheScreen();
  });

  test('of a solved piece is read-only', async () => {
    await renderPuzzle({ savedState: { solvedPieces } });
    expect(screen.getByText('Restored')).toBeOnTheScreen();
    expect(screen.getByTestId(`target-${first.cell}`).props.accessibilityRole).toBe('text');
    expect(screen.queryByTestId('seal-button')).toBeNull();
  });

  test('turns read-only when a restored backup has solved it', async () => {
    const { store } = await renderPuzzle();
    await act(() => store.dispatch(replaceSavedState({ solvedPieces, sessions: {} })));
    expect(screen.getByText('Restored')).toBeOnTheScreen();
  });

  test('of a daily without a record is reported as unavailable', async () => {
    const source = { kind: 'daily', date: '2020-01-01' } as const;
    await renderApp({ route: { name: 'Puzzle', params: { source } } });
    expect(screen.getByText('This piece isn’t here')).toBeOnTheScreen();
  });
});

describe('hints', () => {
  test('an explanation has a page for each deduction', async () => {
    await renderPuzzle({ session: findMultiPageSession() });
    await pressHint('explain');
    await pressTestId('hint-next');
    expect(screen.getByLabelText(/^2 of \d+$/)).toBeOnTheScreen();
  });

  test('the technique link returns to the open explanation', async () => {
    const puzzle = await renderPuzzle();
    await pressHint('explain');
    await pressTestId('hint-technique');
    await waitForRoute(puzzle, 'Technique');
    await act(async () => puzzle.navigation.goBack());
    expect(screen.getByTestId('hint-card')).toBeOnTheScreen();
  });

  test('a hint is announced to a screen reader', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await renderPuzzle();
    await pressHint('look');
    expect(announce).toHaveBeenLastCalledWith('Your next step is in the marked area.');
  });

  test('a hint on a wrong board offers to undo to the last correct position', async () => {
    const { getSession } = await renderPuzzle();
    await enterValues(getWrongPlacement(emptySession), second);
    await pressHint('reveal');
    expect(getShadedCells()).toEqual([first.cell]);
    await pressTestId('hint-undo-to-correct');
    expect(getSession().values).toEqual(emptySession.values);
  });

  test('an unaffordable hint opens the low-Ink sheet', async () => {
    await renderPuzzle({ inkwell: 1 });
    await pressHint('explain');
    expect(await screen.findByTestId('low-ink-sheet')).toBeOnTheScreen();
  });

  test('one button replaces a tray whose labels wrap', async () => {
    await renderPuzzle();
    await reportLayout('hint-tray', 366, 90);
    expect(screen.queryByTestId('hint-tray')).toBeNull();
    expect(screen.getByTestId('hint-menu')).toBeOnTheScreen();
  });
});

describe('Seal', () => {
  test('on an unfinished board charges only after the confirmation', async () => {
    const puzzle = await renderPuzzle();
    await pressSeal(puzzle);
    expect(puzzle.getInk()).toBe(20);
    await pressTestId('seal-confirm');
    expect(puzzle.getInk()).toBe(17);
  });

  test('on a wrong board plays the error haptic', async () => {
    const puzzle = await renderPuzzle({ session: fillWithOneError(emptySession) });
    await pressSeal(puzzle);
    expect(puzzle.services.haptics.playedEffects).toEqual(['error']);
  });

  test('stores the solve before the gilding ends', async () => {
    const puzzle = await renderPuzzle({ session: fillCorrectly(emptySession) });
    await pressSeal(puzzle);
    expect(screen.getByTestId('gilding-overlay')).toBeOnTheScreen();
    expect(selectPieceState(puzzle.store.getState(), REGULAR_PIECE.dayIndex)).toBe('solved');
  });

  test('sits on the left for a left-handed player', async () => {
    await renderPuzzle({ savedState: { settings: { ...DEFAULT_SETTINGS, isLeftHanded: true } } });
    expect(screen.getByTestId('action-bar')).toHaveStyle({ flexDirection: 'row-reverse' });
  });
});

describe('the lesson', () => {
  test('can be skipped', async () => {
    await openPuzzle(await renderApp(), getSource(LESSON_PIECE));
    await pressTestId('lesson-skip');
    expect(screen.queryByTestId('lesson-card')).toBeNull();
  });

  test('explains a wrong move on a guided step', async () => {
    const lesson = { phase: 'guided', index: 0, values: emptySession.values } as const;
    await renderPuzzle({ session: { ...emptySession, lesson } });
    await enterValues(getUnhintedWrongPlacement(emptySession));
    expect(screen.getByText('That doesn’t fit')).toBeOnTheScreen();
  });
});

describe('a keystone', () => {
  const source = getSource(KEYSTONE_PIECE);

  test('shows the piece that each token came from', async () => {
    const session = createKeystoneSession();
    await renderPuzzle({ source, session });
    const [dayIndex] = KEYSTONE_PIECE.dependsOn;
    const expectedLabel = `Your answer ${session.inputTokens[dayIndex]} from Day ${dayIndex + 1},`;
    expect(screen.getByLabelText(new RegExp(expectedLabel))).toBeOnTheScreen();
  });

  test('opens the next layer when a tap skips the gilding', async () => {
    const puzzle = await renderPuzzle({ source, session: fillCorrectly(createKeystoneSession()) });
    await pressSeal(puzzle);
    await pressTestId('gilding-overlay');
    expect(screen.getByLabelText(/It passes on A and B/)).toBeOnTheScreen();
  });
});

describe('at 320 by 568', () => {
  setWindowSize(320, 568);

  test('the hints open from one button', async () => {
    await renderPuzzle();
    expect(screen.queryByTestId('hint-look')).toBeNull();
    await pressTestId('hint-menu');
    await pressHint('look');
    expect(screen.getByTestId('hint-card', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('the low-Ink sheet opens only after the hint sheet has closed', async () => {
    await renderPuzzle({ inkwell: 0 });
    await pressTestId('hint-menu');
    await pressHint('look');
    expect(screen.queryByTestId('low-ink-sheet')).toBeNull();
    expect(await screen.findByTestId('low-ink-sheet', {}, { timeout: 10_000 })).toBeOnTheScreen();
  });
});
