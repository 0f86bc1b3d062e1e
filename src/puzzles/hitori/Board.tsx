import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import { BOARD_WIDTH, createGridFrames, getFramesPath } from '../../boards/geometry';
import { PaintBoard } from '../../boards/input/PaintBoard';
import { createSinglePieceDrag } from '../../boards/input/singlePieceDrag';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { getDaySignName } from '../../calendar/tzolkin';
import { getGridSize, getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { Codex, PAPER_COLOR } from './Codex';
import { KEPT, SHADED, type HitoriGivens } from './givens';
import { createGrid, getBoardHeight } from './layout';
import { SignCell } from './SignCell';

const CELL_GAP = 2;
const LABEL_CONTEXTS: Readonly<Record<number, string>> = {
  [EMPTY]: 'open',
  [KEPT]: 'kept',
  [SHADED]: 'shaded',
};

export function Board(props: BoardProps<HitoriGivens>): ReactElement {
  const { givens } = props;
  // A note would cover its sign. The explanations say why a sign without a ring stays.
  const board = { ...props, highlights: { ...props.highlights, notes: [] } };
  const signs = givens.grid.flat();
  const grid = useMemo(() => createGrid(getGridSize(givens.grid)), [givens]);
  const cellFrames = useMemo(
    () => createGridFrames(grid.size, grid.origin, grid.pitch, CELL_GAP),
    [grid],
  );
  const layout = { width: BOARD_WIDTH, height: getBoardHeight(grid), cellFrames, clueFrames: [] };

  // Outlines are hard to find among so many framed signs, so an explanation fades the others.
  const { regionCells = [], evidenceCells = [], targetCells = [], isLesson } = board.highlights;
  const hintCells = [...regionCells, ...evidenceCells, ...targetCells];
  const isExplaining = targetCells.length > 0 && !isLesson;
  const fadedFrames = cellFrames.filter(
    (_, cell) => isExplaining && board.values[cell] !== SHADED && !hintCells.includes(cell),
  );

  const getCellLabel = (cell: number): Message => ({
    key: 'labels.cell',
    params: {
      ...getPositionParams(grid.size, cell),
      context: LABEL_CONTEXTS[board.values[cell]],
      sign: getDaySignName(signs[cell]),
    },
  });

  return (
    <PaintBoard
      {...{ board, layout, getCellLabel }}
      initialTool={SHADED}
      getPaintedCells={createSinglePieceDrag(board, SHADED)}
      hidesQuestionMarks
    >
      {(values) => (
        <>
          <Codex grid={grid} />
          <ShapeList>
            {cellFrames.map((frame, cell) => (
              <SignCell key={cell} frame={frame} signIndex={signs[cell]} value={values[cell]} />
            ))}
          </ShapeList>
          {isExplaining && (
            <Path d={getFramesPath(fadedFrames)} fill={PAPER_COLOR} fillOpacity={0.6} />
          )}
        </>
      )}
    </PaintBoard>
  );
}
