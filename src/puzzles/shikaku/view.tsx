import type { ReactElement } from 'react';

import { createLineArt } from '../../art/art';
import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { Palette } from '../../boards/input/Palette';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import type { ShikakuGivens } from './givens';
import { STONE_TOOL } from './stoneMoves';

const STONE_ICON = createLineArt(
  4,
  'M9 10h30a5 5 0 0 1 5 5v18a5 5 0 0 1-5 5H9a5 5 0 0 1-5-5V15a5 5 0 0 1 5-5Z',
  '',
);

function Controls({ typeId, input }: ControlsProps<ShikakuGivens>): ReactElement {
  const { getText } = usePuzzleText(typeId);
  const tools = [{ value: STONE_TOOL, label: getText('tools.stone'), icon: STONE_ICON }];
  return <Palette input={input} tools={tools} initialTool={STONE_TOOL} />;
}

export const view: PuzzleView<ShikakuGivens> = { Board, Controls };
