import {
  BOARD_WIDTH,
  createCircleFrame,
  getPointOnCircle,
  type BoardLayout,
  type Frame,
  type Point,
} from '../../boards/geometry';
import { getModulo } from '../../calendar/modulo';
import { SLOT_COUNT, type RingGivens } from './givens';

export const DISC_RADIUS = 176;
export const DISC_CENTER = { x: BOARD_WIDTH / 2, y: DISC_RADIUS };
export const TAG_ORBIT_RADIUS = 156;
export const TAG_RADIUS = 17;
export const OUTER_RADIUS = 137;
export const HUB_RADIUS = 39;
const SLOT_DEGREES = 360 / SLOT_COUNT;

const PLATE_TOP = 2 * DISC_RADIUS + 10;
const PLATE_HEIGHT = 58;
const PLATE_GAP = 4;
const MAX_PLATE_WIDTH = 104;
const STOP_ROW_HEIGHT = 23;

export interface RingLayout extends BoardLayout {
  /** The row of stops on each ring's plate. */
  readonly cellFrames: readonly Frame[];
  readonly plateFrames: readonly Frame[];
  readonly ringWidth: number;
}

export function createLayout({ rings, spokes }: RingGivens): RingLayout {
  const pitch = Math.min(MAX_PLATE_WIDTH, (BOARD_WIDTH + PLATE_GAP) / rings.length);
  const plateFrames = rings.map((_, ring) => ({
    x: (BOARD_WIDTH + PLATE_GAP - rings.length * pitch) / 2 + ring * pitch,
    y: PLATE_TOP,
    width: pitch - PLATE_GAP,
    height: PLATE_HEIGHT,
    radius: 9,
  }));
  return {
    width: BOARD_WIDTH,
    height: PLATE_TOP + PLATE_HEIGHT + 3,
    plateFrames,
    cellFrames: plateFrames.map(({ x, y, width }) => ({
      x: x + 2,
      y: y + 18,
      width: width - 4,
      height: STOP_ROW_HEIGHT,
    })),
    clueFrames: spokes.map((total, slot) =>
      total === null
        ? undefined
        : createCircleFrame(getSlotPoint(TAG_ORBIT_RADIUS, slot), TAG_RADIUS),
    ),
    ringWidth: (OUTER_RADIUS - HUB_RADIUS) / rings.length,
  };
}

export function getSlotPoint(radius: number, slot: number): Point {
  return getPointOnCircle(DISC_CENTER, radius, slot * SLOT_DEGREES);
}

/** Returns the radius of a ring's centre line. */
export function getRingRadius({ ringWidth }: RingLayout, ring: number): number {
  return OUTER_RADIUS - (ring + 0.5) * ringWidth;
}

/** Returns the nearest slot, and the ring under `point`, which is negative outside the rings. */
export function getDiscPosition(
  { ringWidth }: RingLayout,
  point: Point,
): { ring: number; slot: number } {
  const dx = point.x - DISC_CENTER.x;
  const dy = point.y - DISC_CENTER.y;
  const degrees = (Math.atan2(dx, -dy) * 180) / Math.PI;
  return {
    ring: Math.floor((OUTER_RADIUS - Math.hypot(dx, dy)) / ringWidth),
    slot: getModulo(Math.round(degrees / SLOT_DEGREES), SLOT_COUNT),
  };
}
