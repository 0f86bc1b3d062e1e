import { getHintPath, type HintPage } from '../src/engine/hints';
import { getPuzzleType } from '../src/puzzles/registry';

interface BundledHintPage extends HintPage {
  readonly solution: readonly number[];
}

/** Returns every page on the hint paths of a type's bundled boards. */
export function listBundledHintPages(typeId: string): BundledHintPage[] {
  const puzzleType = getPuzzleType(typeId);
  return puzzleType
    .loadVariants()
    .flatMap(({ givens, solution }) =>
      getHintPath(puzzleType.loadLogic().createModel(givens), solution).flatMap(({ pages }) =>
        pages.map((page) => ({ ...page, solution })),
      ),
    );
}
