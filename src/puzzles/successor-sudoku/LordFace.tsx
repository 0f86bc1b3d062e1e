import type { ReactElement } from 'react';

import { ArtShape } from '../../art/ArtShape';
import { lords } from '../../art/lords';
import type { Frame } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';

interface LordFaceProps {
  readonly frame: Frame;
  readonly lord: number;
  readonly color: string;
  readonly isEntry?: boolean;
}

/** A Lord's emblem, with its number in the top left corner. */
export function LordFace({ frame, lord, color, isEntry }: LordFaceProps): ReactElement {
  const { x, y, width } = frame;
  return (
    <>
      <ArtShape
        art={lords[lord - 1]}
        x={x + width * 0.6}
        y={y + width * 0.59}
        size={width * 0.62}
        color={color}
      />
      <BoardText
        x={x + width * 0.2}
        y={y + width * 0.23}
        size={Math.max(17, width * 0.38)}
        color={color}
        font={isEntry ? 'sansBoldItalic' : 'sansBold'}
      >
        {lord}
      </BoardText>
    </>
  );
}
