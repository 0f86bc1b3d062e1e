import { getSortedUnique } from '../../engine/arrays';
import type { Deduction, SolverState, Technique } from '../../engine/model';
import { listEliminations } from '../../engine/solverState';
import { listUnsupportedCandidates } from '../../engine/techniques/assignments';
import { getKeptCandidateParams } from '../../engine/techniques/keptCandidates';
import type { ValueGroup } from '../../engine/techniques/valueGroups';
import {
  formatFilling,
  getRemainderParams,
  listCombinationTexts,
  type AnalyzedCage,
} from './cageAnalysis';
import { applyOperation } from './givens';

const COMBINATION_LIMIT = 4;
/** The most fillings that a player lists, by difficulty. */
const FILLING_LIMITS = { 2: 2, 3: 4, 4: 6 } as const;

function getCageEvidence(
  state: SolverState,
  cage: AnalyzedCage,
): Pick<Deduction, 'regionCells' | 'evidenceCells' | 'evidenceClues'> {
  const evidenceCells = cage.getAnalysis(state).placedCells;
  return { regionCells: cage.cells, evidenceCells, evidenceClues: [cage.clue] };
}

export function createCageRemainder(cage: AnalyzedCage): Technique {
  return {
    key: 'cageRemainder',
    difficulty: 1,
    scope: cage.cells,
    findDeduction(state) {
      const { openCells, placedCells, remainder } = cage.getAnalysis(state);
      if (openCells.length !== 1 || remainder < 1) return undefined;
      const placedValues = placedCells.map((cell) => state.values[cell]);
      return {
        ...getCageEvidence(state, cage),
        placements: [{ cell: openCells[0], value: remainder }],
        explanation: {
          key: 'hints.cageRemainder',
          params: {
            context: cage.operation,
            total: cage.total,
            placedResult: applyOperation(cage.operation, placedValues),
            value: remainder,
          },
        },
      };
    },
  };
}

/** Two open cells have one combination, and a line of `cell` already holds one of its values. */
export function createBlockedPair(
  cage: AnalyzedCage,
  cell: number,
  lines: readonly ValueGroup[],
): Technique {
  const lineCells = lines.flatMap(({ cells }) => (cells.includes(cell) ? cells : []));
  return {
    key: 'blockedPair',
    difficulty: 1,
    scope: [...cage.cells, ...lineCells],
    findDeduction(state) {
      const analysis = cage.getAnalysis(state);
      const { openCells, cageFillings } = analysis;
      if (openCells.length !== 2 || !openCells.includes(cell)) return undefined;
      const pair = getSortedUnique(cageFillings.flat());
      const blockingCell = lineCells.find((other) => pair.includes(state.values[other]));
      if (pair.length !== 2 || blockingCell === undefined) return undefined;
      const blocked = state.values[blockingCell];
      const [value] = pair.filter((other) => other !== blocked);
      return {
        ...getCageEvidence(state, cage),
        placements: [{ cell, value }],
        evidenceCells: [blockingCell],
        explanation: {
          key: 'hints.blockedPair',
          params: { ...getRemainderParams(cage, analysis), pair, blocked, value },
        },
      };
    },
  };
}

/** The open cells can hold only values of the few combinations that make the remainder. */
export function createCombinationTechniques(cage: AnalyzedCage): Technique[] {
  const variants = [
    { difficulty: 1, combinationLimit: 1 },
    { difficulty: 2, combinationLimit: COMBINATION_LIMIT },
  ] as const;
  return variants.map(({ difficulty, combinationLimit }) => ({
    key: 'combinations',
    difficulty,
    scope: cage.cells,
    findDeduction(state) {
      const analysis = cage.getAnalysis(state);
      const { openCells, cageFillings } = analysis;
      if (openCells.length < 2) return undefined;
      const eliminations = listEliminations(state, openCells, (value) =>
        cageFillings.every((filling) => !filling.includes(value)),
      );
      if (eliminations.length === 0) return undefined;
      const combinations = listCombinationTexts(cage, cageFillings);
      if (combinations.length > combinationLimit) return undefined;
      return {
        ...getCageEvidence(state, cage),
        eliminations,
        explanation: {
          key: 'hints.combinations',
          params: { ...getRemainderParams(cage, analysis), combinations },
        },
      };
    },
  }));
}

/** The candidates allow few fillings. A cell on which they all agree is placed. */
export function createFillingTechniques(cage: AnalyzedCage): Technique[] {
  return ([2, 3, 4] as const).map((difficulty) => ({
    key: 'fewFillings',
    difficulty,
    scope: cage.cells,
    findDeduction(state) {
      const analysis = cage.getAnalysis(state);
      const { openCells, fillings } = analysis;
      const isListable = fillings.length > 0 && fillings.length <= FILLING_LIMITS[difficulty];
      if (openCells.length < 2 || !isListable) return undefined;
      const placements = openCells
        .map((cell, index) => ({ cell, value: fillings[0][index] }))
        .filter(({ value }, index) => fillings.every((filling) => filling[index] === value));
      const eliminations = listUnsupportedCandidates(state, openCells, fillings);
      if (eliminations.length === 0) return undefined;
      const params = {
        ...getRemainderParams(cage, analysis),
        fillings: fillings.map((filling) => formatFilling(cage, filling)),
      };
      const evidence = { ...getCageEvidence(state, cage), candidateCells: openCells };
      if (placements.length === 0) {
        const keptParams = { ...params, ...getKeptCandidateParams(state, eliminations) };
        return {
          ...evidence,
          eliminations,
          explanation: { key: 'hints.fewFillings', params: keptParams },
        };
      }
      const key = fillings.length === 1 ? 'hints.onlyFilling' : 'hints.agreeingFillings';
      const values = placements.map(({ value }) => value);
      const placedParams = { ...params, values, count: values.length };
      return { ...evidence, placements, explanation: { key, params: placedParams } };
    },
  }));
}

/** Every filling of `cage` puts one value into `line`, so the rest of the line cannot hold it. */
export function createClaimedValue(cage: AnalyzedCage, line: ValueGroup): Technique {
  const outerCells = line.cells.filter((cell) => !cage.cells.includes(cell));
  return {
    key: 'claimedValue',
    difficulty: 3,
    scope: [...cage.cells, ...outerCells],
    findDeduction(state) {
      const { openCells, fillings, remainder } = cage.getAnalysis(state);
      const innerCells = openCells.filter((cell) => line.cells.includes(cell));
      if (innerCells.length < 2 || fillings.length === 0) return undefined;
      const isClaimed = (value: number): boolean =>
        fillings.every((filling) =>
          innerCells.some((cell) => filling[openCells.indexOf(cell)] === value),
        );
      const eliminations = listEliminations(state, outerCells, isClaimed);
      if (eliminations.length === 0) return undefined;
      const combinations = listCombinationTexts(cage, fillings);
      if (combinations.length > COMBINATION_LIMIT) return undefined;
      const values = line.values.filter((value) =>
        eliminations.some((elimination) => elimination.values.includes(value)),
      );
      return {
        eliminations,
        regionCells: line.cells,
        evidenceCells: openCells,
        evidenceClues: [cage.clue],
        candidateCells: openCells,
        explanation: {
          key: 'hints.claimedValue',
          params: { ...line.params, remainder, combinations, values },
        },
      };
    },
  };
}
