import { createRange } from '../../engine/arrays';
import type { MessageParams } from '../../engine/message';
import { EMPTY, type Deduction, type SolverState, type Technique } from '../../engine/model';
import { listEliminations } from '../../engine/solverState';
import type { TechniqueOptions } from '../../engine/techniques/valueGroups';
import { getWordCell, listAllCells, type WordGrid } from '../../engine/techniques/wordGrid';
import { getPositionCell, listSlotPositions } from '../../engine/techniques/wordLinks';
import { getOccurrenceClue } from './givens';

const FREQUENCY_NAMES = ['never', 'once', 'twice'];

/** Splits the items of blocks or of words into the groups in which occurrences are counted. */
type OccurrenceGrouping = (sequences: readonly (readonly number[])[]) => number[][];

interface OccurrenceOptions extends TechniqueOptions {
  readonly groupItems: OccurrenceGrouping;
  /** Follows the frequency of each group in the explanation. */
  readonly groupNames: readonly string[];
  /** The most matching syllables from which the technique concludes. */
  readonly maxSyllableCount: number;
}

const OCCURRENCE_OPTIONS: readonly OccurrenceOptions[] = [
  {
    key: 'signCount',
    difficulty: 2,
    groupItems: (sequences) => [sequences.flat()],
    groupNames: [''],
    maxSyllableCount: 1,
  },
  {
    key: 'sharedPosition',
    difficulty: 3,
    groupItems: (sequences) => [
      sequences.map((sequence) => sequence[0]),
      sequences.flatMap((sequence) => sequence.slice(1, -1)),
      sequences.map((sequence) => sequence[sequence.length - 1]),
    ],
    groupNames: [' at the start', ' in the middle', ' at the end'],
    maxSyllableCount: 4,
  },
];

function formatFrequency(count: number): string {
  return FREQUENCY_NAMES[count] ?? `${count} times`;
}

function countOccurrences(groups: readonly (readonly number[])[], item: number): number[] {
  return groups.map((items) => items.filter((other) => other === item).length);
}

/**
 * The sign of `cell` reads as a syllable that occurs in the words as it does in the blocks. With
 * spare words the syllable can occur more often, and the context is `spare`.
 */
function createOccurrenceMatch(
  { key, difficulty, groupItems, groupNames, maxSyllableCount }: OccurrenceOptions,
  grid: WordGrid,
  cell: number,
): Technique {
  const blocks = grid.slots.map(({ cells }) => cells);
  const hasSpareWords = grid.words.length > blocks.length;
  const signCounts = countOccurrences(groupItems(blocks), cell);
  const syllableGroups = groupItems(grid.words);
  const matchingSyllables = createRange(grid.syllables.length).filter((syllable) =>
    countOccurrences(syllableGroups, syllable).every((count, group) =>
      hasSpareWords ? count >= signCounts[group] : count === signCounts[group],
    ),
  );
  const occurrences = signCounts.flatMap((count, group) =>
    count === 0 ? [] : formatFrequency(count) + groupNames[group],
  );
  const positions = listSlotPositions(grid).filter((end) => getPositionCell(grid, end) === cell);
  const wordCells = [...new Set(positions.map(({ slot }) => getWordCell(grid, slot)))];
  const evidenceClues = positions.map((position) => getOccurrenceClue(grid, position));

  function findDeduction(state: SolverState): Deduction | undefined {
    if (state.values[cell] !== EMPTY) return undefined;
    const syllables = matchingSyllables.filter((value) => state.candidates[cell].includes(value));
    if (syllables.length > maxSyllableCount) return undefined;
    const params: MessageParams = {
      context: hasSpareWords ? 'spare' : 'exact',
      occurrences,
      count: syllables.length,
      syllables: syllables.map((syllable) => grid.syllables[syllable]),
    };
    const explanation = { key: `hints.${key}`, params };
    const deduction = { regionCells: [cell], evidenceClues, explanation };
    if (syllables.length === 1)
      return { ...deduction, placements: [{ cell, value: syllables[0] }] };
    const eliminations = listEliminations(state, wordCells, (word, wordCell) => {
      const position = blocks[wordCell - grid.cellCount].indexOf(cell);
      return !syllables.includes(grid.words[word][position]);
    });
    return eliminations.length > 0 ? { ...deduction, eliminations } : undefined;
  }

  return { key, difficulty, scope: listAllCells(grid), findDeduction };
}

export function createSignTechniques(grid: WordGrid): Technique[] {
  return createRange(grid.cellCount).flatMap((cell) =>
    OCCURRENCE_OPTIONS.map((options) => createOccurrenceMatch(options, grid, cell)),
  );
}
