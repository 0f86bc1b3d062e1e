import type { ReactElement } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { TileTray } from '../../boards/input/TileTray';
import { Board } from './Board';
import { getTray, type DateGraphGivens } from './givens';

function Controls(controls: ControlsProps<DateGraphGivens>): ReactElement {
  return <TileTray controls={controls} trays={[getTray(controls.givens)]} />;
}

export const view: PuzzleView<DateGraphGivens> = { Board, Controls };
