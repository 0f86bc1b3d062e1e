import type { ReactElement, ReactNode } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { FACE_SIZE } from '../../boards/input/Key';
import { TileTray } from '../../boards/input/TileTray';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import { listTrays, type CalendarRoundGivens } from './givens';
import { TileFace } from './TileFace';
import { getTileLabel } from './tileLabel';

const FACE_FRAME = { x: 1, y: 1, width: FACE_SIZE - 2, height: FACE_SIZE - 2 };

function renderTileFace(value: number): ReactNode {
  return <TileFace frame={FACE_FRAME} value={value} isEntry />;
}

function Controls(controls: ControlsProps<CalendarRoundGivens>): ReactElement {
  const { getText } = usePuzzleText(controls.typeId);
  return (
    <TileTray
      controls={controls}
      trays={listTrays(controls.givens)}
      getTileLabel={(value) => getTileLabel(getText, value)}
      renderFace={renderTileFace}
    />
  );
}

export const view: PuzzleView<CalendarRoundGivens> = { Board, Controls };
