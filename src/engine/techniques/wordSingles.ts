import { createRange } from '../arrays';
import type { Message } from '../message';
import { EMPTY, type Deduction, type Placement, type SolverState, type Technique } from '../model';
import { getOpenCells, getOpenCellsWithCandidate } from '../solverState';
import { getRemainingValues } from './valueGroups';
import {
  formatWord,
  getWordCell,
  getWordGroup,
  hasSlotLength,
  isWordFitting,
  listAllCells,
  type WordGrid,
} from './wordGrid';

const SINGLE_WORD_KEYS = ['onlyLength', 'repeatedSign', 'knownSyllable', 'onlyWord'] as const;
const PATTERN_SEPARATOR = '\u00a0·\u00a0';

type SingleWordKey = (typeof SINGLE_WORD_KEYS)[number];

function formatPattern(grid: WordGrid, slot: number, values: readonly number[]): string {
  return grid.slots[slot].cells
    .map((cell) => grid.syllables[values[cell]] ?? grid.partialClues?.[cell]?.text ?? '?')
    .join(PATTERN_SEPARATOR);
}

function listWordPlacements(
  grid: WordGrid,
  state: SolverState,
  slot: number,
  word: number,
): Placement[] {
  const { cells } = grid.slots[slot];
  return [
    ...getOpenCells(state, [...new Set(cells)]).map((cell) => ({
      cell,
      value: grid.words[word][cells.indexOf(cell)],
    })),
    { cell: getWordCell(grid, slot), value: word },
  ];
}

function createWordPlacement(
  grid: WordGrid,
  state: SolverState,
  slot: number,
  word: number,
  { key, params }: Message,
): Deduction {
  const { name, cells } = grid.slots[slot];
  const wordCell = getWordCell(grid, slot);
  return {
    placements: listWordPlacements(grid, state, slot, word),
    regionCells: [wordCell],
    evidenceCells: cells.filter(
      (cell) => state.values[cell] !== EMPTY || grid.partialClues?.[cell],
    ),
    explanation: {
      key,
      params: {
        ...params,
        slot: name,
        word: formatWord(grid, word),
        length: cells.length,
        pattern: formatPattern(grid, slot, state.values),
      },
    },
  };
}

/** Returns the simplest reason why `slot` has one candidate left. */
function getSingleWordKey(grid: WordGrid, state: SolverState, slot: number): SingleWordKey {
  const { cells } = grid.slots[slot];
  const words = getRemainingValues(getWordGroup(grid), state.values).filter((word) =>
    hasSlotLength(grid, slot, word),
  );
  if (words.length === 1) return 'onlyLength';
  const fittingWords = words.filter((word) => isWordFitting(grid, slot, word, state.values));
  if (fittingWords.length > 1) return 'onlyWord';
  return new Set(cells).size < cells.length ? 'repeatedSign' : 'knownSyllable';
}

function createSingleWord(grid: WordGrid, slot: number, key: SingleWordKey): Technique {
  const wordCell = getWordCell(grid, slot);
  return {
    key,
    difficulty: 1,
    scope: listAllCells(grid),
    findDeduction(state) {
      const words = state.candidates[wordCell];
      if (state.values[wordCell] !== EMPTY || words.length !== 1) return undefined;
      if (getSingleWordKey(grid, state, slot) !== key) return undefined;
      return createWordPlacement(grid, state, slot, words[0], { key: `hints.${key}` });
    },
  };
}

function createSingleSlot(grid: WordGrid, word: number): Technique {
  const wordCells = getWordGroup(grid).cells;
  return {
    key: 'onlySlot',
    difficulty: 2,
    scope: listAllCells(grid),
    findDeduction(state) {
      const candidateCells = getOpenCellsWithCandidate(state, wordCells, word);
      if (candidateCells.length !== 1) return undefined;
      const slot = wordCells.indexOf(candidateCells[0]);
      const excludedSlots = grid.slots.filter(
        (_, other) =>
          other !== slot &&
          state.values[wordCells[other]] === EMPTY &&
          isWordFitting(grid, other, word, state.values),
      );
      return createWordPlacement(grid, state, slot, word, {
        key: excludedSlots.length > 0 ? 'hints.onlySlotAfterSteps' : 'hints.onlySlot',
        params: { excludedSlots: excludedSlots.map(({ name }) => name) },
      });
    },
  };
}

/**
 * Returns the techniques that fill a slot with its one possible word: `onlyLength`,
 * `repeatedSign`, `knownSyllable` and `onlyWord`. Parameters: `slot`, `word`, `length`, `pattern`.
 */
export function createSingleWords(grid: WordGrid): Technique[] {
  return SINGLE_WORD_KEYS.flatMap((key) =>
    createRange(grid.slots.length).map((slot) => createSingleWord(grid, slot, key)),
  );
}

/**
 * `onlySlot`: a word fits one slot. Sound only if `grid` has as many slots as words. Parameters:
 * `slot` and `word`; `hints.onlySlotAfterSteps` also gets the `excludedSlots` of earlier deductions.
 */
export function createSingleSlots(grid: WordGrid): Technique[] {
  return createRange(grid.words.length).map((word) => createSingleSlot(grid, word));
}

/**
 * Makes `technique` write the word when its eliminations leave a slot only one. The explanation
 * then has the context `placing`, and the parameters `placedSlot` and `placedWord`.
 */
export function addWordPlacement(grid: WordGrid, technique: Technique): Technique {
  return {
    ...technique,
    scope: listAllCells(grid),
    findDeduction(state) {
      const deduction = technique.findDeduction(state);
      if (!deduction) return undefined;
      for (const { cell, values } of deduction.eliminations ?? []) {
        const words = state.candidates[cell].filter((word) => !values.includes(word));
        if (words.length !== 1) continue;
        const slot = cell - grid.cellCount;
        const params = {
          ...deduction.explanation.params,
          context: 'placing',
          placedSlot: grid.slots[slot].name,
          placedWord: formatWord(grid, words[0]),
        };
        return {
          ...deduction,
          placements: listWordPlacements(grid, state, slot, words[0]),
          explanation: { ...deduction.explanation, params },
        };
      }
      return deduction;
    },
  };
}
