export type NeighborLookup = (node: number) => readonly number[];

/** Returns `startNodes` and every node connected to them, in breadth-first order. */
export function findReachableNodes(
  startNodes: readonly number[],
  getNeighbors: NeighborLookup,
): number[] {
  const reachedNodes = [...startNodes];
  const isReached: boolean[] = [];
  for (const node of startNodes) isReached[node] = true;
  for (let index = 0; index < reachedNodes.length; index++) {
    for (const neighbor of getNeighbors(reachedNodes[index])) {
      if (isReached[neighbor]) continue;
      isReached[neighbor] = true;
      reachedNodes.push(neighbor);
    }
  }
  return reachedNodes;
}

/** Returns the connected components that contain `nodes`. */
export function findComponents(nodes: readonly number[], getNeighbors: NeighborLookup): number[][] {
  const components: number[][] = [];
  const isAssigned: boolean[] = [];
  for (const node of nodes) {
    if (isAssigned[node]) continue;
    const component = findReachableNodes([node], getNeighbors);
    for (const member of component) isAssigned[member] = true;
    components.push(component);
  }
  return components;
}

/** A node whose removal separates `separatedNodes` from the root of the search. */
export interface CutNode {
  readonly node: number;
  readonly separatedNodes: readonly number[];
  /** Whether the edge from `node` to `separatedNodes[0]` is their only link to the root. */
  readonly isBridge: boolean;
}

/**
 * Finds articulation points and bridges of an undirected graph by Tarjan's algorithm. `root` is
 * listed once for each of its subtrees.
 */
export function findCutNodes(root: number, getNeighbors: NeighborLookup): CutNode[] {
  const visitedNodes: number[] = [];
  const visitIndexes: (number | undefined)[] = [];
  const cutNodes: CutNode[] = [];

  function visitNode(node: number, parent: number | undefined): number {
    const visitIndex = visitedNodes.push(node) - 1;
    visitIndexes[node] = visitIndex;
    let lowLink = visitIndex;
    for (const neighbor of getNeighbors(node)) {
      if (neighbor === parent) continue;
      const neighborIndex = visitIndexes[neighbor];
      if (neighborIndex !== undefined) {
        lowLink = Math.min(lowLink, neighborIndex);
        continue;
      }
      const subtreeStart = visitedNodes.length;
      const subtreeLowLink = visitNode(neighbor, node);
      lowLink = Math.min(lowLink, subtreeLowLink);
      if (subtreeLowLink >= visitIndex) {
        const separatedNodes = visitedNodes.slice(subtreeStart);
        cutNodes.push({ node, separatedNodes, isBridge: subtreeLowLink > visitIndex });
      }
    }
    return lowLink;
  }

  visitNode(root, undefined);
  return cutNodes;
}
