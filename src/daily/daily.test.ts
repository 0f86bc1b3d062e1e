import { createTestStore, loadTestStore, type TestStore } from '../../test/createTestStore';
import { createDailyRecords, createSingleSolve } from '../../test/dailyFixtures';
import { restoreTimeZone, setTimeZone } from '../../test/timeZone';
import { pieceSolved } from '../puzzle-session/actions';
import { openSession } from '../puzzle-session/openSession';
import { getSessionId } from '../puzzle-session/puzzleSource';
import { MAX_DAILY_SESSIONS } from '../puzzle-session/sessionsSlice';
import { getDailyVariants } from '../puzzles/content';
import { TIERS } from '../puzzles/puzzleType';
import { appResumed, selectLocalDate } from '../state/clockSlice';
import { addDays, type LocalDate } from '../state/localDate';
import { flushSavedState } from '../state/persistence/thunks';
import type { RootState } from '../state/store';
import { dailyRequested } from './listeners';
import {
  selectDailyRecord,
  selectDailyStatus,
  selectIsDailyAvailable,
  selectStreak,
  selectUnfinishedYesterdayRecord,
} from './selectors';

const TYPE_ID = 'skyscrapers';
const DATE = '2027-01-14';

let app: TestStore;

function getState(): RootState {
  return app.store.getState();
}

/** Resumes the app at `time`, and returns the local date. */
function resumeAt(time: string): LocalDate {
  app.services.clock.setNow(Date.parse(time));
  app.store.dispatch(appResumed({ now: Date.parse(time) }));
  return selectLocalDate(getState());
}

function openDaily(date: LocalDate): void {
  app.store.dispatch(dailyRequested(date));
  app.store.dispatch(openSession({ kind: 'daily', date }));
}

function solveDaily(date: LocalDate): void {
  openDaily(date);
  const source = { kind: 'daily', date } as const;
  const { variant } = getState().sessions[getSessionId(source)];
  app.store.dispatch(pieceSolved({ source, variant, solvedAt: app.services.clock.getNow() }));
}

function getVariantId(date: LocalDate): string | undefined {
  return selectDailyRecord(getState(), date)?.variantId;
}

function listDates(dateCount: number): LocalDate[] {
  return Array.from({ length: dateCount }, (_, index) => addDays(DATE, index));
}

beforeEach(() => {
  setTimeZone('Europe/Berlin');
  app = createTestStore({ savedState: { solvedPieces: createSingleSolve(TYPE_ID) } });
  resumeAt('2027-01-14T12:00+01:00');
});

afterEach(restoreTimeZone);

describe('assignment', () => {
  const poolSize = TIERS.flatMap((tier) => getDailyVariants(TYPE_ID, tier)).length;

  it('assigns nothing before the first solve', () => {
    app = createTestStore();
    app.store.dispatch(dailyRequested(DATE));
    expect(getState().dailyRecords).toEqual({});
  });

  it('keeps the assignment of an opened board, although its solution is now seen', () => {
    openDaily(DATE);
    const expectedVariantId = getVariantId(DATE);
    app.store.dispatch(dailyRequested(DATE));
    expect(getVariantId(DATE)).toBe(expectedVariantId);
  });

  it('replaces an unopened assignment whose variant is no longer bundled', () => {
    const dailyRecords = createDailyRecords([DATE], { isSolved: false });
    app = createTestStore({
      savedState: { solvedPieces: createSingleSolve(TYPE_ID), dailyRecords },
    });
    openDaily(DATE);
    expect(selectDailyStatus(getState(), DATE)).toBe('inProgress');
  });

  it('serves every variant of the pool before it repeats one', () => {
    const dates = listDates(poolSize);
    dates.forEach(solveDaily);
    expect(new Set(dates.map(getVariantId)).size).toBe(poolSize);
  });

  it('reports a reuse once', () => {
    listDates(poolSize).forEach(solveDaily);
    app.store.dispatch(dailyRequested(addDays(DATE, poolSize)));
    app.store.dispatch(dailyRequested(addDays(DATE, poolSize)));
    expect(app.services.monitoring.events.map(({ name }) => name)).toEqual(['variantReused']);
  });
});

