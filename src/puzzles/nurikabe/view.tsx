import type { ReactElement } from 'react';

import { createLineArt } from '../../art/art';
import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { Palette } from '../../boards/input/Palette';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import { ROCK, WATER, type NurikabeGivens } from './givens';

const WATER_ICON = createLineArt(
  4,
  [12, 24, 36].map((y) => `M4 ${y}q5-6 10 0t10 0 10 0 10 0`).join(''),
  '',
);
const ROCK_ICON = createLineArt(
  4,
  'M4 38 9 20l11-10 15 4 9 16-3 8ZM20 10l4 13 20 7M24 23l-6 15',
  '',
);

function Controls({ typeId, input }: ControlsProps<NurikabeGivens>): ReactElement {
  const { getText } = usePuzzleText(typeId);
  const tools = [
    { value: WATER, label: getText('tools.water'), icon: WATER_ICON },
    { value: ROCK, label: getText('tools.rock'), icon: ROCK_ICON },
  ];
  return <Palette input={input} tools={tools} initialTool={WATER} />;
}

export const view: PuzzleView<NurikabeGivens> = { Board, Controls };
