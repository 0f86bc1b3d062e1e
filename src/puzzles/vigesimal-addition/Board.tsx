import { memo, useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import { getCenter, type Frame } from '../../boards/geometry';
import { TileBoard } from '../../boards/input/TileBoard';
import { BoardText } from '../../boards/shapes/BoardText';
import { getCellKind } from '../../boards/shapes/CellFace';
import { getArrowheadPath, getCheckPath } from '../../boards/shapes/markPaths';
import { LargeDigitCell } from '../../boards/shapes/LargeDigitCell';
import { MemoizedShapes } from '../../boards/shapes/MemoizedShapes';
import type { Message } from '../../engine/message';
import { boardColors } from '../../theme';
import { appendForcedCarries, getCarryIn, isColumnComplete } from './carries';
import { Codex } from './Codex';
import { createTray, listColumns, ROWS, type VigesimalAdditionGivens } from './givens';
import { createLayout } from './layout';

interface CarryProps {
  readonly frame: Frame;
  /** The top cell of the column that carries. */
  readonly sourceFrame: Frame;
}

const Carry = memo(function Carry({ frame, sourceFrame }: CarryProps): ReactElement {
  const center = getCenter(frame);
  const tip = { x: center.x + 15, y: center.y - 1 };
  const startX = getCenter(sourceFrame).x - 13;
  return (
    <>
      <BoardText {...center} size={16} color={boardColors.entry} font="sansBoldItalic">
        +1
      </BoardText>
      <Path
        d={`M${startX} ${sourceFrame.y - 2}Q${startX - 3} ${tip.y} ${tip.x} ${tip.y}`}
        fill="none"
        stroke={boardColors.entry}
        strokeWidth={1.3}
        strokeDasharray="2 2.5"
      />
      <Path d={getArrowheadPath(tip, { x: -1, y: 0 }, 6)} fill={boardColors.entry} />
    </>
  );
});

export function Board(board: BoardProps<VigesimalAdditionGivens>): ReactElement {
  const { givens, values, pencilMarks } = board;
  const layout = useMemo(() => createLayout(givens), [givens]);
  const columns = useMemo(() => listColumns(givens.sums), [givens]);
  const trays = useMemo(() => [createTray(givens)], [givens]);
  const { cellFrames } = layout;
  const valuesWithCarries = appendForcedCarries(values, columns);

  const cellLabels: Message[] = [];
  for (const column of columns) {
    for (const row of ROWS) {
      const cell = column[row];
      const showsCarry = row === 'upper' && getCarryIn(valuesWithCarries, column) === 1;
      cellLabels[cell] = {
        key: 'labels.digit',
        params: {
          context: getCellKind(board, cell),
          sum: column.sumIndex + 1,
          column: column.index + 1,
          row: { key: `labels.${showsCarry ? 'upperWithCarry' : row}` },
          digit: values[cell],
        },
      };
    }
  }
  const checksPath = columns
    .filter((column) => isColumnComplete(valuesWithCarries, column))
    .map(({ total }) => cellFrames[total])
    .map((frame) => getCheckPath({ x: getCenter(frame).x, y: frame.y + frame.height + 6.5 }, 8))
    .join('');

  return (
    <TileBoard
      {...{ board, layout, trays }}
      getCellLabel={(cell) => cellLabels[cell]}
      formatNote={(value, cell) => (cell < values.length ? value : `+${value}`)}
    >
      <Codex pages={layout.pages} />
      {values.map((value, cell) => (
        <LargeDigitCell
          key={cell}
          frame={cellFrames[cell]}
          kind={getCellKind(board, cell)}
          value={value}
          pencilMarks={pencilMarks[cell]}
        />
      ))}
      {columns.map(
        ({ carryOut, upper }) =>
          carryOut !== undefined &&
          valuesWithCarries[carryOut] === 1 && (
            <Carry key={carryOut} frame={cellFrames[carryOut]} sourceFrame={cellFrames[upper]} />
          ),
      )}
      <MemoizedShapes>
        {checksPath !== '' && (
          <Path
            d={checksPath}
            fill="none"
            stroke={boardColors.entry}
            strokeWidth={1.6}
            strokeLinecap="round"
          />
        )}
      </MemoizedShapes>
    </TileBoard>
  );
}
