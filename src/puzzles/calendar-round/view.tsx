import { useCallback, type ReactElement, type ReactNode } from 'react';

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
  const getLabel = useCallback((value: number) => getTileLabel(getText, value), [getText]);
  return (
    <TileTray
      controls={controls}
      trays={listTrays(controls.givens)}
      getTileLabel={getLabel}
      faceWidth={FACE_SIZE}
      renderFace={renderTileFace}
    />
  );
}

export const view: PuzzleView<CalendarRoundGivens> = { Board, Controls };
