import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import {
  getDistance,
  getFramePath,
  getPolylinePath,
  insetFrame,
  type Frame,
  type Point,
} from '../../boards/geometry';
import { createRange } from '../../engine/arrays';
import { boardColors } from '../../theme';
import { MAT_BORDER } from './layout';

const SHADOW_COLOR = '#7C3B25';
const THREAD_COLOR = '#F6E3BE';
const ACCENT_COLOR = '#E3A94B';
const ZIGZAG_PITCH = 7;
const ZIGZAG_AMPLITUDE = 2.6;
const CORNER_CLEARANCE = 9;
const FRINGE_PITCH = 5;

/** Returns a zigzag between two points on a horizontal or a vertical line. */
function getZigzagPath(from: Point, to: Point): string {
  const length = getDistance(from, to);
  const direction = { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
  const span = length - 2 * CORNER_CLEARANCE;
  const segmentCount = 2 * Math.round(span / ZIGZAG_PITCH / 2);
  return getPolylinePath(
    createRange(segmentCount + 1).map((index) => {
      const along = CORNER_CLEARANCE + (span * index) / segmentCount;
      const across = index % 2 === 0 ? ZIGZAG_AMPLITUDE : -ZIGZAG_AMPLITUDE;
      return {
        x: from.x + direction.x * along - direction.y * across,
        y: from.y + direction.y * along + direction.x * across,
      };
    }),
  );
}

function getFringePath({ x, y, width, height }: Frame): string {
  return createRange(Math.floor((width - 16) / FRINGE_PITCH) + 1)
    .map((index) => `M${x + 9 + index * FRINGE_PITCH} ${y - 4}v${height + 10}`)
    .join('');
}

/** The woven cloth on which the counters lie. */
export const Mat = memo(function Mat({ frame }: { readonly frame: Frame }): ReactElement {
  const { x, y, width, height } = insetFrame(frame, MAT_BORDER / 2);
  const corners = [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
  return (
    <>
      <Path
        d={getFringePath(frame)}
        stroke={boardColors.clay}
        strokeOpacity={0.7}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
      <Path d={getFramePath({ ...frame, y: frame.y + 2 })} fill={SHADOW_COLOR} />
      <Path d={getFramePath(frame)} fill={boardColors.clay} />
      <Path
        d={corners.map((corner, index) => getZigzagPath(corner, corners[(index + 1) % 4])).join('')}
        fill="none"
        stroke={THREAD_COLOR}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
      <Path
        d={corners.map((corner) => `M${corner.x} ${corner.y - 4}l4 4-4 4-4-4Z`).join('')}
        fill={ACCENT_COLOR}
      />
    </>
  );
});
