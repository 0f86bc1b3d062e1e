import { memo, type ReactElement } from 'react';

import { ArtShape } from '../../art/ArtShape';
import { daySigns } from '../../art/daySigns';
import { getDaySignName } from '../../calendar/tzolkin';
import { boardColors } from '../../theme';
import { BoardText } from './BoardText';

interface DaySignProps {
  readonly signIndex: number;
  /** The centre. */
  readonly x: number;
  readonly y: number;
  /** The side of the square that the sign and its name fill. */
  readonly size: number;
  readonly isEntry?: boolean;
  readonly color?: string;
}

/** A day sign above its name. */
export const DaySign = memo(function DaySign({
  signIndex,
  x,
  y,
  size,
  isEntry = false,
  color = isEntry ? boardColors.entry : boardColors.given,
}: DaySignProps): ReactElement {
  return (
    <>
      <ArtShape
        art={daySigns[signIndex]}
        x={x}
        y={y - size * 0.12}
        size={size * 0.6}
        color={color}
      />
      <BoardText
        x={x}
        y={y + size * 0.33}
        size={Math.min(14, size * 0.245)}
        color={color}
        font={isEntry ? 'sansBoldItalic' : 'sansBold'}
      >
        {getDaySignName(signIndex)}
      </BoardText>
    </>
  );
});
