import { createFilledArray } from '../../engine/arrays';
import { EMPTY, type Placement } from '../../engine/model';
import {
  listBorderCells,
  listCompletions,
  type GrowingRegion,
} from '../../engine/techniques/regionGrowth';
import type { Cenote } from './cenote';
import { ROCK, WATER } from './givens';

/** The shapes of an island are listed only within these limits, which bound the search. */
const MAX_MISSING_COUNT = 4;
const MAX_LISTED_SHAPE_COUNT = 30;

const NO_CLUE = -1;
const SEVERAL_CLUES = -2;

/** The rock that is connected to a numeral. */
export interface Island extends GrowingRegion {
  readonly missingCount: number;
  /** The open cells beside it. */
  readonly exits: readonly number[];
}

/** What the techniques know about one position. The functions compute on first use. */
export interface Position {
  readonly cenote: Cenote;
  readonly values: readonly number[];
  readonly islands: readonly Island[];
  readonly unfinishedIslands: readonly Island[];
  /** The open cells that touch two or more islands. */
  readonly sharedCells: readonly number[];
  /** Per cell, the unfinished islands that are near enough to take it. */
  getReachingIslands(): readonly (readonly Island[])[];
  /** Every way to finish `island`, or undefined if there are too many. */
  getShapes(island: Island): readonly (readonly number[])[] | undefined;
}

function listReachingIslands(cenote: Cenote, islands: readonly Island[]): Island[][] {
  const reachingIslands = cenote.cells.map((): Island[] => []);
  for (const island of islands) {
    let frontier = island.cells;
    for (const cell of frontier) reachingIslands[cell].push(island);
    for (let distance = 0; distance < island.missingCount; distance++) {
      frontier = listBorderCells(
        cenote.neighborTable,
        frontier,
        (cell) => island.canEnter(cell) && !reachingIslands[cell].includes(island),
      );
      for (const cell of frontier) reachingIslands[cell].push(island);
    }
  }
  return reachingIslands;
}

export function createPosition(cenote: Cenote, values: readonly number[]): Position {
  const { neighborTable, numerals } = cenote;
  const isRock = (cell: number): boolean => values[cell] === ROCK;
  const isOpen = (cell: number): boolean => values[cell] === EMPTY;
  // Per cell, the clue of the island that contains or touches it.
  const nearClues = createFilledArray(numerals.length, NO_CLUE);

  const islands = cenote.clues.map((clue): Island => {
    const cells = cenote.floodFill([clue], isRock);
    const exits = listBorderCells(neighborTable, cells, isOpen);
    for (const cell of cells.concat(exits)) {
      nearClues[cell] = nearClues[cell] === NO_CLUE ? clue : SEVERAL_CLUES;
    }
    return {
      cells,
      exits,
      targetSize: numerals[clue],
      missingCount: numerals[clue] - cells.length,
      isFilled: isRock,
      canEnter: (cell) =>
        values[cell] !== WATER && (nearClues[cell] === clue || nearClues[cell] === NO_CLUE),
    };
  });

  const unfinishedIslands = islands.filter(({ missingCount }) => missingCount > 0);
  const shapesByIsland = new Map<Island, number[][] | undefined>();
  let reachingIslands: Island[][] | undefined;
  return {
    cenote,
    values,
    islands,
    unfinishedIslands,
    sharedCells: cenote.cells.filter((cell) => nearClues[cell] === SEVERAL_CLUES && isOpen(cell)),
    getReachingIslands: () => (reachingIslands ??= listReachingIslands(cenote, unfinishedIslands)),
    getShapes(island) {
      if (island.missingCount <= MAX_MISSING_COUNT && !shapesByIsland.has(island)) {
        shapesByIsland.set(island, listCompletions(neighborTable, island, MAX_LISTED_SHAPE_COUNT));
      }
      return shapesByIsland.get(island);
    },
  };
}

/** Returns the connected groups of the cells that hold `value`. */
export function listGroups({ cenote, values }: Position, value: number): number[][] {
  const groups: number[][] = [];
  const isGrouped = createFilledArray(values.length, false);
  const hasValue = (cell: number): boolean => values[cell] === value;
  for (const cell of cenote.cells) {
    if (isGrouped[cell] || values[cell] !== value) continue;
    const group = cenote.floodFill([cell], hasValue);
    for (const member of group) isGrouped[member] = true;
    groups.push(group);
  }
  return groups;
}

/** Returns the groups of rock that are not yet connected to a numeral. */
export function listLooseRocks(position: Position): number[][] {
  const { numerals } = position.cenote;
  return listGroups(position, ROCK).filter((cells) => cells.every((cell) => numerals[cell] === 0));
}

export function listOpenBorder({ cenote, values }: Position, cells: readonly number[]): number[] {
  return listBorderCells(cenote.neighborTable, cells, (cell) => values[cell] === EMPTY);
}

export function createPlacements(cells: readonly number[], value: number): Placement[] {
  return cells.map((cell) => ({ cell, value }));
}
