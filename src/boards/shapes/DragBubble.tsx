import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { boardColors } from '../../theme';
import { createCenteredFrame, getCenter, getFramePath, type Frame } from '../geometry';
import { BoardText } from './BoardText';

const BUBBLE_HEIGHT = 30;
const FINGER_CLEARANCE = 32;

interface DragBubbleProps {
  /** The frame under the finger. */
  readonly frame: Frame;
  readonly boardWidth: number;
  readonly text: string;
}

/** Shows the size of a drag above the finger. */
export function DragBubble({ frame, boardWidth, text }: DragBubbleProps): ReactElement {
  const width = 22 + 9 * text.length;
  const center = {
    x: Math.min(boardWidth - width / 2 - 2, Math.max(width / 2 + 2, getCenter(frame).x)),
    y: Math.max(BUBBLE_HEIGHT / 2 + 2, frame.y - FINGER_CLEARANCE),
  };
  const bubble = { ...createCenteredFrame(center, width, BUBBLE_HEIGHT), radius: 12 };
  return (
    <>
      <Path
        d={getFramePath(bubble)}
        fill={boardColors.entry}
        stroke={boardColors.tile}
        strokeWidth={2}
      />
      <BoardText {...center} size={19} color={boardColors.tile}>
        {text}
      </BoardText>
    </>
  );
}
