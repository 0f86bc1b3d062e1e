import { createRange, getSortedUnique } from '../../engine/arrays';
import { EMPTY } from '../../engine/model';
import { findSpelledWord, hasSlotLength, type WordGrid } from '../../engine/techniques/wordGrid';
import type { BoardInput, BoardState, Move } from '../boardProps';
import { isEditable } from '../input/valueMoves';

/** A chosen word is a `tool` above the syllables, which are the tools of the keypad. */
export function getWordTool(grid: WordGrid, word: number): number {
  return grid.syllables.length + word;
}

export function findToolWord(grid: WordGrid, tool: number | undefined): number | undefined {
  return tool === undefined || tool < grid.syllables.length
    ? undefined
    : tool - grid.syllables.length;
}

/** Returns the word that each slot spells, EMPTY where it spells none. */
export function listSpelledWords(grid: WordGrid, values: readonly number[]): number[] {
  return grid.slots.map((_, slot) => findSpelledWord(grid, slot, values));
}

/** Returns the editable cells of `slots` that no other spelled word uses. */
function listReleasedCells(board: BoardState, grid: WordGrid, slots: readonly number[]): number[] {
  const keptCells = listSpelledWords(grid, board.values).flatMap((word, slot) =>
    word === EMPTY || slots.includes(slot) ? [] : grid.slots[slot].cells,
  );
  return getSortedUnique(slots.flatMap((slot) => grid.slots[slot].cells)).filter(
    (cell) => isEditable(board, cell) && !keptCells.includes(cell),
  );
}

/** Clears the entries of `slot`, or its pencil marks if it has no entry of its own. */
export function createSlotEraseMove(board: BoardState, grid: WordGrid, slot: number): Move {
  const cells = listReleasedCells(board, grid, [slot]);
  return cells.some((cell) => board.values[cell] !== EMPTY)
    ? { placements: cells.map((cell) => ({ cell, value: EMPTY })) }
    : { pencilChanges: cells.map((cell) => ({ cell, values: [] })) };
}

/**
 * Toggles `word` in `slot`. It takes back the same word elsewhere and each crossing word that it
 * contradicts. Given cells keep their syllables.
 */
export function createWordMove(
  board: BoardState,
  grid: WordGrid,
  slot: number,
  word: number,
): Move {
  const spelledWords = listSpelledWords(grid, board.values);
  if (spelledWords[slot] === word) return createSlotEraseMove(board, grid, slot);
  const entries = new Map(
    grid.slots[slot].cells
      .map((cell, position) => [cell, grid.words[word][position]] as const)
      .filter(([cell]) => isEditable(board, cell)),
  );
  const isContradicted = (cell: number): boolean =>
    entries.has(cell) && entries.get(cell) !== board.values[cell];
  const displacedSlots = createRange(grid.slots.length).filter(
    (other) =>
      spelledWords[other] === word ||
      (spelledWords[other] !== EMPTY && grid.slots[other].cells.some(isContradicted)),
  );
  const cells = [...listReleasedCells(board, grid, displacedSlots), ...entries.keys()];
  return {
    placements: getSortedUnique(cells).map((cell) => ({ cell, value: entries.get(cell) ?? EMPTY })),
  };
}

/** Toggles the syllables of `word` as pencil marks. Another marked word keeps its own. */
export function createWordPencilMove(
  { values, pencilMarks }: BoardState,
  grid: WordGrid,
  slot: number,
  word: number,
): Move {
  const { cells } = grid.slots[slot];
  const isMarked = (other: number): boolean =>
    hasSlotLength(grid, slot, other) &&
    cells.every(
      (cell, position) =>
        values[cell] !== EMPTY || pencilMarks[cell]?.includes(grid.words[other][position]),
    );
  const otherWords = grid.words.filter((_, other) => other !== word && isMarked(other));
  const pencilChanges = cells.flatMap((cell, position) => {
    if (values[cell] !== EMPTY) return [];
    const marks = pencilMarks[cell] ?? [];
    const syllable = grid.words[word][position];
    const isKept = !isMarked(word) || otherWords.some((other) => other[position] === syllable);
    return {
      cell,
      values: isKept
        ? getSortedUnique([...marks, syllable])
        : marks.filter((mark) => mark !== syllable),
    };
  });
  return { pencilChanges };
}

/** Writes `word`, or its pencil marks, in `slot`. Returns false if their lengths differ. */
export function placeWord(
  board: BoardState,
  input: BoardInput,
  grid: WordGrid,
  slot: number,
  word: number,
): boolean {
  if (!hasSlotLength(grid, slot, word)) return false;
  if (input.selection.isPencilMode) {
    input.makeMove(createWordPencilMove(board, grid, slot, word));
  } else {
    input.makeMove(createWordMove(board, grid, slot, word));
    input.updateSelection({ target: undefined, tool: undefined });
  }
  return true;
}

/** Handles a press on a listed word: it fills the selected slot, or becomes the chosen word. */
export function pressWord(
  board: BoardState,
  input: BoardInput,
  grid: WordGrid,
  selectedSlot: number | undefined,
  word: number,
): void {
  if (selectedSlot !== undefined && placeWord(board, input, grid, selectedSlot, word)) return;
  const tool = getWordTool(grid, word);
  input.updateSelection({
    target: undefined,
    tool: tool === input.selection.tool ? undefined : tool,
  });
}
