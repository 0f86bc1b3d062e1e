import { EMPTY } from '../model';
import { getKeptCandidateParams } from './keptCandidates';

const state = {
  values: [EMPTY, EMPTY],
  candidates: [
    [1, 2, 3],
    [2, 4],
  ],
};

describe('getKeptCandidateParams', () => {
  it('lists the remaining candidates of a single cell', () => {
    const params = getKeptCandidateParams(state, [{ cell: 0, values: [2] }]);

    expect(params).toEqual({ count: 1, kept: [1, 3] });
  });

  it('returns one item per cell, in the order of the eliminations', () => {
    const params = getKeptCandidateParams(state, [
      { cell: 1, values: [2] },
      { cell: 0, values: [2] },
    ]);

    expect(params).toEqual({ count: 2, kept: ['4', '1/3'] });
  });
});
