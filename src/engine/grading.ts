import { getSum } from './arrays';
import type { HintStep } from './hints';
import type { Difficulty } from './model';

/** The most deductions that a hint on a board's own path may need. */
export const MAX_HINT_LENGTH = 8;

const EFFORT_BY_DIFFICULTY: Record<Difficulty, number> = { 1: 1, 2: 2, 3: 4, 4: 8 };

export interface Grade {
  readonly hardestDifficulty: number;
  readonly longestHintLength: number;
  /** The number of deductions, weighted by difficulty. */
  readonly effort: number;
  readonly techniqueKeys: readonly string[];
}

export function gradeHintPath(path: readonly HintStep[]): Grade {
  const pages = path.flatMap((step) => step.pages);
  return {
    hardestDifficulty: Math.max(0, ...pages.map((page) => page.difficulty)),
    longestHintLength: Math.max(0, ...path.map((step) => step.pages.length)),
    effort: getSum(pages.map((page) => EFFORT_BY_DIFFICULTY[page.difficulty])),
    techniqueKeys: [...new Set(pages.map((page) => page.techniqueKey))],
  };
}
