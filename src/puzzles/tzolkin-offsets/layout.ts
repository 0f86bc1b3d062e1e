import type { BoardProps } from '../../boards/boardProps';
import { MESHED_WHEELS_HEIGHT, MESHED_WHEELS_WIDTH } from '../../boards/gears/wheelGeometry';
import {
  BOARD_WIDTH,
  createCenteredFrame,
  type BoardLayout,
  type Frame,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { getSpareHeight } from '../../boards/spareHeight';

const MARGIN = 10;
const DATE_WIDTH = 108;
const DATE_HEIGHT = 58;
const SLOT_SIZE = 49;
const TAG_WIDTH = 90;
const TAG_HEIGHT = 42;

/** Shows the tooth at the mesh and both of its neighbours. */
const MIN_WHEELS_HEIGHT = 94;
/** At this scale the dates are large enough for the wheels to be shown whole. */
const WHOLE_WHEELS_SCALE = 0.9;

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
  /** The window onto the meshed wheels, if they are shown. */
  readonly wheelsFrame?: Frame;
}

/** A `wheelsHeight` of 0 omits the wheels. */
export function createLayout(dateCount: number, wheelsHeight: number): OffsetsLayout {
  const { dates, tags } = POSITIONS[dateCount];
  const graphHeight = dates[dateCount - 1][1] + DATE_HEIGHT / 2 + MARGIN;
  const hasWheels = wheelsHeight > 0;
  return {
    width: BOARD_WIDTH,
    height: graphHeight + (hasWheels ? wheelsHeight + MARGIN : 0) + TABLET_BASE_HEIGHT,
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
    wheelsFrame: hasWheels
      ? { x: MARGIN, y: graphHeight, width: MESHED_WHEELS_WIDTH, height: wheelsHeight }
      : undefined,
  };
}

/**
 * Returns the height of the window onto the wheels: whatever the dates leave of `area`, or 0 if
 * even the smallest window would reduce the board below `minScale`.
 */
export function selectWheelsHeight(
  dateCount: number,
  area: Pick<BoardProps, 'maxWidth' | 'maxHeight'>,
  minScale: number,
): number {
  const minBoardHeight = createLayout(dateCount, MIN_WHEELS_HEIGHT).height;
  if (area.maxHeight / minBoardHeight < minScale) return 0;
  const spareHeight = Math.max(0, getSpareHeight(area, minBoardHeight));
  const height = MIN_WHEELS_HEIGHT + spareHeight;
  const canFitWholeWheels =
    area.maxHeight / createLayout(dateCount, MESHED_WHEELS_HEIGHT).height >= WHOLE_WHEELS_SCALE;
  return canFitWholeWheels ? MESHED_WHEELS_HEIGHT : Math.min(height, MESHED_WHEELS_HEIGHT);
}
