import {
  BOARD_WIDTH,
  createCenteredFrame,
  createCircleFrame,
  getPointOnCircle,
  type BoardLayout,
  type Frame,
  type Point,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { getCyclicDistance, listTags, SLOTS, type RingGivens, type Tag } from './givens';

export const CENTER: Point = { x: BOARD_WIDTH / 2, y: BOARD_WIDTH / 2 };
export const SLOT_DEGREES = 360 / SLOTS.length;

const SLOT_ORBIT_RADIUS = 124;
const SLOT_RADIUS = 26.5;
const RIM_TAG_ORBIT_RADIUS = 161;
const RIM_CORD_CONTROL_RADIUS = 202;
const TAG_WIDTH = 26;
const TAG_HEIGHT = 29;
/** The distance from the centre to a chord's tag, by the number of slots that the chord spans. */
const CHORD_TAG_RADII: Record<number, number> = { 2: 82, 3: 77, 4: 62, 5: 43, 6: 16 };

interface TagLayout {
  readonly tag: Tag;
  readonly frame: Frame;
  /** Path data of the cord between the tag's slots. */
  readonly cord: string;
}

interface RingLayout extends BoardLayout {
  readonly cellFrames: readonly Frame[];
  readonly tags: readonly TagLayout[];
}

function getSlotCenter(slot: number): Point {
  return getPointOnCircle(CENTER, SLOT_ORBIT_RADIUS, slot * SLOT_DEGREES);
}

function createTagLayout(tag: Tag): TagLayout {
  const from = getSlotCenter(tag.from);
  const to = getSlotCenter(tag.to);
  const span = getCyclicDistance(tag.from, tag.to);
  const isClockwise = (tag.from + span) % SLOTS.length === tag.to;
  const degrees = ((isClockwise ? tag.from : tag.to) + span / 2) * SLOT_DEGREES;
  const center = getPointOnCircle(
    CENTER,
    span === 1 ? RIM_TAG_ORBIT_RADIUS : CHORD_TAG_RADII[span],
    degrees,
  );
  // A quadratic curve passes halfway between its control point and the midpoint of its ends.
  const control =
    span === 1
      ? getPointOnCircle(CENTER, RIM_CORD_CONTROL_RADIUS, degrees)
      : { x: 2 * center.x - (from.x + to.x) / 2, y: 2 * center.y - (from.y + to.y) / 2 };
  return {
    tag,
    frame: { ...createCenteredFrame(center, TAG_WIDTH, TAG_HEIGHT), radius: 8 },
    cord: `M${from.x} ${from.y}Q${control.x} ${control.y} ${to.x} ${to.y}`,
  };
}

export function createLayout(givens: RingGivens): RingLayout {
  const tags = listTags(givens).map(createTagLayout);
  const clueFrames: Frame[] = [];
  for (const { tag, frame } of tags) clueFrames[tag.clue] = frame;
  return {
    width: BOARD_WIDTH,
    height: BOARD_WIDTH + TABLET_BASE_HEIGHT,
    cellFrames: SLOTS.map((slot) => createCircleFrame(getSlotCenter(slot), SLOT_RADIUS)),
    clueFrames: Array.from(clueFrames),
    tags,
  };
}
