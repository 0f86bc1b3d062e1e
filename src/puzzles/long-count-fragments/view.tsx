import { useCallback, type ReactElement, type ReactNode } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { FACE_CENTER, FACE_SIZE } from '../../boards/input/Key';
import { TileTray } from '../../boards/input/TileTray';
import { getEvenRowLength } from '../../boards/input/trayRows';
import { Numeral } from '../../boards/shapes/Numeral';
import { ReferenceStrip } from '../../boards/stela/ReferenceStrip';
import { splitDigitPair } from '../stela/dateParts';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import { getFragmentTray, toFragmentBoard, toFragmentInput } from './fragmentInput';
import type { FragmentsGivens } from './givens';

const MAX_FRAGMENTS_PER_ROW = 6;
const FRAGMENT_FACE_WIDTH = 50;

function renderFragmentFace(fragment: number): ReactNode {
  return splitDigitPair(fragment).map((digit, side) => (
    <Numeral
      key={side}
      x={FACE_SIZE * (0.23 + 0.54 * side)}
      y={FACE_CENTER.y}
      size={33}
      value={digit}
      isEntry
    />
  ));
}

function Controls(controls: ControlsProps<FragmentsGivens>): ReactElement {
  const { getText } = usePuzzleText(controls.typeId);
  const tray = getFragmentTray(controls.givens);
  // A fragment is wider than a numeral, so the tiles and the pencil spread over the whole tray.
  const slotsPerRow = getEvenRowLength(tray.values.length + 1, MAX_FRAGMENTS_PER_ROW);

  const getTileLabel = useCallback(
    (fragment: number) => {
      const [first, second] = splitDigitPair(fragment);
      return getText('labels.fragment', { first, second });
    },
    [getText],
  );

  return (
    <TileTray
      controls={{ ...toFragmentBoard(controls, tray), input: toFragmentInput(controls.input) }}
      trays={[tray]}
      slotsPerRow={slotsPerRow}
      faceWidth={FRAGMENT_FACE_WIDTH}
      getTileLabel={getTileLabel}
      renderFace={renderFragmentFace}
    />
  );
}

export const view: PuzzleView<FragmentsGivens> = { Board, Controls, Reference: ReferenceStrip };
