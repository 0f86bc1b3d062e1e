import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import {
  BOARD_WIDTH,
  createCircleFrame,
  getFramePath,
  getFramesPath,
  insetFrame,
  type Frame,
} from '../../boards/geometry';
import { getSteppedFretPath } from '../../boards/shapes/fretPaths';
import { Tablet } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { boardColors } from '../../theme';
import { ORIGINAL_FRAME, REGISTER_HEIGHT, type EmblemLayout } from './layout';

const BEAD_COLOR = '#5FA98C';
const BEAD_RADIUS = 3.6;
const BEAD_COUNT = 10;
const BED_COLOR = '#6F5E3F';
const PEBBLE_COUNT = 70;

function getPebblesPath({ x, y, width, height }: Frame): string {
  const random = createRandom(1);
  return getFramesPath(
    createRange(PEBBLE_COUNT).map(() => ({
      x: x + random.getInteger(8, width - 18),
      y: y + random.getInteger(10, height - 14),
      width: random.getInteger(3, 10),
      height: random.getInteger(3, 6),
      radius: 3,
    })),
  );
}

/** The original's beaded cartouche and the parts, above a bed of earth for the shards. */
export const Monument = memo(function Monument({
  layout,
}: {
  readonly layout: EmblemLayout;
}): ReactElement {
  const { x, y, height } = ORIGINAL_FRAME;
  const beads = createRange(BEAD_COUNT).map((bead) =>
    createCircleFrame({ x: x - 11, y: y + ((bead + 0.5) * height) / BEAD_COUNT }, BEAD_RADIUS),
  );
  const bedHeight = layout.height - REGISTER_HEIGHT - 12;
  const bed = {
    x: 5,
    y: REGISTER_HEIGHT + 1,
    width: BOARD_WIDTH - 10,
    height: bedHeight,
    radius: 17,
  };
  const [{ x: partsLeft }] = layout.partFrames;
  const friezes = [12, 119].map((top) =>
    getSteppedFretPath({ x: partsLeft, y: top, width: 172, height: 10 }),
  );
  return (
    <>
      <Tablet width={BOARD_WIDTH} height={layout.height} />
      <Path d={getFramePath(bed)} fill={BED_COLOR} />
      <Path
        d={getFramePath({ ...bed, y: bed.y + 3, height: bedHeight - 3 })}
        fill={boardColors.recess}
      />
      <Path d={getPebblesPath(bed)} fill={boardColors.line} fillOpacity={0.55} />
      <Path d={friezes.join('')} fill="none" stroke={boardColors.line} strokeWidth={1.5} />
      <Path d={getFramesPath(beads)} fill={BEAD_COLOR} stroke={boardColors.forest} />
      <Path
        d={getFramePath(insetFrame(ORIGINAL_FRAME, -4))}
        fill={BEAD_COLOR}
        stroke={boardColors.forest}
      />
      <Path d={getFramePath(ORIGINAL_FRAME)} fill={boardColors.forest} />
      <Path d={getFramesPath(layout.partFrames)} fill="#F8F1DF" stroke={boardColors.line} />
    </>
  );
});
