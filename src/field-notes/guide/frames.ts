import type { BoardHighlights } from '../../boards/boardProps';
import { applyPlacements } from '../../engine/boardChecks';
import { getHintPath, type HintPage, type HintPathStep } from '../../engine/hints';
import type { PuzzleModel } from '../../engine/model';

/** One position of a walkthrough. The last frame has no `page`: it shows the outcome. */
export interface Frame {
  readonly values: readonly number[];
  readonly highlights: BoardHighlights;
  readonly page?: HintPage;
}

function getPageFrames({ pages, valuesBefore }: HintPathStep): Frame[] {
  return pages.map((page) => ({ values: valuesBefore, highlights: page, page }));
}

/** Returns one frame per deduction from the givens to `solution`. */
export function getDeductionFrames(model: PuzzleModel, solution: readonly number[]): Frame[] {
  return getHintPath(model, solution).flatMap(getPageFrames);
}

export interface TechniqueFrames {
  readonly frames: readonly Frame[];
  /** The frame that uses the technique. Earlier frames are the deductions that it relies on. */
  readonly techniqueIndex: number;
}

/** Returns the shortest step of the hint path that uses `techniqueKey`, and then its outcome. */
export function getTechniqueFrames(
  model: PuzzleModel,
  solution: readonly number[],
  techniqueKey: string,
): TechniqueFrames {
  const usesTechnique = (page: HintPage): boolean => page.techniqueKey === techniqueKey;
  const [step] = getHintPath(model, solution)
    .filter(({ pages }) => pages.some(usesTechnique))
    .sort((first, second) => first.pages.length - second.pages.length);
  if (!step) throw new Error(`No step of the hint path uses techniqueKey "${techniqueKey}"`);

  const outcome: Frame = {
    values: applyPlacements(step.valuesBefore, step.placements),
    highlights: { targetCells: step.placements.map(({ cell }) => cell) },
  };
  return {
    frames: [...getPageFrames(step), outcome],
    techniqueIndex: step.pages.findIndex(usesTechnique),
  };
}
