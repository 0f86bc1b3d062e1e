import { useMemo, type ReactElement } from 'react';

import type { BoardInput, BoardProps } from '../../boards/boardProps';
import { BoardCanvas } from '../../boards/canvas/BoardCanvas';
import { listCellTargets } from '../../boards/canvas/cellTargets';
import { getCenter, selectFrames, type Frame, type Point } from '../../boards/geometry';
import { createEraseMove, createValueMove, isEditable } from '../../boards/input/valueMoves';
import { BoardText } from '../../boards/shapes/BoardText';
import { getCellKind } from '../../boards/shapes/CellFace';
import { DIRECTION_COLORS } from '../../boards/shapes/directionColors';
import { HighlightHalo } from '../../boards/shapes/HighlightHalo';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { BEARERS } from '../bearers';
import { DistrictSign, PencilMarks } from './DistrictMarks';
import { isInsidePolygon } from './districtShapes';
import { createDistrictNeighbors, getDirectionName, type MapGivens } from './givens';
import { createLayout } from './layout';
import { Seascape } from './Seascape';
import { Borders, Districts, Groves } from './Terrain';

const FOREST_COLOR = '#B7C796';
const TARGET_COLOR = '#DDF1F8';
const REGION_COLOR = '#9CD0E0';

export function getActiveTool(input: BoardInput): number {
  return input.selection.tool ?? BEARERS[0];
}

export function Board(board: BoardProps<MapGivens>): ReactElement {
  const { givens, values, pencilMarks, highlights, input } = board;
  const layout = useMemo(() => createLayout(givens), [givens]);
  const neighbors = useMemo(() => createDistrictNeighbors(givens), [givens]);
  const { cellFrames, shapes } = layout;

  function paintDistrict(district: number): void {
    if (!input || !isEditable(board, district)) return;
    const tool = getActiveTool(input);
    input.makeMove(
      tool === EMPTY
        ? createEraseMove(board, district)
        : createValueMove(board, district, tool, input.selection.isPencilMode),
    );
  }

  function findDistrict(point: Point): number | undefined {
    const district = shapes.findIndex(({ polygon }) => isInsidePolygon(polygon, point));
    return district < 0 ? undefined : district;
  }

  const getCellLabel = (district: number): Message => ({
    key: 'labels.district',
    params: {
      context: getCellKind(board, district),
      district: district + 1,
      direction: values[district] === EMPTY ? '' : getDirectionName(values[district]),
      neighbors: neighbors[district].map((other) => other + 1),
    },
  });
  const selectDistricts = (value: number): Frame[] =>
    cellFrames.filter((_, district) => values[district] === value);
  const getMarks = (district: number): readonly number[] | undefined =>
    highlights.notes?.find(({ cell }) => cell === district)?.values ?? pencilMarks[district];
  const { regionCells = [], targetCells = [] } = highlights;
  const isBlank = (district: number): boolean =>
    values[district] === EMPTY && !getMarks(district)?.length;
  const groveFrames = cellFrames.filter(
    (_, district) => isBlank(district) && ![...regionCells, ...targetCells].includes(district),
  );

  return (
    <BoardCanvas
      layout={layout}
      // The canvas's notes and region tint would cover the borders and pencil marks.
      board={{ ...board, highlights: { ...highlights, notes: [], regionCells: [] } }}
      hidesLessonFade
      hidesQuestionMarks
      targets={listCellTargets(board, layout, getCellLabel)}
      interaction={{ onTap: paintDistrict, findTarget: findDistrict }}
    >
      <Seascape layout={layout} />
      <Districts frames={selectDistricts(EMPTY)} color={FOREST_COLOR} />
      <Districts frames={selectFrames(cellFrames, regionCells)} color={REGION_COLOR} />
      <Districts frames={selectFrames(cellFrames, targetCells)} color={TARGET_COLOR} />
      <Groves frames={groveFrames} />
      {BEARERS.map((direction) => (
        <Districts
          key={direction}
          frames={selectDistricts(direction)}
          color={DIRECTION_COLORS[direction].fill}
        />
      ))}
      <Borders frames={cellFrames} />
      <ShapeList>
        {cellFrames.map((frame, district) => {
          const kind = getCellKind(board, district);
          const directions = getMarks(district);
          if (kind === 'empty')
            return directions && <PencilMarks key={district} {...{ frame, directions }} />;
          return <DistrictSign key={district} {...{ frame, kind }} direction={values[district]} />;
        })}
      </ShapeList>
      {targetCells.filter(isBlank).map((district) => (
        <BoardText
          key={district}
          {...getCenter(cellFrames[district])}
          size={26}
          color={boardColors.evidence}
        >
          ?
        </BoardText>
      ))}
      <HighlightHalo highlights={highlights} layout={layout} />
    </BoardCanvas>
  );
}
