import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import {
  createCircleFrame,
  getFramePath,
  getFramesPath,
  insetFrame,
  type Point,
} from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { Tablet } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { boardColors } from '../../theme';
import { LONG_MONTH, SHORT_MONTH } from './givens';
import { SKY_HEIGHT, type TakuzuLayout } from './layout';
import { MOONLIGHT_COLOR, NIGHT_COLOR } from './moonArt';

const STAR_COUNT = 46;
const SKY_INSET = 7;
const PHASE_COUNT = 7;
const BAND_SIGN_PITCH = 18;

/** `phase` runs from 0 (new) through 0.5 (full) to 1. */
function getLitPath({ x, y }: Point, radius: number, phase: number): string {
  const terminator = Math.cos(2 * Math.PI * phase);
  const isWaxing = phase <= 0.5;
  const terminatorSweep = Number(isWaxing === terminator < 0);
  return (
    `M${x} ${y - radius}A${radius} ${radius} 0 0 ${Number(isWaxing)} ${x} ${y + radius}` +
    `A${Math.abs(terminator * radius).toFixed(2)} ${radius} 0 0 ${terminatorSweep} ${x} ${y - radius}Z`
  );
}

function getStarsPath(width: number): string {
  const random = createRandom(7);
  return createRange(STAR_COUNT)
    .map(() => `M${random.getInteger(18, width - 18)} ${random.getInteger(13, SKY_HEIGHT - 5)}h0.1`)
    .join('');
}

/** Returns a strip of alternating crossed bands and discs from `startX`. */
function getSkyBandPath(startX: number, y: number, signCount: number): string {
  const signs = createRange(signCount).map((index) => {
    const x = startX + (index + 0.5) * BAND_SIGN_PITCH;
    const sign =
      index % 2 === 0
        ? `M${x - 4} ${y - 3}l8 6m0-6l-8 6`
        : getFramePath(createCircleFrame({ x, y }, 3));
    return `${sign}M${x - BAND_SIGN_PITCH / 2} ${y - 6}h${BAND_SIGN_PITCH}v12h${-BAND_SIGN_PITCH}Z`;
  });
  return signs.join('');
}

/** A codex page: the moon's phases in a night sky, red rules, and the day total of a line. */
export const Almanac = memo(function Almanac({
  layout,
}: {
  readonly layout: TakuzuLayout;
}): ReactElement {
  const { width, height, gridFrame, side } = layout;
  const sky = {
    x: SKY_INSET,
    y: SKY_INSET,
    width: width - 2 * SKY_INSET,
    height: SKY_HEIGHT - SKY_INSET,
    radius: 16,
  };
  const moons = createRange(PHASE_COUNT).map((index) => {
    const offset = index - (PHASE_COUNT - 1) / 2;
    return {
      center: { x: width / 2 + offset * 46, y: 30 + offset * offset * 0.9 },
      radius: 16 - 2 * Math.abs(offset),
      phase: (index + 1) / (PHASE_COUNT + 1),
    };
  });
  const half = side / 2;
  const footerY = gridFrame.y + gridFrame.height + 17;
  const bandsPath = [gridFrame.x + 4, width - gridFrame.x - 4 - 4 * BAND_SIGN_PITCH]
    .map((startX) => getSkyBandPath(startX, footerY, 4))
    .join('');
  return (
    <>
      <Tablet width={width} height={height} />
      <Path d={getFramePath(sky)} fill={NIGHT_COLOR} />
      <Path
        d={getStarsPath(width)}
        stroke={MOONLIGHT_COLOR}
        strokeOpacity={0.7}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
      <Path
        d={getFramesPath(moons.map(({ center, radius }) => createCircleFrame(center, radius)))}
        fill="#3A4C7C"
      />
      <Path
        d={moons.map(({ center, radius, phase }) => getLitPath(center, radius, phase)).join('')}
        fill={MOONLIGHT_COLOR}
      />
      <Path
        d={getFramePath(insetFrame(gridFrame, -4))}
        fill="none"
        stroke={boardColors.clay}
        strokeWidth={3}
      />
      <Path d={bandsPath} fill="none" stroke={boardColors.clay} strokeWidth={1.2} />
      <BoardText x={width / 2} y={footerY} size={15} color={boardColors.pencil}>
        {`${half} × ${SHORT_MONTH} + ${half} × ${LONG_MONTH} = ${half * (SHORT_MONTH + LONG_MONTH)}`}
      </BoardText>
    </>
  );
});
