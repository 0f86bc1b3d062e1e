import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { daySigns } from '../../art/daySigns';
import {
  createCenteredFrame,
  getCenter,
  getFramePath,
  getPolylinePath,
  insetFrame,
  type Frame,
} from '../../boards/geometry';
import { boardColors } from '../../theme';
import { KEPT, SHADED } from './givens';
import { SIGN_COLORS } from './signColors';

/** The turning points of the brush, as shares of the cell. */
const BRUSH_POINTS = [
  [0.17, 0.33],
  [0.38, 0.16],
  [0.15, 0.62],
  [0.68, 0.15],
  [0.19, 0.84],
  [0.85, 0.24],
  [0.48, 0.85],
  [0.86, 0.56],
  [0.77, 0.83],
];

interface SignCellProps {
  readonly frame: Frame;
  readonly signIndex: number;
  readonly value: number;
}

/** A painted day sign: plain, ringed in jade, or brushed out with the sign faintly showing. */
export const SignCell = memo(function SignCell({
  frame,
  signIndex,
  value,
}: SignCellProps): ReactElement {
  const center = getCenter(frame);
  const side = frame.width;
  const signSize = side * (value === KEPT ? 0.76 : 0.86);
  const sign = { art: daySigns[signIndex], ...center, size: signSize };
  if (value === SHADED) {
    const points = BRUSH_POINTS.map(([x, y]) => ({ x: frame.x + x * side, y: frame.y + y * side }));
    return (
      <>
        <Path
          d={getPolylinePath(points)}
          fill="none"
          stroke={boardColors.given}
          strokeWidth={side * 0.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <ArtShape {...sign} size={side * 0.62} color="#5E5343" />
      </>
    );
  }
  const pigmentFrame = { ...createCenteredFrame(center, signSize * 0.9), radius: signSize * 0.24 };
  return (
    <>
      {value === KEPT && (
        <Path
          d={getFramePath({ ...insetFrame(frame, 1), radius: side * 0.3 })}
          fill={boardColors.tile}
          stroke={boardColors.entry}
          strokeWidth={2.6}
        />
      )}
      <Path d={getFramePath(pigmentFrame)} fill={SIGN_COLORS[signIndex] ?? boardColors.tile} />
      <ArtShape {...sign} color={boardColors.given} />
    </>
  );
});
