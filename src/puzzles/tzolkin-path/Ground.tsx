import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getFramesPath, type Point } from '../../boards/geometry';
import { getSteppedFretPath } from '../../boards/shapes/fretPaths';
import { Tablet, TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { createRandom } from '../../engine/random';
import { boardColors } from '../../theme';
import { FRIEZE_HEIGHT, type PathLayout } from './layout';

const FRET_HEIGHT = 7.5;
const FRET_MARGIN = 22;
const GRASS_COLOR = '#7F9B6C';
const RECESS_SHADOW = '#C6B58D';

function getGrassPath({ x, y }: Point): string {
  return `M${x} ${y}q-1-5-5-7m5 7q-.6-6 .6-10m-.6 10q2-4 6-6M${x + 8} ${y}l1.4-3.4`;
}

function getPebblesPath({ x, y }: Point): string {
  return `M${x} ${y}h1.6m5 3h.2m-9 2h.2`;
}

/** The slab, its friezes and the open ground of every square. */
export const Ground = memo(function Ground({
  layout,
}: {
  readonly layout: PathLayout;
}): ReactElement {
  const { width, height, squareFrames, centers, pitch } = layout;
  const random = createRandom(centers.length);
  const scatterPoints = (share: number): Point[] =>
    centers
      .filter(() => random.getBoolean(share))
      .map(({ x, y }) => ({
        x: x + (random.getInteger(-20, 12) * pitch) / 100,
        y: y + (random.getInteger(-12, 24) * pitch) / 100,
      }));
  // The parity hint refers to these two colours.
  const size = Math.sqrt(squareFrames.length);
  const tintedFrames = squareFrames.filter(
    (_, square) => (Math.floor(square / size) + (square % size)) % 2 === 0,
  );
  const friezesPath = [FRIEZE_HEIGHT / 2 + 2, height - TABLET_BASE_HEIGHT - FRIEZE_HEIGHT / 2 - 2]
    .map((y) =>
      getSteppedFretPath({
        x: FRET_MARGIN,
        y: y - FRET_HEIGHT / 2,
        width: width - 2 * FRET_MARGIN,
        height: FRET_HEIGHT,
      }),
    )
    .join('');
  return (
    <>
      <Tablet width={width} height={height} />
      <Path
        d={friezesPath}
        fill="none"
        stroke={boardColors.clay}
        strokeOpacity={0.75}
        strokeWidth={1.3}
      />
      <Path d={getFramesPath(squareFrames)} fill={RECESS_SHADOW} />
      <Path
        d={getFramesPath(
          squareFrames.map((frame) => ({ ...frame, y: frame.y + 2, height: frame.height - 2 })),
        )}
        fill={boardColors.recess}
      />
      <Path d={getFramesPath(tintedFrames)} fill={GRASS_COLOR} fillOpacity={0.2} />
      <Path
        d={scatterPoints(0.45).map(getPebblesPath).join('')}
        stroke={boardColors.line}
        strokeOpacity={0.6}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
      <Path
        d={scatterPoints(0.6).map(getGrassPath).join('')}
        fill="none"
        stroke={GRASS_COLOR}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
    </>
  );
});
