import { LORD_COUNT } from '../../calendar/longCount';
import { EMPTY, type Deduction, type SolverState, type Technique } from '../../engine/model';
import { getPlacedCells, listEliminations } from '../../engine/solverState';
import { addToLord } from '../lords';
import { concatenateArrays } from './concatenateArrays';
import { LORDS, type Arrow } from './givens';

/** More runs than these do not fit an explanation, which then lists their first values. */
const MAX_LISTED_RUN_COUNT = 3;

/** One end of an arrow determines the other. */
export function createNextNight([from, to]: Arrow, clue: number): Technique {
  return {
    key: 'nextNight',
    difficulty: 1,
    scope: [from, to],
    findDeduction({ values }) {
      const isForward = values[from] !== EMPTY;
      if (isForward === (values[to] !== EMPTY)) return undefined;
      const [source, cell] = isForward ? [from, to] : [to, from];
      const value = addToLord(values[source], isForward ? 1 : -1);
      const isWrapping = Math.abs(value - values[source]) === LORD_COUNT - 1;
      return {
        placements: [{ cell, value }],
        regionCells: [from, to],
        evidenceCells: [source],
        evidenceClues: [clue],
        explanation: {
          key: isForward ? 'hints.nextNight' : 'hints.previousNight',
          params: { context: isWrapping ? 'wrap' : 'plain', source: values[source], value },
        },
      };
    },
  };
}

/** Returns the values of the first cell for which every cell of `chain` has its candidate. */
function listStartValues(state: SolverState, chain: readonly number[]): number[] {
  return LORDS.filter((start) =>
    chain.every((cell, offset) => state.candidates[cell].includes(addToLord(start, offset))),
  );
}

function formatRun(chain: readonly number[], start: number): string {
  return chain.map((_, offset) => addToLord(start, offset)).join('–');
}

/** The cells of an empty chain restrict each other. */
export function createArrowChain(chain: readonly number[]): Technique {
  return {
    key: 'arrowChain',
    difficulty: 2,
    scope: chain,
    findDeduction(state): Deduction | undefined {
      if (getPlacedCells(state, chain).length > 0) return undefined;
      const starts = listStartValues(state, chain);
      const highlights = { regionCells: chain, candidateCells: chain };
      if (starts.length === 1) {
        return {
          ...highlights,
          placements: chain.map((cell, offset) => ({ cell, value: addToLord(starts[0], offset) })),
          explanation: {
            key: 'hints.onlyRun',
            params: { length: chain.length, run: formatRun(chain, starts[0]) },
          },
        };
      }
      const eliminations = listEliminations(
        state,
        chain,
        (value, cell) => !starts.includes(addToLord(value, -chain.indexOf(cell))),
      );
      if (eliminations.length === 0) return undefined;
      return {
        ...highlights,
        eliminations,
        explanation: {
          key: starts.length > MAX_LISTED_RUN_COUNT ? 'hints.arrowChain' : 'hints.fewRuns',
          params: {
            length: chain.length,
            starts,
            runs: starts.map((start) => formatRun(chain, start)),
          },
        },
      };
    },
  };
}

/** A value that occurs in every run of a chain leaves the common peers of its possible cells. */
export function createCertainLord(
  chain: readonly number[],
  peerTable: readonly (readonly number[])[],
): Technique {
  const peers = [...new Set(concatenateArrays(chain.map((cell) => peerTable[cell])))].filter(
    (cell) => !chain.includes(cell),
  );
  return {
    key: 'certainLord',
    difficulty: 3,
    scope: [...chain, ...peers],
    findDeduction(state) {
      const starts = listStartValues(state, chain);
      if (starts.length < 2 || starts.length > chain.length) return undefined;
      for (const value of LORDS) {
        const holders = starts.flatMap((start) =>
          chain.filter((_, offset) => addToLord(start, offset) === value).slice(0, 1),
        );
        if (holders.length < starts.length) continue;
        const eliminations = listEliminations(
          state,
          peers,
          (other, cell) =>
            other === value && holders.every((holder) => peerTable[holder].includes(cell)),
        );
        if (eliminations.length === 0) continue;
        return {
          eliminations,
          regionCells: chain,
          evidenceCells: holders,
          candidateCells: chain,
          explanation: {
            key: 'hints.certainLord',
            params: { runs: starts.map((start) => formatRun(chain, start)), value },
          },
        };
      }
      return undefined;
    },
  };
}
