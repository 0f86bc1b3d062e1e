import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { createCircleFrame, getFramePath, getFramesPath, type Point } from '../../boards/geometry';
import type { LineCountLayout } from '../../boards/lineCountLayout';
import { Tablet } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { boardColors } from '../../theme';

export const HEADER_HEIGHT = 42;
export const FOOTER_HEIGHT = 16;

const TABLET_TOP = 20;

/** The centre of each cloud's base, and its scale. */
const BACK_CLOUDS = [
  { x: 122, y: 27, scale: 0.85 },
  { x: 248, y: 27, scale: 0.85 },
];
const FRONT_CLOUDS = [
  { x: 56, y: 33, scale: 0.95 },
  { x: 185, y: 33, scale: 1.05 },
  { x: 312, y: 33, scale: 0.95 },
];

const CLOUD_PATH =
  'M-38 0c-12 0-12-17 1-16c0-11 15-13 20-6c6-11 25-10 28 1c8-6 20-2 20 6c14-3 17 15 5 15Z';
const CLOUD_SCROLLS_PATH =
  'M-30-5h14c8 0 8-11 1-11c-5 0-5 6-1 6M28-5H8c-10 0-11-15-2-15c7 0 7 9 1 9';

function getRainPath(): string {
  return createRange(24)
    .map((index): Point => ({ x: 26 + index * 13.8, y: 36 + (index % 2) * 4 }))
    .map(({ x, y }) => `M${x} ${y}l-2 5`)
    .join('');
}

interface CloudProps extends Point {
  readonly scale: number;
  readonly fill: string;
}

function Cloud({ x, y, scale, fill }: CloudProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} stroke="#2C6F80" strokeLinecap="round">
      <Path d={CLOUD_PATH} fill={fill} strokeWidth={1.3} />
      <Path d={CLOUD_SCROLLS_PATH} fill="none" strokeWidth={1.5} />
    </G>
  );
}

/** The tablet under rain clouds, and the plastered floor of the basins. */
export const Scenery = memo(function Scenery({
  layout,
}: {
  readonly layout: LineCountLayout;
}): ReactElement {
  const { width, height, gridFrame } = layout;
  const pond = { x: 27, y: gridFrame.y - 24 };
  return (
    <>
      <G transform={`translate(0 ${TABLET_TOP})`}>
        <Tablet width={width} height={height - TABLET_TOP} />
      </G>
      <Path d={getRainPath()} stroke={boardColors.water} strokeWidth={1.7} strokeLinecap="round" />
      {BACK_CLOUDS.map((cloud) => (
        <Cloud key={cloud.x} {...cloud} fill="#8FC3CB" />
      ))}
      {FRONT_CLOUDS.map((cloud) => (
        <Cloud key={cloud.x} {...cloud} fill="#DDF1F0" />
      ))}
      <Path
        d={getFramesPath([createCircleFrame(pond, 15)])}
        fill={boardColors.water}
        stroke={boardColors.edge}
        strokeWidth={2.5}
      />
      <ArtShape art={boardPieces.waterLily} {...pond} size={21} />
      <Path d={getFramePath(gridFrame)} fill={boardColors.recess} />
    </>
  );
});
