import { memo, useMemo, type ReactElement } from 'react';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import type { BoardProps } from '../../boards/boardProps';
import { getCenter, type Frame, type Point } from '../../boards/geometry';
import { PaintBoard } from '../../boards/input/PaintBoard';
import { BoardText } from '../../boards/shapes/BoardText';
import { CellFace, getCellKind, type CellKind } from '../../boards/shapes/CellFace';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { Tablet } from '../../boards/shapes/Tablet';
import { getGridSize, getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { selectShowsArabicDigits } from '../../settings/settingsSlice';
import { useAppSelector } from '../../state/hooks';
import { boardColors } from '../../theme';
import { COUNTER_ART } from './counterArt';
import {
  BAR,
  DOT,
  getCounterName,
  getPlacedCount,
  getRequiredCount,
  listLines,
  type BarAndDotGivens,
} from './givens';
import { createLayout } from './layout';
import { LineNumeral } from './LineNumeral';
import { Mat } from './Mat';

interface CounterCellProps {
  readonly frame: Frame;
  readonly kind: CellKind;
  readonly counter: number;
  readonly hasDigit: boolean;
}

const CounterCell = memo(function CounterCell({
  frame,
  kind,
  counter,
  hasDigit,
}: CounterCellProps): ReactElement {
  if (kind === 'empty') return <CellFace frame={frame} kind={kind} />;
  const { x, y } = getCenter(frame);
  const side = frame.width;
  const color = kind === 'entry' ? boardColors.entry : boardColors.given;
  return (
    <>
      <CellFace frame={frame} kind={kind} />
      <ArtShape
        art={COUNTER_ART[counter]}
        x={x}
        y={hasDigit ? y - 0.16 * side : y}
        size={0.76 * side}
        color={color}
      />
      {hasDigit && (
        <BoardText
          x={x}
          y={y + 0.26 * side}
          size={Math.max(15, 0.21 * side)}
          color={color}
          font={kind === 'entry' ? 'sansBoldItalic' : 'sansBold'}
        >
          {counter}
        </BoardText>
      )}
    </>
  );
});

/** Fills the corner between the two rows of numerals. */
const CacaoPods = memo(function CacaoPods({ x, y }: Point): ReactElement {
  return (
    <>
      <ArtShape art={boardPieces.cacaoPod} x={x - 6} y={y - 4} size={34} rotation={-35} />
      <ArtShape art={boardPieces.cacaoPod} x={x + 5} y={y + 4} size={38} rotation={25} />
    </>
  );
});

export function Board(board: BoardProps<BarAndDotGivens>): ReactElement {
  const { givens, completedClues } = board;
  const hasDigit = useAppSelector(selectShowsArabicDigits);
  const layout = useMemo(() => createLayout(givens), [givens]);
  const lines = useMemo(() => listLines(givens), [givens]);

  const getCellLabel = (cell: number): Message => {
    const kind = getCellKind(board, cell);
    const params = { ...getPositionParams(getGridSize(givens.grid), cell), context: kind };
    if (kind === 'empty') return { key: 'labels.cell', params };
    return {
      key: 'labels.cell',
      params: { ...params, counter: getCounterName(board.values[cell]) },
    };
  };
  const getClueLabel = (clue: number): Message => {
    const line = lines[clue];
    return {
      key: 'labels.clue',
      params: {
        context: line.direction,
        line: line.number,
        total: line.total,
        barCount: getRequiredCount(line, BAR),
        dotCount: getRequiredCount(line, DOT),
      },
    };
  };

  return (
    <PaintBoard {...{ board, layout, getCellLabel, getClueLabel }} initialTool={BAR}>
      {(values) => (
        <>
          <Tablet width={layout.width} height={layout.height} />
          <Mat frame={layout.matFrame} />
          <CacaoPods
            x={getCenter(layout.clueFrames[0]).x}
            y={getCenter(layout.clueFrames[lines.length - 1]).y}
          />
          <ShapeList>
            {layout.cellFrames.map((frame, cell) => (
              <CounterCell
                key={cell}
                frame={frame}
                kind={getCellKind({ ...board, values }, cell)}
                counter={values[cell]}
                hasDigit={hasDigit}
              />
            ))}
          </ShapeList>
          <ShapeList>
            {lines.map((line) => (
              <LineNumeral
                key={line.clue}
                frame={layout.clueFrames[line.clue]}
                total={line.total}
                placedBarCount={getPlacedCount(line, values, BAR)}
                placedDotCount={getPlacedCount(line, values, DOT)}
                isCompleted={completedClues.has(line.clue)}
                hasDigit={hasDigit}
              />
            ))}
          </ShapeList>
        </>
      )}
    </PaintBoard>
  );
}
