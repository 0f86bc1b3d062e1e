import { memo, type ReactElement } from 'react';

import { getCenter, type Frame } from '../geometry';
import { CandidateList } from './CandidateList';
import { CellFace, type CellKind } from './CellFace';
import { Numeral } from './Numeral';

interface NumeralCellProps {
  readonly frame: Frame;
  readonly kind: CellKind;
  readonly value: number;
  readonly pencilMarks?: readonly number[];
}

/** A cell that holds a bar-and-dot numeral, or pencil marks while it is empty. */
export const NumeralCell = memo(function NumeralCell({
  frame,
  kind,
  value,
  pencilMarks,
}: NumeralCellProps): ReactElement {
  const size = Math.min(frame.width, frame.height);
  return (
    <>
      <CellFace frame={frame} kind={kind} />
      {kind === 'empty' ? (
        pencilMarks && <CandidateList frame={frame} labels={pencilMarks} />
      ) : (
        <Numeral {...getCenter(frame)} size={size} value={value} isEntry={kind === 'entry'} />
      )}
    </>
  );
});
