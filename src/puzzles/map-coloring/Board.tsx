import { memo, useMemo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { daySigns } from '../../art/daySigns';
import type { BoardInput, BoardProps } from '../../boards/boardProps';
import { BoardCanvas } from '../../boards/canvas/BoardCanvas';
import { listCellTargets } from '../../boards/canvas/cellTargets';
import {
  getCenter,
  getFramesPath,
  selectFrames,
  type Frame,
  type Point,
} from '../../boards/geometry';
import { createEraseMove, createValueMove, isEditable } from '../../boards/input/valueMoves';
import { BoardText } from '../../boards/shapes/BoardText';
import { getCellKind, type CellKind } from '../../boards/shapes/CellFace';
import { DIRECTION_COLORS } from '../../boards/shapes/directionColors';
import { getTreePath } from '../../boards/shapes/foliagePaths';
import { HighlightHalo } from '../../boards/shapes/HighlightHalo';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { BEARER_DIRECTIONS, BEARERS, getBearerSignIndex } from '../bearers';
import { usePuzzleText } from '../usePuzzleText';
import { isInsidePolygon } from './districtShapes';
import { createDistrictNeighbors, getDirectionName, type MapGivens } from './givens';
import { createLayout } from './layout';
import { Seascape } from './Seascape';

const FOREST_COLOR = '#B7C796';
const TARGET_COLOR = '#DDF1F8';
const TREE_COLOR = '#8FAA78';
const BORDER_COLOR = '#3A2E1F';
const PENCIL_MARK_OFFSET = 7.5;

export function getActiveTool(input: BoardInput): number {
  return input.selection.tool ?? BEARERS[0];
}

function getGrovePath(frame: Frame): string {
  const { x, y } = getCenter(frame);
  return getTreePath({ x: x - 6, y: y - 2 }, 15) + getTreePath({ x: x + 7, y: y + 3 }, 12);
}

interface DistrictSignProps {
  readonly frame: Frame;
  readonly kind: CellKind;
  readonly direction: number;
}

/** A given sign is painted on the ground; an entry lies on a raised counter. */
const DistrictSign = memo(function DistrictSign({
  frame,
  kind,
  direction,
}: DistrictSignProps): ReactElement {
  const { x, y } = getCenter(frame);
  const art = daySigns[getBearerSignIndex(direction)];
  if (kind === 'given') {
    return (
      <ArtShape
        {...{ art, x, y }}
        size={frame.width * 0.72}
        color={DIRECTION_COLORS[direction].sign}
      />
    );
  }
  const radius = frame.width * 0.4;
  return (
    <>
      <Circle cx={x} cy={y + 2} r={radius} fill={boardColors.entry} />
      <Circle cx={x} cy={y} r={radius} fill={boardColors.tile} stroke={boardColors.entry} />
      <ArtShape {...{ art, x, y }} size={frame.width * 0.58} color={boardColors.entry} />
    </>
  );
});

interface PencilMarksProps {
  readonly frame: Frame;
  readonly directions: readonly number[];
}

/** Each direction has a fixed corner, its colour and its initial. */
const PencilMarks = memo(function PencilMarks({
  frame,
  directions,
}: PencilMarksProps): ReactElement {
  const { getText } = usePuzzleText('map-coloring');
  const center = getCenter(frame);
  return (
    <>
      {directions.map((direction) => {
        const x = center.x + (direction % 2 === 0 ? -1 : 1) * PENCIL_MARK_OFFSET;
        const y = center.y + (direction < 2 ? -1 : 1) * PENCIL_MARK_OFFSET;
        return (
          <G key={direction}>
            <Circle cx={x} cy={y} r={PENCIL_MARK_OFFSET} fill={DIRECTION_COLORS[direction].fill} />
            <BoardText
              {...{ x, y }}
              size={13}
              color={DIRECTION_COLORS[direction].sign}
              font="sansBoldItalic"
            >
              {getText(`initials.${BEARER_DIRECTIONS[direction]}`)}
            </BoardText>
          </G>
        );
      })}
    </>
  );
});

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
  const getDistrictsPath = (value: number): string =>
    getFramesPath(cellFrames.filter((_, district) => values[district] === value));
  const getMarks = (district: number): readonly number[] | undefined =>
    highlights.notes?.find(({ cell }) => cell === district)?.values ?? pencilMarks[district];
  const untouchedFrames = cellFrames.filter(
    (_, district) => values[district] === EMPTY && !getMarks(district)?.length,
  );

  return (
    <BoardCanvas
      layout={layout}
      // The canvas's notes would cover the borders, and its lesson veil would cut across districts.
      board={{ ...board, highlights: { ...highlights, notes: [], isLesson: false } }}
      hidesQuestionMarks
      targets={listCellTargets(board, layout, getCellLabel)}
      interaction={{ onTap: paintDistrict, findTarget: findDistrict }}
    >
      <Seascape layout={layout} />
      <Path d={getDistrictsPath(EMPTY)} fill={FOREST_COLOR} />
      <Path
        d={getFramesPath(selectFrames(cellFrames, highlights.targetCells))}
        fill={TARGET_COLOR}
      />
      <Path d={untouchedFrames.map(getGrovePath).join('')} fill={TREE_COLOR} />
      {BEARERS.map((direction) => (
        <Path
          key={direction}
          d={getDistrictsPath(direction)}
          fill={DIRECTION_COLORS[direction].fill}
        />
      ))}
      <Path
        d={getFramesPath(cellFrames)}
        fill="none"
        stroke={BORDER_COLOR}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
      {cellFrames.map((frame, district) => {
        const kind = getCellKind(board, district);
        const directions = getMarks(district);
        if (kind === 'empty')
          return directions && <PencilMarks key={district} {...{ frame, directions }} />;
        return <DistrictSign key={district} {...{ frame, kind }} direction={values[district]} />;
      })}
      <HighlightHalo highlights={highlights} layout={layout} />
    </BoardCanvas>
  );
}
