import { memo, type ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { boardColors } from '../../theme';
import type { Point } from '../geometry';
import { BoardText } from '../shapes/BoardText';

/** The letter by which hints name a glyph block. */
export const BlockBadge = memo(function BlockBadge({
  x,
  y,
  name,
}: Point & { readonly name: string }): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={9} fill="#5E5036" stroke={boardColors.board} strokeWidth={1.5} />
      <BoardText x={x} y={y} size={15} color={boardColors.tile}>
        {name}
      </BoardText>
    </>
  );
});
