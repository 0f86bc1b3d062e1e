import type { ReactElement } from 'react';

import { createLineArt } from '../../art/art';
import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { PresencePalette } from '../../boards/input/PresencePalette';
import { Board } from './Board';
import type { DominosaGivens } from './givens';

const COUNTER_ICON = createLineArt(
  3.6,
  'M9 12h30a6 6 0 0 1 6 6v12a6 6 0 0 1-6 6H9a6 6 0 0 1-6-6V18a6 6 0 0 1 6-6Zm15 6v12',
  'M10 24a3.5 3.5 0 1 0 7 0 3.5 3.5 0 1 0-7 0m21 0a3.5 3.5 0 1 0 7 0 3.5 3.5 0 1 0-7 0',
);

function Controls(controls: ControlsProps<DominosaGivens>): ReactElement {
  return <PresencePalette controls={controls} icon={COUNTER_ICON} />;
}

export const view: PuzzleView<DominosaGivens> = { Board, Controls };
