import { useMemo, type ReactElement } from 'react';

import type { BoardProps } from '../../boards/boardProps';
import { PaintBoard } from '../../boards/input/PaintBoard';
import { createSinglePieceDrag } from '../../boards/input/singlePieceDrag';
import { createLineCountLayout } from '../../boards/lineCountLayout';
import { CrossMarks } from '../../boards/shapes/CrossMarks';
import { LineCountClues } from '../../boards/shapes/LineCountClues';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { getLineCountLabel, listCountedLines } from '../lineCounts';
import { ALTAR, BLANK, createPlaza, STELA, type TentsGivens } from './givens';
import { Altar, PairLinks, Stela } from './Monuments';
import { FOOTER_HEIGHT, HEADER_HEIGHT, Scenery } from './Scenery';

const LAYOUT_OPTIONS = { headerHeight: HEADER_HEIGHT, footerHeight: FOOTER_HEIGHT, cellGap: 2 };

const CELL_STATES: Record<number, string> = {
  [EMPTY]: 'empty',
  [BLANK]: 'crossed',
  [ALTAR]: 'altar',
  [STELA]: 'stela',
};

export function Board(board: BoardProps<TentsGivens>): ReactElement {
  const { givens, completedClues } = board;
  const plaza = useMemo(() => createPlaza(givens), [givens]);
  const layout = useMemo(() => createLineCountLayout(plaza.size, LAYOUT_OPTIONS), [plaza]);
  const lines = useMemo(() => listCountedLines(givens, ALTAR), [givens]);
  const { cellFrames } = layout;

  const getCellLabel = (cell: number): Message => ({
    key: 'labels.cell',
    params: { ...getPositionParams(plaza.size, cell), context: CELL_STATES[board.values[cell]] },
  });

  return (
    <PaintBoard
      {...{ board, layout, getCellLabel }}
      getClueLabel={(clue) => getLineCountLabel(lines[clue])}
      initialTool={ALTAR}
      getPaintedCells={createSinglePieceDrag(board, ALTAR)}
    >
      {(values) => (
        <>
          <Scenery layout={layout} />
          <LineCountClues {...{ layout, lines, completedClues }} />
          <CrossMarks frames={cellFrames.filter((_, cell) => values[cell] === BLANK)} />
          <ShapeList>
            {plaza.stelaCells.map((cell) => (
              <Stela key={cell} frame={cellFrames[cell]} />
            ))}
          </ShapeList>
          {plaza.groundCells.map(
            (cell) => values[cell] === ALTAR && <Altar key={cell} frame={cellFrames[cell]} />,
          )}
          <PairLinks {...{ plaza, cellFrames, values }} />
        </>
      )}
    </PaintBoard>
  );
}
