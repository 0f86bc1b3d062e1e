import type { ReactElement } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { Keypad } from '../../boards/input/Keypad';
import { createRange } from '../../engine/arrays';
import { Board } from './Board';
import { getLargestSize, type FillominoGivens } from './givens';

function Controls(controls: ControlsProps<FillominoGivens>): ReactElement {
  return <Keypad controls={controls} values={createRange(getLargestSize(controls.givens), 1)} />;
}

export const view: PuzzleView<FillominoGivens> = { Board, Controls };
