import { createDailyRecords } from '../../test/dailyFixtures';
import { getWeekDays } from './week';

describe('getWeekDays', () => {
  it.each(['2027-01-11', '2027-01-14', '2027-01-17'])(
    'starts the week of %s on Monday',
    (today) => {
      expect(getWeekDays({}, today)[0].date).toBe('2027-01-11');
    },
  );

  it('gives each date its status', () => {
    const days = getWeekDays(createDailyRecords(['2027-01-11', '2027-01-13']), '2027-01-14');
    expect(days.map(({ status }) => status)).toEqual([
      'solved',
      'missed',
      'solved',
      'open',
      'upcoming',
      'upcoming',
      'upcoming',
    ]);
  });
});
