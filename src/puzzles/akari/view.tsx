import type { ReactElement } from 'react';

import { createLineArt } from '../../art/art';
import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { PresencePalette } from '../../boards/input/PresencePalette';
import { Board } from './Board';
import type { AkariGivens } from './givens';

const TORCH_ICON = createLineArt(
  5,
  'M16 31h16M24 33v11',
  'M25 1c1 7 9 9 9 16.5C34 23 29.5 26 24 26s-10-3-10-8.5c0-3.5 2-5.5 3.5-8 1 2 1.5 3 3 3.5C20 8 22 4 25 1',
);

function Controls(controls: ControlsProps<AkariGivens>): ReactElement {
  return <PresencePalette controls={controls} icon={TORCH_ICON} />;
}

export const view: PuzzleView<AkariGivens> = { Board, Controls };
