import { memo, useMemo, type ReactElement } from 'react';

import type { BoardProps } from '../../boards/boardProps';
import type { Frame } from '../../boards/geometry';
import { ValueBoard } from '../../boards/input/ValueBoard';
import { CandidateList } from '../../boards/shapes/CandidateList';
import { CellFace, getCellKind, type CellKind } from '../../boards/shapes/CellFace';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { TopLayer } from '../../boards/shapes/TopLayer';
import { getGridSize, getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { boardColors } from '../../theme';
import { Arrows } from './Arrows';
import { getCourtIndex, type SuccessorGivens } from './givens';
import { createLayout } from './layout';
import { LordFace } from './LordFace';
import { NightCourts } from './NightCourts';

interface LordCellProps {
  readonly frame: Frame;
  readonly kind: CellKind;
  readonly lord: number;
  readonly pencilMarks?: readonly number[];
}

const LordCell = memo(function LordCell({
  frame,
  kind,
  lord,
  pencilMarks,
}: LordCellProps): ReactElement {
  const isEntry = kind === 'entry';
  const color = isEntry ? boardColors.entry : boardColors.given;
  return (
    <>
      <CellFace frame={frame} kind={kind} />
      {kind === 'empty' ? (
        pencilMarks && <CandidateList frame={frame} labels={pencilMarks} />
      ) : (
        <LordFace {...{ frame, lord, color, isEntry }} />
      )}
    </>
  );
});

export function Board(board: BoardProps<SuccessorGivens>): ReactElement {
  const { givens, values, pencilMarks, completedClues } = board;
  const size = getGridSize(givens.grid);
  const layout = useMemo(() => createLayout(givens), [givens]);

  const getCellLabel = (cell: number): Message => ({
    key: 'labels.cell',
    params: {
      ...getPositionParams(size, cell),
      court: getCourtIndex(size, cell) + 1,
      context: getCellKind(board, cell),
      lord: values[cell],
    },
  });
  const getClueLabel = (clue: number): Message => {
    const [from, to] = givens.arrows[clue].map((cell) => getPositionParams(size, cell));
    return { key: 'labels.arrow', params: { ...from, toRow: to.row, toColumn: to.column } };
  };

  return (
    <ValueBoard
      {...{ board, layout, getCellLabel, getClueLabel }}
      // A hint's notes would cover the arrows.
      renderOverlay={(scale) => (
        <TopLayer {...{ layout, scale }}>
          <Arrows {...{ layout, completedClues }} arrows={givens.arrows} />
        </TopLayer>
      )}
    >
      <NightCourts layout={layout} />
      <ShapeList>
        {layout.cellFrames.map((frame, cell) => (
          <LordCell
            key={cell}
            frame={frame}
            kind={getCellKind(board, cell)}
            lord={values[cell]}
            pencilMarks={pencilMarks[cell]}
          />
        ))}
      </ShapeList>
    </ValueBoard>
  );
}
