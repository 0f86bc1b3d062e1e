import type { BoardState } from '../../boards/boardProps';
import { getPuzzleType } from '../../puzzles/registry';
import type { Variant } from '../../puzzles/puzzleType';

export interface ExampleBoard extends Pick<BoardState, 'typeId' | 'givens' | 'model'> {
  readonly solution: readonly number[];
}

export function createExampleBoard({ typeId, givens, solution }: Variant): ExampleBoard {
  return { typeId, givens, solution, model: getPuzzleType(typeId).loadLogic().createModel(givens) };
}
