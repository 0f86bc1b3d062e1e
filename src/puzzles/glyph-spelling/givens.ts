import { z } from 'zod';

import { createRange, getSum } from '../../engine/arrays';
import { indexSpellings, type WordGrid } from '../../engine/techniques/wordGrid';
import { createIntegerSchema } from '../givensSchemas';
import { getIndexLetter } from '../indexLetter';
import { createGlossedWordsSchema, SIGN_COUNT } from '../wordGivens';
import { listFacingCells } from './layout';

const MAX_BLOCK_COUNT = 6;
const MAX_CORD_COUNT = 16;
const SIGN_STRIDE = 7;

/** Stands for the lost half of a syllable in a trace: "k_" or "_a". */
export const LOST_PART = '_';

export function getVowel(syllable: string): string {
  return syllable.slice(-1);
}

function isTrace(slotText: string): boolean {
  return slotText.includes(LOST_PART);
}

/** Returns the vowel trace of `syllable`, and its consonant trace if it has a consonant. */
export function listTraces(syllable: string): string[] {
  const consonant = syllable.slice(0, -1);
  return [LOST_PART + getVowel(syllable), ...(consonant ? [consonant + LOST_PART] : [])];
}

const cellSchema = createIntegerSchema(0, 3 * MAX_BLOCK_COUNT - 1);
const slotSchema = z
  .string()
  .regex(/^([a-z’]{0,3}[aeiou]|[a-z’]{1,3}_|_[aeiou])?$/, 'expected a syllable, a trace or ""');

/**
 * A slot of `blocks` holds a syllable, a trace or "". Cells count the slots block by block, and a
 * cord joins two cells. `firstSign` selects the drawings of the syllables.
 */
export const givensSchema = z
  .object({
    words: createGlossedWordsSchema(MAX_BLOCK_COUNT),
    blocks: z.array(z.array(slotSchema).min(2).max(3)).max(MAX_BLOCK_COUNT),
    cords: z.array(z.tuple([cellSchema, cellSchema])).max(MAX_CORD_COUNT),
    firstSign: createIntegerSchema(0, SIGN_COUNT - 1),
  })
  .superRefine(({ words, blocks, cords }, context) => {
    if (context.issues.length > 0) return;
    const addIssue = (path: (string | number)[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });
    if (blocks.length !== words.length) {
      addIssue(['blocks'], `expected ${words.length} blocks, received ${blocks.length}`);
    }
    const { syllables } = indexSpellings(words.map(([spelling]) => spelling));
    blocks.forEach((slots, block) =>
      slots.forEach((text, position) => {
        if (text === '' || isTrace(text) || syllables.includes(text)) return;
        addIssue(['blocks', block, position], `expected a syllable of words, received "${text}"`);
      }),
    );
    const facingKeys = listFacingCells(blocks.map(({ length }) => length)).map(String);
    cords.forEach((cells, cord) => {
      if (facingKeys.includes(String(cells))) return;
      addIssue(['cords', cord], 'expected facing cells of neighbouring blocks, lower first');
    });
  });

export type SpellingGivens = z.infer<typeof givensSchema>;

export function createWordGrid({ words, blocks }: SpellingGivens): WordGrid {
  const index = indexSpellings(words.map(([spelling]) => spelling));
  const lengths = blocks.map(({ length }) => length);
  const listMatchingSyllables = (trace: string): number[] =>
    index.syllables.flatMap((text, syllable) => (listTraces(text).includes(trace) ? syllable : []));
  return {
    ...index,
    cellCount: getSum(lengths),
    slots: lengths.map((length, block) => ({
      name: getIndexLetter(block),
      cells: createRange(length, getSum(lengths.slice(0, block))),
    })),
    partialClues: blocks
      .flat()
      .map((text) =>
        isTrace(text) ? { text, syllables: listMatchingSyllables(text) } : undefined,
      ),
  };
}

/** Cords are the first clues. The trace of `cell` follows them. */
export function getTraceClue({ cords }: SpellingGivens, cell: number): number {
  return cords.length + cell;
}

/** Returns the drawing of `syllable`. The stride is coprime with SIGN_COUNT, so none repeats. */
export function getSign({ firstSign }: SpellingGivens, syllable: number): number {
  return (firstSign + syllable * SIGN_STRIDE) % SIGN_COUNT;
}
