import { createRange } from '../../engine/arrays';
import { getColumnIndex, getRowIndex, type GridSize } from '../../engine/grid';

/** Returns the straight run from the start of `path` along the axis on which it moved farther. */
export function getStraightRun(size: GridSize, path: readonly number[]): number[] {
  const start = path[0];
  const end = path[path.length - 1];
  const rowDistance = getRowIndex(size, end) - getRowIndex(size, start);
  const columnDistance = getColumnIndex(size, end) - getColumnIndex(size, start);
  const isHorizontal = Math.abs(columnDistance) >= Math.abs(rowDistance);
  const distance = isHorizontal ? columnDistance : rowDistance;
  const stride = Math.sign(distance) * (isHorizontal ? 1 : size.columnCount);
  return createRange(Math.abs(distance) + 1).map((step) => start + step * stride);
}

/** Keeps the nodes of `path` that connect in turn. Going back to the previous node undoes a step. */
export function getConnectedPath(
  path: readonly number[],
  canConnect: (from: number, to: number) => boolean,
): number[] {
  const nodes = [path[0]];
  for (const node of path.slice(1)) {
    const lastNode = nodes[nodes.length - 1];
    if (node === nodes.at(-2)) nodes.pop();
    else if (node !== lastNode && canConnect(lastNode, node)) nodes.push(node);
  }
  return nodes;
}
