import { memo, useMemo, type ReactElement } from 'react';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import type { BoardProps } from '../../boards/boardProps';
import { getCenter, type Frame } from '../../boards/geometry';
import { ValueBoard } from '../../boards/input/ValueBoard';
import { getCellKind } from '../../boards/shapes/CellFace';
import { LargeDigitNumeral } from '../../boards/shapes/LargeDigitNumeral';
import { LargeDigitCell } from '../../boards/shapes/LargeDigitCell';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { getGridSize, getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { listGridIndexes, listRuns, type KakuroGivens, type Run } from './givens';
import { createLayout } from './layout';
import { RunTag, type TagState } from './RunTag';
import { Storeroom } from './Storeroom';

const Sack = memo(function Sack({
  frame,
  value,
}: {
  readonly frame: Frame;
  readonly value: number;
}): ReactElement {
  const { x, y } = getCenter(frame);
  return (
    <>
      <ArtShape art={boardPieces.cacaoSack} x={x} y={y} size={1.06 * frame.width} />
      <LargeDigitNumeral
        x={x}
        y={y + 0.1 * frame.width}
        strokesWidth={0.52 * frame.width}
        maxHeight={0.62 * frame.width}
        digitSize={Math.max(18, 0.28 * frame.width)}
        value={value}
        isEntry
      />
    </>
  );
});

export function Board(board: BoardProps<KakuroGivens>): ReactElement {
  const { givens, values, pencilMarks, completedClues, input } = board;
  const layout = useMemo(() => createLayout(givens), [givens]);
  const runs = useMemo(() => listRuns(givens), [givens]);
  const gridIndexes = useMemo(() => listGridIndexes(givens.grid), [givens]);
  const selectedCell = input?.selection.target;

  const getCellPosition = (cell: number): { row: number; column: number } =>
    getPositionParams(getGridSize(givens.grid), gridIndexes[cell]);
  const getCellLabel = (cell: number): Message => {
    const [across, down] = runs.filter((run) => run.cells.includes(cell));
    return {
      key: 'labels.cell',
      params: {
        ...getCellPosition(cell),
        context: getCellKind(board, cell),
        value: values[cell],
        acrossTotal: across.total,
        downTotal: down.total,
      },
    };
  };
  const getClueLabel = (clue: number): Message => {
    const { direction, cells, total } = runs[clue];
    return {
      key: 'labels.tag',
      params: { ...getCellPosition(cells[0]), context: direction, total, cellCount: cells.length },
    };
  };
  const getTagState = ({ clue, cells }: Run): TagState => {
    if (completedClues.has(clue)) return 'completed';
    return selectedCell !== undefined && cells.includes(selectedCell) ? 'selected' : 'open';
  };

  return (
    <ValueBoard {...{ board, layout, getCellLabel, getClueLabel }}>
      <Storeroom layout={layout} />
      <ShapeList>
        {layout.cellFrames.map((frame, cell) => {
          const kind = getCellKind(board, cell);
          const value = values[cell];
          return kind === 'entry' ? (
            <Sack key={cell} frame={frame} value={value} />
          ) : (
            <LargeDigitCell
              key={cell}
              {...{ frame, kind, value }}
              pencilMarks={pencilMarks[cell]}
            />
          );
        })}
      </ShapeList>
      <ShapeList>
        {runs.map((run) => (
          <RunTag
            key={run.clue}
            frame={layout.clueFrames[run.clue]}
            direction={run.direction}
            total={run.total}
            state={getTagState(run)}
          />
        ))}
      </ShapeList>
    </ValueBoard>
  );
}
