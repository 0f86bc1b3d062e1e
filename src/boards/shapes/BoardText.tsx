import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { boardColors, fontFamilies } from '../../theme';

/** Half the height of a lining digit, in ems. Native SVG has no `dominantBaseline`. */
const BASELINE_OFFSET = 0.3;

interface BoardTextProps {
  readonly x: number;
  /** The vertical centre of digits and capitals. */
  readonly y: number;
  readonly size: number;
  readonly color?: string;
  readonly font?: keyof typeof fontFamilies;
  readonly anchor?: 'start' | 'middle' | 'end';
  readonly opacity?: number;
  readonly children: string | number;
}

export function BoardText({
  x,
  y,
  size,
  color = boardColors.given,
  font = 'sansBold',
  anchor = 'middle',
  opacity,
  children,
}: BoardTextProps): ReactElement {
  return (
    <Text
      x={x}
      y={y + size * BASELINE_OFFSET}
      fontSize={size}
      fontFamily={fontFamilies[font]}
      fill={color}
      textAnchor={anchor}
      fillOpacity={opacity}
    >
      {String(children)}
    </Text>
  );
}
