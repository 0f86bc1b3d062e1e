import { createFilledArray, createRange, splitIntoRows } from '../../engine/arrays';
import { EMPTY, type PuzzleModel, type Rule, type Technique } from '../../engine/model';
import { createLatinTechniques, listLatinGroups } from '../../engine/techniques/latinSquare';
import { createGroupRule, createUsedValueElimination } from '../../engine/techniques/valueGroups';
import type { PuzzleLogic } from '../puzzleType';
import {
  createExtremeClue,
  createFacingClues,
  createHeightBound,
  createLineOrders,
} from './clueTechniques';
import {
  givensSchema,
  listCluedSightLines,
  type CluedSightLine,
  type SkyscrapersGivens,
} from './givens';
import { createSightLineTechniques } from './sightLineTechniques';
import { countVisible, getCountMasks } from './visibility';

function createVisibilityRule({ clue, cells, visibleCount }: CluedSightLine): Rule {
  return {
    key: 'visibleCount',
    cells,
    clues: [clue],
    isSatisfiable: (candidates) =>
      getCountMasks(candidates, cells)[0].some((mask) => (mask >> visibleCount) & 1),
    isComplete(values) {
      // Everything behind the tallest temple is hidden, so those plots may still be empty.
      const heights = cells.map((cell) => values[cell]);
      const frontHeights = heights.slice(0, heights.indexOf(cells.length) + 1);
      const isFilled = !frontHeights.includes(EMPTY);
      const hasRepeat = new Set(frontHeights).size < frontHeights.length;
      return isFilled && !hasRepeat && countVisible(frontHeights) === visibleCount;
    },
  };
}

function createClueTechniques(lines: readonly CluedSightLine[]): Technique[] {
  return lines.flatMap((line) => {
    const opposite = lines.find(
      (other) => other.clue !== line.clue && other.cells.every((cell) => line.cells.includes(cell)),
    );
    const techniques = [
      ...createExtremeClue(line),
      createHeightBound(line),
      ...createSightLineTechniques(line),
    ];
    if (!opposite) return [...techniques, createLineOrders(line)];
    if (opposite.clue < line.clue) return techniques;
    return [...createFacingClues(line, opposite), ...techniques, createLineOrders(line, opposite)];
  });
}

function createModel(givens: SkyscrapersGivens): PuzzleModel {
  const size = givens.grid.length;
  const groups = listLatinGroups(size);
  const lines = listCluedSightLines(givens);
  return {
    domains: createFilledArray(size * size, createRange(size, 1)),
    givenValues: givens.grid.flat().map((height) => (height === 0 ? EMPTY : height)),
    rules: [
      ...groups.map((group) => createGroupRule('repeatedHeight', group)),
      ...lines.map(createVisibilityRule),
    ],
    createImplicitTechniques: () => groups.map(createUsedValueElimination),
    createTechniques: () => [...createLatinTechniques(size), ...createClueTechniques(lines)],
  };
}

export const logic: PuzzleLogic<SkyscrapersGivens> = {
  givensSchema,
  techniqueKeys: [
    'extremeClue',
    'lastCell',
    'nakedSingle',
    'hiddenSingle',
    'facingClues',
    'heightBound',
    'sightLine',
    'nakedSubset',
    'hiddenSubset',
    'lineOrders',
    'xWing',
  ],
  createModel,
  getSolutionShape: (givens, solution) => ({
    kind: 'grid',
    rows: splitIntoRows(solution, givens.grid.length),
  }),
  getLessonAction: (_, [{ value }]) => ({ key: 'lesson.action', params: { value } }),
};
