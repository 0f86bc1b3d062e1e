import { findDeductions } from '../../../test/findDeductions';
import { checkSeal } from '../../engine/boardChecks';
import { getPartCell, PART_IN, PART_OUT, scoreCopy } from './givens';
import { logic } from './logic';

const ORIGINAL = [0, 1, 2];

function createModel(...copies: number[][]) {
  return logic.createModel({ copies: copies.map((parts) => scoreCopy(ORIGINAL, parts)) });
}

function findDeduction(techniqueKey: string, ...copies: number[][]) {
  return findDeductions(createModel(...copies), techniqueKey)[0];
}

it('scores exact and misplaced parts separately', () => {
  expect(scoreCopy(ORIGINAL, [0, 2, 7])).toMatchObject({ exact: 1, misplaced: 1 });
});

it('excludes every part of a copy without dots', () => {
  expect(findDeduction('partCount', [5, 6, 7]).placements).toEqual(
    [5, 6, 7].map((part) => ({ cell: getPartCell(3, part), value: PART_OUT })),
  );
});

it('confines the parts of a copy without hollow dots to their slots', () => {
  expect(findDeduction('hollowDots', [0, 6, 7]).eliminations).toEqual([
    { cell: 0, values: [6, 7] },
    { cell: 1, values: [0, 7] },
    { cell: 2, values: [0, 6] },
  ]);
});

it('decides the two parts in which copies differ', () => {
  expect(findDeduction('compareParts', [1, 0, 7], [1, 6, 7]).placements).toEqual([
    { cell: getPartCell(3, 0), value: PART_IN },
    { cell: getPartCell(3, 6), value: PART_OUT },
  ]);
});

it('places the part that gains a copy its solid dot', () => {
  expect(findDeduction('compareSlots', [5, 1, 7], [5, 6, 7]).placements).toEqual([
    { cell: 1, value: 1 },
  ]);
});

it('reports the copy whose score a glyph contradicts', () => {
  expect(checkSeal(createModel([5, 6, 7], [0, 2, 7]), ORIGINAL, [0, 2, 1])).toMatchObject({
    brokenRuleKey: 'score',
    unmetClues: [1],
  });
});

it('names a copy that repeats a part', () => {
  const copies = [{ parts: [1, 1, 2], exact: 0, misplaced: 0 }];

  expect(logic.givensSchema.safeParse({ copies }).error?.issues[0].path).toEqual([
    'copies',
    0,
    'parts',
  ]);
});
