import { getReversed } from '../../engine/arrays';
import { EMPTY, type Technique } from '../../engine/model';
import { getPlacedCells, listEliminations } from '../../engine/solverState';
import {
  CASE_LIMIT,
  listAssignments,
  listUnsupportedCandidates,
} from '../../engine/techniques/assignments';
import { getKeptCandidateParams } from '../../engine/techniques/keptCandidates';
import { getSideName, type CluedSightLine } from './givens';
import { countVisible } from './visibility';

/** A clue of 1 puts the tallest temple first; a clue of the line's length makes a staircase. */
export function createExtremeClue({
  clue,
  side,
  cells,
  visibleCount,
}: CluedSightLine): Technique[] {
  const size = cells.length;
  if (visibleCount !== 1 && visibleCount !== size) return [];
  const heights = visibleCount === 1 ? [size] : cells.map((_, position) => position + 1);
  const technique: Technique = {
    key: 'extremeClue',
    difficulty: 1,
    scope: cells,
    findDeduction(state) {
      const position = heights.findIndex((_, index) => state.values[cells[index]] === EMPTY);
      if (position < 0) return undefined;
      return {
        placements: [{ cell: cells[position], value: heights[position] }],
        regionCells: cells,
        evidenceClues: [clue],
        explanation: {
          key: visibleCount === 1 ? 'hints.oneVisible' : 'hints.allVisible',
          params: { side: getSideName(side), size, value: heights[position] },
        },
      };
    },
  };
  return [technique];
}

/** Opposite clues that add up to one more than the length locate the tallest temple. */
export function createFacingClues(near: CluedSightLine, far: CluedSightLine): Technique[] {
  const { cells } = near;
  if (near.visibleCount + far.visibleCount !== cells.length + 1) return [];
  if (near.visibleCount === 1 || far.visibleCount === 1) return [];
  const cell = cells[near.visibleCount - 1];
  const technique: Technique = {
    key: 'facingClues',
    difficulty: 2,
    scope: [cell],
    findDeduction(state) {
      if (state.values[cell] !== EMPTY) return undefined;
      return {
        placements: [{ cell, value: cells.length }],
        regionCells: cells,
        evidenceClues: [near.clue, far.clue],
        explanation: {
          key: 'hints.facingClues',
          params: {
            side: getSideName(near.side),
            nearCount: near.visibleCount,
            farCount: far.visibleCount,
            size: cells.length,
          },
        },
      };
    },
  };
  return [technique];
}

/** A tall temple near the viewer would hide too many. */
export function createHeightBound({ clue, side, cells, visibleCount }: CluedSightLine): Technique {
  const nearCells = cells.slice(0, visibleCount - 1);
  const limits = nearCells.map((_, position) => cells.length - visibleCount + 1 + position);
  return {
    key: 'heightBound',
    difficulty: 2,
    scope: nearCells,
    findDeduction(state) {
      const eliminations = listEliminations(
        state,
        nearCells,
        (height, cell) => height > limits[nearCells.indexOf(cell)],
      );
      if (eliminations.length === 0) return undefined;
      return {
        eliminations,
        regionCells: cells,
        evidenceClues: [clue],
        explanation: {
          key: 'hints.heightBound',
          params: {
            side: getSideName(side),
            count: nearCells.length,
            visibleCount,
            limits,
            size: cells.length,
          },
        },
      };
    },
  };
}

/** The input of the diagram: the heights of each possible order, from the nearest plot. */
export interface OrdersDiagram {
  readonly kind: 'orders';
  readonly orders: readonly (readonly number[])[];
  readonly markedPositions: readonly number[];
}

/** Lists the few orders of a line that meet its clue, or both of its clues. */
export function createLineOrders(near: CluedSightLine, far?: CluedSightLine): Technique {
  const { cells } = near;
  const isValidPrefix = (heights: readonly number[]): boolean => {
    if (heights.indexOf(heights[heights.length - 1]) < heights.length - 1) return false;
    const visibleCount = countVisible(heights);
    if (!heights.includes(cells.length)) return visibleCount < near.visibleCount;
    if (visibleCount !== near.visibleCount) return false;
    if (!far || heights.length < cells.length) return true;
    return countVisible(getReversed(heights)) === far.visibleCount;
  };
  return {
    key: 'lineOrders',
    difficulty: 4,
    scope: cells,
    findDeduction(state) {
      const orders = listAssignments(state.candidates, cells, isValidPrefix, CASE_LIMIT + 1);
      if (orders.length > CASE_LIMIT) return undefined;
      const eliminations = listUnsupportedCandidates(state, cells, orders);
      if (eliminations.length === 0) return undefined;
      const markedPositions = eliminations.map(({ cell }) => cells.indexOf(cell));
      const diagram: OrdersDiagram = { kind: 'orders', orders, markedPositions };
      return {
        eliminations,
        regionCells: cells,
        evidenceCells: getPlacedCells(state, cells),
        evidenceClues: far ? [near.clue, far.clue] : [near.clue],
        candidateCells: cells,
        explanation: {
          key: far ? 'hints.ordersForBothClues' : 'hints.ordersForOneClue',
          params: {
            ...getKeptCandidateParams(state, eliminations),
            side: getSideName(near.side),
            nearCount: near.visibleCount,
            farCount: far?.visibleCount ?? 0,
          },
        },
        diagram,
      };
    },
  };
}
