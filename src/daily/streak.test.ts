import { createDailyRecords } from '../../test/dailyFixtures';
import { getStreak, getStreakThrough } from './streak';

describe('getStreak', () => {
  const records = createDailyRecords(['2026-12-27', '2026-12-30', '2026-12-31', '2027-01-01']);

  it.each([
    ['counts across a year boundary and stops at a gap', '2027-01-01', 3],
    ['is kept while today is unsolved', '2027-01-02', 3],
    ['is 0 after a missed date', '2027-01-03', 0],
    ['includes later dates when today is inside the run', '2026-12-31', 3],
    ['is kept when today is the date before the run', '2026-12-29', 3],
    ['ignores a run in the distant future', '2026-11-01', 0],
  ])('%s', (_title, today, expectedStreak) => {
    expect(getStreak(records, today)).toBe(expectedStreak);
  });

  it('ignores an unsolved record', () => {
    expect(getStreak(createDailyRecords(['2027-01-14'], { isSolved: false }), '2027-01-14')).toBe(
      0,
    );
  });
});

describe('getStreakThrough', () => {
  it('joins the runs on both sides of the date', () => {
    expect(getStreakThrough(createDailyRecords(['2027-01-13', '2027-01-15']), '2027-01-14')).toBe(
      3,
    );
  });
});
