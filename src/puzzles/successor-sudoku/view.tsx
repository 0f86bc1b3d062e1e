import { useCallback, type ReactElement, type ReactNode } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { FACE_SIZE } from '../../boards/input/Key';
import { Keypad } from '../../boards/input/Keypad';
import { LORD_COUNT } from '../../calendar/longCount';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import { LORDS, type SuccessorGivens } from './givens';
import { LordFace } from './LordFace';

const KEY_FRAME = { x: 1, y: 2, width: FACE_SIZE - 3, height: FACE_SIZE - 3 };

function renderLordFace(lord: number, color: string): ReactNode {
  return <LordFace frame={KEY_FRAME} lord={lord} color={color} />;
}

function Controls(controls: ControlsProps<SuccessorGivens>): ReactElement {
  const { getText } = usePuzzleText(controls.typeId);
  const getKeyLabel = useCallback((lord: number) => getText('labels.key', { lord }), [getText]);
  return (
    <Keypad
      controls={controls}
      values={LORDS}
      copyCount={controls.values.length / LORD_COUNT}
      getKeyLabel={getKeyLabel}
      renderFace={renderLordFace}
    />
  );
}

export const view: PuzzleView<SuccessorGivens> = { Board, Controls };
