import {
  BOARD_WIDTH,
  createCenteredFrame,
  getPolylinePath,
  type BoardLayout,
  type Frame,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { createDistrictShapes, type DistrictShape } from './districtShapes';
import type { MapGivens } from './givens';

export const FACE_HEIGHT = 400;

const LAND_FRAME = { x: 14, y: 18, width: BOARD_WIDTH - 28, height: FACE_HEIGHT - 36 };
const MAX_LARGE_DISTRICT_COUNT = 19;

export interface MapLayout extends BoardLayout {
  /** A square around each district's centre, with the district's border as its outline. */
  readonly cellFrames: readonly Frame[];
  readonly shapes: readonly DistrictShape[];
}

export function createLayout({ map, directions }: MapGivens): MapLayout {
  const shapes = createDistrictShapes(map, directions.length, LAND_FRAME);
  const side = directions.length <= MAX_LARGE_DISTRICT_COUNT ? 44 : 36;
  return {
    width: BOARD_WIDTH,
    height: FACE_HEIGHT + TABLET_BASE_HEIGHT,
    shapes,
    cellFrames: shapes.map(({ center, polygon }) => ({
      ...createCenteredFrame(center, side),
      radius: side / 2,
      outline: `${getPolylinePath(polygon)}Z`,
    })),
    clueFrames: [],
  };
}
