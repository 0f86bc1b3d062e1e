import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import {
  BOARD_WIDTH,
  createCircleFrame,
  getFramesPath,
  getPointOnCircle,
  getPolylinePath,
} from '../../boards/geometry';
import { Tablet, TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { boardColors } from '../../theme';
import { SLOTS } from './givens';
import { CENTER, SLOT_DEGREES } from './layout';

const NOTCH_RADIUS = 164;
const LOBE_RADIUS = 48;
const BASIN_RADIUS = 92;
const ROSETTE_RADIUS = 68;
const HEART_RADIUS = 20;
const CARVING_HIGHLIGHT = '#F4ECD8';
const PAINT_COLORS = { band: '#A9CFC2', petals: '#C4DDCF', heart: '#E6C377' };

function formatPolar(radius: number, slot: number): string {
  const { x, y } = getPointOnCircle(CENTER, radius, slot * SLOT_DEGREES);
  return `${x} ${y}`;
}

function getOutlinePath(): string {
  const lobes = SLOTS.map(
    (slot) => `A${LOBE_RADIUS} ${LOBE_RADIUS} 0 0 1 ${formatPolar(NOTCH_RADIUS, slot + 1)}`,
  );
  return `M${formatPolar(NOTCH_RADIUS, 0)}${lobes.join('')}Z`;
}

function getStepBandPath(): string {
  const stepRadii = [73, 78, 83, 78];
  const stepDegrees = SLOT_DEGREES / stepRadii.length;
  const points = createRange(SLOTS.length * stepRadii.length).flatMap((step) =>
    [step, step + 1].map((edge) =>
      getPointOnCircle(CENTER, stepRadii[step % stepRadii.length], (edge - 0.5) * stepDegrees),
    ),
  );
  return `${getPolylinePath(points)}Z`;
}

function getPetalsPath(): string {
  return SLOTS.map(
    (slot) =>
      `M${formatPolar(22, slot - 0.42)}C${formatPolar(70, slot - 0.62)} ${formatPolar(70, slot + 0.62)} ${formatPolar(22, slot + 0.42)}` +
      `M${formatPolar(30, slot)}L${formatPolar(47, slot)}`,
  ).join('');
}

function getRosettePath(): string {
  const beads = SLOTS.map((slot) =>
    createCircleFrame(getPointOnCircle(CENTER, 62, (slot + 0.5) * SLOT_DEGREES), 2.2),
  );
  const rings = [ROSETTE_RADIUS, HEART_RADIUS, 12].map((radius) =>
    createCircleFrame(CENTER, radius),
  );
  return getPetalsPath() + getFramesPath([...beads, ...rings]);
}

/** A round altar with thirteen lobes and a carved, painted rosette. */
export const Altar = memo(function Altar(): ReactElement {
  const outline = getOutlinePath();
  const carving = getStepBandPath() + getRosettePath();
  const center = { cx: CENTER.x, cy: CENTER.y };
  return (
    <>
      <Tablet width={BOARD_WIDTH} height={BOARD_WIDTH + TABLET_BASE_HEIGHT} outline={outline} />
      <Path d={outline} fill="none" stroke={boardColors.edge} strokeOpacity={0.7} />
      <Circle
        {...center}
        r={BASIN_RADIUS}
        fill={boardColors.recess}
        stroke={boardColors.line}
        strokeWidth={1.5}
      />
      <Path d={getStepBandPath()} fill={PAINT_COLORS.band} />
      <Circle {...center} r={ROSETTE_RADIUS} fill={boardColors.board} />
      <Path d={getPetalsPath()} fill={PAINT_COLORS.petals} />
      <Circle {...center} r={HEART_RADIUS} fill={PAINT_COLORS.heart} />
      <G fill="none" strokeWidth={1.4} strokeLinejoin="round">
        <Path
          d={carving}
          stroke={CARVING_HIGHLIGHT}
          strokeOpacity={0.8}
          transform="translate(0 1.2)"
        />
        <Path d={carving} stroke={boardColors.line} />
      </G>
    </>
  );
});
