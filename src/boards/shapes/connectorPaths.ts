import { getCenter, getPolylinePath, type Frame, type Point } from '../geometry';
import { getArrowheadPath } from './markPaths';

const ARROWHEAD_SIZE = 10;

/** Returns the point where the line from the centre of `frame` toward `point` leaves the frame. */
function getBorderPoint(frame: Frame, point: Point, outset: number): Point {
  const center = getCenter(frame);
  const dx = point.x - center.x;
  const dy = point.y - center.y;
  const fraction = Math.min(
    (frame.width / 2 + outset) / Math.abs(dx),
    (frame.height / 2 + outset) / Math.abs(dy),
  );
  return { x: center.x + dx * fraction, y: center.y + dy * fraction };
}

/** Returns an arrow from one frame through `waypoint` to another: a line and a head to fill. */
export function getConnectorPaths(
  from: Frame,
  waypoint: Point,
  to: Frame,
): { line: string; head: string } {
  const end = getBorderPoint(to, waypoint, ARROWHEAD_SIZE / 2 + 1);
  const direction = { x: end.x - waypoint.x, y: end.y - waypoint.y };
  return {
    line: getPolylinePath([getBorderPoint(from, waypoint, 0), waypoint, end]),
    head: getArrowheadPath(end, direction, ARROWHEAD_SIZE),
  };
}
