import type { MessageParams } from '../../engine/message';
import { EMPTY, type Deduction, type SolverState, type Technique } from '../../engine/model';
import { getCellsWithValue, getOpenCells, listPlacements } from '../../engine/solverState';
import { getOtherLength } from './givens';
import { listCompletions, type MarkedLine } from './lines';

/** As many completions as the hint's diagram can show. */
const COMPLETION_LIMIT = 4;

export interface CompletionsDiagram {
  readonly completions: readonly (readonly number[])[];
  readonly targetPosition: number;
}

/** Cells of which at least one holds a given value: an open × pair, or a triple. */
interface Demand {
  readonly cells: readonly number[];
  readonly clue?: number;
}

function countMissing(state: SolverState, { cells }: MarkedLine, known: number): number {
  return cells.length / 2 - getCellsWithValue(state, cells, known).length;
}

/** Concludes that the open cells among `cells` cannot hold `known`. */
function excludeLength(
  state: SolverState,
  line: MarkedLine,
  known: number,
  cells: readonly number[],
  textKey: string,
  params?: MessageParams,
): Deduction | undefined {
  const value = getOtherLength(known);
  const placements = listPlacements(state, cells, value);
  if (placements.length === 0) return undefined;
  return {
    placements,
    regionCells: line.cells,
    explanation: { key: `hints.${textKey}`, params: { ...line.params, known, value, ...params } },
  };
}

export function createHalfReached(line: MarkedLine, known: number): Technique {
  return {
    key: 'halfReached',
    difficulty: 1,
    scope: line.cells,
    findDeduction(state) {
      if (countMissing(state, line, known) !== 0) return undefined;
      const params = { half: line.cells.length / 2 };
      const deduction = excludeLength(state, line, known, line.cells, 'halfReached', params);
      return (
        deduction && { ...deduction, evidenceCells: getCellsWithValue(state, line.cells, known) }
      );
    },
  };
}

/** A line that lacks one `known` has no room for an = pair of them. */
export function createEqualPairCount(line: MarkedLine, known: number): Technique {
  return {
    key: 'markCounting',
    difficulty: 2,
    scope: line.cells,
    findDeduction(state) {
      if (countMissing(state, line, known) !== 1) return undefined;
      const mark = line.marks.find(
        (other) => other?.isEqual && getOpenCells(state, other.cells).length === 2,
      );
      const deduction = mark && excludeLength(state, line, known, mark.cells, 'equalPairCount');
      const evidenceCells = getCellsWithValue(state, line.cells, known);
      return deduction && { ...deduction, evidenceCells, evidenceClues: [mark.clue] };
    },
  };
}

/** Returns the largest set of demands for `known` that share no open cell, by earliest end. */
function listDemands(
  state: SolverState,
  line: MarkedLine,
  known: number,
  includesTriples: boolean,
): Demand[] {
  const demands: Demand[] = [];
  const isAvailable = (cell: number): boolean =>
    state.values[cell] === EMPTY
      ? demands.every(({ cells }) => !cells.includes(cell))
      : state.values[cell] !== known;
  for (let end = 1; end < line.cells.length; end++) {
    const mark = line.marks[end - 1];
    const triple = end >= 2 && includesTriples ? line.cells.slice(end - 2, end + 1) : undefined;
    if (mark && !mark.isEqual && mark.cells.every(isAvailable)) demands.push(mark);
    else if (triple?.every(isAvailable)) demands.push({ cells: triple });
  }
  return demands;
}

/** If the demands take every `known` that the line lacks, no other cell holds one. */
export function createDemandCount(
  line: MarkedLine,
  known: number,
  includesTriples: boolean,
): Technique {
  return {
    key: includesTriples ? 'avoidTriple' : 'markCounting',
    difficulty: includesTriples ? 3 : 2,
    scope: line.cells,
    findDeduction(state) {
      const count = countMissing(state, line, known);
      const demands = listDemands(state, line, known, includesTriples);
      if (count === 0 || demands.length !== count) return undefined;
      const evidenceCells = [...new Set(demands.flatMap(({ cells }) => cells))];
      const evidenceClues = demands.flatMap(({ clue }) => clue ?? []);
      const tripleCount = count - evidenceClues.length;
      if (includesTriples && tripleCount === 0) return undefined;
      const tripleTextKey = tripleCount === count ? 'avoidTriple' : 'avoidTripleWithMarks';
      const textKey = includesTriples ? tripleTextKey : 'unequalPairCount';
      const otherCells = line.cells.filter((cell) => !evidenceCells.includes(cell));
      const params = { count, tripleCount, pairCount: evidenceClues.length };
      const deduction = excludeLength(state, line, known, otherCells, textKey, params);
      return deduction && { ...deduction, evidenceCells, evidenceClues };
    },
  };
}

export function createFewCompletions(line: MarkedLine): Technique {
  const { cells, marks, params } = line;
  return {
    key: 'fewCompletions',
    difficulty: 4,
    scope: cells,
    findDeduction(state) {
      const completions = listCompletions(state.candidates, line, COMPLETION_LIMIT + 1);
      if (completions.length === 0 || completions.length > COMPLETION_LIMIT) return undefined;
      const targetPosition = cells.findIndex(
        (cell, position) =>
          state.values[cell] === EMPTY &&
          completions.every((values) => values[position] === completions[0][position]),
      );
      if (targetPosition < 0) return undefined;
      const value = completions[0][targetPosition];
      const diagram: CompletionsDiagram = { completions, targetPosition };
      return {
        placements: [{ cell: cells[targetPosition], value }],
        regionCells: cells,
        evidenceClues: marks.flatMap((mark) => mark?.clue ?? []),
        explanation: {
          key: 'hints.fewCompletions',
          params: { ...params, value, count: completions.length, half: cells.length / 2 },
        },
        diagram,
      };
    },
  };
}
