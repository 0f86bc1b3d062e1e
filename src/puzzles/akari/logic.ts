import { createFilledArray, splitIntoRows } from '../../engine/arrays';
import { EMPTY, type PuzzleModel, type Rule } from '../../engine/model';
import { createCountCompletion, createCountRule } from '../../engine/techniques/cellCounts';
import {
  ABSENT,
  canBePresent,
  createAtMostOneRule,
  PRESENCE_DOMAIN,
  PRESENT,
} from '../../engine/techniques/presence';
import type { PuzzleLogic } from '../puzzleType';
import {
  BLANK_PILLAR,
  createFloorPlan,
  FLOOR,
  givensSchema,
  listLightSources,
  type AkariGivens,
  type FloorPlan,
} from './givens';
import { createTechniques } from './techniques';

export function findLitCells(plan: FloorPlan, values: readonly number[]): Set<number> {
  const torchCells = plan.floorCells.filter((cell) => values[cell] === PRESENT);
  return new Set(torchCells.flatMap((cell) => [cell, ...plan.visibleCells[cell]]));
}

function createLightRule(plan: FloorPlan, cell: number): Rule {
  const cells = listLightSources(plan, cell);
  return {
    key: 'darkCell',
    cells,
    isSatisfiable: (candidates) => cells.some((source) => canBePresent(candidates, source)),
  };
}

function createModel(givens: AkariGivens): PuzzleModel {
  const plan = createFloorPlan(givens);
  const pillarCounts = plan.pillars.map((pillar) => ({ ...pillar, value: PRESENT }));
  const longGalleries = plan.galleries.filter(({ length }) => length > 1);
  return {
    domains: createFilledArray(plan.symbols.length, PRESENCE_DOMAIN),
    givenValues: plan.symbols.map((symbol) => (symbol === FLOOR ? EMPTY : ABSENT)),
    defaultValue: ABSENT,
    rules: [
      ...longGalleries.map((cells) => createAtMostOneRule('facingTorches', cells)),
      ...pillarCounts.map((count) => createCountRule('torchCount', count)),
      ...plan.floorCells.map((cell) => createLightRule(plan, cell)),
    ],
    createImplicitTechniques: () =>
      [...longGalleries.map((cells) => ({ cells, value: PRESENT, total: 1 })), ...pillarCounts].map(
        (count) => createCountCompletion(count, ABSENT),
      ),
    createTechniques: () => createTechniques(plan),
    isVisiblyUnfinished: (values) => findLitCells(plan, values).size < plan.floorCells.length,
  };
}

export const logic: PuzzleLogic<AkariGivens> = {
  givensSchema,
  techniqueKeys: [
    'forcedTorches',
    'isolatedCell',
    'onlySource',
    'diagonal',
    'pillarPair',
    'lastLight',
    'pillarShadow',
  ],
  createModel,
  getSolutionShape: ({ rows }, solution) => ({
    kind: 'grid',
    rows: splitIntoRows(
      [...rows.join('')].map((symbol, cell) => (symbol === FLOOR ? solution[cell] : BLANK_PILLAR)),
      rows[0].length,
    ),
  }),
  getLessonAction: (_, { length }) => ({ key: 'lesson.action', params: { count: length } }),
};
