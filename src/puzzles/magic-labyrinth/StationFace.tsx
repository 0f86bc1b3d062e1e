import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { BoardText } from '../../boards/shapes/BoardText';
import { getCrossPath } from '../../boards/shapes/markPaths';
import { GAP } from './givens';
import { stationSigns } from './stationSigns';

const MIN_DIGIT_SIZE = 15;

interface StationFaceProps {
  readonly value: number;
  readonly x: number;
  readonly y: number;
  readonly size: number;
  readonly color: string;
  readonly signColor?: string;
  readonly isEntry?: boolean;
}

/** A station's sign and its number, or the cross of a gap. */
export function StationFace({
  value,
  x,
  y,
  size,
  color,
  signColor = color,
  isEntry,
}: StationFaceProps): ReactElement {
  if (value === GAP) {
    return (
      <Path
        d={getCrossPath({ x, y }, size * 0.3)}
        stroke={color}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    );
  }
  return (
    <>
      <ArtShape
        art={stationSigns[value - 1]}
        x={x}
        y={y - size * 0.16}
        size={size * 0.56}
        color={signColor}
      />
      <BoardText
        x={x}
        y={y + size * 0.29}
        size={Math.max(MIN_DIGIT_SIZE, size * 0.36)}
        color={color}
        font={isEntry ? 'sansBoldItalic' : 'sansBold'}
      >
        {value}
      </BoardText>
    </>
  );
}
