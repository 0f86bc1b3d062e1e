import {
  BOARD_WIDTH,
  createCenteredFrame,
  createCircleFrame,
  type BoardLayout,
  type Frame,
  type Point,
} from '../../boards/geometry';
import { getColumn, getRow, type DateGraphGivens } from './givens';

export const LEGEND_HEIGHT = 34;
export const TAG_RADIUS = 15;

/** A highlight encloses the point of a directed tag. */
const HIGHLIGHT_RADIUS = TAG_RADIUS + 12;
const SLOT_SIDE = 48;
const PITCH = { x: 130, y: 122 };
const FIRST_CENTER = { x: BOARD_WIDTH / 2 - PITCH.x, y: LEGEND_HEIGHT + 54 };
const HEIGHT = FIRST_CENTER.y + 2 * PITCH.y + 52;

export interface DateGraphLayout extends BoardLayout {
  readonly cellFrames: readonly Frame[];
  readonly clueFrames: readonly Frame[];
  /** The centres of the two monuments of each link. */
  readonly roads: readonly { readonly from: Point; readonly to: Point }[];
}

export function createLayout({ positions, links }: DateGraphGivens): DateGraphLayout {
  const centers = positions.map((position) => ({
    x: FIRST_CENTER.x + getColumn(position) * PITCH.x,
    y: FIRST_CENTER.y + getRow(position) * PITCH.y,
  }));
  const roads = links.map(({ from, to }) => ({ from: centers[from], to: centers[to] }));
  return {
    width: BOARD_WIDTH,
    height: HEIGHT,
    cellFrames: centers.map((center) => ({ ...createCenteredFrame(center, SLOT_SIDE), radius: 9 })),
    clueFrames: roads.map(({ from, to }) => {
      // A monument reaches further above its slot than below it.
      const lift = from.x === to.x ? 4 : 0;
      return createCircleFrame(
        { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 - lift },
        HIGHLIGHT_RADIUS,
      );
    }),
    roads,
  };
}
