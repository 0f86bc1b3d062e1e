import { Fragment, memo, useMemo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import type { BoardProps } from '../../boards/boardProps';
import { getCenter, getFramesPath, insetFrame, type Frame } from '../../boards/geometry';
import { ValueBoard } from '../../boards/input/ValueBoard';
import { getCellKind } from '../../boards/shapes/CellFace';
import { Numeral } from '../../boards/shapes/Numeral';
import { NumeralCell } from '../../boards/shapes/NumeralCell';
import { Tablet } from '../../boards/shapes/Tablet';
import { getGridSize, getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { selectShowsArabicDigits } from '../../settings/settingsSlice';
import { useAppSelector } from '../../state/hooks';
import { boardColors } from '../../theme';
import { listGridIndexes, listRuns, type KakuroGivens, type Run } from './givens';
import { createLayout, type KakuroLayout } from './layout';
import { RunTag, type TagState } from './RunTag';

const POD_ROTATIONS = [-20, 35, 80, -55, 10];
const LEAF_PATH = 'M0 0C5-9 17-10 27-3 19 5 7 6 0 0Z';
const MAT_COLOR = '#A9814F';

/** The mats under the cells, and a cacao pod on each spare square. */
const Storeroom = memo(function Storeroom({
  layout,
}: {
  readonly layout: KakuroLayout;
}): ReactElement {
  const matFrames = layout.cellFrames.map((frame) => ({ ...insetFrame(frame, -2.3), radius: 2 }));
  return (
    <>
      <Path d={getFramesPath(matFrames)} fill={MAT_COLOR} />
      {layout.spareFrames.map((frame, index) => {
        const { x, y } = getCenter(frame);
        const rotation = POD_ROTATIONS[index % POD_ROTATIONS.length];
        const size = Math.min(52, 0.8 * frame.width);
        return (
          <Fragment key={index}>
            <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${size / 48})`}>
              <Path d={LEAF_PATH} fill={boardColors.forest} transform="translate(2 -10)" />
              <Path d={LEAF_PATH} fill="#6F9A6F" transform="translate(2 -12) rotate(190)" />
            </G>
            <ArtShape art={boardPieces.cacaoPod} {...{ x, y, size, rotation }} />
          </Fragment>
        );
      })}
    </>
  );
});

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
      <Numeral x={x} y={y + 0.1 * frame.width} size={0.88 * frame.width} value={value} isEntry />
    </>
  );
});

export function Board(board: BoardProps<KakuroGivens>): ReactElement {
  const { givens, values, pencilMarks, completedClues, input } = board;
  const hasDigit = useAppSelector(selectShowsArabicDigits);
  const layout = useMemo(() => createLayout(givens), [givens]);
  const runs = useMemo(() => listRuns(givens), [givens]);
  const gridIndexes = useMemo(() => listGridIndexes(givens.grid), [givens]);
  const selectedCell = input?.selection.target;

  const getPosition = (cell: number): { row: number; column: number } =>
    getPositionParams(getGridSize(givens.grid), gridIndexes[cell]);
  const getCellLabel = (cell: number): Message => {
    const [across, down] = runs.filter((run) => run.cells.includes(cell));
    return {
      key: 'labels.cell',
      params: {
        ...getPosition(cell),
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
      params: { ...getPosition(cells[0]), context: direction, total, cellCount: cells.length },
    };
  };
  const getTagState = ({ clue, cells }: Run): TagState => {
    if (completedClues.has(clue)) return 'completed';
    return selectedCell !== undefined && cells.includes(selectedCell) ? 'selected' : 'open';
  };

  return (
    <ValueBoard {...{ board, layout, getCellLabel, getClueLabel }}>
      <Tablet width={layout.width} height={layout.height} />
      <Storeroom layout={layout} />
      {layout.cellFrames.map((frame, cell) => {
        const kind = getCellKind(board, cell);
        const value = values[cell];
        return kind === 'entry' ? (
          <Sack key={cell} frame={frame} value={value} />
        ) : (
          <NumeralCell key={cell} {...{ frame, kind, value }} pencilMarks={pencilMarks[cell]} />
        );
      })}
      {runs.map((run) => (
        <RunTag
          key={run.clue}
          frame={layout.clueFrames[run.clue]}
          direction={run.direction}
          total={run.total}
          state={getTagState(run)}
          hasDigit={hasDigit}
        />
      ))}
    </ValueBoard>
  );
}
