import type { Move } from '../../boards/boardProps';
import { EMPTY } from '../../engine/model';
import type { ChainPosition } from './chains';
import type { SignpostGraph } from './givens';

/** Whether `from` points at `to`, and the link would neither enter `start` nor close a loop. */
export function canLinkStones(
  graph: SignpostGraph,
  { chains }: ChainPosition,
  from: number,
  to: number,
): boolean {
  const chain = chains[from];
  const closesLoop = chain === chains[to] && chain.indexOf(to) < chain.indexOf(from);
  return graph.targets[from].includes(to) && to !== graph.start && !closesLoop;
}

/** Toggles the link from `from` to `to`. A new link replaces the one that entered `to`. */
export function createLinkMove({ predecessors }: ChainPosition, from: number, to: number): Move {
  const previous = predecessors[to];
  return {
    placements: [
      ...(previous === EMPTY ? [] : [{ cell: previous, value: EMPTY }]),
      ...(previous === from ? [] : [{ cell: from, value: to }]),
    ],
  };
}

/** Removes the links that enter and leave `stone`; undefined if it has none. */
export function createUnlinkMove(
  { successors, predecessors }: ChainPosition,
  stone: number,
): Move | undefined {
  const cells = [predecessors[stone], successors[stone] === EMPTY ? EMPTY : stone].filter(
    (cell) => cell !== EMPTY,
  );
  return cells.length > 0
    ? { placements: cells.map((cell) => ({ cell, value: EMPTY })) }
    : undefined;
}
