import { dailyRequested } from '../src/daily/listeners';
import { createRange } from '../src/engine/arrays';
import { selectNextDayIndex, selectSolvedDayIndexes } from '../src/progress/selectors';
import { openSession } from '../src/puzzle-session/openSession';
import type { Session } from '../src/puzzle-session/session';
import { PIECES } from '../src/puzzles/content';
import { actScheduleReceived } from '../src/schedule/actScheduleSlice';
import { DAY_MS } from '../src/services/timeUnits';
import { appStarted, selectLocalDate } from '../src/state/clockSlice';
import { createTestStore } from './createTestStore';
import { advanceClock, playByHints } from './playByHints';
import { getOpenSession } from './puzzleStore';

/** Waiting for Ink takes weeks of clock time per act, so the acts open years apart. */
const ACT_INTERVAL_MS = 1000 * DAY_MS;

const device = createTestStore();
const { store, services } = device;
const wheelSessions: Session[] = [];
const dailySessions: Session[] = [];
/** How many days were solved each time that no day was open. */
const solvedCountsAtStops: number[] = [];

function playOpenDays() {
  for (;;) {
    const dayIndex = selectNextDayIndex(store.getState());
    if (dayIndex === undefined) break;
    wheelSessions.push(playByHints(device, { kind: 'wheel', dayIndex }));
  }
  solvedCountsAtStops.push(selectSolvedDayIndexes(store.getState()).length);
}

function openNextDaily() {
  advanceClock(device, DAY_MS);
  const source = { kind: 'daily', date: selectLocalDate(store.getState()) } as const;
  store.dispatch(dailyRequested(source.date));
  store.dispatch(openSession(source));
  dailySessions.push(getOpenSession(store, source));
}

beforeAll(() => {
  const now = services.clock.getNow();
  const openings = [3, 4].map((act) => ({ act, opensAt: now + (act - 2) * ACT_INTERVAL_MS }));
  services.api.switches.isOffline = true;
  store.dispatch(appStarted({ now }));
  store.dispatch(actScheduleReceived(openings));

  playOpenDays();
  for (const { opensAt } of openings) {
    advanceClock(device, opensAt - services.clock.getNow());
    playOpenDays();
  }
  createRange(365).forEach(openNextDaily);
});

it('plays dayIndexes 0 to 259 in order by Reveal and Seal', () => {
  expect(wheelSessions.map(({ variant }) => variant.id)).toEqual(
    PIECES.map(({ variantIds }) => variantIds[0]),
  );
});

it('stops at trecenas 11 and 16 until their dates pass', () => {
  expect(solvedCountsAtStops).toEqual([130, 195, 260]);
});

it.each([64, 129, 194, 259])('feeds keystone %i the tokens of its solved pieces', (dayIndex) => {
  const { solvedPieces } = store.getState();
  const expectedTokens = PIECES[dayIndex].dependsOn.map((sourceDayIndex) => [
    String(sourceDayIndex),
    solvedPieces[sourceDayIndex].answerTokens[0],
  ]);

  expect(wheelSessions[dayIndex].inputTokens).toEqual(Object.fromEntries(expectedTokens));
});

it('never serves a solution twice, on the wheel or in a year of dailies', () => {
  const hashes = [...wheelSessions, ...dailySessions].map(({ variant }) => variant.canonicalHash);

  expect(new Set(hashes).size).toBe(260 + 365);
});
