import type { Deduction, Difficulty, Technique } from '../model';
import { memoizeByScope } from '../solverState';

/** A technique that searches a whole position, and concludes from placed values alone. */
export interface PositionTechnique<Position> {
  readonly key: string;
  readonly difficulty: Difficulty;
  findDeduction(position: Position): Deduction | undefined;
}

/** Binds `definitions` to one board. They share one `createPosition` call per solver state. */
export function createPositionTechniques<Position>(
  cells: readonly number[],
  createPosition: (values: readonly number[]) => Position,
  definitions: readonly PositionTechnique<Position>[],
): Technique[] {
  const getPosition = memoizeByScope(cells, (state) => createPosition(state.values));
  return definitions.map(({ key, difficulty, findDeduction }) => ({
    key,
    difficulty,
    scope: cells,
    findDeduction: (state) => findDeduction(getPosition(state)),
  }));
}
