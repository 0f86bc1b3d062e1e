import { getSum } from '../../engine/arrays';
import type { MessageParams } from '../../engine/message';
import type { Deduction, SolverState, Technique } from '../../engine/model';
import { getCellsWithValue, getOpenCells, listPlacements } from '../../engine/solverState';
import type { CountedLine } from '../lineCounts';
import { DRY, isFloodedBy, WATER, type BasinMap } from './givens';

export function countMissingWater(state: SolverState, { cells, total }: CountedLine): number {
  return total - getCellsWithValue(state, cells, WATER).length;
}

function createLineDeduction(
  state: SolverState,
  line: CountedLine,
  conclusion: { cells: readonly number[]; value: number },
  textKey: string,
  params: MessageParams,
  evidenceCells: readonly number[] = [],
): Deduction {
  return {
    placements: listPlacements(state, conclusion.cells, conclusion.value),
    regionCells: line.cells,
    evidenceCells,
    evidenceClues: [line.clue],
    explanation: {
      key: `hints.${textKey}`,
      params: { ...line.params, missingCount: countMissingWater(state, line), ...params },
    },
  };
}

/** Groups the open cells of `line` by basin, each group in the order of the line. */
function listOpenParts(state: SolverState, map: BasinMap, line: CountedLine): number[][] {
  const openCells = getOpenCells(state, line.cells);
  return [...new Set(openCells.map((cell) => map.basinByCell[cell]))].map((basin) =>
    openCells.filter((cell) => map.basinByCell[cell] === basin),
  );
}

/** Water in these cells would put more into the line than it still needs. */
export function createTooWide(map: BasinMap, line: CountedLine): Technique {
  return {
    key: 'tooWide',
    difficulty: 1,
    scope: line.cells,
    findDeduction(state) {
      const missingCount = countMissingWater(state, line);
      for (const part of listOpenParts(state, map, line)) {
        if (part.length <= missingCount) continue;
        const cells = part.filter(
          (cell) => part.filter((other) => isFloodedBy(map, other, cell)).length > missingCount,
        );
        const otherCells = part.filter((cell) => !cells.includes(cell));
        const params = { partSize: part.length };
        return createLineDeduction(
          state,
          line,
          { cells, value: DRY },
          'tooWide',
          params,
          otherCells,
        );
      }
      return undefined;
    },
  };
}

/** The other basins cannot supply the line, so this one must give the rest. */
export function createNeededLevel(map: BasinMap, line: CountedLine): Technique {
  return {
    key: 'neededLevel',
    difficulty: 2,
    scope: line.cells,
    findDeduction(state) {
      const parts = listOpenParts(state, map, line);
      for (const part of parts) {
        const otherCells = parts.filter((other) => other !== part).flat();
        const shortfall = countMissingWater(state, line) - otherCells.length;
        if (shortfall <= 0) continue;
        const cells = line.params.context === 'row' ? part : part.slice(-shortfall);
        const textKey = otherCells.length === 0 ? 'onlyBasin' : 'neededLevel';
        const params = { otherCount: otherCells.length, shortfall };
        return createLineDeduction(
          state,
          line,
          { cells, value: WATER },
          textKey,
          params,
          otherCells,
        );
      }
      return undefined;
    },
  };
}

function hasSubsetWithSum(widths: readonly number[], sum: number): boolean {
  const sumMask = widths.reduce((mask, width) => mask | (mask << width), 1);
  return sum >= 0 && ((sumMask >> sum) & 1) === 1;
}

/** A row takes each basin whole, so the widths of its wet basins must add up to its count. */
export function createLevelCombinations(map: BasinMap, row: CountedLine): Technique {
  return {
    key: 'levelCombinations',
    difficulty: 3,
    scope: row.cells,
    findDeduction(state) {
      const missingCount = countMissingWater(state, row);
      const parts = listOpenParts(state, map, row);
      for (const cells of parts) {
        const otherParts = parts.filter((other) => other !== cells);
        const otherWidths = otherParts.map((part) => part.length);
        const remainder = missingCount - cells.length;
        const canBeDry = hasSubsetWithSum(otherWidths, missingCount);
        const canBeWater = hasSubsetWithSum(otherWidths, remainder);
        if (canBeDry === canBeWater || remainder < 0 || getSum(otherWidths) < missingCount)
          continue;
        return createLineDeduction(
          state,
          row,
          { cells, value: canBeWater ? WATER : DRY },
          canBeWater ? 'combinationNeeds' : 'combinationExcludes',
          { width: cells.length, otherWidths, remainder },
          otherParts.flat(),
        );
      }
      return undefined;
    },
  };
}
