import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { type Art, DEFAULT_VIEW_BOX } from './art';
import { ArtPaths } from './ArtPaths';

interface ArtShapeProps {
  art: Art;
  /** Centre, in the coordinates of the enclosing `Svg`. */
  x: number;
  y: number;
  /** Width. The height follows the aspect ratio of `art` unless `height` stretches it. */
  size: number;
  height?: number;
  color?: string;
  opacity?: number;
  /** Degrees clockwise around the centre. */
  rotation?: number;
}

/** Draws `art` inside an `Svg`. */
export function ArtShape({
  art,
  x,
  y,
  size,
  height,
  color,
  opacity,
  rotation = 0,
}: ArtShapeProps): ReactElement {
  const [left, top, artWidth, artHeight] = art.viewBox ?? DEFAULT_VIEW_BOX;
  const scaleX = size / artWidth;
  const scaleY = height === undefined ? scaleX : height / artHeight;
  const transform =
    `translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scaleY}) ` +
    `translate(${-left - artWidth / 2} ${-top - artHeight / 2})`;
  return (
    <G transform={transform} fillOpacity={opacity} strokeOpacity={opacity}>
      <ArtPaths art={art} color={color} />
    </G>
  );
}
