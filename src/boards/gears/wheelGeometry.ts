import { DAY_SIGN_COUNT, TRECENA_LENGTH } from '../../calendar/tzolkin';
import { createRange } from '../../engine/arrays';
import { getPointOnCircle, getPolylinePath, type Point } from '../geometry';

export const MESHED_WHEELS_WIDTH = 346;
export const MESHED_WHEELS_HEIGHT = 184;

const TOOTH_DEPTH = 11;
const MESH_X = 168;
/** A drag that starts this close to the mesh turns both wheels. */
const MESH_HALF_WIDTH = 16;
const MESH_HALF_HEIGHT = 44;
/** The distance between two teeth along the pitch circle, equal on both wheels. */
const TOOTH_PITCH = 38;

export interface WheelGeometry {
  readonly toothCount: number;
  readonly center: Point;
  readonly pitchRadius: number;
  /** Where the current value sits, in degrees clockwise from the top. */
  readonly meshDegrees: number;
  /** 1 if later values follow clockwise, -1 if anticlockwise. They lie below the mesh. */
  readonly direction: 1 | -1;
}

function createWheelGeometry(toothCount: number, direction: 1 | -1): WheelGeometry {
  const pitchRadius = (toothCount * TOOTH_PITCH) / (2 * Math.PI);
  const center = { x: MESH_X - direction * pitchRadius, y: MESHED_WHEELS_HEIGHT / 2 };
  return { toothCount, center, pitchRadius, meshDegrees: direction * 90, direction };
}

export const NUMBER_GEOMETRY = createWheelGeometry(TRECENA_LENGTH, 1);
export const SIGN_GEOMETRY = createWheelGeometry(DAY_SIGN_COUNT, -1);

export function getOuterRadius({ pitchRadius }: WheelGeometry): number {
  return pitchRadius + TOOTH_DEPTH / 2;
}

/** Returns the outline of a gear with a tooth centred at `phaseDegrees`. */
export function getGearPath(
  center: Point,
  pitchRadius: number,
  toothCount: number,
  phaseDegrees = 0,
  toothDepth = TOOTH_DEPTH,
): string {
  const profile = [
    [-0.3, -1],
    [-0.15, 1],
    [0.15, 1],
    [0.3, -1],
  ];
  const points = createRange(toothCount).flatMap((tooth) =>
    profile.map(([offset, side]) =>
      getPointOnCircle(
        center,
        pitchRadius + (side * toothDepth) / 2,
        phaseDegrees + ((tooth + offset) * 360) / toothCount,
      ),
    ),
  );
  return `${getPolylinePath(points)}Z`;
}

/** How far each wheel has turned, in teeth and fractions of a tooth. */
export interface WheelTurns {
  readonly number: number;
  readonly sign: number;
}

function getTurnAround(geometry: WheelGeometry, from: Point, to: Point): number {
  const { center, toothCount, direction } = geometry;
  const [start, end] = [from, to].map(({ x, y }) => ({ x: x - center.x, y: y - center.y }));
  const radians = Math.atan2(start.x * end.y - start.y * end.x, start.x * end.x + start.y * end.y);
  return (-direction * radians * toothCount) / (2 * Math.PI);
}

/** Returns the turn from `from` to `to` of a drag that started at `origin`. */
export function getDragTurns(origin: Point, from: Point, to: Point): WheelTurns {
  const isAtMesh =
    Math.abs(origin.x - MESH_X) <= MESH_HALF_WIDTH &&
    Math.abs(origin.y - MESHED_WHEELS_HEIGHT / 2) <= MESH_HALF_HEIGHT;
  if (isAtMesh) {
    const turn = (from.y - to.y) / TOOTH_PITCH;
    return { number: turn, sign: turn };
  }
  return origin.x < MESH_X
    ? { number: getTurnAround(NUMBER_GEOMETRY, from, to), sign: 0 }
    : { number: 0, sign: getTurnAround(SIGN_GEOMETRY, from, to) };
}
