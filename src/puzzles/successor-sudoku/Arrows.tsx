import { memo, useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getCenter, getPolylinePath } from '../../boards/geometry';
import { MemoizedShapes } from '../../boards/shapes/MemoizedShapes';
import { boardColors } from '../../theme';
import type { Arrow } from './givens';
import type { SuccessorLayout } from './layout';

const ARROW_COLOR = '#A63F1E';

/** The corners of a notched arrowhead, along and across its direction, in half lengths. */
const ARROW_CORNERS = [
  [1, 0],
  [-1, 0.9],
  [-0.45, 0],
  [-1, -0.9],
];

function getArrowPath(
  { cellFrames, clueFrames }: SuccessorLayout,
  arrow: Arrow,
  clue: number,
): string {
  const [from, to] = arrow.map((cell) => getCenter(cellFrames[cell]));
  const { x, y } = getCenter(clueFrames[clue]);
  const halfLength = 4 + cellFrames[0].width * 0.075;
  const dx = Math.sign(to.x - from.x) * halfLength;
  const dy = Math.sign(to.y - from.y) * halfLength;
  const corners = ARROW_CORNERS.map(([along, across]) => ({
    x: x + along * dx - across * dy,
    y: y + along * dy + across * dx,
  }));
  return `${getPolylinePath(corners)}Z`;
}

interface ArrowsProps {
  readonly arrows: readonly Arrow[];
  readonly layout: SuccessorLayout;
  readonly completedClues: ReadonlySet<number>;
}

export const Arrows = memo(function Arrows({
  arrows,
  layout,
  completedClues,
}: ArrowsProps): ReactElement {
  const arrowPaths = useMemo(
    () => arrows.map((arrow, clue) => getArrowPath(layout, arrow, clue)),
    [arrows, layout],
  );
  return (
    <MemoizedShapes>
      {[true, false].map((isCompleted) => (
        <Path
          key={String(isCompleted)}
          d={arrowPaths.filter((_, clue) => completedClues.has(clue) === isCompleted).join('')}
          fill={isCompleted ? boardColors.line : ARROW_COLOR}
          stroke={boardColors.tile}
          strokeWidth={1.1}
          strokeLinejoin="round"
        />
      ))}
    </MemoizedShapes>
  );
});
