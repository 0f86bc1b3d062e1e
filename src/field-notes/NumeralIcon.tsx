import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { NumeralShape } from './illustrations/NumeralShape';

const WIDTH = 26;
const HEIGHT = 21;

/** A decorative bar-and-dot numeral, as tall as one line of body text. */
export function NumeralIcon({ value, color }: { value: number; color: string }): ReactElement {
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <NumeralShape value={value} x={WIDTH / 2} y={HEIGHT / 2} size={WIDTH} color={color} />
    </Svg>
  );
}
