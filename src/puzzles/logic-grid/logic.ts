import { EMPTY, type PuzzleModel, type Rule } from '../../engine/model';
import { createLastTileTechniques } from '../../engine/techniques/lastTile';
import { createHiddenSingle } from '../../engine/techniques/singles';
import { createHiddenSubset } from '../../engine/techniques/subsets';
import { createGroupRule, createUsedValueElimination } from '../../engine/techniques/valueGroups';
import type { PuzzleLogic } from '../puzzleType';
import { createClueTechniques, getClueCells, listItemDates } from './clueTechniques';
import {
  getItemCells,
  getItemName,
  givensSchema,
  isClueMet,
  listTrays,
  type Clue,
  type LogicGridGivens,
} from './givens';

function createClueRule(dates: readonly number[], clue: Clue, clueIndex: number): Rule {
  return {
    key: clue.kind,
    cells: getClueCells(dates.length, clue),
    clues: [clueIndex],
    isSatisfiable(candidates) {
      const [firstDates, secondDates = [EMPTY]] = clue.items.map((item) => {
        const cells = getItemCells(dates.length, item);
        const itemDates = listItemDates(candidates, dates.length, item);
        const fixedDates = itemDates.filter((date) => candidates[cells[date]].length === 1);
        return fixedDates.length > 0 ? fixedDates : itemDates;
      });
      return firstDates.some((first) =>
        secondDates.some((second) => isClueMet(clue, dates, [first, second])),
      );
    },
    isComplete(values) {
      const itemCells = clue.items.map((item) => values.indexOf(item));
      const dateIndexes = itemCells.map((cell) => cell % dates.length);
      return itemCells.every((cell) => cell >= 0) && isClueMet(clue, dates, dateIndexes);
    },
  };
}

function createModel(givens: LogicGridGivens): PuzzleModel {
  const { dates, clues } = givens;
  const trays = listTrays(givens);
  const domains = trays.flatMap(({ cells, values }) => cells.map(() => values));
  return {
    domains,
    givenValues: domains.map(() => EMPTY),
    rules: [
      ...clues.map((clue, index) => createClueRule(dates, clue, index)),
      ...trays.map((tray) => createGroupRule('tileUsedOnce', tray)),
    ],
    createImplicitTechniques: () => trays.map(createUsedValueElimination),
    createTechniques: () => [
      ...clues.flatMap((clue, index) => createClueTechniques(dates, clue, index)),
      ...trays.flatMap((tray) => [
        createHiddenSubset(
          { key: 'sharedDates', difficulty: 3, formatValue: getItemName },
          tray,
          2,
        ),
        ...createLastTileTechniques(tray, domains, getItemName),
        createHiddenSingle({ key: 'lastTile', difficulty: 2, formatValue: getItemName }, tray),
      ]),
    ],
  };
}

export const logic: PuzzleLogic<LogicGridGivens> = {
  givensSchema,
  techniqueKeys: [
    'directClue',
    'lastTile',
    'orderBounds',
    'distancePair',
    'linkedItems',
    'sharedDates',
  ],
  createModel,
  getSolutionShape: ({ dates }, solution) => ({
    kind: 'set',
    items: solution.map((item, cell) => `${dates[cell % dates.length]}:${item}`),
  }),
  getLessonAction: (_, [{ value }]) => ({
    key: 'lesson.placeTile',
    params: { value: getItemName(value) },
  }),
};
