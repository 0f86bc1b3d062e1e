import type { ReactElement } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { TileTray } from '../../boards/input/TileTray';
import { ReferenceStrip } from '../../boards/stela/ReferenceStrip';
import { Board } from './Board';
import { getTray, type DigitsGivens } from './givens';

function Controls(controls: ControlsProps<DigitsGivens>): ReactElement {
  return <TileTray controls={controls} trays={[getTray(controls.givens)]} />;
}

export const view: PuzzleView<DigitsGivens> = { Board, Controls, Reference: ReferenceStrip };
