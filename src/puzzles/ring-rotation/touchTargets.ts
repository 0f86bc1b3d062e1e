import { findNearestFrame, type Point } from '../../boards/geometry';
import { getModulo } from '../../calendar/modulo';
import { EMPTY, type Placement } from '../../engine/model';
import { MAX_RING_COUNT, SLOT_COUNT, STOPS } from './givens';
import { getDiscPosition, type RingLayout } from './layout';

// The first targets are the rings' plates. Each slot of the disc follows: first on the rim, where
// the spokes' tags are, and then on each ring.

const RIM = -1;
const PLATE_TOLERANCE = 5;
const HALF_TURN = Math.floor(SLOT_COUNT / 2);

function getDiscTarget(ring: number, slot: number): number {
  return MAX_RING_COUNT + (ring - RIM) * SLOT_COUNT + slot;
}

function isDiscTarget(target: number): boolean {
  return target >= MAX_RING_COUNT;
}

function getSlot(discTarget: number): number {
  return (discTarget - MAX_RING_COUNT) % SLOT_COUNT;
}

/** Returns the ring of a plate or of a slot on a ring, and undefined for the rim. */
export function getTargetRing(target: number): number | undefined {
  if (!isDiscTarget(target)) return target;
  const ring = Math.floor((target - MAX_RING_COUNT) / SLOT_COUNT) + RIM;
  return ring === RIM ? undefined : ring;
}

/** Returns the slot of a target on the rim. */
export function getTargetSpoke(target: number): number | undefined {
  return getTargetRing(target) === undefined ? getSlot(target) : undefined;
}

export function findTarget(layout: RingLayout, point: Point): number | undefined {
  const plate = findNearestFrame(layout.plateFrames, point, PLATE_TOLERANCE);
  if (plate !== undefined) return plate;
  const { ring, slot } = getDiscPosition(layout, point);
  return ring < layout.plateFrames.length ? getDiscTarget(Math.max(RIM, ring), slot) : undefined;
}

/** Returns the stop to which a drag turns the ring that it started on. */
export function getDragPlacement(
  values: readonly number[],
  path: readonly number[],
): Placement | undefined {
  const ring = getTargetRing(path[0]);
  if (ring === undefined || !isDiscTarget(path[0])) return undefined;
  const slots = path.filter(isDiscTarget).map(getSlot);
  let stop = values[ring] === EMPTY ? STOPS[0] : values[ring];
  // Clamping each step lets a drag that overshoots the first or last stop reverse at once.
  for (let index = 1; index < slots.length; index++) {
    const turn = getModulo(slots[index] - slots[index - 1] + HALF_TURN, SLOT_COUNT) - HALF_TURN;
    stop = Math.min(STOPS.length - 1, Math.max(0, stop + turn));
  }
  return { cell: ring, value: stop };
}
