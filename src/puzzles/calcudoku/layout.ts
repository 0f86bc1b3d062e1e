import { BOARD_WIDTH, type BoardLayout, type Frame, type Point } from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { listCages, type CalcudokuGivens } from './givens';

export const ROOF_HEIGHT = 22;

const PADDING = 9;
const GRID_TOP = ROOF_HEIGHT + 12;
const MAX_GRID_HEIGHT = 390;
const MAX_ROW_PITCH = 88;
const BUNDLE_INSET = 2.6;
const CORNER_RADIUS = 11;
const CELL_INSET = 6.5;
/** The share of a row's pitch that a tag takes. Without digits, two levels of strokes must be legible. */
const TAG_HEIGHT_RATIOS = { withDigits: 0.27, strokesOnly: 0.4 };
const TAG_GAP = 2.5;

export interface CalcudokuLayout extends BoardLayout {
  readonly cellFrames: readonly Frame[];
  /** The tag of each cage, above its first cell. */
  readonly clueFrames: readonly Frame[];
  /** SVG path data of each cage. */
  readonly bundlePaths: readonly string[];
}

/** Returns the corners of a region without holes, clockwise and in grid units. */
function traceCorners(cells: readonly number[], size: number): Point[] {
  const isInside = (x: number, y: number): boolean =>
    x >= 0 && x < size && cells.includes(y * size + x);
  const start = { x: cells[0] % size, y: Math.floor(cells[0] / size) };
  const corners = [start];
  let { x, y } = start;
  let [dx, dy] = [1, 0];
  for (;;) {
    [x, y] = [x + dx, y + dy];
    if (x === start.x && y === start.y) return corners;
    // The region lies to the right of the direction of travel.
    const isRightAheadInside = isInside(x + (dx - dy - 1) / 2, y + (dy + dx - 1) / 2);
    const isLeftAheadInside = isInside(x + (dx + dy - 1) / 2, y + (dy - dx - 1) / 2);
    if (isRightAheadInside && !isLeftAheadInside) continue;
    [dx, dy] = isRightAheadInside ? [dy, -dx] : [-dy, dx];
    corners.push({ x, y });
  }
}

function getDirection(from: Point, to: Point): Point {
  return { x: Math.sign(to.x - from.x), y: Math.sign(to.y - from.y) };
}

/** Returns a closed path through clockwise `corners`, moved inward and rounded. */
function getBundlePath(corners: readonly Point[]): string {
  const segments = corners.map((corner, index) => {
    const entry = getDirection(corners[(index + corners.length - 1) % corners.length], corner);
    const exit = getDirection(corner, corners[(index + 1) % corners.length]);
    const x = corner.x - (entry.y + exit.y) * BUNDLE_INSET;
    const y = corner.y + (entry.x + exit.x) * BUNDLE_INSET;
    const from = `${x - entry.x * CORNER_RADIUS} ${y - entry.y * CORNER_RADIUS}`;
    const to = `${x + exit.x * CORNER_RADIUS} ${y + exit.y * CORNER_RADIUS}`;
    return `${index === 0 ? 'M' : 'L'}${from}Q${x} ${y} ${to}`;
  });
  return `${segments.join('')}Z`;
}

export function createLayout(givens: CalcudokuGivens, hasDigit: boolean): CalcudokuLayout {
  const size = givens.grid.length;
  const columnPitch = (BOARD_WIDTH - 2 * PADDING) / size;
  const rowPitch = Math.min(MAX_ROW_PITCH, MAX_GRID_HEIGHT / size);
  const tagHeight = TAG_HEIGHT_RATIOS[hasDigit ? 'withDigits' : 'strokesOnly'] * rowPitch;
  const toBoardPoint = ({ x, y }: Point): Point => ({
    x: PADDING + x * columnPitch,
    y: GRID_TOP + y * rowPitch,
  });
  const cellFrames = createRange(size * size).map((cell): Frame => {
    const { x, y } = toBoardPoint({ x: cell % size, y: Math.floor(cell / size) });
    return {
      x: x + CELL_INSET,
      y: y + tagHeight + TAG_GAP,
      width: columnPitch - 2 * CELL_INSET,
      height: rowPitch - tagHeight - TAG_GAP - CELL_INSET,
    };
  });
  const cages = listCages(givens);
  return {
    width: BOARD_WIDTH,
    height: GRID_TOP + size * rowPitch + PADDING + TABLET_BASE_HEIGHT,
    cellFrames,
    clueFrames: cages.map(({ cells, total }) => {
      const { x, y } = cellFrames[cells[0]];
      const width = (hasDigit ? 1.8 + 0.42 * String(total).length : 1.55) * tagHeight;
      return { x: x - 3, y: y - tagHeight - TAG_GAP + 0.5, width, height: tagHeight, radius: 4 };
    }),
    bundlePaths: cages.map(({ cells }) =>
      getBundlePath(traceCorners(cells, size).map(toBoardPoint)),
    ),
  };
}
