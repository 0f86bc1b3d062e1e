import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getCenter, type Frame } from '../../boards/geometry';
import { CandidateList } from '../../boards/shapes/CandidateList';
import { Erosion } from '../../boards/stela/ErodedDigit';
import { RowNumeral } from '../../boards/stela/RowNumeral';
import { getRoughFramePath } from '../../boards/stela/stonePaths';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { splitDigitPair } from '../stela/dateParts';
import { formatFragment } from './givens';

/** Pads a fragment, so that the dot between its digits is not read as a list separator. */
export function formatCandidate(fragment: number): string {
  return `\u00a0${formatFragment(fragment)}\u00a0`;
}

interface GapProps {
  readonly frame: Frame;
  readonly fragment: number;
  readonly pencilMarks?: readonly number[];
}

/** A break two digits wide, or the shard that fills it. */
export const Gap = memo(function Gap({ frame, fragment, pencilMarks }: GapProps): ReactElement {
  if (fragment === EMPTY) {
    return (
      <>
        <Erosion frame={frame} />
        {pencilMarks && <CandidateList frame={frame} labels={pencilMarks.map(formatCandidate)} />}
      </>
    );
  }
  const { x, y } = getCenter(frame);
  const outline = getRoughFramePath(frame, 3.5);
  return (
    <>
      <Path d={outline} fill={boardColors.edge} transform="translate(0 2)" />
      <Path d={outline} fill={boardColors.tile} stroke={boardColors.line} strokeWidth={0.8} />
      <Path d={`M${x} ${y - 10}v20`} stroke={boardColors.line} strokeDasharray="1.5 3" />
      {splitDigitPair(fragment).map((digit, side) => (
        <RowNumeral
          key={side}
          frame={{ ...frame, x: side === 0 ? frame.x : x, width: frame.width / 2 }}
          value={digit}
          isEntry
        />
      ))}
    </>
  );
});
