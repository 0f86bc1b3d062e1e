import type { Candidates } from '../../engine/model';

/** Heights that cannot stand in one plot of a line. */
export interface RefutedPlot {
  /** The candidates of the line, from the nearest plot. */
  readonly candidates: Candidates;
  readonly position: number;
  readonly heights: readonly number[];
  readonly direction: 'tooFew' | 'tooMany';
  /** The line's clue. */
  readonly visibleCount: number;
}

/** A key under `hints.sightLine.<direction>`. */
type SightLineReason = 'onePlot' | 'hidden' | 'hiding' | 'seen' | 'lowFirst' | 'lowFirstOfTwo';

function isAlwaysSeen(candidates: Candidates, position: number, height: number): boolean {
  return candidates.slice(0, position).every((others) => others.every((other) => other <= height));
}

/** Whether a plot in front has only taller candidates, or a taller height fits only in front. */
function isAlwaysHidden(candidates: Candidates, position: number, height: number): boolean {
  const frontCandidates = candidates.slice(0, position);
  const rearHeights = candidates.slice(position + 1).flat();
  return (
    frontCandidates.some((others) => others.every((other) => other >= height)) ||
    frontCandidates.flat().some((other) => other > height && !rearHeights.includes(other))
  );
}

/** Returns what each refuted height does in its plot, or `onePlot` if they have nothing in common. */
export function findSightLineReason({
  candidates,
  position,
  heights,
  direction,
  visibleCount,
}: RefutedPlot): SightLineReason {
  const isSeen = heights.every((height) => isAlwaysSeen(candidates, position, height));
  if (direction === 'tooMany') {
    if (position > 0) return isSeen ? 'seen' : 'onePlot';
    if (visibleCount === 2) return 'lowFirstOfTwo';
    const isBelowAnotherCandidate = Math.max(...heights) < Math.max(...candidates[0]);
    return isBelowAnotherCandidate ? 'lowFirst' : 'onePlot';
  }
  if (heights.every((height) => isAlwaysHidden(candidates, position, height))) return 'hidden';
  // With more lower heights than plots in front, at least one of them stands behind.
  const hasLowerBehind = heights.every((height) => height - 1 > position);
  return isSeen && hasLowerBehind ? 'hiding' : 'onePlot';
}
