import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ArtShape } from '../art/ArtShape';
import { daySigns } from '../art/daySigns';
import { createCenteredFrame, getFramePath, type Point } from '../boards/geometry';
import { DIRECTION_COLORS } from '../boards/shapes/directionColors';
import { getBearerSignIndex } from './bearers';

interface BearerBadgeProps extends Point {
  readonly bearer: number;
  readonly size: number;
}

/** A bearer's sign on the colour of its direction. */
export function BearerBadge({ x, y, bearer, size }: BearerBadgeProps): ReactElement {
  const { fill, sign } = DIRECTION_COLORS[bearer];
  const frame = { ...createCenteredFrame({ x, y }, size), radius: size * 0.3 };
  return (
    <>
      <Path d={getFramePath(frame)} fill={fill} />
      <ArtShape
        art={daySigns[getBearerSignIndex(bearer)]}
        x={x}
        y={y}
        size={size * 0.8}
        color={sign}
      />
    </>
  );
}
