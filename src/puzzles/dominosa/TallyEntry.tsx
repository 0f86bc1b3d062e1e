import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getCenter, getFramePath, type Frame } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { COMPLETED_CLUE_OPACITY } from '../../boards/shapes/markPaths';
import { boardColors } from '../../theme';

interface TallyEntryProps {
  readonly frame: Frame;
  readonly name: string;
  /** How many counters on the board show this pair. */
  readonly useCount: number;
}

/** A pair of the set: raised until it is used, then sunk and dim, and inverted when repeated. */
export const TallyEntry = memo(function TallyEntry({
  frame,
  name,
  useCount,
}: TallyEntryProps): ReactElement {
  const isUsed = useCount === 1;
  const isRepeated = useCount > 1;
  const faceColor = isRepeated ? boardColors.error : boardColors.tile;
  return (
    <>
      <Path
        d={getFramePath(frame)}
        fill={isUsed ? boardColors.recess : faceColor}
        stroke={isUsed ? 'none' : boardColors.edge}
      />
      <BoardText
        {...getCenter(frame)}
        size={15}
        color={isRepeated ? boardColors.tile : boardColors.given}
        opacity={isUsed ? COMPLETED_CLUE_OPACITY : 1}
      >
        {name}
      </BoardText>
    </>
  );
});
