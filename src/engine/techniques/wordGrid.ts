import { createFilledArray, createRange } from '../arrays';
import { EMPTY, type ImplicitTechnique, type PuzzleModel, type Rule } from '../model';
import { joinWithoutBreaks } from '../noBreakText';
import { listEliminations } from '../solverState';
import { createGroupRule, createUsedValueElimination, type ValueGroup } from './valueGroups';

/** Cells that spell one word: a glyph block or a crossword run. A cell may occur twice. */
interface WordSlot {
  /** Names the slot in explanations, which are English in every locale. */
  readonly name: string;
  readonly cells: readonly number[];
}

/**
 * A board on which each slot spells another listed word. An entry cell holds an index into
 * `syllables`. One derived cell per slot follows them and holds an index into `words`.
 */
export interface WordGrid {
  readonly syllables: readonly string[];
  readonly words: readonly (readonly number[])[];
  readonly slots: readonly WordSlot[];
  readonly cellCount: number;
  /** Whether different cells need different syllables. */
  readonly hasDistinctCells?: boolean;
  /** A clue on part of a cell's syllable, indexed by cell. */
  readonly partialClues?: readonly (PartialClue | undefined)[];
}

interface PartialClue {
  readonly text: string;
  readonly syllables: readonly number[];
}

export const SYLLABLE_SEPARATOR = '-';

/** Indexes hyphenated `spellings` such as "to-ma-to". The syllables are sorted. */
export function indexSpellings(
  spellings: readonly string[],
): Pick<WordGrid, 'syllables' | 'words'> {
  const splitSpellings = spellings.map((spelling) => spelling.split(SYLLABLE_SEPARATOR));
  const syllables = [...new Set(splitSpellings.flat())].sort();
  const words = splitSpellings.map((parts) => parts.map((part) => syllables.indexOf(part)));
  return { syllables, words };
}

export function getSpelling(grid: WordGrid, word: number): string {
  return grid.words[word].map((syllable) => grid.syllables[syllable]).join(SYLLABLE_SEPARATOR);
}

/** Returns the spelling of `word` for an explanation, which must not wrap after a hyphen. */
export function formatWord(grid: WordGrid, word: number): string {
  const syllables = grid.words[word].map((syllable) => grid.syllables[syllable]);
  return joinWithoutBreaks(syllables, SYLLABLE_SEPARATOR);
}

/** Returns the derived cell that holds the word of `slot`. */
export function getWordCell(grid: WordGrid, slot: number): number {
  return grid.cellCount + slot;
}

export function listAllCells(grid: WordGrid): number[] {
  return createRange(grid.cellCount + grid.slots.length);
}

export function getWordGroup(grid: WordGrid): ValueGroup {
  return {
    cells: createRange(grid.slots.length, grid.cellCount),
    values: createRange(grid.words.length),
  };
}

export function hasSlotLength(grid: WordGrid, slot: number, word: number): boolean {
  return grid.words[word].length === grid.slots[slot].cells.length;
}

/** Returns the word that the entries of `slot` spell, or EMPTY. */
export function findSpelledWord(grid: WordGrid, slot: number, values: readonly number[]): number {
  const { cells } = grid.slots[slot];
  const word = grid.words.findIndex(
    (syllables) =>
      syllables.length === cells.length &&
      cells.every((cell, position) => values[cell] === syllables[position]),
  );
  return word < 0 ? EMPTY : word;
}

/** Whether `word` agrees with the length, entries and partial clues of `slot`. */
export function isWordFitting(
  grid: WordGrid,
  slot: number,
  word: number,
  values: readonly number[],
): boolean {
  const { cells } = grid.slots[slot];
  const syllables = grid.words[word];
  const isSyllableFitting = (syllable: number, position: number): boolean => {
    const cell = cells[position];
    if (values[cell] !== EMPTY) return values[cell] === syllable;
    if (grid.partialClues?.[cell]?.syllables.includes(syllable) === false) return false;
    if (!grid.hasDistinctCells) return true;
    const isTaken = values.lastIndexOf(syllable, grid.cellCount - 1) >= 0;
    return !isTaken && cells.indexOf(cell) === syllables.indexOf(syllable);
  };
  return hasSlotLength(grid, slot, word) && syllables.every(isSyllableFitting);
}

function createSpellingRule(grid: WordGrid, slot: number): Rule {
  const { cells } = grid.slots[slot];
  const wordCell = getWordCell(grid, slot);
  return {
    key: 'unlistedWord',
    cells: [...new Set(cells), wordCell],
    isSatisfiable: (candidates) =>
      candidates[wordCell].some((word) =>
        cells.every((cell, position) => candidates[cell].includes(grid.words[word][position])),
      ),
  };
}

/** Removes the words that visibly do not fit `slot`, and records the word of a full slot. */
function createFitElimination(grid: WordGrid, slot: number): ImplicitTechnique {
  const wordCell = getWordCell(grid, slot);
  return {
    scope: grid.hasDistinctCells ? createRange(grid.cellCount) : grid.slots[slot].cells,
    findChanges(state) {
      const value = findSpelledWord(grid, slot, state.values);
      if (value !== EMPTY) return { placements: [{ cell: wordCell, value }] };
      const isExcluded = (word: number): boolean => !isWordFitting(grid, slot, word, state.values);
      return { eliminations: listEliminations(state, [wordCell], isExcluded) };
    },
  };
}

/** Returns what all word boards share. Its rules are `unlistedWord` and `repeatedWord`. */
export function createWordModelParts(
  grid: WordGrid,
): Pick<PuzzleModel, 'domains' | 'rules' | 'createImplicitTechniques'> {
  const slots = createRange(grid.slots.length);
  const wordGroup = getWordGroup(grid);
  return {
    domains: [
      ...createFilledArray(grid.cellCount, createRange(grid.syllables.length)),
      ...slots.map((slot) => wordGroup.values.filter((word) => hasSlotLength(grid, slot, word))),
    ],
    rules: [
      ...slots.map((slot) => createSpellingRule(grid, slot)),
      createGroupRule('repeatedWord', wordGroup),
    ],
    createImplicitTechniques: () => [
      ...slots.map((slot) => createFitElimination(grid, slot)),
      createUsedValueElimination(wordGroup),
    ],
  };
}
