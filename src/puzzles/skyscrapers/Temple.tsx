import type { ReactElement } from 'react';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { BoardText } from '../../boards/shapes/BoardText';

const { temple1, temple2, temple3, temple4, temple5, temple6 } = boardPieces;

export const TEMPLE_ART = [temple1, temple2, temple3, temple4, temple5, temple6];

interface TempleProps {
  readonly height: number;
  /** The centre and the side of the square that it fills. */
  readonly x: number;
  readonly y: number;
  readonly size: number;
  readonly color: string;
  readonly isEntry?: boolean;
}

/** A stepped temple with its height in the corner. */
export function Temple({ height, x, y, size, color, isEntry }: TempleProps): ReactElement {
  return (
    <>
      <ArtShape
        art={TEMPLE_ART[height - 1]}
        x={x + size * 0.05}
        y={y}
        size={size * 0.78}
        color={color}
      />
      <BoardText
        x={x - size * 0.3}
        y={y - size * 0.27}
        size={Math.max(18, size * 0.34)}
        color={color}
        font={isEntry ? 'sansBoldItalic' : 'sansBold'}
      >
        {height}
      </BoardText>
    </>
  );
}
