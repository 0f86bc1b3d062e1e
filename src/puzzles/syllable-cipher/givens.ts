import { z } from 'zod';

import { getSortedUnique, getSum } from '../../engine/arrays';
import { indexSpellings, type WordGrid } from '../../engine/techniques/wordGrid';
import type { SlotPosition } from '../../engine/techniques/wordLinks';
import { createIntegerSchema } from '../givensSchemas';
import { getIndexLetter } from '../indexLetter';
import { createGlossedWordsSchema, MAX_SYLLABLE_COUNT, SIGN_COUNT } from '../wordGivens';

const MAX_BLOCK_COUNT = 9;

const signSchema = createIntegerSchema(0, SIGN_COUNT - 1);

/**
 * A block lists its signs in reading order. `words` may include spare words, which no block spells.
 * `readings` pairs a sign with its given syllable.
 */
export const givensSchema = z
  .object({
    words: createGlossedWordsSchema(MAX_BLOCK_COUNT),
    blocks: z.array(z.array(signSchema).min(2).max(3)).min(2).max(MAX_BLOCK_COUNT),
    readings: z.array(z.tuple([signSchema, z.string().max(4)])).max(MAX_SYLLABLE_COUNT),
  })
  .superRefine(({ words, blocks, readings }, context) => {
    const addIssue = (path: (string | number)[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });
    const { syllables } = indexSpellings(words.map(([spelling]) => spelling));
    const signs = listSigns(blocks);
    if (blocks.length > words.length) {
      addIssue(['blocks'], `expected at most ${words.length} blocks, received ${blocks.length}`);
    }
    if (signs.length > syllables.length) {
      addIssue(
        ['blocks'],
        `expected at most ${syllables.length} distinct signs, received ${signs.length}`,
      );
    }
    readings.forEach(([sign, syllable], index) => {
      const isRepeated = readings.findIndex(([other]) => other === sign) < index;
      if (signs.includes(sign) && syllables.includes(syllable) && !isRepeated) return;
      addIssue(['readings', index], 'expected a new sign of blocks and a syllable of words');
    });
  });

export type CipherGivens = z.infer<typeof givensSchema>;

/** Returns the sign of each entry cell. */
export function listSigns(blocks: readonly (readonly number[])[]): number[] {
  return getSortedUnique(blocks.flat());
}

export function createWordGrid({ words, blocks }: CipherGivens): WordGrid {
  const signs = listSigns(blocks);
  return {
    ...indexSpellings(words.map(([spelling]) => spelling)),
    cellCount: signs.length,
    hasDistinctCells: true,
    slots: blocks.map((blockSigns, block) => ({
      name: getIndexLetter(block),
      cells: blockSigns.map((sign) => signs.indexOf(sign)),
    })),
  };
}

/** Every occurrence of a sign in a block is a clue, counted block by block. */
export function getOccurrenceClue(grid: WordGrid, { slot, position }: SlotPosition): number {
  return getSum(grid.slots.slice(0, slot).map(({ cells }) => cells.length)) + position;
}
