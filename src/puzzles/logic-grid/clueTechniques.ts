import { createRange } from '../../engine/arrays';
import {
  EMPTY,
  type Candidates,
  type Difficulty,
  type SolverState,
  type Technique,
} from '../../engine/model';
import { getClueParams, getItemCells, getItemName, isClueMet, type Clue } from './givens';

interface TechniqueName {
  readonly key: string;
  readonly difficulty: Difficulty;
}

const DIRECT_CLUE: TechniqueName = { key: 'directClue', difficulty: 1 };

/** The technique that uses a clue while neither of its two items is placed. */
const OPEN_CLUE_TECHNIQUES: Partial<Record<Clue['kind'], TechniqueName>> = {
  before: { key: 'orderBounds', difficulty: 2 },
  next: { key: 'orderBounds', difficulty: 2 },
  apart: { key: 'distancePair', difficulty: 2 },
  same: { key: 'linkedItems', difficulty: 3 },
};

/** Returns the indexes of the dates that can hold `item`. */
export function listItemDates(candidates: Candidates, dateCount: number, item: number): number[] {
  const cells = getItemCells(dateCount, item);
  return createRange(dateCount).filter((index) => candidates[cells[index]].includes(item));
}

export function getClueCells(dateCount: number, { items }: Clue): number[] {
  return [...new Set(items.flatMap((item) => getItemCells(dateCount, item)))];
}

/** Narrows the dates of the item at `side` of `clue` to those that the other item allows. */
function createClueTechnique(
  name: TechniqueName,
  dates: readonly number[],
  clue: Clue,
  clueIndex: number,
  side: number,
): Technique {
  const item = clue.items[side];
  const otherItem = clue.items.find((other) => other !== item);
  const cells = getItemCells(dates.length, item);
  const otherCells = otherItem === undefined ? [] : getItemCells(dates.length, otherItem);
  const findItemCell = (state: SolverState, itemCells: number[], value?: number): number[] =>
    itemCells.filter((cell) => state.values[cell] === value);

  return {
    ...name,
    scope: getClueCells(dates.length, clue),
    findDeduction(state) {
      const evidenceCells = findItemCell(state, otherCells, otherItem);
      const isDirect = otherItem === undefined || evidenceCells.length > 0;
      if (isDirect !== (name === DIRECT_CLUE)) return undefined;
      if (findItemCell(state, cells, item).length > 0) return undefined;

      const itemDates = listItemDates(state.candidates, dates.length, item);
      const otherDates =
        otherItem === undefined
          ? [EMPTY]
          : listItemDates(state.candidates, dates.length, otherItem);
      const keptDates = itemDates.filter((date) =>
        otherDates.some((other) =>
          isClueMet(clue, dates, side === 0 ? [date, other] : [other, date]),
        ),
      );
      if (keptDates.length === itemDates.length) return undefined;
      const eliminations = itemDates
        .filter((date) => !keptDates.includes(date))
        .map((date) => ({ cell: cells[date], values: [item] }));
      return {
        ...(keptDates.length === 1
          ? { placements: [{ cell: cells[keptDates[0]], value: item }] }
          : { eliminations }),
        regionCells: cells,
        evidenceCells,
        evidenceClues: [clueIndex],
        explanation: {
          key: `hints.${clue.kind}`,
          params: {
            ...getClueParams(clue),
            item: getItemName(item),
            other: getItemName(otherItem ?? item),
            dates: keptDates.map((date) => date + 1),
            otherDates: otherDates.map((date) => date + 1),
          },
        },
      };
    },
  };
}

export function createClueTechniques(
  dates: readonly number[],
  clue: Clue,
  clueIndex: number,
): Technique[] {
  const names = [DIRECT_CLUE, OPEN_CLUE_TECHNIQUES[clue.kind]].filter((name) => name !== undefined);
  return names.flatMap((name) =>
    clue.items.map((_, side) => createClueTechnique(name, dates, clue, clueIndex, side)),
  );
}
