import type { ReactElement } from 'react';

import { boardPieces } from '../../art/boardPieces';
import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { PresencePalette } from '../../boards/input/PresencePalette';
import { Board } from './Board';
import type { TentsGivens } from './givens';

function Controls(controls: ControlsProps<TentsGivens>): ReactElement {
  return <PresencePalette controls={controls} icon={boardPieces.altar} />;
}

export const view: PuzzleView<TentsGivens> = { Board, Controls };
