import { memo, useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import { getCenter, getFramePath, getFramesPath, type Frame } from '../../boards/geometry';
import { ValueBoard } from '../../boards/input/ValueBoard';
import { getCellKind } from '../../boards/shapes/CellFace';
import { LargeDigitCells } from '../../boards/shapes/LargeDigitCell';
import { MemoizedShapes, ShapeList } from '../../boards/shapes/MemoizedShapes';
import { getSortedUnique } from '../../engine/arrays';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { Facade } from './Facade';
import {
  getCompletions,
  listRowCells,
  listTriangles,
  type NumberPyramidGivens,
  type Triangle,
} from './givens';
import { createLayout } from './layout';

/** The tint on the empty and given blocks of a painted row. */
const PAINT_OPACITY = 0.16;

/** Shows whether the block above is the sum or the difference of the two beside it. */
const Joint = memo(function Joint({
  frame,
  isSum,
}: {
  readonly frame: Frame;
  readonly isSum: boolean;
}): ReactElement {
  const { x, y } = getCenter(frame);
  return (
    <>
      <Path d={getFramePath(frame)} fill={boardColors.entry} stroke={boardColors.tile} />
      <Path
        d={`M${x - 3.5} ${y}h7${isSum ? `M${x} ${y - 3.5}v7` : ''}`}
        stroke={boardColors.tile}
        strokeWidth={1.7}
        strokeLinecap="round"
      />
    </>
  );
});

export function Board(board: BoardProps<NumberPyramidGivens>): ReactElement {
  const { givens, values } = board;
  const rowCount = givens.rows.length;
  const layout = useMemo(() => createLayout(rowCount), [rowCount]);
  const triangles = useMemo(() => listTriangles(rowCount), [rowCount]);
  const paintedRowCells = givens.paintedRows.map(listRowCells);

  const washedFrames = paintedRowCells
    .flat()
    .filter((cell) => getCellKind(board, cell) !== 'entry')
    .map((cell) => layout.cellFrames[cell]);

  const isTriangleComplete = (triangle: Triangle): boolean => {
    const [top, left, right] = triangle.map((cell) => values[cell]);
    return ![top, left, right].includes(EMPTY) && getCompletions(left, right).includes(top);
  };
  const getCellLabel = (cell: number): Message => {
    const row = givens.rows.findIndex((_, index) => listRowCells(index).includes(cell));
    return {
      key: givens.paintedRows.includes(row) ? 'labels.paintedBlock' : 'labels.block',
      params: {
        context: getCellKind(board, cell),
        row: row + 1,
        block: listRowCells(row).indexOf(cell) + 1,
        value: values[cell],
      },
    };
  };
  const getRelatedCells = (cell: number): number[] =>
    getSortedUnique(
      [...triangles, ...paintedRowCells].filter((cells) => cells.includes(cell)).flat(),
    );

  return (
    <ValueBoard {...{ board, layout, getCellLabel, getRelatedCells }}>
      <Facade terraces={layout.terraceFrames} paintedRows={givens.paintedRows} />
      <LargeDigitCells board={board} frames={layout.cellFrames} />
      <MemoizedShapes>
        {washedFrames.length > 0 && (
          <Path
            d={getFramesPath(washedFrames)}
            fill={boardColors.clay}
            fillOpacity={PAINT_OPACITY}
          />
        )}
      </MemoizedShapes>
      <ShapeList>
        {triangles.map(
          ([top, left, right]) =>
            isTriangleComplete([top, left, right]) && (
              <Joint
                key={top}
                frame={layout.clueFrames[top]}
                isSum={values[top] === values[left] + values[right]}
              />
            ),
        )}
      </ShapeList>
    </ValueBoard>
  );
}
