import {
  BOARD_WIDTH,
  createCircleFrame,
  createGridFrames,
  getCenter,
  type BoardLayout,
  type Frame,
  type Point,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { NO_LORD, type SignpostGraph } from './givens';

export const SKY_HEIGHT = 54;
/** The margin that holds the column letters and the row numbers. */
export const LABEL_MARGIN = 18;

const FAR_MARGIN = 8;
const STONE_RADIUS_RATIO = 0.36;

export interface SignpostLayout extends BoardLayout {
  readonly size: number;
  readonly stoneFrames: readonly Frame[];
  readonly centers: readonly Point[];
  readonly pitch: number;
}

export function createLayout({ size, lords }: SignpostGraph): SignpostLayout {
  const pitch = (BOARD_WIDTH - LABEL_MARGIN - FAR_MARGIN) / size;
  const origin = { x: LABEL_MARGIN, y: SKY_HEIGHT + LABEL_MARGIN };
  const centers = createGridFrames({ rowCount: size, columnCount: size }, origin, pitch).map(
    getCenter,
  );
  const stoneFrames = centers.map((center) =>
    createCircleFrame(center, pitch * STONE_RADIUS_RATIO),
  );
  return {
    width: BOARD_WIDTH,
    height: origin.y + size * pitch + FAR_MARGIN + TABLET_BASE_HEIGHT,
    cellFrames: stoneFrames,
    clueFrames: stoneFrames.map((frame, stone) => (lords[stone] === NO_LORD ? undefined : frame)),
    size,
    stoneFrames,
    centers,
    pitch,
  };
}
