import { listCombinations } from '../arrays';
import type { Technique } from '../model';
import { getOpenCells, getOpenCellsWithCandidate, listEliminations } from '../solverState';
import { getRemainingValues, type TechniqueOptions, type ValueGroup } from './valueGroups';

/** `size` cells share `size` copies, which leave the other cells. Parameters: `count`, `values`. */
export function createNakedSubset(
  { key, difficulty, formatValue = Number }: TechniqueOptions,
  group: ValueGroup,
  size: number,
): Technique {
  return {
    key,
    difficulty,
    scope: group.cells,
    findDeduction(state) {
      const openCells = getOpenCells(state, group.cells);
      const narrowCells = openCells.filter((cell) => state.candidates[cell].length <= size);
      if (openCells.length <= size || narrowCells.length < size) return undefined;
      const remainingValues = getRemainingValues(group, state.values);
      for (const cells of listCombinations(narrowCells, size)) {
        const values = remainingValues.filter((value) =>
          cells.some((cell) => state.candidates[cell].includes(value)),
        );
        if (values.length !== size) continue;
        const eliminations = listEliminations(
          state,
          openCells,
          (value, cell) => values.includes(value) && !cells.includes(cell),
        );
        if (eliminations.length === 0) continue;
        return {
          eliminations,
          regionCells: group.cells,
          evidenceCells: cells,
          candidateCells: cells,
          explanation: {
            key: `hints.${key}`,
            params: {
              ...group.params,
              count: size,
              values: values.map((value) => formatValue(value)),
            },
          },
        };
      }
      return undefined;
    },
  };
}

/**
 * `size` values of a fully used supply fit only `size` cells, which lose their other candidates.
 * Parameters: `count`, `values`.
 */
export function createHiddenSubset(
  { key, difficulty, formatValue = Number }: TechniqueOptions,
  group: ValueGroup,
  size: number,
): Technique {
  return {
    key,
    difficulty,
    scope: group.cells,
    findDeduction(state) {
      const openCells = getOpenCells(state, group.cells);
      if (openCells.length <= size) return undefined;
      const confinedValues = getRemainingValues(group, state.values).filter(
        (value) => getOpenCellsWithCandidate(state, openCells, value).length <= size,
      );
      for (const values of listCombinations(confinedValues, size)) {
        const cells = openCells.filter((cell) =>
          values.some((value) => state.candidates[cell].includes(value)),
        );
        if (cells.length !== size) continue;
        const eliminations = listEliminations(state, cells, (value) => !values.includes(value));
        if (eliminations.length === 0) continue;
        return {
          eliminations,
          regionCells: group.cells,
          candidateCells: openCells,
          explanation: {
            key: `hints.${key}`,
            params: {
              ...group.params,
              count: size,
              values: values.map((value) => formatValue(value)),
            },
          },
        };
      }
      return undefined;
    },
  };
}
