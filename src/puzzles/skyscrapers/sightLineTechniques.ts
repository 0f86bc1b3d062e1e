import { createRange } from '../../engine/arrays';
import type {
  Candidates,
  Deduction,
  Elimination,
  SolverState,
  Technique,
} from '../../engine/model';
import type { MessageParams } from '../../engine/message';
import {
  getOpenCells,
  getOpenCellsWithCandidate,
  getPlacedCells,
  memoizeByScope,
} from '../../engine/solverState';
import { getSideName, type CluedSightLine } from './givens';
import { findSightLineReason } from './sightLineReasons';
import { getCountMasks, getHighestCount, getLowestCount, type CountMask } from './visibility';

/** Up to this many open plots, a player sees the possible orders at a glance. */
const SHORT_LINE_OPEN_COUNT = 3;

/** The input of the diagram: a line that misses its clue. */
export interface SightLineDiagram {
  readonly kind: 'sightLine';
  /** The candidates from the nearest plot, with the refuted height as the only one of its plot. */
  readonly candidates: Candidates;
  readonly position: number;
  readonly visibleCount: number;
}

interface Refutation {
  readonly position: number;
  readonly height: number;
  readonly direction: 'tooFew' | 'tooMany';
  /** The visible count that comes closest to the clue. */
  readonly closestCount: number;
}

function findRefutations(
  state: SolverState,
  { cells, visibleCount }: CluedSightLine,
): Refutation[] {
  const openCells = getOpenCells(state, cells);
  if (openCells.length < 2) return [];
  const countMasks: CountMask[][] = getCountMasks(state.candidates, cells);
  const refutations: Refutation[] = [];
  for (const cell of openCells) {
    const position = cells.indexOf(cell);
    for (const height of state.candidates[cell]) {
      const mask = countMasks[position][height];
      if (mask === 0) continue;
      const lowest = getLowestCount(mask);
      const highest = getHighestCount(mask);
      if (highest < visibleCount) {
        refutations.push({ position, height, direction: 'tooFew', closestCount: highest });
      } else if (lowest > visibleCount) {
        refutations.push({ position, height, direction: 'tooMany', closestCount: lowest });
      }
    }
  }
  return refutations;
}

/** Explains the refutations that miss the clue in the same direction as the first one. */
function createDeduction(
  state: SolverState,
  { clue, side, cells, visibleCount }: CluedSightLine,
  allRefutations: readonly Refutation[],
  subject: 'plot' | 'height',
): Deduction {
  const { direction } = allRefutations[0];
  const refutations = allRefutations.filter((refutation) => refutation.direction === direction);
  const closest = refutations.reduce((best, other) =>
    Math.abs(other.closestCount - visibleCount) < Math.abs(best.closestCount - visibleCount)
      ? other
      : best,
  );
  const eliminations: Elimination[] = refutations.map(({ position, height }) => ({
    cell: cells[position],
    values: [height],
  }));
  const heights = [...new Set(refutations.map(({ height }) => height))];
  const params: MessageParams = {
    side: getSideName(side),
    visibleCount,
    closestCount: closest.closestCount,
    heights,
    size: cells.length,
  };
  const candidates = cells.map((cell) => state.candidates[cell]);
  const diagram: SightLineDiagram = {
    kind: 'sightLine',
    candidates: candidates.map((others, position) =>
      position === closest.position ? [closest.height] : others,
    ),
    position: closest.position,
    visibleCount: closest.closestCount,
  };
  const reason =
    subject === 'height' && refutations.length > 1
      ? 'severalPlots'
      : findSightLineReason({
          candidates,
          position: closest.position,
          heights,
          direction,
          visibleCount,
        });
  return {
    eliminations,
    regionCells: cells,
    evidenceCells: getPlacedCells(state, cells),
    evidenceClues: [clue],
    candidateCells: cells,
    explanation: { key: `hints.sightLine.${direction}.${reason}`, params },
    diagram,
  };
}

/**
 * A height in a plot would show too few or too many temples in every order of the line. There is
 * one technique per plot and one per height, so that a hint needs few of them.
 */
export function createSightLineTechniques(line: CluedSightLine): Technique[] {
  const { cells } = line;
  const getRefutations = memoizeByScope(cells, (state) => findRefutations(state, line));

  return ([2, 3] as const).flatMap((difficulty) => {
    const createTechnique = (
      subject: 'plot' | 'height',
      isRelevant: (refutation: Refutation, state: SolverState) => boolean,
    ): Technique => ({
      key: 'sightLine',
      difficulty,
      scope: cells,
      findDeduction(state) {
        if (difficulty === 2 && getOpenCells(state, cells).length > SHORT_LINE_OPEN_COUNT) {
          return undefined;
        }
        const refutations = getRefutations(state).filter((item) => isRelevant(item, state));
        if (refutations.length === 0) return undefined;
        return createDeduction(state, line, refutations, subject);
      },
    });
    return createRange(cells.length).flatMap((index) => [
      createTechnique('plot', ({ position }) => position === index),
      createTechnique(
        'height',
        ({ height }, state) =>
          height === index + 1 && getOpenCellsWithCandidate(state, cells, height).length > 2,
      ),
    ]);
  });
}
