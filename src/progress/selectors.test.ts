import { createTestStore } from '../../test/createTestStore';
import { DEFAULT_TEST_TIME } from '../../test/fakes/fakeDeviceServices';
import {
  createTestSession,
  KEYSTONE_PIECE,
  listCorrectPlacements,
} from '../../test/puzzleFixtures';
import { createPuzzleStore } from '../../test/puzzleStore';
import { createSampleSession, createSampleSolves, SAMPLE_VARIANT } from '../../test/sampleSaves';
import { getSessionId } from '../puzzle-session/puzzleSource';
import type { SavedState } from '../state/savedState';
import type { RootState } from '../state/store';
import {
  selectMetTypeIds,
  selectNextDayIndex,
  selectPieceState,
  selectSolvedDayIndexes,
  selectSolvedTiersByType,
  selectTrecenaState,
} from './selectors';
import { createSolvedPiece } from './solvedPiecesSlice';

function createState(solvedDayCount: number, slices: Partial<SavedState> = {}): RootState {
  const savedState = { solvedPieces: createSampleSolves(solvedDayCount), ...slices };
  return createTestStore({ savedState }).store.getState();
}

function createSchedule(act: number, opensAt: number): Partial<SavedState> {
  return { actSchedule: { openings: [{ act, opensAt }] } };
}

function createStartedDay(dayIndex: number): Partial<SavedState> {
  return { sessions: { [getSessionId({ kind: 'wheel', dayIndex })]: createSampleSession() } };
}

describe('selectTrecenaState', () => {
  test.each([
    [0, ['open', 'locked', 'locked']],
    [12, ['open', 'locked', 'locked']],
    [13, ['solved', 'open', 'locked']],
  ])('with %i days solved, trecenas 1 to 3 are %j', (solvedDayCount, expectedStates) => {
    const state = createState(solvedDayCount);
    expect([1, 2, 3].map((trecena) => selectTrecenaState(state, trecena))).toEqual(expectedStates);
  });

  describe.each([
    { trecena: 11, act: 3, solvedDayCount: 130 },
    { trecena: 16, act: 4, solvedDayCount: 195 },
  ])('trecena $trecena', ({ trecena, act, solvedDayCount }) => {
    test('is locked without a schedule', () => {
      expect(selectTrecenaState(createState(solvedDayCount), trecena)).toBe('locked');
    });

    test('is locked before its date', () => {
      const state = createState(solvedDayCount, createSchedule(act, DEFAULT_TEST_TIME + 1));
      expect(selectTrecenaState(state, trecena)).toBe('locked');
    });

    test('opens at its date', () => {
      const state = createState(solvedDayCount, createSchedule(act, DEFAULT_TEST_TIME));
      expect(selectTrecenaState(state, trecena)).toBe('open');
    });

    test('also needs the previous trecena solved', () => {
      const state = createState(solvedDayCount - 1, createSchedule(act, 0));
      expect(selectTrecenaState(state, trecena)).toBe('locked');
    });

    test('stays open once started, when its date moves to the future', () => {
      const state = createState(solvedDayCount, {
        ...createSchedule(act, DEFAULT_TEST_TIME + 1),
        ...createStartedDay(solvedDayCount + 2),
      });
      expect(selectTrecenaState(state, trecena)).toBe('open');
    });
  });
});

describe('selectPieceState', () => {
  test.each([
    [0, 'solved'],
    [1, 'inProgress'],
    [12, 'open'],
    [13, 'locked'],
  ])('dayIndex %i is %s', (dayIndex, expectedState) => {
    expect(selectPieceState(createState(1, createStartedDay(1)), dayIndex)).toBe(expectedState);
  });

  test('a keystone opens when its source pieces are solved', () => {
    const { dayIndex } = KEYSTONE_PIECE;
    expect(selectPieceState(createState(dayIndex - 5), dayIndex)).toBe('open');
  });

  test('a keystone of an open trecena is locked while a source piece is unsolved', () => {
    const { dayIndex, dependsOn } = KEYSTONE_PIECE;
    const solvedPieces = createSampleSolves(dayIndex);
    delete solvedPieces[dependsOn[0]];
    expect(selectPieceState(createState(0, { solvedPieces }), dayIndex)).toBe('locked');
  });
});

test.each([
  [0, 0],
  [13, 13],
  [130, undefined],
  [260, undefined],
])('with %i days solved and no schedule, the next dayIndex is %s', (dayCount, expectedIndex) => {
  expect(selectNextDayIndex(createState(dayCount))).toBe(expectedIndex);
});

test('selectSolvedTiersByType keeps the highest tier and omits keystones', () => {
  const solvedPieces = {
    0: createSolvedPiece({ ...SAMPLE_VARIANT, tier: 3 }, 0),
    1: createSolvedPiece({ ...SAMPLE_VARIANT, tier: 2 }, 0),
    64: createSolvedPiece({ ...SAMPLE_VARIANT, typeId: 'keystone' }, 0),
  };
  const tiers = selectSolvedTiersByType(createState(0, { solvedPieces }));
  expect(tiers).toEqual({ [SAMPLE_VARIANT.typeId]: 3 });
});

test('selectMetTypeIds includes a type that was opened but not solved', () => {
  const seenSolutions = { hashi: { hash: { firstSeenAt: 0, lastSeenAt: 0 } } };
  expect(selectMetTypeIds(createState(0, { seenSolutions }))).toEqual(['hashi']);
});

test.each([
  ['selectSolvedDayIndexes', selectSolvedDayIndexes],
  ['selectSolvedTiersByType', selectSolvedTiersByType],
  ['selectMetTypeIds', selectMetTypeIds],
])('%s returns the same object after a move', (_name, selector) => {
  const savedState = { solvedPieces: createSampleSolves(13) };
  const { store, place } = createPuzzleStore({ savedState });
  const resultBeforeMove = selector(store.getState());
  place(listCorrectPlacements(createTestSession())[0]);
  expect(selector(store.getState())).toBe(resultBeforeMove);
});
