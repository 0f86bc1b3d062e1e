import { createRange, getReversed, splitIntoRows } from '../../engine/arrays';
import type { Random } from '../../engine/random';

const MOVES_PER_CELL = 20;

/**
 * Returns a random path through every cell of a square grid. It starts from a row-by-row path and
 * applies backbite moves: an end links to one of its `neighbors`, which drops a link in exchange.
 * `neighbors` must be symmetric and include the orthogonal neighbours.
 */
export function createHamiltonianPath(
  random: Random,
  neighbors: readonly (readonly number[])[],
): number[] {
  const cellCount = neighbors.length;
  let path = splitIntoRows(createRange(cellCount), Math.sqrt(cellCount)).flatMap((row, index) =>
    index % 2 === 0 ? row : getReversed(row),
  );
  for (let move = 0; move < MOVES_PER_CELL * cellCount; move++) {
    if (random.getBoolean()) path.reverse();
    const index = path.indexOf(random.pickItem(neighbors[path[0]]));
    path = path.slice(0, index).reverse().concat(path.slice(index));
  }
  return path;
}
