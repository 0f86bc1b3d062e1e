import {
  BOARD_WIDTH,
  getBoundingFrame,
  insetFrame,
  selectFrames,
  type BoardLayout,
  type Frame,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { getColumnIndex, getRowIndex } from '../../engine/grid';
import { getTextGridSize } from '../textGrid';
import { listRuns, listYearPositions } from './givens';

export const PAGE_MARGIN = 6;

const GRID_MARGIN = 10;
const LEGEND_HEIGHT = 42;
const MAX_GRID_HEIGHT = 270;
const YEAR_GAP = 5;
const NUMBER_HEIGHT_RATIO = 0.44;

export interface YearBearersLayout extends BoardLayout {
  readonly cellFrames: readonly Frame[];
  /** The band behind each run. */
  readonly clueFrames: readonly Frame[];
  readonly yearFrames: readonly Frame[];
  /** The grid positions without a year. */
  readonly blankFrames: readonly Frame[];
  readonly legendFrame?: Frame;
}

function splitYearFrame(frame: Frame): Frame[] {
  const numberHeight = frame.height * NUMBER_HEIGHT_RATIO;
  return [
    { ...frame, height: numberHeight, radius: 7 },
    { ...frame, y: frame.y + numberHeight, height: frame.height - numberHeight, radius: 7 },
  ];
}

export function createLayout(mask: readonly string[], hasLegend: boolean): YearBearersLayout {
  const size = getTextGridSize(mask);
  const columnPitch = (BOARD_WIDTH - 2 * GRID_MARGIN) / Math.max(5, size.columnCount);
  const rowPitch = Math.min(columnPitch * 1.1, MAX_GRID_HEIGHT / size.rowCount);
  const left = (BOARD_WIDTH - size.columnCount * columnPitch) / 2;
  const gridFrames = createRange(size.rowCount * size.columnCount).map((position) => ({
    x: left + getColumnIndex(size, position) * columnPitch + YEAR_GAP / 2,
    y: GRID_MARGIN + getRowIndex(size, position) * rowPitch + YEAR_GAP / 2,
    width: columnPitch - YEAR_GAP,
    height: rowPitch - YEAR_GAP,
    radius: 8,
  }));
  const positions = listYearPositions(mask);
  const yearFrames = selectFrames(gridFrames, positions);
  const legendTop = GRID_MARGIN + size.rowCount * rowPitch + 4;
  return {
    width: BOARD_WIDTH,
    height: legendTop + (hasLegend ? LEGEND_HEIGHT : 0) + PAGE_MARGIN + TABLET_BASE_HEIGHT,
    yearFrames,
    cellFrames: yearFrames.flatMap(splitYearFrame),
    clueFrames: listRuns(mask).map(({ years }) =>
      insetFrame(getBoundingFrame(selectFrames(yearFrames, years)), -YEAR_GAP / 2),
    ),
    blankFrames: gridFrames.filter((_, position) => !positions.includes(position)),
    legendFrame: hasLegend
      ? {
          x: PAGE_MARGIN,
          y: legendTop,
          width: BOARD_WIDTH - 2 * PAGE_MARGIN,
          height: LEGEND_HEIGHT,
        }
      : undefined,
  };
}
