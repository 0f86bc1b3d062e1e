import type { ReactElement } from 'react';

import type { ControlsProps, PuzzleView, ReferenceProps } from '../../boards/boardProps';
import { Keypad } from '../../boards/input/Keypad';
import { useScrollingKeys } from '../../boards/input/ScrollingKeyRow';
import { getScaledTextStyle, useReferenceScale } from '../../boards/useBoardScreen';
import { RichText } from '../../components/RichText';
import { EMPTY } from '../../engine/model';
import { useIsCompact } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import { NUMBERS, type RingGivens } from './givens';
import { HintDiagram } from './HintDiagram';

/** The note takes its height from the ring, so it grows less than other text. */
const MAX_FONT_SCALE = 1.4;
const MAX_COMPACT_FONT_SCALE = 1.1;

function Controls(controls: ControlsProps<RingGivens>): ReactElement {
  const renderKeys = useScrollingKeys(controls.highlights);
  return <Keypad {...{ controls, renderKeys }} values={NUMBERS} copyCount={1} />;
}

/** Recalls the wrap-around rule while slots are empty and no hint is open. */
function Reference({
  typeId,
  values,
  highlights,
}: ReferenceProps<RingGivens>): ReactElement | null {
  const { getText } = usePuzzleText(typeId);
  const isCompact = useIsCompact();
  const scale = useReferenceScale();
  const variant = isCompact ? 'small' : 'caption';
  if (!values.includes(EMPTY) || highlights.regionCells) return null;
  return (
    <RichText
      variant={variant}
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={getScaledTextStyle(variant, scale)}
    >
      {getText('board.wrapNote')}
    </RichText>
  );
}

export const view: PuzzleView<RingGivens> = { Board, Controls, Reference, HintDiagram };
