import { createFilledArray } from '../../engine/arrays';
import { findComponents } from '../../engine/graph';
import { getOffsetCell } from '../../engine/grid';
import { EMPTY } from '../../engine/model';
import { SHADED } from './givens';
import type { Page } from './page';

const DIAGONAL_OFFSETS = [
  [-1, -1],
  [-1, 1],
  [1, -1],
  [1, 1],
] as const;

/** What the techniques know about one position. */
export interface Position {
  readonly page: Page;
  readonly values: readonly number[];
  /** The open cells with a twin that is not shaded. A mark on any other cell leads nowhere. */
  readonly contestedCells: readonly number[];
  /** Whether shading `cells`, which touch no shaded cell and not each other, divides the page. */
  isDividedBy(cells: readonly number[]): boolean;
}

/** Returns each cell's diagonal neighbours, and for a cell at the edge, the node of the margin. */
export function createDiagonalTable({ size, cells }: Page): number[][] {
  const marginNode = cells.length;
  return cells.map((cell) => [
    ...new Set(
      DIAGONAL_OFFSETS.map(
        ([rowOffset, columnOffset]) =>
          getOffsetCell(size, cell, rowOffset, columnOffset) ?? marginNode,
      ),
    ),
  ]);
}

const NO_PARENT = -1;

function findRoot(parents: readonly number[], node: number): number {
  let root = node;
  while (parents[root] !== root) root = parents[root];
  return root;
}

/**
 * Adds `cell` to a union-find forest of diagonal chains. Returns whether it closes a cycle, which
 * on a grid is the same as enclosing some cells.
 */
function addToChains(parents: number[], diagonals: readonly number[], cell: number): boolean {
  parents[cell] = cell;
  let hasCycle = false;
  for (const node of diagonals) {
    if (parents[node] === NO_PARENT) continue;
    const root = findRoot(parents, node);
    if (root === cell) hasCycle = true;
    parents[root] = cell;
  }
  return hasCycle;
}

function listContestedCells(page: Page, values: readonly number[]): number[] {
  return page.cells.filter(
    (cell) =>
      values[cell] === EMPTY && page.twinTable[cell].some((twin) => values[twin] !== SHADED),
  );
}

export function createPosition(
  page: Page,
  diagonalTable: readonly (readonly number[])[],
  values: readonly number[],
): Position {
  const marginNode = page.cells.length;
  const parents = [...createFilledArray(marginNode, NO_PARENT), marginNode];
  for (const cell of page.cells) {
    if (values[cell] === SHADED) addToChains(parents, diagonalTable[cell], cell);
  }
  return {
    page,
    values,
    contestedCells: listContestedCells(page, values),
    isDividedBy(cells) {
      const trialParents = parents.slice();
      return cells.some((cell) => addToChains(trialParents, diagonalTable[cell], cell));
    },
  };
}

/** Returns the smallest area that shading `cells` separates from the rest. */
export function findEnclosedCells({ page, values }: Position, cells: readonly number[]): number[] {
  const isUnshaded = (cell: number): boolean => values[cell] !== SHADED && !cells.includes(cell);
  const [smallestArea] = findComponents(page.cells.filter(isUnshaded), (cell) =>
    page.neighborTable[cell].filter(isUnshaded),
  ).sort((left, right) => left.length - right.length);
  return smallestArea;
}
