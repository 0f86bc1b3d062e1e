import { splitIntoRows } from '../../src/engine/arrays';
import type { Random } from '../../src/engine/random';
import { solveByDeduction } from '../../src/engine/solver';
import { generator } from '../../src/puzzles/calcudoku/generator';
import type { CalcudokuGivens } from '../../src/puzzles/calcudoku/givens';
import { logic } from '../../src/puzzles/calcudoku/logic';
import { removeRedundantClues } from '../../src/puzzles/puzzleGenerator';

/**
 * An ordinary board is decided by its cages alone. This one gives a cell of each of `inputValues`
 * instead of that cell's cage, and then drops the other cages that it can do without.
 */
export function createCalcudokuLayer(
  random: Random,
  inputValues: readonly number[],
): CalcudokuGivens | undefined {
  const board = generator.createGivens(random, 2);
  const result = board && solveByDeduction(logic.createModel(board));
  if (!board || !result?.isSolved) return undefined;

  const inputCells = inputValues.map((inputValue) =>
    random.pickItem(result.values.flatMap((value, cell) => (value === inputValue ? cell : []))),
  );
  const grid = splitIntoRows(
    result.values.map((value, cell) => (inputCells.includes(cell) ? value : 0)),
    board.grid.length,
  );
  const isSolvable = (cages: readonly CalcudokuGivens['cages'][number][]): boolean =>
    solveByDeduction(logic.createModel({ grid, cages: [...cages] })).isSolved;
  const otherCages = board.cages.filter(
    ({ cells }) => !cells.some((cell) => inputCells.includes(cell)),
  );
  if (!isSolvable(otherCages)) return undefined;
  return { grid, cages: [...removeRedundantClues(random.shuffleItems(otherCages), isSolvable)] };
}
