import isEqual from 'fast-deep-equal/react';
import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { boardColors } from '../../theme';
import { getCenter, type Frame } from '../geometry';
import { getCrossPath } from './markPaths';

const MAX_CROSS_SIZE = 13;

/** Draws a cross in each of `frames` as one native view. */
export const CrossMarks = memo(function CrossMarks({
  frames,
}: {
  readonly frames: readonly Frame[];
}): ReactElement {
  const path = frames
    .map((frame) => getCrossPath(getCenter(frame), Math.min(MAX_CROSS_SIZE, 0.34 * frame.width)))
    .join('');
  return <Path d={path} stroke={boardColors.pencil} strokeWidth={1.7} strokeLinecap="round" />;
}, isEqual);
