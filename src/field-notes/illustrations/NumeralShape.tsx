import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { periodSigns } from '../../art/periodSigns';
import { getStrokesHeight, getStrokesPath } from '../../boards/shapes/numeralStrokes';

interface NumeralShapeProps {
  /** From 0 to 19. */
  value: number;
  /** The centre, in the coordinates of the enclosing `Svg`. */
  x: number;
  y: number;
  /** The length of a bar. */
  size: number;
  color: string;
  /** Stands the bars on end with the dots to their left, as carved beside a sign. */
  isUpright?: boolean;
}

/** A numeral for illustrations. Unlike a board's `Numeral`, it never has an Arabic digit. */
export function NumeralShape({
  value,
  x,
  y,
  size,
  color,
  isUpright = false,
}: NumeralShapeProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) rotate(${isUpright ? -90 : 0})`}>
      {value === 0 ? (
        <ArtShape art={periodSigns.zeroShell} x={0} y={0} size={size} color={color} />
      ) : (
        <Path d={getStrokesPath(value, 0, -getStrokesHeight(value, size) / 2, size)} fill={color} />
      )}
    </G>
  );
}
