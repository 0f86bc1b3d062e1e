import { useCallback, type ReactElement, type ReactNode } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { createCenteredFrame } from '../../boards/geometry';
import { GlyphSign } from '../../boards/glyphs/GlyphSign';
import { FACE_CENTER } from '../../boards/input/Key';
import { Keypad } from '../../boards/input/Keypad';
import { createRange } from '../../engine/arrays';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import { PARTS, type EmblemGivens } from './givens';

const KEY_SIGN_FRAME = createCenteredFrame(FACE_CENTER, 32);

function renderPartFace(part: number, color: string): ReactNode {
  return <GlyphSign sign={PARTS[part].sign} frame={KEY_SIGN_FRAME} color={color} />;
}

function Controls(controls: ControlsProps<EmblemGivens>): ReactElement {
  const { getText } = usePuzzleText(controls.typeId);
  const getKeyLabel = useCallback(
    (part: number) => getText(`parts.${PARTS[part].name}`),
    [getText],
  );
  return (
    <Keypad
      controls={controls}
      values={createRange(PARTS.length)}
      copyCount={1}
      getKeyLabel={getKeyLabel}
      renderFace={renderPartFace}
    />
  );
}

export const view: PuzzleView<EmblemGivens> = { Board, Controls };
