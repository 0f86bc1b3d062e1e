import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { getDistance, getPolylinePath, type Point } from '../../boards/geometry';
import { createRange } from '../../engine/arrays';
import { boardColors } from '../../theme';

const STRIDE = 10;
const TRACK_HALF_WIDTH = 2.6;
const TRAIL_WIDTH = 12;

export type Link = readonly [from: Point, to: Point];

function getPrintPaths([from, to]: Link): { soles: string; toes: string } {
  const length = getDistance(from, to);
  const dx = (to.x - from.x) / length;
  const dy = (to.y - from.y) / length;
  const prints = createRange(Math.floor(length / STRIDE)).map((index) => {
    const side = index % 2 === 0 ? TRACK_HALF_WIDTH : -TRACK_HALF_WIDTH;
    const getPoint = (offset: number): Point => ({
      x: from.x + dx * (index * STRIDE + offset) - dy * side,
      y: from.y + dy * (index * STRIDE + offset) + dx * side,
    });
    return {
      sole: getPolylinePath([getPoint(0), getPoint(3.6)]),
      toe: getPolylinePath([getPoint(7), getPoint(7.1)]),
    };
  });
  return {
    soles: prints.map(({ sole }) => sole).join(''),
    toes: prints.map(({ toe }) => toe).join(''),
  };
}

interface FootprintsProps {
  readonly links: readonly Link[];
  readonly opacity: number;
}

/** A trail of footprints along each link. */
export function Footprints({ links, opacity }: FootprintsProps): ReactElement | null {
  if (links.length === 0) return null;
  const paths = links.map(getPrintPaths);
  return (
    <G strokeOpacity={opacity} strokeLinecap="round">
      <Path
        d={links.map(getPolylinePath).join('')}
        stroke={boardColors.entry}
        strokeWidth={TRAIL_WIDTH}
      />
      <Path
        d={paths.map(({ soles }) => soles).join('')}
        stroke={boardColors.tile}
        strokeWidth={3}
      />
      <Path
        d={paths.map(({ toes }) => toes).join('')}
        stroke={boardColors.tile}
        strokeWidth={2.1}
      />
    </G>
  );
}
