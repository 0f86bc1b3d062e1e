import type { ReactElement } from 'react';

import { getDaySignName } from '../../calendar/tzolkin';
import { CondensedText } from './CondensedText';

const FONT_SIZE = 13.5;

interface DayNameProps {
  readonly signIndex: number;
  /** The centre. */
  readonly x: number;
  readonly y: number;
  readonly maxWidth: number;
  readonly isEntry?: boolean;
}

/** The name of a day sign. A name wider than `maxWidth` is condensed and keeps its height. */
export function DayName({ signIndex, ...textProps }: DayNameProps): ReactElement {
  return (
    <CondensedText {...textProps} size={FONT_SIZE}>
      {getDaySignName(signIndex)}
    </CondensedText>
  );
}
