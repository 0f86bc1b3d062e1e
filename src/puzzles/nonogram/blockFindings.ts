import { EMPTY } from '../../engine/model';
import { BLANK, FILLED } from './givens';
import { listGaps, listPositions, type Span } from './lineAnalysis';
import { findFirstRunBlock, listFilledPositions, type Finding, type Segment } from './segments';

// Techniques that start from the filled cells or the crosses of a segment.

function listSpanPositions({ start, end }: Span): number[] {
  return listPositions(start, end);
}

function getLength({ start, end }: Span): number {
  return end - start;
}

/** Returns a finding about the first run and the block that it owns, if there is such a block. */
function listFirstRunFindings(
  segment: Segment,
  textKey: string,
  value: number,
  getPositions: (block: Span, run: number) => number[],
): Finding[] {
  const block = findFirstRunBlock(segment);
  if (!block) return [];
  const [run] = segment.runs;
  const positions = getPositions(block, run);
  const evidencePositions = listSpanPositions(block);
  return [{ textKey, params: { run }, value, positions, evidencePositions, runIndex: 0 }];
}

export function listEdgeAnchors(segment: Segment): Finding[] {
  return listFirstRunFindings(segment, 'edgeAnchor', FILLED, (block, run) =>
    block.start === 0 ? listPositions(0, run) : [],
  );
}

export function listCompleteRuns(segment: Segment): Finding[] {
  const longestRun = Math.max(...segment.runs);
  return [
    ...segment.blocks
      .filter((block) => getLength(block) === longestRun)
      .map((block) => ({
        textKey: 'longestRunComplete',
        params: { run: longestRun },
        value: BLANK,
        positions: [block.start - 1, block.end],
        evidencePositions: listSpanPositions(block),
      })),
    ...listFirstRunFindings(segment, 'firstRunComplete', BLANK, (block, run) =>
      getLength(block) === run ? [block.start - 1, block.end] : [],
    ),
  ];
}

export function listGlues(segment: Segment): Finding[] {
  const { runs, marks, blocks } = segment;
  const shortestRun = Math.min(...runs);
  return [
    ...listFirstRunFindings(segment, 'glueToEdge', FILLED, (block, run) =>
      listPositions(block.start, run),
    ),
    ...blocks.map((block) => ({
      textKey: 'glueToCross',
      params: { run: shortestRun },
      value: FILLED,
      positions: listPositions(
        block.start,
        marks.lastIndexOf(BLANK, block.start) + 1 + shortestRun,
      ),
      evidencePositions: listSpanPositions(block),
    })),
  ];
}

export function listUnreachableCells(segment: Segment): Finding[] {
  const textKey = segment.runs.length === 1 ? 'outOfReachOneRun' : 'outOfReach';
  return listFirstRunFindings(segment, textKey, BLANK, (block, run) =>
    listPositions(0, block.end - run),
  );
}

export function listSmallGaps({ runs, marks }: Segment): Finding[] {
  const shortestRun = Math.min(...runs);
  return listGaps(marks).flatMap((gap): Finding[] => {
    const gapLength = getLength(gap);
    const crossing = { value: BLANK, positions: listSpanPositions(gap) };
    if (gapLength < shortestRun) {
      return [{ ...crossing, textKey: 'gapTooSmall', params: { gapLength, run: shortestRun } }];
    }
    if (gap.start > 0 || gapLength >= runs[0]) return [];
    const params = { gapLength, run: runs[0] };
    return [{ ...crossing, textKey: 'firstGapTooSmall', params, runIndex: 0 }];
  });
}

function listJoins(segment: Segment): Finding[] {
  const { runs, blocks } = segment;
  if (runs.length > 1 || blocks.length < 2) return [];
  return [
    {
      textKey: 'joining',
      params: { run: runs[0] },
      value: FILLED,
      positions: listPositions(blocks[0].end, blocks[blocks.length - 1].start),
      evidencePositions: listFilledPositions(segment),
    },
  ];
}

function listSplits({ runs, marks, blocks }: Segment): Finding[] {
  const longestRun = Math.max(...runs);
  return blocks.slice(1).flatMap((block, index) => {
    const previousBlock = blocks[index];
    const joinedLength = block.end - previousBlock.start;
    const isOneCellApart =
      block.start === previousBlock.end + 1 && marks[block.start - 1] === EMPTY;
    if (!isOneCellApart || joinedLength <= longestRun) return [];
    return {
      textKey: 'splitting',
      params: { joinedLength, run: longestRun },
      value: BLANK,
      positions: [previousBlock.end],
      evidencePositions: [previousBlock, block].flatMap(listSpanPositions),
    };
  });
}

export function listJoinsAndSplits(segment: Segment): Finding[] {
  return [...listJoins(segment), ...listSplits(segment)];
}
