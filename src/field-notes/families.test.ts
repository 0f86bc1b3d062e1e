import { typeIcons } from '../art/typeIcons';
import { PUZZLE_TYPES } from '../puzzles/registry';
import { groupTypesByFamily } from './families';

describe('groupTypesByFamily', () => {
  const puzzleTypes = [
    { id: 'late', act: 3, family: 'cycles' },
    { id: 'other', act: 1, family: 'cities' },
    { id: 'early', act: 1, family: 'cycles' },
  ] as const;

  it('orders the types of a family by act', () => {
    expect(groupTypesByFamily(puzzleTypes, [])[1].typeIds).toEqual(['early', 'late']);
  });

  it('counts the met types of each family', () => {
    const entries = groupTypesByFamily(puzzleTypes, ['late', 'other']);
    expect(entries.map(({ metCount }) => metCount)).toEqual([0, 1, 0, 0, 0, 1]);
  });
});

it('has an icon for every registered type', () => {
  expect(PUZZLE_TYPES.filter(({ id }) => !(id in typeIcons))).toEqual([]);
});
