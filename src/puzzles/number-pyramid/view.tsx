import type { ReactElement } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { Keypad } from '../../boards/input/Keypad';
import { createRange } from '../../engine/arrays';
import { Board } from './Board';
import type { NumberPyramidGivens } from './givens';

function Controls(controls: ControlsProps<NumberPyramidGivens>): ReactElement {
  return <Keypad controls={controls} values={createRange(controls.givens.maxValue, 1)} />;
}

export const view: PuzzleView<NumberPyramidGivens> = { Board, Controls };
