import { areArraysEqual, getSortedUnique } from '../../engine/arrays';
import {
  EMPTY,
  type Deduction,
  type Difficulty,
  type SolverState,
  type Technique,
} from '../../engine/model';
import { getOpenCells, listEliminations } from '../../engine/solverState';
import { BEARERS } from '../bearers';
import { getDirectionName, type NeighborTable } from './givens';

const MAX_ALTERNATING_LENGTH = 6;
const MAX_FORCING_LENGTH = 5;

function listCommonNeighbors(neighbors: NeighborTable, first: number, second: number): number[] {
  return neighbors[first].filter((district) => neighbors[second].includes(district));
}

/** A district has one candidate left. */
export function createLastDirection(district: number, neighbors: NeighborTable): Technique {
  return {
    key: 'lastDirection',
    difficulty: 1,
    scope: [district, ...neighbors[district]],
    findDeduction({ candidates, values }) {
      if (values[district] !== EMPTY || candidates[district].length !== 1) return undefined;
      const [value] = candidates[district];
      const evidenceCells = BEARERS.flatMap(
        (direction) => neighbors[district].find((other) => values[other] === direction) ?? [],
      );
      const used = evidenceCells.map((other) => values[other]);
      const excluded = BEARERS.filter((other) => other !== value && !used.includes(other));
      const stepContext = used.length > 0 ? 'both' : 'excluded';
      return {
        placements: [{ cell: district, value }],
        regionCells: [district],
        evidenceCells,
        explanation: {
          key: 'hints.lastDirection',
          params: {
            context: excluded.length > 0 ? stepContext : 'used',
            value: getDirectionName(value),
            used: used.map(getDirectionName),
            excluded: excluded.map(getDirectionName),
          },
        },
      };
    },
  };
}

/** Three districts that touch each other and share three directions use each of them. */
export function createTriangle(triangle: readonly number[], neighbors: NeighborTable): Technique {
  return {
    key: 'triangle',
    difficulty: 3,
    scope: getSortedUnique(triangle.flatMap((district) => neighbors[district])),
    findDeduction(state) {
      if (getOpenCells(state, triangle).length < triangle.length) return undefined;
      const directions = getSortedUnique(
        triangle.flatMap((district) => state.candidates[district]),
      );
      if (directions.length !== triangle.length) return undefined;
      for (const direction of directions) {
        const holders = triangle.filter((district) =>
          state.candidates[district].includes(direction),
        );
        const eliminations = listEliminations(
          state,
          neighbors[holders[0]].filter((district) => !triangle.includes(district)),
          (value, district) =>
            value === direction && holders.every((holder) => neighbors[holder].includes(district)),
        );
        if (eliminations.length === 0) continue;
        return {
          eliminations,
          regionCells: triangle,
          evidenceCells: holders,
          candidateCells: triangle,
          explanation: {
            key: 'hints.triangle',
            params: {
              values: directions.map(getDirectionName),
              value: getDirectionName(direction),
            },
          },
        };
      }
      return undefined;
    },
  };
}

/** A path of districts with two candidates each, and the direction that each is forced to. */
interface Chain {
  readonly districts: readonly number[];
  readonly forcedValues: readonly number[];
}

/** Lists, shortest first, the chains that follow if `start` is not `direction`. */
function listChains(
  state: SolverState,
  neighbors: NeighborTable,
  start: number,
  direction: number,
  maxLength: number,
): Chain[] {
  const getOtherCandidate = (district: number, value: number): number =>
    state.candidates[district][1 - state.candidates[district].indexOf(value)];
  const chains: Chain[] = [
    { districts: [start], forcedValues: [getOtherCandidate(start, direction)] },
  ];
  for (const { districts, forcedValues } of chains) {
    if (districts.length === maxLength) break;
    const value = forcedValues[forcedValues.length - 1];
    for (const next of neighbors[districts[districts.length - 1]]) {
      const candidates = state.candidates[next];
      if (districts.includes(next) || candidates.length !== 2 || !candidates.includes(value))
        continue;
      chains.push({
        districts: [...districts, next],
        forcedValues: [...forcedValues, getOtherCandidate(next, value)],
      });
    }
  }
  return chains;
}

const CHAIN_KINDS: Record<
  string,
  { difficulty: Difficulty; maxLength: number; isUniform: boolean }
> = {
  pair: { difficulty: 2, maxLength: 2, isUniform: true },
  alternatingChain: { difficulty: 3, maxLength: MAX_ALTERNATING_LENGTH, isUniform: true },
  forcingChain: { difficulty: 4, maxLength: MAX_FORCING_LENGTH, isUniform: false },
};

/**
 * One end of a chain has `direction`, so a district that touches both ends does not. In a uniform
 * chain all districts have the same two candidates, and the ends use up both.
 */
export function createChainTechniques(start: number, neighbors: NeighborTable): Technique[] {
  return Object.entries(CHAIN_KINDS).map(([key, { difficulty, maxLength, isUniform }]) => ({
    key,
    difficulty,
    scope: [...neighbors.keys()],
    findDeduction(state): Deduction | undefined {
      const pair = state.candidates[start];
      if (pair.length !== 2) return undefined;
      for (const direction of pair) {
        for (const { districts, forcedValues } of listChains(
          state,
          neighbors,
          start,
          direction,
          maxLength,
        )) {
          const end = districts[districts.length - 1];
          if (end <= start || forcedValues[forcedValues.length - 1] !== direction) continue;
          const hasEqualCandidates = districts.every((other) =>
            areArraysEqual(state.candidates[other], pair),
          );
          if (hasEqualCandidates !== isUniform) continue;
          const eliminations = listEliminations(
            state,
            listCommonNeighbors(neighbors, start, end).filter(
              (other) => !districts.includes(other),
            ),
            (value) => (isUniform ? pair.includes(value) : value === direction),
          );
          if (eliminations.length === 0) continue;
          return {
            eliminations,
            regionCells: districts,
            evidenceCells: [start, end],
            candidateCells: districts,
            explanation: {
              key: `hints.${key}`,
              params: {
                length: districts.length,
                values: pair.map(getDirectionName),
                value: getDirectionName(direction),
                forced: forcedValues.map(getDirectionName),
              },
            },
          };
        }
      }
      return undefined;
    },
  }));
}

export function listTriangles(neighbors: NeighborTable): number[][] {
  return neighbors.flatMap((others, first) =>
    others
      .filter((second) => second > first)
      .flatMap((second) =>
        listCommonNeighbors(neighbors, first, second)
          .filter((third) => third > second)
          .map((third) => [first, second, third]),
      ),
  );
}
