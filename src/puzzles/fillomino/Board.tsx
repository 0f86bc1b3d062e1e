import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import { BoardCanvas } from '../../boards/canvas/BoardCanvas';
import { listCellTargets } from '../../boards/canvas/cellTargets';
import {
  BOARD_WIDTH,
  createGridFrames,
  getCenter,
  getFramesPath,
  insetFrame,
  selectFrames,
} from '../../boards/geometry';
import { CandidateList } from '../../boards/shapes/CandidateList';
import { getCellKind } from '../../boards/shapes/CellFace';
import { MemoizedShapes, ShapeList } from '../../boards/shapes/MemoizedShapes';
import { Numeral } from '../../boards/shapes/Numeral';
import { getGridSize, getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { Farmland } from './Farmland';
import { createField, isPlotFinished, listPlots, type Plot } from './field';
import type { FillominoGivens } from './givens';
import { createGrid, getBoardHeight } from './layout';
import { Harvest, PlotBeds } from './PlotBeds';
import { usePlotInput } from './usePlotInput';

const CELL_GAP = 3;
const FINISHED_GIVEN_OPACITY = 0.7;

export function Board(props: BoardProps<FillominoGivens>): ReactElement {
  const { givens, pencilMarks, input } = props;
  const field = useMemo(() => createField(givens), [givens]);
  const { interaction, shownValues: values } = usePlotInput(props, field.neighborTable);
  const board = { ...props, values };
  const grid = useMemo(() => createGrid(getGridSize(givens.grid)), [givens]);
  const cellFrames = useMemo(
    () => createGridFrames(grid.size, grid.origin, grid.pitch, CELL_GAP),
    [grid],
  );
  const layout = { width: BOARD_WIDTH, height: getBoardHeight(grid), cellFrames, clueFrames: [] };
  const plots = useMemo(() => listPlots(field, values), [field, values]);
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

  const selectedCell = input?.selection.target;
  const selectedPlot = selectedCell === undefined ? undefined : findPlot(selectedCell);
  return (
    <BoardCanvas
      {...{ board, layout, interaction }}
      targets={listCellTargets(board, layout, getCellLabel)}
      selectedFrame={selectedCell === undefined ? undefined : cellFrames[selectedCell]}
      relatedFrames={selectFrames(cellFrames, selectedPlot?.cells)}
    >
      <Farmland grid={grid} />
      <PlotBeds {...{ grid, cellFrames, plots }} />
      <MemoizedShapes>
        <Path d={entryTilesPath} fill={boardColors.tile} fillOpacity={0.75} />
      </MemoizedShapes>
      <ShapeList>{field.cells.map(renderCell)}</ShapeList>
      <Harvest {...{ grid, cellFrames, plots }} />
    </BoardCanvas>
  );
}
