import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { BOARD_WIDTH, getFramePath, getFramesPath, insetFrame } from '../../boards/geometry';
import {
  getGridFrame,
  getInnerLinesPath,
  type GridGeometry,
} from '../../boards/shapes/cellGroupPaths';
import { getSteppedFretPath } from '../../boards/shapes/fretPaths';
import { Tablet, TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { boardColors } from '../../theme';
import { getBoardHeight, ROOF_HEIGHT } from './layout';

const CENTER_X = BOARD_WIDTH / 2;
const CORNICE_TOP = 15;
const FRIEZE_TOP = 31;
const FRIEZE_BOTTOM = ROOF_HEIGHT - 7;
const RUBBLE_COUNT = 150;
const MOULDING_COLOR = '#F7F0DE';

const ROOF_COMB_PATH = `M${CENTER_X - 46} ${CORNICE_TOP + 1}v-8h24v-8h44v8h24v8Z`;
const MOULDINGS_PATH = getFramesPath([
  { x: 5, y: CORNICE_TOP, width: BOARD_WIDTH - 10, height: 7, radius: 2 },
  { x: 0, y: CORNICE_TOP + 6, width: BOARD_WIDTH, height: 10, radius: 2 },
  { x: 0, y: FRIEZE_BOTTOM, width: BOARD_WIDTH, height: 7, radius: 2 },
]);
const CARVINGS_PATH =
  `M${CENTER_X - 13} ${CORNICE_TOP}v-10h26v10m-7 0v-5h-12v5` +
  createRange(50)
    .map((index) => `M${11.5 + index * 7} ${CORNICE_TOP + 8.5}v5`)
    .join('');
const FRIEZE_PATH = `M4 ${FRIEZE_TOP}H${BOARD_WIDTH - 4}V${FRIEZE_BOTTOM}H4Z`;
const FRET_PATH = getSteppedFretPath({
  x: 18,
  y: FRIEZE_TOP + 7,
  width: BOARD_WIDTH - 36,
  height: FRIEZE_BOTTOM - FRIEZE_TOP - 13,
});

/** Returns short strokes that a round cap turns into pebbles. */
function getRubblePath(grid: GridGeometry): string {
  const random = createRandom(1);
  const { x, y, width, height } = insetFrame(getGridFrame(grid), 10);
  return createRange(RUBBLE_COUNT)
    .map(
      () =>
        `M${x + random.getInteger(0, Math.floor(width))} ${y + random.getInteger(0, Math.floor(height))}` +
        `l${random.getInteger(-5, 5)} ${random.getInteger(-2, 2)}`,
    )
    .join('');
}

/** A building with a painted frieze, whose lower wall shows its bare rubble core. */
export const Facade = memo(function Facade({
  grid,
}: {
  readonly grid: GridGeometry;
}): ReactElement {
  const height = getBoardHeight(grid);
  const wallHeight = height - TABLET_BASE_HEIGHT - FRIEZE_TOP;
  const core = insetFrame({ ...getGridFrame(grid), radius: 6 }, -1.5);
  return (
    <>
      <Tablet
        width={BOARD_WIDTH}
        height={height}
        outline={getFramePath({
          x: 4,
          y: FRIEZE_TOP,
          width: BOARD_WIDTH - 8,
          height: wallHeight,
          radius: 10,
        })}
      />
      <Path d={FRIEZE_PATH} fill={boardColors.clay} />
      <Path
        d={`M4 ${FRIEZE_TOP + 1.5}H${BOARD_WIDTH - 4}M4 ${ROOF_HEIGHT + 1}H${BOARD_WIDTH - 4}`}
        stroke={boardColors.given}
        strokeOpacity={0.18}
        strokeWidth={3}
      />
      <Path d={FRET_PATH} fill="none" stroke="#F2DDB8" strokeWidth={2.2} strokeLinejoin="round" />
      <Path
        d={ROOF_COMB_PATH + MOULDINGS_PATH}
        fill={MOULDING_COLOR}
        stroke={boardColors.edge}
        strokeWidth={0.9}
      />
      <Path d={CARVINGS_PATH} fill="none" stroke={boardColors.edge} strokeWidth={1.5} />
      <Path d={getFramePath(core)} fill={boardColors.recess} stroke={boardColors.line} />
      <Path d={getRubblePath(grid)} stroke="#D1C19B" strokeWidth={7} strokeLinecap="round" />
      <Path d={getInnerLinesPath(grid)} stroke={boardColors.edge} strokeDasharray="2 3" />
    </>
  );
});
