import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getCenter, getFramesPath, insetFrame, type Frame } from '../../boards/geometry';
import { ABSENT, PRESENT } from '../../engine/techniques/presence';
import { boardColors } from '../../theme';
import { overlapsCounter, type DominoGrid } from './givens';
import type { DominosaLayout } from './layout';

const JADE_FACE_COLOR = '#A9E0C6';
const JADE_SIDE_COLOR = '#1F6B53';

/** A line between the two halves of each frame. */
function getDividersPath(frames: readonly Frame[], length: number): string {
  return frames
    .map((frame) => {
      const { x, y } = getCenter(frame);
      return frame.width > frame.height
        ? `M${x} ${y - length / 2}v${length}`
        : `M${x - length / 2} ${y}h${length}`;
    })
    .join('');
}

interface CountersProps {
  readonly grid: DominoGrid;
  readonly layout: DominosaLayout;
  readonly values: readonly number[];
}

/** Raised jade counters under the joined numerals, and a stick between free ones marked apart. */
export const Counters = memo(function Counters({
  grid,
  layout,
  values,
}: CountersProps): ReactElement {
  const counters = layout.cellFrames.filter((_, link) => values[link] === PRESENT);
  const sticks = layout.cellFrames.filter(
    (_, link) => values[link] === ABSENT && !overlapsCounter(grid, values, link),
  );
  const countersPath = getFramesPath(counters);
  return (
    <>
      <Path
        d={getDividersPath(sticks, 0.62 * layout.pitch)}
        stroke="#3F1D10"
        strokeWidth={3.4}
        strokeLinecap="round"
      />
      <Path d={countersPath} fill={JADE_SIDE_COLOR} transform="translate(0 2.2)" />
      <Path d={countersPath} fill={JADE_FACE_COLOR} stroke={JADE_SIDE_COLOR} strokeWidth={1.2} />
      <Path
        d={getFramesPath(counters.map((frame) => insetFrame(frame, 2.6)))}
        fill="none"
        stroke={boardColors.tile}
        strokeOpacity={0.8}
      />
      <Path
        d={getDividersPath(counters, 0.5 * layout.pitch)}
        stroke={JADE_SIDE_COLOR}
        strokeOpacity={0.55}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
    </>
  );
});
