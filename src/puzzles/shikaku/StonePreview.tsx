import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { BOARD_WIDTH, getFramePath, type Frame } from '../../boards/geometry';
import type { GridGeometry } from '../../boards/shapes/cellGroupPaths';
import { DragBubble } from '../../boards/shapes/DragBubble';
import { boardColors } from '../../theme';
import { getStoneFrame } from './layout';
import { getDimensions, type Rectangle } from './rectangles';

const BUBBLE_DROP = 14;

interface StonePreviewProps {
  readonly grid: GridGeometry;
  readonly rectangle: Rectangle;
  readonly fingerFrame: Frame;
  readonly isValid: boolean;
  /** Replaces the dimensions in the bubble. */
  readonly text?: string;
}

/** The rectangle of a drag, with its dimensions above the finger. */
export function StonePreview({
  grid,
  rectangle,
  fingerFrame,
  isValid,
  text,
}: StonePreviewProps): ReactElement {
  const { width, height } = getDimensions(rectangle);
  const frame = getStoneFrame(grid, rectangle);
  // The bubble stays above the rectangle, where it cannot hide the numeral.
  const anchorFrame = { ...fingerFrame, y: Math.min(fingerFrame.y, frame.y + BUBBLE_DROP) };
  return (
    <>
      <Path
        d={getFramePath(frame)}
        fill={isValid ? boardColors.selection : boardColors.pencil}
        fillOpacity={isValid ? 0.3 : 0.14}
        stroke={isValid ? boardColors.entry : boardColors.pencil}
        strokeWidth={2.5}
        strokeDasharray={isValid ? '7 4' : '2 4'}
      />
      <DragBubble
        frame={anchorFrame}
        boardWidth={BOARD_WIDTH}
        text={text ?? `${width} × ${height} = ${width * height}`}
      />
    </>
  );
}
