import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { boardColors } from '../../theme';

interface SlabProps {
  centerX: number;
  top: number;
  width: number;
  height: number;
}

const STEP = 7;

/** An upright limestone slab with a stepped top, drawn inside an `Svg`. */
export function Slab({ centerX, top, width, height }: SlabProps): ReactElement {
  const left = centerX - width / 2;
  const outline =
    `M${left} ${top + height}V${top + 2 * STEP}h${STEP}v${-STEP}h${STEP}v${-STEP}` +
    `h${width - 4 * STEP}v${STEP}h${STEP}v${STEP}h${STEP}V${top + height}Z`;
  return (
    <>
      <Path d={outline} transform="translate(4 2)" fill={boardColors.base} />
      <Path d={outline} fill={boardColors.board} stroke={boardColors.line} strokeWidth={1} />
      <Rect
        x={left + 5}
        y={top + 2 * STEP + 4}
        width={width - 10}
        height={height}
        rx={6}
        fill="none"
        stroke={boardColors.clay}
        strokeWidth={1.4}
      />
    </>
  );
}
