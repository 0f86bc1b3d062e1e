import type { ReactElement } from 'react';

import type { Art } from '../../art/art';
import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { PresencePalette } from '../../boards/input/PresencePalette';
import { Board } from './Board';
import type { NonogramGivens } from './givens';
import { HintDiagram } from './HintDiagram';

const JADE_ICON: Art = {
  paths: [{ d: 'M16 7h16q9 0 9 9v16q0 9-9 9H16q-9 0-9-9V16q0-9 9-9Z' }],
};

function Controls(controls: ControlsProps<NonogramGivens>): ReactElement {
  return <PresencePalette controls={controls} icon={JADE_ICON} />;
}

export const view: PuzzleView<NonogramGivens> = { Board, Controls, HintDiagram };
