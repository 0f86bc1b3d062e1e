import vectors from './fixtures/calendarVectors.json';
import { getDayNumber } from './gregorian';
import { getHaabDate, getHaabIndex, HAAB_MONTH_NAMES } from './haab';
import { formatLongCount, getDayCount, getLordOfNight, parseLongCount } from './longCount';
import { DAY_SIGN_NAMES, formatTzolkinDate, getDayIndex, getTzolkinDate } from './tzolkin';

function getCalendarRound(dayNumber: number) {
  const { number, signIndex } = getTzolkinDate(getDayIndex(dayNumber));
  const { day, monthIndex } = getHaabDate(getHaabIndex(dayNumber));
  return {
    tzolkin: { number, name: DAY_SIGN_NAMES[signIndex] },
    haab: { day, month: HAAB_MONTH_NAMES[monthIndex] },
  };
}

describe('published dates', () => {
  it.each(vectors.dates)('gives the Calendar Round of $longCount', (date) => {
    expect(date).toMatchObject(getCalendarRound(parseLongCount(date.longCount)));
  });

  it.each(vectors.preEraDates)('gives the Calendar Round of day $dayNumber', (date) => {
    expect(date).toMatchObject(getCalendarRound(date.dayNumber));
  });

  it.each(vectors.dates.filter((date) => date.lordOfNight))(
    'gives the Lord of the Night of $longCount',
    ({ longCount, lordOfNight }) => {
      expect(`G${getLordOfNight(parseLongCount(longCount))}`).toBe(lordOfNight);
    },
  );

  it.each(vectors.dates.filter((date) => date.gregorian))(
    'converts the Gregorian date of $longCount',
    ({ longCount, gregorian }) => {
      expect(formatLongCount(getDayNumber(gregorian!))).toBe(longCount);
    },
  );

  it.each(vectors.distanceNumbers)('applies $distanceNumber on $label', (step) => {
    const dayCount = getDayCount(step.distanceNumber.split('.').map(Number));
    const offset = step.direction === 'forward' ? dayCount : -dayCount;

    expect(formatLongCount(parseLongCount(step.base.longCount) + offset)).toBe(
      step.result.longCount,
    );
  });
});

describe('the wheel', () => {
  it.each([
    [0, '1 Imix'],
    [64, '13 Chikchan'],
    [259, '13 Ajaw'],
  ])('names dayIndex %i %s', (dayIndex, name) => {
    expect(formatTzolkinDate(getTzolkinDate(dayIndex))).toBe(name);
  });
});

describe('parseLongCount', () => {
  it('ignores spaces around digits', () => {
    expect(parseLongCount(' 9. 8. 9.13. 0 ')).toBe(parseLongCount('9.8.9.13.0'));
  });

  it('names the period of a digit that is out of range', () => {
    expect(() => parseLongCount('9.8.9.18.0')).toThrow('winal must be an integer from 0 to 17');
  });

  it('rejects a date without five digits', () => {
    expect(() => parseLongCount('9.8.9')).toThrow('expected 5 digits');
  });
});
