import { getSortedUnique } from '../arrays';
import type { MessageParams } from '../message';
import { EMPTY, type Technique } from '../model';
import {
  getCellsWithValue,
  getOpenCells,
  getOpenCellsWithCandidate,
  getPlacedCells,
} from '../solverState';
import { getRemainingValues, type TechniqueOptions, type ValueGroup } from './valueGroups';

/**
 * Naked single: `cell` has one candidate left. Parameters: `params`, `value`, `used` (the values
 * that the cell's groups have used up) and `excluded` (those that earlier deductions removed).
 * The context is `used`, `excluded`, `both` or `none`, by which of the two lists have values.
 */
export function createNakedSingle(
  { key, difficulty, formatValue = Number }: TechniqueOptions,
  cell: number,
  domain: readonly number[],
  groups: readonly ValueGroup[],
  params: MessageParams = {},
): Technique {
  return {
    key,
    difficulty,
    // The groups only affect the wording, but a cached explanation must not go stale.
    scope: [cell].concat(...groups.map(({ cells }) => cells)),
    findDeduction(state) {
      if (state.values[cell] !== EMPTY || state.candidates[cell].length !== 1) return undefined;
      const [value] = state.candidates[cell];
      const supplies = groups.map((group) => getRemainingValues(group, state.values));
      const used = domain.filter((other) => supplies.some((supply) => !supply.includes(other)));
      const excluded = domain.filter((other) => other !== value && !used.includes(other));
      const contexts = used.length > 0 ? ['used', 'both'] : ['none', 'excluded'];
      const regionCells = [cell, ...groups.flatMap((group) => group.cells)];
      return {
        placements: [{ cell, value }],
        regionCells,
        evidenceCells: used.flatMap(
          (other) => regionCells.find((peer) => state.values[peer] === other) ?? [],
        ),
        explanation: {
          key: `hints.${key}`,
          params: {
            ...params,
            context: contexts[excluded.length > 0 ? 1 : 0],
            value: formatValue(value),
            used: used.map((other) => formatValue(other)),
            excluded: excluded.map((other) => formatValue(other)),
          },
        },
      };
    },
  };
}

/**
 * Hidden single: a value of a fully used supply has only as many cells as copies. Parameter:
 * `value`. The evidence is that value in `crossingGroups`, the groups that cross the open cells.
 * Where an earlier deduction excluded a cell, the text is `hints.<key>AfterSteps`.
 */
export function createHiddenSingle(
  { key, difficulty, formatValue = Number }: TechniqueOptions,
  group: ValueGroup,
  crossingGroups: readonly ValueGroup[] = [],
): Technique {
  return {
    key,
    difficulty,
    scope: group.cells.concat(...crossingGroups.map(({ cells }) => cells)),
    findDeduction(state) {
      const remainingValues = getRemainingValues(group, state.values);
      for (const value of remainingValues) {
        const cells = getOpenCellsWithCandidate(state, group.cells, value);
        const copyCount = remainingValues.filter((other) => other === value).length;
        if (cells.length !== copyCount) continue;
        const otherCells = getOpenCells(state, group.cells).filter((cell) => !cells.includes(cell));
        const blockingCells = otherCells.flatMap((cell) =>
          crossingGroups
            .filter((crossing) => crossing.cells.includes(cell))
            .flatMap((crossing) => getCellsWithValue(state, crossing.cells, value))
            .slice(0, 1),
        );
        const isBlockedDirectly = blockingCells.length === otherCells.length;
        return {
          placements: [{ cell: cells[0], value }],
          regionCells: group.cells,
          evidenceCells: getSortedUnique(blockingCells),
          // A tray's slots have too many candidates to show.
          candidateCells: isBlockedDirectly || crossingGroups.length === 0 ? [] : otherCells,
          explanation: {
            key: isBlockedDirectly ? `hints.${key}` : `hints.${key}AfterSteps`,
            params: { ...group.params, value: formatValue(value) },
          },
        };
      }
      return undefined;
    },
  };
}

/** The last open cell of a fully used supply takes the last value. Parameter: `value`. */
export function createLastCell(
  { key, difficulty, formatValue = Number }: TechniqueOptions,
  group: ValueGroup,
): Technique {
  return {
    key,
    difficulty,
    scope: group.cells,
    findDeduction(state) {
      const openCells = getOpenCells(state, group.cells);
      if (openCells.length !== 1) return undefined;
      const [value] = getRemainingValues(group, state.values);
      return {
        placements: [{ cell: openCells[0], value }],
        regionCells: group.cells,
        evidenceCells: getPlacedCells(state, group.cells),
        explanation: {
          key: `hints.${key}`,
          params: { ...group.params, value: formatValue(value) },
        },
      };
    },
  };
}
