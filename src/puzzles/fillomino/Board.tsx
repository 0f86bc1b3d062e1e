import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import {
  BOARD_WIDTH,
  createGridFrames,
  getCenter,
  getFramesPath,
  insetFrame,
} from '../../boards/geometry';
import { ValueBoard } from '../../boards/input/ValueBoard';
import { CandidateList } from '../../boards/shapes/CandidateList';
import { getCellKind } from '../../boards/shapes/CellFace';
import { Numeral } from '../../boards/shapes/Numeral';
import { getGridSize, getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { createGrid, Farmland, getBoardHeight } from './Farmland';
import { createField, isPlotFinished, listPlots, type Plot } from './field';
import type { FillominoGivens } from './givens';
import { Harvest, PlotBeds } from './PlotBeds';

const CELL_GAP = 3;
const FINISHED_GIVEN_OPACITY = 0.7;

export function Board(board: BoardProps<FillominoGivens>): ReactElement {
  const { givens, values, pencilMarks } = board;
  const field = useMemo(() => createField(givens), [givens]);
  const grid = useMemo(() => createGrid(getGridSize(givens.grid)), [givens]);
  const cellFrames = useMemo(
    () => createGridFrames(grid.size, grid.origin, grid.pitch, CELL_GAP),
    [grid],
  );
  const layout = { width: BOARD_WIDTH, height: getBoardHeight(grid), cellFrames, clueFrames: [] };
  const plots = listPlots(field, values);
  const findPlot = (cell: number): Plot | undefined =>
    plots.find(({ cells }) => cells.includes(cell));
  const finishedCells = plots.filter(isPlotFinished).flatMap(({ cells }) => cells);
  const entryTilesPath = getFramesPath(
    cellFrames
      .filter((_, cell) => getCellKind(board, cell) === 'entry')
      .map((frame) => ({ ...insetFrame(frame, grid.pitch * 0.12), radius: grid.pitch * 0.2 })),
  );

  const getCellLabel = (cell: number): Message => ({
    key: 'labels.cell',
    params: {
      ...getPositionParams(grid.size, cell),
      context: getCellKind(board, cell),
      size: values[cell],
      currentSize: findPlot(cell)?.cells.length ?? 0,
    },
  });

  function renderCell(cell: number): ReactElement | undefined {
    const frame = cellFrames[cell];
    if (values[cell] === EMPTY) {
      const marks = pencilMarks[cell];
      return marks && <CandidateList key={cell} frame={frame} labels={marks} color="#4A3A22" />;
    }
    const isEntry = getCellKind(board, cell) === 'entry';
    return (
      <Numeral
        key={cell}
        {...getCenter(frame)}
        size={grid.pitch * 0.86}
        value={values[cell]}
        isEntry={isEntry}
        opacity={!isEntry && finishedCells.includes(cell) ? FINISHED_GIVEN_OPACITY : 1}
      />
    );
  }

  return (
    <ValueBoard
      {...{ board, layout, getCellLabel }}
      getRelatedCells={(cell) => findPlot(cell)?.cells ?? []}
    >
      <Farmland grid={grid} />
      <PlotBeds {...{ grid, cellFrames, plots }} />
      <Path d={entryTilesPath} fill={boardColors.tile} fillOpacity={0.75} />
      {field.cells.map(renderCell)}
      <Harvest {...{ grid, cellFrames, plots }} />
    </ValueBoard>
  );
}
