import { TRECENA_LENGTH } from '../../calendar/tzolkin';
import { getTrecena, TRECENA_COUNT } from '../wheelLayout';
import {
  BAND_OUTLINE,
  FRET_LINES,
  KEYSTONE_OUTLINE,
  PETAL_LINES,
  PETAL_OUTLINE,
  SLAB_OUTLINE,
} from './ornaments';
import {
  type Bounds,
  buildCirclePath,
  buildSectorPath,
  getAngle,
  getPolarPoint,
  type Point,
  rotatePath,
  type Sector,
} from './polar';

/** The wheel is drawn in a square of this side, centred on the origin. */
export const WHEEL_UNITS = 400;
export const WHEEL_BOUNDS: Bounds = { x: -200, y: -200, width: WHEEL_UNITS, height: WHEEL_UNITS };

const TRECENA_ANGLE = 360 / TRECENA_COUNT;
const ACT_ANGLE = 90;
const TOUCH_INNER_RADIUS = 76;
const TOUCH_OUTER_RADIUS = 215;

/** The 13 days of a trecena form a stepped pyramid; these are their levels. */
export const DAY_LEVELS = [0, 1, 1, 2, 2, 3, 3, 3, 2, 2, 1, 1, 0] as const;

function getTrecenaStartAngle(trecena: number): number {
  return (trecena - 1) * TRECENA_ANGLE;
}

export function getTrecenaCentreAngle(trecena: number): number {
  return getTrecenaStartAngle(trecena) + TRECENA_ANGLE / 2;
}

export function getDaySector(dayIndex: number): Sector {
  const offset = dayIndex % TRECENA_LENGTH;
  const startAngle = getTrecenaStartAngle(getTrecena(dayIndex)) + 0.67 + 1.3 * offset;
  return {
    startAngle,
    endAngle: startAngle + 1.06,
    innerRadius: 149,
    outerRadius: 162 + 8 * DAY_LEVELS[offset],
  };
}

/** The slab and the days of `trecena`. */
export function getTrecenaSector(trecena: number): Sector {
  const startAngle = getTrecenaStartAngle(trecena);
  return { startAngle, endAngle: startAngle + TRECENA_ANGLE, innerRadius: 106, outerRadius: 189 };
}

/** The quadrant of `act`, with the keystone that overhangs its end. */
export function getActSector(act: number): Sector {
  return {
    startAngle: (act - 1) * ACT_ANGLE,
    endAngle: act * ACT_ANGLE + 5,
    innerRadius: 0,
    outerRadius: 200,
  };
}

/** Returns the trecena under `point`, in wheel units, or undefined on the medallion and outside. */
export function findTrecenaAt(point: Point): number | undefined {
  const radius = Math.hypot(point.x, point.y);
  if (radius < TOUCH_INNER_RADIUS || radius > TOUCH_OUTER_RADIUS) return undefined;
  return Math.floor(getAngle(point) / TRECENA_ANGLE) + 1;
}

function buildDotPath(radius: number, angle: number, dotRadius: number): string {
  return buildCirclePath(getPolarPoint(radius, angle), dotRadius);
}

export function buildDaysPath(dayIndexes: readonly number[]): string {
  return dayIndexes.map((dayIndex) => buildSectorPath(getDaySector(dayIndex))).join('');
}

export function buildSlabsPath(trecenas: readonly number[]): string {
  return trecenas
    .map((trecena) => rotatePath(SLAB_OUTLINE, getTrecenaStartAngle(trecena)))
    .join('');
}

/** A stud follows each trecena, except where a keystone does. */
export function buildStudsPath(trecenas: readonly number[]): string {
  return trecenas
    .map((trecena) => trecena * TRECENA_ANGLE)
    .filter((angle) => angle % ACT_ANGLE !== 0)
    .map((angle) => buildDotPath(181, angle, 2.6))
    .join('');
}

/** The act's number, as one to four dots on its band. */
export function buildActNumeralPath(act: number): string {
  const centreAngle = (act - 0.5) * ACT_ANGLE;
  const dotRadius = [4.4, 3.8, 3.3, 2.9][act - 1];
  const angleStep = dotRadius * 1.65;
  return Array.from({ length: act }, (_, index) =>
    buildDotPath(90, centreAngle + (index - (act - 1) / 2) * angleStep, dotRadius),
  ).join('');
}

const QUADRANT = { startAngle: 0, endAngle: ACT_ANGLE };

const FIRST_ACT_PATHS = {
  band: BAND_OUTLINE,
  frets: FRET_LINES,
  rims:
    buildSectorPath({ ...QUADRANT, innerRadius: 191.7, outerRadius: 194.3 }) +
    buildSectorPath({ ...QUADRANT, innerRadius: 68.7, outerRadius: 71.3 }),
  beads: Array.from({ length: 13 }, (_, index) =>
    buildDotPath(63.5, ((index + 0.5) * ACT_ANGLE) / 13, 1.7),
  ).join(''),
  /** The keystone, the petal and the two dots beside the petal. */
  reliefs:
    KEYSTONE_OUTLINE + PETAL_OUTLINE + buildDotPath(53.5, 90, 4.6) + buildDotPath(44, 90, 2.2),
  petalLines: PETAL_LINES,
  petalDots:
    buildDotPath(43.3, 30.5, 2.1) + buildDotPath(45, 45, 2.7) + buildDotPath(43.3, 59.5, 2.1),
  keystoneDot: buildDotPath(190, 90, 3.7),
};

export function buildActsPath(part: keyof typeof FIRST_ACT_PATHS, acts: readonly number[]): string {
  return acts.map((act) => rotatePath(FIRST_ACT_PATHS[part], (act - 1) * ACT_ANGLE)).join('');
}
