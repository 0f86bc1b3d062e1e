import type { Frame, Point } from '../../boards/geometry';
import { createRange, getSum } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { getTextGridSize } from '../textGrid';
import { listHexDistricts } from './givens';
import { getHexCenter, listHexCorners, listHexNeighbors } from './hexGrid';

const MAX_JITTER = 3;

export interface DistrictShape {
  readonly polygon: readonly Point[];
  /** The interior point that is farthest from the border. */
  readonly center: Point;
}

function getCornerKey({ x, y }: Point): string {
  return `${x},${y}`;
}

/** Returns the lattice corners around a district, clockwise. */
function traceBorder(map: readonly string[], hexes: readonly number[]): Point[] {
  const size = getTextGridSize(map);
  const nextCorners = new Map<string, Point>();
  for (const hex of hexes) {
    const corners = listHexCorners(size, hex);
    listHexNeighbors(size, hex).forEach((neighbor, side) => {
      if (neighbor !== undefined && hexes.includes(neighbor)) return;
      nextCorners.set(getCornerKey(corners[side]), corners[(side + 1) % corners.length]);
    });
  }
  const border: Point[] = [];
  let corner: Point | undefined = [...nextCorners.values()][0];
  while (corner && !border.includes(corner)) {
    border.push(corner);
    corner = nextCorners.get(getCornerKey(corner));
  }
  return border;
}

/** Averages each corner with its neighbours on all borders, which removes the hexagons' zigzag. */
function smoothCorners(borders: readonly Point[][]): Map<string, Point> {
  const adjacentCorners = new Map<string, Point[]>();
  for (const border of borders) {
    border.forEach((corner, index) => {
      const previous = border[(index + border.length - 1) % border.length];
      const next = border[(index + 1) % border.length];
      const key = getCornerKey(corner);
      adjacentCorners.set(key, [...(adjacentCorners.get(key) ?? []), previous, corner, next]);
    });
  }
  return new Map(
    [...adjacentCorners].map(([key, points]) => [
      key,
      {
        x: getSum(points.map(({ x }) => x)) / points.length,
        y: getSum(points.map(({ y }) => y)) / points.length,
      },
    ]),
  );
}

function findInnermostPoint(polygon: readonly Point[], candidates: readonly Point[]): Point {
  const interiorPoints = candidates.filter((point) => isInsidePolygon(polygon, point));
  const clearances = interiorPoints.map((point) =>
    Math.min(...polygon.map(({ x, y }) => Math.hypot(x - point.x, y - point.y))),
  );
  return interiorPoints[clearances.indexOf(Math.max(...clearances))] ?? candidates[0];
}

/** Tests by the even-odd rule. */
export function isInsidePolygon(polygon: readonly Point[], { x, y }: Point): boolean {
  const crossedSides = polygon.filter((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    if (start.y > y === end.y > y) return false;
    return x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
  });
  return crossedSides.length % 2 === 1;
}

/** Turns the hexagons of `map` into hand-drawn shapes that fill `frame`. */
export function createDistrictShapes(
  map: readonly string[],
  districtCount: number,
  frame: Frame,
): DistrictShape[] {
  const size = getTextGridSize(map);
  const hexDistricts = listHexDistricts(map);
  const scalePoint = ({ x, y }: Point): Point => ({
    x: frame.x + (x * frame.width) / (2 * size.columnCount + 1),
    y: frame.y + (y * frame.height) / (3 * size.rowCount + 1),
  });
  const hexesByDistrict = createRange(districtCount).map((district) =>
    hexDistricts.flatMap((other, hex) => (other === district ? hex : [])),
  );
  const borders = hexesByDistrict.map((hexes) => traceBorder(map, hexes));

  const random = createRandom(districtCount);
  const addJitter = (value: number): number =>
    Math.round(value) + random.getInteger(-MAX_JITTER, MAX_JITTER) / 2;
  const positions = new Map(
    [...smoothCorners(borders)].map(([key, corner]) => {
      const { x, y } = scalePoint(corner);
      return [key, { x: addJitter(x), y: addJitter(y) }];
    }),
  );
  return borders.map((border, district) => {
    const polygon = border.flatMap((corner) => positions.get(getCornerKey(corner)) ?? []);
    const candidates = hexesByDistrict[district].flatMap((hex) => {
      const center = getHexCenter(size, hex);
      const sideMidpoints = [-1, 1].map((dx) => ({ x: center.x + dx, y: center.y }));
      return [center, ...sideMidpoints, ...listHexCorners(size, hex)].map(scalePoint);
    });
    return { polygon, center: findInnermostPoint(polygon, candidates) };
  });
}
