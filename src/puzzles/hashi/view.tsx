import type { ReactElement } from 'react';

import { createLineArt } from '../../art/art';
import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { PresencePalette } from '../../boards/input/PresencePalette';
import { Board } from './Board';
import type { HashiGivens } from './givens';

const ROAD_ICON = createLineArt(6, 'M6 16h36M6 32h36', '');

function Controls(controls: ControlsProps<HashiGivens>): ReactElement {
  return <PresencePalette controls={controls} icon={ROAD_ICON} />;
}

export const view: PuzzleView<HashiGivens> = { Board, Controls };
