import type { ReactElement } from 'react';

import { createLineArt } from '../../art/art';
import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { PresencePalette } from '../../boards/input/PresencePalette';
import { Board } from './Board';
import type { SlitherlinkGivens } from './givens';

const WALL_ICON = createLineArt(3.4, 'M5 11h38v26H5Zm0 13h38M24 11v13m-9.5 0v13m19-13v13', '');

function Controls(controls: ControlsProps<SlitherlinkGivens>): ReactElement {
  return <PresencePalette controls={controls} icon={WALL_ICON} />;
}

export const view: PuzzleView<SlitherlinkGivens> = { Board, Controls };
