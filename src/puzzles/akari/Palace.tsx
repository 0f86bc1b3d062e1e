import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import {
  BOARD_WIDTH,
  getCenter,
  getFramePath,
  getFramesPath,
  insetFrame,
  selectFrames,
  type Frame,
} from '../../boards/geometry';
import { getSteppedFretPath } from '../../boards/shapes/fretPaths';
import { Tablet } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { boardColors } from '../../theme';
import { FACE_HEIGHT, FLOOR_FRAME, type AkariLayout } from './layout';

const NIGHT_COLOR = '#1B1A22';
const FLAGSTONE_COLORS = ['#3B3A52', '#33324A'];
const FLOOR_CARVING_COLOR = '#4C4B69';
const VAULT_COUNT = 7;
const VAULT_PITCH = 46;
const PLINTH_TOP = FACE_HEIGHT - 10;

/** A roof comb over a sloping roof, upright walls and a wider plinth. */
const OUTLINE =
  `M0 ${FACE_HEIGHT}V${PLINTH_TOP}h4V54H0v-7h6L14 19h-4v-6h96V6h36V0h82v6h36v7h96v6h-4l8 28h6v7h-4` +
  `V${PLINTH_TOP}h4V${FACE_HEIGHT}Z`;
const FRIEZE = 'M15 20h336l7.4 26H7.6Z';

const VAULT_CENTERS = createRange(VAULT_COUNT).map(
  (index) => BOARD_WIDTH / 2 + (index - (VAULT_COUNT - 1) / 2) * VAULT_PITCH,
);
const VAULTS_PATH = VAULT_CENTERS.map(
  (x) => `M${x - 11} 46v-9h2.5v-4.5h2.5v-4.5h2.5v-4.5h7v4.5h2.5v4.5h2.5v4.5h2.5v9Z`,
).join('');
const LATTICE_PATH = VAULT_CENTERS.slice(1)
  .map((x) => `M${x - VAULT_PITCH / 2} 25l7 8-7 8-7-8Zm0 5.5 2.2 2.5-2.2 2.5-2.2-2.5Z`)
  .join('');
const JOINTS_PATH = [
  ...createRange(16).map((index) => `M4 ${76 + 20 * index}h8M354 ${76 + 20 * index}h8`),
  ...createRange(14, 1).map((index) => `M${24.4 * index} ${PLINTH_TOP}v10`),
  `M0 ${PLINTH_TOP}h${BOARD_WIDTH}M4 54h358M106 13h154`,
].join('');

function getFlagstonesPath(layout: AkariLayout, parity: number): string {
  const getParity = ({ x, y }: Frame): number =>
    Math.round((x - FLOOR_FRAME.x + y - FLOOR_FRAME.y) / layout.pitch) % 2;
  const frames = selectFrames(layout.cellFrames, createRange(layout.cellFrames.length));
  return getFramesPath(frames.filter((frame) => getParity(frame) === parity));
}

/** Returns a lozenge carved in each flagstone, and a bracket in two of its corners. */
function getFloorCarvingsPath({ cellFrames, pitch }: AkariLayout): string {
  const radius = 0.13 * pitch;
  return selectFrames(cellFrames, createRange(cellFrames.length))
    .map((frame) => {
      const { x, y } = getCenter(frame);
      const rim = insetFrame(frame, 0.08 * pitch);
      return (
        `M${x} ${y - radius}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}Z` +
        `M${rim.x} ${rim.y + rim.height / 3}V${rim.y}h${rim.width / 3}` +
        `M${rim.x + rim.width} ${rim.y + (2 * rim.height) / 3}v${rim.height / 3}h${-rim.width / 3}`
      );
    })
    .join('');
}

/** The facade, cut away to show the unlit floor. */
export const Palace = memo(function Palace({
  layout,
}: {
  readonly layout: AkariLayout;
}): ReactElement {
  return (
    <>
      <Tablet width={layout.width} height={layout.height} outline={OUTLINE} />
      <Path d={FRIEZE} fill={boardColors.clay} />
      <Path d={VAULTS_PATH} fill={NIGHT_COLOR} stroke={boardColors.board} strokeWidth={1.6} />
      <Path d={LATTICE_PATH} fill="none" stroke={boardColors.board} strokeWidth={1.3} />
      <Path
        d={getSteppedFretPath({ x: 146, y: 3, width: 74, height: 7.5 }) + JOINTS_PATH}
        fill="none"
        stroke={boardColors.edge}
        strokeWidth={0.9}
      />
      <Path d={getFramePath(insetFrame(FLOOR_FRAME, -1))} fill={NIGHT_COLOR} />
      {FLAGSTONE_COLORS.map((color, parity) => (
        <Path key={color} d={getFlagstonesPath(layout, parity)} fill={color} />
      ))}
      <Path d={getFloorCarvingsPath(layout)} fill="none" stroke={FLOOR_CARVING_COLOR} />
    </>
  );
});

/** Lights the vaults of the facade. `litShare` is how much of the floor is lit, from 0 to 1. */
export const VaultGlow = memo(function VaultGlow({
  litShare,
}: {
  readonly litShare: number;
}): ReactElement {
  return <Path d={VAULTS_PATH} fill="#F6B94E" fillOpacity={litShare ** 2} />;
});
