import type { ReactElement } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { Keypad } from '../../boards/input/Keypad';
import { createRange } from '../../engine/arrays';
import { Board } from './Board';
import type { CalcudokuGivens } from './givens';

function Controls(controls: ControlsProps<CalcudokuGivens>): ReactElement {
  const size = controls.givens.grid.length;
  return <Keypad controls={controls} values={createRange(size, 1)} copyCount={size} />;
}

export const view: PuzzleView<CalcudokuGivens> = { Board, Controls };
