import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { boardColors } from '../../theme';
import type { Point } from '../geometry';
import { BoardText } from './BoardText';
import { estimateTextWidth } from './textWidth';

interface CondensedTextProps extends Point {
  readonly size: number;
  readonly maxWidth: number;
  readonly isEntry?: boolean;
  /** Default: the colour of an entry or of a given. */
  readonly color?: string;
  readonly children: string;
}

/** A centred name. One that is wider than `maxWidth` is condensed and keeps its height. */
export function CondensedText({
  x,
  y,
  size,
  maxWidth,
  isEntry,
  color = isEntry ? boardColors.entry : boardColors.given,
  children,
}: CondensedTextProps): ReactElement {
  const widthScale = Math.min(1, maxWidth / (size * estimateTextWidth(children)));
  return (
    <G transform={`translate(${x} ${y}) scale(${widthScale} 1)`}>
      <BoardText
        x={0}
        y={0}
        size={size}
        color={color}
        font={isEntry ? 'sansBoldItalic' : 'sansBold'}
      >
        {children}
      </BoardText>
    </G>
  );
}
