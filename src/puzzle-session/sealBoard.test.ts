import { DEFAULT_TEST_TIME } from '../../test/fakes/fakeDeviceServices';
import {
  createKeystoneSession,
  createTestSession,
  fillCorrectly,
  fillWithOneError,
  getSource,
  getWrongPlacement,
  KEYSTONE_PIECE,
  listCorrectPlacements,
  PRACTICE_PIECE,
  REGULAR_PIECE,
} from '../../test/puzzleFixtures';
import { createPuzzleStore, type PuzzleStore } from '../../test/puzzleStore';
import { selectPieceState } from '../progress/selectors';
import { initialWallet } from '../wallet/walletSlice';
import { getBoardHighlights } from './guidance';
import { getActiveLayer } from './playableLayer';
import { DOUBLE_TAP_INTERVAL_MS, sealBoard, type SealOutcome } from './sealBoard';

const emptySession = createTestSession();
const wrongSession = fillWithOneError(emptySession);
const [first, second] = listCorrectPlacements(emptySession);

function sealAfterInterval({ dispatch, source, services }: PuzzleStore): SealOutcome {
  services.clock.advance(DOUBLE_TAP_INTERVAL_MS);
  return dispatch(sealBoard(source));
}

describe('a correct Seal', () => {
  test('is free', () => {
    const puzzle = createPuzzleStore({ session: fillCorrectly(emptySession) });
    expect(sealAfterInterval(puzzle)).toEqual({ kind: 'solved' });
    expect(puzzle.getInk()).toBe(20);
  });

  test('stores the variant and its answer token, and drops the session', () => {
    const variant = { ...emptySession.variant, answerToken: { value: 4, cell: 0 } };
    const puzzle = createPuzzleStore({ session: fillCorrectly(createTestSession(variant)) });
    sealAfterInterval(puzzle);
    const { solvedPieces, sessions } = puzzle.store.getState();
    expect(solvedPieces[REGULAR_PIECE.dayIndex]).toMatchObject({ variant, answerTokens: [4] });
    expect(sessions).toEqual({});
  });

  test('on a daily leaves the wheel unchanged', () => {
    const source = { kind: 'daily', date: '2027-01-14' } as const;
    const puzzle = createPuzzleStore({ source, session: fillCorrectly(emptySession) });
    expect(sealAfterInterval(puzzle)).toEqual({ kind: 'solved' });
    expect(puzzle.store.getState().solvedPieces).toEqual({});
  });
});

describe('a wrong Seal', () => {
  test('costs 3 Ink', () => {
    const puzzle = createPuzzleStore({ session: wrongSession });
    expect(sealAfterInterval(puzzle)).toEqual({ kind: 'wrong' });
    expect(puzzle.getInk()).toBe(17);
  });

  test('is accepted the first time with 2 Ink, and leaves 0', () => {
    const puzzle = createPuzzleStore({ session: wrongSession, inkwell: 2 });
    expect(sealAfterInterval(puzzle)).toEqual({ kind: 'wrong' });
    expect(puzzle.getInk()).toBe(0);
  });

  test('tapped twice is charged once', () => {
    const { dispatch, source, getInk } = createPuzzleStore({ session: wrongSession });
    dispatch(sealBoard(source));
    expect(dispatch(sealBoard(source))).toEqual({ kind: 'ignored' });
    expect(getInk()).toBe(17);
  });

  test('shades the wrong entries and no missing ones', () => {
    const { dispatch, source, place, getSession } = createPuzzleStore();
    place(getWrongPlacement(emptySession, first.cell), second);
    dispatch(sealBoard(source, { isConfirmed: true }));
    expect(getBoardHighlights(getSession()).errorCells).toEqual([first.cell]);
  });

  test('names a broken rule', () => {
    const puzzle = createPuzzleStore({ session: wrongSession });
    sealAfterInterval(puzzle);
    const ruleKeys = getActiveLayer(wrongSession).model.rules.map(({ key }) => key);
    expect(ruleKeys).toContain(puzzle.getSession().wrongSeal?.brokenRuleKey);
  });

  test('stops shading a cell when it changes, even to another wrong value', () => {
    const { dispatch, source, place, getSession } = createPuzzleStore();
    const wrongFirst = getWrongPlacement(emptySession, first.cell);
    place(wrongFirst, getWrongPlacement(emptySession, second.cell));
    dispatch(sealBoard(source, { isConfirmed: true }));
    place(first, wrongFirst);
    expect(getBoardHighlights(getSession()).errorCells).toEqual([second.cell]);
  });
});

