import { findSolutions } from '../../src/engine/solutionCounter';
import { setJsonValue } from '../../src/puzzles/keystone';
import { loadLogic } from '../puzzleModules';
import type { InputSlot } from './inputSlots';

const SOLUTIONS_PER_VALUE = 3;

/**
 * Returns the cells that differ from `solution` in some solution where `slot` holds another value.
 * If there are none, the board does not need that input.
 */
export function findDependentCells(
  typeId: string,
  givens: unknown,
  solution: readonly number[],
  slot: InputSlot,
): number[] {
  const logic = loadLogic(typeId);
  const otherSolutions = slot.domain
    .filter((value) => value !== slot.value)
    .flatMap((value) =>
      findSolutions(logic.createModel(setJsonValue(givens, slot.path, value)), SOLUTIONS_PER_VALUE),
    );
  return solution.flatMap((value, cell) =>
    otherSolutions.some((other) => other[cell] !== value) ? cell : [],
  );
}
