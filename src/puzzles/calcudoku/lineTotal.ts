import { getSum } from '../../engine/arrays';
import type { Technique } from '../../engine/model';
import { getOpenCells, getPlacedCells } from '../../engine/solverState';
import type { ValueGroup } from '../../engine/techniques/valueGroups';
import type { AnalyzedCage } from './cageAnalysis';

/** Placed values and sum cages account for every cell of `line` but one. */
export function createLineTotal(line: ValueGroup, allCages: readonly AnalyzedCage[]): Technique {
  const lineTotal = getSum(line.values);
  const sumCages = allCages.filter(
    ({ operation, cells }) =>
      operation === 'sum' && cells.some((cell) => line.cells.includes(cell)),
  );
  return {
    key: 'lineTotal',
    difficulty: 2,
    scope: [...line.cells, ...sumCages.flatMap(({ cells }) => cells)],
    findDeduction(state) {
      const cages = sumCages.filter((cage) => {
        const { openCells } = cage.getAnalysis(state);
        return openCells.length > 0 && openCells.every((cell) => line.cells.includes(cell));
      });
      const isOutsideCages = (cell: number): boolean =>
        cages.every(({ cells }) => !cells.includes(cell));
      const openCells = getOpenCells(state, line.cells).filter(isOutsideCages);
      if (cages.length === 0 || openCells.length !== 1) return undefined;

      const placedCells = getPlacedCells(state, line.cells).filter(isOutsideCages);
      const terms = [
        ...cages.map(({ total, cells }) => {
          const outerCells = cells.filter((cell) => !line.cells.includes(cell));
          return [total, ...outerCells.map((cell) => -state.values[cell])];
        }),
        placedCells.map((cell) => state.values[cell]),
      ].flat();
      const knownSum = getSum(terms);
      const value = lineTotal - knownSum;
      if (value < 1) return undefined;
      const expression = terms.join('+').replaceAll('+-', '−');
      return {
        placements: [{ cell: openCells[0], value }],
        regionCells: line.cells,
        evidenceCells: [...placedCells, ...cages.flatMap(({ cells }) => cells)],
        evidenceClues: cages.map(({ clue }) => clue),
        explanation: {
          key: 'hints.lineTotal',
          params: {
            ...line.params,
            size: line.cells.length,
            lineTotal,
            knownSum: terms.length === 1 ? knownSum : `${expression}\u00a0=\u00a0${knownSum}`,
            value,
          },
        },
      };
    },
  };
}
