import { memo, useCallback, useMemo, type ReactElement } from 'react';

import type { BoardProps } from '../../boards/boardProps';
import { getCenter, insetFrame, type Frame } from '../../boards/geometry';
import { ValueBoard } from '../../boards/input/ValueBoard';
import { CandidateList } from '../../boards/shapes/CandidateList';
import { CellFace, getCellKind, type CellKind } from '../../boards/shapes/CellFace';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { getGridSize, getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { boardColors } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import { formatValue, GAP, listLineGroups, type LabyrinthGivens } from './givens';
import { Labyrinth } from './Labyrinth';
import { createLayout } from './layout';
import { StationFace } from './StationFace';
import { STATION_COLORS } from './stationSigns';

const PENCIL_COLOR = '#2F4B4D';

interface SquareProps {
  readonly frame: Frame;
  readonly kind: CellKind;
  readonly value: number;
  readonly pencilMarks?: readonly number[];
}

const Square = memo(function Square({
  frame,
  kind,
  value,
  pencilMarks,
}: SquareProps): ReactElement | null {
  if (kind === 'empty') {
    return pencilMarks ? (
      <CandidateList
        frame={insetFrame(frame, 1)}
        labels={pencilMarks.map(formatValue)}
        color={PENCIL_COLOR}
      />
    ) : null;
  }
  const isEntry = kind === 'entry';
  return (
    <>
      {value !== GAP && <CellFace frame={frame} kind={kind} />}
      <StationFace
        {...getCenter(frame)}
        {...{ value, isEntry }}
        size={frame.width}
        signColor={STATION_COLORS[value - 1]}
        color={isEntry ? boardColors.entry : boardColors.given}
      />
    </>
  );
});

export function Board(board: BoardProps<LabyrinthGivens>): ReactElement {
  const { typeId, givens, values, pencilMarks } = board;
  const { grid, channel } = givens;
  const { getText } = usePuzzleText(typeId);
  const layout = useMemo(() => createLayout(givens), [givens]);
  const formatDayCount = useCallback(
    (dayCount: number) => getText('board.days', { dayCount }),
    [getText],
  );

  const getCellLabel = (square: number): Message => ({
    key: 'labels.square',
    params: {
      ...getPositionParams(getGridSize(grid), square),
      context: values[square] === GAP ? 'gap' : getCellKind(board, square),
      order: channel.indexOf(square) + 1,
      value: values[square],
    },
  });
  const getRelatedCells = (square: number): number[] =>
    listLineGroups(grid.length)
      .filter(({ cells }) => cells.includes(square))
      .flatMap(({ cells }) => cells)
      .filter((other) => other !== square);

  return (
    <ValueBoard {...{ board, layout, getCellLabel, getRelatedCells }} formatNote={formatValue}>
      <Labyrinth layout={layout} formatDayCount={formatDayCount} />
      <ShapeList>
        {layout.cellFrames.map((frame, square) => (
          <Square
            key={square}
            frame={frame}
            kind={getCellKind(board, square)}
            value={values[square]}
            pencilMarks={pencilMarks[square]}
          />
        ))}
      </ShapeList>
    </ValueBoard>
  );
}
