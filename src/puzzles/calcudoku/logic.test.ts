import { findDeductions } from '../../../test/findDeductions';
import { createFilledArray } from '../../engine/arrays';
import { createCandidates } from '../../engine/boardChecks';
import { solveByDeduction } from '../../engine/solver';
import { listFillings } from './cageAnalysis';
import type { CalcudokuGivens } from './givens';
import { logic } from './logic';

const SIZE = 4;

function createGivens(cages: CalcudokuGivens['cages'], firstRow = [0, 0, 0, 0]): CalcudokuGivens {
  return { grid: [firstRow, ...createFilledArray(SIZE - 1, [0, 0, 0, 0])], cages };
}

function findDeduction(techniqueKey: string, givens: CalcudokuGivens) {
  return findDeductions(logic.createModel(givens), techniqueKey).at(0);
}

it('repeats a value in a cage only across different lines', () => {
  const cage = { clue: 0, operation: 'sum', total: 4, cells: [0, 1, 5] } as const;

  expect(listFillings(cage, SIZE)).toEqual([[1, 2, 1]]);
});

it('divides to find the last cell of a product', () => {
  const givens = createGivens([{ product: 12, cells: [0, 1] }], [4, 0, 0, 0]);

  expect(findDeduction('cageRemainder', givens)?.placements).toEqual([{ cell: 1, value: 3 }]);
});

it('finds the cell that a sum cage leaves in its row', () => {
  const givens = createGivens([{ sum: 7, cells: [0, 1, 2] }]);

  expect(findDeduction('lineTotal', givens)?.placements).toEqual([{ cell: 3, value: 3 }]);
});

it('removes the values that a cage claims from the rest of its row', () => {
  const givens = createGivens([{ product: 6, cells: [0, 1] }]);

  expect(findDeduction('claimedValue', givens)?.eliminations).toEqual([
    { cell: 2, values: [2, 3] },
    { cell: 3, values: [2, 3] },
  ]);
});

it('rejects values that add up to the total of a product cage', () => {
  const model = logic.createModel(createGivens([{ product: 6, cells: [0, 1] }]));
  const candidates = createCandidates(model, [2, 4]);

  const brokenRules = model.rules.filter((rule) => !rule.isSatisfiable(candidates));

  expect(brokenRules.map(({ key }) => key)).toEqual(['cageTotal']);
});

it('leaves a board unsolved whose given value exceeds the sum of its cage', () => {
  const model = logic.createModel(createGivens([{ sum: 3, cells: [0, 1] }], [4, 0, 0, 0]));

  expect(solveByDeduction(model).isSolved).toBe(false);
});

it('orders a pair by a value in line with one of its cells', () => {
  const givens = createGivens([{ sum: 7, cells: [4, 5] }], [4, 0, 0, 0]);

  expect(findDeduction('blockedPair', givens)?.placements).toEqual([{ cell: 4, value: 3 }]);
});

it('names the cage whose cells are not connected', () => {
  const result = logic.givensSchema.safeParse(createGivens([{ sum: 3, cells: [0, 2] }]));

  expect(result.error?.issues.map(({ path }) => path)).toEqual([['cages', 0, 'cells']]);
});
