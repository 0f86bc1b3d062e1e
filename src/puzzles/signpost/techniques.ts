import { areArraysEqual, getSortedUnique } from '../../engine/arrays';
import type {
  Deduction,
  Difficulty,
  Elimination,
  Placement,
  SolverState,
  Technique,
} from '../../engine/model';
import { memoizeByScope } from '../../engine/solverState';
import { addToLord } from '../lords';
import { getLordName, getStoneName, NO_LORD, type SignpostGraph } from './givens';
import {
  analyzeLinks,
  BLOCK_REASONS,
  DIRECTIONS,
  getLink,
  listOpenStones,
  NIGHT_OFFSETS,
  type Direction,
  type LinkAnalysis,
} from './linkOptions';

type OnlyLinkKey = 'onlySuccessor' | 'onlyPredecessor' | 'noLoop' | 'lordMismatch';

const ONLY_LINK_DIFFICULTIES: Record<OnlyLinkKey, Difficulty> = {
  onlySuccessor: 1,
  onlyPredecessor: 1,
  noLoop: 2,
  lordMismatch: 2,
};

interface OnlyLink {
  /** Names the hardest reason that the deduction needs. */
  readonly key: OnlyLinkKey;
  readonly direction: Direction;
  readonly stone: number;
  readonly other: number;
}

function listOnlyLinks(graph: SignpostGraph, analysis: LinkAnalysis): OnlyLink[] {
  return DIRECTIONS.flatMap((direction) =>
    graph.stones.flatMap((stone): OnlyLink | [] => {
      const openStones = listOpenStones(analysis, direction, stone);
      if (openStones.length !== 1) return [];
      const reasons = analysis.options[direction][stone].map(({ blockReason }) => blockReason);
      const link = { direction, stone, other: openStones[0] };
      if (reasons.includes('wrongLord')) return { ...link, key: 'lordMismatch' };
      if (reasons.includes('loop') || reasons.includes('earlyEnd'))
        return { ...link, key: 'noLoop' };
      return { ...link, key: direction === 'forward' ? 'onlySuccessor' : 'onlyPredecessor' };
    }),
  );
}

function explainOnlyLink(
  graph: SignpostGraph,
  analysis: LinkAnalysis,
  { key, direction, stone, other }: OnlyLink,
): Deduction {
  const options = analysis.options[direction][stone];
  const reasons = BLOCK_REASONS.filter((reason) =>
    options.some(({ blockReason }) => blockReason === reason),
  );
  const link = getLink(direction, stone, other);
  const lord = analysis.lords[stone];
  const lordParams = {
    lord: getLordName(lord),
    otherLord: getLordName(addToLord(lord, NIGHT_OFFSETS[direction])),
  };
  const blockedKey = key === 'lordMismatch' ? 'hints.lordMismatch' : 'hints.othersBlocked';
  return {
    placements: [link],
    regionCells: [stone, ...options.map((option) => option.stone)],
    evidenceCells: [link.value],
    explanation: {
      key: reasons.length === 0 ? 'hints.noOthers' : blockedKey,
      params: {
        ...(key === 'lordMismatch' && lordParams),
        context: direction,
        count: options.length - 1,
        stone: getStoneName(graph, stone),
        other: getStoneName(graph, other),
        reasons: reasons.map((reason) => ({ key: `reasons.${reason}` })),
      },
    },
  };
}

function getEliminations(links: readonly Placement[]): Elimination[] {
  return links.map(({ cell, value }) => ({ cell, values: [value] }));
}

/** `stone` and a later one have the same two options, which no third stone can then use. */
function findPair(
  graph: SignpostGraph,
  analysis: LinkAnalysis,
  direction: Direction,
  stone: number,
): Deduction | undefined {
  const sharedStones = getSortedUnique(listOpenStones(analysis, direction, stone));
  if (sharedStones.length !== 2) return undefined;
  const opposite = direction === 'forward' ? 'backward' : 'forward';
  const partner = listOpenStones(analysis, opposite, sharedStones[0]).find(
    (other) =>
      other > stone &&
      areArraysEqual(getSortedUnique(listOpenStones(analysis, direction, other)), sharedStones),
  );
  if (partner === undefined) return undefined;
  const pair = [stone, partner];
  const links = sharedStones.flatMap((shared) =>
    listOpenStones(analysis, opposite, shared)
      .filter((other) => !pair.includes(other))
      .map((other) => getLink(direction, other, shared)),
  );
  if (links.length === 0) return undefined;
  return {
    eliminations: getEliminations(links),
    regionCells: [...pair, ...sharedStones],
    evidenceCells: pair,
    explanation: {
      key: 'hints.pair',
      params: {
        context: direction,
        pair: pair.map((other) => getStoneName(graph, other)),
        shared: sharedStones.map((other) => getStoneName(graph, other)),
      },
    },
  };
}

/**
 * A link from `stone` would give its Lords to a chain without a clue, and every option at that
 * chain's far end has a Lord that does not continue them.
 */
function findLordGap(
  graph: SignpostGraph,
  analysis: LinkAnalysis,
  direction: Direction,
  stone: number,
): Deduction | undefined {
  const { lords, chains } = analysis;
  if (lords[stone] === NO_LORD) return undefined;
  const offset = NIGHT_OFFSETS[direction];
  for (const other of listOpenStones(analysis, direction, stone)) {
    if (lords[other] !== NO_LORD) continue;
    const chain = chains[other];
    const farEnd = direction === 'forward' ? chain[chain.length - 1] : chain[0];
    const requiredLord = addToLord(lords[stone], offset * (chain.length + 1));
    const nextStones = listOpenStones(analysis, direction, farEnd);
    if (
      nextStones.length === 0 ||
      nextStones.some((next) => lords[next] === NO_LORD || lords[next] === requiredLord)
    )
      continue;
    return {
      eliminations: getEliminations([getLink(direction, stone, other)]),
      regionCells: [stone, ...chain, ...nextStones],
      evidenceCells: nextStones,
      explanation: {
        key: 'hints.lordGap',
        params: {
          context: direction,
          stone: getStoneName(graph, stone),
          other: getStoneName(graph, other),
          farEnd: getStoneName(graph, farEnd),
          farLord: getLordName(addToLord(requiredLord, -offset)),
          requiredLord: getLordName(requiredLord),
          nextLords: getSortedUnique(nextStones.map((next) => lords[next])).map(getLordName),
        },
      },
    };
  }
  return undefined;
}

export function createTechniques(graph: SignpostGraph): Technique[] {
  const scope = graph.stones;
  const getAnalysis = memoizeByScope(scope, (state) => analyzeLinks(graph, state));
  const getOnlyLinks = memoizeByScope(scope, (state) => listOnlyLinks(graph, getAnalysis(state)));
  const onlyLinkTechniques = Object.entries(ONLY_LINK_DIFFICULTIES).map(
    ([key, difficulty]): Technique => ({
      key,
      difficulty,
      scope,
      findDeduction(state) {
        const link = getOnlyLinks(state).find((other) => other.key === key);
        return link && explainOnlyLink(graph, getAnalysis(state), link);
      },
    }),
  );
  const eliminationTechniques = Object.entries({ pair: findPair, lordGap: findLordGap }).flatMap(
    ([key, findElimination]) =>
      DIRECTIONS.flatMap((direction) =>
        graph.stones.map((stone): Technique => ({
          key,
          difficulty: 3,
          scope,
          findDeduction: (state: SolverState) =>
            findElimination(graph, getAnalysis(state), direction, stone),
        })),
      ),
  );
  return [...onlyLinkTechniques, ...eliminationTechniques];
}
