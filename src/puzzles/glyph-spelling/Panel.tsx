import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { BOARD_WIDTH, getFramesPath, type Frame } from '../../boards/geometry';
import { getSteppedFretPath } from '../../boards/shapes/fretPaths';
import { Tablet } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { boardColors } from '../../theme';

const FRIEZE = { x: 20, y: 8, width: BOARD_WIDTH - 40, height: 10 };
const PILASTER_WIDTH = 28;
const KNOT_COUNT = 3;

/** Returns a column of crossed bands, which fills the margin beside a row of two blocks. */
function getPilasterPath(x: number, top: number, height: number): string {
  const pitch = height / KNOT_COUNT;
  const half = PILASTER_WIDTH / 2;
  const knots = createRange(KNOT_COUNT).map(
    (knot) =>
      `M${x + half} ${top + knot * pitch}l${half} ${pitch / 2}l${-half} ${pitch / 2}` +
      `l${-half} ${-pitch / 2}Zm0 ${pitch / 2 - 5}l5 5l-5 5l-5 -5Z`,
  );
  return `M${x} ${top}h${PILASTER_WIDTH}v${height}h${-PILASTER_WIDTH}Z${knots.join('')}`;
}

interface PanelProps {
  readonly blockFrames: readonly Frame[];
  readonly boardHeight: number;
  readonly hasFrieze: boolean;
}

/** The carved wall panel, with a sunken bed for each block. */
export const Panel = memo(function Panel({
  blockFrames,
  boardHeight,
  hasFrieze,
}: PanelProps): ReactElement {
  const pilasters = blockFrames
    .filter((frame, block) => frame.y !== blockFrames[block - 1]?.y && frame.x > PILASTER_WIDTH)
    .flatMap(({ x: margin, y, height }) => {
      const inset = (margin - PILASTER_WIDTH) / 2 + 1;
      return [inset, BOARD_WIDTH - inset - PILASTER_WIDTH].map((x) =>
        getPilasterPath(x, y, height),
      );
    });
  const ornamentPath = (hasFrieze ? getSteppedFretPath(FRIEZE) : '') + pilasters.join('');
  return (
    <>
      <Tablet width={BOARD_WIDTH} height={boardHeight} />
      {ornamentPath !== '' && (
        <Path
          d={ornamentPath}
          fill="none"
          stroke={boardColors.line}
          strokeWidth={1.6}
          strokeLinejoin="round"
        />
      )}
      <Path d={getFramesPath(blockFrames)} fill={boardColors.tile} transform="translate(0 1.5)" />
      <Path d={getFramesPath(blockFrames)} fill={boardColors.edge} />
    </>
  );
});
