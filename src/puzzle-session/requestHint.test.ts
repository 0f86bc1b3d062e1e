import { loadTestStore } from '../../test/createTestStore';
import { DEFAULT_TEST_TIME } from '../../test/fakes/fakeDeviceServices';
import {
  createTestSession,
  fillCorrectly,
  fillWithOneError,
  getSource,
  getWrongPlacement,
  listCorrectPlacements,
  PRACTICE_PIECE,
} from '../../test/puzzleFixtures';
import { createPuzzleStore, type PuzzleStore } from '../../test/puzzleStore';
import { EMPTY, type Placement } from '../engine/model';
import { initialEntitlement } from '../shop/entitlementSlice';
import { flushSavedState } from '../state/persistence/thunks';
import { selectInkBalance } from '../wallet/prices';
import { selectFreeExplainCount } from '../wallet/selectors';
import { getPaidLevels } from './hintRules';
import { makeMove, undoMoves, undoToCorrectPosition } from './moves';
import { requestHint } from './requestHint';
import { HINT_LEVELS } from './session';

const emptySession = createTestSession();

function getHintedPlacements({ getSession }: PuzzleStore): Placement[] {
  return getSession().paidHints[0].placements;
}

function getUnhintedPlacement(puzzle: PuzzleStore): Placement {
  const hintedCells = getHintedPlacements(puzzle).map(({ cell }) => cell);
  return listCorrectPlacements(emptySession).filter(({ cell }) => !hintedCells.includes(cell))[0];
}

describe('on a correct position', () => {
  test.each([
    ['look', 19],
    ['explain', 18],
    ['reveal', 17],
  ] as const)('%s leaves %i of 20 Ink', (level, expectedInk) => {
    const { dispatch, source, getInk } = createPuzzleStore();
    dispatch(requestHint(source, level));
    expect(getInk()).toBe(expectedInk);
  });

  test('Look here is free on a practice piece', () => {
    const { dispatch, source, getInk } = createPuzzleStore({ source: getSource(PRACTICE_PIECE) });
    expect(dispatch(requestHint(source, 'look'))?.kind).toBe('look');
    expect(getInk()).toBe(20);
  });

  test('Reveal makes a correct placement as one undo step', () => {
    const puzzle = createPuzzleStore();
    puzzle.dispatch(requestHint(puzzle.source, 'reveal'));
    const { values, undoStack, variant } = puzzle.getSession();
    const [{ cell }] = getHintedPlacements(puzzle);
    expect(values[cell]).toBe(variant.solution[cell]);
    expect(undoStack).toHaveLength(1);
  });

  test('pencil marks do not change the step', () => {
    const plain = createPuzzleStore();
    plain.dispatch(requestHint(plain.source, 'look'));
    const { cell, value } = getWrongPlacement(emptySession, getHintedPlacements(plain)[0].cell);
    const marked = createPuzzleStore();
    marked.dispatch(makeMove(marked.source, { pencilChanges: [{ cell, values: [value] }] }));
    marked.dispatch(requestHint(marked.source, 'look'));
    expect(getHintedPlacements(marked)).toEqual(getHintedPlacements(plain));
  });

  test.each(HINT_LEVELS)('%s on a finished board is "Ready to Seal" and free', (level) => {
    const puzzle = createPuzzleStore({ session: fillCorrectly(emptySession) });
    expect(puzzle.dispatch(requestHint(puzzle.source, level))?.kind).toBe('readyToSeal');
    expect(puzzle.getInk()).toBe(20);
  });
});

describe('a paid hint', () => {
  test('reopens free after another move', () => {
    const puzzle = createPuzzleStore({ inkwell: 2 });
    const { dispatch, source } = puzzle;
    const outcome = dispatch(requestHint(source, 'explain'));
    puzzle.place(getUnhintedPlacement(puzzle));
    expect(dispatch(requestHint(source, 'explain'))).toEqual(outcome);
  });

  test('reopens free after a restart', async () => {
    const { dispatch, source, services } = createPuzzleStore();
    const outcome = dispatch(requestHint(source, 'explain'));
    await dispatch(flushSavedState());
    const store = await loadTestStore(services);
    expect(store.dispatch(requestHint(source, 'explain'))).toEqual(outcome);
    expect(selectInkBalance(store.getState())).toBe(18);
  });

  test('keeps its step when a higher level is bought later', () => {
    const puzzle = createPuzzleStore();
    puzzle.dispatch(requestHint(puzzle.source, 'look'));
    puzzle.place(getUnhintedPlacement(puzzle));
    puzzle.dispatch(requestHint(puzzle.source, 'explain'));
    expect(puzzle.getSession().paidHints).toMatchObject([{ levels: ['look', 'explain'] }]);
    expect(puzzle.getInk()).toBe(17);
  });

  test('of level Explain includes Look here', () => {
    const { dispatch, source, getInk } = createPuzzleStore();
    dispatch(requestHint(source, 'explain'));
    dispatch(requestHint(source, 'look'));
    expect(getInk()).toBe(18);
  });

  test('ends when its placement is made', () => {
    const puzzle = createPuzzleStore();
    puzzle.dispatch(requestHint(puzzle.source, 'explain'));
    puzzle.place(...getHintedPlacements(puzzle));
    puzzle.dispatch(requestHint(puzzle.source, 'explain'));
    expect(puzzle.getInk()).toBe(16);
  });

  test('of level Reveal is not charged again after an undo', () => {
    const { dispatch, source, getInk, getSession } = createPuzzleStore();
    dispatch(requestHint(source, 'reveal'));
    const { values } = getSession();
    dispatch(undoMoves(source));
    dispatch(requestHint(source, 'reveal'));
    expect(getSession().values).toEqual(values);
    expect(getInk()).toBe(17);
  });

  test('of level Explain stays while its cell holds a wrong value', () => {
    const puzzle = createPuzzleStore();
    const outcome = puzzle.dispatch(requestHint(puzzle.source, 'explain'));
    puzzle.place(getWrongPlacement(emptySession, getHintedPlacements(puzzle)[0].cell));
    expect(puzzle.dispatch(requestHint(puzzle.source, 'explain'))).toEqual(outcome);
  });

  test('of level Look here returns when a wrong answer to it is undone', () => {
    const puzzle = createPuzzleStore();
    puzzle.dispatch(requestHint(puzzle.source, 'look'));
    puzzle.place(getWrongPlacement(emptySession, getHintedPlacements(puzzle)[0].cell));
    puzzle.dispatch(undoMoves(puzzle.source));
    expect(getPaidLevels(puzzle.getSession())).toEqual(['look']);
  });
});

