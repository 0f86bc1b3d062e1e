import type { ReactElement } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { Palette } from '../../boards/input/Palette';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import { COUNTER_ART } from './counterArt';
import { BAR, COUNTERS, getCounterKey, type BarAndDotGivens } from './givens';

function Controls({ typeId, input }: ControlsProps<BarAndDotGivens>): ReactElement {
  const { getText } = usePuzzleText(typeId);
  const tools = COUNTERS.map((value) => ({
    value,
    label: getText(`tools.${getCounterKey(value)}`),
    icon: COUNTER_ART[value],
  }));
  return <Palette input={input} tools={tools} initialTool={BAR} />;
}

export const view: PuzzleView<BarAndDotGivens> = { Board, Controls };
