import { findDeductions } from '../../../test/findDeductions';
import { listPathLinks } from '../../engine/linkGraph';
import { findSolutions } from '../../engine/solutionCounter';
import { ABSENT, PRESENT } from '../../engine/techniques/presence';
import { createWallGrid } from './givens';
import { logic } from './logic';

function createBoard(...rows: string[]) {
  const grid = createWallGrid({ rows });
  const listPlacements = (value: number, ...postPaths: number[][]) =>
    postPaths.flatMap((posts) => listPathLinks(grid, posts)).map((cell) => ({ cell, value }));
  return { model: logic.createModel({ rows }), listPlacements };
}

describe('slitherlink techniques', () => {
  it('builds both corner sides of a 3 in a corner', () => {
    const { model, listPlacements } = createBoard('3.', '..');

    const [{ placements }] = findDeductions(model, 'closedCorner');

    expect(placements).toEqual(listPlacements(PRESENT, [1, 0, 3]));
  });

  it('builds three parallel walls for adjacent 3s', () => {
    const { model, listPlacements } = createBoard('33.', '..2');

    const [{ placements }] = findDeductions(model, 'adjacentThrees');

    expect(placements).toEqual(listPlacements(PRESENT, [0, 4], [1, 5], [2, 6]));
  });

  it('skips adjacent 3s that the whole loop can surround', () => {
    expect(findDeductions(createBoard('33', '..').model, 'adjacentThrees')).toEqual([]);
  });

  it('hands a wall along a diagonal from a 3 through a 2 to a 3', () => {
    const { model, listPlacements } = createBoard('3..', '.2.', '..3');

    const deductions = findDeductions(model, 'diagonalChain');

    expect(deductions.map(({ placements }) => placements)).toContainEqual(
      listPlacements(PRESENT, [11, 15, 14]),
    );
  });

  it('crosses out the edge that would close a loop too early', () => {
    const { model, listPlacements } = createBoard('...', '..3');

    const [{ placements }] = findDeductions(
      model,
      'earlyLoop',
      listPlacements(PRESENT, [1, 0, 4, 5]),
    );

    expect(placements).toEqual(listPlacements(ABSENT, [1, 5]));
  });
});

describe('slitherlink rules', () => {
  it('rejects two loops that meet every numeral', () => {
    expect(findSolutions(createBoard('323', '323').model, 1)).toEqual([]);
  });

  it('names the row of a numeral above 3', () => {
    const { error } = logic.givensSchema.safeParse({ rows: ['..', '.4'] });

    expect(error?.issues[0].path).toEqual(['rows', 1]);
  });
});
