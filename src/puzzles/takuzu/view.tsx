import type { ReactElement } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { Palette } from '../../boards/input/Palette';
import { usePuzzleText } from '../usePuzzleText';
import { Board, INITIAL_TOOL } from './Board';
import { LONG_MONTH, SHORT_MONTH, type TakuzuGivens } from './givens';
import { HintDiagram } from './HintDiagram';
import { MOON_ICONS } from './moonArt';

function Controls({ typeId, input }: ControlsProps<TakuzuGivens>): ReactElement {
  const { getText } = usePuzzleText(typeId);
  const tools = [
    { value: SHORT_MONTH, label: getText('tools.shortMonth'), icon: MOON_ICONS[SHORT_MONTH] },
    { value: LONG_MONTH, label: getText('tools.longMonth'), icon: MOON_ICONS[LONG_MONTH] },
  ];
  return <Palette input={input} tools={tools} initialTool={INITIAL_TOOL} />;
}

export const view: PuzzleView<TakuzuGivens> = { Board, Controls, HintDiagram };
