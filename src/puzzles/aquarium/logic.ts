import { createFilledArray, splitIntoRows } from '../../engine/arrays';
import {
  EMPTY,
  type ImplicitTechnique,
  type PuzzleModel,
  type Rule,
  type Technique,
} from '../../engine/model';
import { getCellsWithValue, listPlacements } from '../../engine/solverState';
import {
  createCountCompletion,
  createCountRule,
  createOnlyCellsLeft,
} from '../../engine/techniques/cellCounts';
import { listAdjacentLines, listCountedLines } from '../lineCounts';
import type { PuzzleLogic } from '../puzzleType';
import {
  createBasinMap,
  DRY,
  givensSchema,
  isFloodedBy,
  WATER,
  type AquariumGivens,
  type BasinMap,
} from './givens';
import { createLinePairs } from './linePair';
import { createLevelCombinations, createNeededLevel, createTooWide } from './lineTechniques';

function createLevelRule(map: BasinMap, cells: readonly number[]): Rule {
  return {
    key: 'waterLevel',
    cells,
    isSatisfiable(candidates) {
      const highestWater = cells.find((cell) => !candidates[cell].includes(DRY));
      return (
        highestWater === undefined ||
        cells.every(
          (cell) => candidates[cell].includes(WATER) || !isFloodedBy(map, cell, highestWater),
        )
      );
    },
  };
}

/** A basin is dry level with and above its lowest dry cell. */
function createDryPropagation(map: BasinMap, cells: readonly number[]): ImplicitTechnique {
  return {
    scope: cells,
    findChanges(state) {
      const lowestDry = getCellsWithValue(state, cells, DRY).at(-1);
      if (lowestDry === undefined) return undefined;
      const dryCells = cells.filter((cell) => isFloodedBy(map, lowestDry, cell));
      return { placements: listPlacements(state, dryCells, DRY) };
    },
  };
}

function createWaterLevel(map: BasinMap, cells: readonly number[]): Technique {
  return {
    key: 'waterLevel',
    difficulty: 1,
    scope: cells,
    findDeduction(state) {
      const highestWater = cells.find((cell) => state.values[cell] === WATER);
      if (highestWater === undefined) return undefined;
      const floodedCells = cells.filter((cell) => isFloodedBy(map, cell, highestWater));
      const placements = listPlacements(state, floodedCells, WATER);
      if (placements.length === 0) return undefined;
      return {
        placements,
        regionCells: cells,
        evidenceCells: [highestWater],
        explanation: { key: 'hints.waterLevel', params: { row: map.rowByCell[highestWater] + 1 } },
      };
    },
  };
}

function createModel(givens: AquariumGivens): PuzzleModel {
  const map = createBasinMap(givens);
  const lines = listCountedLines(givens, WATER);
  const rows = lines.slice(0, givens.rowCounts.length);
  const cellCount = map.basinByCell.length;
  return {
    domains: createFilledArray(cellCount, [DRY, WATER]),
    givenValues: createFilledArray(cellCount, EMPTY),
    defaultValue: DRY,
    rules: [
      ...map.basins.map((cells) => createLevelRule(map, cells)),
      ...lines.map((line) => createCountRule('lineCount', line)),
    ],
    createImplicitTechniques: () => [
      ...map.basins.map((cells) => createDryPropagation(map, cells)),
      ...lines.map((line) => createCountCompletion(line, DRY)),
    ],
    createTechniques: () => [
      ...map.basins.map((cells) => createWaterLevel(map, cells)),
      ...lines.map((line) => createOnlyCellsLeft({ key: 'onlyCellsLeft', difficulty: 1 }, line)),
      ...lines.map((line) => createTooWide(map, line)),
      ...lines.map((line) => createNeededLevel(map, line)),
      ...rows.map((row) => createLevelCombinations(map, row)),
      ...lines.flatMap((line) => createLinePairs(map, line, listAdjacentLines(lines, line))),
    ],
  };
}

export const logic: PuzzleLogic<AquariumGivens> = {
  givensSchema,
  techniqueKeys: [
    'waterLevel',
    'onlyCellsLeft',
    'tooWide',
    'neededLevel',
    'levelCombinations',
    'linePair',
  ],
  createModel,
  getSolutionShape: (givens, solution) => ({
    kind: 'grid',
    rows: splitIntoRows(solution, givens.columnCounts.length),
  }),
  getLessonAction: (_, placements) => ({
    key: placements[0].value === WATER ? 'lesson.fill' : 'lesson.cross',
    params: { count: placements.length },
  }),
};
