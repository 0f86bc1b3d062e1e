import { z } from 'zod';

import { SYLLABLE_SEPARATOR } from '../engine/techniques/wordGrid';

// What the givens of the word puzzles share.

/** A Maya word: its hyphenated spelling and its English gloss. */
export type GlossedWord = readonly [spelling: string, gloss: string];

/** With the pencil and the eraser, this many syllable keys fill two rows. */
export const MAX_SYLLABLE_COUNT = 12;

/** The length of `syllableSigns`, which logic modules do not import. */
export const SIGN_COUNT = 24;

export function splitSpelling(spelling: string): string[] {
  return spelling.split(SYLLABLE_SEPARATOR);
}

export function countSyllables(words: readonly GlossedWord[]): number {
  return new Set(words.flatMap(([spelling]) => splitSpelling(spelling))).size;
}

export function sortWords(words: readonly GlossedWord[]): GlossedWord[] {
  return [...words].sort(([left], [right]) => (left < right ? -1 : 1));
}

const spellingSchema = z
  .string()
  .regex(
    /^[a-z’]{0,3}[aeiou](-[a-z’]{0,3}[aeiou]){1,2}$/,
    'expected 2 or 3 hyphenated syllables that end in a vowel',
  );

export function createGlossedWordsSchema(maxCount: number): z.ZodType<GlossedWord[]> {
  return z
    .array(z.tuple([spellingSchema, z.string().min(1).max(30)]))
    .min(2)
    .max(maxCount)
    .refine(
      (words) => new Set(words.map(([spelling]) => spelling)).size === words.length,
      'expected distinct spellings',
    )
    .refine(
      (words) => countSyllables(words) <= MAX_SYLLABLE_COUNT,
      `expected at most ${MAX_SYLLABLE_COUNT} distinct syllables`,
    );
}
