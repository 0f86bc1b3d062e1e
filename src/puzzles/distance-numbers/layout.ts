import {
  BOARD_WIDTH,
  createCenteredFrame,
  getBoundingFrame,
  getCenter,
  insetFrame,
  type BoardLayout,
  type Frame,
} from '../../boards/geometry';
import { createRange } from '../../engine/arrays';
import { PERIOD_COUNT } from '../stela/digits';

const LEFT = 55;
const RIGHT = BOARD_WIDTH - 9;
const ROW_PITCH = 52;
const ROW_HEIGHT = 45;
const FOOT_HEIGHT = 12;

export interface DistanceLayout extends BoardLayout {
  /** The digits' frames, then the directions' and the carries'. */
  readonly cellFrames: readonly Frame[];
  readonly baktunFrames: readonly Frame[];
  /** The panel behind each digit of a date. */
  readonly blocks: readonly Frame[];
  /** The painted band behind each distance number. */
  readonly bands: readonly Frame[];
}

/** `top` is where the b'ak'tun row begins. */
export function createLayout(dateCount: number, top: number): DistanceLayout {
  const columnCount = 2 * dateCount - 1;
  const pitch = (RIGHT - LEFT) / columnCount;
  const gap = 0.3 * pitch - 9;
  const columns = createRange(columnCount).map((column) =>
    createRange(PERIOD_COUNT + 1).map((row): Frame => ({
      x: LEFT + column * pitch + gap / 2,
      y: top + row * ROW_PITCH,
      width: pitch - gap,
      height: ROW_HEIGHT,
      radius: 8,
    })),
  );
  const dateColumns = columns.filter((_, column) => column % 2 === 0);
  const distanceColumns = columns.filter((_, column) => column % 2 === 1);
  const getCarryFrame = (frame: Frame): Frame => {
    const center = { x: getCenter(frame).x + frame.width / 2 - 6, y: frame.y + ROW_HEIGHT + 2 };
    return { ...createCenteredFrame(center, 20, 15), radius: 7.5 };
  };
  return {
    width: BOARD_WIDTH,
    height: top + (PERIOD_COUNT + 1) * ROW_PITCH + FOOT_HEIGHT,
    cellFrames: [
      ...columns.flatMap((frames) => frames.slice(1)),
      ...distanceColumns.map(([frame]) => frame),
      ...distanceColumns.flatMap((frames) => frames.slice(1, -1).map(getCarryFrame)),
    ],
    clueFrames: [],
    baktunFrames: dateColumns.map(([frame]) => frame),
    blocks: dateColumns.flat(),
    bands: distanceColumns.map((frames) => insetFrame(getBoundingFrame(frames), -gap / 2 - 0.5)),
  };
}
