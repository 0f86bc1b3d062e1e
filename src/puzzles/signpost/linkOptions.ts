import { EMPTY, type SolverState } from '../../engine/model';
import { addToLord } from '../lords';
import { createPosition, type ChainPosition } from './chains';
import { NO_LORD, type SignpostGraph } from './givens';

/** The direction in which a stone lacks a link. It is also the i18next context of a hint. */
export type Direction = 'forward' | 'backward';

export const DIRECTIONS: readonly Direction[] = ['forward', 'backward'];
export const NIGHT_OFFSETS: Record<Direction, number> = { forward: 1, backward: -1 };

/** Why a link is impossible, from the most to the least obvious. */
export const BLOCK_REASONS = [
  'start',
  'taken',
  'ruledOut',
  'loop',
  'earlyEnd',
  'wrongLord',
] as const;

type BlockReason = (typeof BLOCK_REASONS)[number];

interface LinkOption {
  /** The stone at the other end of the link. */
  readonly stone: number;
  readonly blockReason?: BlockReason;
}

export interface LinkAnalysis extends ChainPosition {
  /** The options of each stone that lacks its link in a direction; otherwise empty. */
  readonly options: Record<Direction, readonly (readonly LinkOption[])[]>;
}

function findBlockReason(
  graph: SignpostGraph,
  state: SolverState,
  position: ChainPosition,
  from: number,
  to: number,
): BlockReason | undefined {
  const { successors, predecessors, chains, lords } = position;
  if (to === graph.start) return 'start';
  if (successors[from] !== EMPTY || predecessors[to] !== EMPTY) return 'taken';
  if (chains[from] === chains[to]) return 'loop';
  const joinsEnds = chains[from][0] === graph.start && chains[to] === chains[graph.end];
  if (joinsEnds && chains[from].length + chains[to].length < graph.stones.length) return 'earlyEnd';
  if (lords[from] !== NO_LORD && lords[to] !== NO_LORD && addToLord(lords[from], 1) !== lords[to])
    return 'wrongLord';
  return state.candidates[from].includes(to) ? undefined : 'ruledOut';
}

export function analyzeLinks(graph: SignpostGraph, state: SolverState): LinkAnalysis {
  const position = createPosition(graph, state.values);
  const forward = graph.targets.map((targets, from) =>
    position.successors[from] === EMPTY
      ? targets.map((stone) => ({
          stone,
          blockReason: findBlockReason(graph, state, position, from, stone),
        }))
      : [],
  );
  const backward = graph.sources.map((sources, to) =>
    position.predecessors[to] === EMPTY
      ? sources.map((stone) => ({
          stone,
          blockReason: findBlockReason(graph, state, position, stone, to),
        }))
      : [],
  );
  return { ...position, options: { forward, backward } };
}

/** Returns the stones that `stone` can still link with in `direction`. */
export function listOpenStones(
  { options }: LinkAnalysis,
  direction: Direction,
  stone: number,
): number[] {
  return options[direction][stone]
    .filter(({ blockReason }) => !blockReason)
    .map((option) => option.stone);
}

/** Returns the link from `stone` in `direction` to `other`, as an entry cell and its value. */
export function getLink(
  direction: Direction,
  stone: number,
  other: number,
): { cell: number; value: number } {
  return direction === 'forward' ? { cell: stone, value: other } : { cell: other, value: stone };
}
