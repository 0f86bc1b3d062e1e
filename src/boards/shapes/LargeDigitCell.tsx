import { memo, type ComponentProps, type ReactElement } from 'react';

import type { BoardState } from '../boardProps';
import { getCenter, type Frame } from '../geometry';
import { CellFace, getCellKind } from './CellFace';
import { LargeDigitNumeral } from './LargeDigitNumeral';
import { ShapeList } from './MemoizedShapes';
import { NumeralCell } from './NumeralCell';

const MIN_DIGIT_SIZE = 18;

/** A `NumeralCell` whose Arabic digit stays legible on a dense board. */
export const LargeDigitCell = memo(function LargeDigitCell(
  props: ComponentProps<typeof NumeralCell>,
): ReactElement {
  const { frame, kind, value } = props;
  if (kind === 'empty') return <NumeralCell {...props} />;
  return (
    <>
      <CellFace frame={frame} kind={kind} />
      <LargeDigitNumeral
        {...getCenter(frame)}
        value={value}
        strokesWidth={0.6 * Math.min(frame.width, frame.height)}
        maxHeight={0.8 * frame.height}
        digitSize={Math.max(MIN_DIGIT_SIZE, 0.33 * frame.height)}
        isEntry={kind === 'entry'}
      />
    </>
  );
});

interface LargeDigitCellsProps {
  readonly board: BoardState;
  /** One frame per entry cell. */
  readonly frames: readonly Frame[];
}

export function LargeDigitCells({ board, frames }: LargeDigitCellsProps): ReactElement {
  return (
    <ShapeList>
      {frames.map((frame, cell) => (
        <LargeDigitCell
          key={cell}
          frame={frame}
          kind={getCellKind(board, cell)}
          value={board.values[cell]}
          pencilMarks={board.pencilMarks[cell]}
        />
      ))}
    </ShapeList>
  );
}
