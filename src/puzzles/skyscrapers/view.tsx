import type { ReactElement, ReactNode } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { FACE_CENTER } from '../../boards/input/Key';
import { Keypad } from '../../boards/input/Keypad';
import { createRange } from '../../engine/arrays';
import { Board } from './Board';
import type { SkyscrapersGivens } from './givens';
import { HintDiagram } from './HintDiagram';
import { Temple } from './Temple';

function renderTempleFace(height: number, color: string): ReactNode {
  return <Temple {...FACE_CENTER} size={38} height={height} color={color} />;
}

function Controls(controls: ControlsProps<SkyscrapersGivens>): ReactElement {
  const size = controls.givens.grid.length;
  return (
    <Keypad
      controls={controls}
      values={createRange(size, 1)}
      copyCount={size}
      renderFace={renderTempleFace}
    />
  );
}

export const view: PuzzleView<SkyscrapersGivens> = { Board, Controls, HintDiagram };
