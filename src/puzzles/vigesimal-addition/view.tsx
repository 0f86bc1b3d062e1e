import type { ReactElement } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { TileTray } from '../../boards/input/TileTray';
import { Board } from './Board';
import { createTray, type VigesimalAdditionGivens } from './givens';

function Controls(controls: ControlsProps<VigesimalAdditionGivens>): ReactElement {
  return <TileTray controls={controls} trays={[createTray(controls.givens)]} />;
}

export const view: PuzzleView<VigesimalAdditionGivens> = { Board, Controls };
