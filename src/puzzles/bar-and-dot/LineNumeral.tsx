import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import {
  createCenteredFrame,
  createCircleFrame,
  getCenter,
  getFramesPath,
  type Frame,
  type Point,
} from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { COMPLETED_CLUE_OPACITY, getCheckPath } from '../../boards/shapes/markPaths';
import { getBarCount, getDotCount } from '../../boards/shapes/numeralStrokes';
import { createRange } from '../../engine/arrays';
import { boardColors } from '../../theme';

// Proportions of the frame's shorter side. The strokes are thicker than those of `Numeral`, so
// that a hollow one differs from a solid one.
const BAR_WIDTH = 0.7;
const BAR_HEIGHT = 0.115;
const DOT_RADIUS = 0.072;
const DOT_PITCH = 0.185;
const ROW_PITCH = 0.168;
const DIGIT_SIZE = 0.33;

const MIN_DIGIT_SIZE = 17;

interface NumeralArrangement {
  /** The horizontal centre and the top of the strokes. */
  readonly x: number;
  readonly top: number;
  readonly digitCenter: Point;
  readonly checkCenter: Point;
}

/** Puts the digit below the strokes, or beside them where `frame` is too low to stack both. */
function arrangeNumeral(
  frame: Frame,
  strokesHeight: number,
  digitSize: number,
): NumeralArrangement {
  const { x, y } = getCenter(frame);
  if (frame.width > 1.2 * frame.height) {
    const digitX = x + 0.28 * frame.width;
    return {
      x: x - 0.19 * frame.width,
      top: y - strokesHeight / 2,
      digitCenter: { x: digitX, y },
      checkCenter: { x: digitX, y: y + 0.7 * digitSize },
    };
  }
  const captionHeight = 0.85 * digitSize;
  const top = y - (strokesHeight + captionHeight) / 2;
  const digitY = top + strokesHeight + captionHeight / 2 + 1;
  return {
    x,
    top,
    digitCenter: { x, y: digitY },
    checkCenter: { x: x + 0.9 * digitSize, y: digitY },
  };
}

interface LineNumeralProps {
  readonly frame: Frame;
  readonly total: number;
  readonly placedBarCount: number;
  readonly placedDotCount: number;
  readonly isCompleted: boolean;
  readonly hasDigit: boolean;
}

/** The numeral of a line. Each stroke turns hollow once its counter lies in the line. */
export const LineNumeral = memo(function LineNumeral({
  frame,
  total,
  placedBarCount,
  placedDotCount,
  isCompleted,
  hasDigit,
}: LineNumeralProps): ReactElement {
  const side = Math.min(frame.width, frame.height);
  const dotCount = getDotCount(total);
  const dotRowCount = Math.min(1, dotCount);
  const rowCount = total === 0 ? 2 : dotRowCount + getBarCount(total);
  const digitSize = Math.max(MIN_DIGIT_SIZE, DIGIT_SIZE * side);
  const { x, top, digitCenter, checkCenter } = arrangeNumeral(
    frame,
    rowCount * ROW_PITCH * side,
    digitSize,
  );
  const getRowY = (row: number): number => top + (row + 0.5) * ROW_PITCH * side;

  const dots = createRange(dotCount).map((index) => {
    const center = { x: x + (index - (dotCount - 1) / 2) * DOT_PITCH * side, y: getRowY(0) };
    return createCircleFrame(center, DOT_RADIUS * side);
  });
  const bars = createRange(getBarCount(total), dotRowCount).map((row) => ({
    ...createCenteredFrame({ x, y: getRowY(row) }, BAR_WIDTH * side, BAR_HEIGHT * side),
    radius: 0.05 * side,
  }));
  const placedStrokes = [...dots.slice(0, placedDotCount), ...bars.slice(0, placedBarCount)];
  const missingStrokes = [...dots.slice(placedDotCount), ...bars.slice(placedBarCount)];
  const opacity = isCompleted ? COMPLETED_CLUE_OPACITY : 1;

  return (
    <>
      <G fillOpacity={opacity} strokeOpacity={opacity}>
        {total === 0 && (
          <ArtShape
            art={boardPieces.shell}
            x={x}
            y={getRowY(0.5)}
            size={BAR_WIDTH * side}
            color={boardColors.given}
          />
        )}
        {missingStrokes.length > 0 && (
          <Path d={getFramesPath(missingStrokes)} fill={boardColors.given} />
        )}
        {placedStrokes.length > 0 && (
          <Path
            d={getFramesPath(placedStrokes)}
            fill={boardColors.selection}
            fillOpacity={0.35 * opacity}
            stroke={boardColors.entry}
            strokeWidth={1.2}
          />
        )}
        {hasDigit && (
          <BoardText {...digitCenter} size={digitSize}>
            {total}
          </BoardText>
        )}
      </G>
      {isCompleted && (
        <Path
          d={getCheckPath(hasDigit ? checkCenter : digitCenter, 8)}
          fill="none"
          stroke={boardColors.entry}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
      )}
    </>
  );
});
