import { EMPTY, type PuzzleModel, type Rule } from '../../engine/model';
import { createLastTileTechniques } from '../../engine/techniques/lastTile';
import { createHiddenSingle } from '../../engine/techniques/singles';
import { createNakedSubset } from '../../engine/techniques/subsets';
import { createGroupRule, createUsedValueElimination } from '../../engine/techniques/valueGroups';
import type { PuzzleLogic } from '../puzzleType';
import { getTray, givensSchema, isLinkMet, type DateGraphGivens, type Link } from './givens';
import { createLinkTechniques } from './linkTechniques';

function createLinkRule(link: Link, clue: number): Rule {
  return {
    key: link.tuns === null ? 'order' : 'distance',
    cells: [link.from, link.to],
    clues: [clue],
    isSatisfiable: (candidates) =>
      candidates[link.from].some((fromTun) =>
        candidates[link.to].some((toTun) => isLinkMet(link, fromTun, toTun)),
      ),
  };
}

function createModel(givens: DateGraphGivens): PuzzleModel {
  const tray = getTray(givens);
  const domains = givens.tuns.map((tun) => (tun === null ? tray.values : [tun]));
  return {
    domains,
    givenValues: givens.tuns.map((tun) => tun ?? EMPTY),
    rules: [...givens.links.map(createLinkRule), createGroupRule('tileUsedOnce', tray)],
    createImplicitTechniques: () => [createUsedValueElimination(tray)],
    createTechniques: () => [
      ...createLinkTechniques(givens.links, tray.cells),
      ...createLastTileTechniques(tray, domains),
      createHiddenSingle({ key: 'onlySlot', difficulty: 2 }, tray),
      createNakedSubset({ key: 'tilePair', difficulty: 4 }, tray, 2),
    ],
  };
}

export const logic: PuzzleLogic<DateGraphGivens> = {
  givensSchema,
  techniqueKeys: [
    'followLink',
    'order',
    'lastTile',
    'distancePair',
    'orderBounds',
    'onlySlot',
    'fork',
    'tilePair',
  ],
  createModel,
  getSolutionShape: (_, solution) => ({ kind: 'sequence', items: solution }),
  getLessonAction: (_, [{ value }]) => ({ key: 'lesson.placeTile', params: { value } }),
};
