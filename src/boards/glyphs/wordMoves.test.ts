import { applyPlacements } from '../../engine/boardChecks';
import { EMPTY } from '../../engine/model';
import { createWordModelParts, indexSpellings } from '../../engine/techniques/wordGrid';
import type { BoardState, Move } from '../boardProps';
import { createSlotEraseMove, createWordMove, createWordPencilMove } from './wordMoves';

const [LA_KA, KA_WA, KA_MA] = [0, 1, 2];
// Slot 0 ends in the cell in which slot 1 starts.
const GRID = {
  ...indexSpellings(['la-ka', 'ka-wa', 'ka-ma']),
  cellCount: 3,
  slots: [
    { name: 'A', cells: [0, 1] },
    { name: 'B', cells: [1, 2] },
  ],
};

function parseValues(text: string): number[] {
  return text.split(' ').map((part) => (part === '.' ? EMPTY : GRID.syllables.indexOf(part)));
}

function createBoard(text: string, givenText = '. . .'): BoardState {
  const givenValues = parseValues(givenText);
  return {
    typeId: 'words',
    givens: undefined,
    model: { ...createWordModelParts(GRID), givenValues, createTechniques: () => [] },
    values: parseValues(text),
    pencilMarks: {},
    completedClues: new Set(),
  };
}

function applyMove({ values }: BoardState, { placements = [] }: Move): number[] {
  return applyPlacements(values, placements);
}

describe('createWordMove', () => {
  it.each([
    ['keeps a crossing word that agrees', 'la ka .', 1, KA_WA, 'la ka wa'],
    ['removes a crossing word that disagrees', '. ka wa', 0, KA_MA, 'ka ma .'],
    ['moves a word from its previous slot', 'la ka .', 1, LA_KA, '. la ka'],
    ['clears a word that is pressed again', 'la ka .', 0, LA_KA, '. . .'],
  ])('%s', (_, text, slot, word, expectedText) => {
    const board = createBoard(text);

    expect(applyMove(board, createWordMove(board, GRID, slot, word))).toEqual(
      parseValues(expectedText),
    );
  });

  it('leaves a given cell unchanged', () => {
    const board = createBoard('la . .', 'la . .');

    expect(applyMove(board, createWordMove(board, GRID, 0, KA_WA))).toEqual(parseValues('la wa .'));
  });
});

it('keeps the cell of a crossing word when a slot is erased', () => {
  const board = createBoard('la ka wa');

  expect(applyMove(board, createSlotEraseMove(board, GRID, 0))).toEqual(parseValues('. ka wa'));
});

it('keeps the pencil marks that another marked word needs', () => {
  const pencilMarks = { 0: parseValues('ka'), 1: parseValues('ma wa') };
  const board = { ...createBoard('. . .'), pencilMarks };

  expect(createWordPencilMove(board, GRID, 0, KA_WA).pencilChanges).toEqual([
    { cell: 0, values: parseValues('ka') },
    { cell: 1, values: parseValues('ma') },
  ]);
});
