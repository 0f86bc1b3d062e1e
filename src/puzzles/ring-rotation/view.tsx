import type { ReactElement, ReactNode } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { FACE_CENTER } from '../../boards/input/Key';
import { Keypad } from '../../boards/input/Keypad';
import { BoardText } from '../../boards/shapes/BoardText';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import { getStopName, STOPS, type RingGivens } from './givens';
import { HintDiagram } from './HintDiagram';

/** The stop's letter above its turn in slots. */
function renderStopFace(stop: number, color: string): ReactNode {
  const { x, y } = FACE_CENTER;
  return (
    <>
      <BoardText x={x} y={y - 6} size={23} color={color}>
        {getStopName(stop)}
      </BoardText>
      <BoardText x={x} y={y + 12} size={13} color={color} font="sans">
        {`+${stop}`}
      </BoardText>
    </>
  );
}

function Controls(controls: ControlsProps<RingGivens>): ReactElement {
  const { getText } = usePuzzleText(controls.typeId);
  return (
    <Keypad
      controls={controls}
      values={STOPS}
      getKeyLabel={(stop) => getText('labels.key', { stop: getStopName(stop) })}
      renderFace={renderStopFace}
    />
  );
}

export const view: PuzzleView<RingGivens> = { Board, Controls, HintDiagram };
