import {
  BOARD_WIDTH,
  createCircleFrame,
  createGridFrames,
  getBoundingFrame,
  type BoardLayout,
  type Frame,
} from '../../boards/geometry';
import { createRange } from '../../engine/arrays';
import { listTriangles } from './givens';

export const BOARD_HEIGHT = 384;
export const GROUND_Y = 362;
/** How far a terrace extends beyond its blocks on each side. */
export const TERRACE_OVERHANG = 11;

const BASE_WIDTH = 330;
const MAX_COLUMN_PITCH = 70;
const MAX_ROW_PITCH = 66;
const MAX_PYRAMID_HEIGHT = 322;
const BLOCK_GAP = 4;
const CORNICE_HEIGHT = 5;
const JOINT_RADIUS = 6.5;

interface NumberPyramidLayout extends BoardLayout {
  readonly cellFrames: readonly Frame[];
  /** The joint below each block that rests on two others. */
  readonly clueFrames: readonly Frame[];
  /** The face of each terrace, from the top. */
  readonly terraceFrames: readonly Frame[];
}

export function createLayout(rowCount: number): NumberPyramidLayout {
  const columnPitch = Math.min(MAX_COLUMN_PITCH, BASE_WIDTH / rowCount);
  const rowPitch = Math.min(MAX_ROW_PITCH, (MAX_PYRAMID_HEIGHT - 6 * (7 - rowCount)) / rowCount);
  const getRowY = (row: number): number => GROUND_Y - (rowCount - row) * rowPitch;
  const rows = createRange(rowCount).map((row) => {
    const origin = { x: (BOARD_WIDTH - (row + 1) * columnPitch) / 2, y: 0 };
    const size = { rowCount: 1, columnCount: row + 1 };
    return createGridFrames(size, origin, columnPitch, BLOCK_GAP).map((frame) => ({
      ...frame,
      y: getRowY(row) + CORNICE_HEIGHT,
      height: rowPitch - CORNICE_HEIGHT - 1.5,
      radius: 5,
    }));
  });
  const cellFrames = rows.flat();
  return {
    width: BOARD_WIDTH,
    height: BOARD_HEIGHT,
    cellFrames,
    clueFrames: listTriangles(rowCount).map(([, , right]) => {
      const { x, y } = cellFrames[right];
      return createCircleFrame({ x: x - BLOCK_GAP / 2, y: y + 1 }, JOINT_RADIUS);
    }),
    terraceFrames: rows.map((frames, row) => {
      const { x, width } = getBoundingFrame(frames);
      return {
        x: x - TERRACE_OVERHANG,
        y: getRowY(row),
        width: width + 2 * TERRACE_OVERHANG,
        height: rowPitch,
        radius: 0,
      };
    }),
  };
}
