import type { ReactElement, ReactNode } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { FACE_CENTER, FACE_SIZE } from '../../boards/input/Key';
import { Keypad } from '../../boards/input/Keypad';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import { GAP, STATIONS, type LabyrinthGivens } from './givens';
import { StationFace } from './StationFace';

const KEY_VALUES = [...STATIONS, GAP];

function renderFace(value: number, color: string): ReactNode {
  return <StationFace {...FACE_CENTER} size={FACE_SIZE - 4} value={value} color={color} />;
}

function Controls(controls: ControlsProps<LabyrinthGivens>): ReactElement {
  const { getText } = usePuzzleText(controls.typeId);
  return (
    <Keypad
      controls={controls}
      values={KEY_VALUES}
      getKeyLabel={(value) => getText(`keys.value${value}`)}
      renderFace={renderFace}
    />
  );
}

export const view: PuzzleView<LabyrinthGivens> = { Board, Controls };
