import { createRange, listCombinations } from '../arrays';
import { EMPTY, type Difficulty, type Technique } from '../model';
import { getOpenCells, listEliminations } from '../solverState';
import { listAssignments, listUnsupportedCandidates } from './assignments';
import { createNakedSubset } from './subsets';
import type { TechniqueOptions } from './valueGroups';
import { formatWord, getWordCell, getWordGroup, type WordGrid } from './wordGrid';

/** How many words, or pairs of words, an explanation may list for one slot or link. */
const LISTED_WORD_LIMIT = 4;
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];

export interface SlotPosition {
  readonly slot: number;
  readonly position: number;
}

/** Two positions in different slots whose syllables must have an equal feature. */
export interface WordLink {
  readonly ends: readonly [SlotPosition, SlotPosition];
  /** The clues that show the link on the board. */
  readonly clues: readonly number[];
  /** Returns the part of a syllable that both ends share. */
  getFeature(syllable: string): string;
}

export function listSlotPositions(grid: Pick<WordGrid, 'slots'>): SlotPosition[] {
  return grid.slots.flatMap(({ cells }, slot) => cells.map((_, position) => ({ slot, position })));
}

export function getPositionCell(grid: WordGrid, { slot, position }: SlotPosition): number {
  return grid.slots[slot].cells[position];
}

/** Returns the English ordinal of the zero-based `position`. */
export function getOrdinal(position: number): string {
  return ORDINALS[position];
}

/** Links every two slots that share a cell. `getClue` gives the clue that shows an end. */
export function listSharedCellLinks(
  grid: WordGrid,
  getClue: (end: SlotPosition) => number,
): WordLink[] {
  return listCombinations(listSlotPositions(grid), 2)
    .filter(
      ([first, second]) =>
        first.slot !== second.slot &&
        getPositionCell(grid, first) === getPositionCell(grid, second),
    )
    .map(([first, second]) => ({
      ends: [first, second],
      clues: [...new Set([getClue(first), getClue(second)])],
      getFeature: (syllable) => syllable,
    }));
}

export function getEndFeature(grid: WordGrid, link: WordLink, end: number, word: number): string {
  return link.getFeature(grid.syllables[grid.words[word][link.ends[end].position]]);
}

function getLinkParams(grid: WordGrid, { ends }: WordLink): Record<string, string> {
  return {
    firstSlot: grid.slots[ends[0].slot].name,
    secondSlot: grid.slots[ends[1].slot].name,
    firstOrdinal: getOrdinal(ends[0].position),
    secondOrdinal: getOrdinal(ends[1].position),
  };
}

/**
 * Keeps the words whose feature is possible at both ends of `link`. Parameters: `features` and
 * their `count`, and `Slot`, `Ordinal`, `Features` and `Words` prefixed with `first` or `second`.
 */
export function createCommonFeature(
  { key, difficulty }: TechniqueOptions,
  grid: WordGrid,
  link: WordLink,
): Technique {
  const wordCells = link.ends.map(({ slot }) => getWordCell(grid, slot));
  return {
    key,
    difficulty,
    scope: wordCells,
    findDeduction(state) {
      if (wordCells.some((cell) => state.values[cell] !== EMPTY)) return undefined;
      const [firstFeatures, secondFeatures] = wordCells.map((cell, end) =>
        [
          ...new Set(state.candidates[cell].map((word) => getEndFeature(grid, link, end, word))),
        ].sort(),
      );
      const features = firstFeatures.filter((feature) => secondFeatures.includes(feature));
      const isSupported = (word: number, cell: number): boolean =>
        features.includes(getEndFeature(grid, link, wordCells.indexOf(cell), word));
      const eliminations = listEliminations(
        state,
        wordCells,
        (word, cell) => !isSupported(word, cell),
      );
      if (eliminations.length === 0) return undefined;
      const [firstWords, secondWords] = wordCells.map((cell) =>
        state.candidates[cell]
          .filter((word) => isSupported(word, cell))
          .map((word) => formatWord(grid, word)),
      );
      if (firstWords.length + secondWords.length > LISTED_WORD_LIMIT + 2) return undefined;
      return {
        eliminations,
        regionCells: wordCells,
        evidenceClues: link.clues,
        explanation: {
          key: `hints.${key}`,
          params: {
            ...getLinkParams(grid, link),
            ...{ features, firstFeatures, secondFeatures, firstWords, secondWords },
            count: features.length,
          },
        },
      };
    },
  };
}

/** `links` all join the same two slots, in the same order. */
function createLinkedPair(
  { key, difficulty }: TechniqueOptions,
  grid: WordGrid,
  links: readonly WordLink[],
): Technique {
  const wordCells = links[0].ends.map(({ slot }) => getWordCell(grid, slot));
  const isValidPrefix = (words: readonly number[]): boolean =>
    words.length < 2 ||
    (words[0] !== words[1] &&
      links.every(
        (link) => getEndFeature(grid, link, 0, words[0]) === getEndFeature(grid, link, 1, words[1]),
      ));
  return {
    key,
    difficulty,
    scope: wordCells,
    findDeduction(state) {
      if (getOpenCells(state, wordCells).length < 2) return undefined;
      const limit = LISTED_WORD_LIMIT + 1;
      const pairs = listAssignments(state.candidates, wordCells, isValidPrefix, limit);
      if (pairs.length === limit) return undefined;
      const eliminations = listUnsupportedCandidates(state, wordCells, pairs);
      if (eliminations.length === 0) return undefined;
      return {
        eliminations,
        regionCells: wordCells,
        evidenceClues: links.flatMap(({ clues }) => clues),
        explanation: {
          key: `hints.${key}`,
          params: {
            ...getLinkParams(grid, links[0]),
            count: links.length,
            pairs: pairs.map((words) => words.map((word) => formatWord(grid, word)).join(' + ')),
          },
        },
      };
    },
  };
}

/**
 * Two linked slots need two different words that meet all their links. Parameters: `pairs`,
 * `count` (of links), and `Slot` and `Ordinal` prefixed with `first` or `second`.
 */
export function createLinkedPairs(
  options: TechniqueOptions,
  grid: WordGrid,
  links: readonly WordLink[],
): Technique[] {
  return listCombinations(createRange(grid.slots.length), 2)
    .map(([first, second]) =>
      links.filter(({ ends }) => ends[0].slot === first && ends[1].slot === second),
    )
    .filter((pairLinks) => pairLinks.length > 0)
    .map((pairLinks) => createLinkedPair(options, grid, pairLinks));
}

/** `reservedWords`: two slots that fit only the same two words. Parameters: `slots`, `values`. */
export function createReservedWords(difficulty: Difficulty, grid: WordGrid): Technique {
  const formatValue = (word: number): string => formatWord(grid, word);
  const options = { key: 'reservedWords', difficulty, formatValue };
  const nakedPair = createNakedSubset(options, getWordGroup(grid), 2);
  return {
    ...nakedPair,
    findDeduction(state) {
      const deduction = nakedPair.findDeduction(state);
      if (!deduction) return undefined;
      const { eliminations, evidenceCells = [], explanation } = deduction;
      const slots = evidenceCells.map((cell) => grid.slots[cell - grid.cellCount].name);
      // Candidate notes would cover the slots' syllables, so only the text lists the words.
      return {
        eliminations,
        evidenceCells,
        regionCells: evidenceCells,
        explanation: { ...explanation, params: { ...explanation.params, slots } },
      };
    },
  };
}
