import { getReversed } from '../../engine/arrays';
import { EMPTY } from '../../engine/model';
import { BLANK, FILLED, getPackedLength } from './givens';
import { hasArrangement, listPositions, listRunStarts } from './lineAnalysis';
import { listFilledPositions, type ExtremeStarts, type Finding, type Segment } from './segments';

// Techniques that compare the earliest and the latest position of each run.

/** Places each run as early as the blanks in `marks` allow. */
function packRuns(runs: readonly number[], marks: readonly number[]): number[] {
  let position = 0;
  return runs.map((length) => {
    while (marks.slice(position, position + length).includes(BLANK)) position++;
    const start = position;
    position += length + 1;
    return start;
  });
}

function packRunsBothWays(runs: readonly number[], marks: readonly number[]): ExtremeStarts {
  const reversedStarts = getReversed(packRuns(getReversed(runs), getReversed(marks)));
  return [
    packRuns(runs, marks),
    reversedStarts.map((start, runIndex) => marks.length - start - runs[runIndex]),
  ];
}

/** Returns the cells that each run covers in both arrangements, longest run first. */
function listRunOverlaps(
  { runs, marks }: Segment,
  textKey: string,
  extremeStarts: ExtremeStarts,
): Finding[] {
  const [earliestStarts, latestStarts] = extremeStarts;
  const space = marks.length;
  return runs
    .map((run, runIndex) => ({
      textKey,
      params: { run, runs, space, slack: space - getPackedLength(runs) },
      value: FILLED,
      positions: listPositions(latestStarts[runIndex], earliestStarts[runIndex] + run),
      runIndex,
      extremeStarts,
    }))
    .sort((left, right) => right.params.run - left.params.run);
}

export function listExactFits({ runs, marks }: Segment): Finding[] {
  if (getPackedLength(runs) !== marks.length) return [];
  const starts = packRuns(runs, []);
  return [
    {
      textKey: runs.length === 1 ? 'exactFitOneRun' : 'exactFit',
      params: { runs, space: marks.length },
      value: FILLED,
      positions: runs.flatMap((run, index) => listPositions(starts[index], starts[index] + run)),
    },
  ];
}

export function listOverlaps(segment: Segment): Finding[] {
  const { runs, marks } = segment;
  if (getPackedLength(runs) >= marks.length) return [];
  const extremeStarts = packRunsBothWays(
    runs,
    marks.map(() => EMPTY),
  );
  return listRunOverlaps(segment, runs.length === 1 ? 'overlapOneRun' : 'overlap', extremeStarts);
}

/** Overlap after the runs skip the gaps that cannot hold them. */
export function listForcings(segment: Segment): Finding[] {
  const { runs, marks } = segment;
  if (!marks.includes(BLANK)) return [];
  const [earliestStarts, latestStarts] = packRunsBothWays(runs, marks);
  if (latestStarts[0] < earliestStarts[0]) return [];
  const textKey = runs.length === 1 ? 'forcingOneRun' : 'forcing';
  return listRunOverlaps(segment, textKey, [earliestStarts, latestStarts]);
}

/** Finds everything that follows from one line, so that no line-solvable board is left unsolved. */
export function listLineConclusions(segment: Segment): Finding[] {
  const { runs, marks } = segment;
  const startsByRun = listRunStarts(runs, marks);
  if (startsByRun[0].length === 0) return [];
  const extremeStarts: ExtremeStarts = [
    startsByRun.map((starts) => starts[0]),
    startsByRun.map((starts) => starts[starts.length - 1]),
  ];
  const openPositions = listPositions(0, marks.length).filter((index) => marks[index] === EMPTY);
  const isCoverable = (position: number): boolean =>
    startsByRun.some((starts, runIndex) =>
      starts.some((start) => start <= position && position < start + runs[runIndex]),
    );
  const canBeBlank = (position: number): boolean =>
    hasArrangement(
      runs,
      marks.map((mark, other) => (other === position ? BLANK : mark)),
    );
  const findings: Finding[] = [
    ...listRunOverlaps(segment, 'confinedRun', extremeStarts),
    {
      textKey: 'neverCovered',
      params: { runs },
      value: BLANK,
      positions: openPositions.filter((position) => !isCoverable(position)),
      extremeStarts,
    },
    {
      textKey: 'alwaysCovered',
      params: { runs },
      value: FILLED,
      positions: openPositions.filter((position) => !canBeBlank(position)),
      extremeStarts,
    },
  ];
  const evidencePositions = listFilledPositions(segment);
  return findings.map((finding) => ({ ...finding, evidencePositions }));
}