describe('on a board with an error', () => {
  const wrongPlacement = getWrongPlacement(emptySession);
  const [, second, third] = listCorrectPlacements(emptySession);

  test.each(HINT_LEVELS)('%s points at the wrong entry for 1 Ink', (level) => {
    const { dispatch, source, place, getSession, getInk } = createPuzzleStore();
    place(wrongPlacement, second);
    const { values } = getSession();
    expect(dispatch(requestHint(source, level))).toEqual({ kind: 'wrongEntries' });
    expect(getSession()).toMatchObject({ values, hintedWrongCells: [wrongPlacement.cell] });
    expect(getInk()).toBe(19);
  });

  test('Explain uses no free Explain of the Pass', () => {
    const pass = {
      period: 'monthly',
      startedAt: DEFAULT_TEST_TIME,
      expiresAt: DEFAULT_TEST_TIME + 86_400_000,
    } as const;
    const { dispatch, source, place, store } = createPuzzleStore({
      savedState: { entitlement: { ...initialEntitlement, pass } },
    });
    place(wrongPlacement);
    dispatch(requestHint(source, 'explain'));
    expect(selectFreeExplainCount(store.getState())).toBe(3);
  });

  test('the hint reopens free without checking newer entries', () => {
    const { dispatch, source, place, getSession, getInk } = createPuzzleStore();
    place(wrongPlacement);
    dispatch(requestHint(source, 'look'));
    place(getWrongPlacement(emptySession, second.cell));
    dispatch(requestHint(source, 'look'));
    expect(getSession().hintedWrongCells).toEqual([wrongPlacement.cell]);
    expect(getInk()).toBe(19);
  });

  test('the player can undo back to the last correct position', () => {
    const { dispatch, source, place, getSession } = createPuzzleStore();
    place(second);
    const { values } = getSession();
    place(wrongPlacement, third);
    dispatch(requestHint(source, 'look'));
    dispatch(undoToCorrectPosition(source));
    expect(getSession()).toMatchObject({ values, hintedWrongCells: [] });
  });

  test('an error older than the history is cleared instead', () => {
    const session = fillWithOneError(emptySession);
    const { dispatch, source, getSession } = createPuzzleStore({ session });
    dispatch(requestHint(source, 'look'));
    dispatch(undoToCorrectPosition(source));
    expect(listCorrectPlacements(getSession())).toHaveLength(1);
    expect(getSession().values[wrongPlacement.cell]).toBe(EMPTY);
  });

  test('undoing to the last correct position needs the hint first', () => {
    const { dispatch, source, place, getSession } = createPuzzleStore();
    place(wrongPlacement);
    dispatch(undoToCorrectPosition(source));
    expect(getSession().values[wrongPlacement.cell]).toBe(wrongPlacement.value);
  });
});

describe('correctness stays secret', () => {
  test.each([
    ['an empty', emptySession],
    ['a correct', fillCorrectly(emptySession)],
    ['a wrong', fillWithOneError(emptySession)],
  ])('Reveal with 2 Ink is unaffordable on %s board', (_description, session) => {
    const { dispatch, source, getInk } = createPuzzleStore({ session, inkwell: 2 });
    const outcome = dispatch(requestHint(source, 'reveal'));
    expect(outcome).toEqual({ kind: 'lowInk', action: 'reveal', requiredInk: 3 });
    expect(getInk()).toBe(2);
  });

  test('a right and a wrong answer to Look here leave the same prices', () => {
    const [afterRight, afterWrong] = [true, false].map((isRight) => {
      const puzzle = createPuzzleStore();
      puzzle.dispatch(requestHint(puzzle.source, 'look'));
      for (const placement of getHintedPlacements(puzzle)) {
        puzzle.place(isRight ? placement : getWrongPlacement(emptySession, placement.cell));
      }
      return getPaidLevels(puzzle.getSession());
    });
    expect(afterWrong).toEqual(afterRight);
  });

  test('reopening a paid hint does not report a new error', () => {
    const puzzle = createPuzzleStore();
    const outcome = puzzle.dispatch(requestHint(puzzle.source, 'look'));
    puzzle.place(getWrongPlacement(emptySession, getUnhintedPlacement(puzzle).cell));
    expect(puzzle.dispatch(requestHint(puzzle.source, 'look'))).toEqual(outcome);
  });
});
