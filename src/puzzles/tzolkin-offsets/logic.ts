import { createRange, getSortedUnique } from '../../engine/arrays';
import type { Message } from '../../engine/message';
import {
  EMPTY,
  type Placement,
  type PuzzleModel,
  type Rule,
  type Technique,
} from '../../engine/model';
import {
  createHiddenSingle,
  createLastCell,
  createNakedSingle,
} from '../../engine/techniques/singles';
import { createGroupRule, createUsedValueElimination } from '../../engine/techniques/valueGroups';
import type { PuzzleLogic } from '../puzzleType';
import {
  getDateOfCell,
  getTray,
  givensSchema,
  listLinks,
  WHEELS,
  type Link,
  type OffsetsGivens,
  type Wheel,
} from './givens';
import { createLoopTechniques, createRouteSpan, listRoutes } from './routeTechniques';
import { createLengthFromWheel, createWheelStep, turnWheel } from './wheelTechniques';

function createLinkRule(wheel: Wheel, link: Link): Rule {
  const earlierCell = wheel.getCell(link.from);
  const laterCell = wheel.getCell(link.to);
  return {
    key: `${wheel.name}Step`,
    cells: [earlierCell, link.cell, laterCell],
    isSatisfiable: (candidates) =>
      candidates[earlierCell].some((start) =>
        candidates[link.cell].some((days) =>
          candidates[laterCell].includes(turnWheel(wheel, start, days)),
        ),
      ),
  };
}

function createTechniques(givens: OffsetsGivens): Technique[] {
  const links = listLinks(givens);
  const tray = getTray(givens);
  const tiles = getSortedUnique(tray.values);
  return [
    ...links.flatMap((link) =>
      WHEELS.flatMap((wheel) => [createWheelStep(wheel, link), createLengthFromWheel(wheel, link)]),
    ),
    createLastCell({ key: 'lastTile', difficulty: 1 }, tray),
    ...tray.cells.map((cell) =>
      createNakedSingle({ key: 'onlyTile', difficulty: 2 }, cell, tiles, [tray]),
    ),
    createHiddenSingle({ key: 'onlyLink', difficulty: 3 }, tray),
    ...listRoutes(links).flatMap((route) => {
      const direct = links.find(({ from, to }) => from === route[0].from && to === route[1].to);
      return [
        ...(direct ? createLoopTechniques(route, direct, tray) : []),
        ...WHEELS.map((wheel) => createRouteSpan(route, wheel, tray)),
      ];
    }),
  ];
}

function createModel(givens: OffsetsGivens): PuzzleModel {
  const tray = getTray(givens);
  return {
    domains: [
      ...givens.dates.flatMap(() =>
        WHEELS.map((wheel) => createRange(wheel.length, wheel.firstValue)),
      ),
      ...givens.links.map(({ days }) => (days === null ? getSortedUnique(tray.values) : [days])),
    ],
    givenValues: [
      ...givens.dates.flatMap(({ number, sign }) => [number, sign]),
      ...givens.links.map(({ days }) => days),
    ].map((value) => value ?? EMPTY),
    rules: [
      ...listLinks(givens).flatMap((link) => WHEELS.map((wheel) => createLinkRule(wheel, link))),
      createGroupRule('tileUsedOnce', tray),
    ],
    createImplicitTechniques: () => [createUsedValueElimination(tray)],
    createTechniques: () => createTechniques(givens),
  };
}

function getLessonAction(givens: OffsetsGivens, [{ cell, value }]: readonly Placement[]): Message {
  if (getDateOfCell(givens, cell) === undefined) {
    return { key: 'lesson.placeTile', params: { value } };
  }
  return { key: 'lesson.turnWheel', params: { value: WHEELS[cell % 2].formatValue(value) } };
}

export const logic: PuzzleLogic<OffsetsGivens> = {
  givensSchema,
  techniqueKeys: [
    'stepNumber',
    'stepSign',
    'lastTile',
    'lengthFromWheel',
    'onlyTile',
    'closeLoop',
    'onlyLink',
    'routeSpan',
  ],
  createModel,
  getSolutionShape: ({ dates }, solution) => ({
    kind: 'set',
    items: dates.map((_, date) => WHEELS.map((wheel) => solution[wheel.getCell(date)]).join()),
  }),
  getLessonAction,
};
