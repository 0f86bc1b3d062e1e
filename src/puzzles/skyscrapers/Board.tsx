import { memo, useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import { getCenter, type Frame } from '../../boards/geometry';
import { ValueBoard } from '../../boards/input/ValueBoard';
import { CandidateList } from '../../boards/shapes/CandidateList';
import { CellFace, getCellKind, type CellKind } from '../../boards/shapes/CellFace';
import { LargeDigitNumeral } from '../../boards/shapes/LargeDigitNumeral';
import {
  COMPLETED_CLUE_OPACITY,
  getArrowheadPath,
  getCheckPath,
} from '../../boards/shapes/markPaths';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { boardColors } from '../../theme';
import { listCluedSightLines, listSightLines, type Side, type SkyscrapersGivens } from './givens';
import { Grounds } from './Grounds';
import { createLayout, VIEW_DIRECTIONS } from './layout';
import { Temple } from './Temple';

interface PlotProps {
  readonly frame: Frame;
  readonly kind: CellKind;
  readonly height: number;
  readonly pencilMarks?: readonly number[];
}

const Plot = memo(function Plot({ frame, kind, height, pencilMarks }: PlotProps): ReactElement {
  const isEntry = kind === 'entry';
  const color = isEntry ? boardColors.entry : boardColors.given;
  const { x, y, width } = frame;
  return (
    <>
      <CellFace frame={frame} kind={kind} />
      {kind === 'empty' ? (
        <Path
          d={`M${x + width * 0.16} ${y + width * 0.87}h${width * 0.68}`}
          stroke={boardColors.line}
          strokeOpacity={0.6}
          strokeWidth={3}
          strokeDasharray={[width * 0.14, width * 0.04]}
        />
      ) : (
        <Temple {...getCenter(frame)} size={width} {...{ height, color, isEntry }} />
      )}
      {kind === 'empty' && pencilMarks && <CandidateList frame={frame} labels={pencilMarks} />}
    </>
  );
});

interface SideClueProps {
  readonly frame: Frame;
  readonly side: Side;
  readonly visibleCount: number;
  readonly isCompleted: boolean;
}

const SideClue = memo(function SideClue({
  frame,
  side,
  visibleCount,
  isCompleted,
}: SideClueProps): ReactElement {
  const { x, y } = getCenter(frame);
  const direction = VIEW_DIRECTIONS[side];
  const markCenter = { x: x + direction.x * 14, y: y + direction.y * 14 };
  return (
    <>
      <LargeDigitNumeral
        x={x - direction.x * 4}
        y={y - direction.y * 4}
        strokesWidth={22}
        maxHeight={28}
        digitSize={18}
        value={visibleCount}
        opacity={isCompleted ? COMPLETED_CLUE_OPACITY : 1}
      />
      {isCompleted ? (
        <Path
          d={getCheckPath(markCenter, 7)}
          fill="none"
          stroke={boardColors.pencil}
          strokeWidth={1.5}
        />
      ) : (
        <Path d={getArrowheadPath(markCenter, direction, 6)} fill={boardColors.edge} />
      )}
    </>
  );
});

export function Board(board: BoardProps<SkyscrapersGivens>): ReactElement {
  const { givens, values, pencilMarks, completedClues } = board;
  const size = givens.grid.length;
  const layout = useMemo(() => createLayout(givens), [givens]);
  const sightLines = useMemo(() => listSightLines(size), [size]);
  const cluedLines = useMemo(() => listCluedSightLines(givens), [givens]);

  const getCellLabel = (cell: number): Message => ({
    key: 'labels.plot',
    params: {
      ...getPositionParams({ rowCount: size, columnCount: size }, cell),
      context: getCellKind(board, cell),
      height: values[cell],
    },
  });
  const getClueLabel = (clue: number): Message => {
    const { side, line } = sightLines[clue];
    return {
      key: 'labels.clue',
      params: { context: side, line, visibleCount: givens[side][line - 1] },
    };
  };

  return (
    <ValueBoard {...{ board, layout, getCellLabel, getClueLabel }}>
      <Grounds layout={layout} />
      <ShapeList>
        {cluedLines.map(({ clue, side, visibleCount }) => {
          const frame = layout.clueFrames[clue];
          const isCompleted = completedClues.has(clue);
          return frame && <SideClue key={clue} {...{ frame, side, visibleCount, isCompleted }} />;
        })}
      </ShapeList>
      <ShapeList>
        {layout.cellFrames.map((frame, cell) => (
          <Plot
            key={cell}
            frame={frame}
            kind={getCellKind(board, cell)}
            height={values[cell]}
            pencilMarks={pencilMarks[cell]}
          />
        ))}
      </ShapeList>
    </ValueBoard>
  );
}
