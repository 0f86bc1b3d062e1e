import type { ReactElement, ReactNode } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { FACE_CENTER, MAX_KEYS_PER_ROW } from '../../boards/input/Key';
import { TileTray } from '../../boards/input/TileTray';
import { boardColors } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import { Emblem } from './Emblem';
import { getItemName, listTrays, type LogicGridGivens } from './givens';

function renderEmblemFace(item: number): ReactNode {
  return <Emblem {...FACE_CENTER} item={item} size={36} color={boardColors.entry} />;
}

function Controls(controls: ControlsProps<LogicGridGivens>): ReactElement {
  const { getText } = usePuzzleText(controls.typeId);
  const keyCount = controls.values.length + 1;
  return (
    <TileTray
      controls={controls}
      trays={listTrays(controls.givens)}
      slotsPerRow={Math.ceil(keyCount / Math.ceil(keyCount / MAX_KEYS_PER_ROW))}
      getTileLabel={(item) => getText(getItemName(item).key)}
      renderFace={renderEmblemFace}
    />
  );
}

export const view: PuzzleView<LogicGridGivens> = { Board, Controls };
