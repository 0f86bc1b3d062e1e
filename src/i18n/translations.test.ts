import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join, relative } from 'node:path';

import { findTranslationProblems, flattenTexts } from '../../test/findTranslationProblems';
import { LOCALES, type Locale } from './locales';
import { isWordPuzzle } from './puzzleTranslator';

const SOURCE_DIRECTORY = join(__dirname, '..');

/** More letters than fit a 320 pt phone at the largest font. A web address is exempt. */
const OVERLONG_WORD_PATTERN = /\p{L}{19,}(?!\p{L}|\.\w)/gu;

const localeDirectories = readdirSync(SOURCE_DIRECTORY, { recursive: true, withFileTypes: true })
  .filter((entry) => entry.isDirectory() && entry.name === 'locales')
  .map((entry) => relative(SOURCE_DIRECTORY, join(entry.parentPath, entry.name)));

function readTranslations(directory: string, locale: Locale): Record<string, unknown> {
  return JSON.parse(readFileSync(join(SOURCE_DIRECTORY, directory, `${locale}.json`), 'utf8'));
}

describe.each(localeDirectories)('%s', (directory) => {
  it.each(LOCALES)('has the keys, plural forms and placeholders of English in %s', (locale) => {
    const english = readTranslations(directory, 'en');
    if (locale !== 'en' && isWordPuzzle(basename(dirname(directory)))) delete english.hints;

    expect(findTranslationProblems(english, readTranslations(directory, locale))).toEqual([]);
  });

  it.each(LOCALES)('has a soft hyphen in every overlong word in %s', (locale) => {
    const texts = flattenTexts(readTranslations(directory, locale), '');

    expect(texts.flatMap(([, text]) => text.match(OVERLONG_WORD_PATTERN) ?? [])).toEqual([]);
  });
});
