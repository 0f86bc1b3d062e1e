import {
  BOARD_WIDTH,
  createCenteredFrame,
  type BoardLayout,
  type Frame,
  type Point,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { isHorizontalLink } from '../../engine/linkGraph';
import type { CityMap } from './givens';

const FACE_HEIGHT = 412;
const RIM_WIDTH = 8;
const CITY_PADDING = 6;
const MAX_CITY_SIZE = 58;
/** Cities are never orthogonally adjacent, so each can be wider than a column. */
const CITY_SIZE_PER_COLUMN = 1.16;

export const FOREST_FRAME: Frame = {
  x: RIM_WIDTH,
  y: RIM_WIDTH,
  width: BOARD_WIDTH - 2 * RIM_WIDTH,
  height: FACE_HEIGHT - 2 * RIM_WIDTH,
  radius: 15,
};

export interface HashiLayout extends BoardLayout {
  readonly clueFrames: readonly Frame[];
  readonly cityCenters: readonly Point[];
  /** The strip between the two cities of each link. Both of its cells share it. */
  readonly routeFrames: readonly Frame[];
  readonly citySize: number;
  readonly roadWidth: number;
}

export function createLayout(map: CityMap): HashiLayout {
  const { rowCount, columnCount } = map.size;
  const citySize = Math.min(
    MAX_CITY_SIZE,
    (CITY_SIZE_PER_COLUMN * FOREST_FRAME.width) / Math.max(rowCount, columnCount),
  );
  const margin = RIM_WIDTH + CITY_PADDING + citySize / 2;
  const cityCenters = map.positions.map(({ row, column }) => ({
    x: margin + (column * (BOARD_WIDTH - 2 * margin)) / Math.max(1, columnCount - 1),
    y: margin + (row * (FACE_HEIGHT - 2 * margin)) / Math.max(1, rowCount - 1),
  }));
  const roadWidth = 0.14 * citySize;
  const routeWidth = 2.8 * roadWidth;
  const routeFrames = map.links.map((cities, link) => {
    const [from, to] = cities.map((city) => cityCenters[city]);
    const center = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
    const length = to.x - from.x + to.y - from.y - citySize - 4;
    return isHorizontalLink(map, link)
      ? createCenteredFrame(center, length, routeWidth)
      : createCenteredFrame(center, routeWidth, length);
  });
  return {
    width: BOARD_WIDTH,
    height: FACE_HEIGHT + TABLET_BASE_HEIGHT,
    cellFrames: routeFrames.flatMap((frame) => [frame, frame]),
    clueFrames: cityCenters.map((center) => createCenteredFrame(center, citySize + 4)),
    cityCenters,
    routeFrames,
    citySize,
    roadWidth,
  };
}
