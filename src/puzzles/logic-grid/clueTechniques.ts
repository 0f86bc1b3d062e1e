import { createRange, getReversed, getSortedUnique } from '../../engine/arrays';
import type { Message } from '../../engine/message';
import {
  type Candidates,
  type Difficulty,
  type SolverState,
  type Technique,
} from '../../engine/model';
import { getCellsWithValue } from '../../engine/solverState';
import {
  formatDate,
  formatDistance,
  getClueParams,
  getItemCells,
  getItemName,
  isClueMet,
  type Clue,
} from './givens';

interface TechniqueName {
  readonly key: string;
  readonly difficulty: Difficulty;
}

/** A clue as seen from the item at index `side` of its items. */
interface ClueSide {
  readonly dates: readonly number[];
  readonly clue: Clue;
  readonly side: number;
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

/** Returns each `[date, otherDate]` that meets `clue`, with the item at `side` on `date`. */
function listDatePairs(
  { dates, clue, side }: ClueSide,
  itemDates: readonly number[],
  otherDates: readonly number[],
): number[][] {
  return itemDates
    .flatMap((date) => otherDates.map((otherDate) => [date, otherDate]))
    .filter((pair) => isClueMet(clue, dates, side === 0 ? pair : getReversed(pair)));
}

function listKeptDates(
  clueSide: ClueSide,
  itemDates: readonly number[],
  otherDates: readonly number[],
): number[] {
  return getSortedUnique(listDatePairs(clueSide, itemDates, otherDates).map(([date]) => date));
}

/**
 * Selects how a conclusion is worded. `kept` lists the remaining dates, which is a full reason only
 * if the clue allows no others. `last` lists the excluded dates and then the one that remains.
 */
function selectContext(keptCount: number, excludedCount: number, allowedCount: number): string {
  if (keptCount === allowedCount && keptCount <= excludedCount) return 'kept';
  return keptCount === 1 ? 'last' : 'excluded';
}

function toDateNumbers(dateIndexes: readonly number[]): number[] {
  return dateIndexes.map((index) => index + 1);
}

/** Names the other item's dates if it has only one, or if the conclusion depends on them. */
function explainClue(
  clueSide: ClueSide,
  itemDates: readonly number[],
  otherDates: readonly number[],
): Message {
  const { dates, clue, side } = clueSide;
  const allDates = createRange(dates.length);
  const pairs = listDatePairs(clueSide, itemDates, otherDates).map((pair) => getSortedUnique(pair));
  const keptDates = listKeptDates(clueSide, itemDates, otherDates);
  const params = {
    ...getClueParams(clue),
    item: getItemName(clue.items[side]),
    lastDate: keptDates[0] + 1,
  };
  if (clue.kind === 'apart' && pairs.length === 1) {
    const [earlier, later] = pairs[0].map((index) => formatDate(dates[index]));
    const sum = `${earlier} + ${formatDistance(clue.tuns)} = ${later}`;
    return { key: 'hints.apartSum', params: { ...params, sum } };
  }

  const excludedDates = itemDates.filter((date) => !keptDates.includes(date));
  const needsOther =
    clue.items.length > 1 &&
    (otherDates.length === 1 ||
      listKeptDates(clueSide, itemDates, allDates).length > keptDates.length);
  const allowedDates = listKeptDates(clueSide, allDates, needsOther ? otherDates : allDates);
  const context = selectContext(keptDates.length, excludedDates.length, allowedDates.length);
  return {
    key: `hints.${clue.kind}${needsOther ? 'WithOther' : ''}`,
    params: {
      ...params,
      context,
      other: getItemName(clue.items[clue.items.length - 1 - side]),
      dates: toDateNumbers(context === 'kept' ? keptDates : excludedDates),
      otherDates: toDateNumbers(otherDates),
      pairs: pairs.map((pair) => toDateNumbers(pair).join('→')),
    },
  };
}

/** Narrows the dates of one item of a clue to those that the other item allows. */
function createClueTechnique(
  name: TechniqueName,
  clueSide: ClueSide,
  clueIndex: number,
): Technique {
  const { dates, clue, side } = clueSide;
  const item = clue.items[side];
  const otherItem = clue.items.find((other) => other !== item);
  const cells = getItemCells(dates.length, item);
  const listPlacedCells = (state: SolverState, placedItem: number): number[] =>
    getCellsWithValue(state, getItemCells(dates.length, placedItem), placedItem);

  return {
    ...name,
    scope: getClueCells(dates.length, clue),
    findDeduction(state) {
      const evidenceCells = otherItem === undefined ? [] : listPlacedCells(state, otherItem);
      const isDirect = otherItem === undefined || evidenceCells.length > 0;
      if (isDirect !== (name === DIRECT_CLUE)) return undefined;
      if (listPlacedCells(state, item).length > 0) return undefined;

      const itemDates = listItemDates(state.candidates, dates.length, item);
      const otherDates = listItemDates(state.candidates, dates.length, otherItem ?? item);
      const keptDates = listKeptDates(clueSide, itemDates, otherDates);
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
        explanation: explainClue(clueSide, itemDates, otherDates),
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
    clue.items.map((_, side) => createClueTechnique(name, { dates, clue, side }, clueIndex)),
  );
}
