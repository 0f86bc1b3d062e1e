import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getCenter, getFramePath, type Frame } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { Numeral } from '../../boards/shapes/Numeral';
import { boardColors } from '../../theme';
import { OPERATOR_SIGNS, type Operation } from './givens';

const TAG_COLOR = '#43291A';

interface CageTagProps {
  readonly frame: Frame;
  readonly operation: Operation;
  readonly total: number;
  readonly isCompleted: boolean;
  readonly hasDigit: boolean;
}

/** The total of a cage in bars and dots, then in digits with the sign of its operation. */
export const CageTag = memo(function CageTag({
  frame,
  operation,
  total,
  isCompleted,
  hasDigit,
}: CageTagProps): ReactElement {
  const { x, width, height } = frame;
  const { y } = getCenter(frame);
  const color = isCompleted ? boardColors.pencil : boardColors.tile;
  const strokesWidth = hasDigit ? 0.9 * height : width - 0.5 * height;
  return (
    <>
      <Path
        d={getFramePath(frame)}
        fill={isCompleted ? boardColors.board : TAG_COLOR}
        stroke={TAG_COLOR}
      />
      <Numeral
        x={x + strokesWidth / 2 + 1}
        y={y}
        size={1.08 * height}
        value={total}
        color={color}
        hasDigit={false}
      />
      <BoardText
        x={x + width - 2.5}
        y={y}
        size={(hasDigit ? 0.86 : 0.72) * height}
        color={color}
        anchor="end"
      >
        {`${hasDigit ? total : ''}${OPERATOR_SIGNS[operation]}`}
      </BoardText>
    </>
  );
});
