import { getOtherNode, isHorizontalLink, type LinkGraph } from '../../engine/linkGraph';
import type { MessageParams, MessageValue } from '../../engine/message';
import { EMPTY, type Placement } from '../../engine/model';
import { PRESENT } from '../../engine/techniques/presence';
import type { BoardProps } from '../boardProps';

const MISSING_LINK = { key: 'links.missing' };

/** Returns the active tool of a `PresencePalette`. */
export function getPresenceTool({ input }: BoardProps): number {
  return input?.selection.tool ?? PRESENT;
}

/** Applies `tool` to `cells`. If the first one already has that state, clears those that have it. */
export function listTogglePlacements(
  values: readonly number[],
  cells: readonly number[],
  tool: number,
): Placement[] {
  if (tool === EMPTY || values[cells[0]] !== tool) {
    return cells.map((cell) => ({ cell, value: tool }));
  }
  return cells.filter((cell) => values[cell] === tool).map((cell) => ({ cell, value: EMPTY }));
}

function getLinkDirection(graph: LinkGraph, link: number, node: number): string {
  const isForward = getOtherNode(graph, link, node) > node;
  if (isHorizontalLink(graph, link)) return isForward ? 'right' : 'left';
  return isForward ? 'down' : 'up';
}

/**
 * Returns the parameters of a node's screen-reader label: `row`, `column`, and for `up`, `down`,
 * `left` and `right` the text `links.<state>`, or `links.missing` where the node has no link.
 */
export function getNodeLabelParams(
  graph: LinkGraph,
  node: number,
  getLinkState: (link: number) => string | number,
): MessageParams {
  const { row, column } = graph.positions[node];
  const params: Record<string, MessageValue> = {
    row: row + 1,
    column: column + 1,
    up: MISSING_LINK,
    down: MISSING_LINK,
    left: MISSING_LINK,
    right: MISSING_LINK,
  };
  for (const link of graph.linksByNode[node]) {
    params[getLinkDirection(graph, link, node)] = { key: `links.${getLinkState(link)}` };
  }
  return params;
}

/** Names the value of a cell that holds a piece, a cross or nothing. */
export function getPresenceState(value: number): 'open' | 'present' | 'absent' {
  if (value === EMPTY) return 'open';
  return value === PRESENT ? 'present' : 'absent';
}
