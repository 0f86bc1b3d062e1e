import { createTestStore } from '../../test/createTestStore';
import { DEFAULT_TEST_TIME } from '../../test/fakes/fakeDeviceServices';
import {
  createPuzzleSave,
  createTestSession,
  getSource,
  LESSON_PIECE,
  REGULAR_PIECE,
  TEST_TYPE_ID,
} from '../../test/puzzleFixtures';
import { getOpenSession } from '../../test/puzzleStore';
import { dailyAssigned } from '../daily/dailyRecordsSlice';
import { createSolvedPiece } from '../progress/solvedPiecesSlice';
import { getDailyVariants, getPieceVariants } from '../puzzles/content';
import { addDays } from '../state/localDate';
import type { AppStore } from '../state/store';
import { openSession } from './openSession';
import { selectSession } from './selectors';
import { MAX_DAILY_SESSIONS } from './sessionsSlice';

const source = getSource(REGULAR_PIECE);
const variants = getPieceVariants(REGULAR_PIECE);
const dailyVariants = getDailyVariants(TEST_TYPE_ID, 1);

function openDaily(store: AppStore, date: string, variantId: string): void {
  store.dispatch(dailyAssigned({ date, typeId: TEST_TYPE_ID, tier: 1, variantId }));
  store.dispatch(openSession({ kind: 'daily', date }));
}

test('opening a piece records its solution as seen', () => {
  const { store } = createTestStore();
  store.dispatch(openSession(source));
  expect(store.getState().seenSolutions[TEST_TYPE_ID]).toEqual({
    [variants[0].canonicalHash]: { firstSeenAt: DEFAULT_TEST_TIME, lastSeenAt: DEFAULT_TEST_TIME },
  });
});

test('opening a started piece keeps its session', () => {
  const { store } = createTestStore();
  store.dispatch(openSession(source));
  const session = getOpenSession(store, source);
  store.dispatch(openSession(source));
  expect(getOpenSession(store, source)).toBe(session);
});

test('reusing a variant is reported to monitoring', () => {
  const seenHashes = Object.fromEntries(
    variants.map(({ canonicalHash }, index) => [
      canonicalHash,
      { firstSeenAt: index, lastSeenAt: index },
    ]),
  );
  const { store, services } = createTestStore({
    savedState: { seenSolutions: { [TEST_TYPE_ID]: seenHashes } },
  });
  store.dispatch(openSession(source));
  expect(services.monitoring.events).toEqual([
    { name: 'variantReused', details: { typeId: TEST_TYPE_ID, variantId: variants[0].id } },
  ]);
});

test.each([
  ['the first piece of a type', LESSON_PIECE, { phase: 'intro', index: 0 }],
  ['a piece of a higher tier', REGULAR_PIECE, null],
])('the lesson of %s', (_description, piece, expectedLesson) => {
  const { store } = createTestStore();
  store.dispatch(openSession(getSource(piece)));
  expect(getOpenSession(store, getSource(piece)).lesson).toEqual(expectedLesson);
});

test('a solve takes precedence over a session that an interrupted write left stored', () => {
  const { store } = createTestStore({
    savedState: {
      ...createPuzzleSave(source, createTestSession()),
      solvedPieces: { [source.dayIndex]: createSolvedPiece(variants[0], 0) },
    },
  });
  store.dispatch(openSession(source));
  expect(selectSession(store.getState(), source)).toBeUndefined();
});

test('a daily opens the variant of its record', () => {
  const { store } = createTestStore();
  openDaily(store, '2027-01-14', dailyVariants[3].id);
  const session = getOpenSession(store, { kind: 'daily', date: '2027-01-14' });
  expect(session.variant).toEqual(dailyVariants[3]);
});

test('a daily whose variant is not bundled opens no session', () => {
  const { store } = createTestStore();
  openDaily(store, '2027-01-14', 'removed-variant');
  expect(store.getState().sessions).toEqual({});
});

test('the oldest unfinished daily is dropped beyond MAX_DAILY_SESSIONS', () => {
  const { store } = createTestStore();
  const dates = Array.from({ length: MAX_DAILY_SESSIONS + 1 }, (_value, dayOffset) =>
    addDays('2027-01-01', dayOffset),
  );
  dates.forEach((date, index) => openDaily(store, date, dailyVariants[index].id));
  const openDates = dates.filter((date) =>
    selectSession(store.getState(), { kind: 'daily', date }),
  );
  expect(openDates).toEqual(dates.slice(1));
});
