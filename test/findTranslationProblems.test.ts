import { findTranslationProblems } from './findTranslationProblems';

const PLURAL = { days_one: '{{count}} day', days_other: '{{count}} days' };

it.each([
  ['menu.title: missing key', { menu: { title: 'Menu' } }, { menu: {} }],
  ['title: extra key', {}, { title: 'Titel' }],
  ['rules.1: missing key', { rules: ['a', 'b'] }, { rules: ['a'] }],
  ['days: missing plural form "one"', PLURAL, { days_other: '{{count}} Tage' }],
  ['days: missing plural forms', PLURAL, { days: '{{count}} Tage' }],
  ['row: placeholders [zeile], expected [row]', { row: '{{row}}' }, { row: '{{zeile}}' }],
  [
    'list: placeholders [values], expected [values,or]',
    { list: '{{values, or}}' },
    { list: '{{values}}' },
  ],
  ['title: empty text', { title: 'Menu' }, { title: '' }],
  ['title: unclosed **', { title: '**Menu**' }, { title: '**Menü' }],
])('reports "%s"', (expectedProblem, english, translation) => {
  expect(findTranslationProblems(english, translation)).toEqual([expectedProblem]);
});

it('accepts a singular that spells out the count', () => {
  expect(
    findTranslationProblems(PLURAL, { days_one: 'ein Tag', days_other: '{{count}} Tage' }),
  ).toEqual([]);
});
