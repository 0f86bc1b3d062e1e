import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { getCenter, type Frame, type Point } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { boardColors } from '../../theme';
import type { Link } from './givens';
import { TAG_RADIUS } from './layout';

const COMPLETED_FILL = '#8FA58C';

/** A disc that is drawn out to a point along the positive x axis. */
const POINTER_PATH = `M25 0L8.4 12.4A${TAG_RADIUS} ${TAG_RADIUS} 0 1 1 8.4 -12.4Z`;
const ARROW_PATH = 'M-7 0H11M4 -7L11 0L4 7';

interface LinkTagProps {
  readonly frame: Frame;
  readonly link: Link;
  readonly road: { readonly from: Point; readonly to: Point };
  readonly isCompleted: boolean;
}

/** A round tag gives a distance in tuns. A pointed one also shows which monument is later. */
export const LinkTag = memo(function LinkTag({
  frame,
  link,
  road: { from, to },
  isCompleted,
}: LinkTagProps): ReactElement {
  const { x, y } = getCenter(frame);
  const degrees = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
  const activeFill = link.isDirected ? boardColors.clay : boardColors.tile;
  const fill = isCompleted ? COMPLETED_FILL : activeFill;
  const color = link.isDirected && !isCompleted ? boardColors.tile : boardColors.given;
  return (
    <>
      {link.isDirected ? (
        <G transform={`translate(${x} ${y}) rotate(${degrees})`} strokeLinejoin="round">
          <Path d={POINTER_PATH} fill={fill} stroke={color} strokeWidth={1.4} />
          {link.tuns === null && (
            <Path
              d={ARROW_PATH}
              fill="none"
              stroke={color}
              strokeWidth={2.6}
              strokeLinecap="round"
            />
          )}
        </G>
      ) : (
        <Circle cx={x} cy={y} r={TAG_RADIUS} fill={fill} stroke={color} strokeWidth={1.4} />
      )}
      {link.tuns !== null && (
        <BoardText x={x} y={y} size={20} color={color}>
          {link.tuns}
        </BoardText>
      )}
    </>
  );
});
