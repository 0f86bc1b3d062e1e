import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getCenter, getFramePath, insetFrame, type Frame } from '../../boards/geometry';
import { GlyphSign } from '../../boards/glyphs/GlyphSign';
import { getCrossPath } from '../../boards/shapes/markPaths';
import { boardColors } from '../../theme';
import { PART_IN, PART_OUT, PARTS } from './givens';

const OUT_OPACITY = 0.35;
const IN_COLOR = '#CDE9D9';

interface MarkedPartProps {
  readonly frame: Frame;
  readonly part: number;
  readonly mark?: number;
}

/** A part that is ringed when it is marked in, and crossed when it is marked out. */
export const MarkedPart = memo(function MarkedPart({
  frame,
  part,
  mark,
}: MarkedPartProps): ReactElement {
  return (
    <>
      {mark === PART_IN && (
        <Path d={getFramePath(frame)} fill={IN_COLOR} stroke={boardColors.entry} strokeWidth={2} />
      )}
      <GlyphSign
        sign={PARTS[part].sign}
        frame={insetFrame(frame, Math.min(frame.width, frame.height) > 38 ? 4 : 1)}
        color={boardColors.given}
        opacity={mark === PART_OUT ? OUT_OPACITY : 1}
      />
      {mark === PART_OUT && (
        <Path
          d={getCrossPath(getCenter(frame), 0.55 * Math.min(frame.width, frame.height))}
          stroke={boardColors.entry}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      )}
    </>
  );
});