describe('solving', () => {
  it('clears the badge', () => {
    expect(selectIsDailyAvailable(getState())).toBe(true);
    solveDaily(DATE);
    expect(selectIsDailyAvailable(getState())).toBe(false);
  });

  it('does not change the wheel', () => {
    solveDaily(DATE);
    expect(getState().solvedPieces).toEqual(createSingleSolve(TYPE_ID));
  });

  it('is stored across a restart', async () => {
    solveDaily(DATE);
    await app.store.dispatch(flushSavedState());
    expect(selectStreak((await loadTestStore(app.services)).getState())).toBe(1);
  });

  it('keeps a bounded number of unsolved sessions', () => {
    listDates(3 * MAX_DAILY_SESSIONS).forEach(openDaily);
    expect(Object.keys(getState().sessions)).toHaveLength(MAX_DAILY_SESSIONS);
  });
});

describe('midnight', () => {
  it('counts a daily that is finished after midnight for its own date', () => {
    openDaily(DATE);
    const today = resumeAt('2027-01-15T00:05+01:00');
    solveDaily(DATE);
    expect([DATE, today].map((date) => selectDailyStatus(getState(), date))).toEqual([
      'solved',
      'open',
    ]);
  });

  it('does not offer yesterday’s daily if it was never opened', () => {
    app.store.dispatch(dailyRequested(DATE));
    resumeAt('2027-01-15T00:05+01:00');
    expect(selectUnfinishedYesterdayRecord(getState())).toBeUndefined();
  });
});

describe('daylight saving time', () => {
  it.each([
    ['23', ['2027-03-27T23:55+01:00', '2027-03-28T12:00+02:00', '2027-03-29T00:05+02:00']],
    ['25', ['2027-10-30T00:05+02:00', '2027-10-31T23:55+01:00', '2027-11-01T23:55+01:00']],
  ])('continues the streak across a %s-hour day', (_hourCount, times) => {
    times.forEach((time) => solveDaily(resumeAt(time)));
    expect(selectStreak(getState())).toBe(3);
  });

  it('offers no second daily in the 25th hour of a day', () => {
    solveDaily(resumeAt('2027-10-31T00:05+02:00'));
    resumeAt('2027-10-31T23:30+01:00');
    expect(selectIsDailyAvailable(getState())).toBe(false);
  });
});

describe('travel', () => {
  /** 15 January in Tokyo, and 14 January in Los Angeles. */
  const TIME = '2027-01-14T20:00Z';

  function changeTimeZone(timeZone: string): LocalDate {
    setTimeZone(timeZone);
    return resumeAt(TIME);
  }

  it('offers the next daily after travel east', () => {
    solveDaily(changeTimeZone('America/Los_Angeles'));
    solveDaily(changeTimeZone('Asia/Tokyo'));
    expect(selectStreak(getState())).toBe(2);
  });

  it('keeps the streak after travel west', () => {
    solveDaily(DATE);
    solveDaily(changeTimeZone('Asia/Tokyo'));
    expect(changeTimeZone('America/Los_Angeles')).toBe(DATE);
    expect(selectStreak(getState())).toBe(2);
  });

  it('keeps an assignment across a round trip', () => {
    openDaily(DATE);
    const expectedRecord = selectDailyRecord(getState(), DATE);
    solveDaily(changeTimeZone('Asia/Tokyo'));
    openDaily(changeTimeZone('America/Los_Angeles'));
    expect(selectDailyRecord(getState(), DATE)).toEqual(expectedRecord);
  });

  it('replaces an unopened assignment whose solution was seen on the later date', () => {
    app.store.dispatch(dailyRequested(DATE));
    const laterDate = changeTimeZone('Asia/Tokyo');
    solveDaily(laterDate);
    openDaily(changeTimeZone('America/Los_Angeles'));
    expect(getVariantId(DATE)).not.toBe(getVariantId(laterDate));
  });
});

describe('a clock set back', () => {
  beforeEach(() => {
    listDates(4).forEach(solveDaily);
    resumeAt('2027-01-17T12:00+01:00');
    resumeAt('2027-01-15T12:00+01:00');
  });

  it('keeps the streak', () => {
    expect(selectStreak(getState())).toBe(4);
  });

  it('does not reopen a solved date', () => {
    app.store.dispatch(dailyRequested('2027-01-15'));
    expect(selectIsDailyAvailable(getState())).toBe(false);
  });
});
