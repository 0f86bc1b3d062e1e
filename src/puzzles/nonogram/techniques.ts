import { EMPTY, type Deduction, type Difficulty, type Technique } from '../../engine/model';
import { memoizeByScope } from '../../engine/solverState';
import {
  listCompleteRuns,
  listEdgeAnchors,
  listGlues,
  listJoinsAndSplits,
  listSmallGaps,
  listUnreachableCells,
} from './blockFindings';
import type { CluedLine } from './givens';
import { listExactFits, listForcings, listLineConclusions, listOverlaps } from './overlapFindings';
import { listSegments, type ExtremeStarts, type Finding, type Segment } from './segments';

export interface ArrangementDiagram {
  readonly length: number;
  readonly runs: readonly number[];
  readonly runIndex?: number;
  readonly extremeStarts: ExtremeStarts;
  readonly targetPositions: readonly number[];
  readonly value: number;
}

interface LineTechnique {
  readonly key: string;
  readonly difficulty: Difficulty;
  /** The findings are the same from both sides, so the segment is read forward only. */
  readonly isSymmetric?: boolean;
  listFindings(segment: Segment): Finding[];
}

export const LINE_TECHNIQUES: readonly LineTechnique[] = [
  { key: 'exactFit', difficulty: 1, listFindings: listExactFits, isSymmetric: true },
  { key: 'edgeAnchor', difficulty: 1, listFindings: listEdgeAnchors },
  { key: 'overlap', difficulty: 1, listFindings: listOverlaps, isSymmetric: true },
  { key: 'runComplete', difficulty: 2, listFindings: listCompleteRuns },
  { key: 'joining', difficulty: 2, listFindings: listJoinsAndSplits, isSymmetric: true },
  { key: 'gapTooSmall', difficulty: 2, listFindings: listSmallGaps },
  { key: 'glue', difficulty: 3, listFindings: listGlues },
  { key: 'outOfReach', difficulty: 3, listFindings: listUnreachableCells },
  { key: 'forcing', difficulty: 3, listFindings: listForcings, isSymmetric: true },
  { key: 'arrangements', difficulty: 4, listFindings: listLineConclusions, isSymmetric: true },
];

function createDeduction(
  line: CluedLine,
  { side, cells, marks, runs, clues }: Segment,
  finding: Finding,
): Deduction | undefined {
  const { textKey, params, value, evidencePositions = [], runIndex, extremeStarts } = finding;
  const targetPositions = finding.positions.filter((position) => marks[position] === EMPTY);
  if (targetPositions.length === 0) return undefined;
  const diagram: ArrangementDiagram | undefined = extremeStarts && {
    length: cells.length,
    runs,
    runIndex,
    extremeStarts,
    targetPositions,
    value,
  };
  return {
    placements: targetPositions.map((position) => ({ cell: cells[position], value })),
    regionCells: line.cells,
    evidenceCells: evidencePositions.map((position) => cells[position]),
    evidenceClues: runIndex === undefined ? clues : [clues[runIndex]],
    explanation: {
      key: `hints.${textKey}`,
      params: { ...line.params, ...params, side: { key: `sides.${side}` } },
    },
    diagram,
  };
}

/** Returns each technique for every line, in the order of `LINE_TECHNIQUES`. */
export function createTechniques(lines: readonly CluedLine[]): Technique[] {
  const segmentGetters = lines.map((line) =>
    memoizeByScope(line.cells, (state) => listSegments(state, line)),
  );
  return LINE_TECHNIQUES.flatMap(({ key, difficulty, isSymmetric, listFindings }) =>
    lines.map((line, lineIndex): Technique => ({
      key,
      difficulty,
      scope: line.cells,
      findDeduction(state) {
        const segments = segmentGetters[lineIndex](state);
        for (const segment of isSymmetric ? segments.slice(0, 1) : segments) {
          for (const finding of listFindings(segment)) {
            const deduction = createDeduction(line, segment, finding);
            if (deduction) return deduction;
          }
        }
        return undefined;
      },
    })),
  );
}
