import { formatCountdown, formatDate, formatNumber, formatTime } from './format';
import { formatList } from './formatList';

describe('formatList', () => {
  it('returns a single item alone', () => {
    expect(formatList(['3'], 'and', 'en')).toBe('3');
  });

  it.each([
    ['Imix', 'e'],
    ['**Ik’**', 'e'],
    ['hijos', 'e'],
    ['hielo', 'y'],
    ['Ajaw', 'y'],
  ])('joins Spanish "and" before %s with "%s"', (item, expectedConjunction) => {
    expect(formatList(['A', item], 'and', 'es')).toBe(`A ${expectedConjunction} ${item}`);
  });

  it.each([
    ['Ok', 'u'],
    ['8', 'u'],
    ['**80**', 'u'],
    ['11', 'u'],
    ['110', 'o'],
    ['18', 'o'],
  ])('joins Spanish "or" before %s with "%s"', (item, expectedConjunction) => {
    expect(formatList(['7', item], 'or', 'es')).toBe(`7 ${expectedConjunction} ${item}`);
  });
});

it('groups digits by locale', () => {
  expect(formatNumber(144_000, 'de')).toBe('144.000');
});

it('formats a local date by locale', () => {
  expect(formatDate('2027-03-05', 'fr')).toBe('5 mars 2027');
});

it('formats a time of day by locale', () => {
  expect(formatTime('19:05', 'de')).toBe('19:05');
});

it.each([
  [-5, '0:00'],
  [1, '0:01'],
  [360_000, '6:00'],
  [3_725_000, '1:02:05'],
])('formats a countdown of %d ms as %s', (durationMs, expectedText) => {
  expect(formatCountdown(durationMs)).toBe(expectedText);
});
