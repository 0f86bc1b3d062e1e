import { createFilledArray } from '../../engine/arrays';
import type { Candidates, Rule } from '../../engine/model';
import type { Cenote } from './cenote';
import { ROCK, WATER } from './givens';

// Candidates are ascending and ROCK is below WATER, so the ends of a list decide these.

function isWater(candidates: Candidates, cell: number): boolean {
  return candidates[cell][0] === WATER;
}

function isRock(candidates: Candidates, cell: number): boolean {
  return candidates[cell].length === 1 && candidates[cell][0] === ROCK;
}

/** Returns the cells at most `distance` steps from `start`. */
function listCellsWithin(cenote: Cenote, start: number, distance: number): number[] {
  const { columnCount } = cenote.size;
  return cenote.cells.filter(
    (cell) =>
      Math.abs(Math.floor(cell / columnCount) - Math.floor(start / columnCount)) +
        Math.abs((cell % columnCount) - (start % columnCount)) <=
      distance,
  );
}

/** Returns the island of `clue` if water encloses exactly its size. Unmarked cells count as rock. */
export function findEnclosedIsland(
  { floodFill, numerals }: Cenote,
  values: readonly number[],
  clue: number,
): number[] | undefined {
  const cells = floodFill([clue], (cell) => values[cell] !== WATER, numerals[clue] + 1);
  const hasOtherClue = cells.some((cell) => cell !== clue && numerals[cell] > 0);
  return cells.length === numerals[clue] && !hasOtherClue ? cells : undefined;
}

function createIslandRule(cenote: Cenote, clue: number): Rule {
  const { floodFill, numerals } = cenote;
  const size = numerals[clue];
  return {
    key: 'islandSize',
    cells: listCellsWithin(cenote, clue, size),
    clues: [clue],
    isSatisfiable(candidates) {
      const rocks = floodFill([clue], (cell) => isRock(candidates, cell), size + 1);
      if (rocks.length > size || rocks.some((cell) => cell !== clue && numerals[cell] > 0)) {
        return false;
      }
      const room = floodFill(
        rocks,
        (cell) => !isWater(candidates, cell) && numerals[cell] === 0,
        size,
      );
      return room.length === size;
    },
    isComplete: (values) => findEnclosedIsland(cenote, values, clue) !== undefined,
  };
}

/** Returns, per cell, how many more cells an island can take after it; -1 where none arrives. */
function getRemainingReach(cenote: Cenote, candidates: Candidates): number[] {
  const { clues, floodFill, neighborTable, numerals } = cenote;
  const remainingReach = createFilledArray(numerals.length, -1);
  const isIslandCell = createFilledArray(numerals.length, false);
  const queue: number[] = [];
  for (const clue of clues) {
    const rocks = floodFill([clue], (cell) => isRock(candidates, cell));
    for (const cell of rocks) {
      remainingReach[cell] = Math.max(0, numerals[clue] - rocks.length);
      isIslandCell[cell] = true;
      queue.push(cell);
    }
  }
  for (let index = 0; index < queue.length; index++) {
    const nextReach = remainingReach[queue[index]] - 1;
    if (nextReach < 0) continue;
    for (const neighbor of neighborTable[queue[index]]) {
      if (isIslandCell[neighbor] || isWater(candidates, neighbor)) continue;
      if (remainingReach[neighbor] >= nextReach) continue;
      remainingReach[neighbor] = nextReach;
      queue.push(neighbor);
    }
  }
  return remainingReach;
}

/** Every rock is within reach of a numeral. */
function createNumberedIslandRule(cenote: Cenote): Rule {
  return {
    key: 'unnumberedIsland',
    cells: cenote.cells,
    isSatisfiable(candidates) {
      const remainingReach = getRemainingReach(cenote, candidates);
      return cenote.cells.every((cell) => remainingReach[cell] >= 0 || !isRock(candidates, cell));
    },
  };
}

function createConnectedWaterRule({ cells, floodFill }: Cenote): Rule {
  return {
    key: 'dividedWater',
    cells,
    isSatisfiable(candidates) {
      const waterCells = cells.filter((cell) => isWater(candidates, cell));
      const reachedCells = floodFill(waterCells.slice(0, 1), (cell) => !isRock(candidates, cell));
      return reachedCells.filter((cell) => isWater(candidates, cell)).length === waterCells.length;
    },
  };
}

function createPoolRule(cells: readonly number[]): Rule {
  return {
    key: 'pool',
    cells,
    isSatisfiable: (candidates) => cells.some((cell) => !isWater(candidates, cell)),
  };
}

export function createRules(cenote: Cenote): Rule[] {
  return [
    ...cenote.blocks.map(createPoolRule),
    ...cenote.clues.map((clue) => createIslandRule(cenote, clue)),
    createConnectedWaterRule(cenote),
    createNumberedIslandRule(cenote),
  ];
}
