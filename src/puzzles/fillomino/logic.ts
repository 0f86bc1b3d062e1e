import { createFilledArray, splitIntoRows } from '../../engine/arrays';
import { EMPTY, type PuzzleModel, type Rule } from '../../engine/model';
import {
  createPositionTechniques,
  type PositionTechnique,
} from '../../engine/techniques/positionTechniques';
import type { PuzzleLogic } from '../puzzleType';
import { findClosedPocket, findOnlySize } from './cellTechniques';
import { createField, type Field } from './field';
import { givensSchema, type FillominoGivens } from './givens';
import {
  findCrowding,
  findOnlyExit,
  findOversize,
  findPlotBottleneck,
  findPlotShapes,
} from './growthTechniques';
import { createPosition, type Position } from './position';

const TECHNIQUES: readonly PositionTechnique<Position>[] = [
  { key: 'onlyExit', difficulty: 1, findDeduction: findOnlyExit },
  {
    key: 'closedPocket',
    difficulty: 1,
    findDeduction: (position) => findClosedPocket(position, 1) ?? findClosedPocket(position, 2),
  },
  { key: 'oversize', difficulty: 2, findDeduction: findOversize },
  { key: 'bottleneck', difficulty: 2, findDeduction: findPlotBottleneck },
  { key: 'onlySize', difficulty: 3, findDeduction: findOnlySize },
  { key: 'plotShapes', difficulty: 3, findDeduction: findPlotShapes },
  { key: 'crowding', difficulty: 4, findDeduction: findCrowding },
];

/** Among the cells with one candidate, no plot is too large and each has room for its size. */
function createPlotSizeRule({ cells, floodFill }: Field): Rule {
  return {
    key: 'plotSize',
    cells,
    isSatisfiable(candidates) {
      const isChecked = createFilledArray(cells.length, false);
      for (const cell of cells) {
        if (isChecked[cell] || candidates[cell].length !== 1) continue;
        const size = candidates[cell][0];
        const plotCells = floodFill(
          [cell],
          (other) => candidates[other].length === 1 && candidates[other][0] === size,
        );
        if (plotCells.length > size) return false;
        const room = floodFill(plotCells, (other) => candidates[other].includes(size), size);
        if (room.length < size) return false;
        for (const member of plotCells) isChecked[member] = true;
      }
      return true;
    },
  };
}

function createModel(givens: FillominoGivens): PuzzleModel {
  const field = createField(givens);
  return {
    domains: field.cells.map(() => field.sizes),
    givenValues: givens.grid.flat().map((size) => (size === 0 ? EMPTY : size)),
    rules: [createPlotSizeRule(field)],
    createImplicitTechniques: () => [],
    createTechniques: () =>
      createPositionTechniques(field.cells, (values) => createPosition(field, values), TECHNIQUES),
  };
}

export const logic: PuzzleLogic<FillominoGivens> = {
  givensSchema,
  techniqueKeys: TECHNIQUES.map(({ key }) => key),
  createModel,
  getSolutionShape: ({ grid }, solution) => ({
    kind: 'grid',
    rows: splitIntoRows(solution, grid[0].length),
  }),
  getLessonAction: (_, placements) => ({
    key: 'lesson.action',
    params: { value: placements[0].value, count: placements.length },
  }),
};
