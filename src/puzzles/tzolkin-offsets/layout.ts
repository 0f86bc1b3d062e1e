import {
  BOARD_WIDTH,
  createCenteredFrame,
  type BoardLayout,
  type Frame,
  type Point,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { MESHED_WHEELS_HEIGHT } from '../../boards/gears/wheelGeometry';

const MARGIN = 10;
const DATE_WIDTH = 108;
const DATE_HEIGHT = 58;
const SLOT_SIZE = 49;
const TAG_WIDTH = 90;
const TAG_HEIGHT = 42;

const LEFT = MARGIN + DATE_WIDTH / 2;
const MIDDLE = BOARD_WIDTH / 2;
const RIGHT = BOARD_WIDTH - LEFT;
const ROWS = [39, 104, 169, 238];

type Position = readonly [x: number, y: number];

/** The centres of the dates, and of the links' tags in the order of `LINKED_PAIRS`. */
// prettier-ignore
const POSITIONS: Record<number, { dates: Position[]; tags: Position[] }> = {
  3: {
    dates: [[LEFT, ROWS[0]], [RIGHT, ROWS[0]], [MIDDLE, ROWS[2]]],
    tags: [[MIDDLE, ROWS[0]], [LEFT + 30, ROWS[1]], [RIGHT - 30, ROWS[1]]],
  },
  4: {
    dates: [[LEFT, ROWS[0]], [RIGHT, ROWS[0]], [LEFT, ROWS[2]], [RIGHT, ROWS[2]]],
    tags: [[MIDDLE, ROWS[0]], [LEFT, ROWS[1]], [MIDDLE, ROWS[1]], [RIGHT, ROWS[1]], [MIDDLE, ROWS[2]]],
  },
  5: {
    dates: [[LEFT, ROWS[0]], [RIGHT, ROWS[0]], [LEFT, ROWS[2]], [RIGHT, ROWS[2]], [MIDDLE, ROWS[3]]],
    tags: [
      [MIDDLE, ROWS[0]], [LEFT, ROWS[1]], [MIDDLE, ROWS[1]], [RIGHT, ROWS[1]], [MIDDLE, ROWS[2]],
      [LEFT, ROWS[3]], [RIGHT, ROWS[3]],
    ],
  },
};

export interface OffsetsLayout extends BoardLayout {
  readonly cellFrames: readonly Frame[];
  readonly dateFrames: readonly Frame[];
  /** The top left corner of the meshed wheels, if they are shown. */
  readonly wheelsOrigin?: Point;
}

export function createLayout(dateCount: number, hasWheels: boolean): OffsetsLayout {
  const { dates, tags } = POSITIONS[dateCount];
  const graphHeight = dates[dateCount - 1][1] + DATE_HEIGHT / 2 + MARGIN;
  return {
    width: BOARD_WIDTH,
    height: graphHeight + (hasWheels ? MESHED_WHEELS_HEIGHT + MARGIN : 0) + TABLET_BASE_HEIGHT,
    dateFrames: dates.map(([x, y]) => ({
      ...createCenteredFrame({ x, y }, DATE_WIDTH, DATE_HEIGHT),
      radius: 14,
    })),
    cellFrames: [
      ...dates.flatMap(([x, y]) =>
        [-1, 1].map((side) =>
          createCenteredFrame({ x: x + side * 25.5, y }, SLOT_SIZE, SLOT_SIZE + 2),
        ),
      ),
      ...tags.map(([x, y]) => createCenteredFrame({ x, y }, TAG_WIDTH, TAG_HEIGHT)),
    ],
    clueFrames: [],
    wheelsOrigin: hasWheels ? { x: MARGIN, y: graphHeight } : undefined,
  };
}
