import { addDays, getDayDifference, getLocalDate, getNextLocalMidnight } from './localDate';

it('returns the local date up to the last millisecond of the day', () => {
  expect(getLocalDate(new Date(2027, 0, 14, 23, 59, 59, 999).getTime())).toBe('2027-01-14');
});

it.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-03-27', 2, '2027-03-29'],
])('adds to %s a dayCount of %d', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

it('counts whole days across a daylight-saving change', () => {
  expect(getDayDifference('2027-04-01', '2027-03-01')).toBe(31);
});

it('returns the next local midnight', () => {
  expect(getNextLocalMidnight(new Date(2027, 0, 14, 12).getTime())).toBe(
    new Date(2027, 0, 15).getTime(),
  );
});
