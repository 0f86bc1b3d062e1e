import { getLocalTimestamp } from '../state/localDate';
import { getReminderDates } from './reminderDates';

const NOON = getLocalTimestamp('2027-03-20', '12:00');

describe('getReminderDates', () => {
  it('covers 14 days from today', () => {
    const dates = getReminderDates('20:00', NOON, () => false).map(({ date }) => date);
    expect([dates.length, dates[0], dates[13]]).toEqual([14, '2027-03-20', '2027-04-02']);
  });

  it('fires at the same local time on every date', () => {
    const hours = getReminderDates('20:00', NOON, () => false).map(({ firesAt }) =>
      new Date(firesAt).getHours(),
    );
    expect(new Set(hours)).toEqual(new Set([20]));
  });

  it('starts tomorrow when the time has passed today', () => {
    expect(getReminderDates('08:30', NOON, () => false)[0].date).toBe('2027-03-21');
  });

  it('skips a solved date', () => {
    expect(getReminderDates('20:00', NOON, (date) => date === '2027-03-20')[0].date).toBe(
      '2027-03-21',
    );
  });
});
