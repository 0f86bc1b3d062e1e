import type { ReactElement } from 'react';

import { createLineArt } from '../../art/art';
import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { Palette } from '../../boards/input/Palette';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import { KEPT, SHADED, type HitoriGivens } from './givens';

const BLOT_ICON = createLineArt(9, 'M9 18 21 9 9 33 37 10 16 39 39 24 32 39', '');
const RING_ICON = createLineArt(4.4, 'M7 24a17 17 0 1 0 34 0 17 17 0 1 0-34 0', '');

function Controls({ typeId, input }: ControlsProps<HitoriGivens>): ReactElement {
  const { getText } = usePuzzleText(typeId);
  const tools = [
    { value: SHADED, label: getText('tools.shade'), icon: BLOT_ICON },
    { value: KEPT, label: getText('tools.keep'), icon: RING_ICON },
  ];
  return <Palette input={input} tools={tools} initialTool={SHADED} />;
}

export const view: PuzzleView<HitoriGivens> = { Board, Controls };
