import { memo, type ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { getCenter, type Frame } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { COMPLETED_CLUE_OPACITY } from '../../boards/shapes/markPaths';
import { boardColors } from '../../theme';
import { LOST_PART } from './givens';

const TAG_HEIGHT = 15;
const TAG_CHARACTER_WIDTH = 6.5;

interface TraceProps {
  readonly frame: Frame;
  readonly text: string;
  /** Shrinks the trace to a tag on the slot's edge, clear of an entry or pencil marks. */
  readonly isCovered: boolean;
  readonly isCompleted: boolean;
}

/** The surviving vowel or consonant of a slot, beside a dashed box for the lost part. */
export const Trace = memo(function Trace({
  frame,
  text,
  isCovered,
  isCompleted,
}: TraceProps): ReactElement {
  const { x, y } = getCenter(frame);
  if (isCovered) {
    const width = text.length * TAG_CHARACTER_WIDTH + 6;
    const opacity = isCompleted ? COMPLETED_CLUE_OPACITY : 1;
    const left = frame.x + frame.width - width + 2;
    return (
      <G fillOpacity={opacity} strokeOpacity={opacity}>
        <Rect
          x={left}
          y={frame.y - 4}
          width={width}
          height={TAG_HEIGHT}
          rx={5}
          fill={boardColors.recess}
          stroke={boardColors.edge}
        />
        <BoardText x={left + width / 2} y={frame.y + 2.5} size={14}>
          {text}
        </BoardText>
      </G>
    );
  }
  const isVowel = text.startsWith(LOST_PART);
  const letters = text.replace(LOST_PART, '');
  const boundary = isVowel ? x : x + (letters.length - 1) * 3.5;
  return (
    <>
      <BoardText
        x={boundary + (isVowel ? 1 : 0)}
        y={y - 1}
        size={letters.length > 1 ? 21 : 26}
        font="serifBold"
        anchor={isVowel ? 'start' : 'end'}
      >
        {letters}
      </BoardText>
      <Rect
        x={isVowel ? boundary - 13 : boundary + 2}
        y={y - 7}
        width={11}
        height={14}
        rx={4}
        fill="none"
        stroke={boardColors.pencil}
        strokeDasharray="2.2 1.8"
      />
    </>
  );
});
