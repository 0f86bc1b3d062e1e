import { getHintPath } from '../../engine/hints';
import type { PuzzleModel } from '../../engine/model';
import { solveByDeduction } from '../../engine/solver';
import type { Tier } from '../puzzleType';

const MAX_LESSON_PAGE_COUNT = 2;
const MAX_SHORT_HINT_PAGE_COUNT = 3;

/**
 * Whether the hints from the givens are short enough for `tier`. A lesson card shows a whole hint
 * of tier 1 at once, and the first one is a single deduction.
 */
export function hasShortHints(model: PuzzleModel, tier: Tier, maxLongHintCount = 1): boolean {
  const { isSolved, values } = solveByDeduction(model);
  if (!isSolved) return false;
  const pageCounts = getHintPath(model, values).map(({ pages }) => pages.length);
  if (tier === 1) return pageCounts[0] === 1 && Math.max(...pageCounts) <= MAX_LESSON_PAGE_COUNT;
  const longHintCount = pageCounts.filter((count) => count > MAX_SHORT_HINT_PAGE_COUNT).length;
  return longHintCount <= maxLongHintCount;
}
