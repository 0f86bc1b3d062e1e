import type { MessageParams } from '../message';
import type { ImplicitTechnique, Rule, Technique } from '../model';
import {
  getCellsWithValue,
  getOpenCells,
  getOpenCellsWithCandidate,
  listEliminations,
  listPlacements,
} from '../solverState';
import type { TechniqueOptions } from './valueGroups';

/** Exactly `total` of `cells` hold `value`: a line count, the roads of a city, a wall clue. */
export interface CellCount {
  readonly cells: readonly number[];
  readonly value: number;
  readonly total: number;
  readonly clue?: number;
  /** Message parameters that name the cells. */
  readonly params?: MessageParams;
}

export function createCountRule(key: string, { cells, value, total, clue }: CellCount): Rule {
  return {
    key,
    cells,
    clues: clue === undefined ? undefined : [clue],
    isSatisfiable(candidates) {
      let minimum = 0;
      let maximum = 0;
      for (const cell of cells) {
        if (!candidates[cell].includes(value)) continue;
        maximum++;
        if (candidates[cell].length === 1) minimum++;
      }
      return minimum <= total && total <= maximum;
    },
  };
}

/**
 * Once `total` cells hold the value, the others do not. They take `otherValue` on a board of two
 * values, where it must be the model's `defaultValue`; without it they only lose the candidate.
 */
export function createCountCompletion(count: CellCount, otherValue?: number): ImplicitTechnique {
  const { cells, value, total } = count;
  return {
    scope: cells,
    findChanges(state) {
      if (getCellsWithValue(state, cells, value).length !== total) return undefined;
      return otherValue === undefined
        ? { eliminations: listEliminations(state, cells, (candidate) => candidate === value) }
        : { placements: listPlacements(state, cells, otherValue) };
    },
  };
}

/**
 * The cells that can still take the value are exactly as many as are missing. Parameters: the
 * count's `params`, `total`, `placedCount` and `count` (the missing ones).
 */
export function createOnlyCellsLeft(
  { key, difficulty }: TechniqueOptions,
  { cells, value, total, clue, params }: CellCount,
): Technique {
  return {
    key,
    difficulty,
    scope: cells,
    findDeduction(state) {
      if (getOpenCells(state, cells).length === 0) return undefined;
      const placedCells = getCellsWithValue(state, cells, value);
      const openCells = getOpenCellsWithCandidate(state, cells, value);
      if (openCells.length === 0 || placedCells.length + openCells.length !== total) {
        return undefined;
      }
      return {
        placements: listPlacements(state, openCells, value),
        regionCells: cells,
        evidenceCells: placedCells,
        evidenceClues: clue === undefined ? [] : [clue],
        explanation: {
          key: `hints.${key}`,
          params: { ...params, total, placedCount: placedCells.length, count: openCells.length },
        },
      };
    },
  };
}
