import type { ReactElement } from 'react';

import { createLineArt } from '../../art/art';
import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { PresencePalette } from '../../boards/input/PresencePalette';
import { Board } from './Board';
import type { AquariumGivens } from './givens';

const WATER_ICON = createLineArt(
  4.4,
  'M4 17q5-7 10 0t10 0 10 0 10 0M4 31q5-7 10 0t10 0 10 0 10 0',
  '',
);

function Controls(controls: ControlsProps<AquariumGivens>): ReactElement {
  return <PresencePalette controls={controls} icon={WATER_ICON} />;
}

export const view: PuzzleView<AquariumGivens> = { Board, Controls };
