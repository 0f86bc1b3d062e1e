import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import {
  createCircleFrame,
  getFramesPath,
  getPolylinePath,
  type Frame,
} from '../../boards/geometry';
import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { boardColors } from '../../theme';
import type { Copy } from './givens';

const DOT_RADIUS = 5.2;
const DOT_PITCH = 15;
const MAX_CHIP_DEPTH = 3;
const SHARD_COLOR = '#E0B58E';
const SHARD_EDGE_COLOR = '#9C6242';
const SLIP_COLOR = '#F8EED8';

/** The corners of a shard and the points between them, as fractions of its frame. */
// prettier-ignore
const OUTLINE_POINTS = [
  [0.07, 0], [0.36, 0], [0.68, 0], [0.94, 0], [1, 0.09], [1, 0.45], [1, 0.8], [0.9, 1],
  [0.6, 1], [0.32, 1], [0.09, 1], [0, 0.86], [0, 0.5], [0, 0.09],
];

function getShardPath({ x, y, width, height }: Frame, seed: number): string {
  const random = createRandom(seed);
  const getChip = (fraction: number): number =>
    Math.sign(0.5 - fraction) * random.getInteger(-1, MAX_CHIP_DEPTH - 1);
  const points = OUTLINE_POINTS.map(([across, down]) => ({
    x: x + across * width + getChip(across),
    y: y + down * height + getChip(down),
  }));
  return `${getPolylinePath(points)}Z`;
}

interface CopyShardProps {
  readonly copy: Copy;
  readonly clue: number;
  readonly frame: Frame;
  readonly slotFrames: readonly Frame[];
}

/** A potsherd with the painted slots of a copy and its score. A score of nothing is a dash. */
export const CopyShard = memo(function CopyShard({
  copy: { exact, misplaced },
  clue,
  frame,
  slotFrames,
}: CopyShardProps): ReactElement {
  const outline = getShardPath(frame, clue);
  const dotCount = exact + misplaced;
  const center = { x: frame.x + frame.width / 2, y: frame.y + frame.height - 11 };
  const dotFrames = createRange(dotCount).map((dot) =>
    createCircleFrame(
      { ...center, x: center.x + (dot - (dotCount - 1) / 2) * DOT_PITCH },
      DOT_RADIUS,
    ),
  );
  const dotStroke = { stroke: boardColors.given, strokeWidth: 1.8 };
  return (
    <>
      <Path d={outline} fill={SHARD_EDGE_COLOR} transform="translate(0 2.5)" />
      <Path d={outline} fill={SHARD_COLOR} stroke={SHARD_EDGE_COLOR} strokeWidth={0.8} />
      <Path
        d={getFramesPath(slotFrames)}
        fill={SLIP_COLOR}
        stroke={boardColors.clay}
        strokeWidth={0.8}
      />
      {exact > 0 && (
        <Path
          d={getFramesPath(dotFrames.slice(0, exact))}
          fill={boardColors.given}
          {...dotStroke}
        />
      )}
      {misplaced > 0 && (
        <Path d={getFramesPath(dotFrames.slice(exact))} fill={boardColors.tile} {...dotStroke} />
      )}
      {dotCount === 0 && (
        <Path d={`M${center.x - 7} ${center.y}h14`} strokeLinecap="round" {...dotStroke} />
      )}
    </>
  );
});
