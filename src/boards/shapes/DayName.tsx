import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { getDaySignName } from '../../calendar/tzolkin';
import { getSum } from '../../engine/arrays';
import { boardColors } from '../../theme';
import { BoardText } from './BoardText';

const FONT_SIZE = 13.5;

/** Returns the approximate advance of `character` in the bold sans font, in ems. */
function getCharacterWidth(character: string): number {
  if (/[Iil’']/.test(character)) return 0.25;
  return /[Mmw]/.test(character) ? 0.78 : 0.51;
}

interface DayNameProps {
  readonly signIndex: number;
  /** The centre. */
  readonly x: number;
  readonly y: number;
  readonly maxWidth: number;
  readonly isEntry?: boolean;
}

/** The name of a day sign. A name wider than `maxWidth` is condensed and keeps its height. */
export function DayName({ signIndex, x, y, maxWidth, isEntry }: DayNameProps): ReactElement {
  const name = getDaySignName(signIndex);
  const width = FONT_SIZE * getSum([...name].map(getCharacterWidth));
  return (
    <G transform={`translate(${x} ${y}) scale(${Math.min(1, maxWidth / width)} 1)`}>
      <BoardText
        x={0}
        y={0}
        size={FONT_SIZE}
        color={isEntry ? boardColors.entry : boardColors.given}
        font={isEntry ? 'sansBoldItalic' : 'sansBold'}
      >
        {name}
      </BoardText>
    </G>
  );
}
