/** Angles are degrees clockwise from the top; the origin is the centre of the wheel. */

export interface Point {
  x: number;
  y: number;
}

export interface Bounds extends Point {
  width: number;
  height: number;
}

/** A part of a ring. */
export interface Sector {
  startAngle: number;
  endAngle: number;
  innerRadius: number;
  outerRadius: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

function rotatePoint({ x, y }: Point, angle: number): Point {
  const sine = Math.sin(angle * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angle * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function getPolarPoint(radius: number, angle: number): Point {
  return rotatePoint({ x: 0, y: -radius }, angle);
}

/** Returns the angle of `point`, from 0 up to 360. */
export function getAngle({ x, y }: Point): number {
  return (Math.atan2(x, -y) / RADIANS_PER_DEGREE + 360) % 360;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)},${y.toFixed(2)}`;
}

/** Rotates a path of absolute commands and circular arcs whose points are written as `x,y`. */
export function rotatePath(path: string, angle: number): string {
  return path.replace(/(-?[\d.]+),(-?[\d.]+)/g, (_match, x: string, y: string) =>
    formatPoint(rotatePoint({ x: Number(x), y: Number(y) }, angle)),
  );
}

export function buildCirclePath({ x, y }: Point, radius: number): string {
  const left = formatPoint({ x: x - radius, y });
  const arc = `A${radius} ${radius} 0 1 0 `;
  return `M${left}${arc}${formatPoint({ x: x + radius, y })}${arc}${left}Z`;
}

/** `sector` must span less than 180 degrees. */
export function buildSectorPath({
  startAngle,
  endAngle,
  innerRadius,
  outerRadius,
}: Sector): string {
  const format = (radius: number, angle: number): string =>
    formatPoint(getPolarPoint(radius, angle));
  return (
    `M${format(outerRadius, startAngle)}` +
    `A${outerRadius} ${outerRadius} 0 0 1 ${format(outerRadius, endAngle)}` +
    `L${format(innerRadius, endAngle)}` +
    `A${innerRadius} ${innerRadius} 0 0 0 ${format(innerRadius, startAngle)}Z`
  );
}

/** Returns the bounding box of `sector` after turning it by `rotation`, grown by `padding`. */
export function getSectorBounds(sector: Sector, rotation: number, padding: number): Bounds {
  const startAngle = sector.startAngle + rotation;
  const endAngle = sector.endAngle + rotation;
  const angles = [startAngle, endAngle];
  for (let axisAngle = Math.ceil(startAngle / 90) * 90; axisAngle < endAngle; axisAngle += 90) {
    angles.push(axisAngle);
  }
  const points = angles.flatMap((angle) => [
    getPolarPoint(sector.innerRadius, angle),
    getPolarPoint(sector.outerRadius, angle),
  ]);
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues) - padding;
  const y = Math.min(...yValues) - padding;
  return {
    x,
    y,
    width: Math.max(...xValues) + padding - x,
    height: Math.max(...yValues) + padding - y,
  };
}
