import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getCenter, getFramePath, type Frame } from '../../boards/geometry';
import { COMPLETED_CLUE_OPACITY } from '../../boards/shapes/markPaths';
import { Numeral } from '../../boards/shapes/Numeral';
import { boardColors } from '../../theme';
import { BLANK_PILLAR } from './givens';

const RELIEF_HEIGHT = 3;

/** A square spiral, carved on a pillar that has no numeral. */
function getSpiralPath(frame: Frame): string {
  const { x, y } = getCenter(frame);
  const unit = frame.width / 7;
  return (
    `M${x - 2 * unit} ${y + 2 * unit}v${-4 * unit}h${4 * unit}v${4 * unit}` +
    `h${-2.7 * unit}v${-2.7 * unit}h${1.4 * unit}v${1.4 * unit}`
  );
}

interface PillarProps {
  readonly frame: Frame;
  readonly symbol: string;
  readonly isCompleted: boolean;
}

export const Pillar = memo(function Pillar({
  frame,
  symbol,
  isCompleted,
}: PillarProps): ReactElement {
  const top = { ...frame, height: frame.height - RELIEF_HEIGHT };
  const isBlank = symbol === BLANK_PILLAR;
  return (
    <>
      <Path
        d={getFramePath(frame)}
        fill={boardColors.base}
        stroke={boardColors.given}
        strokeWidth={1.2}
      />
      <Path d={getFramePath(top)} fill={isBlank ? boardColors.recess : boardColors.tile} />
      {isBlank ? (
        <Path d={getSpiralPath(top)} fill="none" stroke={boardColors.edge} strokeWidth={1.8} />
      ) : (
        <Numeral
          {...getCenter(top)}
          size={frame.width}
          value={Number(symbol)}
          opacity={isCompleted ? COMPLETED_CLUE_OPACITY : 1}
        />
      )}
    </>
  );
});
