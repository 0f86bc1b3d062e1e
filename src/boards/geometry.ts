import { createRange } from '../engine/arrays';
import type { GridSize } from '../engine/grid';

// A board is drawn in its own units, which equal points on a 390 pt phone, and scaled to fit.

export const BOARD_WIDTH = 366;

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Frame extends Point {
  readonly width: number;
  readonly height: number;
  /** The corner radius; half the side for a circle. Default: a fifth of the shorter side. */
  readonly radius?: number;
  /** SVG path data that highlights follow instead of the rectangle, for an irregular shape. */
  readonly outline?: string;
}

/** Where cells and clues are. Highlights skip a cell or clue without a frame. */
export interface BoardLayout {
  readonly width: number;
  readonly height: number;
  readonly cellFrames: readonly (Frame | undefined)[];
  readonly clueFrames: readonly (Frame | undefined)[];
}

export function getCenter({ x, y, width, height }: Frame): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getRadius(frame: Frame): number {
  return frame.radius ?? Math.min(frame.width, frame.height) / 5;
}

export function createCenteredFrame(center: Point, width: number, height = width): Frame {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function createCircleFrame(center: Point, radius: number): Frame {
  return { ...createCenteredFrame(center, 2 * radius), radius };
}

/** Returns the point at `degrees` clockwise from the top of a circle. */
export function getPointOnCircle(center: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: center.x + radius * Math.sin(radians), y: center.y - radius * Math.cos(radians) };
}

/** Shrinks `frame` by `inset` on every side; a negative `inset` grows it. */
export function insetFrame(frame: Frame, inset: number): Frame {
  return {
    x: frame.x + inset,
    y: frame.y + inset,
    width: frame.width - 2 * inset,
    height: frame.height - 2 * inset,
    radius: Math.max(0, getRadius(frame) - inset),
  };
}

export function getBoundingFrame(frames: readonly Frame[]): Frame {
  const x = Math.min(...frames.map((frame) => frame.x));
  const y = Math.min(...frames.map((frame) => frame.y));
  return {
    x,
    y,
    width: Math.max(...frames.map((frame) => frame.x + frame.width)) - x,
    height: Math.max(...frames.map((frame) => frame.y + frame.height)) - y,
    radius: Math.min(...frames.map(getRadius)),
  };
}

/** Returns square frames row by row, `pitch` apart, with `gap` between neighbours. */
export function createGridFrames(size: GridSize, origin: Point, pitch: number, gap = 0): Frame[] {
  return createRange(size.rowCount * size.columnCount).map((cell) => ({
    x: origin.x + (cell % size.columnCount) * pitch + gap / 2,
    y: origin.y + Math.floor(cell / size.columnCount) * pitch + gap / 2,
    width: pitch - gap,
    height: pitch - gap,
  }));
}

/** Returns the frames of `indexes` that have one. */
export function selectFrames(
  frames: readonly (Frame | undefined)[],
  indexes: readonly number[] = [],
): Frame[] {
  return indexes.map((index) => frames[index]).filter((frame) => frame !== undefined);
}

/** Returns SVG path data. Join several to draw many frames as one native view. */
export function getFramePath(frame: Frame): string {
  if (frame.outline) return frame.outline;
  const { x, y, width, height } = frame;
  const radius = Math.min(getRadius(frame), width / 2, height / 2);
  const createArc = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const horizontal = width - 2 * radius;
  const vertical = height - 2 * radius;
  return (
    `M${x + radius} ${y}h${horizontal}${createArc(1, 1)}v${vertical}${createArc(-1, 1)}` +
    `h${-horizontal}${createArc(-1, -1)}v${-vertical}${createArc(1, -1)}Z`
  );
}

export function getFramesPath(frames: readonly Frame[]): string {
  return frames.map(getFramePath).join('');
}

export function getPolylinePath(points: readonly Point[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

/** Returns the index of the frame nearest to `point`, if it is within `tolerance`. */
export function findNearestFrame(
  frames: readonly (Frame | undefined)[],
  point: Point,
  tolerance: number,
): number | undefined {
  let nearestIndex: number | undefined;
  let nearestScore = Infinity;
  frames.forEach((frame, index) => {
    if (!frame) return;
    const center = getCenter(frame);
    const dx = Math.abs(point.x - center.x);
    const dy = Math.abs(point.y - center.y);
    const gap = Math.hypot(Math.max(0, dx - frame.width / 2), Math.max(0, dy - frame.height / 2));
    // Among overlapping frames, the distance to the centre decides.
    const score = gap + Math.hypot(dx, dy) / 1000;
    if (gap <= tolerance && score < nearestScore) {
      nearestIndex = index;
      nearestScore = score;
    }
  });
  return nearestIndex;
}
