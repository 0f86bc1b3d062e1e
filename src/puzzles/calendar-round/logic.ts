import { createRange, getSortedUnique, splitIntoRows } from '../../engine/arrays';
import {
  EMPTY,
  type ImplicitTechnique,
  type PuzzleModel,
  type Rule,
  type Technique,
} from '../../engine/model';
import { listEliminations } from '../../engine/solverState';
import { narrowCell } from '../../engine/techniques/cellNarrowing';
import { createLastTileTechniques } from '../../engine/techniques/lastTile';
import { createGroupRule, createUsedValueElimination } from '../../engine/techniques/valueGroups';
import type { PuzzleLogic } from '../puzzleType';
import {
  CYCLES,
  formatValue,
  getCycleCell,
  getClassName,
  getResidueClass,
  HAAB,
  SIGN,
} from './cycles';
import {
  addUnits,
  getLinkEnds,
  givensSchema,
  LINK_LENGTHS,
  listGivenValues,
  listLinks,
  listTrays,
  listVisibleLengths,
  type CalendarRoundGivens,
  type Link,
} from './givens';
import { createLinkTechniques } from './linkTechniques';

function listLinkCells(link: Link): number[] {
  return [...CYCLES.flatMap((cycle) => getLinkEnds(link, cycle)), link.lengthCell];
}

function createLinkRule(link: Link): Rule {
  const endsByCycle = CYCLES.map((cycle) => getLinkEnds(link, cycle));
  return {
    key: 'link',
    cells: listLinkCells(link),
    clues: [link.date],
    isSatisfiable: (candidates) =>
      candidates[link.lengthCell].some((length) =>
        endsByCycle.every(([earlier, later]) =>
          candidates[earlier].some((value) =>
            candidates[later].includes(addUnits(value, link.unit, length)),
          ),
        ),
      ),
  };
}

function isClassAmong(value: number, others: readonly number[]): boolean {
  return others.some((other) => getResidueClass(other) === getResidueClass(value));
}

function createClassRule(date: number): Rule {
  const cells = [getCycleCell(date, SIGN), getCycleCell(date, HAAB)];
  return {
    key: 'signClass',
    cells,
    isSatisfiable: (candidates) =>
      candidates[cells[0]].some((sign) => isClassAmong(sign, candidates[cells[1]])),
  };
}

/** The board shows a link's length as soon as two placed values determine it. */
function createVisibleLengthElimination(link: Link): ImplicitTechnique {
  return {
    scope: listLinkCells(link),
    findChanges(state) {
      const lengths = listVisibleLengths(link, state.values);
      const isExcluded = (length: number): boolean => !lengths.includes(length);
      return { eliminations: listEliminations(state, [link.lengthCell], isExcluded) };
    },
  };
}

/** Narrows `cell` to the residue classes of `source`, the other classed part of the same date. */
function createSignClass(source: number, cell: number, isSourcePlaced: boolean): Technique {
  return {
    key: 'signClass',
    difficulty: isSourcePlaced ? 1 : 3,
    scope: [source, cell],
    findDeduction(state) {
      if ((state.values[source] !== EMPTY) !== isSourcePlaced) return undefined;
      const sources = state.candidates[source];
      const isKept = (value: number): boolean => isClassAmong(value, sources);
      const narrowing = narrowCell(state, cell, isKept, formatValue);
      if (!narrowing) return undefined;
      return {
        ...narrowing.changes,
        regionCells: [source, cell],
        evidenceCells: [source],
        candidateCells: [source],
        explanation: {
          key: isSourcePlaced ? 'hints.signClass' : 'hints.openSignClass',
          params: {
            ...narrowing.params,
            sources: sources.map(formatValue),
            symbols: sources
              .filter((value, index) => !isClassAmong(value, sources.slice(0, index)))
              .map(getClassName),
          },
        },
      };
    },
  };
}

function createClassTechniques(date: number): Technique[] {
  const [sign, haab] = [getCycleCell(date, SIGN), getCycleCell(date, HAAB)];
  return [true, false].flatMap((isSourcePlaced) => [
    createSignClass(sign, haab, isSourcePlaced),
    createSignClass(haab, sign, isSourcePlaced),
  ]);
}

function createModel(givens: CalendarRoundGivens): PuzzleModel {
  const dates = createRange(givens.dates.length);
  const links = listLinks(givens);
  const trays = listTrays(givens);
  const givenValues = listGivenValues(givens);
  const domains = [
    ...givenValues.map((value, cell) =>
      value === EMPTY ? getSortedUnique(trays[cell % CYCLES.length].values) : [value],
    ),
    ...links.map(() => LINK_LENGTHS),
  ];
  return {
    domains,
    givenValues,
    rules: [
      ...dates.map(createClassRule),
      ...links.map(createLinkRule),
      ...trays.map((tray) => createGroupRule('tray', tray)),
    ],
    createImplicitTechniques: () => [
      ...trays.map(createUsedValueElimination),
      ...links.map(createVisibleLengthElimination),
    ],
    createTechniques: () => [
      ...links.flatMap((link) =>
        CYCLES.flatMap((cycle, index) => createLinkTechniques(link, cycle, trays[index])),
      ),
      ...dates.flatMap(createClassTechniques),
      ...trays.flatMap((tray) => createLastTileTechniques(tray, domains, formatValue)),
    ],
  };
}

export const logic: PuzzleLogic<CalendarRoundGivens> = {
  givensSchema,
  techniqueKeys: [
    'unchangedCycle',
    'knownLength',
    'signClass',
    'lastTile',
    'withinReach',
    'linkedTiles',
    'linkLength',
  ],
  createModel,
  getSolutionShape: (_, solution) => ({
    kind: 'sequence',
    items: splitIntoRows(solution, CYCLES.length).map((date) => date.join()),
  }),
  getLessonAction: (_, [{ value }]) => ({
    key: 'lesson.action',
    params: { value: formatValue(value) },
  }),
};
