import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getCenter, type Frame } from '../../boards/geometry';
import { LargeDigitNumeral } from '../../boards/shapes/LargeDigitNumeral';
import { boardColors } from '../../theme';
import type { Direction } from './givens';
import { TAG_TIP_LENGTH } from './layout';

export type TagState = 'open' | 'selected' | 'completed';

const MIN_DIGIT_SIZE = 17;

const TAG_COLORS: Record<TagState, { fill: string; text: string }> = {
  open: { fill: '#54301C', text: boardColors.tile },
  selected: { fill: boardColors.entry, text: boardColors.tile },
  completed: { fill: '#D3C39E', text: boardColors.pencil },
};

/** Returns a pentagon: `frame` with a tip on the side that faces the run. */
function getTagPath({ x, y, width, height }: Frame, direction: Direction): string {
  const shoulder = 2;
  const tip = TAG_TIP_LENGTH + shoulder;
  return direction === 'across'
    ? `M${x} ${y}h${width - shoulder}l${tip} ${height / 2}l${-tip} ${height / 2}H${x}Z`
    : `M${x} ${y}h${width}v${height - shoulder}l${-width / 2} ${tip}L${x} ${y + height - shoulder}Z`;
}

interface RunTagProps {
  readonly frame: Frame;
  readonly direction: Direction;
  readonly total: number;
  readonly state: TagState;
}

/** The total of a run, on a tag that points along it. */
export const RunTag = memo(function RunTag({
  frame,
  direction,
  total,
  state,
}: RunTagProps): ReactElement {
  const { fill, text } = TAG_COLORS[state];
  return (
    <>
      <Path
        d={getTagPath(frame, direction)}
        fill={fill}
        stroke={boardColors.board}
        strokeWidth={1}
        strokeLinejoin="round"
      />
      <LargeDigitNumeral
        {...getCenter(frame)}
        strokesWidth={0.8 * frame.width}
        maxHeight={0.84 * frame.height}
        digitSize={Math.max(MIN_DIGIT_SIZE, 0.33 * frame.height)}
        value={total}
        color={text}
      />
    </>
  );
});
