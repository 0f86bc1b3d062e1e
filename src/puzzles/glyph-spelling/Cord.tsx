import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { getPolylinePath, type Point } from '../../boards/geometry';
import { boardColors } from '../../theme';

const KNOT_COLOR = '#7E3A24';
const TWIST_COLOR = '#E8B48F';
/** Lower than for other clues, because the strokes overlap and their opacities accumulate. */
const COMPLETED_STROKE_OPACITY = 0.28;

interface CordProps {
  readonly ends: readonly Point[];
  readonly isCompleted: boolean;
}

export const Cord = memo(function Cord({ ends, isCompleted }: CordProps): ReactElement {
  const line = getPolylinePath(ends);
  const knots = ends.map(({ x, y }) => `M${x} ${y}h0.01`).join('');
  return (
    <G strokeOpacity={isCompleted ? COMPLETED_STROKE_OPACITY : 1}>
      <Path d={line} stroke={boardColors.clay} strokeWidth={7} />
      <Path d={line} stroke={TWIST_COLOR} strokeWidth={5} strokeDasharray="1.2 3" />
      <Path d={knots} stroke={KNOT_COLOR} strokeWidth={10.5} strokeLinecap="round" />
      <Path d={knots} stroke={boardColors.clay} strokeWidth={7} strokeLinecap="round" />
    </G>
  );
});