describe('a later Seal', () => {
  test.each([
    ['wrong', wrongSession],
    ['correct', fillCorrectly(emptySession)],
  ])('on a %s board needs 3 Ink', (_description, session) => {
    const puzzle = createPuzzleStore({ session: { ...session, sealCount: 1 }, inkwell: 2 });
    const expectedOutcome = { kind: 'lowInk', action: 'wrongSeal', requiredInk: 3 };
    expect(sealAfterInterval(puzzle)).toEqual(expectedOutcome);
  });

  const sealedSession = { ...wrongSession, sealCount: 1 };

  test('counts bottled Ink', () => {
    const ledger = { grants: { purchase: 2 }, spentByInstallation: {} };
    const wallet = { ...initialWallet, inkwell: 1, ledger };
    const puzzle = createPuzzleStore({ session: sealedSession, savedState: { wallet } });
    expect(sealAfterInterval(puzzle)).toEqual({ kind: 'wrong' });
  });

  test('needs no Ink on a practice piece', () => {
    const source = getSource(PRACTICE_PIECE);
    const puzzle = createPuzzleStore({ source, session: sealedSession, inkwell: 0 });
    expect(sealAfterInterval(puzzle)).toEqual({ kind: 'wrong' });
  });

  test('needs no Ink under the Lantern', () => {
    const wallet = { ...initialWallet, inkwell: 0, lanternUntil: DEFAULT_TEST_TIME + 60_000 };
    const puzzle = createPuzzleStore({ session: sealedSession, savedState: { wallet } });
    expect(sealAfterInterval(puzzle)).toEqual({ kind: 'wrong' });
  });
});

describe('on a visibly unfinished board', () => {
  test('Seal asks first and charges nothing', () => {
    const puzzle = createPuzzleStore();
    expect(sealAfterInterval(puzzle)).toEqual({ kind: 'unfinished', inkAtRisk: 3 });
    expect(puzzle.getSession().sealCount).toBe(0);
    expect(puzzle.getInk()).toBe(20);
  });

  test('Seal does not ask when a wrong Seal is free', () => {
    const puzzle = createPuzzleStore({ source: getSource(PRACTICE_PIECE) });
    expect(sealAfterInterval(puzzle)).toEqual({ kind: 'wrong' });
  });
});

describe('on a keystone', () => {
  const source = getSource(KEYSTONE_PIECE);

  function sealLayer(puzzle: PuzzleStore): SealOutcome {
    puzzle.place(...listCorrectPlacements(puzzle.getSession()));
    return sealAfterInterval(puzzle);
  }

  test('only the last layer solves the piece', () => {
    const puzzle = createPuzzleStore({ source, session: createKeystoneSession(3) });
    const outcomeKinds = [0, 1, 2].map(() => sealLayer(puzzle).kind);
    expect(outcomeKinds).toEqual(['layerSealed', 'layerSealed', 'solved']);
    expect(selectPieceState(puzzle.store.getState(), source.dayIndex)).toBe('solved');
  });

  test('the outputs of a sealed layer are givens of the next', () => {
    const puzzle = createPuzzleStore({ source, session: createKeystoneSession() });
    const { outputCells, solution } = getActiveLayer(puzzle.getSession());
    sealLayer(puzzle);
    const session = puzzle.getSession();
    const inputValues = getActiveLayer(session).inputs.map(({ cell = 0 }) => session.values[cell]);
    expect(inputValues).toEqual(outputCells.map((cell) => solution[cell]));
  });

  test('each layer has its own first Seal', () => {
    const session = { ...createKeystoneSession(), sealCount: 1 };
    const puzzle = createPuzzleStore({ source, session });
    sealLayer(puzzle);
    expect(puzzle.getSession()).toMatchObject({ layerIndex: 1, sealCount: 0, undoStack: [] });
  });

  test('a middle layer letters its inputs and outputs apart', () => {
    const puzzle = createPuzzleStore({ source, session: createKeystoneSession() });
    sealLayer(puzzle);
    expect(getBoardHighlights(puzzle.getSession()).markers).toMatchObject([
      { kind: 'token', label: 'A' },
      { kind: 'token', label: 'B' },
      { kind: 'output', label: 'C' },
      { kind: 'output', label: 'D' },
    ]);
  });
});
