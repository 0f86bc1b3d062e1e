import { memo, type ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { daySigns } from '../../art/daySigns';
import { getCenter, type Frame } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import type { CellKind } from '../../boards/shapes/CellFace';
import { DIRECTION_COLORS } from '../../boards/shapes/directionColors';
import { boardColors } from '../../theme';
import { BEARER_DIRECTIONS, getBearerSignIndex } from '../bearers';
import { usePuzzleText } from '../usePuzzleText';

const PENCIL_MARK_OFFSET = 7.5;

interface DistrictSignProps {
  readonly frame: Frame;
  readonly kind: CellKind;
  readonly direction: number;
}

/** A given sign is painted on the ground; an entry lies on a raised counter. */
export const DistrictSign = memo(function DistrictSign({
  frame,
  kind,
  direction,
}: DistrictSignProps): ReactElement {
  const { x, y } = getCenter(frame);
  const art = daySigns[getBearerSignIndex(direction)];
  if (kind === 'given') {
    return (
      <ArtShape
        {...{ art, x, y }}
        size={frame.width * 0.72}
        color={DIRECTION_COLORS[direction].sign}
      />
    );
  }
  const radius = frame.width * 0.4;
  return (
    <>
      <Circle cx={x} cy={y + 2} r={radius} fill={boardColors.entry} />
      <Circle cx={x} cy={y} r={radius} fill={boardColors.tile} stroke={boardColors.entry} />
      <ArtShape {...{ art, x, y }} size={frame.width * 0.58} color={boardColors.entry} />
    </>
  );
});

interface PencilMarksProps {
  readonly frame: Frame;
  readonly directions: readonly number[];
}

/** Each direction has a fixed corner, its colour and its initial. */
export const PencilMarks = memo(function PencilMarks({
  frame,
  directions,
}: PencilMarksProps): ReactElement {
  const { getText } = usePuzzleText('map-coloring');
  const center = getCenter(frame);
  return (
    <>
      {directions.map((direction) => {
        const x = center.x + (direction % 2 === 0 ? -1 : 1) * PENCIL_MARK_OFFSET;
        const y = center.y + (direction < 2 ? -1 : 1) * PENCIL_MARK_OFFSET;
        return (
          <G key={direction}>
            <Circle cx={x} cy={y} r={PENCIL_MARK_OFFSET} fill={DIRECTION_COLORS[direction].fill} />
            <BoardText
              {...{ x, y }}
              size={13}
              color={DIRECTION_COLORS[direction].sign}
              font="sansBoldItalic"
            >
              {getText(`initials.${BEARER_DIRECTIONS[direction]}`)}
            </BoardText>
          </G>
        );
      })}
    </>
  );
});
