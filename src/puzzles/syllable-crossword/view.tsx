import type { ReactElement } from 'react';

import type { PuzzleView, ReferenceProps } from '../../boards/boardProps';
import { WordList } from '../../boards/glyphs/WordList';
import { EMPTY } from '../../engine/model';
import { Board } from './Board';
import { createWordGrid, type CrosswordGivens } from './givens';
import { WordTray } from './WordTray';

/** Lists the words under an unfinished read-only board, which has no tray. */
function Reference(board: ReferenceProps<CrosswordGivens>): ReactElement | null {
  if (board.input || !board.values.includes(EMPTY)) return null;
  return <WordList board={board} grid={createWordGrid(board.givens)} />;
}

export const view: PuzzleView<CrosswordGivens> = { Board, Controls: WordTray, Reference };
