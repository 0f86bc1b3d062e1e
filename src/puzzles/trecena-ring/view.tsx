import type { ReactElement } from 'react';

import type { ControlsProps, PuzzleView, ReferenceProps } from '../../boards/boardProps';
import { Keypad } from '../../boards/input/Keypad';
import { RichText } from '../../components/RichText';
import { EMPTY } from '../../engine/model';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import { NUMBERS, type RingGivens } from './givens';
import { HintDiagram } from './HintDiagram';

function Controls(controls: ControlsProps<RingGivens>): ReactElement {
  return <Keypad controls={controls} values={NUMBERS} copyCount={1} />;
}

/** Recalls the wrap-around rule while slots are empty and no hint is open. */
function Reference({
  typeId,
  values,
  highlights,
}: ReferenceProps<RingGivens>): ReactElement | null {
  const { getText } = usePuzzleText(typeId);
  if (!values.includes(EMPTY) || highlights.regionCells) return null;
  return (
    <RichText variant="caption" color="textMuted" align="center">
      {getText('board.wrapNote')}
    </RichText>
  );
}

export const view: PuzzleView<RingGivens> = { Board, Controls, Reference, HintDiagram };
