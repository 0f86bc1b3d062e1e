import { createRange, listCombinations } from '../../engine/arrays';
import { EMPTY, type Deduction, type SolverState, type Technique } from '../../engine/model';
import {
  getOpenCellsWithCandidate,
  listEliminations,
  listPlacements,
} from '../../engine/solverState';
import { getCounterName, getMissingCount, type Line } from './givens';

/** A line that still lacks a kind of counter. */
interface Shortage {
  readonly line: Line;
  readonly missingCount: number;
}

function listShortages(state: SolverState, lines: readonly Line[], counter: number): Shortage[] {
  return lines
    .map((line) => ({ line, missingCount: getMissingCount(line, state.values, counter) }))
    .filter(({ missingCount }) => missingCount > 0);
}

/** Returns the most of `counter` that `supplier` can give to the lines of `consumers`. */
function getSupply(
  { values, candidates }: SolverState,
  consumers: readonly Shortage[],
  supplier: Shortage,
  counter: number,
): number {
  let cellCount = 0;
  for (const { line } of consumers) {
    const cell = supplier.line.cells[line.number - 1];
    if (values[cell] === EMPTY && candidates[cell].includes(counter)) cellCount++;
  }
  return Math.min(cellCount, supplier.missingCount);
}

/**
 * Compares what the parallel `consumers` lack of `counter` with the most that the crossing
 * `suppliers` can give them. If the two are equal, every supplier gives its maximum.
 */
function findTightSupply(
  state: SolverState,
  consumers: readonly Shortage[],
  suppliers: readonly Shortage[],
  counter: number,
): Deduction | undefined {
  let demand = 0;
  let totalSupply = 0;
  for (const { missingCount } of consumers) demand += missingCount;
  for (const supplier of suppliers) totalSupply += getSupply(state, consumers, supplier, counter);
  if (totalSupply !== demand) return undefined;

  const lines = consumers.map(({ line }) => line);
  const offers = suppliers
    .map((supplier) => {
      const sharedCells = lines.map(({ number }) => supplier.line.cells[number - 1]);
      const cells = getOpenCellsWithCandidate(state, sharedCells, counter);
      return { line: supplier.line, cells, supply: getSupply(state, consumers, supplier, counter) };
    })
    .filter(({ supply }) => supply > 0);
  const fullOffer = offers.find(({ cells, supply }) => cells.length === supply);
  const eliminations = offers.flatMap(({ line, cells }) =>
    listEliminations(
      state,
      line.cells,
      (value, cell) => value === counter && !cells.includes(cell),
    ),
  );
  if (!fullOffer && eliminations.length === 0) return undefined;

  const params = {
    context: lines[0].direction,
    lines: lines.map(({ number }) => number),
    demand,
    counters: getCounterName(counter, 0),
    supplies: offers.map(({ supply }) => supply).join('+'),
  };
  const evidence = {
    regionCells: lines.flatMap(({ cells }) => cells),
    evidenceClues: [...consumers, ...offers].map(({ line }) => line.clue),
  };
  if (!fullOffer) {
    return { ...evidence, eliminations, explanation: { key: 'hints.supplyExhausts', params } };
  }
  return {
    ...evidence,
    placements: listPlacements(state, fullOffer.cells, counter),
    explanation: {
      key: 'hints.supplyFills',
      params: {
        ...params,
        crossingLine: fullOffer.line.number,
        count: fullOffer.supply,
      },
    },
  };
}

/** Compares each set of `lineCount` of the parallel `lines` with the lines that cross it. */
export function createLineSet(
  lines: readonly Line[],
  crossingLines: readonly Line[],
  counter: number,
  lineCount: number,
): Technique {
  return {
    key: 'lineSet',
    difficulty: 4,
    scope: createRange(lines.length * crossingLines.length),
    findDeduction(state) {
      const shortages = listShortages(state, lines, counter);
      // A set of all lines that lack the counter always balances, and proves nothing.
      if (shortages.length <= lineCount) return undefined;
      const suppliers = listShortages(state, crossingLines, counter);
      for (const consumers of listCombinations(shortages, lineCount)) {
        const deduction = findTightSupply(state, consumers, suppliers, counter);
        if (deduction) return deduction;
      }
      return undefined;
    },
  };
}
