import {
  BOARD_WIDTH,
  createCenteredFrame,
  getBoundingFrame,
  getCenter,
  getFramePath,
  type BoardLayout,
  type Frame,
  type Point,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { createRange, getSum } from '../../engine/arrays';

const LEGEND_HEIGHT = 76;
const MARGIN = 7;
const HEADER_HEIGHT = 20;
const SLOT_WIDTHS = [36, 50, 52];
const SLOT_HEIGHT = 52;
const SLOT_GAP = 2;
const DATE_PADDING = 3;
const DATE_WIDTH = getSum(SLOT_WIDTHS) + 2 * SLOT_GAP + 2 * DATE_PADDING;
const DATE_HEIGHT = SLOT_HEIGHT + 2 * DATE_PADDING;
const ROW_GAP = 38;

export interface CalendarRoundLayout extends BoardLayout {
  /** Each has an outline, so a hint tints two linked slots and not the band between them. */
  readonly cellFrames: readonly Frame[];
  readonly slotFrames: readonly Frame[];
  /** The tag of each link. */
  readonly clueFrames: readonly Frame[];
  readonly dateFrames: readonly Frame[];
  /** The centre of the free position in the last row, if the date count is odd. */
  readonly ornamentCenter?: Point;
  readonly legendFrame: Frame;
}

/** Dates run left to right in even rows, and right to left in odd rows. */
function createDateFrame(date: number): Frame {
  const row = Math.floor(date / 2);
  const isLeft = (date + row) % 2 === 0;
  return {
    x: isLeft ? MARGIN : BOARD_WIDTH - MARGIN - DATE_WIDTH,
    y: HEADER_HEIGHT + row * (DATE_HEIGHT + ROW_GAP),
    width: DATE_WIDTH,
    height: DATE_HEIGHT,
    radius: 12,
  };
}

function createSlotFrames({ x, y }: Frame): Frame[] {
  return SLOT_WIDTHS.map((width, index) => ({
    x: x + DATE_PADDING + getSum(SLOT_WIDTHS.slice(0, index)) + index * SLOT_GAP,
    y: y + DATE_PADDING,
    width,
    height: SLOT_HEIGHT,
    radius: 9,
  }));
}

export function createLayout(dateCount: number): CalendarRoundLayout {
  const dateFrames = createRange(dateCount).map(createDateFrame);
  const slotFrames = dateFrames.flatMap(createSlotFrames);
  const legendTop = dateFrames[dateCount - 1].y + DATE_HEIGHT + 9;
  return {
    width: BOARD_WIDTH,
    height: legendTop + LEGEND_HEIGHT + MARGIN + TABLET_BASE_HEIGHT,
    dateFrames,
    slotFrames,
    cellFrames: slotFrames.map((frame) => ({ ...frame, outline: getFramePath(frame) })),
    clueFrames: createRange(dateCount - 1).map((date) => {
      const center = getCenter(getBoundingFrame(dateFrames.slice(date, date + 2)));
      const isHorizontal = date % 2 === 0;
      return {
        ...createCenteredFrame(center, isHorizontal ? 50 : 104, isHorizontal ? 52 : 28),
        radius: 8,
      };
    }),
    ornamentCenter: dateCount % 2 === 1 ? getCenter(createDateFrame(dateCount)) : undefined,
    legendFrame: {
      x: MARGIN,
      y: legendTop,
      width: BOARD_WIDTH - 2 * MARGIN,
      height: LEGEND_HEIGHT,
      radius: 15,
    },
  };
}
