import { createFilledArray } from '../../engine/arrays';
import { EMPTY } from '../../engine/model';
import { addToLord } from '../lords';
import { NO_LORD, type SignpostGraph } from './givens';

/** What the links imply. A chain is a maximal run of linked stones, in the order of the nights. */
export interface ChainPosition {
  readonly successors: readonly number[];
  readonly predecessors: readonly number[];
  /** The chain of each stone; empty for a stone on a loop. */
  readonly chains: readonly (readonly number[])[];
  /** Counted from the chain's latest clue, or back from its first; NO_LORD without a clue. */
  readonly lords: readonly number[];
}

export function createPosition(graph: SignpostGraph, values: readonly number[]): ChainPosition {
  const { stones, end } = graph;
  const successors = stones.map((stone) => (stone === end ? EMPTY : values[stone]));
  const predecessors = createFilledArray(stones.length, EMPTY);
  for (const stone of stones)
    if (successors[stone] !== EMPTY) predecessors[successors[stone]] = stone;
  const chains = createFilledArray<readonly number[]>(stones.length, []);
  const lords = [...graph.lords];
  for (const head of stones) {
    if (predecessors[head] !== EMPTY) continue;
    const chain: number[] = [];
    for (
      let stone = head;
      stone !== EMPTY && chains[stone].length === 0;
      stone = successors[stone]
    ) {
      chain.push(stone);
      chains[stone] = chain;
    }
    let clueIndex = chain.findIndex((stone) => graph.lords[stone] !== NO_LORD);
    if (clueIndex < 0) continue;
    chain.forEach((stone, index) => {
      if (graph.lords[stone] !== NO_LORD) clueIndex = index;
      lords[stone] = addToLord(graph.lords[chain[clueIndex]], index - clueIndex);
    });
  }
  return { successors, predecessors, chains, lords };
}

/** Returns the night of `stone`, counted from 1, if its chain includes `start` or `end`. */
export function findNight(
  graph: SignpostGraph,
  { chains }: ChainPosition,
  stone: number,
): number | undefined {
  const chain = chains[stone];
  if (chain[0] === graph.start) return chain.indexOf(stone) + 1;
  if (chain.at(-1) === graph.end)
    return graph.stones.length - chain.length + chain.indexOf(stone) + 1;
  return undefined;
}
