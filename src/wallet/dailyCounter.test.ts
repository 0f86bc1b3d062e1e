import { advanceDailyCounter, mergeDailyCounters } from './dailyCounter';

const counter = { date: '2027-03-10', usedCount: 2 };

describe('advanceDailyCounter', () => {
  it('keeps the count on the same date', () => {
    expect(advanceDailyCounter(counter, '2027-03-10')).toEqual(counter);
  });

  it('resets the count when the date advances', () => {
    expect(advanceDailyCounter(counter, '2027-03-11')).toEqual({
      date: '2027-03-11',
      usedCount: 0,
    });
  });

  it('does not reset twice for one date after travel west', () => {
    const afterTravel = advanceDailyCounter(counter, '2027-03-09');
    expect(advanceDailyCounter(afterTravel, '2027-03-10')).toEqual(counter);
  });

  it('sets a date more than a day ahead to today, without a reset', () => {
    expect(advanceDailyCounter(counter, '2027-03-08')).toEqual({
      date: '2027-03-08',
      usedCount: 2,
    });
  });
});

describe('mergeDailyCounters', () => {
  it('takes the larger count of one date', () => {
    expect(mergeDailyCounters({ ...counter, usedCount: 1 }, counter)).toEqual(counter);
  });

  it('takes the counter of the later date', () => {
    expect(mergeDailyCounters({ date: '2027-03-09', usedCount: 5 }, counter)).toEqual(counter);
  });
});
