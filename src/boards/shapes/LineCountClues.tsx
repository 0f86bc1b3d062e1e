import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { CountedLine } from '../../puzzles/lineCounts';
import { boardColors } from '../../theme';
import { getCenter } from '../geometry';
import type { LineCountLayout } from '../lineCountLayout';
import { COMPLETED_CLUE_OPACITY, getCheckPath } from './markPaths';
import { Numeral } from './Numeral';

const MAX_NUMERAL_SIZE = 44;

interface LineCountCluesProps {
  readonly layout: LineCountLayout;
  readonly lines: readonly CountedLine[];
  readonly completedClues: ReadonlySet<number>;
}

/** The numeral of each row and column, dimmed and ticked while its count is met. */
export const LineCountClues = memo(function LineCountClues({
  layout,
  lines,
  completedClues,
}: LineCountCluesProps): ReactElement {
  const size = Math.min(MAX_NUMERAL_SIZE, layout.pitch + 3);
  const checksPath = [...completedClues]
    .map((clue) => getCenter(layout.clueFrames[clue]))
    .map(({ x, y }) => getCheckPath({ x: x + 11, y: y + 0.17 * size }, 6))
    .join('');
  return (
    <>
      {lines.map(({ clue, total }) => (
        <Numeral
          key={clue}
          {...getCenter(layout.clueFrames[clue])}
          size={size}
          value={total}
          opacity={completedClues.has(clue) ? COMPLETED_CLUE_OPACITY : 1}
        />
      ))}
      <Path d={checksPath} fill="none" stroke={boardColors.pencil} strokeWidth={1.4} />
    </>
  );
});
