import { useCallback, type ReactElement } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { TileTray } from '../../boards/input/TileTray';
import { getEvenRowLength } from '../../boards/input/trayRows';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import { EMBLEM_FACE_WIDTH, EmblemFace } from './EmblemFace';
import { getItemName, listTrays, type LogicGridGivens } from './givens';

/** A seventh tile would leave no room for the names. */
const MAX_SLOTS_PER_ROW = 6;

function Controls(controls: ControlsProps<LogicGridGivens>): ReactElement {
  const { getText } = usePuzzleText(controls.typeId);
  const getTileLabel = useCallback((item: number) => getText(getItemName(item).key), [getText]);
  const renderFace = useCallback(
    (item: number) => <EmblemFace item={item} name={getTileLabel(item)} />,
    [getTileLabel],
  );
  return (
    <TileTray
      controls={controls}
      trays={listTrays(controls.givens)}
      slotsPerRow={getEvenRowLength(controls.values.length + 1, MAX_SLOTS_PER_ROW)}
      getTileLabel={getTileLabel}
      faceWidth={EMBLEM_FACE_WIDTH}
      renderFace={renderFace}
    />
  );
}

export const view: PuzzleView<LogicGridGivens> = { Board, Controls };
