import { useMemo, type ReactElement } from 'react';

import type { BoardProps } from '../../boards/boardProps';
import { getStraightRun } from '../../boards/input/dragPaths';
import { PaintBoard } from '../../boards/input/PaintBoard';
import { getCellKind } from '../../boards/shapes/CellFace';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { getGridSize, getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { Almanac } from './Almanac';
import { listMarks, SHORT_MONTH, type TakuzuGivens } from './givens';
import { createLayout } from './layout';
import { MarkLayer } from './MarkLayer';
import { MoonCell } from './MoonCell';

export const INITIAL_TOOL = SHORT_MONTH;

export function Board(board: BoardProps<TakuzuGivens>): ReactElement {
  const { givens, completedClues } = board;
  const size = getGridSize(givens.grid);
  const layout = useMemo(() => createLayout(givens), [givens]);
  const marks = useMemo(() => listMarks(givens), [givens]);

  const getCellLabel = (cell: number): Message => ({
    key: 'labels.cell',
    params: {
      ...getPositionParams(size, cell),
      context: getCellKind(board, cell),
      value: board.values[cell],
    },
  });
  const getClueLabel = (clue: number): Message => {
    const { cells, isEqual } = marks[clue];
    const other = getPositionParams(size, cells[1]);
    return {
      key: isEqual ? 'labels.equalMark' : 'labels.unequalMark',
      params: {
        ...getPositionParams(size, cells[0]),
        otherRow: other.row,
        otherColumn: other.column,
      },
    };
  };

  return (
    <PaintBoard
      {...{ board, layout, getCellLabel, getClueLabel }}
      getPaintedCells={(path) => getStraightRun(size, path)}
      initialTool={INITIAL_TOOL}
      renderOverlay={(scale) => <MarkLayer {...{ layout, marks, completedClues, scale }} />}
    >
      {(values) => (
        <>
          <Almanac layout={layout} />
          <ShapeList>
            {layout.cellFrames.map((frame, cell) => (
              <MoonCell
                key={cell}
                frame={frame}
                kind={getCellKind({ ...board, values }, cell)}
                value={values[cell]}
              />
            ))}
          </ShapeList>
        </>
      )}
    </PaintBoard>
  );
}
