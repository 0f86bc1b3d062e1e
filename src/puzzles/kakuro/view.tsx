import type { ReactElement } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { Keypad } from '../../boards/input/Keypad';
import { Board } from './Board';
import { DIGITS } from './combinations';
import type { KakuroGivens } from './givens';

function Controls(controls: ControlsProps<KakuroGivens>): ReactElement {
  return <Keypad controls={controls} values={DIGITS} />;
}

export const view: PuzzleView<KakuroGivens> = { Board, Controls };
