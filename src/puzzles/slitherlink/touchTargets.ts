import { findNearestFrame, getCenter, getDistance, type Point } from '../../boards/geometry';
import { getOtherNode } from '../../engine/linkGraph';
import type { WallGrid } from './givens';
import type { SlitherlinkLayout } from './layout';

// A target is a post, or the half of an edge that is nearer to one post. Target indexes list the
// posts, then two halves per edge. A drag uses only each target's post, so it can stray from the
// line, and a tap that slips across the middle of an edge equals a drag along that edge.

/** How far outside a post's frame a touch still has a target, in pitches. */
const HIT_TOLERANCE = 0.3;

export function findTouchTarget(
  grid: WallGrid,
  { postTargets, postCenters, cellFrames, pitch }: SlitherlinkLayout,
  point: Point,
): number | undefined {
  const post = findNearestFrame(postTargets, point, HIT_TOLERANCE * pitch);
  if (post === undefined) return undefined;
  const getEdgeDistance = (edge: number): number => getDistance(point, getCenter(cellFrames[edge]));
  const [edge] = [...grid.linksByNode[post]].sort(
    (left, right) => getEdgeDistance(left) - getEdgeDistance(right),
  );
  if (getDistance(point, postCenters[post]) <= getEdgeDistance(edge)) return post;
  return postCenters.length + 2 * edge + grid.links[edge].indexOf(post);
}

/** Returns the post of `target`, followed by the edge's other post if it is half an edge. */
export function listTargetPosts(grid: WallGrid, target: number): number[] {
  const halfIndex = target - grid.positions.length;
  if (halfIndex < 0) return [target];
  const edge = Math.floor(halfIndex / 2);
  const post = grid.links[edge][halfIndex % 2];
  return [post, getOtherNode(grid, edge, post)];
}
