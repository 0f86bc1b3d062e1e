import { memo, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';
import { BOARD_WIDTH, getFramePath } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { radii } from '../../theme';
import { getIndexLetter } from '../indexLetter';
import { LABEL_MARGIN, SKY_HEIGHT, type SignpostLayout } from './layout';

export const NIGHT_COLORS = {
  zenith: '#161C42',
  horizon: '#4A5A9C',
  silhouette: '#121735',
  starlight: '#F7EFCF',
  torchlight: '#F2B45C',
  court: '#BCC5D9',
  courtShade: '#9FABC6',
  joint: '#8794B5',
  base: '#4F5A80',
  label: '#262E55',
};

const STAR_COUNT = 46;
const MOON = { x: 300, y: 19 };
const COURSE_HEIGHT = 22;
const PAVER_WIDTH = 41;
const TEMPLES = [
  { x: 62, tierCount: 5 },
  { x: 158, tierCount: 3 },
  { x: 232, tierCount: 4 },
  { x: 338, tierCount: 2 },
];
const TIER_SIZE = 5.5;

function getTempleTop(tierCount: number): number {
  return SKY_HEIGHT - tierCount * TIER_SIZE;
}

function getSkylinePath(): string {
  const canopy = createRange(26).map((index) => `a7.04 ${4 + ((index * 7) % 5)} 0 0 1 14.07 0`);
  const temples = TEMPLES.map(({ x, tierCount }) => {
    const ascent = `l1.5 ${-TIER_SIZE}h4`.repeat(tierCount);
    const descent = `h4l1.5 ${TIER_SIZE}`.repeat(tierCount);
    return `M${x - 8 - tierCount * TIER_SIZE} ${SKY_HEIGHT}${ascent}v-8h3l1-6h8l1 6h3v8${descent}Z`;
  });
  return `M0 ${SKY_HEIGHT}v-2${canopy.join('')}v2Z${temples.join('')}`;
}

function getStarsPath(): string {
  const random = createRandom(9);
  return createRange(STAR_COUNT)
    .map(
      () =>
        `M${random.getInteger(14, BOARD_WIDTH - 14)} ${random.getInteger(6, SKY_HEIGHT - 14)}h.1`,
    )
    .join('');
}

function getSparklesPath(): string {
  return [
    [24, 17],
    [112, 14],
    [196, 12],
    [268, 30],
  ]
    .map(
      ([x, y]) => `M${x} ${y - 4.5}q.6 3.9 4.5 4.5q-3.9.6-4.5 4.5q-.6-3.9-4.5-4.5q3.9-.6 4.5-4.5Z`,
    )
    .join('');
}

function getPavingPath(bottom: number): string {
  return createRange(Math.floor((bottom - SKY_HEIGHT) / COURSE_HEIGHT) - 1, 1)
    .map((course) => {
      const y = SKY_HEIGHT + course * COURSE_HEIGHT;
      const joints = createRange(8, 1).map(
        (index) => `M${(index - (course % 2) / 2 + 0.2) * PAVER_WIDTH} ${y}v${COURSE_HEIGHT}`,
      );
      return `M${LABEL_MARGIN} ${y}H${BOARD_WIDTH - 8}${joints.join('')}`;
    })
    .join('');
}

/** A moonlit court under temples and stars, with its column letters and row numbers. */
export const NightCourt = memo(function NightCourt({
  layout,
}: {
  readonly layout: SignpostLayout;
}): ReactElement {
  const idPrefix = useSvgIdPrefix();
  const { width, size, centers } = layout;
  const bottom = layout.height - TABLET_BASE_HEIGHT;
  const radius = radii.xl;
  const face = getFramePath({ x: 0, y: 0, width, height: bottom, radius });
  const sky = `M0 ${SKY_HEIGHT}V${radius}A${radius} ${radius} 0 0 1 ${radius} 0H${width - radius}A${radius} ${radius} 0 0 1 ${width} ${radius}V${SKY_HEIGHT}Z`;
  return (
    <>
      <Defs>
        <LinearGradient id={`${idPrefix}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={NIGHT_COLORS.zenith} />
          <Stop offset="1" stopColor={NIGHT_COLORS.horizon} />
        </LinearGradient>
        <LinearGradient id={`${idPrefix}court`} x1="1" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={NIGHT_COLORS.court} />
          <Stop offset="1" stopColor={NIGHT_COLORS.courtShade} />
        </LinearGradient>
      </Defs>
      <Path d={face} fill={NIGHT_COLORS.base} transform={`translate(0 ${TABLET_BASE_HEIGHT})`} />
      <Path d={face} fill={`url(#${idPrefix}court)`} />
      <Path d={getPavingPath(bottom)} stroke={NIGHT_COLORS.joint} strokeOpacity={0.35} />
      <Path d={sky} fill={`url(#${idPrefix}sky)`} />
      <Path
        d={getStarsPath()}
        stroke={NIGHT_COLORS.starlight}
        strokeOpacity={0.75}
        strokeWidth={1.3}
        strokeLinecap="round"
      />
      <Circle cx={MOON.x} cy={MOON.y} r={16} fill={NIGHT_COLORS.starlight} fillOpacity={0.1} />
      <Path
        d={`${getSparklesPath()}M${MOON.x + 2} ${MOON.y - 10}a10 10 0 1 0 7 15a9 9 0 0 1-7-15Z`}
        fill={NIGHT_COLORS.starlight}
      />
      <Path d={getSkylinePath()} fill={NIGHT_COLORS.silhouette} />
      <Path
        d={TEMPLES.map(({ x, tierCount }) => `M${x} ${getTempleTop(tierCount)}v-5`).join('')}
        stroke={NIGHT_COLORS.torchlight}
        strokeWidth={3.4}
      />
      {createRange(size).flatMap((index) => [
        <BoardText
          key={`column${index}`}
          x={centers[index].x}
          y={SKY_HEIGHT + 9}
          size={14}
          color={NIGHT_COLORS.label}
        >
          {getIndexLetter(index)}
        </BoardText>,
        <BoardText
          key={`row${index}`}
          x={9}
          y={centers[index * size].y}
          size={14}
          color={NIGHT_COLORS.label}
        >
          {index + 1}
        </BoardText>,
      ])}
    </>
  );
});
