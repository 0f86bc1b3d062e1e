import { memo, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';
import { getFramePath, getFramesPath } from '../../boards/geometry';
import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { boardColors } from '../../theme';
import { BASE_HEIGHT, type SuccessorLayout } from './layout';

const MOONLIGHT = '#F6EDCF';
const SILHOUETTE = '#0E1630';
const MAX_SKYLINE_HEIGHT = 78;

/** The horizontal centre and the relative size of each silhouette. */
const SKYLINE = [
  { art: boardPieces.tree, x: 30, scale: 0.5 },
  { art: boardPieces.temple4, x: 72, scale: 0.85 },
  { art: boardPieces.tree, x: 118, scale: 0.42 },
  { art: boardPieces.temple6, x: 183, scale: 1 },
  { art: boardPieces.tree, x: 240, scale: 0.48 },
  { art: boardPieces.temple2, x: 282, scale: 0.75 },
  { art: boardPieces.tree, x: 334, scale: 0.45 },
];

function getStarsPath(width: number, skyHeight: number): string {
  const random = createRandom(9);
  return createRange(Math.round(skyHeight / 3))
    .map(() => {
      const radius = random.pickItem([1.4, 1.8, 2.2, 3.6]);
      const x = random.getInteger(14, width - 14);
      const y = random.getInteger(8, skyHeight * 0.7);
      const tips = [`${x + radius} ${y}`, `${x} ${y + radius}`, `${x - radius} ${y}`];
      const top = `${x} ${y - radius}`;
      return `M${top}${[...tips, top].map((tip) => `Q${x} ${y} ${tip}`).join('')}Z`;
    })
    .join('');
}

function Sky({ width, height }: { readonly width: number; readonly height: number }): ReactElement {
  const moon = { cx: width - 54, cy: height * 0.36 };
  const moonRadius = 5 + height * 0.09;
  const skylineHeight = Math.min(MAX_SKYLINE_HEIGHT, height * 0.9);
  return (
    <>
      <Path d={getStarsPath(width, height)} fill={MOONLIGHT} fillOpacity={0.85} />
      <Circle {...moon} r={moonRadius * 1.6} fill={MOONLIGHT} fillOpacity={0.12} />
      <Circle {...moon} r={moonRadius} fill={MOONLIGHT} />
      {SKYLINE.map(({ art, x, scale }) => (
        <ArtShape
          key={x}
          art={art}
          x={x}
          y={height - skylineHeight * scale * 0.42}
          size={skylineHeight * scale}
          color={SILHOUETTE}
        />
      ))}
    </>
  );
}

/** The limestone courts under a night sky. */
export const NightCourts = memo(function NightCourts({
  layout: { width, height, skyHeight, courtFrames },
}: {
  readonly layout: SuccessorLayout;
}): ReactElement {
  const gradientId = `${useSvgIdPrefix()}night`;
  const face = { x: 0, y: 0, width, height: height - BASE_HEIGHT, radius: 16 };
  const horizon = skyHeight / face.height;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor="#1B2550" />
          <Stop offset={horizon} stopColor="#5868A6" />
          <Stop offset={horizon + 0.01} stopColor="#1C2748" />
          <Stop offset={1} stopColor="#2A3866" />
        </LinearGradient>
      </Defs>
      <Path d={getFramePath({ ...face, y: BASE_HEIGHT })} fill={SILHOUETTE} />
      <Path d={getFramePath(face)} fill={`url(#${gradientId})`} />
      {skyHeight > 0 && <Sky width={width} height={skyHeight} />}
      <Path d={getFramesPath(courtFrames)} fill={boardColors.base} transform="translate(0 1.5)" />
      <Path d={getFramesPath(courtFrames)} fill={boardColors.board} />
    </>
  );
});
