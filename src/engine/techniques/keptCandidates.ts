import type { MessageParams } from '../message';
import type { Elimination, SolverState } from '../model';

/**
 * Describes what `eliminations` leave. `count` is the number of cells, and `kept` has one item per
 * cell, such as "1/3". For a single cell, it has one item per candidate instead.
 */
export function getKeptCandidateParams(
  state: SolverState,
  eliminations: readonly Elimination[],
): MessageParams {
  const keptByCell = eliminations.map(({ cell, values }) =>
    state.candidates[cell].filter((value) => !values.includes(value)),
  );
  return {
    count: keptByCell.length,
    kept: keptByCell.length === 1 ? keptByCell[0] : keptByCell.map((values) => values.join('/')),
  };
}
